import type { Shortage } from '@mbi/domain';

import { type ItemRow, shortagesIn, stockedZoneIdsIn } from '../company/itemRow';
import type { RowAddress, RowIndex } from './rowIndex';

// These hold only small numbers for a row. A text for each would lengthen every full pause of the
// garbage collector.

/** The rows of the items that each zone holds some of. */
export class ZoneContents implements RowIndex {
  readonly addresses = new Map<string, Set<RowAddress>>();

  update(address: RowAddress, before: ItemRow | undefined, after: ItemRow): void {
    // After a restore, a level may be gone altogether.
    if (before) stockedZoneIdsIn(before).forEach(id => this.addresses.get(id)?.delete(address));
    stockedZoneIdsIn(after).forEach(zoneId => {
      let held = this.addresses.get(zoneId);
      if (!held) this.addresses.set(zoneId, (held = new Set()));
      held.add(address);
    });
  }
}

/** The rows of the items that each branch is short of. */
export class ShortageIndex implements RowIndex {
  readonly byBranch = new Map<string, Map<RowAddress, Shortage>>();

  update(address: RowAddress, before: ItemRow | undefined, after: ItemRow): void {
    if (before) shortagesIn(before).forEach(([id]) => this.byBranch.get(id)?.delete(address));
    for (const [branchId, shortage] of shortagesIn(after)) {
      let short = this.byBranch.get(branchId);
      if (!short) this.byBranch.set(branchId, (short = new Map()));
      short.set(address, shortage);
    }
  }
}

/** FNV-1a, cut to what every engine holds without an allocation. */
function hashOf(key: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < key.length; at++) hash = Math.imul(hash ^ key.charCodeAt(at), 0x01000193);
  return hash >>> 4;
}

/** Rows by the hash of a key. One whose hash is taken goes under the next number that is free. */
export class KeyIndex implements RowIndex {
  private readonly addresses = new Map<number, RowAddress>();

  constructor(private readonly keysIn: (row: ItemRow) => string[]) {}

  /** A former key is left in place, since `find` checks each row. */
  update(address: RowAddress, _before: ItemRow | undefined, after: ItemRow): void {
    this.keysIn(after).forEach(key => {
      let slot = hashOf(key);
      while ((this.addresses.get(slot) ?? address) !== address) slot++;
      this.addresses.set(slot, address);
    });
  }

  find(key: string, rowAt: (address: RowAddress) => ItemRow): ItemRow | undefined {
    for (let slot = hashOf(key); this.addresses.has(slot); slot++) {
      const row = rowAt(this.addresses.get(slot)!);
      if (this.keysIn(row).includes(key)) return row;
    }
    return undefined;
  }
}
