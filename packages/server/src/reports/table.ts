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

import { ascending, countInSlices, sortInSlices } from '../slices';
import type { Cells } from './cells';
import { Groups } from './groups';

const READY_KEYS: { [Key in ColumnKey]?: keyof Cells } = { name: 'itemRank', madeAt: 'madeMs' };
const LEAST_ROWS_PER_ROUND = 1000;

type Order = Pick<ReportQuery, 'sort' | 'order'>;
type SortKey = string | number | null;

/** A whole report. A row is a number that its cells understand. */
export interface Table extends ReportNotes {
  rows: Int32Array;
  cells: Cells;
  /** The default order, if it is not that of `rows`. */
  usualOrder?: Required<Order>;
}

export function rowOf({ cells }: Table, row: number, columns: readonly ColumnKey[]): ReportRow {
  return Object.fromEntries([...ID_KEYS, ...columns].map(key => [key, cells[key]?.(row)]));
}

export async function totalsOf(
  { rows, cells }: Table,
  columns: readonly ColumnKey[],
): Promise<ReportRow> {
  const totals: Record<string, number> = {};
  for (const key of columns.filter(hasTotal)) {
    const cellOf = cells[key] as (row: number) => number;
    let total = 0;
    await countInSlices(rows.length, at => (total += cellOf(rows[at]!)));
    totals[key] = total;
  }
  return totals;
}

async function sortKeysOf({ rows, cells }: Table, sort: ColumnKey): Promise<SortKey[]> {
  const readyKey = READY_KEYS[sort];
  const cellOf = cells[readyKey ?? sort]!;
  const isText = !readyKey && COLUMNS[sort].kind === 'text';
  const textKeys = new Groups((text: string) => naturalKey(fold(text)));
  const keys = new Array<SortKey>(rows.length);
  await countInSlices(rows.length, at => {
    const value = cellOf(rows[at]!);
    keys[at] = isText && value !== null ? textKeys.of(String(value)) : value;
  });
  return keys;
}

/** Compares two places in `rows`. Text sorts naturally, and empty cells come last either way. */
async function comparerOf(table: Table, order?: Order): Promise<(a: number, b: number) => number> {
  if (!order?.sort) return () => 0;
  const keys = await sortKeysOf(table, order.sort);
  const sign = order.order === 'asc' ? 1 : -1;
  return (a, b) => {
    const first = keys[a] as SortKey;
    const second = keys[b] as SortKey;
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    return sign * ascending(first, second);
  };
}

/** The first `count` rows in the order asked for. Ties keep the default order. */
export async function firstRows(table: Table, order: Order, count: number): Promise<Int32Array> {
  const { rows, usualOrder } = table;
  if (!order.sort && !usualOrder) return rows.subarray(0, count);
  const asked = await comparerOf(table, order);
  const usual = await comparerOf(table, usualOrder);
  const compare = (a: number, b: number): number => asked(a, b) || usual(a, b);
  // A row that comes after the last of those kept so far is dropped after one comparison.
  let kept: number[] = [];
  const step = Math.max(count, LEAST_ROWS_PER_ROUND);
  for (let start = 0; start < rows.length; start += step) {
    const last = kept[count - 1];
    await countInSlices(Math.min(step, rows.length - start), offset => {
      if (last === undefined || compare(start + offset, last) < 0) kept.push(start + offset);
    });
    kept = (await sortInSlices(kept, compare)).slice(0, count);
  }
  return new Int32Array(kept.map(at => rows[at]!));
}
