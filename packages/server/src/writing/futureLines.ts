import { CLOCK_TOLERANCE_MS, earlierOf, lastCountOf, type StockLevel, toIso } from '@mbi/domain';

import { levelRowOf } from '../database/rows';
import type { Commit } from './commit';
import { findCounts, RULE_TIME } from './ledgerQueries';

async function redateLevel(commit: Commit, level: StockLevel, horizonMs: number): Promise<void> {
  const { tx, companyId, company, nowMs } = commit;
  const { itemId, zoneId } = level;
  const { lastMs } = await tx
    .selectFrom('movements')
    .select(({ fn }) => fn.max<number | null>(RULE_TIME).as('lastMs'))
    .where(row => row.and({ companyId, itemId, zoneId }))
    .where(RULE_TIME, '<=', horizonMs)
    .executeTakeFirstOrThrow();
  // The operation that found them was made a moment ago, and has to come after them.
  const firstMs = Math.min(company.createdAt, nowMs - CLOCK_TOLERANCE_MS);
  const redatedAt = lastMs === null ? firstMs : lastMs + 1;
  await tx
    .updateTable('movements')
    .set({ redatedAt })
    .where(row => row.and({ companyId, itemId, zoneId }))
    .where(RULE_TIME, '>', horizonMs)
    .execute();

  const end = { itemId, zoneId, fromMs: redatedAt, toMs: redatedAt };
  const updatedAt = toIso(redatedAt);
  const cut = (time: string | null): string | null => time && earlierOf(time, updatedAt);
  const redated = {
    ...level,
    ...lastCountOf((await findCounts(commit, [end])).at(-1)),
    updatedAt,
    carriedSince: cut(level.carriedSince),
    heldSince: cut(level.heldSince),
    emptiedAt: cut(level.emptiedAt),
  };
  await commit.saveRows({
    table: 'stockLevels',
    rows: [levelRowOf(redated, commit.nextStamp())],
    replaceBy: ['companyId', 'itemId', 'zoneId'],
  });
}

async function forgetZoneCount(commit: Commit, id: string, horizonMs: number): Promise<void> {
  await commit.tx
    .updateTable('zones')
    .set({ countedAt: null, countedBy: null, stamp: commit.nextStamp() })
    .where(row => row.and({ companyId: commit.companyId, id }))
    .where('countedAt', '>', horizonMs)
    .execute();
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
  for (const level of ahead) {
    await redateLevel(commit, level, horizonMs);
    await forgetZoneCount(commit, level.zoneId, horizonMs);
  }
  return ahead.length > 0;
}
