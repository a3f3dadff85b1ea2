import type { Item, StockLevel } from './records';

export type Shortage = 'out' | 'low';

/** One item in one branch. */
export interface BranchStock {
  quantity: number;
  /** What a manager typed. It stands in for the reorder point, and 0 means "never short". */
  minimum?: number | null;
  /** Calculated from sales, which only the server has. */
  reorderPoint?: number | null;
  /** Whether `hasCarried` holds for any of its levels there. */
  isCarried: boolean;
}

/** Whether a level shows that its branch deals in the item, even while it holds none. */
export function hasCarried(level: StockLevel): boolean {
  return level.carriedSince !== null;
}

/** The one rule for what is low or out, in the app and on the dashboard. */
export function shortageOf(stock: BranchStock): Shortage | null {
  const { quantity, minimum, reorderPoint, isCarried } = stock;
  if (minimum === 0) return null;
  if (quantity <= 0) return isCarried || minimum ? 'out' : null;
  return quantity <= (minimum ?? reorderPoint ?? 0) ? 'low' : null;
}

/** What one zone adds to its branch's stock of an item. */
export type BranchShare = Pick<BranchStock, 'quantity' | 'isCarried'> & { branchId: string };

/** An item's stock by branch id, for the branches where it has a level or a minimum. */
export function stockByBranch(
  minimums: Item['minimums'],
  shares: readonly BranchShare[],
): Map<string, BranchStock> {
  const stocks = new Map<string, BranchStock>();
  for (const branchId in minimums) {
    stocks.set(branchId, { quantity: 0, minimum: minimums[branchId], isCarried: false });
  }
  for (const { branchId, quantity, isCarried } of shares) {
    const stock = stocks.get(branchId) ?? { quantity: 0, minimum: null, isCarried: false };
    stock.quantity += quantity;
    stock.isCarried ||= isCarried;
    stocks.set(branchId, stock);
  }
  return stocks;
}
