import { type Barcode, formatQuantity } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Group, Row } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { placeOf } from '../records/places';
import { joinDetails } from '../records/wording';
import { useAddToItem } from './useAddToItem';

const LAST_SCANNED = 'Last scanned';

/** The way back to what Look up last opened, or the ways on from a code that no item has. */
export function LastCode({ text }: { text: string }): ReactNode {
  const navigate = useNavigate();
  const view = useCompany(whole => whole);
  const found = view.resolveCode(text);
  if (found.kind === 'refused') return null;
  if (found.kind === 'unknown') return <UnknownCode barcode={found.barcode} />;
  if (found.kind === 'zone') {
    const open = (): void => navigate('Zone', { zoneId: found.zone.id });
    return (
      <Group>
        <Row title={placeOf(view, found.zone.id)} detail={LAST_SCANNED} onPress={open} />
      </Group>
    );
  }
  const { item, units } = found;
  const pack = units > 1 && `pack of ${formatQuantity(units)}`;
  return (
    <Group>
      <Row
        title={item.name}
        detail={joinDetails(LAST_SCANNED, pack)}
        onPress={() => navigate('Item', { itemId: item.id })}
      />
    </Group>
  );
}

function UnknownCode({ barcode }: { barcode: Barcode }): ReactNode {
  const { digits, type } = barcode;
  const navigate = useNavigate();
  const addToItem = useAddToItem();
  const hasItems = useCompany(view => view.searchItemIds('', 'active', 1).length > 0);
  if (!useCan('editItems')) {
    const detail = `No item has the barcode ${digits}. A manager can add it.`;
    return (
      <Group>
        <Row icon="barcode-off" title="Not found" detail={detail} />
      </Group>
    );
  }
  return (
    <Group>
      <Row
        icon="barcode-off"
        title="No item has this barcode"
        detail={joinDetails(digits, type === 'gtin14' && 'a case’s code')}
      />
      {hasItems && (
        <Row
          icon="link-variant"
          title="Add to an existing item"
          chevron={false}
          onPress={() => addToItem(digits)}
        />
      )}
      <Row
        icon="plus"
        title="Create item with this barcode"
        chevron={false}
        onPress={() => navigate('ItemEditor', { barcode: digits, next: 'receive' })}
      />
    </Group>
  );
}
