import {
  type BranchStock,
  hasCarried,
  type Shortage,
  shortageOf,
  stockByBranch,
  type StockLevel,
} from '@mbi/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { isInUse } from '../tally/shelves';
import type { ItemSearch } from './itemSearch';
import type { ItemScope } from './nameTable';
import type { Replay } from './replay';

/**
 * What branches have of items, and what they are short of, with the waiting changes. It lasts as
 * long as its CompanyView, and gives the same object each time that it is asked the same.
 */
export class BranchStockView {
  /** Each item that a waiting change touches, with the levels that it changed. */
  private readonly pending = new Map<string, StockLevel[]>();

  constructor(
    private readonly replay: Replay,
    private readonly search: ItemSearch,
  ) {
    const { items, levels } = replay.draft;
    for (const itemId of items.keys()) this.pending.set(itemId, []);
    for (const level of levels.values()) {
      if (!this.pending.get(level.itemId)?.push(level)) this.pending.set(level.itemId, [level]);
    }
  }

  /** By branch id, for the branches where the item has a level or a minimum. See `shortageOf`. */
  readonly stockOf = weakMapMemoize((itemId: string): ReadonlyMap<string, BranchStock> => {
    const { confirmed, draft } = this.replay;
    const zoneIds = new Set([
      ...confirmed.levelsOf(itemId).map(([zoneId]) => zoneId),
      ...(this.pending.get(itemId) ?? []).map(level => level.zoneId),
    ]);
    const levels = [...zoneIds].flatMap(zoneId => draft.level(itemId, zoneId) ?? []);
    const shares = levels.map(level => ({ ...level, isCarried: hasCarried(level) }));
    return stockByBranch(draft.item(itemId)?.minimums ?? {}, shares);
  });

  /** An archived item or branch needs no restocking. */
  shortageOf(itemId: string, branchId: string): Shortage | null {
    const { draft } = this.replay;
    if (!isInUse(draft.item(itemId)) || !isInUse(draft.branch(branchId))) return null;
    const stock = this.stockOf(itemId).get(branchId);
    return stock ? shortageOf(stock) : null;
  }

  readonly shortageCounts = weakMapMemoize((branchId: string): Record<Shortage, number> => {
    const counts = { out: 0, low: 0 };
    this.shortagesIn(branchId).forEach(shortage => counts[shortage]++);
    return counts;
  });

  /** The items that the branch is out of, and those at or below their minimum, each by name. */
  readonly runningLow = weakMapMemoize(
    (branchId: string, query: string = ''): Record<Shortage, readonly string[]> => {
      const shortages = this.shortagesIn(branchId);
      const lists: Record<Shortage, string[]> = { out: [], low: [] };
      for (const id of this.search.findAmong(shortages, query)) lists[shortages.get(id)!].push(id);
      return lists;
    },
  );

  /** The matches that the branch holds, is short of, or has a waiting movement of. */
  itemIdsIn(branchId: string, query = '', scope: ItemScope = 'active'): readonly string[] {
    const { confirmed, draft } = this.replay;
    const itemIds = confirmed.itemIdsInBranch(branchId);
    const added: string[] = [];
    for (const [itemId, levels] of this.pending) {
      if (itemIds.has(itemId)) continue;
      const isMoved = levels.some(level => level.branchId === branchId);
      if (isMoved || (draft.items.has(itemId) && this.shortageOf(itemId, branchId))) {
        added.push(itemId);
      }
    }
    return this.search.narrow(this.search.find(query, scope), itemIds, added);
  }

  /** By item id. */
  private readonly shortagesIn = weakMapMemoize((branchId: string): Map<string, Shortage> => {
    const { confirmed, draft } = this.replay;
    if (!isInUse(draft.branch(branchId))) return new Map();
    const shortages = confirmed.shortagesIn(branchId);
    for (const [itemId, levels] of this.pending) {
      if (!draft.items.has(itemId) && levels.every(level => level.branchId !== branchId)) continue;
      const shortage = this.shortageOf(itemId, branchId);
      if (shortage) shortages.set(itemId, shortage);
      else shortages.delete(itemId);
    }
    return shortages;
  });
}
