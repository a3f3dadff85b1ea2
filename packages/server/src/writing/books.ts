import {
  type Books,
  type Branch,
  type Item,
  type Operation,
  placeKeyOf,
  type StockLevel,
  stockLevelIdOf,
  type Zone,
} from '@mbi/domain';

import { branchOf, itemOf, levelOf, zoneOf } from '../database/rows';
import type { Commit } from './commit';
import { LoadedLedger } from './ledger';
import { Needs } from './needs';
import { keysOf } from './reader';
import type { Standing } from './standing';

/** The part of a company's books that some operations read, loaded ahead so that rules never wait. */
export class LoadedBooks implements Books {
  private readonly zonesByPlace = new Map<string, Zone>();
  private readonly items = new Map<string, Item>();
  private readonly itemsByBarcode = new Map<string, Item>();
  private readonly itemsBySku = new Map<string | null, Item>();
  readonly levels = new Map<string, StockLevel>();
  private readonly units = { itemId: new Map<string, number>(), zoneId: new Map<string, number>() };
  readonly ledger: LoadedLedger;

  private constructor(
    private readonly commit: Commit,
    private readonly needs: Needs,
    private readonly standing: Standing,
  ) {
    this.ledger = new LoadedLedger(needs, key => this.level(key.itemId, key.zoneId));
  }

  static async load(
    commit: Commit,
    operations: readonly Operation[],
    standing: Standing,
  ): Promise<LoadedBooks> {
    const books = new LoadedBooks(commit, new Needs(operations), standing);
    await Promise.all([books.loadZones(), books.loadItems(), books.loadLevels()]);
    await Promise.all([books.loadBranches(), books.loadNeighbours()]);
    await books.loadUnits();
    await books.ledger.load(commit);
    return books;
  }

  branch = (id: string): Branch | undefined => this.standing.branches.get(id);
  zone = (id: string): Zone | undefined => this.standing.zones.get(id);
  item = (id: string): Item | undefined => this.items.get(id);
  level = (itemId: string, zoneId: string): StockLevel | undefined =>
    this.levels.get(stockLevelIdOf(itemId, zoneId));
  itemByBarcode = (key: string): Item | undefined => this.itemsByBarcode.get(key);
  itemBySku = (key: string): Item | undefined => this.itemsBySku.get(key);
  zoneByPlace = (branchId: string, key: string): Zone | undefined =>
    this.zonesByPlace.get(branchId + key);
  zonesOf = (branchId: string): Zone[] =>
    [...this.zonesByPlace.values()].filter(zone => zone.branchId === branchId);
  unitsOfItem = (itemId: string): number => this.units.itemId.get(itemId) ?? 0;
  unitsInZone = (zoneId: string): number => this.units.zoneId.get(zoneId) ?? 0;

  private branchIdsOf(zoneIds: Iterable<string>): string[] {
    return [...zoneIds].flatMap(id => this.zone(id)?.branchId ?? []);
  }

  private async loadZones(): Promise<void> {
    const { zones } = this.standing;
    for (const row of await this.commit.findMissing('zones', 'id', this.needs.zoneIds, zones)) {
      zones.set(row.id, zoneOf(row));
    }
  }

  private async loadItems(): Promise<void> {
    const { commit, needs } = this;
    const [byId, byBarcode, bySku] = await Promise.all([
      commit.findRows('items', ['id'], keysOf(needs.itemIds)),
      commit.findRows('itemBarcodes', ['barcodeKey'], keysOf(needs.barcodeKeys)),
      commit.findRows('items', ['skuKey'], keysOf(needs.skuKeys)),
    ]);
    for (const row of byId) this.items.set(row.id, itemOf(row));
    const holderIds = byBarcode.map(row => row.itemId);
    for (const row of await commit.findMissing('items', 'id', holderIds, this.items)) {
      this.items.set(row.id, itemOf(row));
    }
    for (const row of byBarcode) this.itemsByBarcode.set(row.barcodeKey, this.item(row.itemId)!);
    for (const row of bySku) this.itemsBySku.set(row.skuKey, itemOf(row));
  }

  private async loadLevels(): Promise<void> {
    const { commit, needs } = this;
    const pairs = Array.from(needs.levels.values(), ({ itemId, zoneId }) => [itemId, zoneId]);
    for (const row of await commit.findRows('stockLevels', ['itemId', 'zoneId'], pairs)) {
      const level = levelOf(row);
      this.levels.set(level.id, level);
    }
  }

  private async loadBranches(): Promise<void> {
    const { commit, needs } = this;
    const { branches } = this.standing;
    const ids = [...needs.branchIds, ...needs.parentBranchIds, ...this.branchIdsOf(needs.zoneIds)];
    for (const row of await commit.findMissing('branches', 'id', ids, branches)) {
      branches.set(row.id, branchOf(row));
    }
  }

  /** All the zones of the branches that need them. */
  private async loadNeighbours(): Promise<void> {
    const { commit, needs } = this;
    const ofEdited = this.branchIdsOf(needs.editedZoneIds);
    const ids = keysOf([...needs.parentBranchIds, ...needs.emptyBranchIds, ...ofEdited]);
    const rows = await commit.findRows('zones', ['branchId'], ids);
    for (const zone of rows.filter(row => row.deletedAt === null).map(zoneOf)) {
      this.zonesByPlace.set(zone.branchId + placeKeyOf(zone), zone);
    }
  }

  private async loadUnits(): Promise<void> {
    const { needs } = this;
    const branchZones = [...needs.emptyBranchIds].flatMap(this.zonesOf);
    await this.sumUnits('itemId', needs.emptyItemIds);
    await this.sumUnits('zoneId', [...needs.emptyZoneIds, ...branchZones.map(zone => zone.id)]);
  }

  private async sumUnits(by: 'itemId' | 'zoneId', ids: Iterable<string>): Promise<void> {
    const units = this.units[by];
    for (const row of await this.commit.findRows('stockLevels', [by], keysOf(ids))) {
      units.set(row[by], (units.get(row[by]) ?? 0) + row.quantity);
    }
  }
}
