import { BELOW_ZERO_NOTICE, type ReportQuery, type ViewOf } from '@mbi/domain/src/reports';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import { matchesSearch } from '../../database/itemSearch';
import type { Row } from '../cells';
import { endOf } from '../days';
import { isInUse } from '../directory';
import { IS_IN_USE, itemIs } from '../items';
import { FOR_EVER, stockAt } from '../ledger';
import { isChosen, readAll, type Source } from '../source';
import type { Table } from '../table';

type Query = ReportQuery<ViewOf<'stock'>>;
type Level = Required<Pick<Row, 'itemId' | 'zoneId' | 'branchId' | 'quantity'>>;

const PLACE = ['itemId', 'zoneId', 'branchId'] as const;
const quantitySum = sql<number>`sum(quantity)`.as('quantity');

/** A shelf stays the item's when it sells out, but not when a transfer empties it. */
const isItsShelf = (source: Source): Expression<boolean> => sql`
  ${itemIs(source, IS_IN_USE)}
  and "zoneId" in (select id from zones where "companyId" = ${source.company.id} and ${IS_IN_USE})
  and exists (
    select 1 from "stockLevels" level where "companyId" = ${source.company.id}
      and level."itemId" = stock."itemId" and level."zoneId" = stock."zoneId"
      and "carriedSince" is not null and "emptiedAt" is null)`;

/** What each zone holds of each item, now or at the end of `asOf`. */
function levelsOf(source: Source, query: Query): SelectQueryBuilder<unknown, never, Level> {
  const { tx, company } = source;
  const { asOf, soldOut } = query;
  if (!asOf && !soldOut) {
    return tx
      .selectFrom('stockLevels')
      .select([...PLACE, 'quantity'])
      .where(isChosen(source, query))
      .where('quantity', '>', 0);
  }
  return tx
    .selectFrom(stockAt(source, query, asOf ? endOf(asOf, company.timeZone) : FOR_EVER).as('stock'))
    .select([...PLACE, quantitySum])
    .groupBy(PLACE)
    .having(sql<boolean>`sum(quantity) != 0 or ${soldOut ? isItsShelf(source) : sql`false`}`);
}

/** With sold-out lines, a minimum in a branch that has no shelf for the item gets a row too. */
async function byLine(source: Source, query: Query): Promise<Row[]> {
  const { branchId, zoneId, search, soldOut } = query;
  const lines: Row[] = await readAll(source, levelsOf(source, query));
  const minimums = await readAll(
    source,
    source.tx
      .selectFrom('itemMinimums')
      .select(['itemId', 'branchId', 'minimum'])
      .where(isChosen(source, { branchId, search }))
      .where(itemIs(source, IS_IN_USE)),
  );
  if (minimums.length === 0) return lines;
  const keyOf = (row: Row): string => `${row.itemId}${row.branchId}`;
  const byKey = new Map(minimums.map(row => [keyOf(row), row.minimum]));
  for (const line of lines) line.minimum = byKey.get(keyOf(line));
  if (!soldOut || zoneId) return lines;
  const shelved = new Set(lines.map(keyOf));
  return lines.concat(
    minimums.filter(
      row => !shelved.has(keyOf(row)) && isInUse(source.directory.branches.get(row.branchId)!),
    ),
  );
}

/** For the whole company, an item in use is listed even when there is none of it. */
function byItem(source: Source, query: Query): Promise<Row[]> {
  const { tx } = source;
  const itemsInUse = tx
    .selectFrom('items')
    .select(['id as itemId', sql.lit(0).as('quantity')])
    .where('companyId', '=', source.company.id)
    .where(matchesSearch(query.search))
    .where(IS_IN_USE);
  const stocked = tx
    .selectFrom(levelsOf(source, query).as('levels'))
    .select(['itemId', 'quantity']);
  const all = query.branchId || query.zoneId ? stocked : stocked.unionAll(itemsInUse);
  return readAll(
    source,
    tx.selectFrom(all.as('stock')).select(['itemId', quantitySum]).groupBy('itemId'),
  );
}

function byPlace(source: Source, query: Query): Promise<Row[]> {
  const place = query.by === 'zone' ? (['branchId', 'zoneId'] as const) : (['branchId'] as const);
  const items = sql<number>`count(distinct "itemId") filter (where quantity != 0)`.as('items');
  return readAll(
    source,
    source.tx
      .selectFrom(levelsOf(source, query).as('levels'))
      .select([...place, items, quantitySum])
      .groupBy(place),
  );
}

const VIEWS = { line: byLine, item: byItem, zone: byPlace, branch: byPlace };

export async function stockTable(source: Source, query: Query): Promise<Table> {
  const rows = await VIEWS[query.by](source, query);
  return { rows, notice: rows.some(row => row.quantity! < 0) ? BELOW_ZERO_NOTICE : undefined };
}
