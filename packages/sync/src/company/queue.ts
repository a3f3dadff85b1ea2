import type { Description, Operation, Outcome, Rejection } from '@mbi/domain';

import { allOf, mapShards, type Shards } from '../storage/shards';

const OPERATIONS_PER_SHARD = 50;

export interface PendingOp {
  operation: Operation;
  /** Written when it was saved, since the names may be gone by the time it is read. */
  description: Description;
  attempts: number;
  lastError: string | null;
  rejection: Rejection | null;
}

export type Queue = Shards<PendingOp>;

/** A rejected change, with those that failed only because it did. */
export interface RejectedGroup {
  cause: PendingOp;
  dependents: PendingOp[];
}

export function appended(queue: Queue, added: readonly PendingOp[]): Queue {
  const next = { ...queue };
  let number = Number(Object.keys(queue).pop() ?? 0);
  for (const pending of added) {
    if ((next[number]?.length ?? 0) >= OPERATIONS_PER_SHARD) number++;
    next[number] = [...(next[number] ?? []), pending];
  }
  return next;
}

export function without(queue: Queue, isGone: (pending: PendingOp) => boolean): Queue {
  return mapShards(queue, pending => (isGone(pending) ? null : pending));
}

export function withVerdicts(queue: Queue, outcomes: readonly Outcome[]): Queue {
  if (outcomes.length === 0) return queue;
  const byId = new Map(outcomes.map(outcome => [outcome.id, outcome]));
  return mapShards(queue, pending => {
    const outcome = byId.get(pending.operation.id);
    const rejection = outcome?.status === 'rejected' ? outcome : null;
    const isNews = outcome && Boolean(rejection) !== Boolean(pending.rejection);
    return isNews ? { ...pending, rejection, lastError: rejection?.reason ?? null } : pending;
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
}

const listsByQueue = new WeakMap<Queue, QueueLists>();

export function listsOf(queue: Queue): QueueLists {
  let lists = listsByQueue.get(queue);
  if (!lists) {
    const all = allOf(queue);
    const rejected = all.filter(pending => pending.rejection);
    lists = {
      waiting: rejected.length ? all.filter(pending => !pending.rejection) : all,
      rejected,
    };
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
