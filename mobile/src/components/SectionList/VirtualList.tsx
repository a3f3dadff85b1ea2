import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

import type { ListProps } from './listProps';

const ROWS_MAY_MOVE = { disabled: true };
// Left alone, FlashList draws two rows a pass.
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 16 };

export function VirtualList<T>(props: ListProps<T>): ReactNode {
  const { header, cells, keyOf, renderCell, scrollResetKey, ...rest } = props;
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToTop(), [scrollResetKey]);
  return (
    <FlashList
      ref={list}
      ListHeaderComponent={header}
      data={cells}
      keyExtractor={keyOf}
      renderItem={renderCell}
      maintainVisibleContentPosition={ROWS_MAY_MOVE}
      overrideProps={A_SCREEN_AT_ONCE}
      onEndReachedThreshold={2}
      {...rest}
    />
  );
}
