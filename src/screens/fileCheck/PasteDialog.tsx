import { getStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '@/components/Caption';
import { Dialog } from '@/components/Overlay';
import { TextField } from '@/components/TextField';
import { algorithmOf, parseChecksum } from '@/engine';
import { useWords } from '@/hooks/useWords';
import { growth, radius, space } from '@/theme';

interface Props {
  onChecksum(hash: string): void;
  onDismiss(): void;
}

/** The clipboard is shown before it is used: it may still hold this file's own checksum. */
export function PasteDialog({ onChecksum, onDismiss }: Props) {
  const t = useWords();
  const text = t.oneFile;
  const [copied, setCopied] = useState('');
  const [typed, setTyped] = useState<string | null>(null);
  // A browser may refuse to give its clipboard, and then the user pastes into the field.
  useEffect(() => void getStringAsync().then(setCopied, () => {}), []);

  const value = typed ?? copied.trim();
  const parsed = parseChecksum(value);
  function submit() {
    if ('problem' in parsed) return setTyped(value);
    onDismiss();
    onChecksum(parsed.hash);
  }

  const untouched = typed === null && value === '';
  return (
    <Dialog
      title={text.paste}
      actions={[{ label: text.use, onPress: submit }]}
      unsaved={!!typed}
      onDismiss={onDismiss}
    >
      <TextField
        label={text.field}
        variant="mono"
        value={value}
        onChangeText={setTyped}
        multiline
        numberOfLines={4}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={growth.control}
        style={styles.field}
      />
      <Caption
        aria-live="polite"
        tone={untouched ? 'quiet' : 'hash' in parsed ? 'primary' : 'differ'}
      >
        {untouched
          ? text.kinds
          : 'hash' in parsed
            ? text.readAs(algorithmOf(parsed.hash) ?? '')
            : t.failureAdvice({ kind: 'notAChecksum', problem: parsed.problem })}
      </Caption>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: space.m, borderRadius: radius.card, verticalAlign: 'top' }
});
