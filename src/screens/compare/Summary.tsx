import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { statusStyles } from '@/components/statusStyles';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { usePalette } from '@/hooks/usePalette';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { STATUSES } from '@/report/model';
import { filterChanged } from '@/store';
import { radius, space, typeScale } from '@/theme';
import type { Counts, Status } from '@/types';

interface TotalProps {
  status: Status;
  count: number;
  crowded: boolean;
}

const Total = memo(function Total({ status, count, crowded }: TotalProps) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const { primary, card } = usePalette();
  const chosen = useAppSelector(state => state.results.view.filter === status);
  const figure = t.format.number(count);
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={`${t.total[status]} ${figure}`}
      onPress={() => dispatch(filterChanged(chosen ? 'differences' : status))}
      style={[styles.total, { borderColor: chosen ? primary : card }]}
    >
      <Text
        variant="count"
        tone={status === 'match' ? 'text' : statusStyles[status].tone}
        style={crowded && styles.crowded}
      >
        {figure}
      </Text>
      <Text variant="tiny" tone="quiet">
        {t.total[status]}
      </Text>
    </Touch>
  );
});

/** The five counts. Each shows only its own files when tapped. */
export function Summary({ counts }: { counts: Counts }) {
  const t = useWords();
  const crowded = STATUSES.some(status => counts[status] >= 100_000);
  return (
    <Card role="radiogroup" aria-label={t.results.summary} style={styles.summary}>
      {STATUSES.map(status => (
        <Total key={status} status={status} count={counts[status]} crowded={crowded} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.xs },
  total: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.card - space.xs
  },
  crowded: { fontSize: typeScale.strong.fontSize }
});
