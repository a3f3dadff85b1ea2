import { idOfRow, type ItemRow, levelsIn } from '../company/itemRow';
import type { RowIndex } from './rowIndex';

/** The items that each zone holds some of. */
export class ZoneContents implements RowIndex {
  readonly itemIds = new Map<string, Set<string>>();

  update(before: ItemRow | undefined, after: ItemRow): void {
    const itemId = idOfRow(after);
    // After a restore, a level may be gone altogether.
    if (before) levelsIn(before).forEach(level => this.itemIds.get(level[0])?.delete(itemId));
    levelsIn(after).forEach(level => {
      let held = this.itemIds.get(level[0]);
      if (!held) this.itemIds.set(level[0], (held = new Set()));
      if (level[1] > 0) held.add(itemId);
    });
  }
}

export class UniqueKeyIndex implements RowIndex {
  readonly itemIds = new Map<string, string>();

  constructor(private readonly keyIn: (row: ItemRow) => string) {}

  update(before: ItemRow | undefined, after: ItemRow): void {
    const [oldKey, newKey] = [before && this.keyIn(before), this.keyIn(after)];
    if (oldKey === newKey) return;
    const itemId = idOfRow(after);
    // Another item may have taken the key in the same pull.
    if (oldKey && this.itemIds.get(oldKey) === itemId) this.itemIds.delete(oldKey);
    if (newKey) this.itemIds.set(newKey, itemId);
  }
}
