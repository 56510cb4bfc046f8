import { StyleSheet, View } from 'react-native';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import { size, space } from '@/theme';
import type { FileRef } from '@/types';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Name } from './Name';
import { Text } from './Text';

interface Props {
  what: 'folder' | 'manifest' | 'output';
  label?: string;
  picked: FileRef | null;
  /** What a screen reader says for the button. */
  spoken: string;
  onPress(): void;
}

export function PickRow({ what, label, picked, spoken, onPress }: Props) {
  const t = useWords();
  const location = picked?.location && printable(picked.location);
  const [above, below] = label ? [label, location] : [location];
  return (
    <View style={[layout.line, styles.row]}>
      <Icon name={what === 'folder' ? 'folder-outline' : 'document-text-outline'} />
      <View accessible style={layout.fill}>
        {!!above && <Name variant="label" tone="quiet" name={above} />}
        {picked ? (
          <Name variant="value" name={printable(picked.displayName)} />
        ) : (
          <Text tone="quiet">{t.picks.none[what]}</Text>
        )}
        {!!below && <Name variant="caption" tone="quiet" name={below} />}
      </View>
      <Button
        label={what === 'output' ? t.picks.create : t.picks.pick}
        aria-label={spoken}
        look="tinted"
        small
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.row, gap: space.m, paddingHorizontal: space.l, paddingVertical: space.s }
});
