import { sumOf, toIso } from '@mbi/domain';
import {
  type ColumnKey,
  hasTotal,
  ID_KEYS,
  type ReportNotes,
  type ReportPage,
  type ReportQuery,
  type ReportRow,
} from '@mbi/domain/src/reports';

import { cellOf, type Names, type Row } from './cells';
import { hasOtherBarcodes, readItems } from './items';
import { type Sort, sortedPage } from './sorting';
import type { Source } from './source';

/** A report's rows. Names are looked up later, for the few that are sent. */
export interface Table extends ReportNotes {
  rows: Row[];
  /** It comes before the order of names. */
  usualSort?: Sort;
  /** Set when the database has sorted the rows, and cut them to the page. */
  paged?: Pick<ReportPage, 'count' | 'totals'>;
}

/** The rows that were asked for, with all that it takes to write them. */
export interface Sheet extends Omit<ReportPage, 'rows'> {
  rows: Row[];
  names: Names;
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
  const totalOf = (key: ColumnKey): number => sumOf(rows, row => Number(row[key] ?? 0));
  return Object.fromEntries(columns.filter(hasTotal).map(key => [key, totalOf(key)]));
}

export async function sheetOf(
  source: Source,
  table: Table,
  view: readonly ColumnKey[],
  query: ReportQuery,
): Promise<Sheet> {
  const { rows: all, usualSort, paged, period, series, policy, notice } = table;
  const rows = paged ? all : await sortedPage(source, all, usualSort, query);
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
