import { setTimeout } from 'node:timers/promises';

import type { Database } from '../../database/database';
import { buildChunk } from './build';
import { CHUNK_STAMPS, findSealed, saveChunk } from './chunks';

/** Commits come in bursts, and one look serves them all. */
const PAUSE_MS = 250;

/** Makes the company's next chunk, if it has that many stamps. Answers whether it did. */
export async function sealNext(
  database: Database,
  companyId: string,
  stamps = CHUNK_STAMPS,
): Promise<boolean> {
  const { db } = database;
  const head = await db
    .selectFrom('companies')
    .select(['stamp', 'tag'])
    .where('id', '=', companyId)
    .executeTakeFirst();
  const { upTo: after } = await findSealed(db, companyId);
  if (!head || head.stamp < after + stamps) return false;
  await saveChunk(db, await buildChunk(database, { companyId, after, upTo: after + stamps }), head);
  return true;
}

/** Makes chunks in the background, one at a time, and outside the company's lock. */
export class Sealer {
  private readonly waiting = new Set<string>();
  private readonly stopping = new AbortController();
  private working?: Promise<void>;

  constructor(
    private readonly database: Database,
    private readonly report: (error: unknown) => void,
  ) {}

  /** Catches up with what an upgrade, a restore or a stop left undone. */
  async start(): Promise<void> {
    const companies = await this.database.db
      .selectFrom('companies')
      .select('id')
      .where('stamp', '>=', CHUNK_STAMPS)
      .where('deletedAt', 'is', null)
      .execute();
    for (const { id } of companies) this.notice(id);
  }

  notice(companyId: string): void {
    this.waiting.add(companyId);
    this.working ??= this.work();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.working;
  }

  private async work(): Promise<void> {
    const { signal } = this.stopping;
    await setTimeout(PAUSE_MS, undefined, { signal }).catch(() => {});
    for (const companyId of [...this.waiting]) {
      this.waiting.delete(companyId);
      // After a failure, the company's next commit tries again.
      await this.catchUp(companyId).catch(this.report);
    }
    this.working = this.waiting.size > 0 ? this.work() : undefined;
  }

  private async catchUp(companyId: string): Promise<void> {
    let isBehind = true;
    while (isBehind && !this.stopping.signal.aborted) {
      isBehind = await sealNext(this.database, companyId);
    }
  }
}
