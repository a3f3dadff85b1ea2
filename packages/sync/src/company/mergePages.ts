import {
  type ActivityEntry,
  entryAsSeenBy,
  type PackedLevel,
  type PackedRecords,
  type PackedSnapshot,
  RECENT_ACTIVITY_ENTRIES,
  type Role,
  tallyIdsOf,
} from '@mbi/domain';

import { allOf, mapShards, ShardEditor, type Shards } from '../storage/shards';
import { type Confirmed, zoneShardOf } from './companyState';
import { ItemMerger } from './itemMerger';

const ENTRIES_PER_SHARD = 16;
const positionOf = (records: readonly { id: string }[], id: string): number =>
  records.findIndex(record => record.id === id);

function addRecords(merger: ItemMerger, { items, zoneIds, levels }: PackedRecords): void {
  const levelsOfItems = items.map((): PackedLevel[] => []);
  levels.forEach(wire => {
    const zoneId = zoneIds[wire[1]];
    if (!zoneId) return;
    const level = [zoneId, ...wire.slice(2)] as unknown as PackedLevel;
    if (typeof wire[0] === 'string') merger.addLevel(wire[0], level);
    else levelsOfItems[wire[0]]?.push(level);
  });
  items.forEach((item, index) => merger.addItem(item, levelsOfItems[index]!));
}

/** By the last page that each has taken in. */
const mergers = new WeakMap<PackedSnapshot, ItemMerger>();

/** Goes on from `prepareMerge`, or starts afresh after a restart or a failed write. */
function mergerThrough(held: Confirmed, pages: readonly PackedSnapshot[]): ItemMerger {
  const previous = pages.at(-2);
  const prepared = previous && mergers.get(previous);
  if (previous) mergers.delete(previous);
  const merger = prepared ?? new ItemMerger(held);
  for (const { packed } of prepared ? pages.slice(-1) : pages) addRecords(merger, packed);
  return merger;
}

/** Does the latest page's share of `mergePages`, while the next is on its way. */
export function prepareMerge(held: Confirmed, pages: readonly PackedSnapshot[]): void {
  mergers.set(pages.at(-1)!, mergerThrough(held, pages));
}

function mergeActivity(
  activity: Shards<ActivityEntry>,
  arrived: readonly ActivityEntry[],
  role: Role,
): Shards<ActivityEntry> {
  const editor = new ShardEditor(activity, positionOf);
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
export function mergePages(held: Confirmed, pages: readonly PackedSnapshot[]): Confirmed {
  const last = pages.at(-1)!;
  const zones = new ShardEditor(held.zones, positionOf);
  for (const zone of pages.flatMap(page => page.zones)) {
    zones.edit(zoneShardOf(zone.id), zone.id, () => zone);
  }
  const branches = [...held.branches, ...pages.flatMap(page => page.branches)];
  const names = pages.flatMap(page => page.people).map(({ id, name }) => [id, name]);
  const entries = pages.flatMap(page => page.activity);
  const allZones = zones.result();
  const activity = mergeActivity(held.activity, entries, last.role);
  const totals = new Map([...held.tallyTotals, ...last.tallies].map(each => [each.id, each]));
  const named = totals.size > 0 ? tallyIdsOf(allOf(activity)) : [];
  return {
    cursor: last.cursor,
    company: unlessSame(held.company, last.company),
    role: last.role,
    people: unlessSame(held.people, { ...held.people, ...Object.fromEntries(names) }),
    branches:
      branches.length === held.branches.length
        ? held.branches
        : [...new Map(branches.map(branch => [branch.id, branch])).values()],
    zones: allZones,
    ...mergerThrough(held, pages).result(allZones),
    activity,
    tallyTotals: unlessSame(
      held.tallyTotals,
      named.flatMap(id => totals.get(id) ?? []),
    ),
  };
}
