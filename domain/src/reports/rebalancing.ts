import { shortageIn, type Stock, type StockFigures } from './formulas';

/** One item in one branch. */
export interface Holding extends Stock {
  /** It only stores the item, so it can spare it without a history that shows no demand. */
  onlyStores: boolean;
  canReceive: boolean;
}

export interface Rebalancing<H extends Holding> {
  from: H;
  to: H;
  quantity: number;
}

/** One more lead time of demand above the reorder point, so that the branch is not low at once. */
export function targetStock(figures: StockFigures, leadTimeDays: number): number {
  return Math.ceil(figures.reorderPoint + figures.dailyDemand * leadTimeDays);
}

/** What a short branch is filled to. With a minimum it is twice that, as in the app's Refill. */
export function targetOf({ minimum, figures }: Stock, leadTimeDays: number): number {
  if (minimum !== undefined) return 2 * minimum;
  return figures ? targetStock(figures, leadTimeDays) : 0;
}

function surplusOf(
  { quantity, minimum, figures, onlyStores }: Holding,
  leadTimeDays: number,
): number {
  // At its minimum the source would be low itself, and would ask for the same units back.
  if (minimum !== undefined) return quantity - (minimum > 0 ? minimum + 1 : 0);
  if (figures) return quantity - targetStock(figures, leadTimeDays);
  return onlyStores ? quantity : 0;
}

/** Fills one item's short branches, the most urgent first, from the largest surpluses. */
export function rebalance<H extends Holding>(
  holdings: readonly H[],
  leadTimeDays: number,
): Rebalancing<H>[] {
  const donors = holdings.map(from => ({ from, spare: surplusOf(from, leadTimeDays) }));
  const short = holdings
    .filter(holding => holding.canReceive && shortageIn(holding))
    .sort((a, b) => (a.figures?.daysOfCover ?? 0) - (b.figures?.daysOfCover ?? 0));
  const transfers: Rebalancing<H>[] = [];
  for (const to of short) {
    let needed = targetOf(to, leadTimeDays) - to.quantity;
    for (const donor of donors.sort((a, b) => b.spare - a.spare)) {
      const quantity = Math.min(needed, donor.spare);
      if (quantity <= 0) break;
      transfers.push({ from: donor.from, to, quantity });
      donor.spare -= quantity;
      needed -= quantity;
    }
  }
  return transfers;
}
