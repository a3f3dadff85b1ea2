import { barcodeKeyOf, type Item, skuKeyOf } from '@mbi/domain';

import { quote } from '../reading/cells';
import type { Entry } from '../reading/entries';
import type { Attempt } from './attempt';
import { severalCalled } from './matching';

const CODES = ['barcode', 'sku'] as const;

function keyOf(code: (typeof CODES)[number], values: Pick<Item, 'sku' | 'barcode'>): string | null {
  const value = values[code];
  return value && code + (code === 'sku' ? skuKeyOf(value) : barcodeKeyOf(value));
}

/**
 * The first name that a file gives each code, whether or not that line can be imported.
 * Otherwise a second import of the file could settle on another line, and change the item.
 */
export class NamesByCode {
  private readonly firstEntries = new Map<string | null, Entry>();
  private readonly codesByName = new Map<string, Set<string>>();

  constructor(entries: Entry[]) {
    for (const entry of entries) {
      const name = entry.values.name?.toLowerCase();
      if (!name) continue;
      for (const code of CODES) {
        const key = keyOf(code, entry.values);
        if (!key) continue;
        if (!this.firstEntries.has(key)) this.firstEntries.set(key, entry);
        const codes = this.codesByName.get(code + name) ?? new Set();
        this.codesByName.set(code + name, codes.add(key));
      }
    }
  }

  /** A name does not lead to an item with a code, if the file has that name with others too. */
  refuseGuess(attempt: Attempt, item: Item): void {
    if (!item.sku && !item.barcode) return;
    for (const code of CODES) {
      const keys = this.codesByName.get(code + item.name.toLowerCase()) ?? new Set();
      const ownKey = keyOf(code, item);
      const count = keys.size + Number(ownKey !== null && !keys.has(ownKey));
      if (count > 1) attempt.fail('name', severalCalled(item.name));
    }
  }

  /** A line with only a code takes its name from another line, even a later one. */
  nameFor(attempt: Attempt, entry: Entry): string | null {
    let { name } = entry.values;
    for (const code of CODES) {
      const first = this.firstEntries.get(keyOf(code, entry.values));
      if (!first?.values.name) continue;
      if (name && name.toLowerCase() !== first.values.name.toLowerCase()) {
        const label = code === 'sku' ? 'SKU' : code;
        attempt.fail(code, `Line ${first.line} has this ${label} for ${quote(first.values.name)}.`);
      }
      if (first.problems.length === 0) name = first.values.name;
    }
    return name;
  }
}
