import {
  type ActivityEntry,
  CLOCK_TOLERANCE_MS,
  describeEntry,
  isFlow,
  isOwnLine,
  isStockOperation,
  movementsOf,
  RECENT_ACTIVITY_ENTRIES,
  startOf,
  zoneIdsOf,
} from '@mbi/domain';

import { allOf, appended, mapShards, type Shards } from '../storage/shards';
import type { TimeSpan } from '../time/moment';
import { type ServerJump, spanOfJump } from '../time/serverJumps';
import { ConfirmedBooks } from '../view/confirmedBooks';
import type { Confirmed } from './companyState';
import { countAgain, type Notice } from './notices';
import type { PendingOp } from './queue';

const WATCHED_MS = 30 * 86_400_000;
const DOUBTS_PER_SHARD = 500;

/**
 * An applied change to one level, whose time is known only within a span. That matters once another
 * device's count turns up in the span, or for a count any change, and those may arrive days later.
 */
export interface Doubt extends TimeSpan, Pick<Notice, 'title' | 'detail'> {
  at: string;
  operationId: string;
  itemId: string;
  zoneId: string;
  isCount: boolean;
  /** It is anyone's, from the log as it stood when the server's clock was found to have jumped. */
  isFromLog?: boolean;
}

export function doubtsOf({ operation, description, doubt }: PendingOp): Doubt[] {
  // An undo takes its original's time.
  if (!doubt || !isStockOperation(operation) || operation.payload.undoes) return [];
  const { id: operationId, clientCreatedAt: at, payload } = operation;
  const { title, detail } = description;
  const isCount = 'count' in payload && Boolean(payload.count);
  const from = startOf({ madeAt: doubt.from, durationMs: payload.durationMs ?? null });
  const change = {
    ...doubt,
    from,
    title,
    detail,
    at,
    operationId,
    itemId: payload.itemId,
    isCount,
  };
  return zoneIdsOf(operation).map(zoneId => ({ ...change, zoneId }));
}

/** Whoever sends a change that crosses one of these may have been away, and know of no jump. */
export function doubtsFromLog(records: Confirmed, jump: ServerJump): Doubt[] {
  const books = Object.assign(booksOf(records), { personName: () => undefined });
  return allOf(records.activity)
    .filter(entry => entry.at <= jump.until)
    .flatMap(entry => {
      const { title, detail } = describeEntry(books, entry);
      const change = {
        ...spanOfJump(entry.at, jump),
        title,
        detail,
        at: entry.at,
        isFromLog: true,
      };
      return movementsOf(entry).flatMap(
        ({ operationId, itemId, zoneId, counted, undoes, corrects }) =>
          (undoes ?? corrects)
            ? []
            : { ...change, operationId, itemId, zoneId, isCount: counted !== null },
      );
    });
}

export function countAgainNoticeOf({ title, detail, at, itemId, zoneId }: Doubt): Notice {
  const message = 'A clock was wrong, so the quantity may be too. Count this item again';
  return countAgain({ title, detail, message, at, itemId, zoneId });
}

function booksOf(records: Confirmed): ConfirmedBooks {
  return Object.assign(new ConfirmedBooks(records.company?.id ?? ''), { records });
}

const isOtherChange = ({ itemId, operationId }: Doubt, entry: ActivityEntry): boolean =>
  entry.itemId === itemId && entry.entityId !== operationId;

/** Another entry's own time may be wrong too, but it was certainly made before it arrived. */
function mayHaveCrossed(doubt: Doubt, entry: ActivityEntry): boolean {
  if (!isOtherChange(doubt, entry) || entry.receivedAt < doubt.from) return false;
  return movementsOf(entry).some(
    line =>
      line.zoneId === doubt.zoneId &&
      !(line.undoes ?? line.corrects) &&
      (doubt.isCount || line.counted !== null) &&
      startOf(line) <= doubt.to,
  );
}

/** A change that is sent as it is made comes last, as the server will find, unless by a hair. */
function arrivedAcross(doubt: Doubt, entry: ActivityEntry): boolean {
  if (!isOtherChange(doubt, entry)) return false;
  const apartMs = (time: string): number =>
    Math.abs(Date.parse(entry.receivedAt) - Date.parse(time));
  return movementsOf(entry).some(
    line =>
      line.zoneId === doubt.zoneId &&
      isOwnLine(line) &&
      (doubt.isCount || !isFlow(line)) &&
      startOf(line) <= doubt.to &&
      line.madeAt >= doubt.from &&
      (apartMs(startOf(line)) > CLOCK_TOLERANCE_MS || apartMs(doubt.at) <= CLOCK_TOLERANCE_MS),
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
  const ownIds = new Set(all.flatMap(doubt => (doubt.isByServer ? [] : doubt.operationId)));
  const others = entries.filter(({ entityId }) => !ownIds.has(entityId));
  const heldIds = new Set(allOf(before.activity).map(({ id }) => id));
  const arrived = entries.filter(({ id }) => !heldIds.has(id));
  // The device holds only the latest entries, so those that matter may be out of its sight.
  const oldest = entries.length >= RECENT_ACTIVITY_ENTRIES ? entries[0] : undefined;
  const skippedEntries = oldest && !heldIds.has(oldest.id);
  const freshSet = new Set(fresh);

  const raised = all.filter(doubt => {
    const level = books.level(doubt.itemId, doubt.zoneId);
    const countedAt = level?.countedAt ?? '';
    if (doubt.isFromLog) {
      // A count that has stopped standing no longer covers even what was certainly before it.
      const span = doubt.isCount && countedAt < doubt.at ? { ...doubt, from: '' } : doubt;
      return arrived.some(entry => arrivedAcross(span, entry));
    }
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
