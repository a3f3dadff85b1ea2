import type { ColumnKey, ReportQuery } from '@mbi/domain/src/reports';

import { LOOKUPS, type Row, sortKeyOf } from './cells';
import type { Directory } from './directory';
import { readFirstIds, readItemOrder, readItems } from './items';
import { sortedBy, type SortKey } from './order';
import type { Source } from './source';

export type Sort = [ColumnKey, 'asc' | 'desc'];

/** A row is about a zone, a branch, a route between branches or a person. */
function placeRankOf({ branches, zones, people }: Directory, row: Row): number {
  const { zoneId, branchId, userId, fromId, toId } = row;
  if (zoneId) return zones.get(zoneId)!.rank;
  if (branchId) return branches.get(branchId)!.rank;
  if (userId) return people.get(userId)?.rank ?? 0;
  return (branches.get(fromId!)?.rank ?? 0) * branches.size + (branches.get(toId!)?.rank ?? 0);
}

async function keyReaderFor(
  source: Source,
  rows: Row[],
  sort: ColumnKey,
): Promise<(row: Row) => SortKey> {
  if (sort === 'name') {
    const order = await readItemOrder(source, rows);
    return row => order.get(row.itemId!)!.rank;
  }
  const items = await readItems(source, LOOKUPS[sort]?.[0] === 'itemId' ? rows : []);
  const names = { ...source.directory, items };
  return row => sortKeyOf(names, row, sort);
}

/** The first `count` rows by the key, and those that tie with the last. */
function leadingRows(
  rows: Row[],
  count: number,
  keyOf: (row: Row) => SortKey,
  order: Sort[1],
): Row[] {
  const sorted = sortedBy(rows, keyOf, order);
  const lastKey = sorted.length > count && keyOf(sorted[count - 1]!);
  const end = sorted.findIndex((row, index) => index >= count && keyOf(row) !== lastKey);
  return end < 0 ? sorted : sorted.slice(0, end);
}

/** The rows of the first items by name if they are enough, and otherwise all. */
async function rowsOfFirstItems(source: Source, rows: Row[], count: number): Promise<Row[]> {
  if (rows.length <= count || !rows[0]?.itemId) return rows;
  const ids = await readFirstIds(source, count);
  const first = rows.filter(row => ids.has(row.itemId!));
  return first.length >= count ? first : rows;
}

/**
 * A page of the rows: by the column that was asked for, exact matches, the report's usual column,
 * item and place. Names are slow to order, so what cannot reach the page is dropped first.
 */
export async function sortedPage(
  source: Source,
  all: Row[],
  usualSort: Sort | undefined,
  { sort, order, search, offset, limit }: ReportQuery,
): Promise<Row[]> {
  const { directory } = source;
  const end = offset + limit;
  const askedKeyOf = sort && (await keyReaderFor(source, all, sort));
  let rows = all;
  if (askedKeyOf) rows = leadingRows(all, end, askedKeyOf, order);
  else if (!search && !usualSort) rows = await rowsOfFirstItems(source, all, end);

  const items = await readItemOrder(source, rows, search);
  const places = directory.zones.size + directory.people.size + directory.branches.size ** 2;
  rows = sortedBy(
    rows,
    row => (items.get(row.itemId!)?.rank ?? 0) * places + placeRankOf(directory, row),
  );
  if (usualSort) rows = sortedBy(rows, row => row[usualSort[0]], usualSort[1]);
  if (search) rows = sortedBy(rows, row => items.get(row.itemId!)?.closeness);
  if (askedKeyOf) rows = sortedBy(rows, askedKeyOf, order);
  return rows.slice(offset, end);
}
