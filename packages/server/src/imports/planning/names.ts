import type { Item } from '@mbi/domain';

import { quote } from '../reading/cells';
import type { Entry } from '../reading/entries';
import type { Attempt } from './attempt';
import { codeKeyOf } from './catalogue';
import { severalCalled } from './matching';

const CODES = ['barcode', 'sku'] as const;
const SEVERAL = Symbol('several codes');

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

  add(entry: Entry): void {
    const name = entry.values.name?.toLowerCase();
    for (const code of CODES) {
      const key = codeKeyOf(code, entry.values);
      if (!name || !key) continue;
      if (!this.firstEntries[code].has(key)) this.firstEntries[code].set(key, entry);
      const keys = this.keysByName[code];
      keys.set(name, (keys.get(name) ?? key) === key ? key : SEVERAL);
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
  nameFor(attempt: Attempt, entry: Entry): string | null {
    let { name } = entry.values;
    for (const code of CODES) {
      const first = this.firstEntries[code].get(codeKeyOf(code, entry.values));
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
