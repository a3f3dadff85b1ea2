import { isStockEntry, type Unlogged } from './activity';
import type { AdjustReason } from './reasons';

/** One line of the stock ledger. An item's quantity in a zone is the sum of its lines there. */
export interface Movement {
  operationId: string;
  userId: string;
  itemId: string;
  zoneId: string;
  branchId: string;
  delta: number;
  reason: AdjustReason | 'transfer';
  /** An undo has its original's time. */
  madeAt: string;
  /** How long before that its first scan was made, if it had several. */
  durationMs: number | null;
  note: string | null;
  /** What was on the shelf, if this is a count. */
  counted: number | null;
  /** The operation that this reverses. */
  undoes: string | null;
  /** The count whose difference this changes: a late arrival explained it, or it is undone. */
  corrects: string | null;
  tallyId: string | null;
}

/** An adjustment has one line; a transfer has its source's, then its destination's. */
export function movementsOf(entry: Unlogged): Movement[] {
  if (!isStockEntry(entry)) return [];
  const { itemId, undoes, original, tallyId = null, durationMs = null } = entry.after;
  const undoesCount = typeof original?.counted === 'number';
  const adjustment = entry.type === 'adjustment' ? entry.after : undefined;
  const line = (zoneId: string, branchId: string, delta: number): Movement => ({
    operationId: entry.entityId,
    userId: entry.userId,
    itemId,
    zoneId,
    branchId,
    delta,
    reason: adjustment?.reason ?? 'transfer',
    madeAt: original?.at ?? entry.at,
    durationMs,
    note: entry.after.note,
    counted: adjustment?.counted ?? null,
    undoes,
    corrects: undoesCount ? undoes : (adjustment?.corrects ?? null),
    tallyId,
  });
  if (entry.type === 'adjustment') {
    return [line(entry.after.zoneId, entry.after.branchId, entry.after.delta)];
  }
  const { fromZoneId, fromBranchId, toZoneId, toBranchId, quantity } = entry.after;
  return [line(fromZoneId, fromBranchId, -quantity), line(toZoneId, toBranchId, quantity)];
}

/** Goods that came or went, as opposed to the difference that a count found. */
export const isFlow = (line: Movement): boolean => line.counted === null && line.corrects === null;

/** The operation's own line, as opposed to a correction that it caused. */
export const isOwnLine = (line: Movement): boolean =>
  line.corrects === null || line.undoes !== null;

export function sumOfDeltas(movements: readonly Movement[]): number {
  return movements.reduce((sum, movement) => sum + movement.delta, 0);
}

export function byTime(a: Movement, b: Movement): number {
  return Number(a.madeAt > b.madeAt) - Number(a.madeAt < b.madeAt);
}

/** Lines in order of arrival, put in the order that counts and without what was undone. */
export function standingLines(lines: readonly Movement[]): Movement[] {
  const undoneIds = new Set(lines.map(line => line.undoes));
  return lines
    .filter(line => !undoneIds.has(line.corrects ?? line.undoes ?? line.operationId))
    .sort((a, b) => byTime(a, b) || Number(isFlow(b)) - Number(isFlow(a)));
}
