import {
  type ActivityEntry,
  isStockOperation,
  movementsOf,
  RECENT_ACTIVITY_ENTRIES,
  stockLevelIdOf,
  zoneIdsOf,
} from '@mbi/domain';

import { allOf, appended, mapShards, type Shards } from '../storage/shards';
import type { TimeSpan } from '../time/moment';
import { ConfirmedBooks } from '../view/confirmedBooks';
import type { Confirmed } from './companyState';
import type { Notice } from './notices';
import type { PendingOp } from './queue';

const WATCHED_MS = 30 * 86_400_000;
const DOUBTS_PER_SHARD = 500;

/**
 * An applied change to one level, whose time is known only within a span. That matters once another
 * device's count turns up in the span, or for a count any change, and those may arrive days later.
 */
export interface Doubt extends TimeSpan, Pick<Notice, 'title' | 'detail' | 'at'> {
  operationId: string;
  itemId: string;
  zoneId: string;
  isCount: boolean;
}

export function doubtsOf({ operation, description, doubt }: PendingOp): Doubt[] {
  // An undo takes its original's time.
  if (!doubt || !isStockOperation(operation) || operation.payload.undoes) return [];
  const { id: operationId, clientCreatedAt: at, payload } = operation;
  const { title, detail } = description;
  const isCount = 'count' in payload && Boolean(payload.count);
  const change = { ...doubt, title, detail, at, operationId, itemId: payload.itemId, isCount };
  return zoneIdsOf(operation).map(zoneId => ({ ...change, zoneId }));
}

export function countAgainNoticeOf({ title, detail, at, itemId, zoneId }: Doubt): Notice {
  const message =
    'A clock was wrong, so it is not certain what came before a count and what after it. ' +
    'Count this item again.';
  const id = stockLevelIdOf(itemId, zoneId);
  return { id, kind: 'countAgain', title, detail, message, at, itemId, zoneId };
}

function booksOf(records: Confirmed): ConfirmedBooks {
  return Object.assign(new ConfirmedBooks(records.company?.id ?? ''), { records });
}

/** Another entry's own time may be wrong too, but it was certainly made before it arrived. */
function mayHaveCrossed(doubt: Doubt, entry: ActivityEntry): boolean {
  if (entry.itemId !== doubt.itemId || entry.at > doubt.to || entry.receivedAt < doubt.from) {
    return false;
  }
  return movementsOf(entry).some(
    ({ zoneId, counted, undoes, corrects }) =>
      zoneId === doubt.zoneId && !undoes && !corrects && (doubt.isCount || counted !== null),
  );
}

/**
 * After a pull that took the records from `before` to `after` and confirmed the `fresh` doubts'
 * changes: the doubts to go on watching, and those that have become a reason to count again.
 */
export function reviewDoubts(
  watched: Shards<Doubt>,
  fresh: readonly Doubt[],
  { before, after, nowMs }: { before: Confirmed; after: Confirmed; nowMs: number },
): { doubts: Shards<Doubt>; raised: Doubt[] } {
  const doubts = appended(watched, fresh, DOUBTS_PER_SHARD);
  const all = allOf(doubts);
  if (all.length === 0) return { doubts, raised: [] };
  const [booksBefore, books] = [booksOf(before), booksOf(after)];
  const entries = allOf(after.activity);
  // The order of this device's own changes is known.
  const ownIds = new Set(all.map(({ operationId }) => operationId));
  const others = entries.filter(({ entityId }) => !ownIds.has(entityId));
  // The device holds only the latest entries, so those that matter may be out of its sight.
  const oldest = entries.length >= RECENT_ACTIVITY_ENTRIES ? entries[0] : undefined;
  const skippedEntries = oldest && !allOf(before.activity).some(({ id }) => id === oldest.id);
  const freshSet = new Set(fresh);

  const raised = all.filter(doubt => {
    const level = books.level(doubt.itemId, doubt.zoneId);
    const countedAt = level?.countedAt ?? '';
    const isUnchanged = level?.version === booksBefore.level(doubt.itemId, doubt.zoneId)?.version;
    if (isUnchanged || countedAt > doubt.to) return false;
    const isOutOfSight =
      oldest && oldest.receivedAt >= doubt.from && (skippedEntries || freshSet.has(doubt));
    if (isOutOfSight && (doubt.isCount || countedAt >= doubt.from)) return true;
    return others.some(entry => mayHaveCrossed(doubt, entry));
  });
  const told = new Set(raised);
  const isOver = (doubt: Doubt): boolean =>
    told.has(doubt) || Date.parse(doubt.to) < nowMs - WATCHED_MS;
  return { doubts: mapShards(doubts, doubt => (isOver(doubt) ? null : doubt)), raised };
}
