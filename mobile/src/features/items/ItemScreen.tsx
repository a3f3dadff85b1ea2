import { barcodesOf, type Item } from '@mbi/domain';
import { type ReactNode, useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { LargeQuantity, Screen } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useGoBack, useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { RecentActivity } from '../activity/RecentActivity';
import { ArchivedNotice } from '../records/ArchivedNotice';
import { MissingRecord } from '../records/MissingRecord';
import { countOf, joinDetails } from '../records/wording';
import { ItemStock } from './ItemStock';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactNode {
  const { itemId } = route.params;
  useEffect(() => device.company.noteViewedItem(itemId), [itemId]);
  return <ItemDetail route={route} />;
}

/** Does not add the item to the recent items, so a tablet can show it unasked. */
export function ItemDetail({ route }: ScreenProps<'Item'>): ReactNode {
  const { itemId, zoneId, branchId } = route.params;
  const navigate = useNavigate();
  const goBack = useGoBack();
  const canEdit = useCan('editItems');
  const canMove = useCan('moveStock');
  const item = useCompany(view => view.item(itemId));
  const fromBranchId = useCompany(view => view.zone(zoneId ?? '')?.branchId ?? branchId);

  if (!item || item.deletedAt) return <MissingRecord noun="item" record={item} />;
  const edit = (): void => navigate('ItemEditor', { itemId }, ({ deleted }) => deleted && goBack());
  return (
    <Screen
      title={item.name}
      subtitle={codesOf(item)}
      actions={[canEdit && { label: 'Edit', onPress: edit }]}
      bottomActions={[
        canMove && { label: 'Transfer', onPress: () => navigate('Transfer', route.params) },
        canMove && {
          label: 'Adjust',
          primary: true,
          onPress: () => navigate('Adjust', route.params),
        },
      ]}
    >
      <Total itemId={itemId} unit={item.unit} />
      <ArchivedNotice noun="item" record={item} />
      <ItemStock itemId={itemId} firstBranchId={fromBranchId} />
      <RecentActivity itemId={itemId} />
    </Screen>
  );
}

/** "OAT-1 · 5012345678900 · 1 more code" */
function codesOf(item: Item): string {
  const [first, ...others] = barcodesOf(item);
  return joinDetails(
    item.sku,
    first?.barcode,
    others.length > 0 && countOf(others.length, 'more code'),
  );
}

function Total({ itemId, unit }: { itemId: string; unit: string }): ReactNode {
  const total = useCompany(
    view => ({ value: view.unitsOfItem(itemId), pending: view.isItemPending(itemId) }),
    shallowEqual,
  );
  return <LargeQuantity unit={`${unit} in all`} {...total} />;
}
