// What is particular to a count: the next shelf, the unscanned rest, and colleagues' counts.
import { RECENT_COUNT_MS, type Zone } from '@mbi/domain';

import { joinMoments } from '../time/moment';
import type { CompanyView } from '../view/companyView';
import { scannedAs } from './quantities';
import { stepsIn, zonesInUse } from './shelves';
import { type EditContext, type Tally, withChangedLine } from './tally';

export interface ColleagueCount {
  userId: string;
  quantity: number;
  at: string;
}

const countedMs = ({ countedAt }: Zone): number => (countedAt ? Date.parse(countedAt) : 0);

/** A zone that holds nothing gives a count no line, so it would stay the oldest for ever. */
const zonesToCount = (view: CompanyView, branchId: string): Zone[] =>
  zonesInUse(view, branchId).filter(({ id }) => view.unitsInZone(id) > 0);

/** The branch's shelf that was counted longest ago, and of several the first in walking order. */
export function zoneToCount(view: CompanyView, branchId: string): string | undefined {
  return zonesToCount(view, branchId).sort((a, b) => countedMs(a) - countedMs(b))[0]?.id;
}

/**
 * The shelf to count after this one, or none if all were counted lately. Shelves that were counted
 * on one occasion are taken in walking order from here, so people in different aisles stay apart.
 */
export function nextZoneToCount(zone: Zone, { view, now }: EditContext): string | undefined {
  const steps = stepsIn(view, zone.branchId);
  const stepsTo = ({ id }: Zone): number =>
    (steps.get(id)! - (steps.get(zone.id) ?? 0) + steps.size) % steps.size;
  const due = zonesToCount(view, zone.branchId).filter(
    other => other.id !== zone.id && Date.parse(now.at) - countedMs(other) > RECENT_COUNT_MS,
  );
  const oldestMs = due.reduce((oldest, other) => Math.min(oldest, countedMs(other)), Infinity);
  return due
    .filter(other => countedMs(other) - oldestMs <= RECENT_COUNT_MS)
    .sort((a, b) => stepsTo(a) - stepsTo(b))[0]?.id;
}

/** A count of the item on this shelf in the last 12 hours: a colleague's, or for a leftover anyone's. */
export function colleagueCountOf(
  { placeId = '', leftFrom }: Tally,
  itemId: string,
  { view, userId, now }: EditContext,
): ColleagueCount | undefined {
  const { countedAt, countedBy, countedQuantity } = view.level(itemId, placeId) ?? {};
  if (!countedAt || !countedBy || (countedBy === userId && !leftFrom)) return undefined;
  const isRecent = Date.parse(now.at) - Date.parse(countedAt) <= RECENT_COUNT_MS;
  return isRecent
    ? { userId: countedBy, quantity: countedQuantity ?? 0, at: countedAt }
    : undefined;
}

/** Makes a line the sum of both counts, or takes that back. The sum is dated with the later. */
export function withColleagueCountToggled(
  tally: Tally,
  lineId: string,
  context: EditContext,
): Tally {
  const line = tally.lines.find(({ id }) => id === lineId);
  if (line?.added !== undefined) return withChangedLine(tally, lineId, { added: undefined });
  const theirs = line && colleagueCountOf(tally, line.itemId, context);
  if (!theirs) return tally;
  const scanned = joinMoments(line.scanned, { at: theirs.at });
  const seen = scannedAs(tally, line, line.quantity, { ...context, now: scanned });
  return withChangedLine(tally, lineId, { ...seen, added: theirs.quantity });
}

/** What the book has on the shelf and the count has not met, apart from what was just counted. */
export function unscannedOf(
  tally: Tally,
  context: EditContext,
): { rest: string[]; passedOver: string[] } {
  const { view } = context;
  const { placeId = '', lines, leftFrom } = tally;
  const metIds = new Set(lines.map(line => line.itemId));
  const lists = { rest: [] as string[], passedOver: [] as string[] };
  for (const itemId of leftFrom ? [] : view.itemIdsInZone(placeId)) {
    if (metIds.has(itemId) || view.quantity(itemId, placeId) === 0) continue;
    lists[colleagueCountOf(tally, itemId, context) ? 'passedOver' : 'rest'].push(itemId);
  }
  return lists;
}

/** Does nothing while a code is unknown, since it may be one of the rest. */
export function withRestZeroed(tally: Tally, context: EditContext): Tally {
  if (tally.purpose !== 'count' || tally.unknownCodes.length > 0) return tally;
  const zeroes = unscannedOf(tally, context).rest.map(itemId => ({
    ...scannedAs(tally, { id: context.newId(), itemId, quantity: 0 }, 0, context),
    isRest: true,
  }));
  return { ...tally, lines: [...tally.lines, ...zeroes] };
}

export function withRestKept(tally: Tally): Tally {
  return { ...tally, lines: tally.lines.filter(line => !line.isRest) };
}
