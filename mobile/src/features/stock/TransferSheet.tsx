import { formatQuantity, readTypedQuantity, zonePath } from '@mbi/domain';
import { type Change, type CompanyView, usualZoneId } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { QuantityStepper, Sheet, Text } from '@/components';
import { useCompany } from '@/hooks';
import type { ScreenProps } from '@/navigation';

import { DestinationChips } from './DestinationChips';
import { NoteField } from './NoteField';
import { obstacleToTransferring } from './obstacles';
import { ObstacleSheet } from './ObstacleSheet';
import { BeforeAndAfter, SavePreview } from './SavePreview';
import { available, refusalOf, useMovement } from './useMovement';
import { useStateFromCompany } from './useStateFromCompany';
import { ZoneField } from './ZoneField';

export function TransferSheet({ route }: ScreenProps<'Transfer'>): ReactNode {
  const { itemId } = route.params;
  const itemName = useCompany(view => view.item(itemId)?.name);
  const obstacle = useCompany(view => obstacleToTransferring(view, itemId), shallowEqual);
  if (!obstacle) return <TransferForm route={route} />;
  return <ObstacleSheet title="Transfer" itemId={itemId} itemName={itemName} obstacle={obstacle} />;
}

function usualSourceId(view: CompanyView, itemId: string): string | undefined {
  const zoneId = usualZoneId(view, itemId);
  return zoneId && view.quantity(itemId, zoneId) > 0 ? zoneId : undefined;
}

function TransferForm({ route: { params } }: ScreenProps<'Transfer'>): ReactNode {
  const { itemId } = params;
  const { id, useCompanyUntilSaved, save } = useMovement();
  const [fromZoneId, setFrom] = useStateFromCompany(
    view => params.zoneId ?? usualSourceId(view, itemId),
  );
  const [chosenZoneId, setTo] = useState(params.toZoneId);
  const toZoneId = chosenZoneId === fromZoneId ? undefined : chosenZoneId;
  const [text, setText] = useState(params.quantity ?? '');
  const [note, setNote] = useState('');
  const { item, atSource, atDestination, destination } = useCompanyUntilSaved(view => ({
    item: view.item(itemId),
    atSource: fromZoneId ? view.quantity(itemId, fromZoneId) : 0,
    atDestination: toZoneId ? view.quantity(itemId, toZoneId) : 0,
    destination: toZoneId ? zonePath(view, toZoneId) : '',
  }));

  const typed = readTypedQuantity(text);
  const quantity = typed.valid ? typed.quantity : 0;
  const change: Change | undefined =
    fromZoneId && toZoneId && quantity > 0
      ? { id, kind: 'stock.transfer', payload: { itemId, fromZoneId, toZoneId, quantity, note } }
      : undefined;
  const refusal = useCompanyUntilSaved(() => refusalOf(change));
  // Too much is said at once, also before a destination is chosen.
  const shortage = fromZoneId && quantity > atSource ? available(atSource) : undefined;
  const problem = typed.valid || text === '' ? (shortage ?? refusal) : typed.cause;
  const units = formatQuantity(quantity);

  return (
    <Sheet
      title="Transfer"
      subtitle={item?.name}
      dirty={Boolean(text || note)}
      canSave={Boolean(change) && !problem}
      onSave={() => change && save(change, `Moved ${units} ${item?.name} to ${destination}`)}
    >
      <QuantityStepper
        autoFocus
        focusKey={toZoneId}
        label="Quantity"
        value={text}
        onChange={setText}
      />
      <SavePreview problem={problem}>
        {change ? (
          <>
            <BeforeAndAfter before={atSource} delta={-quantity} />
            &nbsp;here, <BeforeAndAfter before={atDestination} delta={quantity} />
            &nbsp;there
          </>
        ) : (
          fromZoneId && available(atSource)
        )}
      </SavePreview>
      <ZoneField
        lead={quantity > 0 ? `Move ${units} from` : 'Move from'}
        filter={{ purpose: 'source', itemId }}
        value={fromZoneId}
        onChange={setFrom}
      />
      <View>
        <Text aria-hidden variant="caption" tone="muted">
          To
        </Text>
        <DestinationChips
          fromZoneId={fromZoneId}
          itemId={itemId}
          value={toZoneId}
          onChange={setTo}
        />
      </View>
      <NoteField value={note} onChange={setNote} />
    </Sheet>
  );
}
