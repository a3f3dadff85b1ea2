import { type Branch, searchAmong, searchTextOf, searchZones, type Zone } from '@mbi/domain';
import {
  branchIdOf,
  type CompanyView,
  isInUse,
  sourcesOf,
  takesFromShelves,
  type Tally,
  type TallyLine,
  zoneOfLine,
  zonesInUse,
} from '@mbi/sync';

export type End = 'place' | 'destination';

export interface PlaceChoices {
  /** Those that can be chosen whole. */
  branches: Branch[];
  /** By branch, the tally's own first. */
  zones: { branch: Branch; zones: Zone[] }[];
}

function shelvesOfLine(view: CompanyView, tally: Tally, end: End, line: TallyLine): Zone[] {
  if (end === 'place')
    return sourcesOf(view, tally, line.itemId).map(({ zoneId }) => view.zone(zoneId)!);
  const fromZoneId = zoneOfLine(view, tally, line);
  return zonesInUse(view, tally.destinationId ?? '').filter(({ id }) => id !== fromZoneId);
}

/** What one end of a tally can be, or with `line`, of that line alone. */
export function placeChoicesOf(
  view: CompanyView,
  tally: Tally,
  { end, line, query }: { end: End; line?: TallyLine; query: string },
): PlaceChoices {
  const isSource = end === 'place' && takesFromShelves(tally);
  const otherEndId = end === 'place' ? tally.destinationId : tally.placeId;
  const homeId = branchIdOf(view, tally.placeId);
  const shelves = line && shelvesOfLine(view, tally, end, line);
  const groups = view
    .branches()
    .filter(branch => isInUse(branch) || (end === 'place' && tally.purpose !== 'receive'))
    .map(branch => ({
      branch,
      zones: shelves
        ? shelves.filter(zone => zone.branchId === branch.id)
        : zonesInUse(view, branch.id).filter(({ id }) => id !== otherEndId),
    }))
    .filter(({ zones }) => zones.length > 0)
    .sort((a, b) => Number(b.branch.id === homeId) - Number(a.branch.id === homeId));
  const isWhole = ({ id }: Branch): boolean =>
    !line && (isSource || end === 'destination') && id !== otherEndId;
  const branches = groups.map(({ branch }) => branch).filter(isWhole);
  // A branch with one zone is that zone, and is listed once.
  const isListed = (branch: Branch): boolean =>
    view.zoneCount(branch.id) > 1 || (!isWhole(branch) && branch.id !== otherEndId);
  return {
    branches: searchAmong(branches, query, ({ name }) => searchTextOf([name])),
    zones: groups
      .filter(({ branch }) => line || isListed(branch))
      .map(({ branch, zones }) => ({ branch, zones: searchZones(zones, query, branch.name) })),
  };
}
