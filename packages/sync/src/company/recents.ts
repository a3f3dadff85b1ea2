import { type AdjustReason, type Directory, isStockOperation, type Operation } from '@mbi/domain';

const RECENT_COUNT = 8;

/** What this device did lately, newest first. It presets the forms. */
export interface Recents {
  recentItemIds: readonly string[];
  /** Zones that stock was adjusted in or taken from. */
  recentZoneIds: readonly string[];
  recentDestinationIds: readonly string[];
  /** Zones that a tally received into. */
  receivingZoneIds?: readonly string[];
  lastReason: AdjustReason;
  lastBranchId: string | null;
  /** The branch that the list of items is narrowed to. */
  itemsBranchId?: string;
}

export const NO_RECENTS: Recents = {
  recentItemIds: [],
  recentZoneIds: [],
  recentDestinationIds: [],
  lastReason: 'received',
  lastBranchId: null,
};

function putFirst(ids: readonly string[], id: string): readonly string[] {
  return ids[0] === id ? ids : [id, ...ids.filter(other => other !== id)].slice(0, RECENT_COUNT);
}

export function afterViewing(recents: Recents, itemId: string): Recents {
  const recentItemIds = putFirst(recents.recentItemIds, itemId);
  return recentItemIds === recents.recentItemIds ? recents : { ...recents, recentItemIds };
}

export function afterSaving(recents: Recents, operation: Operation, directory: Directory): Recents {
  if (!isStockOperation(operation) || operation.payload.undoes) return recents;
  const { kind, payload } = operation;
  const zoneId = kind === 'stock.adjust' ? payload.zoneId : payload.fromZoneId;
  return {
    // A tally's many lines would push out the items that the user opened.
    ...(payload.tallyId ? recents : afterViewing(recents, payload.itemId)),
    recentZoneIds: putFirst(recents.recentZoneIds, zoneId),
    ...(kind === 'stock.adjust' &&
      payload.tallyId &&
      payload.reason === 'received' && {
        receivingZoneIds: putFirst(recents.receivingZoneIds ?? [], zoneId),
      }),
    lastBranchId: directory.zone(zoneId)?.branchId ?? null,
    ...(kind === 'stock.adjust'
      ? { lastReason: payload.reason }
      : { recentDestinationIds: putFirst(recents.recentDestinationIds, payload.toZoneId) }),
  };
}
