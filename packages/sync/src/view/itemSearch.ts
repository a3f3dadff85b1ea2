import { type Books, type Item, readBarcode, searchWords } from '@mbi/domain';

import { type NameLine, nameLineOf, withLines, withoutLines } from '../company/nameList';
import { type ItemScope, NameTable, type Places, tablesOf } from './nameTable';
import type { Replay } from './replay';

const MOST_RESULTS_KEPT = 16;
/** Looking an item up and sorting it costs about as much as passing this many in a scan. */
const SCANNED_PER_LOOKUP = 60;

const joined = (lists: (readonly string[])[]): string[] => ([] as string[]).concat(...lists);

const areSame = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((part, at) => part === b[at]);

function withEveryWord(table: NameTable, words: readonly string[], among?: Places): Places {
  return words.reduce((places, word) => table.containing(word, places), among);
}

/** A whole barcode matches in any form. */
function orWithBarcode(table: NameTable, places: Places, query: string): Places {
  const barcode = readBarcode(query);
  if (!barcode.valid || !places) return places;
  return [...new Set(places.concat(table.containing(barcode.key, undefined)))].sort(
    (a, b) => a - b,
  );
}

/**
 * Finds items among the confirmed and the pending, in natural order of name. Every word must appear
 * in the name, SKU or barcode.
 */
export class ItemSearch {
  private readonly lines = new WeakMap<Item, NameLine>();
  private listed: { from: readonly unknown[]; tables: NameTable[] } | undefined;
  private few: { from: readonly unknown[]; table: NameTable } | undefined;
  private latest: { words: string[]; places: Places[] } | undefined;
  private readonly results = new Map<string, readonly string[]>();

  constructor(private readonly replay: Replay) {}

  /** The same array until an item is created or edited, however much stock moves. */
  find(query: string, scope: ItemScope, limit = Infinity): readonly string[] {
    const tables = this.tables();
    const key = `${scope}/${limit} ${query}`;
    let ids = this.results.get(key);
    if (!ids) {
      ids = this.scan(tables, query, scope, limit);
      if (this.results.size >= MOST_RESULTS_KEPT) this.forgetSearches();
      this.results.set(key, ids);
    }
    return ids;
  }

  findAmong(itemIds: ReadonlySet<string>, query: string): readonly string[] {
    const shards = Object.values(this.replay.confirmed.records.names);
    if (itemIds.size * SCANNED_PER_LOOKUP > shards.reduce((sum, { length }) => sum + length, 0)) {
      return this.find(query, 'all').filter(id => itemIds.has(id));
    }
    const table = this.tableOf([...itemIds].sort());
    const places = withEveryWord(table, searchWords(query));
    return table.idsAt(orWithBarcode(table, places, query), 'all');
  }

  /**
   * Stops at the table that fills the limit. A query that only adds letters to the last one is
   * looked for among that one's matches, in the tables that it reached.
   */
  private scan(tables: NameTable[], query: string, scope: ItemScope, limit: number): string[] {
    const words = searchWords(query);
    const narrows = this.latest?.words.every(earlier => words.some(word => word.includes(earlier)));
    const base = narrows ? this.latest : undefined;
    const newWords = words.filter(word => !base?.words.includes(word));
    const places: Places[] = [];
    const lists: (readonly string[])[] = [];
    for (let at = 0, count = 0; at < tables.length && count < limit; at++) {
      const table = tables[at]!;
      const among = base?.places[at];
      places[at] = withEveryWord(table, among ? newWords : words, among);
      lists[at] = table.idsAt(orWithBarcode(table, places[at], query), scope);
      count += lists[at]!.length;
    }
    if (words.length > 0) this.latest = { words, places };
    const ids = joined(lists);
    return ids.length > limit ? ids.slice(0, limit) : ids;
  }

  /** The unfiltered lists stay, since screens ask for them again and again. */
  private forgetSearches(): void {
    for (const key of this.results.keys()) if (/ ./s.test(key)) this.results.delete(key);
  }

  /** Kept, since a zone on screen is listed again after every change, mostly with the same items. */
  private tableOf(itemIds: readonly string[]): NameTable {
    const from = [...this.sourcesOfNames(), ...itemIds];
    if (!this.few || !areSame(this.few.from, from)) {
      this.few = { from, table: new NameTable(this.linesOf(itemIds, this.replay.draft).sort()) };
    }
    return this.few.table;
  }

  private sourcesOfNames(): unknown[] {
    const { confirmed, draft } = this.replay;
    return [confirmed.records.names, ...draft.items.values()];
  }

  private tables(): NameTable[] {
    const { confirmed, draft } = this.replay;
    const { names } = confirmed.records;
    const from = this.sourcesOfNames();
    if (this.listed && areSame(this.listed.from, from)) return this.listed.tables;
    const pendingIds = [...draft.items.keys()];
    const unchanged = withoutLines(names, this.linesOf(pendingIds, confirmed));
    const tables = tablesOf(withLines(unchanged, this.linesOf(pendingIds, draft)));
    this.listed = { from, tables };
    this.latest = undefined;
    this.results.clear();
    return tables;
  }

  private linesOf(itemIds: readonly string[], books: Pick<Books, 'item'>): NameLine[] {
    return itemIds.flatMap(id => {
      const item = books.item(id);
      if (!item || item.deletedAt) return [];
      let line = this.lines.get(item);
      if (!line) this.lines.set(item, (line = nameLineOf(item)));
      return line;
    });
  }
}
