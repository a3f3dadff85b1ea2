import type { CompanyView } from './companyView';

/**
 * The zone that a form starts from: where the item moves most, in the branch where this device
 * last worked and never in another. Undefined when the user has to choose.
 */
export function usualZoneId(view: CompanyView, itemId: string): string | undefined {
  const { lastBranchId, recentZoneIds } = view.recents;
  const lastBranch = view.branches().find(({ id }) => id === lastBranchId);
  const branches = lastBranch ? [lastBranch] : view.branches();
  const isUsable = (zoneId: string): boolean => {
    const zone = view.zone(zoneId);
    return !zone?.archived && !zone?.deletedAt && branches.some(({ id }) => id === zone?.branchId);
  };
  const levels = view.levelsOfItem(itemId).filter(level => isUsable(level.zoneId));
  const stocked = levels.filter(level => level.quantity > 0);
  const [busiest] = (stocked.length > 0 ? stocked : levels).sort(
    (a, b) => b.version - a.version || b.quantity - a.quantity,
  );
  if (busiest) return busiest.zoneId;

  const zones = branches.flatMap(({ id }) => view.zonesOf(id)).filter(zone => !zone.archived);
  return zones.length === 1 ? zones[0]?.id : recentZoneIds.find(isUsable);
}
