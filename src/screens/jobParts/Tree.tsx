import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  VirtualizedList,
  type ListRenderItemInfo
} from 'react-native';
import { Banner } from '@/components/Banner';
import type { ScrollProps } from '@/components/DetailPage';
import { layout } from '@/components/layout';
import { usePalette } from '@/hooks/usePalette';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWords } from '@/hooks/useWords';
import {
  resultsClosed,
  resultsOpened,
  selectRows,
  selectRowsLoading,
  type Filter,
  type Row,
  type Rows
} from '@/store';
import { size, space } from '@/theme';
import type { Job } from '@/types';
import { TreeRow, type StatusWord } from './TreeRow';

interface Props {
  job: Job;
  firstFilter: Filter;
  statusWord: StatusWord;
  header: ReactNode;
  empty?: ReactElement;
  footer?: ReactElement;
  scroll: ScrollProps;
}

const countOf = (rows: Rows | null) => rows?.length ?? 0;
const rowAt = (rows: Rows, index: number) => rows.at(index);
// By position, so that a new filter redraws the rows on screen instead of mounting others.
const keyOf = (_: Row, index: number) => String(index);

export function Tree({
  job: { id },
  firstFilter,
  statusWord,
  header,
  empty,
  footer,
  scroll
}: Props) {
  const t = useWords();
  const dispatch = useAppDispatch();
  const { primary } = usePalette();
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

  const [headerHeight, setHeaderHeight] = useState(0);
  const height = Math.round(size.target * Math.max(1, useWindowDimensions().fontScale * 0.8));
  const count = countOf(rows);
  const renderRow = ({ item, index }: ListRenderItemInfo<Row>) => (
    <TreeRow
      row={item}
      jobId={id}
      statusWord={statusWord}
      height={height}
      first={index === 0}
      last={index === count - 1}
    />
  );

  return (
    <VirtualizedList
      {...scroll}
      data={rows}
      getItem={rowAt}
      getItemCount={countOf}
      getItemLayout={(_, index) => ({
        index,
        length: height,
        offset: headerHeight + index * height
      })}
      keyExtractor={keyOf}
      renderItem={renderRow}
      windowSize={Platform.select({ web: 2, default: 3 })}
      ListHeaderComponent={
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          style={[layout.stack, styles.header]}
        >
          {header}
          {damaged && <Banner kind="failure" text={t.failure({ kind: 'historyDamaged' })} />}
        </View>
      }
      ListEmptyComponent={
        loading ? (
          <ActivityIndicator
            aria-label={t.results.loading}
            color={primary}
            style={styles.loading}
          />
        ) : damaged ? undefined : (
          empty
        )
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={layout.afterList}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.s },
  loading: { padding: space.xxl }
});
