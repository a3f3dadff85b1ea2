import { type Actor, Draft, isOwnLine, isStockOperation, reviewDraft } from '@mbi/domain';

import type { Confirmed } from '../company/companyState';
import type { PendingOp, QueueLists } from '../company/queue';
import { ConfirmedBooks } from './confirmedBooks';

const RECORD_FIELDS = ['branches', 'zones', 'items', 'activity'] as const;

/** The waiting operations applied over the confirmed records. Nothing is ever rolled back. */
export class Replay {
  readonly confirmed: ConfirmedBooks;
  draft: Draft;

  private replayed: readonly PendingOp[] = [];
  private rejected: readonly PendingOp[] = [];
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
    this.replayed = waiting;
    this.rejected = queue.rejected;
    this.actor = actor;
    if (!canExtend) this.draft = new Draft(this.confirmed);
    for (const pending of waiting.slice(canExtend ? lastIndex + 1 : 0)) {
      this.recallUndone(pending, this.draft);
      this.draft.apply(pending.operation, actor);
    }
    if (this.draft.lateLines.length > 0)
      reviewDraft(this.draft, this.confirmed, this.confirmed.ledger);
  }

  /** Lets an undo find a movement that is older than the entries which the device holds. */
  recallUndone(
    { operation, original }: Pick<PendingOp, 'operation' | 'original'>,
    books: Draft,
  ): void {
    if (!isStockOperation(operation) || !operation.payload.undoes) return;
    const { undoes } = operation.payload;
    const isHeld = books.ledger
      .linesAbout(undoes)
      .some(line => line.operationId === undoes && isOwnLine(line));
    const isOriginal = (pending: PendingOp): boolean => pending.operation.id === undoes;
    if (isHeld || this.replayed.some(isOriginal) || this.rejected.some(isOriginal)) return;
    this.confirmed.ledger.recall(operation, original);
  }
}
