import { StyleSheet, View } from 'react-native';
import type { NameProps } from './Name';
import { Text } from './Text';

const START_AND_END = /^(.{4,})(.{8})$/su;

// CSS can only cut a line's end, so the start and the end of a name are laid out apart.
export function Name({ name, centred, style, ...text }: NameProps) {
  const [, start = name, end] = START_AND_END.exec(name) ?? [];
  return (
    <View style={[styles.name, centred && styles.centred, style]}>
      <Text {...text} numberOfLines={1} style={styles.keepSpaces}>
        {start}
      </Text>
      {end && (
        <Text {...text} style={styles.keepSpaces}>
          {end}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', overflow: 'hidden' },
  keepSpaces: { whiteSpace: 'pre' } as object,
  centred: { justifyContent: 'center' }
});
