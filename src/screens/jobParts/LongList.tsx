import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { Platform, StyleSheet, View, VirtualizedList, type LayoutChangeEvent } from 'react-native';
import { TOP_BAR, type ScrollProps } from '@/components/DetailPage';
import { layout } from '@/components/layout';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme';
import { useRowHeights } from './useRowHeights';

export interface ListParts {
  /** From the `DetailPage` that holds the list. */
  scroll: ScrollProps;
  header: ReactNode;
  /** Follows the header, and stays under the top bar once that has scrolled away. */
  toolbar?: ReactNode;
  empty?: ReactElement;
  footer?: ReactElement;
}

interface Props extends ListParts {
  count: number;
  /** Names the choice of rows. When it changes, the list goes to its first row. */
  view: string;
  /** Of a row that does not wrap. */
  rowHeight: number;
  renderRow(index: number): ReactNode;
}

/** The last height of a view that was not covered by another screen. */
function useHeight() {
  const [height, setHeight] = useState(0);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setHeight(last => nativeEvent.layout.height || last);
  return [height, onLayout] as const;
}

const indexAt = (_: unknown, index: number) => index;

/** Any number of rows under a header. Only those in sight are drawn. */
export function LongList({
  scroll,
  header,
  toolbar,
  empty,
  footer,
  count,
  view,
  rowHeight,
  renderRow
}: Props) {
  const { screen, hairline } = usePalette();
  const list = useRef<InstanceType<typeof VirtualizedList>>(null);
  const scrolled = useRef(0);
  const rows = useRowHeights(rowHeight);
  const [height, measure] = useHeight();
  const [headerHeight, measureHeader] = useHeight();
  const [toolbarHeight, measureToolbar] = useHeight();
  const [pastHeader, setPastHeader] = useState(false);
  const rowsStart = layout.scrollContent.paddingTop + headerHeight;
  const headerEnd = Math.max(0, rowsStart - toolbarHeight - TOP_BAR);

  const showFirstRow = useEffectEvent(() => {
    const belowSight = headerHeight > 0 && rowsStart + rowHeight > scrolled.current + height;
    if (pastHeader || belowSight)
      list.current?.scrollToOffset({ offset: headerEnd, animated: false });
  });
  useEffect(() => showFirstRow(), [view]);

  return (
    <View style={layout.fill} onLayout={measure}>
      {!!toolbar && pastHeader && (
        <View style={[styles.held, { backgroundColor: screen, borderColor: hairline }]}>
          <View style={layout.column}>{toolbar}</View>
        </View>
      )}
      <VirtualizedList
        {...scroll}
        ref={list}
        onScroll={event => {
          scroll.onScroll?.(event);
          scrolled.current = event.nativeEvent.contentOffset.y;
          setPastHeader(scrolled.current > headerEnd);
        }}
        data={renderRow}
        getItem={indexAt}
        getItemCount={() => count}
        getItemLayout={(_, index) => rows.layoutOf(index, rowsStart)}
        // By position, so that a new filter redraws the rows on screen instead of mounting others.
        keyExtractor={String}
        renderItem={({ index }) => (
          <View onLayout={event => rows.measured(index, event.nativeEvent.layout.height)}>
            {renderRow(index)}
          </View>
        )}
        windowSize={Platform.select({ web: 2, default: 3 })}
        ListHeaderComponent={
          <View onLayout={measureHeader} style={layout.stack}>
            {header}
            <View
              onLayout={measureToolbar}
              style={[styles.toolbar, !!toolbar && pastHeader && { height: toolbarHeight }]}
            >
              {!pastHeader && toolbar}
            </View>
          </View>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        ListFooterComponentStyle={layout.afterList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -space.xs, paddingBottom: space.s },
  held: {
    position: 'absolute',
    top: TOP_BAR,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingBottom: space.xs,
    borderBottomWidth: 1
  }
});
