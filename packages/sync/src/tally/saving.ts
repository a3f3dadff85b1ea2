// A tally's operations, and what follows saving them or undoing that.
import type { Change } from '../company/changes';
import type { CompanyView } from '../view/companyView';
import { nextZoneToCount } from './counting';
import { withSettings } from './settings';
import { destinationOfLine, isInUse, zoneOfLine } from './shelves';
import { type EditContext, takesFromShelves, type Tally, type TallyLine } from './tally';

/** The first thing that the user has yet to say. A place that has gone has to be chosen again. */
export function missingIn(
  view: CompanyView,
  tally: Tally,
): 'purpose' | 'place' | 'destination' | 'reason' | null {
  const { purpose, placeId = '', destinationId = '', reason } = tally;
  if (!purpose) return 'purpose';
  const source = takesFromShelves(tally) && view.branch(placeId);
  if (source ? source.deletedAt : !isInUse(view.zone(placeId))) return 'place';
  if (purpose === 'move' && !isInUse(view.zone(destinationId) ?? view.branch(destinationId)))
    return 'destination';
  return purpose === 'remove' && !reason ? 'reason' : null;
}

/** Undefined while the line lacks a shelf to leave or to reach. */
export function changeOfLine(view: CompanyView, tally: Tally, line: TallyLine): Change | undefined {
  const { id, itemId, quantity, scanned: moment, book = 0, added = 0, seenCountedAt } = line;
  const { id: tallyId, purpose, reason = 'received', note } = tally;
  const zoneId = zoneOfLine(view, tally, line);
  if (!zoneId) return undefined;
  const shared = { itemId, note, tallyId, durationMs: moment?.durationMs };
  if (purpose === 'move') {
    const toZoneId = destinationOfLine(view, tally, line);
    if (!toZoneId) return undefined;
    const payload = { ...shared, fromZoneId: zoneId, toZoneId, quantity };
    return { id, kind: 'stock.transfer', payload, moment };
  }
  const count = { quantity: quantity + added, seenCountedAt };
  const effect =
    purpose === 'count'
      ? { delta: count.quantity - book, reason: 'counted' as const, count }
      : { delta: purpose === 'remove' ? -quantity : quantity, reason };
  return { id, kind: 'stock.adjust', payload: { ...shared, zoneId, ...effect }, moment };
}

/** Unknown codes outlast the saving of the lines, apart from the next tally and without the note. */
export function leftoverOf(saved: Tally, { newId }: EditContext): Tally | undefined {
  const { id, purpose, placeId, destinationId, spareZoneId, reason, unknownCodes } = saved;
  if (unknownCodes.length === 0) return undefined;
  const counted = purpose === 'count' ? [...saved.lines, ...(saved.leftFrom?.counted ?? [])] : [];
  return {
    ...{ id: newId(), purpose, placeId, destinationId, spareZoneId, reason },
    ...{ lines: [], unknownCodes, leftFrom: { tallyId: id, counted } },
  };
}

/** The shelf that saving this count opens, if any. */
export function nextZoneOf(tally: Tally, context: EditContext): string | undefined {
  const zone = context.view.zone(tally.placeId ?? '');
  const walked = tally.walksBranch && zone ? nextZoneToCount(zone, context) : undefined;
  return tally.nextZoneId ?? walked;
}

/** The empty tally that takes the next scans: in the same places, or for a count on another shelf. */
export function followerOf(saved: Tally, context: EditContext): Tally {
  const { purpose, destinationId, taughtCodes, walksBranch } = saved;
  const placeId =
    purpose === 'count'
      ? (nextZoneOf(saved, context) ?? context.view.zone(saved.placeId ?? '')?.branchId)
      : saved.placeId;
  const blank = { id: context.newId(), purpose, lines: [], unknownCodes: [] };
  const carried = purpose === 'count' && { taughtCodes, walksBranch };
  return withSettings({ ...blank, ...carried }, { placeId, destinationId }, context);
}

/** A saved tally as it was, under new ids, since the old ones now name undone operations. */
export function reopened(saved: Tally, { newId }: EditContext): Tally {
  return { ...saved, id: newId(), lines: saved.lines.map(line => ({ ...line, id: newId() })) };
}
