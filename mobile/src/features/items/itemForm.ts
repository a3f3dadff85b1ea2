import {
  barcodeKeyOf,
  DEFAULT_UNIT,
  findBarcode,
  INVALID_BARCODE,
  type Item,
  type ItemBarcode,
  itemFieldsSchema,
  readBarcode,
} from '@mbi/domain';
import type { Change } from '@mbi/sync';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { RecordParts } from '../records/RecordEditor';
import { presetPackSize, readPackSize } from '../scan/packSize';

export const ALREADY_HAS_CODE = 'This item has that code already';

/** What two texts have in common if they are the same code. */
export function keyOf(text: string | null | undefined): string | undefined {
  const reading = readBarcode(text ?? '');
  return reading.valid ? reading.key : undefined;
}

export function isCaseCode(text: string): boolean {
  const reading = readBarcode(text);
  return reading.valid && reading.type === 'gtin14';
}

/** Empty units mean the code's default, if it has one. A row that is left empty is no code. */
const furtherCodeSchema = z
  .object({ barcode: z.string().trim(), units: z.string().trim() })
  .transform(({ barcode, units }, context): ItemBarcode | null => {
    const refuse = (field: string, message: string): never => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    if (!barcode) return units ? refuse('barcode', 'Enter a barcode') : null;
    const reading = readBarcode(barcode);
    if (!reading.valid) return refuse('barcode', `${INVALID_BARCODE}. ${reading.cause}`);
    const size = readPackSize(units || presetPackSize(reading));
    return size.valid
      ? { barcode: reading.digits, units: size.quantity }
      : refuse('units', size.cause);
  });

export const itemFormSchema = itemFieldsSchema
  .extend({ otherBarcodes: z.array(furtherCodeSchema) })
  .superRefine(({ barcode, otherBarcodes }, context) => {
    const keys = new Set([keyOf(barcode)]);
    otherBarcodes.forEach((code, index) => {
      const key = keyOf(code?.barcode);
      const path = ['otherBarcodes', index, 'barcode'];
      if (key && keys.has(key))
        context.addIssue({ code: 'custom', path, message: ALREADY_HAS_CODE });
      keys.add(key);
    });
  });

export type TypedCode = z.input<typeof furtherCodeSchema>;
type TypedItem = z.input<typeof itemFormSchema>;
type ParsedItem = z.output<typeof itemFormSchema>;
export type ItemForm = UseFormReturn<TypedItem, unknown, ParsedItem>;

export function valuesOf(item: Item): TypedItem {
  const { name, sku, unit, barcode, otherBarcodes } = item;
  return {
    name,
    sku: sku ?? '',
    unit,
    barcode: barcode ?? '',
    otherBarcodes: otherBarcodes.map(code => ({ ...code, units: String(code.units) })),
  };
}

/** A case's code is never the main barcode. */
export function valuesOfNewItem({ name = '', barcode = '' }): TypedItem {
  const isCase = isCaseCode(barcode);
  return {
    name,
    sku: '',
    unit: DEFAULT_UNIT,
    barcode: isCase ? '' : barcode,
    otherBarcodes: isCase ? [{ barcode, units: '' }] : [],
  };
}

/**
 * Only the codes that the user touched are sent, so a colleague's survive. Removals go first and
 * additions last, which lets a code change between main and further in one save.
 */
export function partsOfItem(
  { otherBarcodes: rows, ...fields }: ParsedItem,
  { id, opened, newId }: { id: string; opened: readonly ItemBarcode[]; newId(): string },
): RecordParts {
  const otherBarcodes = rows.filter(code => code !== null);
  const unitsIn = (codes: readonly ItemBarcode[], barcode: string): number | undefined =>
    findBarcode(codes, barcodeKeyOf(barcode))?.units;
  const before = opened
    .filter(({ barcode }) => !unitsIn(otherBarcodes, barcode))
    .map(({ barcode }): Change => ({
      id: newId(),
      kind: 'item.removeBarcode',
      payload: { id, barcode },
    }));
  const after = otherBarcodes
    .filter(({ barcode, units }) => unitsIn(opened, barcode) !== units)
    .map((code): Change => ({ id: newId(), kind: 'item.addBarcode', payload: { id, ...code } }));
  return { fields, before, after };
}
