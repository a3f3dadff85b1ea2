import { type AdjustReason, MAX_QUANTITY } from '@mbi/domain';

import type { Change } from './changes';

export interface TallyLine {
  /** Fixed when the line opens, so that saving the tally twice applies it once. */
  operationId: string;
  itemId: string;
  quantity: number;
  /** The book quantity and the time at the line's last scan, which is what a count states. */
  book: number;
  countedAt: string;
}

/** What was picked in the review so far. `toZoneId` is empty until a destination is chosen. */
export interface TallyChoices {
  kind: AdjustReason | 'transfer';
  sign: 1 | -1;
  toZoneId: string;
  note: string;
}

/** Items scanned in one zone and not yet saved. The latest line is first. */
export interface Tally {
  zoneId: string;
  lines: readonly TallyLine[];
  unknownCodes: readonly { barcode: string; scans: number }[];
  choices?: TallyChoices;
}

export type TallyPurpose = ({ reason: AdjustReason; sign: 1 | -1 } | { toZoneId: string }) & {
  note?: string | null;
};

export const emptyTally = (zoneId: string): Tally => ({ zoneId, lines: [], unknownCodes: [] });

export function withoutLine(tally: Tally, itemId: string): Tally {
  return { ...tally, lines: tally.lines.filter(line => line.itemId !== itemId) };
}

export function withLine(tally: Tally, line: TallyLine): Tally {
  const quantity = Math.min(line.quantity, MAX_QUANTITY);
  return { ...tally, lines: [{ ...line, quantity }, ...withoutLine(tally, line.itemId).lines] };
}

export function withoutUnknownCode(tally: Tally, barcode: string): Tally {
  return { ...tally, unknownCodes: tally.unknownCodes.filter(code => code.barcode !== barcode) };
}

export function withUnknownCode(tally: Tally, barcode: string): Tally {
  const scans = (tally.unknownCodes.find(code => code.barcode === barcode)?.scans ?? 0) + 1;
  const others = withoutUnknownCode(tally, barcode).unknownCodes;
  return { ...tally, unknownCodes: [{ barcode, scans }, ...others] };
}

/** Unknown codes outlast the saving of the lines: they were set aside, not dropped. */
export function leftAfterSaving(tally: Tally | null): Tally | null {
  return tally?.unknownCodes.length ? { ...tally, lines: [] } : null;
}

function changeOfLine(zoneId: string, line: TallyLine, purpose: TallyPurpose): Change {
  const { operationId: id, itemId, quantity } = line;
  const { note } = purpose;
  if ('toZoneId' in purpose) {
    const payload = { itemId, fromZoneId: zoneId, toZoneId: purpose.toZoneId, quantity, note };
    return { id, kind: 'stock.transfer', payload };
  }
  const { reason, sign } = purpose;
  if (reason !== 'counted') {
    const payload = { itemId, zoneId, delta: sign * quantity, reason, note };
    return { id, kind: 'stock.adjust', payload };
  }
  const payload = {
    itemId,
    zoneId,
    delta: quantity - line.book,
    reason,
    note,
    count: { quantity },
  };
  return { id, kind: 'stock.adjust', payload, at: line.countedAt };
}

/** One ordinary operation a line. Only in a count does a line of zero say anything. */
export function changesOfTally({ zoneId, lines }: Tally, purpose: TallyPurpose): Change[] {
  const isCount = 'reason' in purpose && purpose.reason === 'counted';
  return lines
    .filter(line => isCount || line.quantity > 0)
    .map(line => changeOfLine(zoneId, line, purpose));
}
