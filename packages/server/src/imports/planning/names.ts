import { barcodeKeyOf, type Item, skuKeyOf } from '@mbi/domain';

import { quote } from '../reading/cells';
import type { Entry, Values } from '../reading/entries';
import type { Attempt } from './attempt';
import { severalCalled } from './matching';

const CODES = ['barcode', 'sku'] as const;
const SEVERAL = Symbol('several codes');

function codeKeyOf(code: 'sku' | 'barcode', of: Pick<Item, 'sku' | 'barcode'>): string | null {
  const value = of[code];
  return value && (code === 'sku' ? skuKeyOf(value) : barcodeKeyOf(value));
}

function note(keys: Map<string, string | typeof SEVERAL>, name: string, key: string): void {
  keys.set(name, (keys.get(name) ?? key) === key ? key : SEVERAL);
}

/**
 * How a whole file pairs names with codes, whether or not each line can be imported.
 * Otherwise a second import of the file could settle on another line, and change the item.
 */
export class NamesByCode {
  private readonly firstEntries = {
    barcode: new Map<string | null, Entry>(),
    sku: new Map<string | null, Entry>(),
  };
  private readonly keysByName = {
    barcode: new Map<string, string | typeof SEVERAL>(),
    sku: new Map<string, string | typeof SEVERAL>(),
  };
  private readonly codesByName = new Map<string, string | typeof SEVERAL>();

  add(entry: Entry): void {
    const name = entry.values.name?.toLowerCase();
    const written = entry.values.sku ?? entry.values.barcode ?? entry.unreadCode;
    if (name && written) note(this.codesByName, name, written);
    for (const code of CODES) {
      const key = codeKeyOf(code, entry.values);
      if (!name || !key) continue;
      if (!this.firstEntries[code].has(key)) this.firstEntries[code].set(key, entry);
      note(this.keysByName[code], name, key);
    }
  }

  /** A name does not lead to an item with a code, if the file has that name with others too. */
  refuseGuess(attempt: Attempt, item: Item): void {
    if (!item.sku && !item.barcode) return;
    for (const code of CODES) {
      const key = this.keysByName[code].get(item.name.toLowerCase());
      if (key === SEVERAL || (key && key !== (codeKeyOf(code, item) ?? key))) {
        attempt.fail('name', severalCalled(item.name));
      }
    }
  }

  /** A line with only a code takes its name from another line, even a later one. */
  nameFor(attempt: Attempt, values: Values): string | null {
    let { name } = values;
    const hasOnlyName = !values.sku && !values.barcode;
    if (
      attempt.entry.unreadCode &&
      hasOnlyName &&
      this.codesByName.get(`${name?.toLowerCase()}`) === SEVERAL
    ) {
      attempt.fail(
        'name',
        'Other lines have this name too, and only its code could tell it apart.',
      );
    }
    for (const code of CODES) {
      const first = this.firstEntries[code].get(codeKeyOf(code, values));
      if (!first?.values.name) continue;
      if (name && name.toLowerCase() !== first.values.name.toLowerCase()) {
        const label = code === 'sku' ? 'SKU' : code;
        attempt.fail(code, `Line ${first.line} has this ${label} for ${quote(first.values.name)}.`);
      }
      if (!first.skip) name = first.values.name;
    }
    return name;
  }
}
