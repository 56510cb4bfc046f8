import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInstance } from 'react-native';
import type { NameProps } from './Name';
import { Text } from './Text';

const END_LENGTH = 8;

// CSS can only cut a line's end, so a name that overflows has its start and end laid out apart.
export function Name({ name, centred, style, ...text }: NameProps) {
  const line = useRef<TextInstance & HTMLElement>(null);
  const [overflowing, setOverflowing] = useState<string>();
  const { width } = useWindowDimensions();
  useLayoutEffect(() => {
    if (line.current && line.current.scrollWidth > line.current.clientWidth) setOverflowing(name);
  }, [name, width]);

  if (overflowing !== name) {
    return (
      <Text
        {...text}
        ref={line}
        centred={centred}
        numberOfLines={1}
        style={[styles.keepSpaces, style]}
      >
        {name}
      </Text>
    );
  }
  const letters = [...name];
  return (
    <View style={[styles.halves, centred && styles.centred, style]}>
      <Text {...text} numberOfLines={1} style={styles.keepSpaces}>
        {letters.slice(0, -END_LENGTH).join('')}
      </Text>
      <Text {...text} style={styles.keepSpaces}>
        {letters.slice(-END_LENGTH).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', overflow: 'hidden' },
  keepSpaces: { whiteSpace: 'pre' } as object,
  centred: { justifyContent: 'center' }
});
