import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useImperativeHandle, useRef } from 'react';

import type { ListProps } from './listProps';

const ROWS_MAY_MOVE = { disabled: true };
// Left alone, FlashList draws two rows a pass.
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 16 };

export function VirtualList<T>(props: ListProps<T>): ReactNode {
  const { ref, header, cells, keyOf, renderCell, initialIndex, ...rest } = props;
  const list = useRef<FlashListRef<T>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => list.current?.scrollToTop(),
    topIndex: () => list.current?.getFirstVisibleIndex() ?? 0,
  }));
  return (
    <FlashList
      ref={list}
      ListHeaderComponent={header}
      data={cells}
      keyExtractor={keyOf}
      renderItem={renderCell}
      initialScrollIndex={initialIndex || undefined}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={ROWS_MAY_MOVE}
      overrideProps={A_SCREEN_AT_ONCE}
      onEndReachedThreshold={2}
      {...rest}
    />
  );
}
