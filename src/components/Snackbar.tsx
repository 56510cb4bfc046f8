import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { growth, size, space } from '@/theme';
import type { Action } from './Button';
import { Card } from './Card';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

/** Confirms what was just done, and may offer to take it back. */
export function Snackbar({ text, action }: { text: string; action?: Action }) {
  const backgroundColor = usePalette().text;
  return (
    <Card role="alert" aria-live="polite" style={[layout.line, styles.bar, { backgroundColor }]}>
      <Text variant="prose" tone="card" maxFontSizeMultiplier={growth.control} style={styles.words}>
        {text}
      </Text>
      {action && (
        <Touch aria-label={action.label} onPress={() => action.onPress()}>
          <Text
            variant="strong"
            tone="inversePrimary"
            maxFontSizeMultiplier={growth.control}
            centred
          >
            {action.label}
          </Text>
        </Touch>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.target, paddingVertical: 0 },
  words: { flex: 1, paddingVertical: space.m }
});
