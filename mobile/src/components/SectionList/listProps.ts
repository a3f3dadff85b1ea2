import type { ReactElement } from 'react';

import type { ScrollerProps } from '../Elements/props';

export interface ListProps<T> extends Omit<ScrollerProps, 'ref' | 'style'> {
  header: ReactElement;
  cells: readonly T[];
  keyOf(cell: T): string;
  renderCell(cell: { item: T }): ReactElement;
  /** The list returns to its start when this changes. */
  scrollResetKey?: string;
  /** Called about two screens before the end. */
  onEndReached?(): void;
}
