import { lastShelf, ownShelf, type Shortage } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';

/** What one branch has of an item. */
export interface ItemBranch {
  id: string;
  name: string;
  archived: boolean;
  quantity: number;
  pending: boolean;
  minimum?: number;
  shortage: Shortage | null;
  shelfIds: string[];
}

/** The zones that hold the item and its own shelf, or in a branch that has run out, its last. */
export function shelfIdsOf(view: CompanyView, itemId: string, branchId: string): string[] {
  const levels = view.levelsOfItem(itemId);
  const holds = levels.some(level => level.branchId === branchId && level.quantity > 0);
  const kept = (holds ? ownShelf : lastShelf)(view, levels, branchId);
  return levels
    .filter(level => level.branchId === branchId && (level.quantity > 0 || level === kept))
    .map(level => level.zoneId);
}

/** The branches that deal in the item. `firstId` leads, or else the one where this device last worked. */
export function branchesOf(view: CompanyView, itemId: string, firstId?: string): ItemBranch[] {
  const stocks = view.byBranch.stockOf(itemId);
  const pending = view
    .levelsOfItem(itemId)
    .filter(({ zoneId }) => view.isLevelPending(itemId, zoneId));
  const isFirst = ({ id }: ItemBranch): number =>
    Number(id === (firstId ?? view.recents.lastBranchId));
  return view
    .branches()
    .flatMap(({ id, name, archived }): ItemBranch[] => {
      const { quantity = 0, isCarried = false } = stocks.get(id) ?? {};
      const minimum = view.item(itemId)?.minimums[id];
      const isListed = quantity > 0 || (!archived && (isCarried || minimum !== undefined));
      if (!isListed) return [];
      return [
        {
          id,
          name,
          archived,
          quantity,
          minimum,
          pending: pending.some(level => level.branchId === id),
          shortage: view.byBranch.shortageOf(itemId, id),
          shelfIds: shelfIdsOf(view, itemId, id),
        },
      ];
    })
    .sort((a, b) => isFirst(b) - isFirst(a));
}
