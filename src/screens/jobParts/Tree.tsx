import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import { resultsClosed, resultsOpened, selectRows, selectRowsLoading, type Filter } from '@/store';
import { size, space } from '@/theme';
import type { Job } from '@/types';
import { LongList, type ListParts } from './LongList';
import { TreeRow, type StatusWord } from './TreeRow';

interface Props extends ListParts {
  job: Job;
  firstFilter: Filter;
  statusWord: StatusWord;
}

/** A job's results, by folder. */
export function Tree({ job: { id }, firstFilter, statusWord, empty, ...parts }: Props) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const { primary } = usePalette();
  const { narrow } = useRoom();
  useFocusEffect(
    useCallback(
      () => void dispatch(resultsOpened({ jobId: id, filter: firstFilter })),
      [dispatch, id, firstFilter]
    )
  );
  useEffect(() => () => void dispatch(resultsClosed(id)), [dispatch, id]);

  // The store holds one job's rows, and another job's screen may have taken them over.
  const rows = useAppSelector(state => (state.results.jobId === id ? selectRows(state) : null));
  const loading = useAppSelector(selectRowsLoading) || !rows;
  const damaged = useAppSelector(state => state.results.damaged);
  const { filter, query } = useAppSelector(state => state.results.view);

  const spinner = (
    <ActivityIndicator aria-label={t.results.loading} color={primary} style={styles.loading} />
  );
  return (
    <LongList
      {...parts}
      count={rows?.length ?? 0}
      view={`${filter} ${query}`}
      rowHeight={size.target}
      renderRow={index =>
        rows && (
          <TreeRow
            row={rows.at(index)}
            jobId={id}
            statusWord={statusWord}
            narrow={narrow}
            first={index === 0}
            last={index === rows.length - 1}
          />
        )
      }
      header={
        <>
          {parts.header}
          {damaged && <Banner kind="failure" text={t.failure({ kind: 'historyDamaged' })} />}
        </>
      }
      empty={loading ? spinner : damaged ? undefined : empty}
    />
  );
}

const styles = StyleSheet.create({ loading: { padding: space.xxl } });
