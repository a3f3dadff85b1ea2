import { formatDelta, formatQuantity, zonePath } from '@mbi/domain';
import { undoOf } from '@mbi/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { confirm, EmptyState, Group, Quantity, Row, Screen, showSnackbar } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';
import { space } from '@/theme';

import { savedOrThrow } from '../records/saving';
import { joinDetails } from '../records/wording';
import { correctedCountOf, entryTextsOf, isLogged, type ShownMovement } from './entries';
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

/** Each zone that the movement touched, with what it held before and after. */
function endsOf(
  entry: ShownMovement,
): { role?: string; zoneId: string; was: number; is: number }[] {
  if (entry.type === 'adjustment') {
    const { before, after } = entry;
    return [{ zoneId: after.zoneId, was: before.quantity, is: after.quantity }];
  }
  const { before, after } = entry;
  return [
    { role: 'From', zoneId: after.fromZoneId, was: before.fromQuantity, is: after.fromQuantity },
    { role: 'To', zoneId: after.toZoneId, was: before.toQuantity, is: after.toQuantity },
  ];
}

async function reverse(entry: ShownMovement, itemName: string, paths: string[]): Promise<void> {
  const change = undoOf(entry, device.newId());
  // There is no use in agreeing to what the stock no longer allows.
  const [rejection] = device.company.check([change]);
  if (rejection) throw new Error(rejection.reason);
  const effects = endsOf(entry).map(
    ({ was, is }, index) => `${formatDelta(was - is)} in ${paths[index]}`,
  );
  const confirmed = await confirm({
    title: `Reverse this ${entry.type}?`,
    message: `${itemName}: ${effects.join(' and ')}. The log keeps both entries.`,
    confirmLabel: `Reverse ${entry.type}`,
  });
  if (!confirmed) return;
  await savedOrThrow(device.company.save([change]));
  haptics.success();
  showSnackbar({ message: `Reversed the ${entry.type}` });
}

function Movement({ entry }: { entry: ShownMovement }): ReactNode {
  const { itemId, note, undoes } = entry.after;
  const navigate = useNavigate();
  const ends = endsOf(entry);
  const paths = useCompany(view => ends.map(({ zoneId }) => zonePath(view, zoneId)), shallowEqual);
  const { title, action, amount, unit, author, isUndone } = useCompany(
    view => ({
      ...entryTextsOf(view, entry),
      unit: view.item(itemId)?.unit,
      isUndone: view.isUndone(entry.entityId),
    }),
    shallowEqual,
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
          onPress: () => reverse(entry, title, paths),
        },
      ]}
    >
      <View accessible style={styles.amount}>
        <Quantity large value={amount ?? ''} unit={unit} pending={!isLogged(entry)} />
      </View>
      <Group header="Before and after">
        {ends.map(({ role, zoneId, was, is }, index) => (
          <Row
            key={zoneId}
            title={paths[index] ?? ''}
            detail={joinDetails(role, `${formatQuantity(was)} → ${formatQuantity(is)}`)}
            quantity={formatDelta(is - was)}
            onPress={() => navigate('Zone', { zoneId })}
          />
        ))}
      </Group>
      <Group>
        <Row title="Item" value={title} onPress={() => navigate('Item', { itemId })} />
        <Row title="By" value={author} />
        <Row title="Made" value={dateAndTime(entry.at)} />
        <Row title="Synced" value={isLogged(entry) ? dateAndTime(entry.receivedAt) : 'Not yet'} />
        {note ? <Row title="Note" detail={note} /> : null}
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({ amount: { paddingStart: space.sm, paddingBottom: space.lg } });
