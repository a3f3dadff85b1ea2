import { fields, formatQuantity, readTypedQuantity } from '@mbi/domain';
import type { RejectedGroup } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';

import {
  Editor,
  EmptyState,
  FormField,
  Group,
  QuantityStepper,
  Screen,
  Sheet,
  Text,
  useZodForm,
} from '@/components';
import { useCompany } from '@/hooks';
import type { ScreenProps } from '@/navigation';

import { changesIn, FIELD_LABELS, fieldsOf, quantityOf, retry, type TypedFields } from './rejected';
import { countOfChanges, explainRejection } from './wording';

const GONE = <EmptyState icon="check-circle-outline" title="Already retried or discarded" />;

/** The group as it was when the screen opened: a retry takes it off the list before that closes. */
function useRejectedGroup(operationId: string): RejectedGroup | undefined {
  const found = useCompany(view =>
    view.rejectedGroups().find(({ cause }) => cause.operation.id === operationId),
  );
  return useState(found)[0];
}

const alongWith = ({ dependents: { length } }: RejectedGroup): string =>
  length > 0 ? ` Also retries ${countOfChanges(length)} behind it.` : '';

export function RetryMovementSheet({ route }: ScreenProps<'RetryMovement'>): ReactNode {
  const group = useRejectedGroup(route.params.operationId);
  const operation = group?.cause.operation;
  const [text, setText] = useState(String((operation && quantityOf(operation)) ?? ''));
  const available = useCompany(view => {
    if (operation?.kind === 'stock.transfer') {
      return view.quantity(operation.payload.itemId, operation.payload.fromZoneId);
    }
    const taken = operation?.kind === 'stock.adjust' && operation.payload;
    return taken && taken.delta < 0 && !taken.count
      ? view.quantity(taken.itemId, taken.zoneId)
      : null;
  });
  if (!group) return <Sheet title="Retry">{GONE}</Sheet>;

  const { description, rejection } = group.cause;
  const typed = readTypedQuantity(text);
  const stock = available === null ? null : `${formatQuantity(available)} available now.`;
  const tooMany = typed.valid && typed.quantity > (available ?? Infinity);
  const shortage = tooMany ? `Only ${stock}` : undefined;
  return (
    <Sheet
      title={description.title}
      subtitle={description.detail}
      saveLabel="Retry"
      canSave={typed.valid && !tooMany}
      error={typed.valid ? shortage : typed.cause}
      onSave={() => typed.valid && retry(changesIn(group), { quantity: typed.quantity })}
    >
      <QuantityStepper label="Quantity" value={text} onChange={setText} autoFocus />
      {!tooMany && (
        <Text variant="label" tone="muted" center>
          {(stock ?? explainRejection(rejection)) + alongWith(group)}
        </Text>
      )}
    </Sheet>
  );
}

export function RetryRecordEditor({ route }: ScreenProps<'RetryRecord'>): ReactNode {
  const group = useRejectedGroup(route.params.operationId);
  return group ? <RecordForm group={group} /> : <Screen title="Retry">{GONE}</Screen>;
}

// The limits that differ between kinds of record are checked by the retry itself.
const { itemName: name, sku, barcode, aisle, shelf } = fields;
const correctionSchema = z.object({ name, sku, barcode, aisle, shelf }).partial();

function RecordForm({ group }: { group: RejectedGroup }): ReactNode {
  const { operation, description, rejection } = group.cause;
  const typed = fieldsOf(operation);
  const form = useZodForm(correctionSchema, typed);
  return (
    <Editor
      title="Correct and retry"
      subtitle={description.title}
      saveLabel="Retry"
      form={form}
      onSave={corrected => retry(changesIn(group), { fields: corrected })}
    >
      <Group footer={explainRejection(rejection) + alongWith(group)}>
        {(Object.keys(typed) as (keyof TypedFields)[]).map(field => (
          <FormField
            key={field}
            control={form.control}
            name={field}
            label={FIELD_LABELS[field]}
            inputMode={field === 'barcode' ? 'numeric' : 'text'}
            autoCorrect={false}
          />
        ))}
      </Group>
    </Editor>
  );
}
