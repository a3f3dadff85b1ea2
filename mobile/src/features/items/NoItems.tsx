import type { ReactNode } from 'react';

import { EmptyState } from '@/components';
import { useCan } from '@/hooks';

import { newItemFrom } from './itemLists';

interface Props {
  query: string;
  onCreate?(start: ReturnType<typeof newItemFrom>): void;
}

/** An empty catalogue, or a search without a match. */
export function NoItems({ query, onCreate }: Props): ReactNode {
  const canEdit = useCan('editItems');
  const start = newItemFrom(query);
  const label = start.barcode ? 'Create item with this barcode' : 'Add item';
  const action = canEdit && onCreate ? { label, onPress: () => onCreate(start) } : false;
  if (query) {
    const message = `No item’s name, SKU or barcode matches “${query}”.`;
    return <EmptyState icon="magnify" title="Not found" message={message} action={action} />;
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
