import {
  barcodeKeyOf,
  barcodeKeysOf,
  type Books,
  type Branch,
  fold,
  type Item,
  NO_HISTORY,
  placeKeyOf,
  skuKeyOf,
  type StockLevel,
  stockLevelIdOf,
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

const nameKeyOf = (name: string, { hasSku, hasBarcode }: Codes): string =>
  `${Number(hasSku)}${Number(hasBarcode)}${name.toLowerCase().replace(/\s+/g, ' ')}`;
const branchKeyOf = (name: string): string => fold(name).replace(/\.$/, '');

export function codeKeyOf(
  code: 'sku' | 'barcode',
  of: Pick<Item, 'sku' | 'barcode'>,
): string | null {
  const value = of[code];
  return value && (code === 'sku' ? skuKeyOf(value) : barcodeKeyOf(value));
}

/** One company's records in memory, with the look-ups by name that only an import needs. */
export class Catalogue implements Books {
  /** An import's operations are dated now, and undo nothing. */
  readonly ledger = NO_HISTORY;
  private readonly branches = new Map<string, Branch>();
  private readonly zones = new Map<string, Zone>();
  private readonly items = new Map<string, Item>();
  private readonly levels = new Map<string, StockLevel>();

  private readonly branchesByName = new Groups<Branch>(branch => branchKeyOf(branch.name));
  private readonly zonesByBranch = new Groups<Zone>(zone => zone.branchId);
  private readonly zonesByPlace = new Groups<Zone>(placeKeyOf);
  private readonly itemsByBarcode = new Map<string, Item>();
  private readonly itemsBySku = new Map<string, Item>();
  private readonly itemsByName = new Groups<Item>(({ name, sku, barcode }) =>
    nameKeyOf(name, { hasSku: !!sku, hasBarcode: !!barcode }),
  );

  absorb({ branches = [], zones = [], items = [], levels = [] }: Records): void {
    for (const branch of branches) {
      this.branchesByName.file(branch, this.branch(branch.id));
      this.branches.set(branch.id, branch);
    }
    for (const zone of zones) {
      this.zonesByBranch.file(zone, this.zone(zone.id));
      this.zonesByPlace.file(zone, this.zone(zone.id));
      this.zones.set(zone.id, zone);
    }
    for (const item of items) this.absorbItem(item);
    for (const level of levels) this.levels.set(level.id, level);
  }

  openBranches(): Branch[] {
    return [...this.branches.values()].filter(branch => !branch.deletedAt && !branch.archived);
  }

  branchesNamed(name: string): Branch[] {
    return this.branchesByName.under(branchKeyOf(name));
  }

  /** In any branch. */
  zonesAt(placeKey: string): Zone[] {
    return this.zonesByPlace.under(placeKey);
  }

  itemsNamed(name: string, codes: Codes): Item[] {
    return this.itemsByName.under(nameKeyOf(name, codes), MAX_NAMESAKES);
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
    return this.itemsByBarcode.get(barcodeKey);
  }

  itemBySku(skuKey: string): Item | undefined {
    return this.itemsBySku.get(skuKey);
  }

  zoneByPlace(branchId: string, placeKey: string): Zone | undefined {
    return this.zonesAt(placeKey).find(zone => zone.branchId === branchId);
  }

  zonesOf(branchId: string): Zone[] {
    return this.zonesByBranch.under(branchId);
  }

  unitsOfItem(itemId: string): number {
    return this.unitsWhere(level => level.itemId === itemId);
  }

  unitsInZone(zoneId: string): number {
    return this.unitsWhere(level => level.zoneId === zoneId);
  }

  private absorbItem(item: Item): void {
    const before = this.items.get(item.id);
    const refile = (keysOf: (of: Item) => string[], holders: Map<string, Item>): void => {
      // Another item may have taken an old code already.
      for (const key of before ? keysOf(before) : []) {
        if (holders.get(key) === before) holders.delete(key);
      }
      for (const key of item.deletedAt ? [] : keysOf(item)) holders.set(key, item);
    };
    refile(({ sku }) => (sku ? [skuKeyOf(sku)] : []), this.itemsBySku);
    refile(barcodeKeysOf, this.itemsByBarcode);
    this.items.set(item.id, item);
    this.itemsByName.file(item, before);
  }

  private unitsWhere(matches: (level: StockLevel) => boolean): number {
    return [...this.levels.values()].filter(matches).reduce((sum, at) => sum + at.quantity, 0);
  }
}
