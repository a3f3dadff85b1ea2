import type { Zone } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';

import type { RouteParams } from '@/navigation';

export const ZONE_SEARCH_HINT = 'Zone, aisle or shelf';

/** A shorter list is quicker to read than to search. */
export const SEARCHABLE_FROM = 10;

export type ZoneFilter = RouteParams['ZonePicker'];

export const zonesInUse = (view: CompanyView): number =>
  view.branches().reduce((sum, { id }) => sum + view.zoneCount(id), 0);

/** Stock can leave a zone that holds some, and enter one that is in use. */
function isChoice(view: CompanyView, zoneId: string, filter: ZoneFilter): boolean {
  const { purpose, itemId, exceptZoneId } = filter;
  const zone = view.zone(zoneId);
  if (!zone || zone.deletedAt || zone.archived || zoneId === exceptZoneId) return false;
  const holdsSome = (): boolean =>
    (itemId ? view.quantity(itemId, zoneId) : view.unitsInZone(zoneId)) > 0;
  if (purpose === 'source') return holdsSome();
  return !view.branch(zone.branchId)?.archived || (purpose !== 'destination' && holdsSome());
}

export function zoneChoices(view: CompanyView, filter: ZoneFilter): Zone[] {
  return view
    .branches()
    .flatMap(branch => view.zonesOf(branch.id))
    .filter(zone => isChoice(view, zone.id, filter));
}

/** The zones used lately, newest first, and then those that hold the item. */
export function likelyZoneIds(view: CompanyView, filter: ZoneFilter): string[] {
  const { recentDestinationIds, recentZoneIds } = view.recents;
  const recentIds = filter.purpose === 'destination' ? recentDestinationIds : recentZoneIds;
  const holdingIds = (filter.itemId ? view.levelsOfItem(filter.itemId) : [])
    .filter(level => level.quantity > 0)
    .map(level => level.zoneId);
  return [...new Set([...recentIds, ...holdingIds])].filter(id => isChoice(view, id, filter));
}
