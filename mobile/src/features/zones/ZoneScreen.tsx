import { placeLabel } from '@mbi/domain';
import { type ReactNode, useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState, IconButton, Row, Screen, section } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useGoBack, useNavigate } from '@/navigation';

import { useToday } from '../activity/times';
import { ITEM_SEARCH_HINT } from '../items/itemLists';
import { ItemRow } from '../items/ItemRow';
import { ArchivedNotice } from '../records/ArchivedNotice';
import { MissingRecord } from '../records/MissingRecord';
import { countOf, joinDetails } from '../records/wording';
import { useJobActions } from '../tally/useJobs';
import { describeLastCount } from './lastCount';
import { SEARCHABLE_FROM } from './zoneSearch';

export function ZoneScreen({ route }: ScreenProps<'Zone'>): ReactNode {
  const { zoneId } = route.params;
  const navigate = useNavigate();
  const goBack = useGoBack();
  const canEdit = useCan('editZones');
  const canMove = useCan('moveStock');
  const [query, setQuery] = useState('');
  const zone = useCompany(view => view.zone(zoneId));
  const branch = useCompany(view => zone && view.branch(zone.branchId));
  const itemCount = useCompany(view => view.itemIdsInZone(zoneId).length);
  const itemIds = useCompany(view => view.itemIdsInZone(zoneId, query.trim()), shallowEqual);
  const today = useToday();
  const lastCount = useCompany(view => zone && describeLastCount(view, zone, today));
  const jobs = useJobActions(zoneId);
  const renderControls = useCallback(
    (item: { id: string; name: string }) => <RowControls item={item} zoneId={zoneId} />,
    [zoneId],
  );

  if (!zone || zone.deletedAt) return <MissingRecord noun="zone" record={zone} />;
  const edit = (): void =>
    navigate(
      'ZoneEditor',
      { branchId: zone.branchId, zoneId },
      ({ deleted }) => deleted && goBack(),
    );
  const addItem = (): void =>
    navigate('ItemPicker', { zoneId }, itemId =>
      navigate('Adjust', { itemId, zoneId, reason: 'received' }),
    );
  const takesStock = canMove && !zone.archived && !branch?.archived;
  const add = { label: 'Add item here', onPress: addItem };
  const isSearchable = itemCount >= SEARCHABLE_FROM || query !== '';
  return (
    <Screen
      title={placeLabel(zone)}
      subtitle={joinDetails(branch?.name, countOf(itemCount, 'item'), lastCount)}
      actions={[canEdit && { label: 'Edit', onPress: edit }]}
      search={isSearchable && { value: query, onChange: setQuery, placeholder: ITEM_SEARCH_HINT }}
      sections={[
        section({
          key: 'items',
          placeholder: query ? `Nothing here matches “${query}”.` : undefined,
          firstRow: takesStock && !query && (
            <Row icon="plus" title={add.label} chevron={false} onPress={add.onPress} />
          ),
          data: itemIds,
          keyOf: id => id,
          renderRow: id => (
            <ItemRow
              itemId={id}
              zoneId={zoneId}
              renderControls={canMove ? renderControls : undefined}
            />
          ),
        }),
      ]}
      bottomActions={jobs}
    >
      <ArchivedNotice noun="zone" record={zone} />
      {itemCount === 0 && !query && (
        <EmptyState
          icon="tray"
          title="Nothing here yet"
          message={takesStock ? 'Add an item, or receive a whole delivery.' : undefined}
          action={takesStock && add}
        />
      )}
    </Screen>
  );
}

function RowControls(props: { item: { id: string; name: string }; zoneId: string }): ReactNode {
  const { item, zoneId } = props;
  const navigate = useNavigate();
  const params = { itemId: item.id, zoneId };
  return (
    <>
      <IconButton
        quiet
        icon="swap-horizontal"
        label={`Transfer ${item.name}`}
        onPress={() => navigate('Transfer', params)}
      />
      <IconButton
        quiet
        icon="plus-minus-variant"
        label={`Adjust ${item.name}`}
        onPress={() => navigate('Adjust', params)}
      />
    </>
  );
}
