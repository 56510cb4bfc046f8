import { StyleSheet, View } from 'react-native';
import { parentOf } from '@/engine';
import { Name, type NameProps } from './Name';
import { Text } from './Text';

/** A path on one line. Its folders give way first, so the file's name stays in sight. */
export function PathText({ path, ...text }: { path: string } & Omit<NameProps, 'name' | 'style'>) {
  const nameStart = parentOf(path).length - 1;
  if (nameStart <= 0) return <Name {...text} name={path} />;
  return (
    <View accessible style={[styles.path, text.centred && styles.centred]}>
      <Text {...text} numberOfLines={1} style={styles.folders}>
        {path.slice(0, nameStart)}
      </Text>
      <Name {...text} name={path.slice(nameStart)} style={styles.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row' },
  centred: { justifyContent: 'center' },
  folders: { flexShrink: 1 },
  name: { maxWidth: '80%' }
});
