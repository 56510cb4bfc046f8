import { StyleSheet, View } from 'react-native';
import { useRoom } from '@/hooks/useRoom';
import { useWords } from '@/hooks/useWords';
import { size, space } from '@/theme';
import type { FileRef, PickKind } from '@/types';
import { Button, IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Name } from './Name';
import { Text } from './Text';

const icons: Record<PickKind, IconName> = {
  folder: 'folder-outline',
  file: 'document-outline',
  manifest: 'document-text-outline',
  output: 'document-text-outline'
};

interface Props {
  what: PickKind;
  label?: string;
  picked: FileRef | null;
  /** For one pick of a list: the button is a cross that takes it out. */
  removes?: boolean;
  /** What a screen reader says for the button. */
  spoken: string;
  onPress(): void;
}

export function PickRow({ what, label, picked, removes, spoken, onPress }: Props) {
  const t = useWords();
  const { narrow } = useRoom();
  const stacked = narrow && !removes;
  return (
    <View style={[styles.row, stacked ? styles.stacked : styles.inLine]}>
      {!narrow && <Icon name={icons[what]} />}
      <View accessible style={stacked ? undefined : layout.fill}>
        {label !== undefined && (
          <Text variant="label" tone="quiet">
            {label}
          </Text>
        )}
        {picked ? (
          <Name variant="value" name={picked.displayName} />
        ) : (
          <Text tone="quiet">{t.picks.none[what]}</Text>
        )}
        {!!picked?.location && <Name variant="caption" tone="quiet" name={picked.location} />}
      </View>
      {removes ? (
        <IconButton
          icon="close"
          tone="quiet"
          bare
          label={spoken}
          onPress={onPress}
          style={styles.cross}
        />
      ) : (
        <Button
          label={what === 'output' ? t.picks.create : t.picks.pick}
          aria-label={spoken}
          look="tinted"
          small
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.row, paddingHorizontal: space.l, paddingVertical: space.s },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  stacked: { gap: space.xs, paddingVertical: space.m },
  cross: { marginRight: -space.m }
});
