import {
  describeOperation,
  Draft,
  type Forecast,
  forecast,
  NOT_A_MEMBER_MESSAGE,
  type Operation,
  operationSchema,
  type Rejection,
  stockLevelIdOf,
} from '@mbi/domain';

import { type Action, defineAction } from '../storage/action';
import { StorageError } from '../storage/durableStore';
import { appended } from '../storage/shards';
import type { ServerClock } from '../time/serverClock';
import { type Change, datedAt } from './changes';
import type { CompanyState } from './companyState';
import { noticesDismissed } from './notices';
import type { PendingOp } from './queue';
import { afterSaving, type Recents } from './recents';
import type { Replica } from './replica';

/** Either every change is on disk and queued, or none is. */
export type SaveResult =
  { saved: true; operations: Operation[] } | { saved: false; rejection: Rejection };

type Attempt =
  | { pending: PendingOp; changes: Forecast['changes']; rejection?: undefined }
  | { rejection: Rejection };

/** Changes tried one after another over the view, which stays untouched. */
export interface Trial {
  books: Draft;
  attempt(change: Change): Attempt;
}

export interface ActionSources {
  serverClock: ServerClock;
  newId(): string;
}

const changesQueued = defineAction(
  'queue/changesQueued',
  (
    state: CompanyState,
    added: readonly PendingOp[],
    recents: Recents,
    alongside: readonly Action<CompanyState>[],
  ) => {
    const next = { ...state, recents, queue: appended(state.queue, added) };
    return alongside.reduce((held, action) => action.reduce(held), next);
  },
);

/** The id of the notice that a count answers. One with a moment of its own may be older than that. */
function levelCountedNow({ kind, payload, moment }: Change): string[] {
  const isCount = kind === 'stock.adjust' && payload.count && !moment;
  return isCount ? [stockLevelIdOf(payload.itemId, payload.zoneId)] : [];
}

/** Dates the user's changes, checks them against the view and puts them in the queue. */
export class Outbox {
  private readonly savedIds = new Set<string>();

  constructor(
    private readonly replica: Replica,
    private readonly sources: ActionSources,
  ) {}

  /** Why each change would be refused, after those before it; null for one that would be saved. */
  check(changes: readonly Change[]): (Rejection | null)[] {
    const { attempt } = this.beginTrial();
    return changes.map(change => attempt(change).rejection ?? null);
  }

  /** Changes with no moment of their own are dated `tapped`. */
  beginTrial(tapped = this.sources.serverClock.moment()): Trial {
    const { replay, actor, view } = this.replica;
    const books = new Draft(replay.draft);
    let now = tapped;
    const attempt = ({ moment = now, original, ...change }: Change): Attempt => {
      if (view.isRemoved)
        return { rejection: { code: 'not_a_member', reason: NOT_A_MEMBER_MESSAGE } };
      const { at, unchecked, doubt } = moment;
      const dated = datedAt({ ...change, companyId: view.companyId }, at);
      const { data: operation, error } = operationSchema.safeParse(dated);
      if (error)
        return { rejection: { code: 'malformed', reason: error.issues[0]?.message ?? '' } };
      if (moment === now && operation.kind === 'stock.adjust' && operation.payload.count) {
        const { itemId, zoneId, count } = operation.payload;
        count.seenCountedAt = books.level(itemId, zoneId)?.countedAt ?? null;
        // At equal times a count comes last, so whatever follows one needs a later time.
        now = this.sources.serverClock.moment();
      }
      const description = describeOperation(books, operation);
      replay.recallUndone({ operation, original }, books);
      const { rejection, changes } = forecast(books, operation, actor);
      if (rejection) return { rejection };
      const unsent = { attempts: 0, lastError: null, rejection: null };
      return {
        pending: { operation, description, original, ...unsent, unchecked, doubt },
        changes,
      };
    };
    return { books, attempt };
  }

  /** Checks and queues inside the store's transaction, with `alongside` in the same write. */
  async enqueue(
    changesOf: (state: CompanyState) => readonly Change[],
    ...alongside: Action<CompanyState>[]
  ): Promise<SaveResult> {
    // The write may wait behind others, and the time that counts is the user's.
    const tapped = this.sources.serverClock.moment();
    let result: SaveResult = { saved: true, operations: [] };
    let addedIds: string[] = [];
    try {
      await this.replica.store.commit(state => {
        const { attempt, books } = this.beginTrial(tapped);
        const changes = changesOf(state).filter(
          ({ id, resent }) => resent || !this.savedIds.has(id),
        );
        const attempts = changes.map(attempt);
        const rejection = attempts.find(each => each.rejection)?.rejection;
        if (rejection) {
          result = { saved: false, rejection };
          return null;
        }
        const added = attempts.flatMap(each => (each.rejection ? [] : each.pending));
        const operations = added.map(pending => pending.operation);
        result = { saved: true, operations };
        addedIds = operations.map(({ id }) => id);
        for (const id of addedIds) this.savedIds.add(id);
        const recents = operations.reduce(
          (held, op) => afterSaving(held, op, books),
          state.recents,
        );
        const answered = noticesDismissed(changes.flatMap(levelCountedNow));
        return changesQueued(added, recents, [...alongside, answered]);
      });
    } catch (error) {
      for (const id of addedIds) this.savedIds.delete(id);
      if (!(error instanceof StorageError)) throw error;
      return { saved: false, rejection: { code: 'storage', reason: error.message } };
    }
    if (addedIds.length > 0) this.replica.sendSoon();
    return result;
  }
}
