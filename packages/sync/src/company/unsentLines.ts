import { type Description, type Directory, formatQuantity, REASONS, zonePath } from '@mbi/domain';

import type { PendingOp } from './queue';
import type { Tally } from './tally';

/** Something that has not reached the book, in enough words for a colleague to enter it. */
export interface UnsentLine extends Description {
  id: string;
  note: string | null;
  /** When it was done. */
  at: string | null;
}

export function unsentLineOf({ operation, description }: PendingOp): UnsentLine {
  const { id, payload, clientCreatedAt: at } = operation;
  return { ...description, id, note: ('note' in payload && payload.note) || null, at };
}

/** By id: the name of each item in a tally, and the path of each zone. */
export type TallyNames = Readonly<Record<string, string>>;

export function namesInTally(directory: Directory, tally: Tally | null): TallyNames {
  const zoneIds = [tally?.zoneId, tally?.choices?.toZoneId].flatMap(id => id || []);
  return Object.fromEntries([
    ...zoneIds.map(id => [id, zonePath(directory, id)]),
    ...(tally?.lines ?? []).map(({ itemId }) => [itemId, directory.item(itemId)?.name]),
  ]);
}

function placeAndPurpose(names: TallyNames, { zoneId, choices }: Tally): string {
  const place = names[zoneId] ?? 'Unknown zone';
  if (!choices) return place;
  const { kind, sign, toZoneId } = choices;
  if (kind === 'transfer') return names[toZoneId] ? `${place} → ${names[toZoneId]}` : place;
  const direction = kind === 'other' ? `, ${sign > 0 ? 'added' : 'removed'}` : '';
  return `${REASONS[kind].label}${direction} · ${place}`;
}

export function unsentLinesOfTally(names: TallyNames, tally: Tally | null): UnsentLine[] {
  if (!tally) return [];
  const common = { detail: placeAndPurpose(names, tally), note: tally.choices?.note || null };
  const lineOf = (
    id: string,
    units: number,
    name: string,
    at: string | null = null,
  ): UnsentLine => {
    const amount = formatQuantity(units);
    return { ...common, id, title: `Scanned ${amount} ${name}`, amount, at };
  };
  return [
    ...tally.lines.map(({ operationId, itemId, quantity, scanned }) =>
      lineOf(operationId, quantity, names[itemId] ?? 'Unknown item', scanned.at),
    ),
    ...tally.unknownCodes.map(({ barcode, scans, scanned }) =>
      lineOf(barcode, scans, `of the unknown code ${barcode}`, scanned?.at),
    ),
  ];
}
