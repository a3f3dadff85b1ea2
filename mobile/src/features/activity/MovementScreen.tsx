import { placeLabel } from '@mbi/domain';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { type Action, EmptyState, Group, LargeQuantity, Row, Screen } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useNavigate } from '@/navigation';

import { joinPhrases } from '../records/wording';
import { correctedCountOf, entryTextsOf, isLogged, type ShownMovement } from './entries';
import { reverseMovement } from './reversing';
import { ReversedBy, Signature } from './Signature';
import { sharedTallyIdOf } from './TallyRow';
import { dateAndTime } from './times';
import { useMovementEntry } from './useMovementEntry';

export function MovementScreen({ route }: ScreenProps<'Movement'>): ReactNode {
  const { entry, isLoading, failure } = useMovementEntry(route.params);
  if (entry) return <Movement entry={entry} />;
  return (
    <Screen title="Movement">
      <EmptyState
        icon={failure ? 'cloud-off-outline' : 'history'}
        title={isLoading ? 'Loading…' : failure ? 'Not on this device' : 'Not in the log'}
        message={isLoading ? undefined : (failure ?? 'If it was rejected, Settings says why.')}
      />
    </Screen>
  );
}

interface End {
  role: 'In' | 'From' | 'To';
  zoneId: string;
  was: number;
  is: number;
}

/** Each zone that the movement touched, with what it held before and after. */
function endsOf(entry: ShownMovement): End[] {
  if (entry.type === 'adjustment') {
    const { before, after } = entry;
    return [{ role: 'In', zoneId: after.zoneId, was: before.quantity, is: after.quantity }];
  }
  const { before, after } = entry;
  return [
    { role: 'From', zoneId: after.fromZoneId, was: before.fromQuantity, is: after.fromQuantity },
    { role: 'To', zoneId: after.toZoneId, was: before.toQuantity, is: after.toQuantity },
  ];
}

function EndRow({ role, zoneId, was, is }: End): ReactNode {
  const navigate = useNavigate();
  const { zone, branch } = useCompany(view => {
    const found = view.zone(zoneId);
    return { zone: found, branch: found && view.branch(found.branchId) };
  }, shallowEqual);
  return (
    <Row
      title={joinPhrases([zone ? placeLabel(zone) : 'Unknown zone'])}
      detail={branch ? `${role} ${branch.name}` : role}
      before={was}
      quantity={is}
      onPress={() => navigate('Zone', { zoneId })}
    />
  );
}

/** The sheet for the opposite movement. A count has none. */
function useNewMovement({ type, after }: ShownMovement): Action | undefined {
  const navigate = useNavigate();
  if (type === 'adjustment' && after.counted !== null) return undefined;
  const { itemId } = after;
  const onPress = (): void =>
    type === 'adjustment'
      ? navigate('Adjust', {
          itemId,
          zoneId: after.zoneId,
          reason: 'other',
          delta: String(-after.delta),
        })
      : navigate('Transfer', {
          itemId,
          zoneId: after.toZoneId,
          toZoneId: after.fromZoneId,
          quantity: String(after.quantity),
        });
  return { label: 'Record a new movement', onPress };
}

function Movement({ entry }: { entry: ShownMovement }): ReactNode {
  const { itemId, note, undoes } = entry.after;
  const navigate = useNavigate();
  const newMovement = useNewMovement(entry);
  const { title, action, amount, unit, isUndone, tallyId } = useCompany(
    view => ({
      ...entryTextsOf(view, entry),
      unit: view.item(itemId)?.unit,
      isUndone: view.isUndone(entry.entityId),
      tallyId: sharedTallyIdOf(view, entry),
    }),
    isEqual,
  );
  const canReverse = useCan('moveStock') && !isUndone && !undoes && !correctedCountOf(entry);

  return (
    <Screen
      title={action}
      subtitle={isUndone ? `${title} · Reversed` : title}
      bottomActions={[
        canReverse && {
          label: 'Reverse',
          icon: 'undo',
          onPress: () => reverseMovement(entry, newMovement),
        },
      ]}
    >
      <LargeQuantity value={amount ?? ''} unit={unit} pending={!isLogged(entry)} />
      <Group>
        {endsOf(entry).map(end => (
          <EndRow key={end.zoneId} {...end} />
        ))}
      </Group>
      <Group>
        <Signature title="By" of={entry} />
        <Row title="Synced" detail={isLogged(entry) ? dateAndTime(entry.receivedAt) : 'Not yet'} />
        <ReversedBy operationId={entry.entityId} />
        {note ? <Row title="Note" detail={note} /> : null}
      </Group>
      <Group>
        <Row title={title} onPress={() => navigate('Item', { itemId })} />
        {tallyId && (
          <Row title="The whole tally" onPress={() => navigate('TallyLines', { tallyId })} />
        )}
      </Group>
    </Screen>
  );
}
