import {
  abcClassifier,
  type ReportFilters,
  type ReportQuery,
  SHORTAGE_LABELS,
  shortageOf,
  type ViewOf,
} from '@mbi/domain/src/reports';

import { countInSlices } from '../../slices';
import type { ItemRecord } from '../chunks/storedItems';
import { groupHoldings, type Grouping, groupLevels, sumByRow } from '../grouping';
import { Groups } from '../groups';
import type { BranchNode } from '../mirror/records';
import { indexesWhere } from '../rows';
import { findItems, select, type Source } from '../scope';
import type { Table } from '../table';
import { outlookOf } from './demand';

/** Each row is an item in one branch, or in the whole company. */
interface Positions extends Grouping {
  itemIn(row: number): ItemRecord;
  branchIn(row: number): BranchNode | undefined;
  isListed(row: number): boolean;
}

async function findPositions(
  source: Source,
  filters: ReportFilters,
  by: 'item' | 'branch',
): Promise<Positions> {
  const selection = await select(source, filters);
  if (by === 'branch') {
    const holdings = await groupHoldings(source, selection);
    const isListed = (row: number): boolean =>
      holdings.itemIn(row).state !== 'deleted' && !holdings.branchIn(row).record.deletedAt;
    return { ...holdings, isListed };
  }
  const grouping = await groupLevels(source, selection, 'item');
  const levelCounts = await sumByRow(grouping, selection.levels);
  const { inOrder } = source.catalogue.items;
  const isListed = (row: number): boolean => {
    const { index, state } = inOrder[row]!;
    return (
      state !== 'deleted' && (filters.branchId ? levelCounts[row]! : selection.items[index]!) > 0
    );
  };
  return { ...grouping, itemIn: row => inOrder[row]!, branchIn: () => undefined, isListed };
}

export async function calculationsTable(
  source: Source,
  query: ReportQuery<ViewOf<'calculations'>>,
): Promise<Table> {
  // The search comes last, since an item's class depends on all the others.
  const positions = await findPositions(source, { ...query, search: undefined }, query.by);
  const { count, itemIn, branchIn, isListed } = positions;
  const { notes, unitsSold, figuresIn, cells } = await outlookOf(source, query, positions);
  const sales = new Groups<BranchNode | undefined, number[]>(() => []);
  await countInSlices(count, row => {
    if (unitsSold[row] !== 0 && isListed(row)) sales.of(branchIn(row)).push(unitsSold[row]!);
  });
  const classifiers = new Groups((branch?: BranchNode) => abcClassifier(sales.of(branch)));

  const found = await findItems(source, query);
  return {
    ...notes,
    rows: await indexesWhere(count, row => isListed(row) && found[itemIn(row).index]),
    cells: {
      ...cells,
      abc: row => figuresIn(row) && classifiers.of(branchIn(row))(unitsSold[row]!),
    },
  };
}

/** What sells and runs out soonest comes first. What was archived needs no restocking. */
export async function lowStockTable(
  source: Source,
  query: ReportQuery<ViewOf<'low-stock'>>,
): Promise<Table> {
  const positions = await findPositions(source, query, query.by);
  const { count, itemIn, branchIn, isListed } = positions;
  const { notes, quantity, figuresIn, cells } = await outlookOf(source, query, positions);
  const shortageIn = (row: number): ReturnType<typeof shortageOf> =>
    shortageOf(quantity[row]!, figuresIn(row));
  const rows = await indexesWhere(count, row => {
    const shortage = shortageIn(row);
    if (!shortage || (query.status ?? shortage) !== shortage) return false;
    return isListed(row) && itemIn(row).state === 'inUse' && !branchIn(row)?.record.archived;
  });
  return {
    ...notes,
    rows,
    usualOrder: { sort: 'daysOfCover', order: 'asc' },
    cells: { ...cells, status: row => SHORTAGE_LABELS[shortageIn(row)!] },
  };
}
