import { lastShelf } from '@mbi/domain';

import type { CompanyView } from './companyView';

/**
 * The zone that a form starts from: the item's own shelf in the branch where this device last
 * worked, and never in another. Undefined when the user has to choose.
 */
export function usualZoneId(view: CompanyView, itemId: string): string | undefined {
  const { lastBranchId, recentZoneIds } = view.recents;
  const lastBranch = view.branches().find(({ id }) => id === lastBranchId);
  const branches = lastBranch ? [lastBranch] : view.branches();
  const levels = view.levelsOfItem(itemId);
  const [busiest] = branches
    .flatMap(({ id }) => lastShelf(view, levels, id) ?? [])
    .sort((a, b) => Number(b.quantity > 0) - Number(a.quantity > 0) || b.version - a.version);
  if (busiest) return busiest.zoneId;

  const zones = branches.flatMap(({ id }) => view.zonesOf(id)).filter(zone => !zone.archived);
  const isUsable = (zoneId: string): boolean => zones.some(({ id }) => id === zoneId);
  return zones.length === 1 ? zones[0]?.id : recentZoneIds.find(isUsable);
}
