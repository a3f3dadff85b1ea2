import { ApiError } from '@mbi/client';
import {
  type ActivityPage,
  type Forecast,
  MAX_BATCH_OPERATIONS,
  type Operation,
  type Rejection,
  type StockOperation,
} from '@mbi/domain';

import type { ActivityQuery, CompanyApi } from '../api/companyApi';
import { type Action, defineAction } from '../storage/action';
import { TallyActions } from '../tally/tallyActions';
import { type Banner, bannerDismissed } from './banners';
import { type Change, datedAt, type MovementEntry, undoOf } from './changes';
import type { CompanyState } from './companyState';
import { noticesDismissed } from './notices';
import { type ActionSources, Outbox, type SaveResult } from './outbox';
import { listsOf } from './queue';
import { rejectedDiscarded } from './queueActions';
import { afterViewing } from './recents';
import { RejectedActions } from './rejectedActions';
import type { Replica } from './replica';

const PREVIEW_TIMEOUT_MS = 2_000;

export interface UndoPreview {
  /** In the order of the originals. */
  forecasts: Forecast[];
  isExact: boolean;
}

const itemViewed = defineAction('recents/itemViewed', (state: CompanyState, itemId: string) => {
  const recents = afterViewing(state.recents, itemId);
  return recents === state.recents ? state : { ...state, recents };
});

const itemsNarrowed = defineAction(
  'recents/itemsNarrowed',
  (state: CompanyState, itemsBranchId: string | undefined) => ({
    ...state,
    recents: { ...state.recents, itemsBranchId },
  }),
);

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
    this.tally = new TallyActions(replica, this.outbox, sources, this.undo.bind(this));
    this.rejected = new RejectedActions(replica, this.outbox, sources);
  }

  check(changes: readonly Change[]): (Rejection | null)[] {
    return this.outbox.check(changes);
  }

  /** Saving a change again under the same id does nothing more. */
  save(changes: readonly Change[]): Promise<SaveResult> {
    return this.outbox.enqueue(() => changes);
  }

  /**
   * Several are undone as a tally of their own, which the log shows as one row. Those that were
   * rejected have nothing to undo, and just leave the list.
   */
  undo(
    originals: readonly (StockOperation | MovementEntry)[],
    ...alongside: Action<CompanyState>[]
  ): Promise<SaveResult> {
    const idOf = (original: StockOperation | MovementEntry): string =>
      'payload' in original ? original.id : original.entityId;
    const tallyId = originals.length > 1 ? this.sources.newId() : undefined;
    return this.outbox.enqueue(
      ({ queue }) => {
        const rejectedIds = new Set(listsOf(queue).rejected.map(({ operation }) => operation.id));
        return originals
          .filter(original => !rejectedIds.has(idOf(original)))
          .map(original => undoOf(original, this.sources.newId(), tallyId))
          .reverse();
      },
      rejectedDiscarded(originals.map(idOf)),
      ...alongside,
    );
  }

  /**
   * What undoing each would do to the quantities. The server is asked if it answers soon and knows
   * all that this device does. Otherwise this is the device's own forecast.
   */
  async previewUndo(originals: readonly (StockOperation | MovementEntry)[]): Promise<UndoPreview> {
    const { companyId, waiting } = this.replica.view;
    const undos = originals.map(original => undoOf(original, this.sources.newId())).reverse();
    if (waiting.length === 0 && undos.length <= MAX_BATCH_OPERATIONS) {
      const { at } = this.sources.serverClock.moment();
      const operations = undos.map(
        ({ id, kind, payload }) => datedAt({ id, kind, payload, companyId }, at) as Operation,
      );
      try {
        const forecasts = await this.server.preview(operations, { timeoutMs: PREVIEW_TIMEOUT_MS });
        return { forecasts: forecasts.reverse(), isExact: true };
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
      }
    }
    const forecasts = undos.map(this.outbox.beginTrial().attempt).map(tried => ({
      rejection: tried.rejection ?? null,
      changes: tried.rejection ? [] : tried.changes,
    }));
    return { forecasts: forecasts.reverse(), isExact: false };
  }

  /** A page of the log from the server. The view then knows its tallies, and what was undone. */
  async readActivity(query: ActivityQuery): Promise<ActivityPage> {
    const page = await this.server.activity(query);
    this.replica.replay.confirmed.notePage(page);
    return page;
  }

  dismissNotices(ids: readonly string[]): Promise<void> {
    return this.replica.store.commit(noticesDismissed(ids));
  }

  dismissBanner(kind: Banner['kind']): Promise<void> {
    return this.replica.store.commit(bannerDismissed(kind));
  }

  /** Without a branch, the list of items is the whole company's again. */
  narrowItemsTo(branchId?: string): Promise<void> {
    return this.replica.store.commit(itemsNarrowed(branchId));
  }

  /** A convenience only, so a failure to store it is not reported. */
  noteViewedItem(itemId: string): void {
    this.replica.store.commit(itemViewed(itemId)).catch(() => {});
  }
}
