import { useVirtualizer, type Virtualizer } from '@tanstack/react-virtual';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { ScrollView } from 'react-native';

import { Scroller } from '../Elements/elements';
import type { ListProps } from './listProps';

const USUAL_ROW_HEIGHT = 64;
/** What a screen's bars, title and search take of the window, at most. */
const FULL_FRAME_HEIGHT = 400;
const ROWS_AHEAD_OF_A_SCROLL = 8;
const ROWS_NEAR_THE_END = 24;

/**
 * The rows in view, in the page's own flow, so that one layout places them all. FlashList places
 * each row itself, which in a browser takes six layouts before the first paint.
 */
export function VirtualList<T>(props: ListProps<T>): ReactNode {
  const { header, cells, keyOf, renderCell, scrollResetKey, onEndReached, onScroll, ...rest } =
    props;
  const scroller = useRef<ScrollView & HTMLElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  // Until its first scroll the list is merely its first rows, and none of them is measured.
  const [headerHeight, setHeaderHeight] = useState<number>();
  const isScrolled = headerHeight !== undefined;
  const [firstCount, setFirstCount] = useState(() =>
    Math.max(Math.ceil((innerHeight - FULL_FRAME_HEIGHT) / USUAL_ROW_HEIGHT), 1),
  );
  const virtualizer = useVirtualizer({
    enabled: isScrolled,
    count: cells.length,
    getItemKey: useCallback((index: number) => keyOf(cells[index]!), [cells, keyOf]),
    getScrollElement: () => scroller.current,
    estimateSize: () => USUAL_ROW_HEIGHT,
    initialRect: { width: innerWidth, height: innerHeight },
    initialOffset: () => scroller.current?.scrollTop ?? 0,
    scrollMargin: headerHeight,
    overscan: ROWS_AHEAD_OF_A_SCROLL,
  });
  const { indexes, above, below } = isScrolled
    ? inViewOf(virtualizer, headerHeight)
    : firstOf(cells.length, firstCount);

  const measure = (): void => {
    if (isScrolled) return setHeaderHeight(rows.current!.offsetTop);
    if (below === 0) return;
    const { offsetTop, offsetHeight } = rows.current!;
    const filled = offsetHeight - below;
    const gap = scroller.current!.clientHeight - offsetTop - filled;
    // One row must reach past the edge, so that the Tab key scrolls to the next.
    if (gap >= 0 && filled > 0)
      setFirstCount(firstCount + 1 + Math.floor((gap * firstCount) / filled));
  };
  useLayoutEffect(measure);
  const returnToStart = useEffectEvent(() => {
    if (!isScrolled) return;
    scroller.current!.scrollTop = 0;
    setHeaderHeight(undefined);
  });
  useLayoutEffect(() => returnToStart(), [scrollResetKey]);

  const isNearEnd = cells.length > 0 && cells.length - (indexes.at(-1) ?? 0) <= ROWS_NEAR_THE_END;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, cells]);

  // The virtualizer keeps the place itself.
  const room = { paddingTop: above, paddingBottom: below, overflowAnchor: 'none' } as const;
  return (
    <Scroller
      ref={scroller}
      onLayout={measure}
      onScroll={event => {
        if (event.nativeEvent.contentOffset.y > 0) setHeaderHeight(rows.current!.offsetTop);
        onScroll?.(event);
      }}
      {...rest}
    >
      {header}
      <div ref={rows} style={room}>
        {indexes.map(index => (
          <div
            // A search's results change at each key, and a row is quicker to refill than to replace.
            key={scrollResetKey === undefined ? keyOf(cells[index]!) : index}
            data-index={index}
            ref={isScrolled ? virtualizer.measureElement : undefined}
          >
            <Cell item={cells[index]!} render={renderCell} />
          </div>
        ))}
      </div>
    </Scroller>
  );
}

/** The rows that are drawn, and the room that stands in for the rest. */
interface Drawn {
  indexes: number[];
  above: number;
  below: number;
}

function firstOf(total: number, count: number): Drawn {
  const indexes = Array.from({ length: Math.min(count, total) }, (_, index) => index);
  return { indexes, above: 0, below: (total - indexes.length) * USUAL_ROW_HEIGHT };
}

function inViewOf(virtualizer: Virtualizer<ScrollView & HTMLElement, Element>, top: number): Drawn {
  const shown = virtualizer.getVirtualItems();
  return {
    indexes: shown.map(({ index }) => index),
    above: (shown[0]?.start ?? top) - top,
    below: virtualizer.getTotalSize() + top - (shown.at(-1)?.end ?? top),
  };
}

function Cell<T>({ item, render }: { item: T; render: ListProps<T>['renderCell'] }): ReactNode {
  return useMemo(() => render({ item }), [item, render]);
}
