import { barcodeKeyOf, type Item, placeKeyOf, skuKeyOf } from '@mbi/domain';

import { quote, type TextField } from '../reading/cells';
import type { Entry } from '../reading/entries';
import type { Attempt } from './attempt';
import type { Catalogue } from './catalogue';
import { narrow } from './narrow';

type MatchField = 'barcode' | 'sku' | 'name';

export interface Match {
  item: Item;
  by: MatchField;
}

type Values = Entry['values'];

export const severalCalled = (name: string): string =>
  `Several items are called ${quote(name)}. Add this one’s SKU or barcode.`;

function matchByCode(
  catalogue: Catalogue,
  attempt: Attempt,
  { barcode, sku }: Values,
): Match | undefined {
  const scanned = barcode ? catalogue.itemByBarcode(barcodeKeyOf(barcode)) : undefined;
  if (scanned?.sku && sku && skuKeyOf(scanned.sku) !== skuKeyOf(sku)) {
    attempt.fail('barcode', `Used by ${scanned.name}, whose SKU is ${quote(scanned.sku)}.`);
  }
  if (scanned) return { item: scanned, by: 'barcode' };
  if (!sku) return undefined;
  const item = catalogue.itemBySku(skuKeyOf(sku));
  if (item?.barcode && barcode) {
    attempt.fail('sku', `SKU used by ${item.name}, whose barcode is ${item.barcode}.`);
  }
  return item && { item, by: 'sku' };
}

/** The line's codes belong to no item, so only a namesake without such codes can be its item. */
function namesakesOf(catalogue: Catalogue, name: string, { sku, barcode }: Values): Item[] {
  const uncoded = catalogue.itemsNamed(name, { hasSku: false, hasBarcode: false });
  if (uncoded.length > 0) return uncoded;
  return [
    { hasSku: true, hasBarcode: false },
    { hasSku: false, hasBarcode: true },
    { hasSku: true, hasBarcode: true },
  ]
    .filter(({ hasSku, hasBarcode }) => !(hasSku && sku) && !(hasBarcode && barcode))
    .flatMap(codes => catalogue.itemsNamed(name, codes));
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
  catalogue: Catalogue,
  attempt: Attempt,
  values: Values,
  zoneIds: string[],
): Match | undefined {
  const { name } = values;
  const match = matchByCode(catalogue, attempt, values);
  if (match || !name) return match;
  const [item, twin] = narrow(
    namesakesOf(catalogue, name, values),
    candidate => candidate.name === name,
    candidate => zoneIds.some(zoneId => catalogue.level(candidate.id, zoneId)),
    candidate => !candidate.archived,
  );
  if (twin) attempt.fail('name', severalCalled(name));
  return item && { item, by: 'name' };
}
