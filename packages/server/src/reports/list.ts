import { formatQuantity } from '@mbi/domain';
import {
  type ColumnKey,
  COLUMNS,
  MAX_EXPORT_ROWS,
  type ReportQuery,
} from '@mbi/domain/src/reports';
import { type AliasableExpression, sql } from 'kysely';

import { ApiError } from '../errors';
import { LOOKUPS, type Row, sortKeyOf } from './cells';
import { readItems } from './items';
import { sortedBy } from './order';
import { readAll, type Source, tableOf } from './source';
import type { Table } from './table';

/** A row for each of some lines of the ledger. */
type List = AliasableExpression<Row & { position: number; line: number }>;

const NEWEST_FIRST = sql`"madeAt" desc, position desc, line desc`;

/** No database sorts text as people do, so each value of the column is given its place here. */
async function ranksOf(
  source: Source,
  list: List,
  column: keyof Row,
  sort: ColumnKey,
): Promise<[string, number][]> {
  const values = await readAll(
    source,
    source.tx
      .selectFrom(list.as('list'))
      .select(sql.ref<string>(column).as('value'))
      .where(column, 'is not', null)
      .distinct(),
  );
  const names = {
    ...source.directory,
    items: await readItems(source, column === 'itemId' ? undefined : []),
  };
  const keys = values.map(({ value }) => sortKeyOf(names, { [column]: value }, sort));
  const ranks = new Map(sortedBy(keys, key => key).map((key, rank) => [key, rank]));
  return values.flatMap(({ value }, at) =>
    keys[at] === null ? [] : [[value, ranks.get(keys[at])!]],
  );
}

async function readPage(
  source: Source,
  list: List,
  { sort, order, offset, limit }: ReportQuery,
): Promise<Row[]> {
  let page = source.tx.selectFrom(list.as('list')).selectAll('list').limit(limit).offset(offset);
  const direction = sql`${sql.raw(order)} nulls last`;
  if (sort === 'name') {
    page = page
      .innerJoin('items', join =>
        join.on('items.companyId', '=', source.company.id).onRef('items.id', '=', 'list.itemId'),
      )
      .orderBy('sortKey', order);
  } else if (sort && COLUMNS[sort].kind === 'text') {
    const column = LOOKUPS[sort]?.[0] ?? sort;
    // Materialized, so that SQLite gives it an index.
    const ranks = sql<{ key: string }>`(
      with ranks as materialized (
        select key, cast(cast(value as text) as integer) as rank
        from ${tableOf(await ranksOf(source, list, column, sort))})
      select * from ranks)`;
    page = page
      .leftJoin(ranks.as('ranks'), 'ranks.key', `list.${column}`)
      .orderBy(sql`ranks.rank ${direction}`);
  } else if (sort) {
    page = page.orderBy(sql`${sql.ref(sort)} ${direction}`);
  }
  return page.orderBy(NEWEST_FIRST).execute();
}

/** A list can be as long as the ledger, so the database sorts it and cuts out the page. */
export async function listTable(
  source: Source,
  list: List,
  paged: NonNullable<Table['paged']>,
  query: ReportQuery,
): Promise<Table> {
  if (Math.min(paged.count, query.limit) > MAX_EXPORT_ROWS) {
    const message = `An export can have at most ${formatQuantity(MAX_EXPORT_ROWS)} rows. Choose a shorter period.`;
    throw new ApiError(400, 'invalid_request', message);
  }
  return { rows: await readPage(source, list, query), paged };
}
