import type { Movement } from '../movements';
import type { OperationOf } from '../operations';
import { REASONS } from '../reasons';
import type { StockLevel } from '../records';
import { laterOf } from '../time';
import type { Effects } from './books';
import { settleCount } from './counts';
import { adjustmentEntry, openLevel, post } from './posting';
import { refuse, type Rule, type RuleContext } from './rule';
import { reversalOf } from './undo';

type Adjustment = OperationOf<'stock.adjust'>['payload'];

function postAdjustment(opened: StockLevel, adjustment: Adjustment, context: RuleContext): Effects {
  const { delta, count } = adjustment;
  const { level, loggedBefore, loggedAfter, quantityBefore } = post(opened, delta, context);
  const details = { counted: count?.quantity, ...adjustment };
  const countedAt = count ? laterOf(level.countedAt ?? '', context.at) : level.countedAt;
  return {
    levels: [{ ...level, countedAt }],
    entries: [
      ...loggedBefore,
      adjustmentEntry(level, quantityBefore, details, context),
      ...loggedAfter,
    ],
    delta,
  };
}

function refuseWrongSign({ delta, reason }: Adjustment): void {
  const { label, sign } = REASONS[reason];
  if (delta === 0) refuse('wrong_sign', 'The quantity would not change');
  if (sign * delta < 0) {
    refuse('wrong_sign', `“${label}” can only ${sign > 0 ? 'add' : 'take away'} stock`);
  }
}

export const adjust: Rule<'stock.adjust'> = (adjustment, context) => {
  const { itemId, zoneId, count, undoes } = adjustment;
  const level = openLevel(itemId, zoneId, context);
  if (undoes) {
    const isOriginal = (line: Movement): boolean =>
      line.itemId === itemId && line.zoneId === zoneId && line.reason !== 'transfer';
    const { original, delta, context: dated } = reversalOf(undoes, isOriginal, context);
    const reason = original.reason as Adjustment['reason'];
    return postAdjustment(level, { ...adjustment, delta, reason }, dated);
  }
  if (count) {
    const delta = settleCount(level, { counted: count.quantity, delta: adjustment.delta }, context);
    return postAdjustment(level, { ...adjustment, delta }, context);
  }
  refuseWrongSign(adjustment);
  return postAdjustment(level, adjustment, context);
};
