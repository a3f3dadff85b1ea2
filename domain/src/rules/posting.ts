import type { AdjustmentEntry, Unlogged } from '../activity';
import { MAX_QUANTITY } from '../limits';
import type { Movement } from '../movements';
import type { StockOperation } from '../operations';
import { formatQuantity } from '../quantity';
import { type StockLevel, stockLevelIdOf } from '../records';
import { placeLabel } from '../text';
import { laterOf } from '../time';
import { holdingAfter } from './holding';
import { existing, refuse, refuseIfArchived, type RuleContext } from './rule';

type Logged = AdjustmentEntry['after'];
type AdjustmentDetails = Pick<Logged, 'delta' | 'reason'> &
  Partial<Pick<Logged, 'note' | 'counted' | 'undoes' | 'original' | 'corrects' | 'durationMs'>> & {
    tallyId?: string | null;
  };

/** A change that is about to be made to one level. */
export interface Posting {
  level: StockLevel;
  delta: number;
  /** Its time in the ledger. */
  madeAt: string;
  /** What it changes in the difference that a count found. */
  correction?: { count: Movement; delta: number };
  /** A later count has found its effect, so the present quantity stays. */
  isCovered?: boolean;
}

export interface Posted {
  level: StockLevel;
  /**
   * The correction, if any. Whatever adds units is logged before whatever takes them, so that no
   * entry shows a quantity below zero.
   */
  loggedBefore: Unlogged<AdjustmentEntry>[];
  loggedAfter: Unlogged<AdjustmentEntry>[];
  /** The quantity that the change's own entry starts from. */
  quantityBefore: number;
}

/** What a level says of its latest count. */
export function lastCountOf(
  count: Pick<Movement, 'madeAt' | 'counted' | 'userId'> | undefined,
): Pick<StockLevel, 'countedAt' | 'countedQuantity' | 'countedBy'> {
  const { madeAt = null, counted = null, userId = null } = count ?? {};
  return { countedAt: madeAt, countedQuantity: counted, countedBy: userId };
}

/** The item's level in the zone, which is empty if it has never been there. */
export function openLevel(itemId: string, zoneId: string, context: RuleContext): StockLevel {
  const { books, companyId, at } = context;
  const level = books.level(itemId, zoneId);
  if (level) return level;
  existing('item', books.item(itemId));
  const { branchId } = existing('zone', books.zone(zoneId));
  return {
    id: stockLevelIdOf(itemId, zoneId),
    companyId,
    itemId,
    zoneId,
    branchId,
    quantity: 0,
    version: 0,
    updatedAt: at,
    ...lastCountOf(undefined),
    carriedSince: null,
    heldSince: null,
    emptiedAt: null,
  };
}

/** The posting, offset in full by a correction to the count that came after it, if one did. */
export function offsetBy(count: Movement | undefined, posting: Posting): Posting {
  if (!count) return posting;
  return { ...posting, correction: { count, delta: 0 - posting.delta }, isCovered: true };
}

export function adjustmentEntry(
  { itemId, zoneId, branchId }: StockLevel,
  quantityBefore: number,
  {
    delta,
    reason,
    note = null,
    counted = null,
    undoes = null,
    original,
    corrects = null,
    tallyId,
    durationMs,
  }: AdjustmentDetails,
  { companyId, operationId, userId, at }: RuleContext,
): Unlogged<AdjustmentEntry> {
  const quantity = quantityBefore + delta;
  return {
    type: 'adjustment',
    companyId,
    entityId: operationId,
    userId,
    at,
    itemId,
    branchId,
    toBranchId: null,
    before: { quantity: quantityBefore },
    after: {
      quantity,
      itemId,
      zoneId,
      branchId,
      delta,
      reason,
      note,
      counted,
      undoes,
      corrects,
      ...(original && { original }),
      ...(tallyId && { tallyId }),
      ...(durationMs && { durationMs }),
    },
  };
}

export function refuseShortage(available: number, hint?: string): never {
  const details = { available, ...(hint && { hint }) };
  refuse('insufficient_stock', `Only ${formatQuantity(available)} available`, details);
}

function refuseUnlessItFits(
  level: StockLevel,
  quantity: number,
  isUndo: boolean,
  { books }: RuleContext,
): void {
  const item = existing('item', books.item(level.itemId));
  const zone = existing('zone', books.zone(level.zoneId));
  if (quantity < 0) refuseShortage(level.quantity);
  if (quantity <= level.quantity) return;
  const branch = existing('branch', books.branch(level.branchId));
  // An archived item or branch may hold stock, so a mistake can be put right there. A zone may not.
  for (const record of isUndo ? [zone] : [item, zone, branch]) {
    refuseIfArchived(record, 'stock can move out but not in');
  }
  if (quantity > MAX_QUANTITY) {
    const limit = formatQuantity(MAX_QUANTITY);
    refuse('over_limit', `${placeLabel(zone, branch.name)} can hold at most ${limit} of an item`);
  }
}

/** Every change of stock passes through here. */
export function post(
  { level, delta, madeAt, correction, isCovered }: Posting,
  payload: StockOperation['payload'],
  context: RuleContext,
): Posted {
  const { undoes, tallyId } = payload;
  const corrected = correction?.delta ?? 0;
  const quantity = level.quantity + delta + corrected;
  if (!isCovered) refuseUnlessItFits(level, quantity, Boolean(undoes), context);
  const logCorrection = (quantityBefore: number): Unlogged<AdjustmentEntry>[] => {
    if (!correction) return [];
    const { operationId: corrects, madeAt: at } = correction.count;
    const details = { delta: corrected, reason: 'counted', corrects, tallyId } as const;
    return [adjustmentEntry(level, quantityBefore, details, { ...context, at })];
  };
  const updatedAt = laterOf(level.updatedAt, madeAt);
  const { reason, count } = { reason: 'transfer', count: null, ...payload } as const;
  const step = { madeAt, delta, reason, counted: count?.quantity ?? null };
  const holding = holdingAfter(level, step, quantity);
  return {
    level: { ...level, ...holding, quantity, version: level.version + 1, updatedAt },
    loggedBefore: corrected > 0 ? logCorrection(level.quantity) : [],
    loggedAfter: corrected < 0 ? logCorrection(level.quantity + delta) : [],
    quantityBefore: level.quantity + Math.max(corrected, 0),
  };
}
