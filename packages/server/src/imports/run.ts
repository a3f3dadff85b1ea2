import { setImmediate } from 'node:timers/promises';

import { type Role, toIso } from '@mbi/domain';
import type { ImportProgress, ImportResult } from '@mbi/domain/src/imports';

import type { Caller } from '../auth/sessions';
import { requireMember } from '../companies/access';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { giveWay } from '../slices';
import { readCursor, writeCursor } from '../snapshot/cursor';
import type { Commit } from '../writing/commit';
import type { Job } from './job';
import { loadChanges } from './loading';
import type { Decided } from './planning/attempt';
import { skipped } from './planning/planner';
import { addToResult, emptyResult } from './result';
import { saveDecided } from './saving';

/** A slice holds the company's lock and the event loop, so it is kept to some milliseconds. */
const PARTS_PER_SLICE = 5;
const PART_LINES = 100;
const PART_OPERATIONS = 100;

interface Turn {
  caller: Caller;
  role: Role;
  nowMs: number;
}

/** Plans the next whole lines, and gives their operations. */
function planPart(job: Job, result: ImportResult, { caller, role, nowMs }: Turn): Decided[] {
  const author = { companyId: job.company.id, userId: caller.id, role, now: toIso(nowMs) };
  const decided: Decided[] = [];
  const start = result.rows.length;
  for (const entry of job.entries.slice(start, start + PART_LINES)) {
    const plan = job.obstacle ? skipped(entry, []) : job.planner.plan(entry, author);
    addToResult(result, plan);
    if (decided.push(...plan.decided) >= PART_OPERATIONS) break;
  }
  return decided;
}

export async function previewJob(
  { now }: Context,
  caller: Caller,
  job: Job,
): Promise<ImportResult> {
  const result = emptyResult(job);
  if (job.obstacle) result.problems.push(job.obstacle);
  while (result.rows.length < job.entries.length) {
    await giveWay();
    planPart(job, result, { caller, role: job.company.role, nowMs: now() });
  }
  return result;
}

async function refuseIfRestored({ tx, company }: Commit, job: Job): Promise<void> {
  if (await readCursor(tx, company, writeCursor(job.company))) return;
  const message = 'The import stopped: the data was restored from a backup. Import the file again.';
  throw new ApiError(409, 'restored', message);
}

/** PostgreSQL writes each part while the next is planned. Answers whether anything was written. */
async function applySlice(
  commit: Commit,
  job: Job,
  result: ImportResult,
  turn: Turn,
): Promise<boolean> {
  let writing: Promise<unknown> | undefined;
  for (let part = 0; part < PARTS_PER_SLICE; part++) {
    const decided = planPart(job, result, turn);
    if (decided.length === 0) continue;
    saveDecided(commit, turn.caller, decided);
    writing = Promise.all([writing, commit.saveNow()]);
    await Promise.race([writing, setImmediate()]);
  }
  await writing;
  return writing !== undefined;
}

/**
 * Each slice is planned inside the company's lock, on its latest records. So whatever happens
 * meanwhile, another import of the same file included, is seen before anything is written.
 */
export async function applyJob(
  { commits }: Context,
  caller: Caller,
  job: Job,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const result = emptyResult(job);
  const { id } = job.company;
  let knownStamp = job.company.stamp;
  while (result.rows.length < job.entries.length) {
    await setImmediate();
    knownStamp = await commits.run(id, async commit => {
      const { role, stamp } = await requireMember(commit.tx, caller, id, 'importFiles');
      await refuseIfRestored(commit, job);
      if (stamp > knownStamp)
        await loadChanges(commit.tx, job.catalogue, { id, stamp: knownStamp });
      const turn = { caller, role, nowMs: commit.nowMs };
      if (!(await applySlice(commit, job, result, turn))) return stamp;
      // The catalogue already has what was just written, so it need not read that back.
      return commit.nextStamp();
    });
    onProgress?.({ done: result.rows.length, total: job.entries.length });
  }
  return result;
}
