import {
  abcClassifier,
  type ReportQuery,
  type ReportRow,
  SHORTAGE_LABELS,
  shortageOf,
  type ViewOf,
} from '@mbi/domain/src/reports';

import { Groups } from '../groups';
import type { BranchNode } from '../mirror/records';
import { itemMatcher, type Source } from '../scope';
import { eachInSlices } from '../slices';
import { type Entry, sorted, type Table } from '../table';
import { outlookOf, type Position } from './demand';

function noteOf({ figures, units }: Position): string | null {
  if (!figures) return 'Too little history';
  return units === 0 ? 'No sales' : null;
}

function entryOf(position: Position, { abc, status }: Pick<ReportRow, 'abc' | 'status'>): Entry {
  const { item, branch, figures } = position;
  const cells = {
    quantity: position.quantity,
    unitsSold: position.units,
    historyDays: position.days,
    dailyDemand: figures?.dailyDemand ?? null,
    deviation: figures?.deviation ?? null,
    daysOfCover: figures?.daysOfCover ?? null,
    safetyStock: figures?.safetyStock ?? null,
    reorderPoint: figures?.reorderPoint ?? null,
    note: noteOf(position),
    abc,
    status,
  };
  return { item, subject: branch?.cells, cells };
}

export async function calculationsTable(
  source: Source,
  query: ReportQuery<ViewOf<'calculations'>>,
): Promise<Table> {
  // The search comes last, since an item's class depends on all the others.
  const unsearched = { ...query, search: undefined };
  const { positions, ...notes } = await outlookOf(source, unsearched, query.by === 'branch');
  const sales = new Groups<BranchNode | undefined, number[]>(() => []);
  await eachInSlices(positions, ({ branch, units }) => sales.of(branch).push(units));
  const classifiers = new Groups((branch?: BranchNode) => abcClassifier(sales.of(branch)));

  const matches = itemMatcher(query);
  const entries: Entry[] = [];
  await eachInSlices(positions, position => {
    const { item, branch, figures, units } = position;
    if (!matches(item)) return;
    entries.push(entryOf(position, { abc: figures && classifiers.of(branch)(units) }));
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
    const shortage = shortageOf(position.quantity, position.figures);
    if (!shortage || position.item.archived || position.branch?.record.archived) return;
    if (query.status && query.status !== shortage) return;
    entries.push(entryOf(position, { status: SHORTAGE_LABELS[shortage] }));
  });
  return { ...notes, entries: await sorted(entries, { sort: 'daysOfCover', order: 'asc' }) };
}
