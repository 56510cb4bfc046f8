import { StyleSheet, View } from 'react-native';
import { parentOf } from '@/engine';
import { printable } from '@/lang';
import { Name, type NameProps } from './Name';
import { Text } from './Text';

/** A path whose folders take one line at most. The file's name is always whole. */
export function PathText({ path, ...text }: { path: string } & Omit<NameProps, 'name' | 'style'>) {
  const folders = parentOf(path);
  return (
    <View accessible style={[styles.path, text.centred && styles.centred]}>
      {folders !== '' && (
        <Text {...text} numberOfLines={1} style={styles.part}>
          {printable(folders)}
        </Text>
      )}
      <Name {...text} name={path.slice(folders.length)} style={styles.part} />
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row', flexWrap: 'wrap' },
  centred: { justifyContent: 'center' },
  part: { maxWidth: '100%' }
});
