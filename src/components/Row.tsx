import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';
import { radius, size, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface RowProps {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: Tone;
  /** For an icon of another colour than the label. */
  iconTone?: Tone;
}

/** The control drops below the label where the two do not fit side by side. */
export function Row({
  icon,
  label,
  hint,
  tone,
  iconTone = tone,
  children
}: RowProps & { children?: ReactNode }) {
  const { narrow } = useRoom();
  return (
    <View style={styles.row}>
      {!narrow && <Icon name={icon} tone={iconTone} />}
      <View style={styles.content}>
        <View style={[styles.words, hint !== undefined && styles.wrapping]}>
          <Text tone={tone}>{label}</Text>
          {hint !== undefined && (
            <Text variant="caption" tone="quiet">
              {hint}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const spoken = ({ label, hint }: RowProps) => (hint ? `${label}, ${hint}` : label);

export function ActionRow({ onPress, ...row }: RowProps & { onPress(): void }) {
  const { narrow } = useRoom();
  const leadsOn = !row.tone && !narrow;
  return (
    <Touch aria-label={spoken(row)} onPress={() => onPress()}>
      <View style={leadsOn && styles.withEnd}>
        <Row {...row} />
        {leadsOn && <Icon name="chevron-forward" size={size.smallIcon} />}
      </View>
    </Touch>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { primary, switchOff, white } = usePalette();
  return (
    <Touch
      role="switch"
      aria-checked={value}
      aria-label={spoken(row)}
      onPress={() => onChange(!value)}
    >
      <View style={styles.withEnd}>
        <Row {...row} />
        <View
          style={[
            styles.track,
            value && styles.on,
            { backgroundColor: value ? primary : switchOff }
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: white }]} />
        </View>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.xs
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  wrapping: { flexBasis: '50%', paddingVertical: space.s },
  withEnd: { flexDirection: 'row', alignItems: 'center', paddingRight: space.l },
  track: { width: 46, marginLeft: -space.s, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: size.icon, height: size.icon, borderRadius: radius.pill }
});
