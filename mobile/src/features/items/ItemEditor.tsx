import type { Rejection } from '@mbi/domain';
import type { Change } from '@mbi/sync';
import { type ReactNode, useState } from 'react';

import { Group, Row, useZodForm } from '@/components';
import { useCompany } from '@/hooks';
import { type EditorResult, type ScreenProps, useNavigate, useReturnResult } from '@/navigation';
import { device } from '@/platform/device';

import { RecordEditor } from '../records/RecordEditor';
import { FurtherCodes } from './FurtherCodes';
import { ItemFields } from './ItemFields';
import {
  isCaseCode,
  type ItemForm,
  itemFormSchema,
  keyOf,
  partsOfItem,
  valuesOf,
  valuesOfNewItem,
} from './itemForm';
import { type CodeFieldName, useItemCodes } from './useItemCodes';

const FIELD_OF_REFUSAL: Partial<Record<string, CodeFieldName>> = {
  invalid_barcode: 'barcode',
  duplicate_barcode: 'barcode',
  duplicate_sku: 'sku',
};

function fieldOf(form: ItemForm, { code }: Rejection, change?: Change): CodeFieldName | undefined {
  if (change?.kind !== 'item.addBarcode') return FIELD_OF_REFUSAL[code];
  const key = keyOf(change.payload.barcode);
  const index = form.getValues('otherBarcodes').findIndex(typed => keyOf(typed.barcode) === key);
  return `otherBarcodes.${index}.barcode`;
}

export function ItemEditor({ route }: ScreenProps<'ItemEditor'>): ReactNode {
  const { itemId, barcode = '', next } = route.params;
  const navigate = useNavigate();
  const returnResult = useReturnResult('ItemEditor');
  const item = useCompany(view => (itemId ? view.item(itemId) : undefined));
  const [opened] = useState(item?.otherBarcodes ?? []);
  const form = useZodForm(itemFormSchema, item ? valuesOf(item) : valuesOfNewItem(route.params));
  const codes = useItemCodes(form);
  const [last, setLast] = useState<Rejection & { field: CodeFieldName }>();
  // The form drops the error when the field is edited, and its explanation goes with it.
  const isRefused =
    last && form.getFieldState(last.field, form.formState).error?.type === 'refused';
  const refusal = isRefused ? last : undefined;
  const holder = useCompany(view => (refusal?.itemId ? view.item(refusal.itemId) : undefined));

  const showRefusal = (rejection: Rejection, change?: Change): boolean => {
    const field = fieldOf(form, rejection, change);
    if (!field) return false;
    setLast({ ...rejection, field });
    form.setError(field, { type: 'refused', message: rejection.reason });
    form.setFocus(field, { shouldSelect: true });
    return true;
  };
  const finish = (result: EditorResult): void => {
    returnResult(result);
    if (next) navigate('Item', { itemId: result.id });
    if (next === 'receive') navigate('Adjust', { itemId: result.id, reason: 'received' });
  };

  const isFurther = refusal?.field.startsWith('otherBarcodes');
  const openHolder = holder && holder.id !== itemId && (
    <Group>
      <Row title={`Open ${holder.name}`} onPress={() => navigate('Item', { itemId: holder.id })} />
    </Group>
  );
  return (
    <RecordEditor
      noun="item"
      recordId={itemId}
      record={item}
      subtitle={isCaseCode(barcode) ? `In cases with the code ${barcode}` : undefined}
      form={form}
      partsOf={(values, id) => partsOfItem(values, { id, opened, newId: device.newId })}
      onRefused={showRefusal}
      onDone={finish}
    >
      <ItemFields
        form={form}
        codes={codes}
        isNew={!itemId}
        hint={refusal?.field === 'barcode' ? refusal.hint : undefined}
      />
      {!isFurther && openHolder}
      <FurtherCodes form={form} codes={codes} />
      {isFurther && openHolder}
    </RecordEditor>
  );
}
