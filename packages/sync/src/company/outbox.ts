import {
  describeOperation,
  Draft,
  NOT_A_MEMBER_MESSAGE,
  type Operation,
  operationSchema,
  type Rejection,
} from '@mbi/domain';

import { type Action, defineAction } from '../storage/action';
import { StorageError } from '../storage/durableStore';
import { asForecast } from '../view/replay';
import { type Change, datedOperation } from './changes';
import type { CompanyState } from './companyState';
import { appended, type PendingOp } from './queue';
import { afterSaving, type Recents } from './recents';
import type { Replica } from './replica';

/** Either every change is on disk and queued, or none is. */
export type SaveResult =
  { saved: true; operations: Operation[] } | { saved: false; rejection: Rejection };

type Trial = { pending: PendingOp; rejection?: undefined } | { rejection: Rejection };

export interface ActionSources {
  /** The server's time, as well as the device knows it. */
  nowMs(): number;
  newId(): string;
}

const changesQueued = defineAction(
  'queue/changesQueued',
  (
    state: CompanyState,
    added: readonly PendingOp[],
    recents: Recents,
    alongside?: Action<CompanyState>,
  ) => {
    const next = { ...state, recents, queue: appended(state.queue, added) };
    return alongside?.reduce(next) ?? next;
  },
);

/** Dates the user's changes, checks them against the view and puts them in the queue. */
export class Outbox {
  private readonly savedIds = new Set<string>();

  constructor(
    private readonly replica: Replica,
    private readonly sources: ActionSources,
  ) {}

  /** Why each change would be refused, after those before it; null for one that would be saved. */
  check(changes: readonly Change[]): (Rejection | null)[] {
    return this.tryOut(changes).trials.map(trial => trial.rejection ?? null);
  }

  private tryOut(changes: readonly Change[]): { trials: Trial[]; books: Draft } {
    const { replay, actor, view } = this.replica;
    const books = new Draft(replay.draft);
    const dating = { books, companyId: view.companyId, nowMs: this.sources.nowMs() };
    const trials = changes.map((change): Trial => {
      if (view.isRemoved)
        return { rejection: { code: 'not_a_member', reason: NOT_A_MEMBER_MESSAGE } };
      const { data: operation, error } = operationSchema.safeParse(datedOperation(change, dating));
      if (error)
        return { rejection: { code: 'malformed', reason: error.issues[0]?.message ?? '' } };
      const description = describeOperation(books, operation);
      const { rejection } = books.apply(asForecast(operation, books, view), actor);
      if (rejection) return { rejection };
      return { pending: { operation, description, attempts: 0, lastError: null, rejection: null } };
    });
    return { trials, books };
  }

  /** Checks and queues inside the store's transaction, with `alongside` in the same write. */
  async enqueue(
    changesOf: (state: CompanyState) => readonly Change[],
    alongside?: Action<CompanyState>,
  ): Promise<SaveResult> {
    let result: SaveResult = { saved: true, operations: [] };
    let addedIds: string[] = [];
    try {
      await this.replica.store.commit(state => {
        const { trials, books } = this.tryOut(
          changesOf(state).filter(({ id }) => !this.savedIds.has(id)),
        );
        const rejection = trials.find(trial => trial.rejection)?.rejection;
        if (rejection) result = { saved: false, rejection };
        if (rejection || trials.length === 0) return null;
        const added = trials.flatMap(trial => (trial.rejection ? [] : trial.pending));
        const operations = added.map(pending => pending.operation);
        result = { saved: true, operations };
        addedIds = operations.map(({ id }) => id);
        for (const id of addedIds) this.savedIds.add(id);
        const recents = operations.reduce(
          (held, op) => afterSaving(held, op, books),
          state.recents,
        );
        return changesQueued(added, recents, alongside);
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
