import {
  describeOperation,
  Draft,
  NOT_A_MEMBER_MESSAGE,
  type Operation,
  operationSchema,
  type Rejection,
  type StockOperation,
} from '@mbi/domain';

import type { CompanyApi } from '../api/companyApi';
import { StorageError } from '../storage/durableStore';
import { asForecast } from '../view/replay';
import {
  type Change,
  type Correction,
  datedOperation,
  type MovementEntry,
  retriesOf,
  timeAfter,
  undoOf,
} from './changes';
import type { CompanyState } from './companyState';
import { afterSaving, afterViewing } from './habits';
import { appended, listsOf, type PendingOp, without } from './queue';
import type { Replica } from './replica';
import {
  changesOfTally,
  leftAfterSaving,
  type Tally,
  type TallyPurpose,
  withLine,
  withoutUnknownCode,
} from './tally';

/** Either every change is on disk and queued, or none is. */
export type SaveResult =
  { saved: true; operations: Operation[] } | { saved: false; rejection: Rejection };

type Trial = { pending: PendingOp; rejection?: undefined } | { rejection: Rejection };

export interface ActionSources {
  /** The server's time, as well as the device knows it. */
  nowMs(): number;
  newId(): string;
}

/** What a user can do in one company. All of it works offline, but for the calls of `server`. */
export class CompanyActions {
  private readonly savedIds = new Set<string>();

  constructor(
    private readonly replica: Replica,
    readonly server: CompanyApi,
    private readonly sources: ActionSources,
  ) {}

  /** Why each change would be refused, after those before it; null for one that would be saved. */
  check(changes: readonly Change[]): (Rejection | null)[] {
    return this.tryOut(changes).trials.map(trial => trial.rejection ?? null);
  }

  /** Saving a change again under the same id does nothing more. */
  save(changes: readonly Change[]): Promise<SaveResult> {
    return this.enqueue(() => changes);
  }

  undo(originals: readonly (StockOperation | MovementEntry)[]): Promise<SaveResult> {
    return this.save(originals.map(original => undoOf(original, this.sources.newId())).reverse());
  }

  /** Queues rejected changes again under new ids. `corrections` is by the old ids. */
  retry(ids: readonly string[], corrections: Record<string, Correction> = {}): Promise<SaveResult> {
    const isChosen = rejectedAmong(ids);
    return this.enqueue(
      ({ queue }) =>
        retriesOf(listsOf(queue).rejected.filter(isChosen), corrections, this.sources.newId),
      state => ({ ...state, queue: without(state.queue, isChosen) }),
    );
  }

  /** Only rejected changes can be discarded: a waiting one may already have been applied. */
  discard(ids: readonly string[]): Promise<void> {
    return this.edit('queue', queue => without(queue, rejectedAmong(ids)));
  }

  editTally(change: (tally: Tally | null) => Tally | null): Promise<void> {
    return this.edit('tally', change);
  }

  /**
   * Sets the item's line, from what it was, and notes the book and the time of this moment.
   * `begin` may start a tally for it, in the same write.
   */
  countInTally(
    itemId: string,
    quantityFrom: (previous: number) => number,
    begin = (tally: Tally | null): Tally | null => tally,
  ): Promise<void> {
    return this.editTally(stored => {
      const tally = begin(stored);
      return tally && this.withCount(tally, itemId, quantityFrom);
    });
  }

  /** Moves the scans of a code that was set aside to an item's line, in one write. */
  resolveUnknownCode(barcode: string, itemId: string): Promise<void> {
    return this.editTally(tally => {
      const code = tally?.unknownCodes.find(candidate => candidate.barcode === barcode);
      if (!tally || !code) return tally;
      return this.withCount(withoutUnknownCode(tally, barcode), itemId, held => held + code.scans);
    });
  }

  saveTally(purpose: TallyPurpose): Promise<SaveResult> {
    return this.enqueue(
      ({ tally }) => (tally ? changesOfTally(tally, purpose) : []),
      state => ({ ...state, tally: leftAfterSaving(state.tally) }),
    );
  }

  /** A convenience only, so a failure to store it is not reported. */
  noteViewedItem(itemId: string): void {
    this.edit('habits', habits => afterViewing(habits, itemId)).catch(() => {});
  }

  dismissRestoreNotice(): Promise<void> {
    return this.edit('wasRestored', () => false);
  }

  private edit<Field extends keyof CompanyState>(
    field: Field,
    change: (value: CompanyState[Field]) => CompanyState[Field],
  ): Promise<void> {
    return this.replica.store.commit(state => {
      const value = change(state[field]);
      return value === state[field] ? state : { ...state, [field]: value };
    });
  }

  private withCount(
    tally: Tally,
    itemId: string,
    quantityFrom: (previous: number) => number,
  ): Tally {
    const line = tally.lines.find(candidate => candidate.itemId === itemId);
    const level = this.replica.replay.draft.level(itemId, tally.zoneId);
    return withLine(tally, {
      operationId: line?.operationId ?? this.sources.newId(),
      itemId,
      quantity: quantityFrom(line?.quantity ?? 0),
      book: level?.quantity ?? 0,
      countedAt: timeAfter(this.sources.nowMs(), [level?.updatedAt]),
    });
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
      // The device has too little history to judge a count, so that is left to the server.
      if (rejection && rejection.code !== 'count_conflict') return { rejection };
      return { pending: { operation, description, attempts: 0, lastError: null, rejection: null } };
    });
    return { trials, books };
  }

  /** Checks and queues inside the store's transaction, with `alongside` in the same write. */
  private async enqueue(
    changesOf: (state: CompanyState) => readonly Change[],
    alongside: (state: CompanyState) => CompanyState = state => state,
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
        if (rejection || trials.length === 0) return state;
        const added = trials.flatMap(trial => (trial.rejection ? [] : trial.pending));
        const operations = added.map(pending => pending.operation);
        result = { saved: true, operations };
        addedIds = operations.map(({ id }) => id);
        for (const id of addedIds) this.savedIds.add(id);
        const habits = operations.reduce((held, op) => afterSaving(held, op, books), state.habits);
        return alongside({ ...state, habits, queue: appended(state.queue, added) });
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

function rejectedAmong(ids: readonly string[]): (pending: PendingOp) => boolean {
  const chosen = new Set(ids);
  return ({ operation, rejection }) => rejection !== null && chosen.has(operation.id);
}
