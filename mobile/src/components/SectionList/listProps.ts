import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ListHandle {
  scrollToTop(): void;
  /** The first cell in view. */
  topIndex(): number;
}

export interface ListProps<T> extends Omit<
  ScrollViewProps,
  'style' | 'maintainVisibleContentPosition'
> {
  ref: Ref<ListHandle>;
  header: ReactElement;
  cells: readonly T[];
  keyOf(cell: T): string;
  renderCell(cell: { item: T }): ReactElement;
  /** The cell that is at the top when the list appears. */
  initialIndex: number;
  /** Called about two screens before the end. */
  onEndReached?(): void;
}
