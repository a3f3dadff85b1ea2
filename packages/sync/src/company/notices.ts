import { isStockOperation, stockLevelIdOf } from '@mbi/domain';

import { defineAction } from '../storage/action';
import { allOf, appended, mapShards, type Shards } from '../storage/shards';
import type { CompanyState } from './companyState';
import type { PendingOp } from './queue';

const NOTICES_PER_SHARD = 500;

/** What the user should know about an applied change. It stays until it is dismissed. */
export interface Notice {
  id: string;
  /** With "countAgain" the item's quantity in that zone may be wrong. An "outcome" only informs. */
  kind: 'outcome' | 'countAgain';
  /** The change, in the words that it had in the queue. */
  title: string;
  detail: string;
  message: string;
  /** When the change was made. */
  at: string;
  /** For a notice about stock, so that the user can go there. */
  itemId?: string;
  zoneId?: string;
}

/** A level has one at most. */
export function countAgain(notice: Omit<Required<Notice>, 'id' | 'kind'>): Notice {
  return { ...notice, id: stockLevelIdOf(notice.itemId, notice.zoneId), kind: 'countAgain' };
}

/** One that is still listed is not listed again. */
export function withNotices(notices: Shards<Notice>, added: readonly Notice[]): Shards<Notice> {
  if (added.length === 0) return notices;
  const fresh = new Map(added.map(notice => [notice.id, notice]));
  for (const { id } of allOf(notices)) fresh.delete(id);
  return appended(notices, [...fresh.values()], NOTICES_PER_SHARD);
}

export function outcomeNoticesOf(pending: PendingOp): Notice[] {
  const { operation, description, notice: message, countAgainIn } = pending;
  if (!message) return [];
  const { id, clientCreatedAt: at, payload } = operation;
  const { title, detail } = description;
  const itemId = isStockOperation(operation) ? operation.payload.itemId : undefined;
  const notice = { title, detail, message, at };
  if (itemId && countAgainIn)
    return countAgainIn.map(zoneId => countAgain({ ...notice, itemId, zoneId }));
  // A resent operation that the server still has gets its first outcome, which the user has seen.
  if (operation.resent) return [];
  const zoneId = 'zoneId' in payload ? payload.zoneId : undefined;
  return [{ ...notice, id, kind: 'outcome', itemId, zoneId }];
}

export const noticesDismissed = defineAction(
  'notices/dismissed',
  (state: CompanyState, ids: readonly string[]) => {
    const dismissed = new Set(ids);
    const notices = mapShards(state.notices, notice => (dismissed.has(notice.id) ? null : notice));
    return notices === state.notices ? state : { ...state, notices };
  },
);
