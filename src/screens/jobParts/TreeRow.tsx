import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Name } from '@/components/Name';
import { statusStyles } from '@/components/statusStyles';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { usePalette } from '@/hooks/usePalette';
import { useAppDispatch } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { printable } from '@/lang';
import type { ScreenWords } from '@/lang/screens';
import { folderToggled, type FileRow, type Row } from '@/store';
import { growth, radius, size, space } from '@/theme';
import type { Status } from '@/types';

/** By depth. The steps shrink and then stop, so that a deep name keeps room to be read. */
const INDENTS = [0, 18, 36, 48, 56, 62, 66];
const CHEVRON = 16;

export type StatusWord = (status: Status, t: ScreenWords) => string;

interface Props {
  row: Row;
  jobId: string;
  statusWord: StatusWord;
  /** There is no room for a name and its status side by side. */
  narrow: boolean;
  first: boolean;
  last: boolean;
}

const isAlarming = ({ noCopy, change }: FileRow) => !!noCopy || change?.kind === 'suspect';

const remarkOn = ({ sameContentAs: path, noCopy, change }: FileRow, t: ScreenWords) =>
  [
    (change?.kind === 'suspect' || change?.kind === 'edited') && t.change[change.kind],
    noCopy && t.noCopy[noCopy],
    path !== null && t.note({ kind: 'moved', path })
  ]
    .filter(Boolean)
    .join(', ');

function Line({ row, jobId, statusWord, narrow, first, last }: Props) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const look = statusStyles[row.status];
  const name = printable(row.name);
  const status = statusWord(row.status, t);
  const folder = row.kind === 'folder';
  const remark = folder ? '' : remarkOn(row, t);
  const indent = INDENTS[Math.min(row.depth, INDENTS.length - 1)];
  const paddingLeft = space.m + (narrow ? indent / 3 : indent + (folder ? 0 : CHEVRON + space.s));
  const statusBelow = narrow && !folder;
  const tag = (
    <Text
      variant={folder ? 'label' : 'tag'}
      tone={folder ? 'quiet' : look.tone}
      maxFontSizeMultiplier={growth.control}
    >
      {folder ? t.format.number(row.count) : status}
    </Text>
  );

  // One flat shape for both kinds: opening a folder redraws every row below it.
  return (
    <Touch
      aria-label={
        folder
          ? t.results.folder(name, row.count, status)
          : [name, status, remark].filter(Boolean).join(', ')
      }
      aria-expanded={folder ? row.open : undefined}
      onPress={() =>
        folder
          ? dispatch(folderToggled({ path: row.path, open: !row.open }))
          : router.navigate(`/job/${jobId}/file/${row.address}`)
      }
      style={[
        styles.row,
        first && styles.first,
        last && styles.last,
        { paddingLeft, backgroundColor: palette.card }
      ]}
    >
      {folder && <Icon name={row.open ? 'chevron-down' : 'chevron-forward'} size={CHEVRON} />}
      {!(folder && narrow) && (
        <Icon
          name={folder ? 'folder' : look.icon}
          tone={folder ? 'primary' : look.mark}
          size={size.mediumIcon}
        />
      )}
      <View style={layout.fill}>
        <Name variant={folder ? 'strong' : 'prose'} name={row.name} />
        {remark !== '' && (
          <Name
            variant="tiny"
            tone={!folder && isAlarming(row) ? 'differ' : 'quiet'}
            name={remark}
          />
        )}
        {statusBelow && tag}
      </View>
      {!statusBelow && tag}
      {folder && <View style={[styles.dot, { backgroundColor: palette[look.mark] }]} />}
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.s,
    paddingVertical: 6,
    paddingRight: space.l
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill }
});
