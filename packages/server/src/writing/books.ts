import {
  type Books,
  type Branch,
  type Item,
  Ledger,
  type Movement,
  type Operation,
  placeKeyOf,
  type StockLevel,
  stockLevelIdOf,
  type Zone,
} from '@mbi/domain';

import { branchOf, itemOf, levelOf, zoneOf } from '../database/rows';
import { type Commit, keysOf } from './commit';
import { loadLedger } from './ledger';
import { Needs } from './needs';

/** The part of a company's books that some operations read, loaded ahead so that rules never wait. */
export class LoadedBooks implements Books {
  private readonly branches = new Map<string, Branch>();
  private readonly zones = new Map<string, Zone>();
  private readonly zonesByPlace = new Map<string, Zone>();
  private readonly items = new Map<string, Item>();
  private readonly itemsByBarcode = new Map<string | null, Item>();
  private readonly itemsBySku = new Map<string | null, Item>();
  private readonly levels = new Map<string, StockLevel>();
  private readonly units = { itemId: new Map<string, number>(), zoneId: new Map<string, number>() };
  private ledger = new Ledger();

  private constructor(
    private readonly commit: Commit,
    private readonly needs: Needs,
  ) {}

  static async load(commit: Commit, operations: readonly Operation[]): Promise<Books> {
    const books = new LoadedBooks(commit, new Needs(operations));
    await books.loadPlaces();
    await books.loadItems();
    await books.loadStock();
    books.ledger = await loadLedger(commit, books.needs, books.levels);
    return books;
  }

  branch = (id: string): Branch | undefined => this.branches.get(id);
  zone = (id: string): Zone | undefined => this.zones.get(id);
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
  movementsAfter = (itemId: string, zoneId: string, time: string): Movement[] =>
    this.ledger.movementsAfter(itemId, zoneId, time);
  movementsAbout = (operationId: string): Movement[] => this.ledger.movementsAbout(operationId);

  private async loadPlaces(): Promise<void> {
    const { commit, needs } = this;
    const named = await commit.findRows('zones', ['id'], keysOf(needs.zoneIds));
    const wholeBranchIds = [
      ...needs.parentBranchIds,
      ...needs.emptyBranchIds,
      ...named.filter(zone => needs.editedZoneIds.has(zone.id)).map(zone => zone.branchId),
    ];
    const neighbours = await commit.findRows('zones', ['branchId'], keysOf(wholeBranchIds));
    for (const row of named) this.zones.set(row.id, zoneOf(row));
    for (const zone of neighbours.filter(row => row.deletedAt === null).map(zoneOf)) {
      this.zonesByPlace.set(zone.branchId + placeKeyOf(zone), zone);
    }
    const branchIds = [...needs.branchIds, ...wholeBranchIds, ...named.map(zone => zone.branchId)];
    for (const row of await commit.findRows('branches', ['id'], keysOf(branchIds))) {
      this.branches.set(row.id, branchOf(row));
    }
  }

  private async loadItems(): Promise<void> {
    const { commit, needs } = this;
    for (const row of await commit.findRows('items', ['id'], keysOf(needs.itemIds))) {
      this.items.set(row.id, itemOf(row));
    }
    for (const row of await commit.findRows('items', ['barcodeKey'], keysOf(needs.barcodeKeys))) {
      this.itemsByBarcode.set(row.barcodeKey, itemOf(row));
    }
    for (const row of await commit.findRows('items', ['skuKey'], keysOf(needs.skuKeys))) {
      this.itemsBySku.set(row.skuKey, itemOf(row));
    }
  }

  private async loadStock(): Promise<void> {
    const { commit, needs } = this;
    const pairs = Array.from(needs.levels.values(), ({ itemId, zoneId }) => [itemId, zoneId]);
    for (const row of await commit.findRows('stockLevels', ['itemId', 'zoneId'], pairs)) {
      const level = levelOf(row);
      this.levels.set(level.id, level);
    }
    const branchZones = [...needs.emptyBranchIds].flatMap(this.zonesOf);
    await this.loadUnits('itemId', needs.emptyItemIds);
    await this.loadUnits('zoneId', [...needs.emptyZoneIds, ...branchZones.map(zone => zone.id)]);
  }

  private async loadUnits(by: 'itemId' | 'zoneId', ids: Iterable<string>): Promise<void> {
    const units = this.units[by];
    for (const row of await this.commit.findRows('stockLevels', [by], keysOf(ids))) {
      units.set(row[by], (units.get(row[by]) ?? 0) + row.quantity);
    }
  }
}
