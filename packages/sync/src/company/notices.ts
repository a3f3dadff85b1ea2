import { can, isStockOperation, type RestoreDetails, type Role, stockLevelIdOf } from '@mbi/domain';

import { defineAction } from '../storage/action';
import { allOf, appended, mapShards, type Shards } from '../storage/shards';
import type { CompanyState } from './companyState';
import type { PendingOp } from './queue';

const NOTICES_PER_SHARD = 500;

/** What the user should know or do, although nothing was rejected. It stays until it is dismissed. */
export interface Notice {
  id: string;
  /** An "outcome" only informs. The others ask for something, and the last two follow a restore. */
  kind: 'outcome' | 'countAgain' | 'checkMembers' | 'lostImport';
  /** For a change, the words that it had in the queue. */
  title: string;
  detail: string;
  message: string;
  /** When the change was made, or the time that an import was given. */
  at?: string;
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

const IMPORTS: Record<string, string> = { stock: 'Stock', sold: 'Sales', received: 'Deliveries' };

/** Without `details`, the database was put back in some other way than by the restore command. */
export function restoreNoticesOf(role: Role, details?: RestoreDetails): Notice[] {
  const imports = (details?.lostImports ?? []).map(({ filename, kind, at }): Notice => ({
    id: `${filename} ${kind} ${at}`,
    kind: 'lostImport',
    title: `Import ${filename ? `“${filename}”` : 'a file with no name'} again`,
    detail: IMPORTS[kind] ?? kind,
    message: 'A restore lost it. Give it the same time as before.',
    at,
  }));
  if (details?.membersKept || !can(role, 'manageMembers')) return imports;
  const message = 'A restore gave access back to anyone who was removed since the backup.';
  return [
    { id: 'members', kind: 'checkMembers', title: 'Check Members', detail: '', message },
    ...imports,
  ];
}

export const noticesDismissed = defineAction(
  'notices/dismissed',
  (state: CompanyState, ids: readonly string[]) => {
    const dismissed = new Set(ids);
    const notices = mapShards(state.notices, notice => (dismissed.has(notice.id) ? null : notice));
    return notices === state.notices ? state : { ...state, notices };
  },
);
