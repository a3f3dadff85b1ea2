import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import { matchesSearch, searchRank } from '../database/itemSearch';
import type { ItemRow, Tables } from '../database/tables';
import type { Row } from './cells';
import { isAmong, readAll, type Source } from './source';

/** For more rows than this, reading every item is quicker than looking each one up. */
const MAX_LOOKUPS = 15_000;
const FIELDS = ['id', 'name', 'sku', 'barcode', 'unit', 'otherBarcodes'] as const;

export type ReportItem = Pick<ItemRow, (typeof FIELDS)[number]>;

/** True of at least the items that the rows name, or of all without rows. */
function isNamedBy({ company }: Source, rows?: Row[]): Expression<boolean> {
  const ids = rows && rows.length <= MAX_LOOKUPS && rows.flatMap(row => row.itemId ?? []);
  return sql`"companyId" = ${company.id} and ${ids ? isAmong('id', ids) : sql`true`}`;
}

export async function readItems(source: Source, rows?: Row[]): Promise<Map<string, ReportItem>> {
  const query = source.tx.selectFrom('items').select(FIELDS).where(isNamedBy(source, rows));
  return new Map((await readAll(source, query)).map(item => [item.id, item]));
}

const idsByName = (
  source: Source,
  rows?: Row[],
): SelectQueryBuilder<Tables, 'items', { id: string }> =>
  source.tx
    .selectFrom('items')
    .select('id')
    .where(isNamedBy(source, rows))
    .orderBy('sortKey')
    .orderBy('id');

interface ItemOrder {
  /** Its place by name. */
  rank: number;
  /** With a search: less for an exact match. */
  closeness?: number;
}

export async function readItemOrder(
  source: Source,
  rows: Row[],
  search?: string,
): Promise<Map<string, ItemOrder>> {
  const query = idsByName(source, rows).$if(Boolean(search), items =>
    items.select(searchRank(search).as('closeness')),
  );
  const order = new Map<string, ItemOrder>();
  for (const { id, closeness } of await readAll(source, query)) {
    order.set(id, { rank: order.size, closeness });
  }
  return order;
}

const idsOf = (items: { id: string }[]): Set<string> => new Set(items.map(({ id }) => id));

export const readFirstIds = (source: Source, count: number): Promise<Set<string>> =>
  readAll(source, idsByName(source).limit(count)).then(idsOf);

export const readFoundIds = (source: Source, search: string): Promise<Set<string>> =>
  readAll(source, idsByName(source).where(matchesSearch(search))).then(idsOf);

export async function hasOtherBarcodes({ tx, company }: Source): Promise<boolean> {
  const query = tx
    .selectFrom('items')
    .select('id')
    .where('companyId', '=', company.id)
    .where('otherBarcodes', 'is not', null);
  return Boolean(await query.where('deletedAt', 'is', null).limit(1).executeTakeFirst());
}

export const IS_IN_USE = sql<boolean>`(archived = 0 and "deletedAt" is null)`;

/** True where `itemId` names an item that meets the condition, which most do. */
export const itemIs = ({ company }: Source, condition: Expression<boolean>): Expression<boolean> =>
  sql`"itemId" not in (select id from items where "companyId" = ${company.id} and not (${condition}))`;
