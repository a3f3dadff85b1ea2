import type { TransferEntry, Unlogged } from '../activity';
import type { Movement } from '../movements';
import { openLevel, post } from './posting';
import { refuse, type Rule } from './rule';
import { reversalOf } from './undo';

const postTransfer: Rule<'stock.transfer'> = (payload, context) => {
  const { itemId, fromZoneId, toZoneId, quantity, note = null, undoes = null, tallyId } = payload;
  const source = openLevel(itemId, fromZoneId, context);
  const destination = openLevel(itemId, toZoneId, context);
  const from = post(source, -quantity, context);
  const to = post(destination, quantity, context);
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
      ...(tallyId && { tallyId }),
    },
  };
  return {
    levels: [from.level, to.level],
    entries: [...from.loggedBefore, entry, ...to.loggedAfter],
  };
};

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
  reversalOf(undoes, isLeg(fromZoneId, 1), context);
  const { delta: quantity, context: dated } = reversalOf(undoes, isLeg(toZoneId, -1), context);
  return postTransfer({ ...payload, quantity }, dated);
};
