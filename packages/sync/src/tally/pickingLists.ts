// Put away and Refill: a move whose lines are listed before they are picked.
import type { Branch } from '@mbi/domain';

import type { CompanyView } from '../view/companyView';
import { isInUse, shareOut, sourcesOf, stepsIn, zonesInUse } from './shelves';
import type { EditContext, Tally, TallyLine } from './tally';

function lowItemIds(view: CompanyView, branchId: string): string[] {
  const { out, low } = view.byBranch.runningLow(branchId);
  return [...out, ...low];
}

/** What a branch holds of the item above its own minimum. */
function spareIn(view: CompanyView, branchId: string, itemId: string): number {
  const stock = view.byBranch.stockOf(itemId).get(branchId);
  return stock ? stock.quantity - (stock.minimum ?? 0) : 0;
}

const otherBranches = (view: CompanyView, branchId: string): Branch[] =>
  view.branches().filter(branch => branch.id !== branchId && isInUse(branch));

/** Whether any other branch can spare something that this one is short of. */
export function canBeRefilled(view: CompanyView, branchId: string): boolean {
  const others = zonesInUse(view, branchId).length > 0 ? otherBranches(view, branchId) : [];
  const isSpare = (itemId: string): boolean =>
    others.some(({ id }) => spareIn(view, id, itemId) > 0);
  return others.length > 0 && lowItemIds(view, branchId).some(isSpare);
}

/** The branch that can refill most of what this one is short of: a warehouse, if any can. */
export function refillSourceId(view: CompanyView, branchId: string): string | undefined {
  const itemIds = lowItemIds(view, branchId);
  const rank = ({ kind }: Branch): number => Number(kind === 'warehouse');
  return otherBranches(view, branchId)
    .map(branch => ({
      branch,
      covered: itemIds.filter(itemId => spareIn(view, branch.id, itemId) > 0).length,
    }))
    .filter(({ covered }) => covered > 0)
    .sort((a, b) => rank(b.branch) - rank(a.branch) || b.covered - a.covered)[0]?.branch.id;
}

/** Up to twice the minimum, from what the source can spare. Without a minimum the line is blank. */
function refillLines(tally: Tally, { view, newId }: EditContext): TallyLine[] {
  const { placeId = '', destinationId = '' } = tally;
  return lowItemIds(view, destinationId).flatMap(itemId => {
    const spare = spareIn(view, placeId, itemId);
    if (spare <= 0 || sourcesOf(view, tally, itemId).length === 0) return [];
    const { quantity, minimum } = view.byBranch.stockOf(itemId).get(destinationId)!;
    const shares = new Map<string, number>();
    shareOut(view, tally, itemId, minimum ? Math.min(spare, 2 * minimum - quantity) : 1, shares);
    return [...shares].map(([fromZoneId, share]) => ({
      id: newId(),
      itemId,
      fromZoneId,
      wanted: minimum ? share : 0,
      quantity: 0,
    }));
  });
}

function putAwayLines({ placeId = '' }: Tally, { view, newId }: EditContext): TallyLine[] {
  return view.itemIdsInZone(placeId).flatMap(itemId => {
    const quantity = view.quantity(itemId, placeId);
    return quantity > 0 ? { id: newId(), itemId, wanted: quantity, quantity } : [];
  });
}

/** Whether the tally's places suit its list: Put away empties a zone, and Refill joins two branches. */
export function canList(
  view: CompanyView,
  { purpose, list, placeId, destinationId }: Tally,
): boolean {
  if (purpose !== 'move') return false;
  if (list === 'putAway') return view.zone(placeId ?? '') !== undefined;
  return [placeId, destinationId].every(id => view.branch(id ?? ''));
}

export function listedLines(tally: Tally, context: EditContext): TallyLine[] {
  if (!tally.list) return [];
  return tally.list === 'putAway' ? putAwayLines(tally, context) : refillLines(tally, context);
}

/** The first line of a refill, in walking order, of which nothing is picked yet. */
export function nextLineToPick(view: CompanyView, tally: Tally): TallyLine | undefined {
  if (tally.list !== 'refill') return undefined;
  const steps = stepsIn(view, tally.placeId);
  const stepOf = (line?: TallyLine): number => steps.get(line?.fromZoneId) ?? Infinity;
  let next: TallyLine | undefined;
  for (const line of tally.lines)
    if (line.quantity === 0 && stepOf(line) < stepOf(next)) next = line;
  return next;
}
