import { shortageOf, type StockFigures } from './formulas';

/** One item in one branch. */
export interface Holding {
  quantity: number;
  figures: StockFigures | null;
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

function surplusOf({ quantity, figures, onlyStores }: Holding, leadTimeDays: number): number {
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
    .filter(({ quantity, figures, canReceive }) => canReceive && shortageOf(quantity, figures))
    .sort((a, b) => (a.figures?.daysOfCover ?? 0) - (b.figures?.daysOfCover ?? 0));
  const transfers: Rebalancing<H>[] = [];
  for (const to of short) {
    let needed = to.figures ? targetStock(to.figures, leadTimeDays) - to.quantity : 0;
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
