import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { useBriefly } from '@/hooks/useBriefly';
import { useWords } from '@/hooks/useWords';
import { space } from '@/theme';
import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

const CONFIRMATION_MS = 2000;
/** Two groups of a hash still fit across the smallest phone. */
const MONO_GROWTH = 1.8;

interface Props {
  label: string;
  spoken: string;
  value: string;
  shown: string;
}

export function Copyable({ label, spoken, value, shown }: Props) {
  const t = useWords();
  const [copied, setCopied] = useBriefly<boolean>(CONFIRMATION_MS);
  return (
    <View>
      <View style={[layout.line, styles.heading]}>
        <Text variant="label" tone="quiet" style={styles.label}>
          {label}
        </Text>
        <Text variant="tag" tone="primary" aria-live="polite">
          {copied && t.file.copied}
        </Text>
        <IconButton
          icon={copied ? 'checkmark' : 'copy-outline'}
          tone="primary"
          bare
          label={spoken}
          onPress={async () => setCopied(await setStringAsync(value))}
        />
      </View>
      <Text variant="mono" maxFontSizeMultiplier={MONO_GROWTH}>
        {shown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's target reaches into the space around its line.
  heading: { marginVertical: -space.m, marginRight: -space.m, zIndex: 1 },
  label: { flex: 1, marginVertical: space.m }
});
