import type { AdjustReason } from '@mbi/domain';

import { codeKeyOf } from './codes';
import type { Tally, UnknownCode } from './tally';

/** As storage formats 1 and 2 held it, with the latest line first. */
export interface FormerTally {
  zoneId: string;
  lines: {
    operationId: string;
    itemId: string;
    quantity: number;
    book: number;
    countedAt: string;
  }[];
  unknownCodes: { barcode: string; scans: number }[];
  /** Absent unless the user had chosen something in the review. */
  choices?: { kind: AdjustReason | 'transfer'; sign: 1 | -1; toZoneId: string; note: string };
}

function purposeOf({ choices }: FormerTally): Pick<Tally, 'purpose' | 'reason' | 'destinationId'> {
  if (!choices) return { purpose: null };
  const { kind, sign, toZoneId } = choices;
  if (kind === 'transfer') return { purpose: 'move', destinationId: toZoneId || undefined };
  if (kind === 'counted') return { purpose: 'count' };
  const isAdded = kind === 'received' || (kind === 'other' && sign > 0);
  return { purpose: isAdded ? 'receive' : 'remove', reason: kind };
}

export function migrateTally(former: FormerTally): Tally {
  const { zoneId, lines, choices } = former;
  const codes = new Map<string, UnknownCode>();
  for (const { barcode: code, scans } of former.unknownCodes) {
    const key = codeKeyOf(code);
    codes.set(key, { code, scans: scans + (codes.get(key)?.scans ?? 0) });
  }
  // With unknown codes alone, it was left from a saved tally, and its choices were that one's.
  const isLeftOver = lines.length === 0;
  return {
    // Any id will do that no other tally has.
    id: lines[0]?.operationId ?? zoneId,
    ...purposeOf(former),
    placeId: zoneId,
    ...(isLeftOver ? { leftFrom: { tallyId: '', counted: [] } } : { note: choices?.note }),
    lines: lines
      .map(({ operationId: id, countedAt: at, ...line }) => ({ ...line, id, scanned: { at } }))
      .reverse(),
    unknownCodes: [...codes.values()],
  };
}
