import {
  demandOf,
  MIN_HISTORY_DAYS,
  type Period,
  policyOf,
  type ReportFilters,
  type ReportNotes,
  SHORT_HISTORY_NOTICE,
  type Stock,
  stockFigures,
} from '@mbi/domain/src/reports';
import { type AliasableExpression, type Expression, sql } from 'kysely';

import { addDays, countDays, dayAt, dayIndexOf, periodOf, spanOf } from '../days';
import { itemIs } from '../items';
import { standingLines } from '../ledger';
import { isAmong, isChosen, readAll, type Source } from '../source';

const DEFAULT_HISTORY_DAYS = 90;

/** True of every level. It has SQLite read them by item, so that grouping them has little to sort. */
const IN_ITEM_ORDER = sql`"itemId" > ''`;

type Scope = 'item' | 'branch';

/** An item in one branch, or in the whole company. */
interface Key {
  itemId: string;
  branchId?: string;
}

export interface Position extends Key, Stock {
  /** The period's days from its first movement on. */
  historyDays: number;
  unitsSold: number;
}

const keysOf = (by: Scope): (keyof Key)[] =>
  by === 'branch' ? ['itemId', 'branchId'] : ['itemId'];

/**
 * A branch deals in an item if it has carried it or has a minimum for it, and the company deals in
 * all its items. The company's minimum is the sum of its branches', if each of them has one.
 */
function holdingsOf(
  source: Source,
  filters: ReportFilters,
  by: Scope,
  among: Expression<boolean>,
): AliasableExpression<Key & { quantity: number; since: number | null; minimum: number | null }> {
  const chosen = isChosen(source, filters);
  const deletedIds = [...source.directory.branches.values()]
    .filter(branch => branch.deletedAt)
    .map(branch => branch.id);
  const branchExists = sql`not ${isAmong('branchId', deletedIds)}`;
  const keys = sql.join(keysOf(by).map(key => sql.ref(key)));
  const everyItem = sql`union all select "itemId", null, 0, null, null, 0
    from (select "companyId", id as "itemId" from items) items where ${chosen}`;
  return sql`(
    select ${keys}, sum(cast(quantity as integer)) as quantity, min(since) as since,
      case when max("lacksMinimum") = 0 then sum(cast(minimum as integer)) end as minimum
    from (
      select "itemId", "branchId", quantity, "carriedSince" as since, null as minimum,
        case when minimum is null and ${branchExists} then 1 else 0 end as "lacksMinimum"
      from "stockLevels" left join "itemMinimums" using ("companyId", "itemId", "branchId")
      where ${chosen} and "carriedSince" is not null and ${IN_ITEM_ORDER}
        ${by === 'branch' ? sql`and ${branchExists}` : sql``}
      union all select "itemId", "branchId", 0, null, minimum, 0
      from "itemMinimums" where ${chosen} and ${branchExists}
      ${by === 'item' && !filters.branchId ? everyItem : sql``}
    ) parts
    where ${itemIs(source, among)} group by ${keys})`;
}

/** The casts, here and above, spare PostgreSQL its slow sums of unlimited precision. */
function salesOf(
  source: Source,
  filters: ReportFilters,
  by: Scope,
  period: Period,
): AliasableExpression<Key & { units: number; squares: number }> {
  const { timeZone } = source.company;
  const daily = standingLines(source, { ...filters, reason: 'sold' }, spanOf(period, timeZone))
    .select([...keysOf(by), sql<number>`-sum(cast(delta as integer))`.as('units')])
    .groupBy([...keysOf(by), dayIndexOf(sql.ref('madeAt'), period, timeZone)]);
  return source.tx
    .selectFrom(daily.as('daily'))
    .select([
      ...keysOf(by),
      sql<number>`sum(cast(units as float8))`.as('units'),
      sql<number>`sum(cast(units as float8) * units)`.as('squares'),
    ])
    .groupBy(keysOf(by));
}

/** Whether any item has enough days of history in the period. With no stock, none is missing. */
async function hasHistory(
  source: Source,
  filters: ReportFilters,
  period: Period,
): Promise<boolean> {
  const { since } = await source.tx
    .selectFrom('stockLevels')
    .select(sql<number | null>`min("carriedSince")`.as('since'))
    .where(isChosen(source, filters))
    .executeTakeFirstOrThrow();
  if (since === null) return true;
  const days = countDays({ from: dayAt(since, source.company.timeZone), to: period.to });
  return Math.min(days, countDays(period)) >= MIN_HISTORY_DAYS;
}

interface Choice {
  /** A condition on items. */
  among: Expression<boolean>;
  /** Leaves out what is in stock with no sales and no minimum, which is often most. */
  onlyIfItMayBeShort?: boolean;
}

/** By default from the sales of the 90 days up to yesterday, since today's are not all in. */
export async function readPositions(
  source: Source,
  filters: ReportFilters,
  by: Scope,
  { among, onlyIfItMayBeShort = false }: Choice,
): Promise<{ notes: ReportNotes; positions: Position[] }> {
  const { tx, company, today } = source;
  // Days that have not come yet are not days without sales.
  const to = filters.to && filters.to > today ? today : filters.to;
  const period = periodOf({ from: filters.from, to }, addDays(today, -1), DEFAULT_HISTORY_DAYS);
  const policy = { ...policyOf(company), serviceLevel: company.serviceLevel };
  const daysBefore = dayIndexOf(sql.ref('since'), period, company.timeZone);
  const rows = await readAll(
    source,
    tx
      .selectFrom(holdingsOf(source, filters, by, among).as('holdings'))
      .leftJoin(salesOf(source, filters, by, period).as('sales'), join =>
        keysOf(by).reduce((on, key) => on.onRef(`sales.${key}`, '=', `holdings.${key}`), join),
      )
      .$if(onlyIfItMayBeShort, query =>
        query.where(sql<boolean>`(quantity <= 0 or units > 0 or minimum > 0)`),
      )
      .select(keysOf(by).map(key => `holdings.${key}` as const))
      .select([
        'quantity',
        'minimum',
        'units',
        'squares',
        sql<number>`${sql.lit(countDays(period))} - ${daysBefore}`.as('days'),
      ]),
  );
  const positions = rows.map(({ itemId, branchId, quantity, minimum, days, units, squares }) => {
    const demand = demandOf({ days, units: units ?? 0, sumOfSquares: squares ?? 0 });
    const figures = demand && stockFigures(quantity, demand, policy);
    return {
      itemId,
      branchId,
      quantity,
      minimum: minimum ?? undefined,
      historyDays: days,
      unitsSold: units ?? 0,
      figures,
    };
  });
  const hasFigures =
    positions.some(({ figures }) => figures) || (await hasHistory(source, filters, period));
  return {
    positions,
    notes: { period, policy, notice: hasFigures ? undefined : SHORT_HISTORY_NOTICE },
  };
}
