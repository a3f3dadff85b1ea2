import { fold, naturalKey } from '@mbi/domain';
import {
  type ColumnKey,
  COLUMNS,
  hasTotal,
  ID_KEYS,
  type ReportNotes,
  type ReportQuery,
  type ReportRow,
} from '@mbi/domain/src/reports';

import { ascending, eachInSlices, sortInSlices } from '../slices';
import { Groups } from './groups';
import type { ItemNode } from './mirror/records';

/** A row in parts. Those that many rows share are joined to it only if it is sent. */
export interface Entry<Cells extends ReportRow = ReportRow> {
  item?: ItemNode;
  /** The cells of its branch, zone or person. */
  subject?: ReportRow;
  cells: Cells;
}

/** A whole report, in its default order. */
export interface Table extends ReportNotes {
  entries: Entry[];
}

export function cellOf<Key extends keyof ReportRow>(entry: Entry, key: Key): ReportRow[Key] {
  const own = entry.cells[key];
  if (own !== undefined) return own;
  const item: ReportRow | undefined = entry.item?.cells;
  return item && key in item ? item[key] : entry.subject?.[key];
}

export function rowOf(entry: Entry, columns: readonly ColumnKey[]): ReportRow {
  return Object.fromEntries([...ID_KEYS, ...columns].map(key => [key, cellOf(entry, key)]));
}

export async function totalsOf(
  entries: Entry[],
  columns: readonly ColumnKey[],
): Promise<ReportRow> {
  const totals: Record<string, number> = {};
  for (const key of columns.filter(hasTotal)) {
    let total = 0;
    await eachInSlices(entries, ({ cells }) => (total += cells[key] as number));
    totals[key] = total;
  }
  return totals;
}

/** Text sorts naturally, empty cells come last either way, and ties keep the default order. */
export async function sorted(
  entries: Entry[],
  { sort, order }: Pick<ReportQuery, 'sort' | 'order'>,
): Promise<Entry[]> {
  if (!sort) return entries;
  const textKeys = new Groups((text: string) => naturalKey(fold(text)));
  const isText = COLUMNS[sort].kind === 'text';
  const keys: (string | number)[] = [];
  const filled: Entry[] = [];
  const empty: Entry[] = [];
  await eachInSlices(entries, entry => {
    const value = sort === 'name' ? entry.item?.rank : cellOf(entry, sort);
    if (value === null || value === undefined) return void empty.push(entry);
    keys.push(isText && typeof value === 'string' ? textKeys.of(value) : value);
    filled.push(entry);
  });
  const sign = order === 'asc' ? 1 : -1;
  const places = keys.map((_key, at) => at);
  const inOrder = await sortInSlices(places, (a, b) => sign * ascending(keys[a]!, keys[b]!));
  return inOrder.map(at => filled[at]!).concat(empty);
}
