import { INVALID_BARCODE, isLink, MAX_OTHER_BARCODES, readBarcode } from '@mbi/domain';
import { useRef } from 'react';
import { useFieldArray } from 'react-hook-form';

import type { Verdict } from '../scan/useCodeInput';
import { NOT_A_BARCODE } from '../scan/useScanFeedback';
import { showIfRefused, useScansInFront } from '../scan/useScansInFront';
import { ALREADY_HAS_CODE, isCaseCode, type ItemForm, keyOf, type TypedCode } from './itemForm';

export type CodeFieldName = 'sku' | 'barcode' | `otherBarcodes.${number}.barcode`;

export interface ItemCodes {
  rows: (TypedCode & { id: string })[];
  addEmptyRow(): void;
  removeRow(index: number): void;
  /** Puts a valid barcode into that field, or into a new row if none is named. */
  put(digits: string, field?: CodeFieldName): void;
  /** For each field that takes a code, so that a hardware scan can go to the one with the focus. */
  focusProps(field: CodeFieldName): { onFocus(): void; onBlur(): void };
}

export const NO_MORE_CODES = {
  reason: `An item can have at most ${MAX_OTHER_BARCODES} further codes`,
  hint: 'Remove one to add another.',
};

/** The item form's codes, and the place of each scan among them. */
export function useItemCodes(form: ItemForm): ItemCodes {
  const list = useFieldArray({ control: form.control, name: 'otherBarcodes' });
  const rows = list.fields;
  const focused = useRef<CodeFieldName>(undefined);

  const fill = (field: CodeFieldName, text: string): Verdict => {
    form.setValue(field, text, { shouldDirty: true, shouldValidate: true });
    if (!form.getValues('name').trim()) form.setFocus('name');
    return 'good';
  };
  const put = (digits: string, field?: CodeFieldName): Verdict => {
    if (field && !(field === 'barcode' && isCaseCode(digits))) return fill(field, digits);
    const { barcode: main, otherBarcodes } = form.getValues();
    const keys = [main, ...otherBarcodes.map(({ barcode }) => barcode)].map(keyOf);
    if (keys.includes(keyOf(digits))) return { reason: ALREADY_HAS_CODE };
    if (rows.length >= MAX_OTHER_BARCODES) return NO_MORE_CODES;
    const focusName = `otherBarcodes.${rows.length}.units`;
    list.append({ barcode: digits, units: '' }, { focusName });
    return 'good';
  };

  // A scan overwrites only the field that has the focus.
  useScansInFront(text => {
    if (isLink(text)) return NOT_A_BARCODE;
    const { sku, barcode } = form.getValues();
    const field = focused.current;
    const reading = readBarcode(text);
    if (reading.valid) {
      const emptyField = barcode ? undefined : 'barcode';
      return put(reading.digits, field && field !== 'sku' ? field : emptyField);
    }
    // A code with letters, as on a shop's own label, is a SKU.
    const hasLetters = /\p{L}/u.test(text);
    if (field === 'sku' || (hasLetters && !sku)) return fill('sku', text);
    if (hasLetters) return { reason: 'This item has a SKU', hint: 'To replace it, tap it first.' };
    if (!field) return { reason: INVALID_BARCODE, hint: reading.cause };
    fill(field, text);
    return 'bad';
  });

  return {
    rows,
    addEmptyRow: () => list.append({ barcode: '', units: '' }),
    removeRow(index) {
      focused.current = undefined;
      list.remove(index);
    },
    put: (digits, field) => showIfRefused(put(digits, field)),
    focusProps: field => ({
      onFocus: () => (focused.current = field),
      onBlur: () => (focused.current = undefined),
    }),
  };
}
