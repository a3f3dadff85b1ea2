// A tally's purpose and places: what they start as, and what changing them does to its lines.
import type { CompanyView } from '../view/companyView';
import { zoneToCount } from './counting';
import { canList, listedLines } from './pickingLists';
import { linesWithUnits } from './quantities';
import { branchIdOf, isInUse, zonesInUse } from './shelves';
import {
  type EditContext,
  isTouched,
  type Purpose,
  scansOf,
  takesFromShelves,
  type Tally,
  type TallyLine,
  unitsOf,
} from './tally';

export type TallySettings = Partial<
  Pick<Tally, 'purpose' | 'placeId' | 'destinationId' | 'spareZoneId' | 'reason' | 'note'>
>;

export interface TallyStart extends Pick<Tally, 'placeId' | 'destinationId' | 'list'> {
  purpose: Purpose;
}

function byItem(lines: readonly TallyLine[]): Map<string, TallyLine[]> {
  const groups = new Map<string, TallyLine[]>();
  for (const line of lines) groups.set(line.itemId, [...(groups.get(line.itemId) ?? []), line]);
  return groups;
}

/** Enters what was scanned into the tally as it now is, with the times that it had. */
function withLinesCarriedOver(before: Tally, after: Tally, context: EditContext): Tally {
  const staysListed = after.list !== undefined;
  const isSameSource = before.placeId === after.placeId && takesFromShelves(after);
  const isEntered = (line: TallyLine): boolean =>
    !line.isRest &&
    (staysListed ? isTouched(line) : line.quantity > 0 || line.wanted === undefined);
  const lines = byItem(listedLines(after, context));
  for (const [itemId, entered] of byItem(before.lines.filter(isEntered))) {
    const { id, caseSize, toZoneId, fromZoneId, isSourceChosen } = entered[0]!;
    const staysOnShelf = isSameSource && isSourceChosen && fromZoneId !== after.destinationId;
    const blank = (lines.get(itemId) ?? [{ id, itemId }]).map((line, index) => ({
      ...line,
      ...(staysOnShelf && index === 0 && { fromZoneId, isSourceChosen }),
      toZoneId,
      quantity: 0,
    }));
    const now = scansOf(entered) ?? context.now;
    // Without its list, so that Put away does not cut what was scanned to what the zone holds.
    const uncapped = { ...after, list: undefined };
    const scans = { units: unitsOf(entered), caseSize };
    lines.set(itemId, [...linesWithUnits(uncapped, blank, scans, { ...context, now })]);
  }
  return { ...after, lines: [...lines.values()].flat() };
}

/** A branch with one zone is that zone, so that nobody is asked where. */
function narrowed(view: CompanyView, placeId: string | undefined): string | undefined {
  const zones = view.branch(placeId ?? '') ? zonesInUse(view, placeId!) : [];
  return zones.length === 1 ? zones[0]!.id : placeId;
}

/** No scan is lost. Only what was never scanned goes: a list's unpicked lines, and a count's rest. */
export function withSettings(tally: Tally, settings: TallySettings, context: EditContext): Tally {
  const { view } = context;
  const next = { ...tally, ...settings };
  if (next.purpose !== tally.purpose) {
    Object.assign(next, { reason: settings.reason, walksBranch: undefined, nextZoneId: undefined });
  }
  if (!takesFromShelves(next)) next.placeId = narrowed(view, next.placeId);
  const isNowhere = narrowed(view, next.placeId) === narrowed(view, next.destinationId);
  if (next.purpose !== 'move' || isNowhere) next.destinationId = undefined;
  if (!canList(view, next)) next.list = undefined;

  const isSameShelf = next.purpose === tally.purpose && next.placeId === tally.placeId;
  if (!isSameShelf && next.leftFrom) next.leftFrom = { ...next.leftFrom, counted: [] };
  const isSame =
    isSameShelf && next.destinationId === tally.destinationId && next.list === tally.list;
  return isSame ? next : withLinesCarriedOver(tally, next, context);
}

/** The company's only branch, or the one where this device last worked. */
function usualBranchId(view: CompanyView): string | undefined {
  const branches = view
    .branches()
    .filter(branch => isInUse(branch) && zonesInUse(view, branch.id).length > 0);
  const usual =
    branches.length === 1
      ? branches[0]
      : branches.find(({ id }) => id === view.recents.lastBranchId);
  return usual?.id;
}

/** The zone of the branch that took its last delivery, here or as far as the recent log shows. */
function receivingZoneId(view: CompanyView, branchId: string): string | undefined {
  const logged = view
    .activity({ branchId, type: 'adjustment' })
    .flatMap(entry =>
      entry.type === 'adjustment' && entry.after.tallyId && entry.after.reason === 'received'
        ? entry.after.zoneId
        : [],
    );
  return [...(view.recents.receivingZoneIds ?? []), ...logged].find(
    id => isInUse(view.zone(id)) && branchIdOf(view, id) === branchId,
  );
}

/** A new tally. Given a branch, a delivery goes where its last one went, and a count walks it. */
export function startedTally(start: TallyStart, context: EditContext): Tally {
  const { view, newId } = context;
  const { purpose, destinationId, list } = start;
  const walksBranch = purpose === 'count' && view.branch(start.placeId ?? '') !== undefined;
  let placeId = start.placeId ?? usualBranchId(view);
  if (placeId && view.branch(placeId)) {
    if (purpose === 'receive') placeId = receivingZoneId(view, placeId) ?? placeId;
    if (walksBranch) placeId = zoneToCount(view, placeId) ?? placeId;
  }
  const blank = { id: newId(), purpose, list, walksBranch, lines: [], unknownCodes: [] };
  return withSettings(blank, { placeId, destinationId }, context);
}

/** The same move as a list of all that its zone holds, bound for that zone's branch. */
export function asPutAway(tally: Tally, context: EditContext): Tally {
  const destinationId = branchIdOf(context.view, tally.placeId);
  return withLinesCarriedOver(tally, { ...tally, destinationId, list: 'putAway' }, context);
}
