import { useVirtualizer } from '@tanstack/react-virtual';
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
/** What a screen's bars and title usually take of the window. */
const USUAL_FRAME_HEIGHT = 240;
const ROWS_AHEAD_OF_A_SCROLL = 8;
const ROWS_NEAR_THE_END = 24;

/**
 * The rows in view, in the page's own flow, so that one layout places them all. FlashList places
 * each row itself, which in a browser takes six layouts before the first paint.
 */
export function VirtualList<T>(props: ListProps<T>): ReactNode {
  const { header, cells, keyOf, renderCell, scrollResetKey, onEndReached, ...rest } = props;
  const scroller = useRef<ScrollView & HTMLElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isScrolled, setScrolled] = useState(false);
  const virtualizer = useVirtualizer({
    count: cells.length,
    getItemKey: useCallback((index: number) => keyOf(cells[index]!), [cells, keyOf]),
    getScrollElement: () => scroller.current,
    estimateSize: () => USUAL_ROW_HEIGHT,
    initialRect: { width: innerWidth, height: innerHeight - USUAL_FRAME_HEIGHT },
    scrollMargin: headerHeight,
    overscan: isScrolled ? ROWS_AHEAD_OF_A_SCROLL : 1,
    onChange: ({ scrollOffset }) => setScrolled(Boolean(scrollOffset)),
  });
  useLayoutEffect(() => setHeaderHeight(rows.current!.offsetTop), [header]);
  useLayoutEffect(() => {
    if (virtualizer.scrollOffset) virtualizer.scrollToOffset(0);
  }, [scrollResetKey, virtualizer]);

  const shown = virtualizer.getVirtualItems();
  const isNearEnd =
    cells.length > 0 && cells.length - (shown.at(-1)?.index ?? 0) <= ROWS_NEAR_THE_END;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, cells]);

  const room = {
    paddingTop: (shown[0]?.start ?? headerHeight) - headerHeight,
    paddingBottom: virtualizer.getTotalSize() + headerHeight - (shown.at(-1)?.end ?? headerHeight),
    // The virtualizer keeps the place itself.
    overflowAnchor: 'none',
  } as const;
  return (
    <Scroller ref={scroller} {...rest}>
      {header}
      <div ref={rows} style={room}>
        {shown.map(({ key, index }) => (
          // A search's results change at each key, and a row is quicker to refill than to replace.
          <div
            key={scrollResetKey === undefined ? key : index}
            data-index={index}
            ref={virtualizer.measureElement}
          >
            <Cell item={cells[index]!} render={renderCell} />
          </div>
        ))}
      </div>
    </Scroller>
  );
}

function Cell<T>({ item, render }: { item: T; render: ListProps<T>['renderCell'] }): ReactNode {
  return useMemo(() => render({ item }), [item, render]);
}
