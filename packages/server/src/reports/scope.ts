import { fold, hasEveryWord, searchWords } from '@mbi/domain';
import type { Period, ReportFilters } from '@mbi/domain/src/reports';

import type { Database } from '../database/database';
import type { CompanyRow } from '../database/tables';
import { eachInSlices } from '../slices';
import { periodOf, type Span, spanOf } from './days';
import type { Catalogue } from './mirror/catalogue';
import type { LedgerColumns } from './mirror/ledger';
import type { ItemNode, Level } from './mirror/records';

const DEFAULT_PERIOD_DAYS = 30;

/** What a report is made from. */
export interface Source {
  database: Database;
  company: CompanyRow;
  today: string;
  catalogue: Catalogue;
  ledger: LedgerColumns;
}

/** The period that was asked for, or the last 30 days. */
export function askedPeriod(
  { company, today }: Pick<Source, 'company' | 'today'>,
  filters: ReportFilters,
): { period: Period } & Span {
  const period = periodOf(filters, today, DEFAULT_PERIOD_DAYS);
  return { period, ...spanOf(period, company.timeZone) };
}

export function itemMatcher({ search = '' }: ReportFilters): (item: ItemNode) => boolean {
  const words = searchWords(search);
  return ({ cells: { name, sku, barcode } }) =>
    words.length === 0 || hasEveryWord(fold(`${name} ${sku ?? ''} ${barcode ?? ''}`), words);
}

/** Visits the items that the search finds, by name, each with its levels in the chosen place. */
export function eachItem(
  { catalogue }: Source,
  filters: ReportFilters,
  visit: (item: ItemNode, levels: Level[]) => void,
): Promise<void> {
  const { branchId, zoneId } = filters;
  const matches = itemMatcher(filters);
  const isHere = ({ branch, zone }: Level): boolean =>
    (!branchId || branch.record.id === branchId) && (!zoneId || zone.record.id === zoneId);
  return eachInSlices(catalogue.items, item => {
    if (matches(item)) visit(item, branchId || zoneId ? item.levels.filter(isHere) : item.levels);
  });
}

/** Gives each level that passes the filters its group, by the level's index. */
export async function groupLevels<Group>(
  source: Source,
  filters: ReportFilters,
  groupOf: (level: Level) => Group,
): Promise<(Group | undefined)[]> {
  const groups = new Array<Group | undefined>(source.ledger.levels.length);
  await eachItem(source, filters, (_item, levels) => {
    for (const level of levels) groups[level.index] = groupOf(level);
  });
  return groups;
}

/** Whether the level with an index passes the filters. */
export async function levelFilter(
  source: Source,
  filters: ReportFilters,
): Promise<(level: number) => boolean> {
  if (!filters.search && !filters.branchId && !filters.zoneId) return () => true;
  const chosen = await groupLevels(source, filters, () => true);
  return level => chosen[level] === true;
}
