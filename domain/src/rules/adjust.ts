import type { Movement } from '../movements';
import type { OperationOf } from '../operations';
import { REASONS } from '../reasons';
import type { Effects } from './books';
import { planCount, planCountUndo, planFlow } from './counts';
import { adjustmentEntry, openLevel, post, type Posting } from './posting';
import { refuse, type Rule, type RuleContext } from './rule';
import { reversalOf } from './undo';

type Adjustment = OperationOf<'stock.adjust'>['payload'];

function postAdjustment(
  posting: Posting,
  adjustment: Adjustment,
  context: RuleContext,
  undone?: Movement,
): Effects {
  const { delta } = posting;
  const posted = post(posting, Boolean(undone), context);
  const original = undone && { at: undone.madeAt, counted: undone.counted };
  const details = { counted: adjustment.count?.quantity, original, ...adjustment, delta };
  const entry = adjustmentEntry(posted.level, posted.quantityBefore, details, context);
  return {
    levels: [posted.level],
    entries: [...posted.loggedBefore, entry, ...posted.loggedAfter],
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
    const posting =
      original.counted === null
        ? planFlow(level, delta, original.madeAt, context)
        : planCountUndo(level, original, delta, context);
    const reason = original.reason as Adjustment['reason'];
    return postAdjustment(posting, { ...adjustment, reason }, dated, original);
  }
  if (count) {
    const posting = planCount(level, count, adjustment.delta, context);
    return { ...postAdjustment(posting, adjustment, context), notice: posting.notice };
  }
  refuseWrongSign(adjustment);
  return postAdjustment(
    planFlow(level, adjustment.delta, context.at, context),
    adjustment,
    context,
  );
};
