// The fields of an item whose last write must win, by the names that the oracle gives them.
import { findBarcode, type Item, type Operation } from '@mbi/domain';

/** It is never a main barcode, so only the operations that name it can change it. */
export const CASE_CODE = '14006381333938';

const CASE_UNITS = 'units of a case';
const MINIMUM = 'minimum in ';

function writesOf({ kind, payload }: Operation): Record<string, unknown> {
  switch (kind) {
    case 'item.create':
      return { name: payload.name, unit: payload.unit ?? 'pcs' };
    case 'item.update':
      return { name: payload.changes.name, unit: payload.changes.unit };
    case 'item.addBarcode':
      return payload.barcode === CASE_CODE ? { [CASE_UNITS]: payload.units ?? 1 } : {};
    case 'item.removeBarcode':
      return payload.barcode === CASE_CODE ? { [CASE_UNITS]: null } : {};
    case 'item.setMinimum':
      return { [MINIMUM + payload.branchId]: payload.minimum };
    default:
      return {};
  }
}

export function fieldsWrittenBy(operation: Operation, itemId: string): [string, unknown][] {
  const { payload } = operation;
  if (!('id' in payload) || payload.id !== itemId) return [];
  return Object.entries(writesOf(operation)).filter(([, value]) => value !== undefined);
}

export function valueOf(item: Item, field: string): unknown {
  if (field === 'name' || field === 'unit') return item[field];
  if (field === CASE_UNITS) return findBarcode(item.otherBarcodes, CASE_CODE)?.units ?? null;
  return item.minimums[field.slice(MINIMUM.length)] ?? null;
}
