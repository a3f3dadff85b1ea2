import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ImportProgress, ImportQuery, ImportResult } from '@mbi/domain/src/imports';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';

import { type Access, requireMember } from '../access';
import type { Context } from '../context';
import type { Storage } from '../database/open';
import { isInMemory } from '../database/readStorage';
import type { Caller } from '../sessions/sessions';
import { Workers } from '../workers';
import type { Job } from './plan';
import { tooLarge } from './reading/refusals';
import { runImport } from './run';
import type { ImportTasks } from './worker';

export interface Upload {
  caller: Caller;
  companyId: string;
  bytes: Buffer;
  query: ImportQuery;
}

/** Files are read and planned in other processes. Only the commits are made in this one. */
export class Importer {
  private readonly workers = new Workers<ImportTasks>('imports', {
    maxWorkers: 2,
    heapMegabytes: 1024,
    timeoutMs: 120_000,
    overrun: tooLarge(
      'Reading this file takes too much memory or time. Split it into smaller files.',
    ),
  });
  /** One import at a time, so that each is planned on what the one before it made. */
  private readonly turn = new Mutex();

  constructor(private readonly context: Context) {}

  /** The answer as JSON, and the value of `previewed` that imports just what it shows. */
  async preview(upload: Upload): Promise<{ json: Buffer; previewed: string }> {
    const job = await this.jobOf(upload);
    const json = await this.withStorage(storage => this.workers.run('preview', storage, job));
    return { json, previewed: `${job.company.stamp}.${job.nowMs}` };
  }

  apply(upload: Upload, onProgress?: (progress: ImportProgress) => void): Promise<ImportResult> {
    return this.turn.runExclusive(async () => {
      const job = await this.jobOf(upload);
      return this.withStorage(storage => {
        const parts = this.workers.stream('plan', storage, job)[Symbol.asyncIterator]();
        const planned = { caller: upload.caller, company: job.company, query: job.query, parts };
        return runImport(this.context.commits, planned, onProgress);
      });
    });
  }

  close(): Promise<void> {
    return this.workers.close();
  }

  private async jobOf(upload: Upload): Promise<Job & { company: Access }> {
    const { caller, companyId, bytes, query } = upload;
    const company = await requireMember(this.context.db, caller, companyId, 'importFiles');
    return { bytes, query, company, userId: caller.id, nowMs: this.context.now() };
  }

  /** No other process can open a database that is in memory, so the worker gets a passing copy. */
  private async withStorage<T>(task: (storage: Storage) => Promise<T>): Promise<T> {
    const { storage, db } = this.context;
    if (!isInMemory(storage)) return task(storage);
    const folder = await mkdtemp(join(tmpdir(), 'inventory-'));
    const databaseFile = join(folder, 'copy.sqlite');
    try {
      await sql`vacuum into ${databaseFile}`.execute(db);
      return await task({ databaseFile });
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  }
}
