import type { Item } from '@mbi/domain';

import type { Replay } from './replay';
import { matcherFor, mergedInOrder, type SearchEntry, searchEntryOf } from './searchIndex';

export type ItemScope = 'active' | 'archived' | 'all';

/** Finds items among the confirmed and the pending, in natural order of name. */
export class ItemSearch {
  private readonly pendingEntries = new WeakMap<Item, SearchEntry>();
  private ordered: { from: readonly unknown[]; entries: readonly SearchEntry[] } | undefined;
  private readonly results = new Map<string, readonly string[]>();

  constructor(private readonly replay: Replay) {}

  /** The same array until an item is created or edited, however much stock moves. */
  find(query: string, scope: ItemScope): readonly string[] {
    const entries = this.entries();
    const key = `${scope} ${query}`;
    let ids = this.results.get(key);
    if (!ids) {
      const leftOut = scope === 'all' ? undefined : scope === 'active';
      const matches = matcherFor(query);
      ids = idsWhere(entries, entry => entry.archived !== leftOut && matches(entry.text));
      if (this.results.size >= 16) this.results.clear();
      this.results.set(key, ids);
    }
    return ids;
  }

  findAmong(itemIds: ReadonlySet<string>, query: string): readonly string[] {
    const matches = matcherFor(query);
    return idsWhere(this.entries(), entry => itemIds.has(entry.id) && matches(entry.text));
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
    this.results.clear();
    return entries;
  }

  private entryOf(item: Item): SearchEntry {
    let entry = this.pendingEntries.get(item);
    if (!entry) this.pendingEntries.set(item, (entry = searchEntryOf(item)));
    return entry;
  }
}

function idsWhere(
  entries: readonly SearchEntry[],
  isWanted: (entry: SearchEntry) => boolean,
): string[] {
  const ids: string[] = [];
  for (let position = 0; position < entries.length; position++) {
    const entry = entries[position]!;
    if (isWanted(entry)) ids.push(entry.id);
  }
  return ids;
}
