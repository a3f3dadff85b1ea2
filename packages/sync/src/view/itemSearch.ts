import {
  type Books,
  type Item,
  readSearch,
  type Search,
  skuKeyOf,
  type Spellings,
} from '@mbi/domain';
import { lruMemoize } from '@reduxjs/toolkit';

import { type NameLine, nameLineOf, withLines, withoutLines } from '../company/nameList';
import { type ItemScope, NameTable, type Places, tablesOf } from './nameTable';
import type { Replay } from './replay';

const MOST_RESULTS_KEPT = 16;
/** Looking an item up and sorting it costs about as much as passing this many in a scan. */
const SCANNED_PER_LOOKUP = 60;

const joined = (lists: (readonly string[])[]): string[] => ([] as string[]).concat(...lists);

const areSame = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((part, at) => part === b[at]);

function withEveryWord(table: NameTable, words: readonly Spellings[], among?: Places): Places {
  return words.reduce((places, word) => table.containing(word, places), among);
}

/** Whether all that has `word` also has `earlier`. */
const implies = (word: Spellings, earlier: Spellings): boolean =>
  word.every(spelling => earlier.some(part => spelling.includes(part)));

/**
 * Finds items among the confirmed and the pending, exact matches first, and otherwise in natural
 * order of name. Every word must appear in the name, the SKU or a barcode.
 */
export class ItemSearch {
  private readonly lines = new WeakMap<Item, NameLine>();
  private listed: { from: readonly unknown[]; tables: NameTable[] } | undefined;
  private few: { from: readonly unknown[]; table: NameTable } | undefined;
  private latest: { words: readonly Spellings[]; places: Places[] } | undefined;
  private readonly results = new Map<string, readonly string[]>();

  constructor(private readonly replay: Replay) {}

  /** The same array until an item is created or edited, however much stock moves. */
  find(query: string, scope: ItemScope, limit = Infinity): readonly string[] {
    const tables = this.tables();
    const key = `${scope}/${limit} ${query}`;
    let ids = this.results.get(key);
    if (!ids) {
      const search = readSearch(query);
      ids = this.exactFirst(this.scan(tables, search.words, scope, limit), tables, search, scope);
      if (ids.length > limit) ids = ids.slice(0, limit);
      if (this.results.size >= MOST_RESULTS_KEPT) this.forgetSearches();
      this.results.set(key, ids);
    }
    return ids;
  }

  /** The only exact match, or else the only match. */
  onlyMatch(query: string, scope: ItemScope): string | undefined {
    const search = readSearch(query);
    if (search.words.length === 0) return undefined;
    const exact = this.exactMatches(this.tables(), search, scope);
    const ids = exact.length > 0 ? exact : this.find(query, scope, 2);
    return ids.length === 1 ? ids[0] : undefined;
  }

  /** Kept, since a branch's list is asked for again at every Save and scan, and seldom differs. */
  readonly narrow = lruMemoize(
    (found: readonly string[], itemIds: ReadonlySet<string>, moreIds: string[]) => {
      const more = new Set(moreIds);
      return found.filter(id => itemIds.has(id) || more.has(id));
    },
    // A tablet asks with and without the query.
    { maxSize: 2, equalityCheck: (a, b) => a === b || (Array.isArray(a) && areSame(a, b)) },
  );

  findAmong(
    itemIds: ReadonlySet<string> | ReadonlyMap<string, unknown>,
    query: string,
  ): readonly string[] {
    const shards = Object.values(this.replay.confirmed.records.names);
    if (itemIds.size * SCANNED_PER_LOOKUP > shards.reduce((sum, { length }) => sum + length, 0)) {
      return this.find(query, 'all').filter(id => itemIds.has(id));
    }
    const table = this.tableOf([...itemIds.keys()].sort());
    const search = readSearch(query);
    const ids = table.idsAt(withEveryWord(table, search.words), 'all');
    return this.exactFirst(ids, [table], search, 'all');
  }

  private exactMatches(tables: NameTable[], { whole, skuKey }: Search, scope: ItemScope): string[] {
    if (whole.length === 0) return [];
    const ids = joined(tables.map(table => table.idsAt(table.matchingExactly(whole), scope)));
    const hasThatSku = (id: string): boolean =>
      skuKeyOf(this.replay.draft.item(id)?.sku ?? '') === skuKey;
    const first = ids.length > 1 ? ids.find(hasThatSku) : undefined;
    return first ? [first, ...ids.filter(id => id !== first)] : ids;
  }

  private exactFirst(
    ids: readonly string[],
    tables: NameTable[],
    search: Search,
    scope: ItemScope,
  ): readonly string[] {
    const exact = new Set(this.exactMatches(tables, search, scope));
    return exact.size > 0 ? [...exact].concat(ids.filter(id => !exact.has(id))) : ids;
  }

  /**
   * Stops at the table that fills the limit. A query that only adds letters to the last one is
   * looked for among that one's matches, in the tables that it reached.
   */
  private scan(
    tables: NameTable[],
    words: readonly Spellings[],
    scope: ItemScope,
    limit: number,
  ): string[] {
    const narrows = this.latest?.words.every(earlier => words.some(word => implies(word, earlier)));
    const base = narrows ? this.latest : undefined;
    const newWords = words.filter(word => !base?.words.some(earlier => implies(earlier, word)));
    const places: Places[] = [];
    const lists: (readonly string[])[] = [];
    for (let at = 0, count = 0; at < tables.length && count < limit; at++) {
      const table = tables[at]!;
      const among = base?.places[at];
      places[at] = withEveryWord(table, among ? newWords : words, among);
      lists[at] = table.idsAt(places[at], scope);
      count += lists[at]!.length;
    }
    if (words.length > 0) this.latest = { words, places };
    return joined(lists);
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
