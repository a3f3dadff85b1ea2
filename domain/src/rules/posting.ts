import type { AdjustmentEntry, Unlogged } from '../activity';
import { MAX_QUANTITY } from '../limits';
import { formatQuantity } from '../quantity';
import { type StockLevel, stockLevelIdOf } from '../records';
import { placeLabel } from '../text';
import { laterOf } from '../time';
import { correctionsFor } from './counts';
import { existing, refuse, refuseIfArchived, type RuleContext } from './rule';

type AdjustmentDetails = Pick<AdjustmentEntry['after'], 'delta' | 'reason'> &
  Partial<Pick<AdjustmentEntry['after'], 'note' | 'counted' | 'undoes' | 'corrects'>> & {
    tallyId?: string | null;
  };

export interface Posting {
  level: StockLevel;
  /**
   * Corrections to later counts. Whatever adds units is logged before whatever takes them, so that
   * no entry shows a quantity below zero.
   */
  loggedBefore: Unlogged<AdjustmentEntry>[];
  loggedAfter: Unlogged<AdjustmentEntry>[];
  /** The quantity that the movement starts from. */
  quantityBefore: number;
}

/** The item's level in the zone, which is empty if it has never been there. */
export function openLevel(itemId: string, zoneId: string, context: RuleContext): StockLevel {
  const { books, companyId, at } = context;
  existing('item', books.item(itemId));
  const { branchId } = existing('zone', books.zone(zoneId));
  return (
    books.level(itemId, zoneId) ?? {
      id: stockLevelIdOf(itemId, zoneId),
      companyId,
      itemId,
      zoneId,
      branchId,
      quantity: 0,
      version: 0,
      updatedAt: at,
      countedAt: null,
    }
  );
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
    corrects = null,
    tallyId,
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
      ...(tallyId && { tallyId }),
    },
  };
}

function refuseUnlessItFits(level: StockLevel, quantity: number, { books }: RuleContext): void {
  const zone = existing('zone', books.zone(level.zoneId));
  const branch = existing('branch', books.branch(level.branchId));
  for (const record of [existing('item', books.item(level.itemId)), zone, branch]) {
    refuseIfArchived(record, 'stock can move out but not in');
  }
  if (quantity > MAX_QUANTITY) {
    const limit = formatQuantity(MAX_QUANTITY);
    refuse('over_limit', `${placeLabel(zone, branch.name)} can hold at most ${limit} of an item`);
  }
}

/** Moves `delta` units into or out of one level. Every change of stock passes through here. */
export function post(level: StockLevel, delta: number, context: RuleContext): Posting {
  const isInflow = delta > 0;
  let corrected = level.quantity + (isInflow ? delta : 0);
  const corrections = correctionsFor(level, delta, context).map(correction => {
    const { operationId: corrects, madeAt: at } = correction.count;
    const details = { delta: correction.delta, reason: 'counted', corrects } as const;
    const entry = adjustmentEntry(level, corrected, details, { ...context, at });
    corrected = entry.after.quantity;
    return entry;
  });
  const quantityBefore = isInflow ? level.quantity : corrected;
  const quantity = isInflow ? corrected : corrected + delta;
  if (quantity < 0) {
    const available = quantityBefore;
    refuse('insufficient_stock', `Only ${formatQuantity(available)} available`, { available });
  }
  if (quantity > level.quantity) refuseUnlessItFits(level, quantity, context);
  const updatedAt = laterOf(level.updatedAt, context.at);
  return {
    level: { ...level, quantity, version: level.version + 1, updatedAt },
    loggedBefore: isInflow ? [] : corrections,
    loggedAfter: isInflow ? corrections : [],
    quantityBefore,
  };
}
