import {
  abcClassifier,
  type ReportQuery,
  SHORTAGE_LABELS,
  shortageOf,
  type ViewOf,
} from '@mbi/domain/src/reports';

import { eachInSlices } from '../../slices';
import { Groups } from '../groups';
import type { BranchNode } from '../mirror/records';
import { itemMatcher, type Source } from '../scope';
import { type Entry, sorted, type Table } from '../table';
import { outlookOf } from './demand';

export async function calculationsTable(
  source: Source,
  query: ReportQuery<ViewOf<'calculations'>>,
): Promise<Table> {
  // The search comes last, since an item's class depends on all the others.
  const unsearched = { ...query, search: undefined };
  const { positions, ...notes } = await outlookOf(source, unsearched, query.by === 'branch');
  const sales = new Groups<BranchNode | undefined, number[]>(() => []);
  await eachInSlices(positions, ({ branch, cells }) => sales.of(branch).push(cells.unitsSold));
  const classifiers = new Groups((branch?: BranchNode) => abcClassifier(sales.of(branch)));

  const matches = itemMatcher(query);
  const entries: Entry[] = [];
  await eachInSlices(positions, position => {
    const { item, branch, cells } = position;
    if (!matches(item)) return;
    cells.abc = cells.figures && classifiers.of(branch)(cells.unitsSold);
    entries.push(position);
  });
  return { ...notes, entries };
}

/** What sells and runs out soonest comes first. What was archived needs no restocking. */
export async function lowStockTable(
  source: Source,
  query: ReportQuery<ViewOf<'low-stock'>>,
): Promise<Table> {
  const { positions, ...notes } = await outlookOf(source, query, query.by === 'branch');
  const entries: Entry[] = [];
  await eachInSlices(positions, position => {
    const { item, branch, cells } = position;
    const shortage = shortageOf(cells.quantity, cells.figures);
    if (!shortage || item.archived || branch?.record.archived) return;
    if (query.status && query.status !== shortage) return;
    cells.status = SHORTAGE_LABELS[shortage];
    entries.push(position);
  });
  return { ...notes, entries: await sorted(entries, { sort: 'daysOfCover', order: 'asc' }) };
}
