import type { Period, ReportFilters } from '@mbi/domain/src/reports';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';

import type { Database, Db } from '../database/database';
import { matchesSearch } from '../database/itemSearch';
import type { CompanyRow } from '../database/tables';
import { periodOf, type Span, spanOf } from './days';
import type { Directory } from './directory';

const DEFAULT_PERIOD_DAYS = 30;

/** What a report is made from. */
export interface Source {
  database: Database;
  /** One unchanging state of it. */
  tx: Db;
  company: CompanyRow;
  directory: Directory;
  today: string;
}

/** The period that was asked for, or the last 30 days. */
export function askedPeriod(
  { company, today }: Source,
  filters: ReportFilters,
): { period: Period } & Span {
  const period = periodOf(filters, today, DEFAULT_PERIOD_DAYS);
  return { period, ...spanOf(period, company.timeZone) };
}

/** For many rows. SQLite hands them over twice as fast in one JSON text as one by one. */
export async function readAll<Tables, Table extends keyof Tables, Row>(
  { database, tx }: Source,
  query: SelectQueryBuilder<Tables, Table, Row>,
): Promise<Row[]> {
  if (database.engine === 'postgres') return query.$castTo<Row>().execute() as Promise<Row[]>;
  const json = jsonArrayFrom(query).$castTo<string>().as('json');
  return JSON.parse((await tx.selectNoFrom(json).executeTakeFirstOrThrow()).json);
}

/** A table of `key` and `value`, in one parameter however long it is. */
export const tableOf = (entries: Iterable<[string, number]>): RawBuilder<unknown> =>
  sql`json_each(${JSON.stringify(Object.fromEntries(entries))})`;

export const isAmong = (column: string, values: readonly string[]): Expression<boolean> =>
  sql`${sql.ref(column)} in (select key from ${tableOf(values.map(value => [value, 0]))})`;

/** True where `itemId` is one that the search finds. */
export const isFound = ({ company }: Source, search: string): Expression<boolean> =>
  sql`"itemId" in (select id from items where "companyId" = ${company.id} and ${matchesSearch(search)})`;

/** True of the company's stock levels or ledger lines that pass the filters. */
export function isChosen(source: Source, filters: ReportFilters): Expression<boolean> {
  const tests = [
    sql`"companyId" = ${source.company.id}`,
    ...(['branchId', 'zoneId', 'userId', 'reason'] as const).map(
      key => filters[key] && sql`${sql.ref(key)} = ${filters[key]}`,
    ),
    filters.search && isFound(source, filters.search),
  ];
  return sql`${sql.join(tests.filter(Boolean), sql` and `)}`;
}
