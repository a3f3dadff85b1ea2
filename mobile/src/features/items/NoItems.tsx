import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components';
import { useCan } from '@/hooks';

import { useAddToItem } from '../scan/useAddToItem';
import { newItemFrom } from './itemLists';

interface Props {
  query: string;
  /** Offers to add a barcode that was not found to an item. */
  teaches?: boolean;
  onCreate?(start: ReturnType<typeof newItemFrom>): void;
}

/** An empty catalogue, or a search without a match. */
export function NoItems({ query, teaches, onCreate }: Props): ReactNode {
  const canEdit = useCan('editItems');
  const addToItem = useAddToItem();
  const start = newItemFrom(query);
  const label = start.barcode ? 'Create item with this barcode' : 'Add item';
  const action = canEdit && onCreate ? { label, onPress: () => onCreate(start) } : false;
  if (query) {
    const message = `No item’s name, SKU or barcode matches “${query}”.`;
    const { barcode } = start;
    return (
      <EmptyState icon="magnify" title="Not found" message={message} action={action}>
        {canEdit && teaches && barcode && (
          <Button label="Add to an existing item" onPress={() => addToItem(barcode)} />
        )}
      </EmptyState>
    );
  }
  const message = canEdit
    ? 'Add what you keep in stock, or scan a barcode to start from it.'
    : 'Items appear here once a manager has added them.';
  return (
    <EmptyState
      icon="package-variant-closed"
      title="No items yet"
      message={message}
      action={action}
    />
  );
}
