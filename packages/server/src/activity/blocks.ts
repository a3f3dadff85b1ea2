import { sql } from 'kysely';

import type { Db } from '../database/database';
import { BLOCK_STAMPS, indexBlocks } from '../database/migrations/activityIndex';

// Ordinary indexes for the filters would have each operation write six more pages. So the log is
// indexed a block of stamps at a time, by the commit that completes the block.

export const blockOf = (stamp: number): number => Math.floor(stamp / BLOCK_STAMPS);
export const startOfBlock = (block: number): number => block * BLOCK_STAMPS;

/** For a commit that takes the company's counter from one stamp to another. */
export async function indexCompletedBlocks(
  tx: Db,
  companyId: string,
  stamps: [before: number, after: number],
): Promise<void> {
  const [start, end] = stamps.map(blockOf).map(startOfBlock);
  if (start === end) return;
  const condition = sql`"companyId" = ${companyId} and position >= ${start} and position < ${end}`;
  await indexBlocks(condition).execute(tx);
}
