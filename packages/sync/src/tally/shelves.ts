// Which shelves the lines of a tally leave and reach.
import { lastShelf, ownShelf, type StockLevel, type Zone } from '@mbi/domain';

import { joinMoments } from '../time/moment';
import type { CompanyView } from '../view/companyView';
import {
  type EditContext,
  scansOf,
  takesFromShelves,
  type Tally,
  type TallyLine,
  unitsOf,
} from './tally';

export const isInUse = (record: Pick<Zone, 'archived' | 'deletedAt'> | undefined): boolean =>
  record !== undefined && !record.archived && !record.deletedAt;

export const zonesInUse = (view: CompanyView, branchId: string): Zone[] =>
  view.zonesOf(branchId).filter(isInUse);

/** The branch that a place is, or lies in. */
export const branchIdOf = (view: CompanyView, placeId = ''): string | undefined =>
  view.zone(placeId)?.branchId ?? view.branch(placeId)?.id;

/** By zone id: how far along the walk through its branch each zone lies. */
export function stepsIn(view: CompanyView, branchId = ''): Map<string | undefined, number> {
  return new Map(view.zonesOf(branchId).map(({ id }, step) => [id, step]));
}

/** The shelves of a branch from which the tally could take the item, in walking order. */
export function sourcesOf(view: CompanyView, tally: Tally, itemId: string): StockLevel[] {
  const { placeId, destinationId } = tally;
  return view
    .levelsOfItem(itemId)
    .filter(
      ({ branchId, zoneId, quantity }) =>
        branchId === placeId && zoneId !== destinationId && quantity > 0,
    );
}

/**
 * Shares units out, by zone id: to the item's own shelf if that holds enough, else to the fullest,
 * and the remainder likewise. `shares` holds what is spoken for. Returns the units that none holds.
 */
export function shareOut(
  view: CompanyView,
  tally: Tally,
  itemId: string,
  units: number,
  shares: Map<string, number>,
): number {
  const sources = sourcesOf(view, tally, itemId);
  const own = ownShelf(view, view.levelsOfItem(itemId), tally.placeId ?? '', tally.destinationId);
  const roomIn = ({ zoneId, quantity }: StockLevel): number => quantity - (shares.get(zoneId) ?? 0);
  let left = units;
  while (left > 0) {
    const shelf =
      own && roomIn(own) >= left ? own : sources.sort((a, b) => roomIn(b) - roomIn(a))[0];
    const taken = Math.min(left, shelf ? roomIn(shelf) : 0);
    if (!shelf || taken <= 0) break;
    shares.set(shelf.zoneId, (shares.get(shelf.zoneId) ?? 0) + taken);
    left -= taken;
  }
  return left;
}

/**
 * One item's lines, each from a named shelf of the tally's branch. A listed or chosen shelf stays
 * and gives what it holds. The shelf is fixed now, since later changes to the book move no goods.
 */
export function withSources(
  tally: Tally,
  lines: readonly TallyLine[],
  { view, now, newId }: EditContext,
): readonly TallyLine[] {
  const [first] = lines;
  if (!first || !takesFromShelves(tally) || !view.branch(tally.placeId ?? '')) return lines;
  const { itemId, caseSize } = first;
  const staying = new Map<string, TallyLine>();
  const shares = new Map<string, number>();
  for (const line of lines) {
    const { fromZoneId: zoneId, isSourceChosen, wanted, quantity } = line;
    if (!zoneId || (!isSourceChosen && wanted === undefined)) continue;
    if (!staying.has(zoneId)) staying.set(zoneId, line);
    const share = (shares.get(zoneId) ?? 0) + quantity;
    shares.set(zoneId, Math.min(share, view.quantity(itemId, zoneId)));
  }
  const placed = [...shares.values()].reduce((sum, units) => sum + units, 0);
  const excess = shareOut(view, tally, itemId, unitsOf(lines) - placed, shares);
  if (shares.size === 0) return [{ ...first, quantity: excess, fromZoneId: undefined }];

  const reusable = lines.filter(line => staying.get(line.fromZoneId ?? '') !== line);
  // Units may change shelves here, so a line that changes stands for all of the item's scans.
  const scanned = joinMoments(scansOf(lines), now);
  return [...shares].map(([fromZoneId, share], index) => {
    // What no shelf holds stays in sight, as too much for the first.
    const quantity = share + (index === 0 ? excess : 0);
    const line = staying.get(fromZoneId) ??
      reusable.shift() ?? { id: newId(), itemId, caseSize, toZoneId: first.toZoneId, quantity: 0 };
    const isSame = line.quantity === quantity && line.fromZoneId === fromZoneId;
    return isSame ? line : { ...line, quantity, fromZoneId, scanned };
  });
}

/** The zone that a line is counted in, or enters or leaves. Undefined if there is none to name. */
export function zoneOfLine(view: CompanyView, tally: Tally, line: TallyLine): string | undefined {
  const { placeId = '', destinationId } = tally;
  if (view.zone(placeId)) return placeId;
  if (line.fromZoneId || !takesFromShelves(tally)) return line.fromZoneId;
  const levels = view.levelsOfItem(line.itemId).filter(({ zoneId }) => zoneId !== destinationId);
  return (sourcesOf(view, tally, line.itemId)[0] ?? lastShelf(view, levels, placeId))?.zoneId;
}

/** Where a line of a move lands. Undefined if the user has to say. */
export function destinationOfLine(
  view: CompanyView,
  tally: Tally,
  line: TallyLine,
): string | undefined {
  const { destinationId = '', spareZoneId } = tally;
  if (view.zone(destinationId)) return destinationId;
  const fromZoneId = zoneOfLine(view, tally, line);
  const isOpen = (zoneId = ''): boolean => {
    const zone = view.zone(zoneId);
    return isInUse(zone) && zone?.branchId === destinationId && zoneId !== fromZoneId;
  };
  if (isOpen(line.toZoneId)) return line.toZoneId;
  const own = ownShelf(view, view.levelsOfItem(line.itemId), destinationId, fromZoneId);
  if (own) return own.zoneId;
  if (isOpen(spareZoneId)) return spareZoneId;
  const others = zonesInUse(view, destinationId).filter(({ id }) => id !== fromZoneId);
  return others.length === 1 ? others[0]!.id : undefined;
}
