import {
  type ActivityEntry,
  type ActivityPage,
  type Books,
  type Branch,
  type Item,
  lastCountOf,
  type PackedLevel,
  placeKeyOf,
  type Shortage,
  type StockLevel,
  type TallyTotals,
  toIso,
  unpackItem,
  unpackLevel,
  type Zone,
} from '@mbi/domain';
import { lruMemoize } from '@reduxjs/toolkit';

import {
  type Confirmed,
  itemShardOf,
  NOTHING_CONFIRMED,
  positionOfZone,
  zoneShardOf,
} from '../company/companyState';
import {
  barcodeKeysIn,
  CLUE_TO_ANY_LEVEL,
  CLUE_TO_SHORTAGE,
  clueToBarcode,
  clueToSku,
  clueToZone,
  idOfRow,
  itemIn,
  type ItemRow,
  itemTextOf,
  levelIn,
  levelsIn,
  positionOfRow,
  skuKeysIn,
} from '../company/itemRow';
import { allOf, type Shards } from '../storage/shards';
import { KeyIndex, ShortageIndex, ZoneContents } from './itemIndexes';
import { prepareTable } from './nameTable';
import { RecentLedger } from './recentLedger';
import { LazyIndex, rowAt } from './rowIndex';

/** The stored time of the last contact lags a little behind the records. */
const CLOCK_MARGIN_MS = 300_000;

export type Undo = Pick<ActivityEntry, 'userId' | 'at'>;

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

/**
 * The latest confirmed records, as the rules read them. Its ledger is only the recent activity,
 * so what it says of an old count or undo is a forecast, and the server has the last word.
 */
export class ConfirmedBooks implements Books {
  records: Confirmed = NOTHING_CONFIRMED;
  /** From pages of the log that were read from the server since the company was opened. */
  readonly olderUndos = new Map<string, Undo>();
  private readonly olderTallyTotals = new Map<string, TallyTotals>();

  private horizonMs = Infinity;
  private latest: { items: Shards<ItemRow>; itemId: string; row?: ItemRow } | undefined;
  private readonly unpacked = new Map<string, { row: ItemRow; item: Item }>();
  private readonly zoneIndex = lruMemoize(indexZones);
  private readonly recentLedger = lruMemoize(
    (activity: Shards<ActivityEntry>, _items: Shards<ItemRow>) =>
      new RecentLedger(activity, key => this.level(key.itemId, key.zoneId)),
  );
  private readonly contents = new LazyIndex(() => new ZoneContents());
  private readonly barcodes = new LazyIndex(() => new KeyIndex(barcodeKeysIn));
  private readonly skus = new LazyIndex(() => new KeyIndex(skuKeysIn));
  private readonly shortages = new LazyIndex(() => new ShortageIndex());
  private readonly branchContents = lruMemoize(
    (items: Shards<ItemRow>, zones: Zone[], branch?: Branch) => {
      const { addresses } = this.contents.covering(items, CLUE_TO_ANY_LEVEL);
      const itemIds = new Set(branch && !branch.archived ? this.shortagesIn(branch.id).keys() : []);
      for (const { id } of zones) {
        addresses.get(id)?.forEach(address => itemIds.add(idOfRow(rowAt(items, address))));
      }
      return itemIds;
    },
  );

  constructor(private readonly companyId: string) {}

  /** 0 if it is not known. */
  noteServerTime(lastContactMs: number): void {
    this.horizonMs = lastContactMs > 0 ? lastContactMs + CLOCK_MARGIN_MS : Infinity;
  }

  /** Builds a little more of the indexes, so that no tap has to. False when all are built. */
  warmUp(): boolean {
    const { items, names } = this.records;
    const indexes = [this.barcodes, this.shortages, this.contents, this.skus];
    return !(prepareTable(names) && indexes.every(index => index.advance(items)));
  }

  branch(id: string): Branch | undefined {
    return this.records.branches.find(branch => branch.id === id);
  }

  zone(id: string): Zone | undefined {
    return this.zoneIndex(this.records.zones).byId.get(id);
  }

  /** The same object for as long as the item is unchanged, so that screens skip re-rendering. */
  item(id: string): Item | undefined {
    const row = this.row(id);
    if (!row) return undefined;
    const known = this.unpacked.get(id);
    if (known?.row === row) return known.item;
    const isSame = known && itemTextOf(known.row) === itemTextOf(row);
    const item = isSame ? known.item : unpackItem(this.companyId, itemIn(row));
    this.unpacked.set(id, { row, item });
    return item;
  }

  levelsOf(itemId: string): readonly PackedLevel[] {
    const row = this.row(itemId);
    return row ? levelsIn(row) : [];
  }

  level(itemId: string, zoneId: string): StockLevel | undefined {
    const row = this.row(itemId);
    const level = row && levelIn(row, zoneId);
    const branchId = this.zone(zoneId)?.branchId;
    if (!level || !branchId) return undefined;
    const unpacked = unpackLevel({ companyId: this.companyId, itemId, branchId }, level);
    if (level[3] <= this.horizonMs) return unpacked;
    // It was written while the server's clock was ahead. The server will go back to an earlier count.
    const count = this.ledger.lastCountUpTo(unpacked, toIso(this.horizonMs));
    return { ...unpacked, ...lastCountOf(count), updatedAt: count?.madeAt ?? toIso(0) };
  }

  itemByBarcode(barcodeKey: string): Item | undefined {
    return this.itemByKey(this.barcodes, barcodeKey, clueToBarcode(barcodeKey));
  }

  itemBySku(skuKey: string): Item | undefined {
    return this.itemByKey(this.skus, skuKey, clueToSku(skuKey));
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
    const totals = this.records.zoneUnits[zoneShardOf(zoneId)] ?? [];
    return totals[positionOfZone(totals, zoneId)]?.[1] ?? 0;
  }

  itemIdsIn(zoneId: string): string[] {
    const { items } = this.records;
    const addresses = this.contents.covering(items, clueToZone(zoneId)).addresses.get(zoneId);
    return Array.from(addresses ?? [], address => idOfRow(rowAt(items, address)));
  }

  notePage({ undone, tallies }: ActivityPage): void {
    for (const undo of undone) this.olderUndos.set(undo.operationId, undo);
    for (const totals of tallies) this.olderTallyTotals.set(totals.id, totals);
  }

  tallyTotals(id: string): TallyTotals {
    const held = this.records.tallyTotals.find(totals => totals.id === id);
    const none = { id, lines: 0, units: 0, delta: 0, undoneLines: 0 };
    return held ?? this.olderTallyTotals.get(id) ?? none;
  }

  get ledger(): RecentLedger {
    return this.recentLedger(this.records.activity, this.records.items);
  }

  /** The items that the branch holds or is short of. The same set until the records change. */
  itemIdsInBranch(branchId: string): ReadonlySet<string> {
    return this.branchContents(this.records.items, this.zonesOf(branchId), this.branch(branchId));
  }

  /** A new map, by item id. */
  shortagesIn(branchId: string): Map<string, Shortage> {
    const { items } = this.records;
    const short = this.shortages.covering(items, CLUE_TO_SHORTAGE).byBranch.get(branchId);
    const shortages = new Map<string, Shortage>();
    short?.forEach((shortage, address) => shortages.set(idOfRow(rowAt(items, address)), shortage));
    return shortages;
  }

  private row(itemId: string): ItemRow | undefined {
    const { items } = this.records;
    // A rule asks for its item many times over.
    if (this.latest?.itemId !== itemId || this.latest.items !== items) {
      const rows = items[itemShardOf(itemId)] ?? [];
      this.latest = { items, itemId, row: rows[positionOfRow(rows, itemId)] };
    }
    return this.latest.row;
  }

  private itemByKey(index: LazyIndex<KeyIndex>, key: string, clue: string): Item | undefined {
    const { items } = this.records;
    const row = key && index.covering(items, clue).find(key, at => rowAt(items, at));
    return row ? this.item(idOfRow(row)) : undefined;
  }
}
