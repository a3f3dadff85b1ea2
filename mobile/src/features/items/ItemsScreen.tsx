import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import {
  Chip,
  ChipLine,
  EmptyState,
  Screen,
  type Section,
  section,
  showFailure,
  useKeptState,
} from '@/components';
import { useCan, useCompany } from '@/hooks';
import { useNavigate, useOpenDetail } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { ItemRow } from './ItemRow';
import { NoItems } from './NoItems';
import { useItemSearch } from './useItemSearch';

const NONE: readonly string[] = [];
const OTHER_SCOPE_SHOWN = 200;

export function ItemsScreen(): ReactNode {
  const navigate = useNavigate();
  const canEdit = useCan('editItems');
  const openId = useOpenDetail('Item')?.itemId;
  const branch = useCompany(view => view.branch(view.itemsBranchId ?? ''));
  const branchId = branch?.id;
  const hasBranches = useCompany(view => view.branches().filter(b => !b.archived).length > 1);
  const hasArchived = useCompany(view => view.searchItemIds('', 'archived', 1).length > 0);
  const [wantsArchived, setWantsArchived] = useKeptState('archived', false);
  const showsArchived = hasArchived && wantsArchived;
  const scope = showsArchived ? 'archived' : 'active';
  const { query, itemIds, findMore, field } = useItemSearch(scope, itemId =>
    navigate('Item', { itemId, branchId }),
  );
  const listedIds = useCompany(
    view => (branchId ? view.byBranch.itemIdsIn(branchId, query, scope) : itemIds),
    shallowEqual,
  );
  // A search also says where its matches are when the filters hide them.
  const elsewhereIds = useMemo(() => {
    if (!branchId || !query) return NONE;
    const listed = new Set(listedIds);
    return itemIds.filter(id => !listed.has(id));
  }, [branchId, query, listedIds, itemIds]);
  const otherScopeIds = useCompany(view =>
    query && itemIds.length === 0 ? view.itemIdsOutOfScope(query, scope, OTHER_SCOPE_SHOWN) : NONE,
  );

  const isFound = itemIds.length + otherScopeIds.length > 0;
  const create = (start: object): void => navigate('ItemEditor', { ...start, next: 'open' });
  const chooseBranch = (): void =>
    navigate('BranchPicker', { purpose: 'filter', value: branchId }, id => {
      device.company.narrowItemsTo(id || undefined).catch(showFailure);
    });
  const group = (key: string, data: readonly string[], header?: string): Section =>
    section({
      key,
      header,
      data,
      keyOf: id => id,
      renderRow: id => <ItemRow itemId={id} branchId={branchId} selected={id === openId} />,
    });
  const offersBranches = branch !== undefined || (hasBranches && (isFound || query !== ''));

  return (
    <Screen
      title="Items"
      actions={[
        canEdit && isFound && { label: 'Add item', icon: 'plus', onPress: () => create({}) },
      ]}
      search={field}
      onEndReached={findMore}
      sections={[
        group('items', listedIds),
        group('elsewhere', elsewhereIds, `Not in ${branch?.name}`),
        group('other', otherScopeIds, showsArchived ? 'In use, not archived' : 'Archived'),
      ]}
    >
      {(offersBranches || hasArchived) && (
        <View style={styles.filters}>
          <ChipLine label="Filters">
            {offersBranches && (
              <Chip
                label={branch?.name ?? 'All branches'}
                icon="chevron-down"
                selected={branch !== undefined}
                onPress={chooseBranch}
              />
            )}
            {hasArchived && (
              <Chip
                role="checkbox"
                label="Archived"
                selected={showsArchived}
                onPress={() => setWantsArchived(!showsArchived)}
              />
            )}
          </ChipLine>
        </View>
      )}
      {!isFound && <NoItems teaches query={query} onCreate={create} />}
      {isFound && !query && listedIds.length === 0 && (
        <EmptyState
          icon="package-variant-closed"
          title={`None in ${branch?.name}`}
          message="Search, or choose all branches, to see the other items."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: space.sm } });
