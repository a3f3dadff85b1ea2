// The edits that change how many units a tally holds.
import { MAX_QUANTITY } from '@mbi/domain';

import { joinMoments } from '../time/moment';
import { withSources, zoneOfLine } from './shelves';
import {
  type EditContext,
  linesOfItem,
  type Tally,
  type TallyLine,
  withChangedLine,
  withItemLines,
} from './tally';

/** The item's lines, or the one that it would start with. */
export function linesToEdit(tally: Tally, itemId: string, { newId }: EditContext): TallyLine[] {
  const lines = linesOfItem(tally, itemId);
  if (lines.length > 0) return lines;
  const saved = tally.leftFrom?.counted.find(line => line.itemId === itemId);
  const added = saved && saved.quantity + (saved.added ?? 0);
  return [{ id: newId(), itemId, quantity: 0, added, scanned: saved?.scanned }];
}

/** The line with that quantity as of now, which for a count is also when it saw the book. */
export function scannedAs(
  tally: Tally,
  line: TallyLine,
  quantity: number,
  { view, now }: EditContext,
): TallyLine {
  const earlier = line.quantity > 0 || line.added !== undefined ? line.scanned : undefined;
  const next = {
    ...line,
    quantity: Math.min(quantity, MAX_QUANTITY),
    scanned: joinMoments(earlier, now),
    isRest: undefined,
  };
  if (tally.purpose !== 'count') return next;
  const level = view.level(line.itemId, tally.placeId ?? '');
  return { ...next, book: level?.quantity ?? 0, seenCountedAt: level?.countedAt ?? null };
}

const heldFor = (tally: Tally, line: TallyLine, { view }: EditContext): number =>
  view.quantity(line.itemId, zoneOfLine(view, tally, line) ?? '');

function commonSize(...sizes: TallyLine['caseSize'][]): TallyLine['caseSize'] {
  const known = [...new Set(sizes)].filter(size => size !== undefined);
  return known.length > 1 ? null : known[0];
}

/** One item's lines with more units. Those of a picking list are filled in turn. */
export function linesWithUnits(
  tally: Tally,
  lines: readonly TallyLine[],
  { units, caseSize }: { units: number } & Pick<TallyLine, 'caseSize'>,
  context: EditContext,
): readonly TallyLine[] {
  const last = lines.filter(line => line.wanted !== undefined).at(-1) ?? lines.at(-1);
  let left = units;
  const filled = lines.map(line => {
    const share =
      line === last ? left : Math.min(left, Math.max(0, (line.wanted ?? 0) - line.quantity));
    if (share === 0 && (line !== last || units > 0)) return line;
    left -= share;
    // Put away has picked all that the zone holds, so a scan then only says which line is in hand.
    const isCapped = tally.list === 'putAway' && line.wanted !== undefined;
    const most = isCapped ? Math.max(line.quantity, heldFor(tally, line, context)) : Infinity;
    const sized = { ...line, caseSize: commonSize(line.caseSize, caseSize) };
    return scannedAs(tally, sized, Math.min(line.quantity + share, most), context);
  });
  return withSources(tally, filled, context);
}

/** Whether a count has found the line's units. Dated anew, they would be booked a second time. */
function isCoveredByCount(tally: Tally, line: TallyLine, { view }: EditContext): boolean {
  const { purpose, list, placeId = '', destinationId = '' } = tally;
  if (purpose === 'count' || list || !line.scanned || !view.zone(placeId)) return false;
  const { at } = line.scanned;
  return [placeId, destinationId].some(id => (view.level(line.itemId, id)?.countedAt ?? '') >= at);
}

/** Adds scans of a code that stands for `size` units. */
export function withScans(
  tally: Tally,
  { itemId, units: size }: { itemId: string; units: number },
  scans: number,
  context: EditContext,
): Tally {
  const added = { units: size * scans, caseSize: size > 1 ? size : undefined };
  const lines = linesToEdit(tally, itemId, context);
  if (isCoveredByCount(tally, lines.at(-1)!, context))
    lines.push({ id: context.newId(), itemId, quantity: 0 });
  return withItemLines(tally, itemId, linesWithUnits(tally, lines, added, context));
}

/** Takes back units that were just scanned. A line that this empties goes, unless it is listed. */
export function withoutUnits(tally: Tally, itemId: string, units: number): Tally {
  let left = units;
  const lines = linesOfItem(tally, itemId)
    .reverse()
    .flatMap(line => {
      const isPickedAlready = tally.list === 'putAway' && line.quantity === line.wanted;
      const taken = isPickedAlready ? 0 : Math.min(left, line.quantity);
      left -= taken;
      const isGone = taken > 0 && taken === line.quantity && line.wanted === undefined;
      return isGone ? [] : { ...line, quantity: line.quantity - taken };
    });
  return withItemLines(tally, itemId, lines);
}

export interface LineChanges {
  itemId: string;
  /** Without it, the item's first line, which is added if need be. */
  lineId?: string;
  quantity?: number;
  fromZoneId?: string;
  toZoneId?: string;
}

/** What the user typed or chose for one line. It keeps its time unless its quantity changes. */
export function withLineEdited(tally: Tally, changes: LineChanges, context: EditContext): Tally {
  const { itemId, lineId, fromZoneId, toZoneId } = changes;
  const lines = linesToEdit(tally, itemId, context);
  const edited = lines.find(({ id }) => id === lineId) ?? lines[0]!;
  const { quantity = edited.quantity } = changes;
  const isDated = quantity === edited.quantity && tally.lines.includes(edited);
  const next = lines.map(line => {
    // Someone who edits one of several lines means the others to stay as they are.
    const kept = lines.length > 1 ? { ...line, isSourceChosen: true } : line;
    if (line !== edited) return kept;
    // A count that is typed says what is there now, whatever was scanned before.
    const replaced = tally.purpose === 'count' ? { ...kept, quantity: 0 } : kept;
    return {
      ...(isDated ? kept : scannedAs(tally, replaced, quantity, context)),
      ...(fromZoneId && { fromZoneId, isSourceChosen: true }),
      ...(toZoneId && { toZoneId }),
    };
  });
  const sourced = withSources(tally, next, {
    ...context,
    now: isDated ? (edited.scanned ?? context.now) : context.now,
  });
  return withItemLines(tally, itemId, sourced);
}

export function withoutLine(tally: Tally, lineId: string): Tally {
  return { ...tally, lines: tally.lines.filter(({ id }) => id !== lineId) };
}

/** A listed line with all that is wanted, or as much of that as its shelf still holds. */
function filledLine(tally: Tally, line: TallyLine, context: EditContext): TallyLine {
  const quantity = Math.min(line.wanted ?? 0, heldFor(tally, line, context));
  return quantity > line.quantity ? scannedAs(tally, line, quantity, context) : line;
}

/** The tick fills a line, or empties one that is full. */
export function withLineTicked(tally: Tally, lineId: string, context: EditContext): Tally {
  const line = tally.lines.find(({ id }) => id === lineId);
  if (!line) return tally;
  const filled = filledLine(tally, line, context);
  return withChangedLine(
    tally,
    lineId,
    filled === line ? scannedAs(tally, line, 0, context) : filled,
  );
}

export function withAllTicked(tally: Tally, context: EditContext): Tally {
  return { ...tally, lines: tally.lines.map(line => filledLine(tally, line, context)) };
}

/** Lowers each line that takes more than its shelf holds. */
export function withinStock(tally: Tally, context: EditContext): Tally {
  const lines = tally.lines.map(line => {
    const held = heldFor(tally, line, context);
    return line.quantity > held ? { ...line, quantity: held } : line;
  });
  return { ...tally, lines };
}
