import { type Item, readBarcode, searchWords } from '@mbi/domain';

import type { Replay } from './replay';
import { matcherFor, mergedInOrder, type SearchEntry, searchEntryOf } from './searchIndex';

export type ItemScope = 'active' | 'archived' | 'all';

const MOST_RESULTS_KEPT = 16;
/** Looking an item up and sorting it costs about as much as passing this many in a scan. */
const SCANNED_PER_LOOKUP = 20;

/** Finds items among the confirmed and the pending, in natural order of name. */
export class ItemSearch {
  private readonly pendingEntries = new WeakMap<Item, SearchEntry>();
  private ordered: { from: readonly unknown[]; entries: readonly SearchEntry[] } | undefined;
  private latest: { words: string[]; entries: readonly SearchEntry[] } | undefined;
  private readonly results = new Map<string, readonly string[]>();

  constructor(private readonly replay: Replay) {}

  /** The same array until an item is created or edited, however much stock moves. */
  find(query: string, scope: ItemScope): readonly string[] {
    const entries = this.entries();
    const key = `${scope} ${query}`;
    let ids = this.results.get(key);
    if (!ids) {
      ids = idsIn(scope, this.matching(entries, query));
      if (this.results.size >= MOST_RESULTS_KEPT) this.forgetSearches();
      this.results.set(key, ids);
    }
    return ids;
  }

  findAmong(itemIds: ReadonlySet<string>, query: string): readonly string[] {
    const matches = matcherFor(query);
    const all = this.entries();
    const entries =
      itemIds.size * SCANNED_PER_LOOKUP < all.length
        ? mergedInOrder(
            [],
            [...itemIds].flatMap(id => this.entryIfAny(id)),
          )
        : all.filter(({ id }) => itemIds.has(id));
    return entries.filter(({ text }) => matches(text)).map(({ id }) => id);
  }

  private entryIfAny(id: string): SearchEntry | [] {
    const pending = this.replay.draft.items.get(id);
    if (!pending) return this.replay.confirmed.searchEntry(id) ?? [];
    return pending.deletedAt ? [] : this.entryOf(pending);
  }

  /** A query that only adds letters to the last one is looked for among that one's matches. */
  private matching(entries: readonly SearchEntry[], query: string): readonly SearchEntry[] {
    const words = searchWords(query);
    if (words.length === 0) return entries;
    const { latest } = this;
    const narrows =
      latest?.words.every(earlier => words.some(word => word.includes(earlier))) &&
      !readBarcode(query).valid;
    const matches = matcherFor(query);
    const found = (narrows ? latest!.entries : entries).filter(({ text }) => matches(text));
    this.latest = { words, entries: found };
    return found;
  }

  /** The whole lists stay, since screens ask for them again and again. */
  private forgetSearches(): void {
    for (const key of this.results.keys()) if (/ ./s.test(key)) this.results.delete(key);
  }

  private entries(): readonly SearchEntry[] {
    const confirmed = this.replay.confirmed.searchEntries();
    const pending = this.replay.draft.items;
    const from = [confirmed, ...pending.values()];
    const { ordered } = this;
    if (
      ordered?.from.length === from.length &&
      from.every((part, at) => part === ordered.from[at])
    ) {
      return ordered.entries;
    }
    const unchanged = pending.size > 0 ? confirmed.filter(({ id }) => !pending.has(id)) : confirmed;
    const changed = [...pending.values()].filter(item => !item.deletedAt);
    const entries = mergedInOrder(
      unchanged,
      changed.map(item => this.entryOf(item)),
    );
    this.ordered = { from, entries };
    this.latest = undefined;
    this.results.clear();
    return entries;
  }

  private entryOf(item: Item): SearchEntry {
    let entry = this.pendingEntries.get(item);
    if (!entry) this.pendingEntries.set(item, (entry = searchEntryOf(item)));
    return entry;
  }
}

function idsIn(scope: ItemScope, entries: readonly SearchEntry[]): string[] {
  const leftOut = scope === 'all' ? undefined : scope === 'active';
  const ids: string[] = [];
  for (let position = 0; position < entries.length; position++) {
    const entry = entries[position]!;
    if (entry.archived !== leftOut) ids.push(entry.id);
  }
  return ids;
}
