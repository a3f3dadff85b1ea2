import {
  type Barcode,
  barcodeKeyOf,
  barcodeTypeOf,
  findBarcode,
  INVALID_BARCODE,
  readBarcode,
} from '../barcode';
import type { RejectionCode } from '../outcomes';
import { formatQuantity } from '../quantity';
import { DEFAULT_UNIT, type Item } from '../records';
import { skuKeyOf } from '../text';
import type { Books } from './books';
import { type CatalogueKind, createRecord, editRecord, retirementRules } from './lifecycle';
import { refuse, type Rule } from './rule';

const ENTRY_TYPES = {
  create: 'item_created',
  update: 'item_edited',
  restore: 'item_edited',
  archive: 'item_archived',
  delete: 'item_archived',
} as const;

function refuseIfTaken(code: RejectionCode, lead: string, item: Item, holder?: Item): void {
  if (!holder || holder.id === item.id) return;
  const state = holder.archived ? ' (archived)' : '';
  refuse(code, `${lead} ${holder.name}${state}`, { itemId: holder.id });
}

export function refuseIfBarcodeTaken(books: Books, item: Item, key: string): void {
  refuseIfTaken('duplicate_barcode', 'Used by', item, books.itemByBarcode(key));
}

/** A further code for one unit may become the main barcode, and then stops being a further one. */
function withMainBarcode(item: Item): Item {
  const { barcode, otherBarcodes } = item;
  const promoted = barcode && findBarcode(otherBarcodes, barcodeKeyOf(barcode));
  if (promoted && promoted.units > 1) {
    const hint = `It stands for ${formatQuantity(promoted.units)} ${item.unit}, and a main barcode for one.`;
    refuse('duplicate_barcode', `Used by ${item.name}`, { itemId: item.id, hint });
  }
  return Object.assign({}, item, {
    barcodeType: barcodeTypeOf(barcode),
    otherBarcodes: promoted ? otherBarcodes.filter(code => code !== promoted) : otherBarcodes,
  });
}

export const items: CatalogueKind<Item> = {
  noun: 'item',
  editableFields: ['name', 'sku', 'barcode', 'unit'],
  find: (books, id) => books.item(id),
  unitsHeld: (books, id) => books.unitsOfItem(id),
  check(books, item, before) {
    const { barcode, sku } = item;
    if (barcode && barcode !== before?.barcode) {
      refuseIfBarcodeTaken(books, item, barcodeKeyOf(barcode));
    }
    if (sku && sku !== before?.sku) {
      refuseIfTaken('duplicate_sku', 'SKU used by', item, books.itemBySku(skuKeyOf(sku)));
    }
  },
  logAs: (item, action) => ({ type: ENTRY_TYPES[action], itemId: item.id, branchId: null }),
  write: (_books, item) => ({ items: [withMainBarcode(item)] }),
};

export function validBarcode(barcode: string): Barcode {
  const reading = readBarcode(barcode);
  if (!reading.valid) refuse('invalid_barcode', INVALID_BARCODE, { hint: reading.cause });
  return reading;
}

function mainDigits(barcode: string): string {
  const { digits, type } = validBarcode(barcode);
  const hint = 'This is a case’s code. Add it to the item as a further code, with its units.';
  return type === 'gtin14' ? refuse('invalid_barcode', INVALID_BARCODE, { hint }) : digits;
}

const create: Rule<'item.create'> = ({ id, name, sku = null, barcode, unit }, context) => {
  const values = {
    id,
    name,
    sku,
    barcode: barcode ? mainDigits(barcode) : null,
    barcodeType: null,
    unit: unit ?? DEFAULT_UNIT,
    otherBarcodes: [],
    minimums: {},
  };
  return createRecord(items, values, context);
};

const update: Rule<'item.update'> = ({ id, changes: { barcode, unit, ...named } }, context) => {
  const changes = {
    ...named,
    barcode: barcode && mainDigits(barcode),
    unit: unit === null ? DEFAULT_UNIT : unit,
  };
  return editRecord(items, { id, changes }, context);
};

export const itemRules = { create, update, ...retirementRules(items) };
