import { DEFAULT_UNIT } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { joinDetails } from '../records/wording';

const SHORT_UNIT_LENGTH = 6;

interface Props {
  itemId: string;
  /** Shows what this zone or branch holds, not the item's total. */
  zoneId?: string;
  branchId?: string;
  selected?: boolean;
  /** Makes the row a choice. Otherwise it opens the item. */
  onChoose?(itemId: string): void;
  renderControls?(item: { id: string; name: string }): ReactNode;
}

function quantityOf(view: CompanyView, { itemId, zoneId, branchId }: Props): number {
  if (zoneId) return view.quantity(itemId, zoneId);
  if (!branchId) return view.unitsOfItem(itemId);
  return view.byBranch.stockOf(itemId).get(branchId)?.quantity ?? 0;
}

/** Reads its own item, so that a change to one item renders one row. */
export const ItemRow = memo((props: Props): ReactNode => {
  const { itemId, zoneId, branchId, selected, onChoose, renderControls } = props;
  const navigate = useNavigate();
  const { item, quantity, pending } = useCompany(
    view => ({
      item: view.item(itemId),
      quantity: quantityOf(view, props),
      pending: zoneId ? view.isLevelPending(itemId, zoneId) : view.isItemPending(itemId),
    }),
    shallowEqual,
  );
  if (!item) return null;
  // The name needs the room more than the unit does.
  const isTight = renderControls !== undefined || item.unit.length > SHORT_UNIT_LENGTH;
  const code = item.sku ?? (renderControls ? null : item.barcode);
  return (
    <Row
      title={item.name}
      detail={joinDetails(
        item.archived && 'Archived',
        code,
        isTight && item.unit !== DEFAULT_UNIT && item.unit,
      )}
      quantity={quantity}
      unit={isTight ? undefined : item.unit}
      pending={pending}
      selected={selected}
      chevron={!onChoose && !renderControls}
      onPress={
        onChoose ? () => onChoose(itemId) : () => navigate('Item', { itemId, zoneId, branchId })
      }
      trailing={renderControls?.(item)}
    />
  );
});
