import { readBarcode } from '@mbi/domain';
import type { CompanyView, ItemScope } from '@mbi/sync';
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

/** What Enter in a search means: the item with that barcode, or else the only match. */
export function itemIdForEnter(
  view: CompanyView,
  query: string,
  scope: ItemScope,
): string | undefined {
  const barcode = readBarcode(query);
  const scanned = barcode.valid ? view.itemByBarcode(barcode.key) : undefined;
  if (scanned) return scanned.id;
  const matches = query.trim() ? view.searchItemIds(query, scope) : [];
  return matches.length === 1 ? matches[0] : undefined;
}

/** A search that found nothing, as the start of a new item. */
export function newItemFrom(query: string): { barcode?: string; name?: string } {
  const barcode = readBarcode(query);
  return barcode.valid ? { barcode: barcode.digits } : { name: query.trim() || undefined };
}
