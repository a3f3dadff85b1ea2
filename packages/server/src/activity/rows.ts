import { randomUUID } from 'node:crypto';

import { type ActivityEntry, entryAsSeenBy, type Role, toIso, type Unlogged } from '@mbi/domain';

import type { ActivityRow } from '../database/tables';

export function activityRowOf(entry: Unlogged, position: number, receivedAt: number): ActivityRow {
  const { companyId, type, entityId, userId, itemId, branchId, toBranchId, before, after } = entry;
  const action = 'action' in entry ? entry.action : undefined;
  return {
    companyId,
    position,
    id: randomUUID(),
    type,
    entityId,
    userId,
    itemId,
    branchId,
    toBranchId,
    at: Date.parse(entry.at),
    receivedAt,
    details: JSON.stringify({ action, before, after }),
  };
}

export function entryOf({ details, ...row }: ActivityRow, reader: Role): ActivityEntry {
  const times = { at: toIso(row.at), receivedAt: toIso(row.receivedAt) };
  return entryAsSeenBy(reader, Object.assign(row, times, JSON.parse(details)));
}
