import {
  BELOW_ZERO_NOTICE,
  MOVEMENT_REASONS,
  type ReportQuery,
  type ViewOf,
} from '@mbi/domain/src/reports';
import { sql } from 'kysely';

import { stockAt } from '../ledger';
import { askedPeriod, readAll, type Source } from '../source';
import type { Table } from '../table';

export async function balancesTable(
  source: Source,
  query: ReportQuery<ViewOf<'balances'>>,
): Promise<Table> {
  const { period, startMs, endMs } = askedPeriod(source, query);
  const key = `${query.by}Id` as const;
  const moved = MOVEMENT_REASONS.map(reason =>
    sql<number>`coalesce(-sum(quantity) filter (where reason = ${reason} and "madeAt" < ${endMs}), 0)`.as(
      reason,
    ),
  );
  const sums = await readAll(
    source,
    source.tx
      .selectFrom(stockAt(source, query, startMs).as('stock'))
      .select([key, sql<number>`sum(quantity)`.as('opening'), ...moved])
      .groupBy(key),
  );
  const rows = sums
    .filter(row => row.opening || MOVEMENT_REASONS.some(reason => row[reason]))
    .map(row =>
      Object.assign(row, {
        closing: MOVEMENT_REASONS.reduce((sum, reason) => sum + row[reason], row.opening),
      }),
    );
  return {
    period,
    rows,
    notice: rows.some(row => row.opening < 0 || row.closing < 0) ? BELOW_ZERO_NOTICE : undefined,
  };
}
