import {
  barcodeKeysOf,
  type Books,
  type Branch,
  fold,
  type Item,
  MemoryLedger,
  placeKeyOf,
  skuKeyOf,
  type StockLevel,
  stockLevelIdOf,
  sumOf,
  type Zone,
} from '@mbi/domain';

import { Groups } from './groups';

export interface Records {
  branches?: Iterable<Branch>;
  zones?: Iterable<Zone>;
  items?: Iterable<Item>;
  levels?: Iterable<StockLevel>;
}

interface Codes {
  hasSku: boolean;
  hasBarcode: boolean;
}

/** More namesakes than this are too many to tell apart anyway. */
const MAX_NAMESAKES = 100;

const nameKeyOf = (name: string): string => name.toLowerCase().replace(/\s+/g, ' ');
const codedNameKeyOf = (name: string, { hasSku, hasBarcode }: Codes): string =>
  `${Number(hasSku)}${Number(hasBarcode)}${nameKeyOf(name)}`;
const branchKeyOf = (name: string): string => fold(name).replace(/\.$/, '');

export const unitsIn = (levels: StockLevel[]): number => sumOf(levels, level => level.quantity);

/** One company's records in memory, with the look-ups by name that only an import needs. */
export class Catalogue implements Books {
  /** Holds only the lines from the import's earliest time on, which is all that its rules ask for. */
  readonly ledger = new MemoryLedger();
  readonly levels = new Map<string, StockLevel>();
  private readonly branches = new Map<string, Branch>();
  private readonly zones = new Map<string, Zone>();
  private readonly items = new Map<string, Item>();

  private readonly branchesByName = new Groups<Branch>(branch => branchKeyOf(branch.name));
  private readonly zonesByBranch = new Groups<Zone>(zone => zone.branchId);
  private readonly zonesByName = new Groups<Zone>(zone => zone.name.toLowerCase());
  private readonly zonesByPlace = new Groups<Zone>(placeKeyOf);
  private readonly itemIdsByBarcode = new Map<string, string>();
  private readonly itemIdsBySku = new Map<string, string>();
  private readonly itemsByName = new Groups<Item>(({ name, sku, barcode }) =>
    codedNameKeyOf(name, { hasSku: !!sku, hasBarcode: !!barcode }),
  );
  private readonly levelsByItem = new Groups<StockLevel>(level => level.itemId);

  /** An import only ever adds codes, so no code has to be forgotten. */
  absorb({ branches = [], zones = [], items = [], levels = [] }: Records): void {
    for (const branch of branches) {
      this.branchesByName.file(branch);
      this.branches.set(branch.id, branch);
    }
    for (const zone of zones) {
      for (const groups of [this.zonesByBranch, this.zonesByName, this.zonesByPlace]) {
        groups.file(zone);
      }
      this.zones.set(zone.id, zone);
    }
    for (const item of items) {
      this.itemsByName.file(item, this.item(item.id));
      this.items.set(item.id, item);
      if (item.deletedAt) continue;
      if (item.sku) this.itemIdsBySku.set(skuKeyOf(item.sku), item.id);
      for (const key of barcodeKeysOf(item)) this.itemIdsByBarcode.set(key, item.id);
    }
    for (const level of levels) {
      this.levelsByItem.file(level);
      this.levels.set(level.id, level);
    }
  }

  openBranches(): Branch[] {
    return [...this.branches.values()].filter(branch => !branch.deletedAt && !branch.archived);
  }

  branchesNamed(name: string): Branch[] {
    return this.branchesByName.under(branchKeyOf(name));
  }

  /** In any branch, with any aisle and shelf. */
  zonesNamed(name: string): Zone[] {
    return this.zonesByName.under(name.toLowerCase());
  }

  /** In any branch. */
  zonesAt(placeKey: string): Zone[] {
    return this.zonesByPlace.under(placeKey);
  }

  itemsNamed(name: string, codes: Codes): Item[] {
    return this.itemsByName.under(codedNameKeyOf(name, codes), MAX_NAMESAKES);
  }

  levelsOf(itemId: string): StockLevel[] {
    return this.levelsByItem.under(itemId);
  }

  branch(id: string): Branch | undefined {
    return this.branches.get(id);
  }

  zone(id: string): Zone | undefined {
    return this.zones.get(id);
  }

  item(id: string): Item | undefined {
    return this.items.get(id);
  }

  level(itemId: string, zoneId: string): StockLevel | undefined {
    return this.levels.get(stockLevelIdOf(itemId, zoneId));
  }

  itemByBarcode(barcodeKey: string): Item | undefined {
    return this.item(this.itemIdsByBarcode.get(barcodeKey) ?? '');
  }

  itemBySku(skuKey: string): Item | undefined {
    return this.item(this.itemIdsBySku.get(skuKey) ?? '');
  }

  zoneByPlace(branchId: string, placeKey: string): Zone | undefined {
    return this.zonesAt(placeKey).find(zone => zone.branchId === branchId);
  }

  zonesOf(branchId: string): Zone[] {
    return this.zonesByBranch.under(branchId);
  }

  unitsOfItem(itemId: string): number {
    return unitsIn(this.levelsOf(itemId));
  }

  unitsInZone(zoneId: string): number {
    return unitsIn([...this.levels.values()].filter(level => level.zoneId === zoneId));
  }
}
