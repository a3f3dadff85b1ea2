import { isStockOperation, placeKeyOf } from '@mbi/domain';

import type { Action } from '../storage/action';
import { withReplacedId } from '../tally/tally';
import { talliesChanged } from '../tally/tallyActions';
import type { Change } from './changes';
import type { CompanyState } from './companyState';
import type { ActionSources, Outbox, SaveResult } from './outbox';
import { listsOf, type PendingOp, type RejectedGroup } from './queue';
import { rejectedAmong, rejectedDiscarded } from './queueActions';
import type { Replica } from './replica';
import { type Correction, retriesOf } from './retries';

const idsOf = (changes: readonly PendingOp[]): string[] =>
  changes.map(({ operation }) => operation.id);

/** The ways forward from a rejection. All of them work offline. */
export class RejectedActions {
  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
    private readonly sources: ActionSources,
  ) {}

  /** Queues all of them again, or none. `corrections` is by their ids. */
  retry(ids: readonly string[], corrections: Record<string, Correction> = {}): Promise<SaveResult> {
    return this.enqueue(ids, id => corrections[id], rejectedDiscarded(ids));
  }

  /** The ids of those that would be applied now, if retried in order and as they are. */
  fittingIds(among?: readonly string[]): string[] {
    const { view } = this.replica;
    const rejected = among ? view.rejected.filter(rejectedAmong(among)) : view.rejected;
    if (rejected.length === 0) return [];
    const { attempt } = this.outbox.beginTrial();
    // The device cannot judge an undo of what it does not hold, so there the server's word stands.
    const refusedUndoIds = new Set<unknown>(
      rejected.map(({ operation: { payload }, rejection }) =>
        rejection?.code === 'cannot_undo' && 'undoes' in payload ? payload.undoes : null,
      ),
    );
    for (const { entityId } of view.activity()) refusedUndoIds.delete(entityId);
    const accept = (retry: Change): boolean => {
      const undoes = 'undoes' in retry.payload && retry.payload.undoes;
      return !(undoes && refusedUndoIds.has(undoes)) && !attempt(retry).rejection;
    };
    return [...retriesOf(rejected, { newId: this.sources.newId, accept }).keys()];
  }

  /** Queues again those that fit now, of all or of `ids`. The others stay listed. */
  retryAll(ids?: readonly string[]): Promise<SaveResult> {
    return this.retry(this.fittingIds(ids));
  }

  /** Only rejected changes can be discarded: a waiting one may already have been applied. */
  discard(ids: readonly string[]): Promise<void> {
    return this.replica.store.commit(rejectedDiscarded(ids));
  }

  /** If the group began by creating an item or zone that another device had just made: its id. */
  existingIdFor({ cause: { operation, rejection } }: RejectedGroup): string | undefined {
    const { kind, payload } = operation;
    if (kind === 'item.create') return rejection?.itemId;
    if (kind !== 'zone.create') return undefined;
    const place = placeKeyOf({ aisle: null, shelf: null, ...payload });
    return this.replica.replay.draft.zoneByPlace(payload.branchId, place)?.id;
  }

  /** Gives the group's stock changes, and a tally's scans, to that record, and drops its own. */
  giveToExisting(
    group: RejectedGroup,
    existingId = this.existingIdFor(group),
  ): Promise<SaveResult> {
    const { cause, dependents } = group;
    const { payload } = cause.operation;
    if (!existingId || !('id' in payload)) throw new Error('This change has no existing record');
    return this.enqueue(
      idsOf(dependents.filter(({ operation }) => isStockOperation(operation))),
      () => ({ replace: { [payload.id]: existingId } }),
      rejectedDiscarded(idsOf([cause, ...dependents])),
      talliesChanged(tallies => [
        tallies.map(tally => withReplacedId(tally, payload.id, existingId)),
      ]),
    );
  }

  private enqueue(
    ids: readonly string[],
    correctionOf: (id: string) => Correction | undefined,
    ...alongside: Action<CompanyState>[]
  ): Promise<SaveResult> {
    const { newId } = this.sources;
    return this.outbox.enqueue(
      ({ queue }) => {
        const chosen = listsOf(queue).rejected.filter(rejectedAmong(ids));
        return [...retriesOf(chosen, { newId, correctionOf }).values()];
      },
      ...alongside,
    );
  }
}
