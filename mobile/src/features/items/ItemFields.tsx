import { DEFAULT_UNIT, type itemFieldsSchema, readBarcode } from '@mbi/domain';
import { type ReactNode, useContext } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { FormField, Group, SubmitContext } from '@/components';

import { ScanBarcodeButton } from '../scan/ScanBarcodeButton';

type Schema = typeof itemFieldsSchema;

interface Props {
  form: UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;
  isNew: boolean;
  /** Why the barcode was refused. */
  hint?: string;
}

const VERBATIM = { autoCorrect: false, autoComplete: 'off' } as const;

/** The barcode comes last, because a hardware scanner ends it with Enter, which saves. */
export function ItemFields({ form, isNew, hint }: Props): ReactNode {
  const { control } = form;
  const submit = useContext(SubmitContext);
  const setBarcode = (digits: string): void =>
    form.setValue('barcode', digits, { shouldDirty: true, shouldValidate: true });

  const leaveName = (): unknown => {
    const scanned = readBarcode(form.getValues('name'));
    if (!scanned.valid || form.getValues('barcode')) return submit?.();
    // A scanner types into whichever field has the focus, and at first that is the name.
    form.resetField('name');
    return setBarcode(scanned.digits);
  };
  const leaveBarcode = (): unknown =>
    form.getValues('name').trim() ? submit?.() : form.setFocus('name');

  return (
    <Group footer={hint ?? 'Only the name is needed. Barcodes are EAN-13, UPC-A or UPC-E.'}>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={isNew}
        autoComplete="off"
        onSubmitEditing={leaveName}
      />
      <FormField
        control={control}
        name="sku"
        label="SKU"
        autoCapitalize="characters"
        {...VERBATIM}
      />
      <FormField
        control={control}
        name="unit"
        label="Unit"
        placeholder={DEFAULT_UNIT}
        autoCapitalize="none"
        selectTextOnFocus
        {...VERBATIM}
      />
      <FormField
        control={control}
        name="barcode"
        label="Barcode"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={leaveBarcode}
        trailing={<ScanBarcodeButton onScanned={setBarcode} />}
        {...VERBATIM}
      />
    </Group>
  );
}
