import { barcodeKeyOf } from '@mbi/domain';

import { CASE_CODE } from './itemFields';
import type { Action } from './screen';

// Few, so that offline devices pick the same one. The first two are one code in two forms.
const BARCODES = ['050000463916', '0050000463916', '4006381333931', null];
const FURTHER_CODES = [...BARCODES, CASE_CODE, CASE_CODE];

export const createItem: Action = ({ random, save }) => {
  const id = random.id();
  return save({ kind: 'item.create', payload: { id, name: id, barcode: random.pick(BARCODES) } });
};

export const editItem: Action = async screen => {
  const { random, save } = screen;
  const text = random.id().slice(0, 8);
  const changes = random.pick([{ name: text }, { unit: text }, { barcode: random.pick(BARCODES) }]);
  const id = screen.anyItemId();
  if (id && changes) await save({ kind: 'item.update', payload: { id, changes } });
};

export const addBarcode: Action = async screen => {
  const { random, save } = screen;
  const [id, barcode] = [screen.anyItemId(), random.pick(FURTHER_CODES)];
  const units = random.pick([undefined, 6, 12]);
  if (id && barcode) await save({ kind: 'item.addBarcode', payload: { id, barcode, units } });
};

export const removeBarcode: Action = async screen => {
  const { random, view, save } = screen;
  const barcode = random.pick(FURTHER_CODES);
  const id = barcode && (view.itemByBarcode(barcodeKeyOf(barcode))?.id ?? screen.anyItemId());
  if (id) await save({ kind: 'item.removeBarcode', payload: { id, barcode } });
};

export const setMinimum: Action = async screen => {
  const { random, view, save } = screen;
  const [id, branchId] = [screen.anyItemId(), random.pick(view.branches())?.id];
  const minimum = random.chance(0.2) ? null : random.between(0, 60);
  if (id && branchId) await save({ kind: 'item.setMinimum', payload: { id, branchId, minimum } });
};

export const createZone: Action = async ({ random, view, save }) => {
  const branchId = random.pick(view.branches())?.id;
  const payload = { id: random.id(), branchId, name: `Zone ${random.between(1, 2)}` };
  if (branchId) await save({ kind: 'zone.create', payload });
};

export const retire: Action = async screen => {
  const { random, view, save } = screen;
  const ids = {
    item: screen.anyItemId(),
    zone: screen.anyZoneId(),
    branch: random.pick(view.branches())?.id,
  };
  const noun = random.weighted({ item: 3, zone: 2, branch: 1 }) ?? 'item';
  const action = random.weighted({ archive: 1, restore: 1, delete: 2 }) ?? 'delete';
  const id = ids[noun];
  if (id) await save({ kind: `${noun}.${action}`, payload: { id } });
};
