import type { ReportFilters } from '@mbi/domain/src/reports';
import { type AliasableExpression, type Expression, type SelectQueryBuilder, sql } from 'kysely';

import type { MovementRow, Tables } from '../database/tables';
import type { Span } from './days';
import { isChosen, type Source } from './source';

export type Lines = SelectQueryBuilder<Tables, 'movements', object>;

export const FOR_EVER = Number.MAX_SAFE_INTEGER;

/** PostgreSQL uses `movements_by_time` only for a query that says this. */
const OPENS_TIME_INDEX = sql<boolean>`line >= 0`;

/** The lines of the ledger that pass the filters. An undo has its original's time, and cancels it. */
export function ledgerLines(source: Source, filters: ReportFilters, span: Span): Lines {
  return source.tx
    .selectFrom('movements')
    .where(isChosen(source, filters))
    .where(OPENS_TIME_INDEX)
    .where('madeAt', '>=', span.startMs)
    .where('madeAt', '<', span.endMs);
}

/** True of a count or a movement of goods that was not undone. Undos and corrections are neither. */
export const isStanding = ({ company }: Source): Expression<boolean> => sql`
  undoes is null and corrects is null and (delta != 0 or counted is not null)
  and "operationId" not in (
    select undoes from movements where "companyId" = ${company.id} and undoes is not null)`;

export const standingLines = (source: Source, filters: ReportFilters, span: Span): Lines =>
  ledgerLines(source, filters, span).where(isStanding(source));

/** What a standing line changed. A count's difference includes its corrections. */
export const trueDelta = sql<number>`case when counted is null then delta else delta + (
  select cast(coalesce(sum(delta), 0) as bigint) from movements correction
  where correction."companyId" = movements."companyId"
    and correction.corrects = movements."operationId") end`;

interface Rewind extends Pick<MovementRow, 'itemId' | 'zoneId' | 'branchId'> {
  /** These add up to the stock at the time. */
  quantity: number;
  /** Null in a level's row. */
  reason: MovementRow['reason'] | null;
  madeAt: number | null;
}

/** The stock at a time is today's levels, with the lines since then taken off again. */
export function stockAt(
  source: Source,
  filters: ReportFilters,
  timeMs: number,
): AliasableExpression<Rewind> {
  const place = ['itemId', 'zoneId', 'branchId'] as const;
  return ledgerLines(source, filters, { startMs: timeMs, endMs: FOR_EVER })
    .select([...place, sql<number>`-delta`.as('quantity'), 'reason', 'madeAt'])
    .$castTo<Rewind>()
    .unionAll(
      source.tx
        .selectFrom('stockLevels')
        .select([...place, 'quantity', sql.lit(null).as('reason'), sql.lit(null).as('madeAt')])
        .where(isChosen(source, filters)),
    );
}
