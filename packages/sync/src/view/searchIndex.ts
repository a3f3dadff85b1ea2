import {
  barcodeKeyOf,
  fold,
  hasEveryWord,
  type Item,
  naturalKey,
  readBarcode,
  searchWords,
} from '@mbi/domain';

import type { ItemRow } from '../company/companyState';
import type { RowIndex } from './rowIndex';

const MOST_COPIES_PER_ENTRY = 32;

export interface SearchEntry {
  id: string;
  sortKey: string;
  text: string;
  archived: boolean;
}

type Searchable = Pick<Item, 'id' | 'name' | 'sku' | 'barcode' | 'archived'>;

export function searchEntryOf({ id, name, sku, barcode, archived }: Searchable): SearchEntry {
  const folded = fold(name);
  const barcodeForms =
    barcode?.length === 8 ? `${barcode}\n${barcodeKeyOf(barcode)}` : `0${barcode ?? ''}`;
  // Joined, not concatenated: engines search a flat string several times faster than a rope.
  const text = [folded, sku && fold(sku), barcode && barcodeForms].join('\n');
  return { id, sortKey: naturalKey(folded), text, archived };
}

function compare(a: SearchEntry, b: SearchEntry): number {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** `sorted` with `added` put in their places, at the cost of one binary search each. */
export function mergedInOrder(
  sorted: readonly SearchEntry[],
  added: SearchEntry[],
): readonly SearchEntry[] {
  if (added.length === 0) return sorted;
  const merged: SearchEntry[] = [];
  let copied = 0;
  for (const entry of added.sort(compare)) {
    let [low, high] = [copied, sorted.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compare(sorted[middle]!, entry) < 0) low = middle + 1;
      else high = middle;
    }
    while (copied < low) merged.push(sorted[copied++]!);
    merged.push(entry);
  }
  return merged.concat(sorted.slice(copied));
}

/** Every word must appear in the name, SKU or barcode. A whole barcode matches in any form. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = searchWords(query);
  const barcode = readBarcode(query);
  if (barcode.valid) return text => hasEveryWord(text, words) || text.includes(barcode.key);
  const [word = ''] = words;
  return words.length > 1 ? text => hasEveryWord(text, words) : text => text.includes(word);
}

/** The confirmed items in natural order of name, ready to be scanned for a query. */
export class SearchIndex implements RowIndex {
  readonly byId = new Map<string, SearchEntry>();
  private sorted: readonly SearchEntry[] = [];
  private readonly added = new Map<string, SearchEntry>();
  private readonly outdatedIds = new Set<string>();

  update(before: ItemRow | undefined, after: ItemRow | undefined): void {
    if (before?.[0] === after?.[0]) return;
    if (before) {
      this.outdatedIds.add(before[0][0]);
      this.added.delete(before[0][0]);
      this.byId.delete(before[0][0]);
    }
    if (!after) return;
    const { 0: id, 1: name, 2: sku, 3: barcode, 5: archived, 7: deletedAtMs } = after[0];
    if (deletedAtMs !== null) return;
    const entry = searchEntryOf({ id, name, sku, barcode, archived: archived === 1 });
    this.added.set(id, entry);
    this.byId.set(id, entry);
  }

  /** Each merge copies the whole list, so a long list waits until more is to be put in it. */
  sortSome(): void {
    if (this.added.size * MOST_COPIES_PER_ENTRY >= this.sorted.length) this.entries();
  }

  entries(): readonly SearchEntry[] {
    const { outdatedIds, added } = this;
    if (outdatedIds.size > 0) this.sorted = this.sorted.filter(({ id }) => !outdatedIds.has(id));
    this.sorted = mergedInOrder(this.sorted, [...added.values()]);
    outdatedIds.clear();
    added.clear();
    return this.sorted;
  }
}
