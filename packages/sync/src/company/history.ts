import { allOf, appended, type Shards } from '../storage/shards';
import type { PendingOp } from './queue';

const KEPT_MS = 30 * 86_400_000;
const MAX_OPERATIONS = 10_000;
const OPERATIONS_PER_SHARD = 50;

/**
 * This device's confirmed operations, oldest first, kept to heal a restore of the server. Each is a
 * line of JSON, so that a start need not parse them.
 */
export type History = Shards<string>;

type Entry = [confirmedAtMs: number, PendingOp['operation'], PendingOp['description']];

const entryOf = (line: string): Entry => JSON.parse(line);

/** Whole shards expire, so somewhat more than the limits may be kept. */
export function withConfirmed(
  history: History,
  confirmed: readonly PendingOp[],
  nowMs: number,
): History {
  if (confirmed.length === 0) return history;
  const lines = confirmed.map(({ operation, description }) =>
    JSON.stringify([nowMs, operation, description] satisfies Entry),
  );
  const shards = Object.entries(appended(history, lines, OPERATIONS_PER_SHARD));
  const latest = shards.slice(-MAX_OPERATIONS / OPERATIONS_PER_SHARD - 1);
  const firstKept = latest.findIndex(([, shard]) => entryOf(shard.at(-1)!)[0] >= nowMs - KEPT_MS);
  return Object.fromEntries(latest.slice(firstKept));
}

/** The operations as they are sent after a restore: with their old ids and times. */
export function resendsOf(history: History): PendingOp[] {
  return allOf(history).map(line => {
    const [, operation, description] = entryOf(line);
    const resent = { ...operation, resent: true };
    return { operation: resent, description, attempts: 0, lastError: null, rejection: null };
  });
}
