import { barcodeKeyOf, barcodeTypeOf, INVALID_BARCODE, readBarcode } from '../barcode';
import type { RejectionCode } from '../outcomes';
import { DEFAULT_UNIT, type Item } from '../records';
import { skuKeyOf } from '../text';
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

const items: CatalogueKind<Item> = {
  noun: 'item',
  editableFields: ['name', 'sku', 'barcode', 'unit'],
  find: (books, id) => books.item(id),
  unitsHeld: (books, id) => books.unitsOfItem(id),
  check(books, item, before) {
    const { barcode, sku } = item;
    if (barcode && barcode !== before?.barcode) {
      const holder = books.itemByBarcode(barcodeKeyOf(barcode));
      refuseIfTaken('duplicate_barcode', 'Used by', item, holder);
    }
    if (sku && sku !== before?.sku) {
      refuseIfTaken('duplicate_sku', 'SKU used by', item, books.itemBySku(skuKeyOf(sku)));
    }
  },
  logAs: (item, action) => ({ type: ENTRY_TYPES[action], itemId: item.id, branchId: null }),
  write: (_books, item) => ({
    items: [Object.assign({}, item, { barcodeType: barcodeTypeOf(item.barcode) })],
  }),
};

function validDigits(barcode: string): string {
  const reading = readBarcode(barcode);
  if (!reading.valid) refuse('invalid_barcode', INVALID_BARCODE, { hint: reading.cause });
  return reading.digits;
}

const create: Rule<'item.create'> = ({ id, name, sku = null, barcode, unit }, context) => {
  const digits = barcode ? validDigits(barcode) : null;
  const values = { id, name, sku, barcode: digits, barcodeType: null, unit: unit ?? DEFAULT_UNIT };
  return createRecord(items, values, context);
};

const update: Rule<'item.update'> = ({ id, changes: { barcode, unit, ...named } }, context) => {
  const changes = {
    ...named,
    barcode: barcode && validDigits(barcode),
    unit: unit === null ? DEFAULT_UNIT : unit,
  };
  return editRecord(items, { id, changes }, context);
};

export const itemRules = { create, update, ...retirementRules(items) };
