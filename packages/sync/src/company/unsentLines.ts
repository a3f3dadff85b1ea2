import {
  can,
  type Description,
  type Directory,
  formatQuantity,
  REASONS,
  zonePath,
} from '@mbi/domain';

import { holdsWork, isSaved, PURPOSE_LABELS, type Tally, type TallyLine } from '../tally/tally';
import type { CompanyView } from '../view/companyView';
import type { PendingOp } from './queue';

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

/** By id: the name of each item and branch in the tallies, and the path of each zone. */
export type TallyNames = Readonly<Record<string, string | undefined>>;

export function namesInTallies(directory: Directory, tallies: readonly Tally[]): TallyNames {
  const ids = tallies.flatMap(({ placeId, destinationId, lines }) => [
    ...[placeId, destinationId],
    ...lines.flatMap(line => [line.itemId, line.fromZoneId, line.toZoneId]),
  ]);
  const nameOf = (id: string): string | undefined =>
    directory.zone(id)
      ? zonePath(directory, id)
      : (directory.item(id) ?? directory.branch(id))?.name;
  return Object.fromEntries(ids.flatMap(id => (id ? [[id, nameOf(id)]] : [])));
}

function purposeAndPlaces(names: TallyNames, tally: Tally, line?: TallyLine): string {
  const { purpose, reason, placeId = '', destinationId = '' } = tally;
  const places = [line?.fromZoneId ?? placeId, line?.toZoneId ?? destinationId]
    .flatMap(id => names[id] ?? [])
    .join(' → ');
  const labels = [purpose && PURPOSE_LABELS[purpose], reason && REASONS[reason].label, places];
  return labels.filter(Boolean).join(' · ');
}

function unsentLinesOfTally(names: TallyNames, tally: Tally): UnsentLine[] {
  if (!holdsWork(tally)) return [];
  const lineOf = (
    id: string,
    units: number,
    name: string,
    line?: TallyLine,
  ): Omit<UnsentLine, 'at'> => {
    const amount = formatQuantity(units);
    const detail = purposeAndPlaces(names, tally, line);
    return { id, title: `Scanned ${amount} ${name}`, detail, amount, note: tally.note || null };
  };
  return [
    ...tally.lines
      .filter(line => isSaved(tally, line))
      .map(line => ({
        ...lineOf(
          line.id,
          line.quantity + (line.added ?? 0),
          names[line.itemId] ?? 'Unknown item',
          line,
        ),
        at: line.scanned?.at ?? null,
      })),
    ...tally.unknownCodes.map(({ code, scans, scanned }) => ({
      ...lineOf(tally.id + code, scans, `of the unknown code ${code}`),
      at: scanned?.at ?? null,
    })),
  ];
}

/** After a removal the records are gone, and `keptNames` stands in for them. */
export function strandedLinesOf(view: CompanyView, keptNames: TallyNames): UnsentLine[] {
  const { isRemoved, role, tallies } = view;
  if (!isRemoved && can(role, 'moveStock')) return [];
  const names = isRemoved ? keptNames : namesInTallies(view, tallies);
  return tallies.flatMap(tally => unsentLinesOfTally(names, tally));
}
