import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { radius, size, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Standing {
  icon: IconName;
  tone: Tone;
  text: string;
}

interface Props {
  icon: IconName;
  title: string;
  standing?: Standing;
  /** The line under the title. */
  children?: ReactNode;
}

export function Hero({ icon, title, standing, children }: Props) {
  const { card, hairline } = usePalette();
  return (
    <View style={styles.hero}>
      <View style={[styles.disc, { backgroundColor: card, borderColor: hairline }]}>
        <Icon name={icon} tone="primary" size={size.heroIcon} />
      </View>
      <Text role="heading" variant="headline" centred style={styles.bounded}>
        {title}
      </Text>
      <View style={styles.subtitle}>{children}</View>
      {standing && (
        <View
          role="status"
          accessible
          aria-live="polite"
          style={[layout.line, styles.standing, styles.bounded, { backgroundColor: card }]}
        >
          <Icon name={standing.icon} tone={standing.tone} size={size.mediumIcon} />
          <Text variant="value" tone={standing.tone} style={styles.words}>
            {standing.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  bounded: { maxWidth: '100%' },
  subtitle: { alignSelf: 'stretch' },
  disc: {
    width: size.disc,
    height: size.disc,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.s,
    borderWidth: 1,
    borderRadius: radius.pill
  },
  standing: {
    marginTop: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card
  },
  words: { flexShrink: 1 }
});
