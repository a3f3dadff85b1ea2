import {
  type ActivityEntry,
  entryAsSeenBy,
  type PackedLevel,
  type PackedSnapshot,
  RECENT_ACTIVITY_ENTRIES,
  type Role,
} from '@mbi/domain';

import { allOf, mapShards, ShardEditor, type Shards } from '../storage/shards';
import { type Confirmed, type ItemRow, itemShardOf, zoneShardOf } from './companyState';

const ENTRIES_PER_SHARD = 16;
const idOf = ({ id }: { id: string }): string => id;

function withLevel(levels: readonly PackedLevel[], level: PackedLevel): PackedLevel[] {
  const index = levels.findIndex(held => held[0] === level[0]);
  // Unlike a push, concat leaves no spare room in each of a company's many small lists.
  if (index < 0) return levels.concat([level]);
  const next = levels.slice();
  next[index] = level;
  return next;
}

function mergeItems(items: Shards<ItemRow>, pages: readonly PackedSnapshot[]): Shards<ItemRow> {
  const editor = new ShardEditor(items, row => row[0][0]);
  for (const { packed } of pages) {
    for (const item of packed.items) {
      editor.edit(itemShardOf(item[0]), item[0], row => [item, row?.[1] ?? []]);
    }
  }
  // Only after every page's items: an item that was edited arrives later than its stock.
  for (const { packed } of pages) {
    for (const wire of packed.levels) {
      const zoneId = packed.zoneIds[wire[1]];
      const itemId = typeof wire[0] === 'string' ? wire[0] : packed.items[wire[0]]?.[0];
      if (!zoneId || !itemId) continue;
      const level: PackedLevel = [zoneId, wire[2], wire[3], wire[4], wire[5]];
      editor.edit(itemShardOf(itemId), itemId, row => row && [row[0], withLevel(row[1], level)]);
    }
  }
  return editor.result();
}

function mergeActivity(
  activity: Shards<ActivityEntry>,
  arrived: readonly ActivityEntry[],
  role: Role,
): Shards<ActivityEntry> {
  const editor = new ShardEditor(activity, idOf);
  for (const entry of arrived) {
    editor.edit(Math.floor(entry.position / ENTRIES_PER_SHARD), entry.id, () => entry);
  }
  const merged = editor.result();
  const oldestKept = allOf(merged).at(-RECENT_ACTIVITY_ENTRIES)?.position ?? 0;
  return mapShards(merged, entry =>
    entry.position < oldestKept ? null : entryAsSeenBy(role, entry),
  );
}

/** Keeps the identity of a value that the server sent again unchanged, so that it is not stored. */
function unlessSame<T>(held: T, sent: T): T {
  return JSON.stringify(held) === JSON.stringify(sent) ? held : sent;
}

/** The confirmed records after a whole pull. */
export function mergePages(
  held: Confirmed,
  earlier: readonly PackedSnapshot[],
  last: PackedSnapshot,
): Confirmed {
  const pages = [...earlier, last];
  const zones = new ShardEditor(held.zones, idOf);
  for (const zone of pages.flatMap(page => page.zones)) {
    zones.edit(zoneShardOf(zone.id), zone.id, () => zone);
  }
  const branches = [...held.branches, ...pages.flatMap(page => page.branches)];
  const names = pages.flatMap(page => page.people).map(({ id, name }) => [id, name]);
  const entries = pages.flatMap(page => page.activity);
  return {
    cursor: last.cursor,
    company: unlessSame(held.company, last.company),
    role: last.role,
    people: unlessSame(held.people, { ...held.people, ...Object.fromEntries(names) }),
    branches:
      branches.length === held.branches.length
        ? held.branches
        : [...new Map(branches.map(branch => [branch.id, branch])).values()],
    zones: zones.result(),
    items: mergeItems(held.items, pages),
    activity: mergeActivity(held.activity, entries, last.role),
  };
}
