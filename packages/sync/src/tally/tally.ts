import type { AdjustReason } from '@mbi/domain';

import { joinMoments, type Moment } from '../time/moment';
import type { CompanyView } from '../view/companyView';

export const PURPOSES = ['receive', 'move', 'count', 'remove'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const PURPOSE_LABELS: Record<Purpose, string> = {
  receive: 'Receive',
  move: 'Move',
  count: 'Count',
  remove: 'Remove',
};

/** A line becomes one ordinary operation. An item has a second for a remainder, or after a count. */
export interface TallyLine {
  /** Its operation's id, so that saving the tally twice applies it once. */
  id: string;
  itemId: string;
  quantity: number;
  /** Its last scan, which dates the operation. A listed line has none until it is touched. */
  scanned?: Moment;
  /** The units in each of its cases, or null once they were of different sizes. */
  caseSize?: number | null;

  /** In a count: the book quantity at the last scan, and when that had last been counted. */
  book?: number;
  seenCountedAt?: string | null;
  /** In a count: an earlier count of the same shelf, which this line adds to. */
  added?: number;
  /** In a count: it was not scanned, but set to 0 with the rest. */
  isRest?: boolean;

  /** In a picking list: how many to pick, or 0 where that is left to the picker. */
  wanted?: number;
  /** The shelf that it leaves, where the tally's place is a whole branch. */
  fromZoneId?: string;
  isSourceChosen?: boolean;
  /** The shelf that the user chose for it, where the destination is a whole branch. */
  toZoneId?: string;
}

/** A code that no item has, or an invalid one, set aside. */
export interface UnknownCode {
  code: string;
  scans: number;
  /** An earlier release stored no time. */
  scanned?: Moment;
}

/** Scans that are not yet saved. A place is a zone's id, or the id of a whole branch. */
export interface Tally {
  /** The `tallyId` of its operations. */
  id: string;
  /** Null only in one that an earlier release stored. */
  purpose: Purpose | null;
  /** Where it receives or counts, or what it moves or removes from. */
  placeId?: string;
  destinationId?: string;
  /** Where the lines of a move go that have no shelf of their own at the destination. */
  spareZoneId?: string;
  /** Makes a move a picking list. */
  list?: 'putAway' | 'refill';
  reason?: AdjustReason;
  note?: string;
  lines: readonly TallyLine[];
  unknownCodes: readonly UnknownCode[];
  /** What the user said that codes stand for, by `codeKeyOf`. */
  taughtCodes?: Readonly<Record<string, { itemId: string; units: number }>>;
  /** Saving this count opens the branch's next shelf. */
  walksBranch?: boolean;
  /** A shelf whose label was scanned during this count. Saving opens it. */
  nextZoneId?: string;
  /** The saved tally whose unknown codes these are, and its lines if it was a count. */
  leftFrom?: { tallyId: string; counted: readonly TallyLine[] };
}

/** What an edit of a tally reads. `now` is when the user acted. */
export interface EditContext {
  view: CompanyView;
  userId: string;
  now: Moment;
  newId(): string;
}

export const takesFromShelves = ({ purpose }: Tally): boolean =>
  purpose === 'move' || purpose === 'remove';

export const hasContents = ({ lines, unknownCodes }: Tally): boolean =>
  lines.length + unknownCodes.length > 0;

/** Only in a count does a line of zero say anything. */
export const isSaved = ({ purpose }: Tally, line: TallyLine): boolean =>
  purpose === 'count' || line.quantity > 0;

export const isTouched = (line: TallyLine): boolean =>
  Boolean(line.scanned ?? line.toZoneId ?? line.isSourceChosen);

/** Whether anything would be lost with it. A picking list that nobody has touched can be made again. */
export const holdsWork = ({ lines, unknownCodes }: Tally): boolean =>
  unknownCodes.length > 0 || lines.some(isTouched);

export const linesOfItem = ({ lines }: Tally, itemId: string): TallyLine[] =>
  lines.filter(line => line.itemId === itemId);

export const unitsOf = (lines: readonly TallyLine[]): number =>
  lines.reduce((sum, line) => sum + line.quantity, 0);

/** From the first scan of these lines to the last. */
export const scansOf = (lines: readonly TallyLine[]): Moment | undefined =>
  lines.reduce<Moment | undefined>((held, line) => joinMoments(held, line.scanned), undefined);

export function latestLineOf({ lines }: Pick<Tally, 'lines'>): TallyLine | undefined {
  let latest: TallyLine | undefined;
  for (const line of lines) {
    if (line.scanned && !line.isRest && line.scanned.at >= (latest?.scanned?.at ?? ''))
      latest = line;
  }
  return latest;
}

/** Puts `lines` in place of all that the item has. Lines keep their places, so little is stored anew. */
export function withItemLines(tally: Tally, itemId: string, lines: readonly TallyLine[]): Tally {
  const unplaced = new Map(lines.map(line => [line.id, line]));
  const next: TallyLine[] = [];
  for (const held of tally.lines) {
    const line = held.itemId === itemId ? unplaced.get(held.id) : held;
    if (line) next.push(line);
    if (held.itemId === itemId) unplaced.delete(held.id);
  }
  next.push(...unplaced.values());
  return { ...tally, lines: next };
}

export function withChangedLine(tally: Tally, id: string, changes: Partial<TallyLine>): Tally {
  const lines = tally.lines.map(line => (line.id === id ? { ...line, ...changes } : line));
  return { ...tally, lines };
}

/** Puts one zone or item in the place of another, wherever the tally names it. */
export function withReplacedId(tally: Tally, oldId: string, newId: string): Tally {
  const replaced = <Named extends object>(named: Named): Named =>
    Object.values(named).includes(oldId)
      ? (Object.fromEntries(
          Object.entries(named).map(([field, value]) => [field, value === oldId ? newId : value]),
        ) as Named)
      : named;
  const lines = new Map<string, TallyLine>();
  for (const line of tally.lines.map(replaced)) {
    const key = line.itemId === newId ? `${line.fromZoneId}` : line.id;
    const twin = lines.get(key);
    const scanned = joinMoments(twin?.scanned, line.scanned);
    lines.set(key, twin ? { ...twin, quantity: twin.quantity + line.quantity, scanned } : line);
  }
  const taught = Object.entries(tally.taughtCodes ?? {});
  return {
    ...replaced(tally),
    lines: [...lines.values()],
    taughtCodes: Object.fromEntries(taught.map(([key, meaning]) => [key, replaced(meaning)])),
  };
}

export function momentsOfTally({ lines, unknownCodes, leftFrom }: Tally): Moment[] {
  const scans = [...lines, ...unknownCodes, ...(leftFrom?.counted ?? [])];
  return scans.flatMap(scan => scan.scanned ?? []);
}

export function withRedatedScans(tally: Tally, redated: ReadonlyMap<Moment, Moment>): Tally {
  const redate = <Scan extends { scanned?: Moment }>(scan: Scan): Scan => {
    const scanned = scan.scanned && redated.get(scan.scanned);
    return scanned ? { ...scan, scanned } : scan;
  };
  const { lines, unknownCodes, leftFrom } = tally;
  return {
    ...tally,
    lines: lines.map(redate),
    unknownCodes: unknownCodes.map(redate),
    leftFrom: leftFrom && { ...leftFrom, counted: leftFrom.counted.map(redate) },
  };
}
