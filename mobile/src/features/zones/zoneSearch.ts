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

/** In walking order, and at most `limit` of them. */
export function zoneChoices(view: CompanyView, filter: ZoneFilter, limit = Infinity): Zone[] {
  const choices: Zone[] = [];
  for (const { id } of view.branches()) {
    for (const zone of filter.branchId && id !== filter.branchId ? [] : view.zonesOf(id)) {
      if (isChoice(view, zone.id, filter) && choices.push(zone) >= limit) return choices;
    }
  }
  return choices;
}

export const hasOtherChoice = (view: CompanyView, filter: ZoneFilter, zoneId?: string): boolean =>
  zoneChoices(view, filter, 2).some(({ id }) => id !== zoneId);

/** The zones that hold the item, and then those used lately, newest first. */
export function likelyZoneIds(view: CompanyView, filter: ZoneFilter): string[] {
  const { recentDestinationIds, recentZoneIds } = view.recents;
  const recentIds = filter.purpose === 'destination' ? recentDestinationIds : recentZoneIds;
  const holdingIds = (filter.itemId ? view.levelsOfItem(filter.itemId) : [])
    .filter(level => level.quantity > 0)
    .map(level => level.zoneId);
  return [...new Set([...holdingIds, ...recentIds])].filter(id => isChoice(view, id, filter));
}
