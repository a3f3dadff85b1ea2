import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { isStockOperation, type Rejection } from '@mbi/domain';
import type { ImportProgress, ImportQuery, ImportResult } from '@mbi/domain/src/imports';

import { type Access, requireMember } from '../access';
import type { ImportRecordRow } from '../database/tables';
import { ApiError } from '../errors';
import type { Caller } from '../sessions/sessions';
import { readCursor, writeCursor } from '../snapshot/cursor';
import { applyOperations } from '../writing/apply';
import type { Commit } from '../writing/commit';
import type { Commits } from '../writing/commits';
import type { PlanHead } from './plan';
import { findKnown } from './planning/loading';
import { dropped, type LinePlan, ResultBuilder } from './result';

interface PlannedImport {
  caller: Caller;
  /** As it was before the file was planned. */
  company: Access;
  query: ImportQuery;
  /** As JSON: the plan's head, and then its batches. */
  parts: AsyncIterableIterator<Buffer>;
}

type ImportRecord = Omit<ImportRecordRow, 'stamp' | 'importedAt'>;

/** Takes a commit back, since the books have changed under some of its lines. */
class Outdated {
  constructor(readonly lines: LinePlan[]) {}
}

async function refuseIfRestored({ tx, company }: Commit, planned: Access): Promise<void> {
  if (await readCursor(tx, company, writeCursor(planned))) return;
  const message = 'The import stopped: the data was restored from a backup. Import the file again.';
  throw new ApiError(409, 'restored', message);
}

async function applyLines(
  commit: Commit,
  { caller, company }: PlannedImport,
  planned: LinePlan[],
  record: ImportRecord,
): Promise<LinePlan[]> {
  await requireMember(commit.tx, caller, company.id, 'importFiles');
  await refuseIfRestored(commit, company);
  // Another server may have imported the same lines meanwhile, for this user or for another.
  const ids = planned.flatMap(({ operations }) =>
    operations.filter(isStockOperation).map(({ id }) => id),
  );
  const knownIds = await findKnown(commit, ids);
  const lines = planned.map(line =>
    line.operations.some(({ id }) => knownIds.has(id)) ? dropped(line) : line,
  );
  const operations = lines.flatMap(line => line.operations);
  if (operations.length === 0) return lines;

  const rejections = new Map<string | null, Rejection>();
  for (const outcome of await applyOperations(commit, caller, operations)) {
    if (outcome.status === 'rejected') rejections.set(outcome.id, outcome);
  }
  if (rejections.size > 0) {
    const withoutRejected = (line: LinePlan): LinePlan => {
      const rejection = line.operations.map(({ id }) => rejections.get(id)).find(Boolean);
      return rejection
        ? dropped(line, rejection.code === 'already_exists' ? undefined : rejection)
        : line;
    };
    throw new Outdated(lines.map(withoutRejected));
  }
  const row = { ...record, stamp: commit.nextStamp(), importedAt: commit.nowMs };
  commit.saveAtEnd({ table: 'imports', rows: [row], replaceBy: ['companyId', 'id'] });
  return lines;
}

/** Commits the plan a batch at a time, as /ops would. A line is applied whole or not at all. */
export async function runImport(
  commits: Commits,
  planned: PlannedImport,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const { caller, company, query, parts } = planned;
  const plan: PlanHead = JSON.parse((await parts.next()).value.toString());
  const record: ImportRecord = {
    companyId: company.id,
    id: randomUUID(),
    userId: caller.id,
    filename: query.filename ?? '',
    fileHash: plan.fileHash,
    kind: query.as ?? 'stock',
    at: plan.atMs,
  };
  const apply = async (lines: LinePlan[]): Promise<LinePlan[]> => {
    // Other requests get their turn between two batches.
    await setImmediate();
    if (lines.every(({ operations }) => operations.length === 0)) return lines;
    return commits
      .run(company.id, commit => applyLines(commit, planned, lines, record))
      .catch(error => (error instanceof Outdated ? apply(error.lines) : Promise.reject(error)));
  };
  const builder = new ResultBuilder(plan.outline);
  let done = 0;
  onProgress?.({ done, total: plan.rowCount });
  for await (const batch of parts) {
    const lines = await apply(JSON.parse(batch.toString()));
    for (const line of lines) builder.add(line);
    done += lines.filter(line => line.row).length;
    onProgress?.({ done, total: plan.rowCount });
  }
  return builder.finish();
}
