import { barcodeKeyOf, findBarcode, type Item, placeKeyOf, skuKeyOf } from '@mbi/domain';

import { quote, type TextField } from '../reading/cells';
import type { Values } from '../reading/entries';
import type { Attempt } from './attempt';
import type { Catalogue } from './catalogue';
import { narrow } from './narrow';

export interface Match {
  item: Item;
  by: 'barcode' | 'sku' | 'name';
  /** Set if the line's barcode is one of the item's further codes: what one scan of it stands for. */
  unitsPerScan?: number;
}

/** How the rest of a line tells items of one name apart. */
export interface Hints {
  preferences: ((item: Item) => boolean)[];
  /** Whether the line would change nothing in the item. Then it is as good as any other such item. */
  agrees?: (item: Item) => boolean;
}

export const severalCalled = (name: string): string =>
  `Several items are called ${quote(name)}. Add this one’s SKU or barcode.`;

function matchByCode(attempt: Attempt, { barcode, sku }: Values): Match | undefined {
  const { catalogue } = attempt.setting;
  const key = barcodeKeyOf(barcode ?? '');
  const scanned = catalogue.itemByBarcode(key);
  if (scanned?.sku && sku && skuKeyOf(scanned.sku) !== skuKeyOf(sku)) {
    attempt.fail('barcode', `Used by ${scanned.name}, whose SKU is ${quote(scanned.sku)}.`);
  }
  if (scanned) {
    const unitsPerScan = findBarcode(scanned.otherBarcodes, key)?.units;
    return { item: scanned, by: 'barcode', unitsPerScan };
  }
  const item = sku ? catalogue.itemBySku(skuKeyOf(sku)) : undefined;
  if (item?.barcode && barcode) {
    attempt.fail('sku', `SKU used by ${item.name}, whose barcode is ${item.barcode}.`);
  }
  return item && { item, by: 'sku' };
}

/** The items of that name that lack the given codes, those with no code at all first. */
export function namesakesOf(
  catalogue: Catalogue,
  name: string,
  { sku, barcode }: Partial<Values> = {},
): Item[] {
  return [false, true].flatMap(hasBarcode =>
    [false, true]
      .filter(hasSku => !(hasSku && sku) && !(hasBarcode && barcode))
      .flatMap(hasSku => catalogue.itemsNamed(name, { hasSku, hasBarcode })),
  );
}

/** Every item that a line could mean, however its cells disagree. */
export function suspectsOf(catalogue: Catalogue, { name, sku, barcode }: Values): Item[] {
  const coded = [
    catalogue.itemByBarcode(barcodeKeyOf(barcode ?? '')),
    catalogue.itemBySku(skuKeyOf(sku ?? '')),
  ];
  return [...coded.filter(item => item !== undefined), ...namesakesOf(catalogue, name ?? '')];
}

/** Whether the company has this very text, in the item or the place that the line names. */
export function isStored(catalogue: Catalogue, field: TextField, written: Values): boolean {
  const { name, sku, barcode, branch, zone, aisle, shelf } = written;
  if (field === 'branch')
    return catalogue.branchesNamed(branch ?? '').some(at => at.name === branch);
  if (field === 'zone' || field === 'aisle' || field === 'shelf') {
    const zones = catalogue.zonesAt(placeKeyOf({ name: zone ?? '', aisle, shelf }));
    return zones.some(at => at.name === zone && at.aisle === aisle && at.shelf === shelf);
  }
  const items = sku
    ? [catalogue.itemBySku(skuKeyOf(sku))]
    : catalogue.itemsNamed(name ?? '', { hasSku: false, hasBarcode: barcode !== null });
  return items.some(
    item => item?.name === (name ?? item?.name) && item?.[field] === written[field],
  );
}

/** By barcode, then SKU, then name, but never an item whose barcode or SKU differs. */
export function matchItem(
  attempt: Attempt,
  values: Values,
  { preferences, agrees = () => false }: Hints,
): Match | undefined {
  const { name } = values;
  const match = matchByCode(attempt, values);
  if (match || !name) return match;
  const [item, twin] = narrow(
    namesakesOf(attempt.setting.catalogue, name, values),
    candidate => !candidate.sku && !candidate.barcode,
    candidate => candidate.name === name,
    ...preferences,
    agrees,
    candidate => !candidate.archived,
  );
  if (twin && !agrees(twin)) attempt.fail('name', severalCalled(name));
  return item && { item, by: 'name' };
}

/** A quantity beside a case's barcode is a number of cases. */
export function unitsOf(attempt: Attempt, quantity: number, match?: Match): number {
  const { unitsPerScan = 1 } = match ?? {};
  if (unitsPerScan > 1) {
    const warning = `This barcode is a case of ${unitsPerScan}, so ${quantity} is read as ${quantity * unitsPerScan}.`;
    attempt.row.warnings.push(warning);
  }
  return quantity * unitsPerScan;
}
