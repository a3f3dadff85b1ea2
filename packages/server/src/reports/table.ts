import { toIso } from '@mbi/domain';
import {
  type ColumnKey,
  hasTotal,
  ID_KEYS,
  type ReportNotes,
  type ReportPage,
  type ReportQuery,
  type ReportRow,
} from '@mbi/domain/src/reports';

import { cellOf, LOOKUPS, type Names, type Row, sortKeyOf } from './cells';
import type { Directory } from './directory';
import { hasOtherBarcodes, readItemOrder, readItems } from './items';
import { sortedBy } from './order';
import type { Source } from './source';

/** A report's rows. Names are looked up later, for the few that are sent. */
export interface Table extends ReportNotes {
  rows: Row[];
  /** It comes before the order of names. */
  usualSort?: [ColumnKey, 'asc' | 'desc'];
  /** Set when the database has sorted the rows, and cut them to the page. */
  paged?: Pick<ReportPage, 'count' | 'totals'>;
}

/** The rows that were asked for, with all that it takes to write them. */
export interface Sheet extends Omit<ReportPage, 'rows'> {
  rows: Row[];
  names: Names;
}

/** A row is about a zone, a branch, a route between branches or a person. */
function placeRankOf({ branches, zones, people }: Directory, row: Row): number {
  const { zoneId, branchId, userId, fromId, toId } = row;
  if (zoneId) return zones.get(zoneId)!.rank;
  if (branchId) return branches.get(branchId)!.rank;
  if (userId) return people.get(userId)?.rank ?? 0;
  return (branches.get(fromId!)?.rank ?? 0) * branches.size + (branches.get(toId!)?.rank ?? 0);
}

/** By item and place. Each further sort keeps the order of the one before among its ties. */
async function sortRows(
  source: Source,
  { rows, usualSort }: Table,
  { sort, order, search }: ReportQuery,
): Promise<Row[]> {
  const { directory } = source;
  const items = await readItemOrder(source, rows, search);
  const itemRankOf = (row: Row): number => items.get(row.itemId!)?.rank ?? 0;
  const places = directory.zones.size + directory.people.size + directory.branches.size ** 2;
  let sorted = sortedBy(rows, row => itemRankOf(row) * places + placeRankOf(directory, row));
  if (usualSort) sorted = sortedBy(sorted, row => row[usualSort[0]], usualSort[1]);
  if (search) sorted = sortedBy(sorted, row => items.get(row.itemId!)?.closeness);
  if (!sort) return sorted;
  if (sort === 'name') return sortedBy(sorted, itemRankOf, order);
  const names = {
    ...directory,
    items: await readItems(source, LOOKUPS[sort]?.[0] === 'itemId' ? rows : []),
  };
  return sortedBy(sorted, row => sortKeyOf(names, row, sort), order);
}

/** Further codes and minimums have their columns only where they are in use. */
async function columnsOf(
  source: Source,
  view: readonly ColumnKey[],
  rows: Row[],
): Promise<ColumnKey[]> {
  const hasCodes = view.includes('otherBarcodes') && (await hasOtherBarcodes(source));
  const isUsed: Partial<Record<ColumnKey, boolean>> = {
    otherBarcodes: hasCodes,
    unitsPerScan: hasCodes,
    minimum: rows.some(row => typeof row.minimum === 'number'),
  };
  return view.filter(key => isUsed[key] ?? true);
}

function totalsOf(rows: Row[], columns: readonly ColumnKey[]): ReportRow {
  const sumOf = (key: ColumnKey): number =>
    rows.reduce((sum, row) => sum + Number(row[key] ?? 0), 0);
  return Object.fromEntries(columns.filter(hasTotal).map(key => [key, sumOf(key)]));
}

export async function sheetOf(
  source: Source,
  table: Table,
  view: readonly ColumnKey[],
  query: ReportQuery,
): Promise<Sheet> {
  const { rows: all, paged, period, series, policy, notice } = table;
  const { offset, limit } = query;
  const rows = paged ? all : (await sortRows(source, table, query)).slice(offset, offset + limit);
  return {
    columns: await columnsOf(source, view, all),
    rows,
    names: { ...source.directory, items: await readItems(source, rows) },
    ...(paged ?? { count: all.length, totals: totalsOf(all, view) }),
    period,
    series,
    policy,
    notice,
  };
}

export function pageOf({ names, rows, ...sheet }: Sheet): ReportPage {
  const written = (row: Row, key: ColumnKey): unknown => {
    if (key === 'madeAt') return toIso(row.madeAt!);
    return hasTotal(key) ? row[key] : cellOf(names, row, key);
  };
  return {
    ...sheet,
    rows: rows.map(row =>
      Object.fromEntries([
        ...ID_KEYS.map(key => [key, row[key]]),
        ...sheet.columns.map(key => [key, written(row, key)]),
      ]),
    ),
  };
}
