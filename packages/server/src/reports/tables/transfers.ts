import type { ReportQuery, ViewOf } from '@mbi/domain/src/reports';
import { sql } from 'kysely';

import { isStanding, ledgerLines } from '../ledger';
import { listTable } from '../list';
import { askedPeriod, readAll, type Source } from '../source';
import type { Table } from '../table';

export async function transfersTable(
  source: Source,
  query: ReportQuery<ViewOf<'transfers'>>,
): Promise<Table> {
  const { period, ...span } = askedPeriod(source, query);
  const { branchId, userId, search } = query;
  const departures = ledgerLines(source, { reason: 'transfer' }, span)
    .where('line', '=', 0)
    .select(['position', 'zoneId as fromZoneId', 'branchId as fromBranchId']);
  const arrivals = ledgerLines(source, { reason: 'transfer', userId, search }, span)
    .where('line', '=', 1)
    .innerJoin(departures.as('departures'), 'departures.position', 'movements.position')
    .whereRef('branchId', '!=', 'fromBranchId')
    .$if(Boolean(branchId), lines =>
      lines.where(sql<boolean>`${branchId} in ("branchId", "fromBranchId")`),
    );

  if (query.by === 'transfer') {
    // An undo has the route that it reverses, and is negative.
    const list = arrivals.select([
      'movements.position',
      'line',
      'madeAt',
      'itemId',
      'userId',
      sql<string>`case when undoes is null then "fromZoneId" else "zoneId" end`.as('fromId'),
      sql<string>`case when undoes is null then "zoneId" else "fromZoneId" end`.as('toId'),
      sql<number>`case when undoes is null then delta else -delta end`.as('quantity'),
      sql<string | null>`case when undoes is not null then 'Undo' end`.as('note'),
    ]);
    const { count, quantity } = await source.tx
      .selectFrom(list.as('list'))
      .select([
        sql<number>`count(*)`.as('count'),
        sql<number>`coalesce(sum(quantity), 0)`.as('quantity'),
      ])
      .executeTakeFirstOrThrow();
    return { period, ...(await listTable(source, list, { count, totals: { quantity } }, query)) };
  }

  const perItem = query.by === 'item';
  const routes = arrivals
    .where(isStanding(source))
    .select(({ fn }) => [
      'fromBranchId as fromId',
      'branchId as toId',
      fn.countAll<number>().as('transfers'),
      fn.sum<number>('delta').as('quantity'),
    ])
    .groupBy(['fromBranchId', 'branchId'])
    .$if(perItem, lines => lines.select('itemId').groupBy('itemId'));
  return { period, rows: await readAll(source, routes) };
}
