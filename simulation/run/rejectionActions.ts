import { isStockOperation, zoneIdsOf } from '@mbi/domain';
import type { Correction, PendingOp } from '@mbi/sync';

import type { Action, Screen } from './screen';

export const retryAll: Action = screen =>
  screen.withdraw(screen.view.rejected, () => screen.company.rejected.retryAll());

/** Another zone for one that is gone. An unruly user may also alter the change to make it fit. */
function correctionOf(screen: Screen, { operation }: PendingOp): Correction {
  const zoneIds = isStockOperation(operation) ? zoneIdsOf(operation) : [];
  const goneId = zoneIds.find(id => screen.view.zone(id)?.deletedAt);
  const otherId = screen.anyZoneId();
  if (goneId && otherId) return { replace: { [goneId]: otherId } };
  const isAltered = screen.run.plan.isUnruly && screen.random.chance(0.5);
  return isAltered ? { quantity: 1, fields: { barcode: null } } : {};
}

export const retry: Action = async screen => {
  const { run, random, view, company } = screen;
  const group = random.pick(view.rejectedGroups());
  if (!group) return;
  const { cause, dependents } = group;
  const changes = [cause, ...dependents];
  const { payload } = cause.operation;
  if (company.rejected.existingIdFor(group) && 'id' in payload && random.chance(0.7)) {
    const existingId = company.rejected.existingIdFor(group);
    // A tally's lines for the two items become one.
    for (const [id, { itemId }] of run.journal.scanned) {
      if (itemId === payload.id || itemId === existingId) run.journal.scanned.delete(id);
    }
    run.world.note('giveToExisting');
    return screen.withdraw(changes, () => company.rejected.giveToExisting(group));
  }
  const ids = changes.map(({ operation }) => operation.id);
  const corrections = { [cause.operation.id]: correctionOf(screen, cause) };
  return screen.withdraw(changes, () => company.rejected.retry(ids, corrections));
};

export const discard: Action = async screen => {
  const rejected = screen.random.pick(screen.view.rejected);
  if (!rejected) return;
  await screen.discard([rejected], () => screen.company.rejected.discard([rejected.operation.id]));
};
