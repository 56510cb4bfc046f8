import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { statusLooks } from '@/components/looks';
import { Name } from '@/components/Name';
import { usePalette } from '@/components/palette';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useWords } from '@/components/words';
import { printable } from '@/lang';
import { folderToggled, useAppDispatch, type Row } from '@/store';
import { radius, size, space } from '@/theme';
import type { Job } from '@/types';
import { statusWord } from '../statusWord';

/** By depth. The steps shrink and then stop, so that a deep name keeps room to be read. */
const INDENTS = [0, 18, 36, 48, 56, 62, 66];
const CHEVRON = 16;

interface Props {
  row: Row;
  jobId: string;
  jobType: Job['type'];
  height: number;
  first: boolean;
  last: boolean;
}

function Line({ row, jobId, jobType, height, first, last }: Props) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const look = statusLooks[row.status];
  const name = printable(row.name);
  const status = statusWord(row.status, jobType, t);
  const indent = space.m + INDENTS[Math.min(row.depth, INDENTS.length - 1)];
  const frame = (paddingLeft: number) => [
    layout.line,
    styles.row,
    first && styles.first,
    last && styles.last,
    { height, paddingLeft, backgroundColor: palette.card }
  ];

  if (row.kind === 'folder') {
    return (
      <Touch
        aria-label={t.results.folder(name, row.count, status)}
        aria-expanded={row.open}
        onPress={() => dispatch(folderToggled({ path: row.path, open: !row.open }))}
        style={frame(indent)}
      >
        <Icon name={row.open ? 'chevron-down' : 'chevron-forward'} size={CHEVRON} />
        <Icon name="folder" tone="primary" size={size.mediumIcon} />
        <View style={layout.fill}>
          <Name variant="strong" name={name} />
        </View>
        <Text variant="label" tone="quiet">
          {t.format.number(row.count)}
        </Text>
        <View style={[styles.dot, { backgroundColor: palette[look.mark] }]} />
      </Touch>
    );
  }

  const moved = row.sameContentAs !== null && t.note({ kind: 'moved', path: row.sameContentAs });
  return (
    <Touch
      aria-label={[name, status, moved].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/job/${jobId}/file/${row.address}`)}
      style={frame(indent + CHEVRON + space.s)}
    >
      <Icon name={look.icon} tone={look.mark} size={size.mediumIcon} />
      <View style={layout.fill}>
        <View style={layout.line}>
          <View style={layout.fill}>
            <Name variant="prose" name={name} />
          </View>
          <Text variant="tag" tone={look.tone} maxFontSizeMultiplier={1.3}>
            {status}
          </Text>
        </View>
        {moved && <Name variant="tiny" tone="quiet" name={moved} />}
      </View>
    </Touch>
  );
}

// The store makes each row afresh, four times a second while a job runs.
export const TreeRow = memo(
  Line,
  ({ row, ...rest }, { row: nextRow, ...nextRest }) =>
    shallowEqual(row, nextRow) && shallowEqual(rest, nextRest)
);

const styles = StyleSheet.create({
  row: { paddingRight: space.l },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill }
});
