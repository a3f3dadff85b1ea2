import { sql } from 'kysely';

import type { Db } from '../database/database';
import { BLOCK_STAMPS, indexBlocks } from '../database/migrations/activityIndex';

// Ordinary indexes for the filters would have each operation write six more pages. So the log is
// indexed a block of stamps at a time, by the commit that completes the block.

export const blockOf = (stamp: number): number => Math.floor(stamp / BLOCK_STAMPS);
export const startOfBlock = (block: number): number => block * BLOCK_STAMPS;

/** The first block that is not indexed. It is read from the index, so that no gap can open. */
export async function findOpenBlock(db: Db, companyId: string): Promise<number> {
  const last = await db
    .selectFrom('activityIndex')
    .select('block')
    .where(row => row.and({ companyId, type: '', userId: '', branchId: '' }))
    .orderBy('block', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ? last.block + 1 : 0;
}

/** For a commit that takes the company's counter from one stamp to another. */
export async function indexCompletedBlocks(
  tx: Db,
  companyId: string,
  [before, after]: [number, number],
): Promise<void> {
  if (blockOf(before) === blockOf(after)) return;
  const start = startOfBlock(await findOpenBlock(tx, companyId));
  const end = startOfBlock(blockOf(after));
  const condition = sql`"companyId" = ${companyId} and position >= ${start} and position < ${end}`;
  await indexBlocks(condition).execute(tx);
}
