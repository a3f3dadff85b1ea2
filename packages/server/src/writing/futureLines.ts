import { type StockLevel, toIso } from '@mbi/domain';

import { levelRowOf, optionalIso } from '../database/rows';
import type { Commit } from './commit';
import { IS_STANDING_COUNT, RULE_TIME } from './ledgerQueries';

/** How far the clocks of a server's processes may differ, or one be set back, with no effect. */
const CLOCK_TOLERANCE_MS = 5_000;

async function redate(commit: Commit, level: StockLevel, horizonMs: number): Promise<void> {
  const { tx, companyId, company, nowMs } = commit;
  const ofLevel = { companyId, itemId: level.itemId, zoneId: level.zoneId };
  const past = await tx
    .selectFrom('movements')
    .select(({ fn }) => [
      fn.max<number | null>(RULE_TIME).as('lineMs'),
      fn.max<number | null>('madeAt').filterWhere(IS_STANDING_COUNT).as('countMs'),
    ])
    .where(row => row.and(ofLevel))
    .where(RULE_TIME, '<=', horizonMs)
    .executeTakeFirstOrThrow();
  const redatedAt = past.lineMs === null ? Math.min(company.createdAt, nowMs) : past.lineMs + 1;
  await tx
    .updateTable('movements')
    .set({ redatedAt })
    .where(row => row.and(ofLevel))
    .where(RULE_TIME, '>', horizonMs)
    .execute();
  const redated = { ...level, updatedAt: toIso(redatedAt), countedAt: optionalIso(past.countMs) };
  await commit.saveRows({
    table: 'stockLevels',
    rows: [levelRowOf(redated, commit.nextStamp())],
    replaceBy: ['companyId', 'itemId', 'zoneId'],
  });
}

/**
 * Lines that lie in the future came in while the server's clock was ahead. They have happened, so
 * for good they become plain flows just after the level's other lines, and no count among them
 * stands. The log and the reports keep their dates, in case it is today's clock that is wrong.
 * Answers whether there were any.
 */
export async function redateFutureLines(
  commit: Commit,
  levels: Iterable<StockLevel>,
): Promise<boolean> {
  const horizonMs = commit.nowMs + CLOCK_TOLERANCE_MS;
  const horizon = toIso(horizonMs);
  const ahead = [...levels].filter(level => level.updatedAt > horizon);
  for (const level of ahead) await redate(commit, level, horizonMs);
  return ahead.length > 0;
}
