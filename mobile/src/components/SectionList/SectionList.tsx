import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';

import { compact, type Sparse } from '../Button/Button';
import { Group, GroupSlice, type GroupTexts } from '../Group/Group';
import { useKeptValue } from '../KeptState/KeptState';
import type { ListHandle, ListProps } from './listProps';
import { VirtualList } from './VirtualList';

export interface Section extends GroupTexts {
  key: string;
  count: number;
  keyAt(index: number): string;
  renderAt(index: number): ReactNode;
}

interface SectionSource<T> extends GroupTexts {
  key: string;
  data: readonly T[];
  keyOf(entry: T): string;
  renderRow(entry: T): ReactNode;
  /** A row above the entries, while there are any. */
  firstRow?: ReactNode;
}

/** Hides the type of the entries, so that one list can hold sections of different things. */
export function section<T>({
  data,
  keyOf,
  renderRow,
  firstRow,
  ...rest
}: SectionSource<T>): Section {
  const first = firstRow && data.length > 0 ? 1 : 0;
  return {
    ...rest,
    count: first + data.length,
    keyAt: index => (index < first ? 'first row' : keyOf(data[index - first] as T)),
    renderAt: index => (index < first ? firstRow : renderRow(data[index - first] as T)),
  };
}

interface Cell {
  of: Section;
  index: number;
}

const FIRST_CELLS = 100;

function firstCells(sections: Sparse<Section>, limit: number): Cell[] {
  const cells: Cell[] = [];
  for (const of of compact(sections)) {
    const count = of.count || (of.placeholder ? 1 : 0);
    for (let index = 0; index < count && cells.length < limit; index++) cells.push({ of, index });
  }
  return cells;
}

const keyOfCell = ({ of, index }: Cell): string => `${of.key}/${of.count ? of.keyAt(index) : ''}`;

function renderCell({ item: { of, index } }: { item: Cell }): React.JSX.Element {
  const { header, footer, placeholder, count } = of;
  if (count === 0) return <Group header={header} footer={footer} placeholder={placeholder} />;
  return (
    <GroupSlice first={index === 0} last={index === count - 1} header={header} footer={footer}>
      {of.renderAt(index)}
    </GroupSlice>
  );
}

interface Props extends Omit<
  ListProps<Cell>,
  'ref' | 'cells' | 'keyOf' | 'renderCell' | 'initialIndex'
> {
  sections: Sparse<Section>;
  /** The list returns to its start when this changes. */
  scrollResetKey?: string;
}

/**
 * Groups as a virtualised list. The list lays out every entry that it is given, so it is given
 * only as many as the user has scrolled towards: a keystroke costs the same at any length.
 */
export function SectionList(props: Props): ReactNode {
  const { sections, scrollResetKey, onEndReached, onScroll, ...rest } = props;
  const list = useRef<ListHandle>(null);
  const topIndex = useKeptValue('topIndex', 0);
  const [limit, setLimit] = useState(topIndex.get() + FIRST_CELLS);
  const cells = useMemo(() => firstCells(sections, limit), [sections, limit]);
  const [initialIndex] = useState(topIndex.get() < cells.length ? topIndex.get() : 0);

  const lastResetKey = useRef(scrollResetKey);
  useEffect(() => {
    if (lastResetKey.current === scrollResetKey) return;
    lastResetKey.current = scrollResetKey;
    setLimit(FIRST_CELLS);
    list.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <VirtualList
      ref={list}
      cells={cells}
      keyOf={keyOfCell}
      renderCell={renderCell}
      initialIndex={initialIndex}
      onScroll={event => {
        topIndex.set(list.current?.topIndex() ?? 0);
        onScroll?.(event);
      }}
      onEndReached={() => {
        if (firstCells(sections, limit + 1).length <= limit) onEndReached?.();
        if (cells.length === limit) setLimit(limit * 2);
      }}
      {...rest}
    />
  );
}
