import {
  type ActivityEntry,
  type Books,
  type Branch,
  type Item,
  Ledger,
  type Movement,
  movementsOf,
  type PackedItem,
  type PackedLevel,
  placeKeyOf,
  type StockLevel,
  unpackItem,
  unpackLevel,
  type Zone,
} from '@mbi/domain';
import { lruMemoize } from '@reduxjs/toolkit';

import {
  type Confirmed,
  type ItemRow,
  itemShardOf,
  NOTHING_CONFIRMED,
} from '../company/companyState';
import { allOf, type Shards } from '../storage/shards';
import { barcodeIndex, skuIndex, ZoneContents, ZoneTotals } from './itemIndexes';
import { LazyIndex } from './rowIndex';
import { type SearchEntry, SearchIndex } from './searchIndex';

const ROWS_PER_WARM_UP_STEP = 1500;

interface ZoneIndex {
  byId: Map<string, Zone>;
  byBranch: Map<string, Zone[]>;
  byPlace: Map<string, Zone>;
}

function indexZones(shards: Shards<Zone>): ZoneIndex {
  const byId = new Map<string, Zone>();
  const byBranch = new Map<string, Zone[]>();
  const byPlace = new Map<string, Zone>();
  for (const zone of allOf(shards)) {
    byId.set(zone.id, zone);
    if (zone.deletedAt) continue;
    if (!byBranch.has(zone.branchId)) byBranch.set(zone.branchId, []);
    byBranch.get(zone.branchId)?.push(zone);
    byPlace.set(zone.branchId + placeKeyOf(zone), zone);
  }
  return { byId, byBranch, byPlace };
}

function findRow(items: Shards<ItemRow>, itemId: string): ItemRow | undefined {
  const rows = items[itemShardOf(itemId)] ?? [];
  for (let position = 0; position < rows.length; position++) {
    if (rows[position]![0][0] === itemId) return rows[position];
  }
  return undefined;
}

function ledgerOf(activity: Shards<ActivityEntry>): Ledger {
  const ledger = new Ledger();
  for (const line of allOf(activity).flatMap(movementsOf)) ledger.add(line);
  return ledger;
}

/**
 * The latest confirmed records, as the rules read them. Its ledger is only the recent activity,
 * so what it says of an old count or undo is a forecast, and the server has the last word.
 */
export class ConfirmedBooks implements Books {
  records: Confirmed = NOTHING_CONFIRMED;

  private latest: { items: Shards<ItemRow>; itemId: string; row?: ItemRow } | undefined;
  private readonly unpacked = new WeakMap<PackedItem, Item>();
  private readonly zoneIndex = lruMemoize(indexZones);
  private readonly ledger = lruMemoize(ledgerOf);
  private readonly totals = new LazyIndex(() => new ZoneTotals());
  private readonly contents = new LazyIndex(() => new ZoneContents());
  private readonly barcodes = new LazyIndex(barcodeIndex);
  private readonly skus = new LazyIndex(skuIndex);
  private readonly search = new LazyIndex(() => new SearchIndex());

  constructor(private readonly companyId: string) {}

  /** Builds a little more of the indexes, so that no tap has to. False when all are built. */
  warmUp(): boolean {
    const { items } = this.records;
    const search = this.search.advance(items, ROWS_PER_WARM_UP_STEP);
    if (search.isDone) search.index.entries();
    else search.index.sortSome();
    const others = [this.barcodes, this.skus, this.contents];
    const progress = others.map(index => index.advance(items, ROWS_PER_WARM_UP_STEP));
    return [search, ...progress].some(({ isDone }) => !isDone);
  }

  branch(id: string): Branch | undefined {
    return this.records.branches.find(branch => branch.id === id);
  }

  zone(id: string): Zone | undefined {
    return this.zoneIndex(this.records.zones).byId.get(id);
  }

  item(id: string): Item | undefined {
    return this.unpack(this.row(id)?.[0]);
  }

  levelsOf(itemId: string): readonly PackedLevel[] {
    return this.row(itemId)?.[1] ?? [];
  }

  level(itemId: string, zoneId: string): StockLevel | undefined {
    const level = this.levelsOf(itemId).find(candidate => candidate[0] === zoneId);
    const branchId = this.zone(zoneId)?.branchId;
    if (!level || !branchId) return undefined;
    return unpackLevel({ companyId: this.companyId, itemId, branchId }, level);
  }

  itemByBarcode(barcodeKey: string): Item | undefined {
    return this.unpack(this.barcodes.of(this.records.items).items.get(barcodeKey));
  }

  itemBySku(skuKey: string): Item | undefined {
    return this.unpack(this.skus.of(this.records.items).items.get(skuKey));
  }

  zoneByPlace(branchId: string, placeKey: string): Zone | undefined {
    return this.zoneIndex(this.records.zones).byPlace.get(branchId + placeKey);
  }

  zonesOf(branchId: string): Zone[] {
    return this.zoneIndex(this.records.zones).byBranch.get(branchId) ?? [];
  }

  unitsOfItem(itemId: string): number {
    return this.levelsOf(itemId).reduce((sum, level) => sum + level[1], 0);
  }

  unitsInZone(zoneId: string): number {
    return this.totals.of(this.records.items).units.get(zoneId) ?? 0;
  }

  itemIdsIn(zoneId: string): Iterable<string> {
    return this.contents.of(this.records.items).itemIds.get(zoneId) ?? [];
  }

  searchEntries(): readonly SearchEntry[] {
    return this.search.of(this.records.items).entries();
  }

  searchEntry(itemId: string): SearchEntry | undefined {
    return this.search.of(this.records.items).byId.get(itemId);
  }

  movementsAfter(itemId: string, zoneId: string, time: string): Movement[] {
    return this.ledger(this.records.activity).movementsAfter(itemId, zoneId, time);
  }

  movementsAbout(operationId: string): Movement[] {
    return this.ledger(this.records.activity).movementsAbout(operationId);
  }

  private row(itemId: string): ItemRow | undefined {
    const { items } = this.records;
    // A rule asks for its item many times over.
    if (this.latest?.itemId !== itemId || this.latest.items !== items) {
      this.latest = { items, itemId, row: findRow(items, itemId) };
    }
    return this.latest.row;
  }

  /** The same object for as long as the item is unchanged, so that screens skip re-rendering. */
  private unpack(packed: PackedItem | undefined): Item | undefined {
    if (!packed) return undefined;
    let item = this.unpacked.get(packed);
    if (!item) this.unpacked.set(packed, (item = unpackItem(this.companyId, packed)));
    return item;
  }
}
