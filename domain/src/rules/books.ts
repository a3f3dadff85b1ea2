import type { Unlogged } from '../activity';
import type { Branch, Item, StockLevel, Zone } from '../records';
import type { Ledger } from './ledger';

/** What the rules may read of one company. The server and the device each provide it. */
export interface Books {
  /** By id, deleted records included. */
  branch(id: string): Branch | undefined;
  zone(id: string): Zone | undefined;
  item(id: string): Item | undefined;
  level(itemId: string, zoneId: string): StockLevel | undefined;

  /** By unique key, deleted records left out. */
  itemByBarcode(barcodeKey: string): Item | undefined;
  itemBySku(skuKey: string): Item | undefined;
  zoneByPlace(branchId: string, placeKey: string): Zone | undefined;
  zonesOf(branchId: string): Zone[];

  unitsOfItem(itemId: string): number;
  unitsInZone(zoneId: string): number;

  readonly ledger: Ledger;
}

/** Everything that one applied operation writes. */
export interface Effects {
  branches?: Branch[];
  zones?: Zone[];
  items?: Item[];
  levels?: StockLevel[];
  entries: Unlogged[];
  /** What an adjustment really applied. */
  delta?: number;
  /** What the user should be told, although it was applied. */
  notice?: string;
  /** The zones in which the notice asks for the item to be counted again. */
  countAgainIn?: string[];
}
