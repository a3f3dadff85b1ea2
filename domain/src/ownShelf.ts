import type { StockLevel, Zone } from './records';

interface Zones {
  zone(id: string): Pick<Zone, 'archived' | 'deletedAt'> | undefined;
}

function usableIn(zones: Zones, levels: Iterable<StockLevel>, branchId: string): StockLevel[] {
  return [...levels].filter(level => {
    const zone = level.branchId === branchId ? zones.zone(level.zoneId) : undefined;
    return zone && !zone.archived && !zone.deletedAt;
  });
}

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/**
 * Of one item's levels, that of the zone in the branch which has held it longest, leaving out the
 * source of a move. Selling out does not end that, but being emptied by a transfer does, so a zone
 * that goods only pass through never becomes it. Undefined means that the user has to choose.
 */
export function ownShelf(
  zones: Zones,
  levels: Iterable<StockLevel>,
  branchId: string,
  sourceZoneId?: string,
): StockLevel | undefined {
  return usableIn(zones, levels, branchId)
    .filter(level => level.heldSince && !level.emptiedAt && level.zoneId !== sourceZoneId)
    .sort(
      (a, b) =>
        compare(a.heldSince!, b.heldSince!) ||
        b.quantity - a.quantity ||
        compare(a.zoneId, b.zoneId),
    )[0];
}

/** Where a branch that has run out kept the item: its own shelf, or else the one emptied last. */
export function lastShelf(
  zones: Zones,
  levels: readonly StockLevel[],
  branchId: string,
): StockLevel | undefined {
  return (
    ownShelf(zones, levels, branchId) ??
    usableIn(zones, levels, branchId)
      .filter(level => level.carriedSince)
      .sort((a, b) => compare(b.emptiedAt ?? '', a.emptiedAt ?? ''))[0]
  );
}
