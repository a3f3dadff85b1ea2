import { isStockOperation, type Operation, type StockOperation, zoneIdsOf } from '../operations';
import type { StockLevel } from '../records';
import type { Books, Effects } from './books';
import { type Act, startOf } from './ledger';

// A line of a tally has one time, that of its last scan. Where a count and a movement were under
// way at once, nothing says which of the units the count took in.

const NOTICE = 'It was counted while it was being moved. Count this item again';

/** What the operation does at one of its levels. An undo takes the place of its original. */
export function actOf({ payload }: StockOperation, zoneId: string, at: string): Act | undefined {
  const { itemId, undoes, durationMs = null } = payload;
  const isCount = 'count' in payload && Boolean(payload.count);
  return undoes ? undefined : { itemId, zoneId, madeAt: at, durationMs, isCount };
}

/** False for nearly every act, so the ledger is seldom asked. */
export function mayOverlap(act: Act, level: StockLevel | undefined): boolean {
  const latest = act.isCount ? level?.updatedAt : level?.countedAt;
  return (latest ?? '') >= startOf(act);
}

export function overlapNoticeOf(
  books: Books,
  operation: Operation,
  at: string,
): Pick<Effects, 'notice' | 'countAgainIn'> | undefined {
  if (!isStockOperation(operation)) return undefined;
  const countAgainIn = zoneIdsOf(operation).filter(zoneId => {
    const act = actOf(operation, zoneId, at);
    return act && mayOverlap(act, books.level(act.itemId, zoneId)) && books.ledger.overlaps(act);
  });
  return countAgainIn.length > 0 ? { notice: NOTICE, countAgainIn } : undefined;
}
