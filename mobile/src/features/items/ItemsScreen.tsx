import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, section, Segmented, useKeptState } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { useNavigate, useOpenDetail } from '@/navigation';
import { space } from '@/theme';

import { ItemRow } from './ItemRow';
import { NoItems } from './NoItems';
import { useItemSearch } from './useItemSearch';

const SCOPES = [
  { value: 'active', label: 'In use' },
  { value: 'archived', label: 'Archived' },
] as const;

export function ItemsScreen(): ReactNode {
  const navigate = useNavigate();
  const canEdit = useCan('editItems');
  const openId = useOpenDetail('Item')?.itemId;
  const open = (itemId: string): void => navigate('Item', { itemId });
  const hasArchived = useCompany(view => view.searchItemIds('', 'archived', 1).length > 0);
  const [chosenScope, setScope] = useKeptState<'active' | 'archived'>('scope', 'active');
  const scope = hasArchived ? chosenScope : 'active';
  const { query, itemIds, findMore, field } = useItemSearch(scope, open);
  // A search that finds nothing in use may still be for something archived.
  const archivedIds = useCompany(view =>
    query && itemIds.length === 0 ? view.searchItemIds(query, 'archived') : undefined,
  );
  const shownIds = archivedIds ?? itemIds;
  const create = (start: object): void => navigate('ItemEditor', { ...start, next: 'open' });

  return (
    <Screen
      title="Items"
      actions={[
        canEdit &&
          shownIds.length > 0 && { label: 'Add item', icon: 'plus', onPress: () => create({}) },
      ]}
      search={field}
      onEndReached={findMore}
      sections={[
        section({
          key: 'items',
          data: shownIds,
          keyOf: id => id,
          renderRow: id => <ItemRow itemId={id} selected={id === openId} />,
        }),
      ]}
    >
      {hasArchived && (
        <View style={styles.scopes}>
          <Segmented label="Show" options={SCOPES} value={scope} onChange={setScope} />
        </View>
      )}
      {shownIds.length === 0 && <NoItems query={query} onCreate={create} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ scopes: { paddingBottom: space.md } });
