import { formatQuantity, readTypedQuantity } from '@mbi/domain';
import { type Change, usualSourceId } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { QuantityStepper, Sheet } from '@/components';
import { useCompany } from '@/hooks';
import type { ScreenProps } from '@/navigation';

import { placeOf } from '../records/places';
import { zoneChoices } from '../zones/zoneSearch';
import { destinationFilter, Destinations } from './Destinations';
import { NoteField } from './NoteField';
import { obstacleToTransferring } from './obstacles';
import { ObstacleSheet } from './ObstacleSheet';
import { SavePreview } from './SavePreview';
import { available, refusalOf, useMovement } from './useMovement';
import { useStateFromCompany } from './useStateFromCompany';
import { ZoneRow } from './ZoneRow';

export function TransferSheet({ route }: ScreenProps<'Transfer'>): ReactNode {
  const { itemId } = route.params;
  const itemName = useCompany(view => view.item(itemId)?.name);
  const obstacle = useCompany(view => obstacleToTransferring(view, itemId), shallowEqual);
  if (!obstacle) return <TransferForm route={route} />;
  return <ObstacleSheet title="Transfer" itemId={itemId} itemName={itemName} obstacle={obstacle} />;
}

function TransferForm({ route: { params } }: ScreenProps<'Transfer'>): ReactNode {
  const { itemId } = params;
  const { id, useCompanyUntilSaved, save } = useMovement();
  const [fromZoneId, setFrom] = useStateFromCompany(
    view => params.zoneId ?? usualSourceId(view, itemId, params.branchId),
  );
  const [chosenZoneId, setTo] = useState(params.toZoneId);
  const [text, setText] = useState(params.quantity ?? '');
  const [note, setNote] = useState('');
  const { itemName, toZoneId, atSource, atDestination, destination } = useCompanyUntilSaved(
    view => {
      const [first, second] = zoneChoices(view, destinationFilter(itemId, fromZoneId), 2);
      const onlyId = second ? undefined : first?.id;
      const zoneId = chosenZoneId && chosenZoneId !== fromZoneId ? chosenZoneId : onlyId;
      return {
        itemName: view.item(itemId)?.name,
        toZoneId: zoneId,
        atSource: view.quantity(itemId, fromZoneId ?? ''),
        atDestination: view.quantity(itemId, zoneId ?? ''),
        destination: zoneId && placeOf(view, zoneId).text,
      };
    },
  );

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
  const moved = quantity > 0 && !problem ? quantity : undefined;

  return (
    <Sheet
      title="Transfer"
      subtitle={itemName}
      dirty={Boolean(text || note)}
      canSave={Boolean(change) && !problem}
      onSave={() =>
        change && save(change, `Moved ${formatQuantity(quantity)} ${itemName} to ${destination}`)
      }
    >
      <QuantityStepper
        autoFocus
        focusKey={toZoneId}
        label="Quantity"
        value={text}
        onChange={setText}
      />
      <SavePreview
        problem={problem}
        hint="Takes them all"
        onPress={atSource > 0 ? () => setText(formatQuantity(atSource)) : undefined}
      >
        {quantity === atSource && quantity > 0 ? `All ${available(atSource)}` : available(atSource)}
      </SavePreview>
      <View>
        <ZoneRow
          lead="From"
          filter={{ purpose: 'source', itemId }}
          zoneId={fromZoneId}
          held={atSource}
          delta={moved && -moved}
          onChange={setFrom}
        />
        <Destinations
          itemId={itemId}
          fromZoneId={fromZoneId}
          zoneId={toZoneId}
          held={atDestination}
          delta={moved}
          onChange={setTo}
        />
        <NoteField value={note} onChange={setNote} />
      </View>
    </Sheet>
  );
}
