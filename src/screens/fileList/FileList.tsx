import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/Banner';
import { Caption } from '@/components/Caption';
import { nameOf, parentOf } from '@/engine';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { size } from '@/theme';
import type { Job, Result } from '@/types';
import { LongList, type ListParts } from '../jobParts/LongList';
import { ListRow, type Description } from './ListRow';
import { useListed, type Selection } from './useListed';

const ROWS_AHEAD = 50;

/** Asks for more rows when it is drawn, which is only once it is near the screen. */
function AskForMore({ rows, want }: { rows: number; want(rows: number): void }) {
  useEffect(() => want(rows), [rows, want]);
  return null;
}

interface Props extends Omit<ListParts, 'empty'> {
  job: Job;
  selection: Selection;
  /** Narrows the selection to the paths that hold this text. */
  query?: string;
  describe(result: Result): Description;
}

const folded = (text: string) => text.normalize().toLowerCase();

/** A finished job's files, flat, each with what there is to say about it. */
export function FileList({ job, selection, query = '', describe, footer, ...parts }: Props) {
  const t = useWords();
  const { primary } = usePalette();
  const [wanted, setWanted] = useState(ROWS_AHEAD);
  const sought = folded(query.trim());
  const name = `${selection.name} ${sought}`;
  const passes = (result: Result) =>
    selection.passes(result) && folded(result.path).includes(sought);
  const { listed, damaged, complete } = useListed(job, { ...selection, name, passes }, wanted);

  function renderRow(index: number) {
    const { address, result } = listed[index];
    const { path, leftSize } = result;
    return (
      <>
        <ListRow
          {...describe(result)}
          name={nameOf(path)}
          facts={[parentOf(path).slice(0, -1), leftSize ? t.format.bytes(leftSize) : '']}
          first={index === 0}
          last={index === listed.length - 1}
          onPress={() => router.navigate(`/job/${job.id}/file/${address}`)}
        />
        {index + ROWS_AHEAD > wanted && (
          <AskForMore rows={index + 2 * ROWS_AHEAD} want={setWanted} />
        )}
      </>
    );
  }

  const none = <Caption>{sought ? t.results.noneFound : t.results.noneOfKind}</Caption>;
  return (
    <LongList
      {...parts}
      count={listed.length}
      view={name}
      rowHeight={size.row}
      renderRow={renderRow}
      empty={complete && !damaged ? none : undefined}
      footer={
        <>
          {damaged && <Banner kind="failure" text={t.failure({ kind: 'historyDamaged' })} />}
          {complete ? footer : <ActivityIndicator aria-label={t.results.loading} color={primary} />}
        </>
      }
    />
  );
}
