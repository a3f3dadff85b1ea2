import {
  Draft,
  isStockOperation,
  type Operation,
  type Outcome,
  outcomeOf,
  toIso,
} from '@mbi/domain';

import type { Caller } from '../auth/sessions';
import type { ActivityRow, OutcomeRow } from '../database/tables';
import { LoadedBooks } from './books';
import { type Commit, keysOf } from './commit';
import { recordRowsOf } from './recordRows';
import { refusalOf, requestOf, type Submission, submissionOf } from './submission';

export interface Request {
  caller: Caller;
  submissions: readonly Submission[];
}

const NO_REQUEST = { kind: null, payload: null, madeAt: null };

/** Keyed by user id followed by operation id. */
async function loadOutcomes(
  commit: Commit,
  requests: readonly Request[],
): Promise<Map<string, Outcome>> {
  const keys = requests.flatMap(({ caller, submissions }) =>
    submissions.map(({ id }) => [caller.id, id]),
  );
  const rows = await commit.findRows('outcomes', ['userId', 'operationId'], keys);
  return new Map(rows.map(row => [row.userId + row.operationId, JSON.parse(row.outcome)]));
}

function outcomeRowOf(
  commit: Commit,
  caller: Caller,
  submission: Submission,
  outcome: Outcome,
): OutcomeRow {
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

function linkEntries(outcomes: Map<string, OutcomeRow>, entries: readonly ActivityRow[]): void {
  for (const { type, userId, entityId, position } of entries) {
    const outcome =
      type === 'adjustment' || type === 'transfer' ? outcomes.get(userId + entityId) : undefined;
    if (!outcome) continue;
    outcome.firstPosition ??= position;
    outcome.lastPosition = position;
  }
}

function announce(commit: Commit, operation: Operation): void {
  if (isStockOperation(operation)) {
    commit.announce(operation.kind === 'stock.adjust' ? 'adjustment' : 'transfer', operation.id);
  } else {
    commit.announce(operation.kind.slice(0, operation.kind.indexOf('.')), operation.payload.id);
  }
}

/** Decides the requests in order and writes what they do. Answers with each one's outcomes. */
export async function applyRequests(
  commit: Commit,
  requests: readonly Request[],
): Promise<Outcome[][]> {
  const [known, memberships] = await Promise.all([
    loadOutcomes(commit, requests),
    commit.findRows('memberships', ['email'], keysOf(requests.map(({ caller }) => caller.email))),
  ]);
  const active = memberships.filter(
    ({ status }) => status === 'active' && commit.company.deletedAt === null,
  );
  const roles = new Map(active.map(({ email, role }) => [email, role]));
  const undecided = requests
    .filter(({ caller }) => roles.has(caller.email))
    .flatMap(({ caller, submissions }) =>
      submissions.flatMap(({ id, operation }) =>
        operation && !known.has(caller.id + id) ? operation : [],
      ),
    );
  const books = await LoadedBooks.load(commit, undecided);
  const draft = new Draft(books);
  const now = toIso(commit.nowMs);
  const rows = new Map<string, OutcomeRow>();

  const settle = (caller: Caller, submission: Submission): Outcome => {
    const { id, operation } = submission;
    const role = roles.get(caller.email);
    const decision = operation && role && draft.apply(operation, { userId: caller.id, role, now });
    const outcome = decision ? outcomeOf(id, decision) : refusalOf(submission);
    if (operation && decision?.effects) announce(commit, operation);
    known.set(caller.id + id, outcome);
    // Outsiders leave no trace in a company.
    if (role || memberships.some(({ email }) => email === caller.email)) {
      rows.set(caller.id + id, outcomeRowOf(commit, caller, submission, outcome));
    }
    return outcome;
  };
  const outcomes = requests.map(({ caller, submissions }) =>
    submissions.map(
      submission => known.get(caller.id + submission.id) ?? settle(caller, submission),
    ),
  );
  const records = recordRowsOf(commit, draft, books);
  const [entries, lines] = commit.logRowsOf(draft.entries);
  linkEntries(rows, entries.rows);
  await commit.saveRows(...records, entries, lines, {
    table: 'outcomes',
    rows: [...rows.values()],
  });
  return outcomes;
}

/** For a caller that makes valid operations of this company from what it read inside the lock. */
export async function applyOperations(
  commit: Commit,
  caller: Caller,
  operations: readonly Operation[],
): Promise<Outcome[]> {
  return (
    await applyRequests(commit, [{ caller, submissions: operations.map(submissionOf) }])
  ).flat();
}
