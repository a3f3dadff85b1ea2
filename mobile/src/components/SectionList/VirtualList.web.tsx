import {
  measureElement,
  observeElementOffset,
  observeElementRect,
  useVirtualizer,
} from '@tanstack/react-virtual';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';

import type { ListProps } from './listProps';

const USUAL_ROW_HEIGHT = 64;
const ROWS_BEYOND_THE_EDGE = 6;
const ROWS_NEAR_THE_END = 24;

/**
 * The rows in view, in the page's own flow, so that one layout places them all. FlashList places
 * each row itself, which in a browser takes six layouts before the first paint.
 */
export function VirtualList<T>(props: ListProps<T>): ReactNode {
  const { ref, header, cells, keyOf, renderCell, initialIndex, onEndReached, ...rest } = props;
  const scroller = useRef<ScrollView>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const virtualizer = useVirtualizer({
    count: cells.length,
    getItemKey: useCallback((index: number) => keyOf(cells[index]!), [cells, keyOf]),
    getScrollElement: () => scroller.current?.getScrollableNode() ?? null,
    // A ScrollView replaces its element's own `scrollTo`.
    scrollToFn: (offset, { adjustments = 0 }) =>
      scroller.current?.scrollTo({ y: offset + adjustments, animated: false }),
    estimateSize: () => USUAL_ROW_HEIGHT,
    initialRect: { width: innerWidth, height: innerHeight },
    scrollMargin: headerHeight,
    overscan: ROWS_BEYOND_THE_EDGE,
    // On a covered screen everything measures 0, and believing that would lose the user's place.
    observeElementRect: (list, report) =>
      observeElementRect(list, rect => rect.height > 0 && report(rect)),
    observeElementOffset: (list, report) =>
      observeElementOffset(
        list,
        (...offset) => list.scrollElement?.clientHeight && report(...offset),
      ),
    measureElement: (row, entry, list) =>
      measureElement(row, entry, list) ||
      (list.measurementsCache[list.indexFromElement(row)]?.size ?? USUAL_ROW_HEIGHT),
  });
  useImperativeHandle(ref, () => ({
    scrollToTop: () => virtualizer.scrollToOffset(0),
    topIndex: () => virtualizer.range?.startIndex ?? 0,
  }));
  useEffect(() => {
    if (initialIndex > 0) virtualizer.scrollToIndex(initialIndex, { align: 'start' });
  }, [initialIndex, virtualizer]);

  const rows = virtualizer.getVirtualItems();
  const isNearEnd = rows.length > 0 && cells.length - rows.at(-1)!.index <= ROWS_NEAR_THE_END;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, cells]);

  const undrawnRows = {
    paddingTop: (rows[0]?.start ?? headerHeight) - headerHeight,
    paddingBottom: virtualizer.getTotalSize() + headerHeight - (rows.at(-1)?.end ?? headerHeight),
    // The virtualizer keeps the place itself.
    overflowAnchor: 'none',
  } as const;
  return (
    <ScrollView ref={scroller} {...rest}>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {header}
      </View>
      <div style={undrawnRows}>
        {rows.map(({ key, index }) => (
          <div key={key} data-index={index} ref={virtualizer.measureElement}>
            <Cell item={cells[index]!} render={renderCell} />
          </div>
        ))}
      </div>
    </ScrollView>
  );
}

function Cell<T>({ item, render }: { item: T; render: ListProps<T>['renderCell'] }): ReactNode {
  return useMemo(() => render({ item }), [item, render]);
}
