import type { Rejection, StockOperation } from '@mbi/domain';

import type { CompanyApi } from '../api/companyApi';
import { defineAction } from '../storage/action';
import { type Change, type Correction, type MovementEntry, retriesOf, undoOf } from './changes';
import type { CompanyState } from './companyState';
import { type ActionSources, Outbox, type SaveResult } from './outbox';
import { listsOf } from './queue';
import { rejectedAmong, rejectedDiscarded } from './queueActions';
import { afterViewing } from './recents';
import type { Replica } from './replica';
import { TallyActions } from './tallyActions';

const itemViewed = defineAction('recents/itemViewed', (state: CompanyState, itemId: string) => {
  const recents = afterViewing(state.recents, itemId);
  return recents === state.recents ? state : { ...state, recents };
});

const restoreNoticeDismissed = defineAction('notices/restoreDismissed', (state: CompanyState) => ({
  ...state,
  wasRestored: false,
}));

/** What a user can do in one company. All of it works offline, but for the calls of `server`. */
export class CompanyActions {
  readonly tally: TallyActions;

  private readonly outbox: Outbox;

  constructor(
    private readonly replica: Replica,
    readonly server: CompanyApi,
    private readonly sources: ActionSources,
  ) {
    this.outbox = new Outbox(replica, sources);
    this.tally = new TallyActions(replica, this.outbox, sources);
  }

  check(changes: readonly Change[]): (Rejection | null)[] {
    return this.outbox.check(changes);
  }

  /** Saving a change again under the same id does nothing more. */
  save(changes: readonly Change[]): Promise<SaveResult> {
    return this.outbox.enqueue(() => changes);
  }

  undo(originals: readonly (StockOperation | MovementEntry)[]): Promise<SaveResult> {
    return this.save(originals.map(original => undoOf(original, this.sources.newId())).reverse());
  }

  /** Queues rejected changes again under new ids. `corrections` is by the old ids. */
  retry(ids: readonly string[], corrections: Record<string, Correction> = {}): Promise<SaveResult> {
    const isChosen = rejectedAmong(ids);
    return this.outbox.enqueue(
      ({ queue }) =>
        retriesOf(listsOf(queue).rejected.filter(isChosen), corrections, this.sources.newId),
      rejectedDiscarded(ids),
    );
  }

  /** Only rejected changes can be discarded: a waiting one may already have been applied. */
  discard(ids: readonly string[]): Promise<void> {
    return this.replica.store.commit(rejectedDiscarded(ids));
  }

  /** A convenience only, so a failure to store it is not reported. */
  noteViewedItem(itemId: string): void {
    this.replica.store.commit(itemViewed(itemId)).catch(() => {});
  }

  dismissRestoreNotice(): Promise<void> {
    return this.replica.store.commit(restoreNoticeDismissed());
  }

  editTally: TallyActions['edit'] = (...args) => this.tally.edit(...args);
  countInTally: TallyActions['count'] = (...args) => this.tally.count(...args);
  resolveUnknownCode: TallyActions['resolveUnknownCode'] = (...args) =>
    this.tally.resolveUnknownCode(...args);
  saveTally: TallyActions['save'] = (...args) => this.tally.save(...args);
}
