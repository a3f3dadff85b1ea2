import { fold, hasEveryWord, searchWords } from '@mbi/domain';
import type { Period, ReportFilters } from '@mbi/domain/src/reports';

import type { Database } from '../database/database';
import type { CompanyRow } from '../database/tables';
import { countInSlices, eachInSlices } from '../slices';
import { periodOf, type Span, spanOf } from './days';
import type { Catalogue } from './mirror/catalogue';
import type { Ledger } from './mirror/ledger';

const DEFAULT_PERIOD_DAYS = 30;

/** What a report is made from. */
export interface Source {
  database: Database;
  company: CompanyRow;
  today: string;
  catalogue: Catalogue;
  ledger: Ledger;
}

/** The period that was asked for, or the last 30 days. */
export function askedPeriod(
  { company, today }: Pick<Source, 'company' | 'today'>,
  filters: ReportFilters,
): { period: Period } & Span {
  const period = periodOf(filters, today, DEFAULT_PERIOD_DAYS);
  return { period, ...spanOf(period, company.timeZone) };
}

/** 1 for each item that the search finds, by its index. */
export async function findItems(
  { catalogue }: Source,
  { search = '' }: ReportFilters,
): Promise<Uint8Array> {
  const words = searchWords(search);
  const { byIndex } = catalogue.items;
  const found = new Uint8Array(byIndex.length);
  if (words.length === 0) return found.fill(1);
  await eachInSlices(byIndex, ({ index, searchText }) => {
    found[index] = Number(hasEveryWord(fold(searchText), words));
  });
  return found;
}

/** What passes the search and is in the chosen place: 1 for each such item, and each such level. */
export interface Selection {
  items: Uint8Array;
  levels: Uint8Array;
}

export async function select(source: Source, filters: ReportFilters): Promise<Selection> {
  const { branchId, zoneId } = filters;
  const { item, zone, length } = source.ledger.levels;
  const items = await findItems(source, filters);
  const levels = new Uint8Array(length);
  await countInSlices(length, level => {
    const { record } = zone[level]!;
    const isHere = (!branchId || record.branchId === branchId) && (!zoneId || record.id === zoneId);
    if (isHere) levels[level] = items[item[level]!]!;
  });
  return { items, levels };
}
