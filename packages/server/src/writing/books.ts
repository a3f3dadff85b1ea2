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
import { LoadedLedger } from './ledger';
import { type CompanyReader, keysOf } from './reader';
import { notLoaded, ReadSet } from './readSet';

/** What was found for the keys that were looked up. Any other key is a fault. */
class Lookups<Value> {
  readonly found = new Map<string, Value>();
  private readonly keys = new Set<string>();

  constructor(private readonly what: string) {}

  /** Notes the keys as looked up, and gives those that are new. */
  ask(keys: Iterable<string>): string[][] {
    const unasked = keysOf([...keys].filter(key => !this.keys.has(key)));
    for (const [key] of unasked) this.keys.add(key!);
    return unasked;
  }

  get(key: string): Value | undefined {
    return this.keys.has(key) ? this.found.get(key) : notLoaded(this.what, key);
  }
}

/** The part of a company's books that some operations read, loaded ahead so that rules never wait. */
export class LoadedBooks implements Books {
  readonly ledger: LoadedLedger;

  private readonly branches = new Lookups<Branch>('branch');
  private readonly zones = new Lookups<Zone>('zone');
  private readonly zonesByPlace = new Lookups<Map<string, Zone>>('zones');
  private readonly items = new Lookups<Item>('item');
  private readonly itemsByBarcode = new Lookups<Item>('item');
  private readonly itemsBySku = new Lookups<Item>('item');
  private readonly levels = new Lookups<StockLevel>('level');
  private readonly units = {
    itemId: new Lookups<number>('units'),
    zoneId: new Lookups<number>('units'),
  };

  private constructor(
    private readonly reader: CompanyReader,
    private readonly readSet: ReadSet,
  ) {
    this.ledger = new LoadedLedger(readSet, key => this.level(key.itemId, key.zoneId));
  }

  static async load(reader: CompanyReader, operations: readonly Operation[]): Promise<LoadedBooks> {
    const books = new LoadedBooks(reader, new ReadSet(operations));
    await Promise.all([books.loadZones(), books.loadItems(), books.loadLevels()]);
    await Promise.all([books.loadBranches(), books.loadNeighbours()]);
    await books.loadUnits();
    await books.ledger.load(reader);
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
    this.zonesByPlace.get(branchId)?.get(key);
  zonesOf = (branchId: string): Zone[] => [...(this.zonesByPlace.get(branchId)?.values() ?? [])];
  unitsOfItem = (itemId: string): number => this.units.itemId.get(itemId) ?? 0;
  unitsInZone = (zoneId: string): number => this.units.zoneId.get(zoneId) ?? 0;

  allLevels(): Iterable<StockLevel> {
    return this.levels.found.values();
  }

  private branchIdsOf(zoneIds: Iterable<string>): string[] {
    return [...zoneIds].flatMap(id => this.zone(id)?.branchId ?? []);
  }

  private async loadZones(): Promise<void> {
    const { reader, readSet, zones } = this;
    for (const row of await reader.findRows('zones', ['id'], zones.ask(readSet.zoneIds))) {
      zones.found.set(row.id, zoneOf(row));
    }
  }

  private async loadItems(): Promise<void> {
    const { reader, readSet, items, itemsByBarcode, itemsBySku } = this;
    const [byId, codes, bySku] = await Promise.all([
      reader.findRows('items', ['id'], items.ask(readSet.itemIds)),
      reader.findRows('itemBarcodes', ['barcodeKey'], itemsByBarcode.ask(readSet.barcodeKeys)),
      reader.findRows('items', ['skuKey'], itemsBySku.ask(readSet.skuKeys)),
    ]);
    const holders = await reader.findRows('items', ['id'], items.ask(codes.map(row => row.itemId)));
    for (const row of [...byId, ...holders]) items.found.set(row.id, itemOf(row));
    for (const row of codes) itemsByBarcode.found.set(row.barcodeKey, this.item(row.itemId)!);
    for (const row of bySku) itemsBySku.found.set(row.skuKey!, itemOf(row));
  }

  private async loadLevels(): Promise<void> {
    const { reader, readSet, levels } = this;
    levels.ask(readSet.levels.keys());
    const pairs = Array.from(readSet.levels.values(), ({ itemId, zoneId }) => [itemId, zoneId]);
    for (const row of await reader.findRows('stockLevels', ['itemId', 'zoneId'], pairs)) {
      const level = levelOf(row);
      levels.found.set(level.id, level);
    }
  }

  private async loadBranches(): Promise<void> {
    const { reader, readSet, branches } = this;
    const ids = [
      ...readSet.branchIds,
      ...readSet.parentBranchIds,
      ...this.branchIdsOf(readSet.zoneIds),
    ];
    for (const row of await reader.findRows('branches', ['id'], branches.ask(ids))) {
      branches.found.set(row.id, branchOf(row));
    }
  }

  /** All the zones of the branches that need them. */
  private async loadNeighbours(): Promise<void> {
    const { reader, readSet, zonesByPlace } = this;
    const ofEdited = this.branchIdsOf(readSet.editedZoneIds);
    const ids = zonesByPlace.ask([
      ...readSet.parentBranchIds,
      ...readSet.emptyBranchIds,
      ...ofEdited,
    ]);
    const rows = await reader.findRows('zones', ['branchId'], ids);
    for (const zone of rows.filter(row => row.deletedAt === null).map(zoneOf)) {
      const places = zonesByPlace.found.get(zone.branchId) ?? new Map<string, Zone>();
      zonesByPlace.found.set(zone.branchId, places.set(placeKeyOf(zone), zone));
    }
  }

  private async loadUnits(): Promise<void> {
    const { emptyItemIds, emptyZoneIds, emptyBranchIds, editedZoneIds } = this.readSet;
    const inBranches = [...emptyBranchIds].flatMap(this.zonesOf).map(zone => zone.id);
    // A branch that has to be empty may first have gained one of these.
    const newZoneIds = [...editedZoneIds].filter(id => !this.zone(id));
    this.units.zoneId.ask(newZoneIds);
    await this.sumUnits('itemId', emptyItemIds);
    await this.sumUnits('zoneId', [...emptyZoneIds, ...inBranches]);
  }

  private async sumUnits(by: 'itemId' | 'zoneId', ids: Iterable<string>): Promise<void> {
    const units = this.units[by];
    for (const row of await this.reader.findRows('stockLevels', [by], units.ask(ids))) {
      units.found.set(row[by], (units.found.get(row[by]) ?? 0) + row.quantity);
    }
  }
}
