import { DEFAULT_UNIT } from '@mbi/domain';
import type { ReactNode } from 'react';

import { FormField, Group } from '@/components';

import { ScanBarcodeButton } from '../scan/ScanBarcodeButton';
import type { ItemForm } from './itemForm';
import type { ItemCodes } from './useItemCodes';

interface Props {
  form: ItemForm;
  codes: ItemCodes;
  isNew: boolean;
  /** Why the barcode was refused. */
  hint?: string;
}

const VERBATIM = { autoCorrect: false, autoComplete: 'off' } as const;

export function ItemFields({ form: { control }, codes, isNew, hint }: Props): ReactNode {
  return (
    <Group footer={hint ?? 'Only the name is needed. The barcode is the one on a single unit.'}>
      <FormField control={control} name="name" label="Name" autoFocus={isNew} autoComplete="off" />
      <FormField
        control={control}
        name="sku"
        label="SKU"
        autoCapitalize="characters"
        {...codes.focusProps('sku')}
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
        trailing={
          <ScanBarcodeButton
            label="Scan barcode"
            onScanned={digits => codes.put(digits, 'barcode')}
          />
        }
        {...codes.focusProps('barcode')}
        {...VERBATIM}
      />
    </Group>
  );
}
