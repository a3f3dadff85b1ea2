import type { DeviceState, ItemScope } from '@mbi/sync';
import type { ComponentProps } from 'react';
import { useStore } from 'react-redux';

import { type SearchField, useKeptState } from '@/components';
import { useCompany } from '@/hooks';

import { ITEM_SEARCH_HINT } from './itemLists';

/** A first letter matches most items, and only those near the screen are worth finding. */
const FIRST_MATCHES = 200;

interface ItemSearch {
  query: string;
  itemIds: readonly string[];
  /** For the end of the list. */
  findMore(): void;
  field: ComponentProps<typeof SearchField>;
}

/** Filters as the user types. Enter, as a hardware scanner sends it, chooses the item. */
export function useItemSearch(scope: ItemScope, onChoose: (itemId: string) => void): ItemSearch {
  const store = useStore<DeviceState>();
  const [value, setValue] = useKeptState('search', '');
  const query = value.trim();
  const [wanted, setWanted] = useKeptState('matchesWanted', { query, limit: FIRST_MATCHES });
  const limit = wanted.query === query ? wanted.limit : FIRST_MATCHES;
  const itemIds = useCompany(view => view.searchItemIds(query, scope, limit));
  const findMore = (): void => {
    if (itemIds.length === limit) setWanted({ query, limit: limit * 4 });
  };
  const onSubmit = (text: string): void => {
    const { view } = store.getState();
    const itemId = view?.itemIdForEnter(text, scope);
    if (!itemId) return;
    setValue('');
    onChoose(itemId);
  };
  return {
    query,
    itemIds,
    findMore,
    field: { value, onChange: setValue, onSubmit, placeholder: ITEM_SEARCH_HINT },
  };
}
