import { defineAction } from '../storage/action';
import { timeAfter } from './changes';
import type { CompanyState } from './companyState';
import type { ActionSources, Outbox, SaveResult } from './outbox';
import type { Replica } from './replica';
import {
  changesOfTally,
  leftAfterSaving,
  type Tally,
  type TallyPurpose,
  withLine,
  withoutUnknownCode,
} from './tally';

const tallyEdited = defineAction(
  'tally/edited',
  (state: CompanyState, change: (tally: Tally | null) => Tally | null) => {
    const tally = change(state.tally);
    return tally === state.tally ? state : { ...state, tally };
  },
);

/** What a user can do with a tally. All of it works offline. */
export class TallyActions {
  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
    private readonly sources: ActionSources,
  ) {}

  edit(change: (tally: Tally | null) => Tally | null): Promise<void> {
    return this.replica.store.commit(tallyEdited(change));
  }

  /**
   * Sets the item's line, from what it was, and notes the book and the time of this moment.
   * `begin` may start a tally for it, in the same write.
   */
  count(
    itemId: string,
    quantityFrom: (previous: number) => number,
    begin = (tally: Tally | null): Tally | null => tally,
  ): Promise<void> {
    return this.edit(stored => {
      const tally = begin(stored);
      return tally && this.withCount(tally, itemId, quantityFrom);
    });
  }

  /** Moves the scans of a code that was set aside to an item's line, in one write. */
  resolveUnknownCode(barcode: string, itemId: string): Promise<void> {
    return this.edit(tally => {
      const code = tally?.unknownCodes.find(candidate => candidate.barcode === barcode);
      if (!tally || !code) return tally;
      return this.withCount(withoutUnknownCode(tally, barcode), itemId, held => held + code.scans);
    });
  }

  save(purpose: TallyPurpose): Promise<SaveResult> {
    return this.outbox.enqueue(
      ({ tally }) => (tally ? changesOfTally(tally, purpose) : []),
      tallyEdited(leftAfterSaving),
    );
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
}
