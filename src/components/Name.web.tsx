import { StyleSheet, View } from 'react-native';
import type { NameProps } from './Name';
import { Text } from './Text';

const START_AND_END = /^(.{8,})(.{8})$/su;

// CSS can only cut a line's end, so the start and the end of a name are laid out apart.
export function Name({ name, centred, ...text }: NameProps) {
  const [, start = name, end] = START_AND_END.exec(name) ?? [];
  const keepSpaces = { whiteSpace: 'pre' } as object;
  return (
    <View style={[styles.name, centred && styles.centred]}>
      <Text {...text} numberOfLines={1} style={keepSpaces}>
        {start}
      </Text>
      {end && (
        <Text {...text} style={keepSpaces}>
          {end}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', overflow: 'hidden' },
  centred: { justifyContent: 'center' }
});
