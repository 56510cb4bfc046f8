import { StyleSheet, View } from 'react-native';
import { Name } from './Name';
import { Text, type TextProps } from './Text';

/** A path on one line. Its folders give way first, so the file's name stays in sight. */
export function PathText({ path, ...text }: { path: string } & Omit<TextProps, 'children'>) {
  const nameStart = path.lastIndexOf('/', path.length - 2);
  if (nameStart <= 0) return <Name {...text} name={path} />;
  return (
    <View accessible style={[styles.path, text.centred && styles.centred]}>
      <Text {...text} numberOfLines={1} style={styles.folders}>
        {path.slice(0, nameStart)}
      </Text>
      <View style={styles.name}>
        <Name {...text} name={path.slice(nameStart)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row' },
  centred: { justifyContent: 'center' },
  folders: { flexShrink: 1 },
  name: { maxWidth: '80%' }
});
