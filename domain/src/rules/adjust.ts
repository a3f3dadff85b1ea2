import type { Movement } from '../movements';
import type { OperationOf } from '../operations';
import { REASONS } from '../reasons';
import type { Zone } from '../records';
import type { Effects } from './books';
import { planCount, planCountUndo, planFlow } from './counts';
import { adjustmentEntry, openLevel, post, type Posting } from './posting';
import { refuse, type Rule, type RuleContext } from './rule';
import { reversalOf, summaryOf } from './undo';

type Adjustment = OperationOf<'stock.adjust'>['payload'];

function postAdjustment(
  posting: Posting,
  adjustment: Adjustment,
  context: RuleContext,
  undone?: Movement,
): Effects {
  const { delta } = posting;
  const posted = post(posting, adjustment, context);
  const original = undone && summaryOf(undone);
  const details = { counted: adjustment.count?.quantity, original, ...adjustment, delta };
  const entry = adjustmentEntry(posted.level, posted.quantityBefore, details, context);
  return {
    levels: [posted.level],
    entries: [...posted.loggedBefore, entry, ...posted.loggedAfter],
    delta,
  };
}

/** The zone, if this line of a tally is its latest. */
function zonesCounted(zoneId: string, { books, at, userId }: RuleContext): Zone[] {
  const zone = books.zone(zoneId);
  return zone && at >= (zone.countedAt ?? '')
    ? [{ ...zone, countedAt: at, countedBy: userId }]
    : [];
}

function refuseWrongSign({ delta, reason, belongs }: Adjustment): void {
  const { label, sign } = REASONS[reason];
  if (delta === 0 && !belongs) refuse('wrong_sign', 'The quantity would not change');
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
    const zones = adjustment.tallyId ? zonesCounted(zoneId, context) : undefined;
    return { ...postAdjustment(posting, adjustment, context), zones, notice: posting.notice };
  }
  refuseWrongSign(adjustment);
  return postAdjustment(
    planFlow(level, adjustment.delta, context.at, context),
    adjustment,
    context,
  );
};
