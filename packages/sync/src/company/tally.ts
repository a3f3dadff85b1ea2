import { type AdjustReason, MAX_QUANTITY } from '@mbi/domain';

import type { Moment } from '../time/moment';
import type { Change } from './changes';

export interface TallyLine {
  /** Fixed when the line opens, so that saving the tally twice applies it once. */
  operationId: string;
  itemId: string;
  quantity: number;
  /** The book quantity at the line's last scan, and when that had last been counted. */
  book: number;
  seenCountedAt?: string | null;
  /** The line's last scan, which dates its operation however much later the tally is saved. */
  scanned: Moment;
}

/** A code that no item has, set aside. One stored by an earlier release has no time. */
export interface UnknownCode {
  barcode: string;
  scans: number;
  scanned?: Moment;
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
  unknownCodes: readonly UnknownCode[];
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

export function withUnknownCode(tally: Tally, barcode: string, scanned: Moment): Tally {
  const scans = (tally.unknownCodes.find(code => code.barcode === barcode)?.scans ?? 0) + 1;
  const others = withoutUnknownCode(tally, barcode).unknownCodes;
  return { ...tally, unknownCodes: [{ barcode, scans, scanned }, ...others] };
}

/** Adds units that were scanned under another name, keeping the later of the two times. */
export function withMergedLine(tally: Tally, added: TallyLine): Tally {
  const held = tally.lines.find(line => line.itemId === added.itemId);
  if (!held) return withLine(tally, added);
  const later = held.scanned.at > added.scanned.at ? held : added;
  return withLine(tally, { ...later, quantity: held.quantity + added.quantity });
}

/** Puts one zone or item in the place of another, wherever the tally names it. */
export function withReplacedId(tally: Tally, oldId: string, newId: string): Tally {
  const replaced = (id: string): string => (id === oldId ? newId : id);
  const { zoneId, choices, lines } = tally;
  const moved = {
    ...withoutLine(tally, oldId),
    zoneId: replaced(zoneId),
    choices: choices && { ...choices, toZoneId: replaced(choices.toZoneId) },
  };
  const line = lines.find(({ itemId }) => itemId === oldId);
  return line ? withMergedLine(moved, { ...line, itemId: newId }) : moved;
}

export function momentsOfTally(tally: Tally | null): Moment[] {
  return tally ? [...tally.lines, ...tally.unknownCodes].flatMap(each => each.scanned ?? []) : [];
}

export function withRedatedScans(tally: Tally, redated: ReadonlyMap<Moment, Moment>): Tally {
  const redate = <Scan extends { scanned?: Moment }>(scan: Scan): Scan => {
    const scanned = scan.scanned && redated.get(scan.scanned);
    return scanned ? { ...scan, scanned } : scan;
  };
  return { ...tally, lines: tally.lines.map(redate), unknownCodes: tally.unknownCodes.map(redate) };
}

/** Unknown codes outlast the saving of the lines: they were set aside, not dropped. */
export function leftAfterSaving(tally: Tally | null): Tally | null {
  return tally?.unknownCodes.length ? { ...tally, lines: [] } : null;
}

function changeOfLine(zoneId: string, line: TallyLine, purpose: TallyPurpose): Change {
  const { operationId: id, itemId, quantity, scanned: moment } = line;
  const { note } = purpose;
  if ('toZoneId' in purpose) {
    const payload = { itemId, fromZoneId: zoneId, toZoneId: purpose.toZoneId, quantity, note };
    return { id, kind: 'stock.transfer', payload, moment };
  }
  const { reason, sign } = purpose;
  if (reason !== 'counted') {
    const payload = { itemId, zoneId, delta: sign * quantity, reason, note };
    return { id, kind: 'stock.adjust', payload, moment };
  }
  const payload = {
    itemId,
    zoneId,
    delta: quantity - line.book,
    reason,
    note,
    count: { quantity, seenCountedAt: line.seenCountedAt },
  };
  return { id, kind: 'stock.adjust', payload, moment };
}

/** One ordinary operation a line. Only in a count does a line of zero say anything. */
export function changesOfTally({ zoneId, lines }: Tally, purpose: TallyPurpose): Change[] {
  const isCount = 'reason' in purpose && purpose.reason === 'counted';
  return lines
    .filter(line => isCount || line.quantity > 0)
    .map(line => changeOfLine(zoneId, line, purpose));
}
