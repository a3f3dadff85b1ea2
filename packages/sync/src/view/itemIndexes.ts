import { barcodeKeyOf, type PackedItem, skuKeyOf } from '@mbi/domain';

import type { ItemRow } from '../company/companyState';
import type { RowIndex } from './rowIndex';

export class ZoneTotals implements RowIndex {
  readonly units = new Map<string, number>();

  update(before: ItemRow | undefined, after: ItemRow | undefined): void {
    if (before) this.add(before, -1);
    if (after) this.add(after, 1);
  }

  private add(row: ItemRow, sign: number): void {
    const { units } = this;
    // An indexed loop: this runs over every level at each start, where there is no JIT.
    for (let position = 0; position < row[1].length; position++) {
      const level = row[1][position]!;
      units.set(level[0], (units.get(level[0]) ?? 0) + sign * level[1]);
    }
  }
}

/** The items that each zone holds some of. */
export class ZoneContents implements RowIndex {
  readonly itemIds = new Map<string, Set<string>>();

  update(before: ItemRow | undefined, after: ItemRow | undefined): void {
    // After a restore, a level may be gone altogether.
    before?.[1].forEach(level => this.itemIds.get(level[0])?.delete(before[0][0]));
    after?.[1].forEach(level => {
      let held = this.itemIds.get(level[0]);
      if (!held) this.itemIds.set(level[0], (held = new Set()));
      if (level[1] > 0) held.add(after[0][0]);
    });
  }
}

class UniqueKeyIndex implements RowIndex {
  readonly items = new Map<string, PackedItem>();

  constructor(private readonly keyOf: (item: PackedItem) => string | null) {}

  update(before: ItemRow | undefined, after: ItemRow | undefined): void {
    const [was, is] = [before?.[0], after?.[0]];
    if (was === is) return;
    const oldKey = was && this.keyOf(was);
    // Another item may have taken the key in the same pull.
    if (oldKey && this.items.get(oldKey) === was) this.items.delete(oldKey);
    const newKey = is && is[7] === null && this.keyOf(is);
    if (newKey) this.items.set(newKey, is);
  }
}

export const barcodeIndex = (): UniqueKeyIndex =>
  new UniqueKeyIndex(item => item[3] && barcodeKeyOf(item[3]));

export const skuIndex = (): UniqueKeyIndex =>
  new UniqueKeyIndex(item => item[2] && skuKeyOf(item[2]));
