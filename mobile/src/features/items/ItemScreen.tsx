import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Box, OnceOpen, Quantity, Screen } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useGoBack, useLink } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { RecentActivity } from '../activity/RecentActivity';
import { ArchivedNotice } from '../records/ArchivedNotice';
import { Gone } from '../records/Gone';
import { dotted } from '../records/wording';
import { ItemStock } from './ItemStock';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactNode {
  const { itemId, zoneId } = route.params;
  const link = useLink();
  const goBack = useGoBack();
  const canEdit = useCan('editItems');
  const canMove = useCan('moveStock');
  const item = useCompany(view => view.item(itemId));

  if (!item || item.deletedAt) return <Gone noun="item" record={item} />;
  const edit = link('ItemEditor', { itemId }, ({ deleted }) => deleted && goBack());
  return (
    <Screen
      title={item.name}
      subtitle={dotted(item.sku, item.barcode)}
      actions={[canEdit && { label: 'Edit', onPress: edit }]}
      bottomActions={[
        canMove && { label: 'Transfer', onPress: link('Transfer', { itemId, zoneId }) },
        canMove && {
          label: 'Adjust',
          primary: true,
          onPress: link('Adjust', { itemId, zoneId }),
        },
      ]}
    >
      <Total itemId={itemId} unit={item.unit} />
      <ArchivedNotice noun="item" record={item} />
      <ItemStock itemId={itemId} />
      <RecentActivity itemId={itemId} />
      <OnceOpen key={itemId} effect={() => device.company.noteViewedItem(itemId)} />
    </Screen>
  );
}

function Total({ itemId, unit }: { itemId: string; unit: string }): ReactNode {
  const total = useCompany(
    view => ({ value: view.unitsOfItem(itemId), pending: view.isItemPending(itemId) }),
    shallowEqual,
  );
  return (
    <Box accessible testID="total" style={styles.total}>
      <Quantity large unit={`${unit} in all`} {...total} />
    </Box>
  );
}

const styles = StyleSheet.create({
  total: { paddingStart: space.sm, paddingBottom: space.lg },
});
