import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import type { StatusStyle } from '@/components/statusStyles';
import { Touch } from '@/components/Touch';
import { useRoom } from '@/hooks/useRoom';
import { printable } from '@/lang';
import { size, space } from '@/theme';

interface Props {
  look?: StatusStyle;
  /** What a screen reader says, line by line. */
  spoken: string[];
  control?: ReactNode;
  onPress(): void;
  children: ReactNode;
}

/** A row that opens something. Its control has a target of its own, so a look changes nothing. */
export function OpeningRow({ look, spoken, control, onPress, children }: Props) {
  const { narrow } = useRoom();
  return (
    <View style={styles.row}>
      <Touch
        aria-label={printable(spoken.filter(Boolean).join(', '))}
        onPress={onPress}
        style={[layout.fill, styles.opener, !control && styles.alone]}
      >
        {!narrow && (
          <View style={styles.icon}>{look && <Icon name={look.icon} tone={look.tone} />}</View>
        )}
        {children}
      </Touch>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: size.row },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingVertical: space.m
  },
  alone: { paddingRight: space.l },
  icon: { minWidth: size.icon }
});
