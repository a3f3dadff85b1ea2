import { DEFAULT_UNIT, type itemFieldsSchema } from '@mbi/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { FormField, Group } from '@/components';
import { useHardwareScanner } from '@/platform/hardwareScanner';

import { ScanBarcodeButton } from '../scan/ScanBarcodeButton';

type Schema = typeof itemFieldsSchema;

interface Props {
  form: UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;
  isNew: boolean;
  /** Why the barcode was refused. */
  hint?: string;
}

const VERBATIM = { autoCorrect: false, autoComplete: 'off' } as const;

export function ItemFields({ form, isNew, hint }: Props): ReactNode {
  const { control } = form;
  const setBarcode = (digits: string): void =>
    form.setValue('barcode', digits, { shouldDirty: true, shouldValidate: true });

  // Whichever field has the focus. A code with letters, as on a shop's own label, is a SKU.
  useHardwareScanner(text => {
    if (/\D/.test(text)) form.setValue('sku', text, { shouldDirty: true, shouldValidate: true });
    else setBarcode(text);
    if (!form.getValues('name').trim()) form.setFocus('name');
  }, useIsFocused());

  return (
    <Group footer={hint ?? 'Only the name is needed. Barcodes are EAN-13, UPC-A or UPC-E.'}>
      <FormField control={control} name="name" label="Name" autoFocus={isNew} autoComplete="off" />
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
        trailing={<ScanBarcodeButton onScanned={setBarcode} />}
        {...VERBATIM}
      />
    </Group>
  );
}
