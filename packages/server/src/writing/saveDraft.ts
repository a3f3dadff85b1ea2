import type { Books, Draft, Outcome } from '@mbi/domain';

import type { ActivityRow, OutcomeRow } from '../database/tables';
import type { Caller } from '../sessions/sessions';
import type { Commit } from './commit';
import { recordRowsOf } from './recordRows';
import { requestOf, type Submission } from './submission';

export interface Settled {
  caller: Caller;
  submission: Submission;
  outcome: Outcome;
}

const NO_REQUEST = { kind: null, payload: null, madeAt: null };

function outcomeRowOf(commit: Commit, { caller, submission, outcome }: Settled): OutcomeRow {
  const { kind, payload, madeAt } =
    outcome.status === 'rejected' ? requestOf(submission) : NO_REQUEST;
  return {
    companyId: commit.company.id,
    userId: caller.id,
    operationId: submission.id,
    stamp: commit.nextStamp(),
    status: outcome.status,
    outcome: JSON.stringify(outcome),
    receivedAt: commit.nowMs,
    kind,
    payload,
    madeAt,
    firstPosition: null,
    lastPosition: null,
  };
}

function linkEntries(outcomes: readonly OutcomeRow[], entries: readonly ActivityRow[]): void {
  const byKey = new Map(outcomes.map(row => [row.userId + row.operationId, row]));
  for (const { type, userId, entityId, position } of entries) {
    const outcome =
      type === 'adjustment' || type === 'transfer' ? byKey.get(userId + entityId) : undefined;
    if (!outcome) continue;
    outcome.firstPosition ??= position;
    outcome.lastPosition = position;
  }
}

/** Has the commit end by writing the draft's records and log, and the outcomes. */
export function saveDraft(
  commit: Commit,
  draft: Draft,
  base: Books,
  settled: readonly Settled[],
): void {
  const outcomes = settled.map(each => outcomeRowOf(commit, each));
  const records = recordRowsOf(commit, draft, base);
  const [entries, lines] = commit.logRowsOf(draft.entries);
  linkEntries(outcomes, entries.rows);
  commit.saveAtEnd(...records, entries, lines, { table: 'outcomes', rows: outcomes });
}
