import { type AdjustReason, type Directory, isStockOperation, type Operation } from '@mbi/domain';

const RECENT_COUNT = 8;

/** What this device did lately, newest first. It presets the forms. */
export interface Habits {
  recentItemIds: readonly string[];
  /** Zones that stock was adjusted in or taken from. */
  recentZoneIds: readonly string[];
  recentDestinationIds: readonly string[];
  lastReason: AdjustReason;
  lastBranchId: string | null;
}

export const NO_HABITS: Habits = {
  recentItemIds: [],
  recentZoneIds: [],
  recentDestinationIds: [],
  lastReason: 'received',
  lastBranchId: null,
};

function putFirst(ids: readonly string[], id: string): readonly string[] {
  return ids[0] === id ? ids : [id, ...ids.filter(other => other !== id)].slice(0, RECENT_COUNT);
}

export function afterViewing(habits: Habits, itemId: string): Habits {
  const recentItemIds = putFirst(habits.recentItemIds, itemId);
  return recentItemIds === habits.recentItemIds ? habits : { ...habits, recentItemIds };
}

export function afterSaving(habits: Habits, operation: Operation, directory: Directory): Habits {
  if (!isStockOperation(operation) || operation.payload.undoes) return habits;
  const { kind, payload } = operation;
  const zoneId = kind === 'stock.adjust' ? payload.zoneId : payload.fromZoneId;
  return {
    ...afterViewing(habits, payload.itemId),
    recentZoneIds: putFirst(habits.recentZoneIds, zoneId),
    lastBranchId: directory.zone(zoneId)?.branchId ?? null,
    ...(kind === 'stock.adjust'
      ? { lastReason: payload.reason }
      : { recentDestinationIds: putFirst(habits.recentDestinationIds, payload.toZoneId) }),
  };
}
