import { defineAction } from '../storage/action';
import type { CompanyState } from './companyState';
import type { ActionSources, Outbox, SaveResult } from './outbox';
import type { Replica } from './replica';
import {
  changesOfTally,
  leftAfterSaving,
  type Tally,
  type TallyLine,
  type TallyPurpose,
  withLine,
  withMergedLine,
  withoutUnknownCode,
  withReplacedId,
  withUnknownCode,
} from './tally';

export const tallyEdited = defineAction(
  'tally/edited',
  (state: CompanyState, change: (tally: Tally | null) => Tally | null) => {
    const tally = change(state.tally);
    return tally === state.tally ? state : { ...state, tally };
  },
);

const asItIs = (tally: Tally | null): Tally | null => tally;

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
   * Sets the item's line, from what it was, and dates it now unless its quantity stays the same.
   * `begin` may start a tally for it, in the same write.
   */
  count(itemId: string, quantityFrom: (previous: number) => number, begin = asItIs): Promise<void> {
    const scanned = this.sources.serverClock.moment();
    return this.edit(stored => {
      const tally = begin(stored);
      const line = tally?.lines.find(candidate => candidate.itemId === itemId);
      const quantity = quantityFrom(line?.quantity ?? 0);
      if (!tally || quantity === line?.quantity) return tally;
      const counted = this.lineOf(tally, { itemId, quantity, scanned });
      return withLine(tally, { ...counted, operationId: line?.operationId ?? counted.operationId });
    });
  }

  setAside(barcode: string, begin = asItIs): Promise<void> {
    const scanned = this.sources.serverClock.moment();
    return this.edit(stored => {
      const tally = begin(stored);
      return tally && withUnknownCode(tally, barcode, scanned);
    });
  }

  /** Moves the scans of a code that was set aside to an item's line, in one write. */
  resolveUnknownCode(barcode: string, itemId: string): Promise<void> {
    return this.edit(tally => {
      const code = tally?.unknownCodes.find(candidate => candidate.barcode === barcode);
      if (!tally || !code) return tally;
      const { scans: quantity, scanned = this.sources.serverClock.moment() } = code;
      const line = this.lineOf(tally, { itemId, quantity, scanned });
      return withMergedLine(withoutUnknownCode(tally, barcode), line);
    });
  }

  /** For a zone or item that is gone: the scans go to another, and keep their times. */
  replace(oldId: string, newId: string): Promise<void> {
    return this.edit(tally => tally && withReplacedId(tally, oldId, newId));
  }

  save(purpose: TallyPurpose): Promise<SaveResult> {
    return this.outbox.enqueue(
      ({ tally }) => (tally ? changesOfTally(tally, purpose) : []),
      tallyEdited(leftAfterSaving),
    );
  }

  private lineOf({ zoneId }: Tally, scan: Omit<TallyLine, 'operationId' | 'book'>): TallyLine {
    const { quantity: book = 0, countedAt: seenCountedAt = null } =
      this.replica.replay.draft.level(scan.itemId, zoneId) ?? {};
    return { ...scan, operationId: this.sources.newId(), book, seenCountedAt };
  }
}
