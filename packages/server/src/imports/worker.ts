import { setImmediate } from 'node:timers/promises';

import { MEGABYTE } from '@mbi/domain/src/imports';
import workerpool from 'workerpool';

import type { Storage } from '../database/open';
import { readStorage } from '../database/readStorage';
import { type Job, type Plan, planImport } from './plan';
import { CompanyLoader } from './planning/loading';
import { type LinePlan, ResultBuilder } from './result';

/** The limit on the heap does not cover buffers, such as those that a workbook unpacks to. */
const MAX_BUFFER_MEGABYTES = 512;
const MEMORY_CHECK_MS = 50;
/** A batch holds the company's lock and the server's thread, so it is kept to a moment. */
const BATCH_SIZE = 1000;

const bytesOf = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));

function plan(storage: Storage, job: Job): Promise<Plan> {
  return planImport(job, use =>
    readStorage(storage, (tx, database) =>
      use(new CompanyLoader(database, tx, job.company.id, job.nowMs)),
    ),
  );
}

function* batchesOf(lines: Iterable<LinePlan>): Generator<LinePlan[]> {
  const batch: LinePlan[] = [];
  let size = 0;
  for (const line of lines) {
    batch.push(line);
    if ((size += line.operations.length || 1) < BATCH_SIZE) continue;
    yield batch.splice(0);
    size = 0;
  }
  if (batch.length > 0) yield batch;
}

// Large results go as bytes of JSON, which the server takes in without work, outside its heap.
const tasks = {
  async preview(storage: Storage, job: Job): Promise<Buffer> {
    const { head, lines } = await plan(storage, job);
    const builder = new ResultBuilder(head.outline);
    for (const line of lines) builder.add(line);
    return bytesOf(builder.finish());
  },

  /** Emits the plan's head and then its batches, so that the server commits while it plans. */
  async plan(storage: Storage, job: Job): Promise<void> {
    const { head, lines } = await plan(storage, job);
    workerpool.workerEmit(bytesOf(head));
    for (const batch of batchesOf(lines)) {
      workerpool.workerEmit(bytesOf(batch));
      await setImmediate();
    }
  },
};
export type ImportTasks = typeof tasks;

setInterval(() => {
  if (process.memoryUsage().arrayBuffers > MAX_BUFFER_MEGABYTES * MEGABYTE) process.exit(1);
}, MEMORY_CHECK_MS).unref();

workerpool.worker(tasks);
