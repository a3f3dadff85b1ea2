import {
  type ActivityEntry,
  type Branch,
  type Draft,
  type EntryFilter,
  inWalkingOrder,
  isStockEntry,
  type Item,
  matchesFilter,
  RECENT_ACTIVITY_ENTRIES,
  type Role,
  sortNaturally,
  type StockLevel,
  stockLevelIdOf,
  type TallyTotals,
  totalsWith,
  unitsInBranch,
  type Unlogged,
  type Zone,
  zonePath,
} from '@mbi/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { type Banner, membershipBanner } from '../company/banners';
import type { CompanyState, Membership } from '../company/companyState';
import type { Notice } from '../company/notices';
import { type PullProgress, pullProgressOf } from '../company/pullSteps';
import { groupRejected, listsOf, type PendingOp, type RejectedGroup } from '../company/queue';
import type { Recents } from '../company/recents';
import { strandedLinesOf, type UnsentLine } from '../company/unsentLines';
import { allOf } from '../storage/shards';
import { openTallyOf, talliesOf } from '../tally/storedTallies';
import { hasContents, type Tally } from '../tally/tally';
import { BranchStockView } from './branchStockView';
import type { Undo } from './confirmedBooks';
import type { ItemSearch } from './itemSearch';
import type { ItemScope } from './nameTable';
import type { Replay } from './replay';
import { resolveCode, type ResolvedCode } from './resolveCode';

/** An entry of the log, or one that a waiting change will write. Only the former has an `id`. */
export type ShownEntry = ActivityEntry | (Unlogged & { id?: undefined });

// The confirmed zones of a branch are the same list from one view to the next.
const sortedZones = weakMapMemoize(inWalkingOrder<Zone>);

const listedOnce = weakMapMemoize(allOf<Notice>);

/**
 * What the screens show of one company: the confirmed records with the waiting changes replayed
 * over them. A new view replaces it after every change, and only the latest may be read.
 */
export class CompanyView {
  readonly companyId: string;
  readonly name: string;
  readonly role: Role;
  /** False until the first pull has finished. */
  readonly isLoaded: boolean;
  readonly membership: Membership;
  readonly isRemoved: boolean;
  readonly pullProgress: PullProgress | null;
  readonly waiting: readonly PendingOp[];
  readonly rejected: readonly PendingOp[];
  readonly recents: Recents;
  /** The one that scans go to. It may be empty. */
  readonly tally: Tally | null;

  private readonly books: Draft;
  private readonly lists = new Map<string, unknown>();

  constructor(
    identity: Pick<CompanyView, 'companyId' | 'name' | 'role'>,
    private readonly state: CompanyState,
    private readonly replay: Replay,
    private readonly search: ItemSearch,
  ) {
    ({ companyId: this.companyId, name: this.name, role: this.role } = identity);
    ({ waiting: this.waiting, rejected: this.rejected } = listsOf(state.queue));
    this.membership = state.membership;
    this.isRemoved = state.membership === 'removed';
    this.recents = state.recents;
    this.tally = openTallyOf(state);
    this.isLoaded = state.cursor !== null;
    this.pullProgress = pullProgressOf(state);
    this.books = replay.draft;
  }

  /** By id. Deleted records are found too, since history keeps their names. */
  branch(id: string): Branch | undefined {
    return this.books.branch(id);
  }

  zone(id: string): Zone | undefined {
    return this.books.zone(id);
  }

  item(id: string): Item | undefined {
    return this.books.item(id);
  }

  itemByBarcode(barcodeKey: string): Item | undefined {
    return this.books.itemByBarcode(barcodeKey);
  }

  /** What any scanned or typed text stands for. */
  resolveCode(text: string): ResolvedCode {
    return resolveCode(this.books, text);
  }

  personName(userId: string): string | undefined {
    return this.state.people[userId] || undefined;
  }

  personIds(): string[] {
    return sortNaturally(Object.keys(this.state.people), id => this.personName(id) ?? '');
  }

  /** Lists are in natural order, with archived records and without deleted ones. */
  branches(): readonly Branch[] {
    return this.listed('branches', () => {
      const confirmed = this.state.branches.filter(({ id }) => !this.books.branches.has(id));
      const live = [...confirmed, ...this.books.branches.values()].filter(b => !b.deletedAt);
      return sortNaturally(live, branch => branch.name);
    });
  }

  deletedBranches(): readonly Branch[] {
    const deleted = this.state.branches.filter(({ id }) => this.branch(id)?.deletedAt);
    return sortNaturally(deleted, branch => branch.name);
  }

  zonesOf(branchId: string): readonly Zone[] {
    if (this.books.zones.size === 0) return sortedZones(this.replay.confirmed.zonesOf(branchId));
    return this.listed(`zones ${branchId}`, () => sortedZones(this.books.zonesOf(branchId)));
  }

  zoneCount(branchId: string): number {
    return this.books.zonesOf(branchId).filter(zone => !zone.archived).length;
  }

  searchItemIds(query: string, scope: ItemScope = 'active', limit?: number): readonly string[] {
    return this.search.find(query, scope, limit);
  }

  /** The matches that a scope leaves out: those in use under Archived, and the reverse. */
  itemIdsOutOfScope(query: string, scope: ItemScope, limit?: number): readonly string[] {
    if (scope === 'all') return [];
    return this.search.find(query, scope === 'active' ? 'archived' : 'active', limit);
  }

  /** The branch that the list of items is narrowed to, for as long as it is in use. */
  get itemsBranchId(): string | undefined {
    const branch = this.branch(this.recents.itemsBranchId ?? '');
    return branch?.archived || branch?.deletedAt ? undefined : branch?.id;
  }

  /** What Enter in a search opens: the item with that code, the one exact match, or the only one. */
  itemIdForEnter(query: string, scope: ItemScope = 'active'): string | undefined {
    const resolved = this.resolveCode(query);
    return resolved.kind === 'item' ? resolved.item.id : this.search.onlyMatch(query, scope);
  }

  /** Items that the zone holds, and those whose change to zero is still waiting. */
  itemIdsInZone(zoneId: string, query = ''): readonly string[] {
    return this.listed(`held ${zoneId} ${query}`, () => {
      const itemIds = new Set(this.replay.confirmed.itemIdsIn(zoneId));
      for (const level of this.books.levels.values()) {
        if (level.zoneId === zoneId) itemIds.add(level.itemId);
      }
      return itemIds.size > 0 ? this.search.findAmong(itemIds, query) : [];
    });
  }

  /** Every zone that the item has ever been in, by path. Some may now hold zero. */
  levelsOfItem(itemId: string): readonly StockLevel[] {
    return this.listed(`levels ${itemId}`, () => {
      const zoneIds = new Set(this.replay.confirmed.levelsOf(itemId).map(([zoneId]) => zoneId));
      for (const level of this.isItemPending(itemId) ? this.books.levels.values() : []) {
        if (level.itemId === itemId) zoneIds.add(level.zoneId);
      }
      const live = [...zoneIds].filter(zoneId => !this.zone(zoneId)?.deletedAt);
      const sorted = sortNaturally(live, zoneId => zonePath(this, zoneId));
      return sorted.flatMap(zoneId => this.books.level(itemId, zoneId) ?? []);
    });
  }

  /** Stock branch by branch: an item's, a branch's items, and Running low. */
  get byBranch(): BranchStockView {
    return this.listed('by branch', () => new BranchStockView(this.replay, this.search));
  }

  level(itemId: string, zoneId: string): StockLevel | undefined {
    return this.books.level(itemId, zoneId);
  }

  quantity(itemId: string, zoneId: string): number {
    return this.books.level(itemId, zoneId)?.quantity ?? 0;
  }

  unitsOfItem(itemId: string): number {
    return this.books.unitsOfItem(itemId);
  }

  unitsInZone(zoneId: string): number {
    return this.books.unitsInZone(zoneId);
  }

  unitsInBranch(branchId: string): number {
    return unitsInBranch(this.books, branchId);
  }

  isLevelPending(itemId: string, zoneId: string): boolean {
    return this.books.levels.has(stockLevelIdOf(itemId, zoneId));
  }

  isItemPending(itemId: string): boolean {
    return this.books.itemDeltas.has(itemId) || this.books.items.has(itemId);
  }

  isZonePending(zoneId: string): boolean {
    return this.books.zoneDeltas.has(zoneId) || this.books.zones.has(zoneId);
  }

  isBranchPending(branchId: string): boolean {
    const zones = this.books.zonesOf(branchId);
    return this.books.branches.has(branchId) || zones.some(zone => this.isZonePending(zone.id));
  }

  /** Waiting changes, then the recent log, newest first. */
  activity(filter: EntryFilter = {}): readonly ShownEntry[] {
    return this.listed(`activity ${JSON.stringify(filter)}`, () =>
      [...allOf(this.state.activity), ...this.books.entries]
        .filter(entry => matchesFilter(entry, filter))
        .reverse(),
    );
  }

  /** The positions of the log that the device holds. Unless it is whole, the server has older. */
  activitySpan(): { oldest: number; newest: number; isWhole: boolean } {
    return this.listed('span', () => {
      const held = allOf(this.state.activity);
      const [oldest, newest] = [held[0]?.position ?? 0, held.at(-1)?.position ?? 0];
      return { oldest, newest, isWhole: held.length < RECENT_ACTIVITY_ENTRIES };
    });
  }

  /** Who undid the operation and when, as far as this device knows. */
  undoOf(operationId: string): Undo | undefined {
    const held = this.listed('undos', () => {
      const entries: readonly Unlogged[] = this.activity();
      const movements = entries.filter(isStockEntry);
      return new Map(movements.map(entry => [entry.after.undoes, entry]));
    });
    return held.get(operationId) ?? this.replay.confirmed.olderUndos.get(operationId);
  }

  isUndone(operationId: string): boolean {
    return this.undoOf(operationId) !== undefined;
  }

  /** Of all its lines, waiting or confirmed, for any tally of `activity` or `readActivity`. */
  tallyTotals(id: string): TallyTotals {
    const { confirmed } = this.replay;
    return this.listed(`tally ${id}`, () =>
      totalsWith(confirmed.tallyTotals(id), this.books.entries),
    );
  }

  rejectedGroups(): readonly RejectedGroup[] {
    return this.listed('rejected', () => groupRejected(this.rejected));
  }

  /** Oldest first. */
  notices(): readonly Notice[] {
    return listedOnce(this.state.notices);
  }

  /** The most pressing first. */
  banners(): readonly Banner[] {
    const { membership, banners } = this.state;
    if (membership === 'active') return banners;
    return this.listed('banners', () => [membershipBanner(membership, this.name), ...banners]);
  }

  /** Those that are unfinished, oldest first. */
  get tallies(): readonly Tally[] {
    return this.listed('tallies', () => talliesOf(this.state).filter(hasContents));
  }

  /** The scans of the tallies that this user may no longer save, to list with the unsent changes. */
  strandedTallyLines(): readonly UnsentLine[] {
    return this.listed('stranded', () => strandedLinesOf(this, this.state.tallyNames));
  }

  private listed<T>(key: string, list: () => T): T {
    if (!this.lists.has(key)) this.lists.set(key, list());
    return this.lists.get(key) as T;
  }
}
