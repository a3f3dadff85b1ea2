import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Quantity, Screen } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useGoBack, useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { RecentActivity } from '../activity/RecentActivity';
import { ArchivedNotice } from '../records/ArchivedNotice';
import { MissingRecord } from '../records/MissingRecord';
import { joinDetails } from '../records/wording';
import { ItemStock } from './ItemStock';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactNode {
  const { itemId } = route.params;
  useEffect(() => device.company.noteViewedItem(itemId), [itemId]);
  return <ItemDetail route={route} />;
}

/** Does not add the item to the recent items, so a tablet can show it unasked. */
export function ItemDetail({ route }: ScreenProps<'Item'>): ReactNode {
  const { itemId, zoneId } = route.params;
  const navigate = useNavigate();
  const goBack = useGoBack();
  const canEdit = useCan('editItems');
  const canMove = useCan('moveStock');
  const item = useCompany(view => view.item(itemId));

  if (!item || item.deletedAt) return <MissingRecord noun="item" record={item} />;
  const edit = (): void => navigate('ItemEditor', { itemId }, ({ deleted }) => deleted && goBack());
  return (
    <Screen
      title={item.name}
      subtitle={joinDetails(item.sku, item.barcode)}
      actions={[canEdit && { label: 'Edit', onPress: edit }]}
      bottomActions={[
        canMove && { label: 'Transfer', onPress: () => navigate('Transfer', { itemId, zoneId }) },
        canMove && {
          label: 'Adjust',
          primary: true,
          onPress: () => navigate('Adjust', { itemId, zoneId }),
        },
      ]}
    >
      <Total itemId={itemId} unit={item.unit} />
      <ArchivedNotice noun="item" record={item} />
      <ItemStock itemId={itemId} />
      <RecentActivity itemId={itemId} />
    </Screen>
  );
}

function Total({ itemId, unit }: { itemId: string; unit: string }): ReactNode {
  const total = useCompany(
    view => ({ value: view.unitsOfItem(itemId), pending: view.isItemPending(itemId) }),
    shallowEqual,
  );
  return (
    <View accessible testID="total" style={styles.total}>
      <Quantity large unit={`${unit} in all`} {...total} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { paddingStart: space.sm, paddingBottom: space.lg },
});
