import type { Rejection, StockOperation } from '@mbi/domain';

import type { CompanyApi } from '../api/companyApi';
import { defineAction } from '../storage/action';
import { type Banner, bannerDismissed } from './banners';
import { type Change, type MovementEntry, undoOf } from './changes';
import type { CompanyState } from './companyState';
import { noticesDismissed } from './notices';
import { type ActionSources, Outbox, type SaveResult } from './outbox';
import { listsOf } from './queue';
import { rejectedDiscarded } from './queueActions';
import { afterViewing } from './recents';
import { RejectedActions } from './rejectedActions';
import type { Replica } from './replica';
import { TallyActions } from './tallyActions';

const itemViewed = defineAction('recents/itemViewed', (state: CompanyState, itemId: string) => {
  const recents = afterViewing(state.recents, itemId);
  return recents === state.recents ? state : { ...state, recents };
});

/** What a user can do in one company. All of it works offline, but for the calls of `server`. */
export class CompanyActions {
  readonly tally: TallyActions;
  readonly rejected: RejectedActions;

  private readonly outbox: Outbox;

  constructor(
    private readonly replica: Replica,
    readonly server: CompanyApi,
    private readonly sources: ActionSources,
  ) {
    this.outbox = new Outbox(replica, sources);
    this.tally = new TallyActions(replica, this.outbox, sources);
    this.rejected = new RejectedActions(replica, this.outbox, sources);
  }

  check(changes: readonly Change[]): (Rejection | null)[] {
    return this.outbox.check(changes);
  }

  /** Saving a change again under the same id does nothing more. */
  save(changes: readonly Change[]): Promise<SaveResult> {
    return this.outbox.enqueue(() => changes);
  }

  /** Those of the originals that were rejected have nothing to undo, and just leave the list. */
  undo(originals: readonly (StockOperation | MovementEntry)[]): Promise<SaveResult> {
    const idOf = (original: StockOperation | MovementEntry): string =>
      'payload' in original ? original.id : original.entityId;
    return this.outbox.enqueue(
      ({ queue }) => {
        const rejectedIds = new Set(listsOf(queue).rejected.map(({ operation }) => operation.id));
        return originals
          .filter(original => !rejectedIds.has(idOf(original)))
          .map(original => undoOf(original, this.sources.newId()))
          .reverse();
      },
      rejectedDiscarded(originals.map(idOf)),
    );
  }

  dismissNotices(ids: readonly string[]): Promise<void> {
    return this.replica.store.commit(noticesDismissed(ids));
  }

  dismissBanner(kind: Banner['kind']): Promise<void> {
    return this.replica.store.commit(bannerDismissed(kind));
  }

  /** A convenience only, so a failure to store it is not reported. */
  noteViewedItem(itemId: string): void {
    this.replica.store.commit(itemViewed(itemId)).catch(() => {});
  }
}
