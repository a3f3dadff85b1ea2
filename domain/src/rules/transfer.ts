import type { TransferEntry, Unlogged } from '../activity';
import { byTime, type Movement } from '../movements';
import type { OperationOf } from '../operations';
import { formatQuantity } from '../quantity';
import type { Effects } from './books';
import { bookBeforeCount, planFlow } from './counts';
import { openLevel, post, refuseShortage } from './posting';
import { refuse, type Rule, type RuleContext } from './rule';
import { reversalOf, summaryOf } from './undo';

function postTransfer(
  payload: OperationOf<'stock.transfer'>['payload'],
  context: RuleContext,
  undone?: Record<'from' | 'to', Movement>,
): Effects {
  const { itemId, fromZoneId, toZoneId, quantity, note = null, undoes = null, tallyId } = payload;
  const source = openLevel(itemId, fromZoneId, context);
  const { ifAvailable = source.quantity } = payload;
  const destination = openLevel(itemId, toZoneId, context);
  const outflow = planFlow(source, -quantity, undone?.from.madeAt ?? context.at, context);
  const inflow = planFlow(destination, quantity, undone?.to.madeAt ?? context.at, context);
  if (outflow.isCovered && !undone) {
    // The destination still gains, so a count at the source must not let the same units leave twice.
    const held = Math.max(0, bookBeforeCount(source, context.at, context));
    if (held < quantity) refuseShortage(held, 'That is what was left when the zone was counted');
  }
  const from = post(outflow, payload, context);
  if (ifAvailable !== source.quantity) {
    const [was, is] = [ifAvailable, source.quantity].map(formatQuantity);
    refuse(
      'stock_changed',
      `Someone may have made this transfer already: the source went from ${was} to ${is}`,
    );
  }
  const to = post(inflow, payload, context);
  const entry: Unlogged<TransferEntry> = {
    type: 'transfer',
    companyId: context.companyId,
    entityId: context.operationId,
    userId: context.userId,
    at: context.at,
    itemId,
    branchId: source.branchId,
    toBranchId: destination.branchId,
    before: { fromQuantity: from.quantityBefore, toQuantity: to.quantityBefore },
    after: {
      fromQuantity: from.level.quantity,
      toQuantity: to.quantityBefore + quantity,
      quantity,
      itemId,
      fromZoneId,
      toZoneId,
      fromBranchId: source.branchId,
      toBranchId: destination.branchId,
      note,
      undoes,
      ...(undone && { original: summaryOf([undone.from, undone.to].sort(byTime)[0]!) }),
      ...(tallyId && { tallyId }),
      ...(payload.durationMs && { durationMs: payload.durationMs }),
    },
  };
  return {
    levels: [from.level, to.level],
    entries: [...from.loggedBefore, entry, ...to.loggedAfter],
  };
}

export const transfer: Rule<'stock.transfer'> = (payload, context) => {
  const { itemId, fromZoneId, toZoneId, undoes } = payload;
  if (fromZoneId === toZoneId) refuse('same_zone', 'Choose a different zone to transfer to');
  if (!undoes) return postTransfer(payload, context);

  const isLeg =
    (zoneId: string, sign: number) =>
    (line: Movement): boolean =>
      line.reason === 'transfer' &&
      line.itemId === itemId &&
      line.zoneId === zoneId &&
      Math.sign(line.delta) === sign;
  // Both legs must be the original's, the other way round.
  const from = reversalOf(undoes, isLeg(fromZoneId, 1), context).original;
  const { original: to, delta, context: dated } = reversalOf(undoes, isLeg(toZoneId, -1), context);
  return postTransfer({ ...payload, quantity: delta }, dated, { from, to });
};
