import { can, isStockOperation, zoneIdsOf } from '@mbi/domain';
import { type CompanyView, type PendingOp, type RejectedGroup } from '@mbi/sync';
import { shallowEqual } from 'react-redux';

import { type Action, confirm, showFailure } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { announceRetry, changesIn, idsOf } from './rejected';

/** A record that rejected stock changes name, and that cannot take them. */
interface Missing {
  noun: 'item' | 'zone';
  id: string;
  /** Its twin, if it was refused as a duplicate. */
  existingId?: string;
}

const movesStock = ({ operation }: PendingOp): boolean => isStockOperation(operation);

function missingIn(view: CompanyView, group: RejectedGroup): Missing | undefined {
  const { operation, rejection } = group.cause;
  const { kind, payload } = operation;
  if (kind === 'item.create' || kind === 'zone.create') {
    const existingId = device.company.rejected.existingIdFor(group);
    const noun = kind === 'item.create' ? 'item' : 'zone';
    return existingId || group.dependents.some(movesStock)
      ? { noun, id: payload.id, existingId }
      : undefined;
  }
  if (!isStockOperation(operation) || operation.payload.undoes) return undefined;
  const { itemId } = operation.payload;
  const isGone = (record?: { deletedAt: string | null }): boolean =>
    !record || Boolean(record.deletedAt);
  const isClosed = (record?: { archived: boolean }): boolean =>
    rejection?.code === 'archived' && Boolean(record?.archived);
  if (isGone(view.item(itemId)) || isClosed(view.item(itemId))) return { noun: 'item', id: itemId };
  // The destination first: an archived branch still lets stock out.
  const id = zoneIdsOf(operation)
    .reverse()
    .find(zoneId => {
      const zone = view.zone(zoneId);
      return isGone(zone) || isClosed(zone) || isClosed(view.branch(zone?.branchId ?? ''));
    });
  return id ? { noun: 'zone', id } : undefined;
}

async function replace(
  groups: readonly RejectedGroup[],
  oldId: string,
  newId: string,
): Promise<void> {
  const { rejected } = device.company;
  if (!movesStock(groups[0]!.cause))
    return announceRetry(await rejected.giveToExisting(groups[0]!, newId));
  const changes = groups.flatMap(changesIn);
  const hasCount = changes.some(
    ({ operation: { payload } }) => 'count' in payload && payload.count,
  );
  const question = {
    title: 'Use the count there?',
    message: 'A count replaces the quantity. It does not add to it.',
    confirmLabel: 'Use the count',
  };
  if (hasCount && !(await confirm(question))) return undefined;
  const ids = idsOf(changes);
  const corrections = Object.fromEntries(ids.map(id => [id, { replace: { [oldId]: newId } }]));
  return announceRetry(await rejected.retry(ids, corrections));
}

/** The way forward for changes whose item or zone is gone, if they all miss the same one. */
export function useReplacement(groups: readonly RejectedGroup[]): Action | undefined {
  const navigate = useNavigate();
  const missing = useCompany(view => {
    const first = groups[0] && can(view.role, 'moveStock') ? missingIn(view, groups[0]) : undefined;
    return first && groups.every(group => missingIn(view, group)?.id === first.id)
      ? first
      : undefined;
  }, shallowEqual);
  if (!missing) return undefined;
  const { noun, id, existingId } = missing;
  if (existingId)
    return { label: `Use existing ${noun}`, onPress: () => replace(groups, id, existingId) };
  const onChosen = (newId: string): unknown => replace(groups, id, newId).catch(showFailure);
  return {
    label: `Choose another ${noun}`,
    onPress: () =>
      noun === 'item'
        ? navigate('ItemPicker', {}, onChosen)
        : navigate('ZonePicker', { purpose: 'destination' }, onChosen),
  };
}
