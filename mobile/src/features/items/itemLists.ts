import { readBarcode } from '@mbi/domain';
import { shallowEqual } from 'react-redux';

import { useCompany } from '@/hooks';

const RECENT_ITEMS_SHOWN = 5;

export const ITEM_SEARCH_HINT = 'Name, SKU or barcode';

export function useRecentItemIds(): readonly string[] {
  return useCompany(
    view =>
      view.recents.recentItemIds
        .filter(id => {
          const item = view.item(id);
          return item && !item.deletedAt && !item.archived;
        })
        .slice(0, RECENT_ITEMS_SHOWN),
    shallowEqual,
  );
}

/** A search that found nothing, as the start of a new item. */
export function newItemFrom(query: string): { barcode?: string; name?: string } {
  const barcode = readBarcode(query);
  return barcode.valid ? { barcode: barcode.digits } : { name: query.trim() || undefined };
}
