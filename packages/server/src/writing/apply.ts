import {
  type Books,
  Draft,
  isStockOperation,
  type Operation,
  type Outcome,
  outcomeOf,
  reviewDraft,
  type Role,
  toIso,
} from '@mbi/domain';

import { allowance } from '../rateLimits';
import type { Caller } from '../sessions/sessions';
import { LoadedBooks } from './books';
import type { Commit } from './commit';
import { redateFutureLines } from './futureLines';
import { loadPast } from './past';
import { keysOf } from './reader';
import { saveDraft, type Settled } from './saveDraft';
import { refusalOf, type Submission, submissionOf } from './submission';

const PART_OPERATIONS = 250;

export interface Request {
  caller: Caller;
  submissions: readonly Submission[];
  /** The server made them, and nobody can send them again. Only an undo needs their outcomes. */
  isInternal?: boolean;
}

/** Keyed by user id followed by operation id. */
async function loadOutcomes(
  commit: Commit,
  requests: readonly Request[],
): Promise<Map<string, Outcome>> {
  const keys = requests.flatMap(({ caller, submissions, isInternal }) =>
    isInternal ? [] : submissions.map(({ id }) => [caller.id, id]),
  );
  const rows = await commit.findRows('outcomes', ['userId', 'operationId'], keys);
  return new Map(rows.map(row => [row.userId + row.operationId, JSON.parse(row.outcome)]));
}

function announce(commit: Commit, operation: Operation): void {
  if (isStockOperation(operation)) {
    commit.announce(operation.kind === 'stock.adjust' ? 'adjustment' : 'transfer', operation.id);
  } else {
    commit.announce(operation.kind.slice(0, operation.kind.indexOf('.')), operation.payload.id);
  }
}

/** What a removed member had queued is worth keeping, but they must not fill the company's report. */
async function withoutExcess(
  { tx, companyId, nowMs }: Commit,
  settled: Settled[],
  roleOf: (caller: Caller) => Role | undefined,
): Promise<Settled[]> {
  const ofNonMembers = settled.filter(({ caller }) => !roleOf(caller));
  const excess = new Set<Settled>();
  for (const userId of new Set(ofNonMembers.map(({ caller }) => caller.id))) {
    const own = ofNonMembers.filter(({ caller }) => caller.id === userId);
    const counts = { db: tx, now: () => nowMs };
    const { allowed } = await allowance(
      counts,
      'rejectionsOfNonMember',
      companyId + userId,
      own.length,
    );
    for (const each of own.slice(allowed)) excess.add(each);
  }
  return settled.filter(each => !excess.has(each));
}

/**
 * Decides the requests in order and writes what they do. Answers with each one's outcomes. With
 * several parts, PostgreSQL writes each while the next is decided.
 */
export async function applyRequests(
  commit: Commit,
  ...parts: (readonly Request[])[]
): Promise<Outcome[][]> {
  const requests = parts.flat();
  const emails = keysOf(requests.map(({ caller }) => caller.email));
  const [members, known] = await Promise.all([
    commit.findRows('memberships', ['email'], emails),
    loadOutcomes(commit, requests),
  ]);
  const memberships = new Map(members.map(row => [row.email, row]));
  const roleOf = ({ email }: Caller): Role | undefined => {
    const { status, role } = memberships.get(email) ?? {};
    return status === 'active' && commit.company.deletedAt === null ? role : undefined;
  };
  const operations = requests
    .filter(({ caller }) => roleOf(caller))
    .flatMap(({ submissions }) => submissions.flatMap(({ operation }) => operation ?? []));
  let books = await LoadedBooks.load(commit, operations);
  if (await redateFutureLines(commit, books.allLevels())) {
    books = await LoadedBooks.load(commit, operations);
  }
  let base: Books = books;
  let draft = new Draft(base);
  const now = toIso(commit.nowMs);
  const settled: Settled[] = [];

  const settle = ({ caller, isInternal }: Request, submission: Submission): Outcome => {
    const { id, operation } = submission;
    const role = roleOf(caller);
    const decision = operation && role && draft.apply(operation, { userId: caller.id, role, now });
    const outcome = decision ? outcomeOf(id, decision) : refusalOf(submission);
    if (operation && decision?.effects) announce(commit, operation);
    // It may fit once other devices have sent their lost work again, so its id stays free.
    if (operation?.resent && outcome.status === 'rejected') return outcome;
    if (isInternal && operation && !isStockOperation(operation)) return outcome;
    known.set(caller.id + id, outcome);
    // Outsiders leave no trace in a company.
    if (memberships.has(caller.email)) settled.push({ caller, submission, outcome });
    return outcome;
  };
  const outcomes: Outcome[][] = [];
  for (const part of parts) {
    if (outcomes.length > 0) {
      await commit.startSaving();
      [base, draft] = [draft, new Draft(draft)];
    }
    for (const request of part) {
      const knownOf = ({ id }: Submission): Outcome | undefined =>
        known.get(request.caller.id + id);
      outcomes.push(request.submissions.map(each => knownOf(each) ?? settle(request, each)));
    }
    if (draft.lateLines.length > 0) reviewDraft(draft, base, await loadPast(commit, draft));
    saveDraft(commit, draft, base, await withoutExcess(commit, settled.splice(0), roleOf));
  }
  return outcomes;
}

/**
 * Decides new operations that the server made for a user, in order and as `/ops` does, and has the
 * commit write what they do. A commit takes one call, since its last rows are written at its end.
 */
export async function applyOperations(
  commit: Commit,
  caller: Caller,
  operations: readonly Operation[],
): Promise<Outcome[]> {
  const submissions = operations.map(submissionOf);
  const parts: Request[][] = [];
  while (submissions.length > 0) {
    parts.push([{ caller, submissions: submissions.splice(0, PART_OPERATIONS), isInternal: true }]);
  }
  return (await applyRequests(commit, ...parts)).flat();
}
