import { DEFAULT_UNIT, itemFieldsSchema, type Rejection } from '@mbi/domain';
import { type ReactNode, useState } from 'react';

import { Group, Row, useZodForm } from '@/components';
import { useCompany } from '@/hooks';
import { type EditorResult, type ScreenProps, useNavigate, useReturnResult } from '@/navigation';

import { RecordEditor } from '../records/RecordEditor';
import { ItemFields } from './ItemFields';

const FIELD_OF_REFUSAL: Partial<Record<string, 'barcode' | 'sku'>> = {
  invalid_barcode: 'barcode',
  duplicate_barcode: 'barcode',
  duplicate_sku: 'sku',
};

export function ItemEditor({ route }: ScreenProps<'ItemEditor'>): ReactNode {
  const { itemId, name, barcode, next } = route.params;
  const navigate = useNavigate();
  const returnResult = useReturnResult('ItemEditor');
  const item = useCompany(view => (itemId ? view.item(itemId) : undefined));
  const form = useZodForm(itemFieldsSchema, {
    name: item?.name ?? name ?? '',
    sku: item?.sku ?? '',
    unit: item?.unit ?? DEFAULT_UNIT,
    barcode: item?.barcode ?? barcode ?? '',
  });
  const [lastRefusal, setLastRefusal] = useState<Rejection>();
  const refusedField = lastRefusal && FIELD_OF_REFUSAL[lastRefusal.code];
  // The form drops the error when the field is edited, and its explanation goes with it.
  const isRefused = refusedField && form.formState.errors[refusedField]?.type === 'refused';
  const refusal = isRefused ? lastRefusal : undefined;
  const holder = useCompany(view => (refusal?.itemId ? view.item(refusal.itemId) : undefined));

  const showRefusal = (rejection: Rejection): boolean => {
    const field = FIELD_OF_REFUSAL[rejection.code];
    if (!field) return false;
    setLastRefusal(rejection);
    form.setError(field, { type: 'refused', message: rejection.reason });
    form.setFocus(field, { shouldSelect: true });
    return true;
  };
  const finish = (result: EditorResult): void => {
    returnResult(result);
    if (next) navigate('Item', { itemId: result.id });
    if (next === 'receive') navigate('Adjust', { itemId: result.id, reason: 'received' });
  };

  return (
    <RecordEditor
      noun="item"
      recordId={itemId}
      record={item}
      form={form}
      onRefused={showRefusal}
      onDone={finish}
    >
      <ItemFields form={form} isNew={!itemId} hint={refusal?.hint} />
      {holder && (
        <Group>
          <Row
            title={`Open ${holder.name}`}
            onPress={() => navigate('Item', { itemId: holder.id })}
          />
        </Group>
      )}
    </RecordEditor>
  );
}
