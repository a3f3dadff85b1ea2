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
/** A batch holds the company's lock and the server's thread, so it is kept to some milliseconds. */
const BATCH_SIZE = 500;

/** As bytes of JSON, which the server takes in without work, and reads one batch at a time. */
export type PackedPlan = Omit<Plan, 'lines'> & { batches: Buffer[]; lineCount: number };

const bytesOf = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));

function plan(storage: Storage, job: Job): Promise<Plan> {
  return planImport(job, use =>
    readStorage(storage, (tx, database) =>
      use(new CompanyLoader(database, tx, job.company.id, job.nowMs)),
    ),
  );
}

function* batchesOf(lines: LinePlan[]): Generator<LinePlan[]> {
  let [start, size] = [0, 0];
  for (const [index, { operations }] of lines.entries()) {
    size += operations.length || 1;
    if (size < BATCH_SIZE && index + 1 < lines.length) continue;
    yield lines.slice(start, index + 1);
    [start, size] = [index + 1, 0];
  }
}

const tasks = {
  async preview(storage: Storage, job: Job): Promise<Buffer> {
    const { outline, lines } = await plan(storage, job);
    const builder = new ResultBuilder(outline);
    for (const line of lines) builder.add(line);
    return bytesOf(builder.finish());
  },

  async plan(storage: Storage, job: Job): Promise<PackedPlan> {
    const { lines, ...rest } = await plan(storage, job);
    return { ...rest, batches: Array.from(batchesOf(lines), bytesOf), lineCount: lines.length };
  },
};
export type ImportTasks = typeof tasks;

setInterval(() => {
  if (process.memoryUsage().arrayBuffers > MAX_BUFFER_MEGABYTES * MEGABYTE) process.exit(1);
}, MEMORY_CHECK_MS).unref();

workerpool.worker(tasks);
