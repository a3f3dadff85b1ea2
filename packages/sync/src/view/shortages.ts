import {
  type BranchStock,
  type Shortage,
  shortageOf,
  stockByBranch,
  type StockLevel,
} from '@mbi/domain';

import type { Replay } from './replay';

/** What branches have of items, and what they are short of, with the waiting changes. */
export class BranchShortages {
  /** Each item that a waiting change touches, with the levels that it changed. */
  private readonly pending = new Map<string, StockLevel[]>();

  constructor(private readonly replay: Replay) {
    const { items, levels } = replay.draft;
    for (const itemId of items.keys()) this.pending.set(itemId, []);
    for (const level of levels.values()) {
      if (!this.pending.get(level.itemId)?.push(level)) this.pending.set(level.itemId, [level]);
    }
  }

  stockOf(itemId: string): Map<string, BranchStock> {
    const { confirmed, draft } = this.replay;
    const zoneIds = new Set([
      ...confirmed.levelsOf(itemId).map(([zoneId]) => zoneId),
      ...(this.pending.get(itemId) ?? []).map(level => level.zoneId),
    ]);
    const levels = [...zoneIds].flatMap(zoneId => draft.level(itemId, zoneId) ?? []);
    return stockByBranch(draft.item(itemId)?.minimums ?? {}, levels);
  }

  /** By item id. An archived item or branch needs no restocking. */
  in(branchId: string): Map<string, Shortage> {
    const { confirmed, draft } = this.replay;
    const branch = draft.branch(branchId);
    if (!branch || branch.archived || branch.deletedAt) return new Map();
    const shortages = confirmed.shortagesIn(branchId);
    for (const [itemId, levels] of this.pending) {
      if (!draft.items.has(itemId) && levels.every(level => level.branchId !== branchId)) continue;
      const item = draft.item(itemId);
      const stock = item && !item.archived && !item.deletedAt && this.stockOf(itemId).get(branchId);
      const shortage = stock && shortageOf(stock);
      if (shortage) shortages.set(itemId, shortage);
      else shortages.delete(itemId);
    }
    return shortages;
  }
}
