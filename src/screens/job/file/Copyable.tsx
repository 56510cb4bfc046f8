import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useWords } from '@/components/words';
import { size, space } from '@/theme';

const CONFIRMATION_MS = 2000;

interface Props {
  label: string;
  spoken: string;
  value: string;
  children: ReactNode;
}

/** A labelled value that a tap copies. */
export function Copyable({ label, spoken, value, children }: Props) {
  const t = useWords();
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  return (
    <Touch
      aria-label={spoken}
      accessibilityHint={value}
      onPress={async () => setCopied(await setStringAsync(value))}
      style={{ gap: space.xs }}
    >
      <View style={layout.line}>
        <Text variant="label" tone="quiet" style={layout.fill}>
          {label}
        </Text>
        <Text variant="tag" tone="primary" aria-live="polite">
          {copied && t.file.copied}
        </Text>
        <Icon name={copied ? 'checkmark' : 'copy-outline'} tone="primary" size={size.mediumIcon} />
      </View>
      {children}
    </Touch>
  );
}
