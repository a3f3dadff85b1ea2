import { lastShelf, ownShelf, type StockLevel } from '@mbi/domain';

import type { CompanyView } from './companyView';

/** The branch that the user came from, else the one where this device last worked, else all. */
function likelyBranchIds(view: CompanyView, branchId?: string): string[] {
  const ids = view.branches().map(({ id }) => id);
  const likely = branchId ?? view.recents.lastBranchId ?? '';
  return ids.includes(likely) ? [likely] : ids;
}

/**
 * The zone that an adjustment starts from: the item's shelf in the likely branch, and never in
 * another. Undefined when the user has to choose.
 */
export function usualZoneId(
  view: CompanyView,
  itemId: string,
  branchId?: string,
): string | undefined {
  const levels = view.levelsOfItem(itemId);
  const [busiest] = likelyBranchIds(view, branchId)
    .flatMap(id => lastShelf(view, levels, id) ?? [])
    .sort((a, b) => Number(b.quantity > 0) - Number(a.quantity > 0) || b.version - a.version);
  if (busiest) return busiest.zoneId;

  const zones = view
    .branches()
    .flatMap(({ id, archived }) => (archived ? [] : view.zonesOf(id)))
    .filter(zone => !zone.archived);
  return zones.length === 1 ? zones[0]!.id : undefined;
}

/** The zone that a transfer starts from: the usual one, or if that is empty the fullest near it. */
export function usualSourceId(
  view: CompanyView,
  itemId: string,
  branchId?: string,
): string | undefined {
  const usualId = usualZoneId(view, itemId, branchId);
  if (usualId && view.quantity(itemId, usualId) > 0) return usualId;
  const likelyIds = likelyBranchIds(view, branchId);
  const isNear = (level: StockLevel): number => Number(likelyIds.includes(level.branchId));
  return view
    .levelsOfItem(itemId)
    .filter(level => level.quantity > 0)
    .sort((a, b) => isNear(b) - isNear(a) || b.quantity - a.quantity)[0]?.zoneId;
}

/** The item's own shelves: first the one in the source's branch, then where it is short. */
export function usualDestinationIds(view: CompanyView, itemId: string, fromZoneId = ''): string[] {
  const levels = view.levelsOfItem(itemId);
  const rankOf = ({ branchId }: StockLevel): number => {
    if (branchId === view.zone(fromZoneId)?.branchId) return 0;
    return { out: 1, low: 2, enough: 3 }[view.byBranch.shortageOf(itemId, branchId) ?? 'enough'];
  };
  return view
    .branches()
    .flatMap(({ id, archived }) => (!archived && ownShelf(view, levels, id, fromZoneId)) || [])
    .sort((a, b) => rankOf(a) - rankOf(b))
    .map(level => level.zoneId);
}
