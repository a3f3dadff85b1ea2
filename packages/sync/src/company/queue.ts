import type { Description, Operation, Original, Outcome, Rejection } from '@mbi/domain';

import { allOf, mapShards, type Shards } from '../storage/shards';
import type { Moment, Timing } from '../time/moment';

export interface PendingOp extends Timing {
  operation: Operation;
  /** Written when it was saved, since the names may be gone by the time it is read. */
  description: Description;
  /** With an undo: kept since the device may not hold the entry of what it undoes. */
  original?: Original;
  attempts: number;
  lastError: string | null;
  rejection: Rejection | null;
  /** The server's, held until a pull shows the change. */
  notice?: string;
  countAgainIn?: string[];
}

export type Queue = Shards<PendingOp>;

/** A rejected change, with those that failed only because it did. */
export interface RejectedGroup {
  cause: PendingOp;
  dependents: PendingOp[];
}

export const momentOf = ({ operation, unchecked, doubt }: PendingOp): Moment => ({
  at: operation.clientCreatedAt,
  unchecked,
  doubt,
});

export function without(queue: Queue, isGone: (pending: PendingOp) => boolean): Queue {
  return mapShards(queue, pending => (isGone(pending) ? null : pending));
}

const NO_NOTICE = { notice: undefined, countAgainIn: undefined };

export function withOutcomes(queue: Queue, outcomes: readonly Outcome[]): Queue {
  if (outcomes.length === 0) return queue;
  const byId = new Map(outcomes.map(outcome => [outcome.id, outcome]));
  return mapShards(queue, pending => {
    const outcome = byId.get(pending.operation.id);
    if (!outcome) return pending;
    const rejection = outcome.status === 'rejected' ? outcome : null;
    const { notice, countAgainIn } = outcome.status === 'applied' ? outcome : NO_NOTICE;
    const isKnown = rejection?.reason === pending.rejection?.reason && notice === pending.notice;
    return isKnown
      ? pending
      : { ...pending, rejection, notice, countAgainIn, lastError: rejection?.reason ?? null };
  });
}

export function withFailedAttempt(queue: Queue, sent: readonly Operation[], error: string): Queue {
  const sentIds = new Set(sent.map(operation => operation.id));
  return mapShards(queue, pending =>
    sentIds.has(pending.operation.id)
      ? { ...pending, attempts: pending.attempts + 1, lastError: error }
      : pending,
  );
}

export interface QueueLists {
  waiting: readonly PendingOp[];
  rejected: readonly PendingOp[];
  /** The waiting ones to replay. A resent one is already in the records on show. */
  replayed: readonly PendingOp[];
}

const listsByQueue = new WeakMap<Queue, QueueLists>();

export function listsOf(queue: Queue): QueueLists {
  let lists = listsByQueue.get(queue);
  if (!lists) {
    const all = allOf(queue);
    const rejected = all.filter(pending => pending.rejection);
    const waiting = rejected.length ? all.filter(pending => !pending.rejection) : all;
    lists = { waiting, rejected, replayed: waiting.filter(({ operation }) => !operation.resent) };
    listsByQueue.set(queue, lists);
  }
  return lists;
}

export function groupRejected(rejected: readonly PendingOp[]): RejectedGroup[] {
  const groups: RejectedGroup[] = [];
  // By the ids that a rejected operation would have brought into being: its own and its record's.
  const groupsByMissingId = new Map<unknown, RejectedGroup>();
  for (const pending of rejected) {
    const { id, kind, payload } = pending.operation;
    let group = Object.values(payload)
      .map(value => groupsByMissingId.get(value))
      .find(Boolean);
    if (group) group.dependents.push(pending);
    else groups.push((group = { cause: pending, dependents: [] }));
    groupsByMissingId.set(id, group);
    if (kind.endsWith('.create') && 'id' in payload) groupsByMissingId.set(payload.id, group);
  }
  return groups;
}
