import { type Actor, type Books, Draft, isStockOperation, type Operation } from '@mbi/domain';

import type { Confirmed } from '../company/companyState';
import type { PendingOp, QueueLists } from '../company/queue';
import { ConfirmedBooks } from './confirmedBooks';

/**
 * An undo of a movement older than the device's recent activity cannot be checked here, so it is
 * shown as the plain movement that it asks for.
 */
export function asForecast(operation: Operation, books: Books, queue: QueueLists): Operation {
  const undoes = isStockOperation(operation) && operation.payload.undoes;
  if (!undoes || books.ledger.linesAbout(undoes).length > 0) return operation;
  const isOriginal = (pending: PendingOp): boolean => pending.operation.id === undoes;
  if (queue.waiting.some(isOriginal) || queue.rejected.some(isOriginal)) return operation;
  return {
    ...operation,
    payload: { ...operation.payload, undoes: null, reason: 'other' },
  } as Operation;
}

const RECORD_FIELDS = ['branches', 'zones', 'items', 'activity'] as const;

/** The waiting operations applied over the confirmed records. Nothing is ever rolled back. */
export class Replay {
  readonly confirmed: ConfirmedBooks;
  draft: Draft;

  private replayed: readonly PendingOp[] = [];
  private actor: Actor | undefined;

  constructor(companyId: string) {
    this.confirmed = new ConfirmedBooks(companyId);
    this.draft = new Draft(this.confirmed);
  }

  /** Applies only the new operations when nothing beneath them has changed. */
  update(records: Confirmed, queue: QueueLists, actor: Actor): void {
    const waiting = queue.replayed;
    const lastIndex = this.replayed.length - 1;
    // Operations join only at the end, so if the last is still in its place, so are the others.
    const canExtend =
      RECORD_FIELDS.every(field => records[field] === this.confirmed.records[field]) &&
      actor.role === this.actor?.role &&
      this.replayed[lastIndex]?.operation === waiting[lastIndex]?.operation;
    this.confirmed.records = records;
    if (!canExtend) this.draft = new Draft(this.confirmed);
    for (const { operation } of waiting.slice(canExtend ? lastIndex + 1 : 0)) {
      this.draft.apply(asForecast(operation, this.draft, queue), actor);
    }
    this.replayed = waiting;
    this.actor = actor;
  }
}
