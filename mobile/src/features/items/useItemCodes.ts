import { isLink, MAX_OTHER_BARCODES } from '@mbi/domain';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useFieldArray } from 'react-hook-form';

import { showSnackbar } from '@/components';
import { useHardwareScanner } from '@/platform/hardwareScanner';

import { NOT_A_BARCODE, type Refusal, sentenceOf, useScanFeedback } from '../scan/useScanFeedback';
import { ALREADY_HAS_CODE, isCaseCode, type ItemForm, keyOf, type TypedCode } from './itemForm';

export type CodeFieldName = 'sku' | 'barcode' | `otherBarcodes.${number}.barcode`;

export interface ItemCodes {
  rows: (TypedCode & { id: string })[];
  addEmptyRow(): void;
  removeRow(index: number): void;
  /** Puts a code from the camera into that field, or into a further code's if none is named. */
  put(digits: string, field?: CodeFieldName): void;
  /** For each field that takes a code, so that a hardware scan goes to the one with the focus. */
  focusProps(field: CodeFieldName): { onFocus(): void; onBlur(): void };
}

export const NO_MORE_CODES = {
  reason: `An item can have at most ${MAX_OTHER_BARCODES} further codes`,
  hint: 'Remove one to add another.',
};

function show(refusal: Refusal | undefined): void {
  if (refusal) showSnackbar({ message: sentenceOf(refusal) });
}

/** The item form's codes, and the place of each scan among them. */
export function useItemCodes(form: ItemForm): ItemCodes {
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'otherBarcodes' });
  const focused = useRef<CodeFieldName>(undefined);
  const giveFeedback = useScanFeedback();

  const fill = (field: CodeFieldName, text: string): undefined => {
    form.setValue(field, text, { shouldDirty: true, shouldValidate: true });
    if (!form.getValues('name').trim()) form.setFocus('name');
  };
  const put = (digits: string, field?: CodeFieldName): Refusal | undefined => {
    if (field && !(field === 'barcode' && isCaseCode(digits))) return fill(field, digits);
    const { barcode: main, otherBarcodes } = form.getValues();
    const keys = [main, ...otherBarcodes.map(({ barcode }) => barcode)].map(keyOf);
    if (keys.includes(keyOf(digits) ?? digits)) return { reason: ALREADY_HAS_CODE };
    if (rows.length >= MAX_OTHER_BARCODES) return NO_MORE_CODES;
    append({ barcode: digits, units: '' }, { focusName: `otherBarcodes.${rows.length}.units` });
    return undefined;
  };
  /** Outside the field with the focus, a scan fills what is empty and overwrites nothing. */
  const place = (text: string): Refusal | undefined => {
    if (isLink(text)) return NOT_A_BARCODE;
    const { sku, barcode } = form.getValues();
    // A code with letters, as on a shop's own label, is a SKU.
    if (!/\p{L}/u.test(text))
      return put(text, focused.current ?? (barcode ? undefined : 'barcode'));
    if (!sku || focused.current === 'sku') return fill('sku', text);
    return { reason: 'This item has a SKU', hint: 'To replace it, tap it and scan again.' };
  };
  useHardwareScanner(text => {
    const refusal = place(text);
    giveFeedback(!refusal);
    show(refusal);
  }, useIsFocused());

  return {
    rows,
    addEmptyRow: () => append({ barcode: '', units: '' }),
    removeRow(index) {
      focused.current = undefined;
      remove(index);
    },
    put: (digits, field) => show(put(digits, field)),
    focusProps: field => ({
      onFocus: () => (focused.current = field),
      onBlur: () => (focused.current = undefined),
    }),
  };
}
