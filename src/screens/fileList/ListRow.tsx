import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Name } from '@/components/Name';
import type { StatusStyle } from '@/components/statusStyles';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';
import { radius, size, space, type Tone } from '@/theme';
import { OpeningRow } from './OpeningRow';

export interface Description {
  look: StatusStyle;
  remarks: { text: string; tone: Tone }[];
  /** At the row's end, with a target of its own. */
  control?: ReactNode;
}

interface Props extends Description {
  name: string;
  /** Share one line under the name. Empty ones are left out. */
  facts: string[];
  first: boolean;
  last: boolean;
  onPress(): void;
}

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** One slice of a card that is too long to draw whole. */
export function ListRow({ look, name, facts, remarks, control, first, last, onPress }: Props) {
  const { card, hairline } = usePalette();
  const { narrow } = useRoom();
  const lines = [{ text: dotted(...facts), tone: 'quiet' } as const, ...remarks].filter(
    ({ text }) => text !== ''
  );
  return (
    <View style={[first && styles.first, last && styles.last, { backgroundColor: card }]}>
      {!first && (
        <View style={[styles.rule, !narrow && styles.pastIcon, { backgroundColor: hairline }]} />
      )}
      <OpeningRow
        look={look}
        spoken={[name, ...lines.map(({ text }) => text)]}
        control={control}
        onPress={onPress}
      >
        <View style={layout.fill}>
          <Name name={name} />
          {lines.map(({ text, tone }, at) => (
            <Name key={at} variant="caption" tone={tone} name={text} />
          ))}
        </View>
        {!narrow && !control && <Icon name="chevron-forward" size={size.smallIcon} />}
      </OpeningRow>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, left: space.l, right: 0, height: 1 },
  pastIcon: { marginLeft: size.icon + space.m },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card }
});
