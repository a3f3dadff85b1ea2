import type { ReactNode } from 'react';

import { Group, Row, Screen, section } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useNavigate, useReturnResult } from '@/navigation';
import { device } from '@/platform/device';

import { itemInCase } from '../scan/cartons';
import { useScansInFront } from '../scan/useScansInFront';
import { useRecentItemIds } from './itemLists';
import { ItemRow } from './ItemRow';
import { NoItems } from './NoItems';
import { useItemSearch } from './useItemSearch';

export function ItemPicker({ route }: ScreenProps<'ItemPicker'>): ReactNode {
  const { zoneId, purpose, barcode, scans } = route.params;
  const isFilter = purpose === 'filter';
  const returnResult = useReturnResult('ItemPicker');
  const navigate = useNavigate();
  const canCreate = useCan('editItems') && !isFilter;
  const recentIds = useRecentItemIds();
  const scope = isFilter ? 'all' : 'active';
  const { query, itemIds, findMore, field } = useItemSearch(scope, returnResult);
  useScansInFront(text => {
    const itemId = device.store.getState().view?.itemIdForEnter(text, scope);
    if (itemId) returnResult(itemId);
    else field.onChange(text);
    return itemId ? 'good' : 'bad';
  }, scans !== 'pass');
  const likelyId = useCompany(view => barcode && !query && itemInCase(view, barcode)?.id);
  const showsRecent = !query && recentIds.length > 0 && itemIds.length > recentIds.length;
  const create = (start: object): void =>
    navigate('ItemEditor', start, ({ id }) => returnResult(id));
  const rows = {
    keyOf: (id: string) => id,
    renderRow: (id: string) => <ItemRow itemId={id} zoneId={zoneId} onChoose={returnResult} />,
  };

  return (
    <Screen
      title="Choose an item"
      subtitle={barcode && `For the code ${barcode}`}
      actions={[
        canCreate &&
          itemIds.length > 0 && { label: 'Add item', icon: 'plus', onPress: () => create({}) },
      ]}
      search={{ ...field, autoFocus: true }}
      onEndReached={findMore}
      sections={[
        likelyId &&
          section({
            key: 'likely',
            header: 'Its barcode matches the case',
            data: [likelyId],
            ...rows,
          }),
        showsRecent && section({ key: 'recent', header: 'Recent', data: recentIds, ...rows }),
        section({
          key: 'all',
          header: showsRecent || likelyId ? 'A to Z' : undefined,
          data: itemIds,
          ...rows,
        }),
      ]}
    >
      {isFilter && !query && (
        <Group>
          <Row title="All items" chevron={false} onPress={() => returnResult('')} />
        </Group>
      )}
      {itemIds.length === 0 && <NoItems query={query} onCreate={canCreate ? create : undefined} />}
    </Screen>
  );
}
