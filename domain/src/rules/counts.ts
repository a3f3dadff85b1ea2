import { type Movement, sumOfDeltas } from '../movements';
import { formatQuantity } from '../quantity';
import type { StockLevel } from '../records';
import { refuse, type RuleContext } from './rule';

function standingCounts(lines: readonly Movement[]): Movement[] {
  const undone = new Set(lines.map(line => line.undoes));
  return lines
    .filter(line => line.counted !== null && !undone.has(line.operationId))
    .sort((a, b) => Date.parse(a.madeAt) - Date.parse(b.madeAt));
}

/** What a line still changes in the book, after the corrections that took part of it back. */
export function uncorrectedDelta(line: Movement, lines: readonly Movement[]): number {
  return line.delta + sumOfDeltas(lines.filter(other => other.corrects === line.operationId));
}

/** The delta that a count really applies, so that the same units are never corrected twice. */
export function settleCount(
  level: StockLevel,
  { counted, delta }: { counted: number; delta: number },
  { books, at }: RuleContext,
): number {
  const since = level.updatedAt > at ? books.movementsAfter(level.itemId, level.zoneId, at) : [];
  const book = level.quantity - sumOfDeltas(since);
  if (book === counted || standingCounts(since).length > 0) return 0;
  const seen = counted - delta;
  if (book === seen) return delta;
  return refuse(
    'count_conflict',
    `You counted ${formatQuantity(counted)}, but the book had changed from ` +
      `${formatQuantity(seen)} to ${formatQuantity(book)} by then`,
    { book },
  );
}

export interface Correction {
  count: Movement;
  delta: number;
}

/** Offsets a movement that arrives late, as far as later counts had already found its effect. */
export function correctionsFor(
  level: StockLevel,
  delta: number,
  { books, at }: RuleContext,
): Correction[] {
  if (level.countedAt === null || level.countedAt <= at) return [];
  const since = books.movementsAfter(level.itemId, level.zoneId, at);
  const corrections: Correction[] = [];
  const sign = Math.sign(delta);
  let unitsLeft = Math.abs(delta);
  for (const count of standingCounts(since)) {
    const explained = Math.min(unitsLeft, sign * uncorrectedDelta(count, since));
    if (explained <= 0) continue;
    corrections.push({ count, delta: -sign * explained });
    unitsLeft -= explained;
  }
  return corrections;
}
