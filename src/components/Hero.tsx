import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';
import { growth, radius, size, space, type Tone } from '@/theme';
import { IconButton, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Name } from './Name';
import { Text } from './Text';

/** In letters: about three lines. */
const LONG_TITLE = { narrow: 36, wide: 70 };

interface Standing {
  icon: IconName;
  tone: Tone;
  text: string;
}

function Badge({ icon, tone, text }: Standing) {
  const backgroundColor = usePalette().card;
  return (
    <View
      role="status"
      accessible
      aria-live="polite"
      style={[layout.line, styles.badge, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} size={size.mediumIcon} />
      <Text variant="value" tone={tone} maxFontSizeMultiplier={growth.heading} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  standing?: Standing;
  /** Puts a pencil beside the title. */
  rename?: Action;
  /** The lines under the title. */
  children?: ReactNode;
}

export function Hero({ icon, title, standing, rename, children }: Props) {
  const { card, hairline } = usePalette();
  const { short, narrow } = useRoom();
  const long = title.length > LONG_TITLE[narrow ? 'narrow' : 'wide'];
  // A title is never cut, so where it could push the verdict off the screen, the verdict leads.
  const badgeLeads = short || long;
  const badge = standing && <Badge {...standing} />;
  return (
    <View style={styles.hero}>
      <View
        style={[
          styles.disc,
          short && styles.small,
          { backgroundColor: card, borderColor: hairline }
        ]}
      >
        <Icon name={icon} tone="primary" size={short ? size.icon : size.heroIcon} />
      </View>
      {badgeLeads && badge}
      <View style={styles.titles}>
        <View style={[styles.title, rename && !narrow && !long && styles.balanced]}>
          <Name
            role="heading"
            variant={long ? 'value' : 'headline'}
            maxFontSizeMultiplier={growth.heading}
            centred
            name={title}
            style={styles.words}
          />
          {rename && (
            <IconButton {...rename} icon="pencil" tone="quiet" bare small style={styles.pencil} />
          )}
        </View>
        {children}
      </View>
      {!badgeLeads && badge}
    </View>
  );
}

// The pencil's target reaches this far beyond the room that it takes.
const OVERHANG = 11;

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.s },
  disc: {
    width: size.disc,
    height: size.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill
  },
  small: { width: size.round, height: size.round },
  titles: { alignSelf: 'stretch' },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  balanced: { paddingLeft: size.target - OVERHANG - space.s },
  pencil: { marginVertical: -OVERHANG, marginLeft: -space.s, marginRight: -OVERHANG },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card
  },
  words: { flexShrink: 1 }
});
