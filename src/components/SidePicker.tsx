import { StyleSheet, View } from 'react-native';
import { useWords } from '@/hooks/useWords';
import type { SideDraft } from '@/store';
import { space } from '@/theme';
import { Group } from './Card';
import { layout } from './layout';
import { PickRow } from './PickRow';
import { Segments } from './Segments';
import { Text } from './Text';

const KINDS = ['folder', 'manifest'] as const;

interface Props {
  title: string;
  draft: SideDraft;
  /** What a screen reader says for the Pick button. */
  spoken: string;
  onKind(kind: SideDraft['kind']): void;
  onPick(): void;
}

/** A pick that is either a folder or a manifest. */
export function SidePicker({ title, draft, spoken, onKind, onPick }: Props) {
  const t = useWords();
  return (
    <Group>
      <View style={[layout.line, styles.heading]}>
        <Text variant="value" style={styles.title}>
          {title}
        </Text>
        <Segments
          label={title}
          options={KINDS.map(value => ({
            value,
            text: t.kind[value],
            spoken: t.common.field(title, t.kind[value])
          }))}
          value={draft.kind}
          onChange={onKind}
        />
      </View>
      <PickRow what={draft.kind} picked={draft[draft.kind]} spoken={spoken} onPress={onPick} />
    </Group>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.xs
  },
  title: { paddingVertical: space.s }
});
