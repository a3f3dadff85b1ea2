import { RECENT_COUNT_MS } from '../limits';
import type { Movement } from '../movements';
import type { OperationOf } from '../operations';
import { formatQuantity } from '../quantity';
import type { StockLevel } from '../records';
import { lastCountOf, offsetBy, type Posting } from './posting';
import { refuse, type RuleContext } from './rule';

// A level's quantity is its latest count plus the flows made after that count. At equal times the
// count comes last, and of two counts the later to arrive.

type Count = NonNullable<OperationOf<'stock.adjust'>['payload']['count']>;

/** What a flow posts. The first count made after it has already found its effect. */
export function planFlow(
  level: StockLevel,
  delta: number,
  madeAt: string,
  { books }: RuleContext,
): Posting {
  const posting = { level, delta, madeAt };
  if (level.countedAt === null || level.countedAt < madeAt) return posting;
  const next = books.ledger.countsAround(level, madeAt).find(count => count.madeAt >= madeAt);
  return offsetBy(next, posting);
}

/** The book from a count, or from the beginning, carried up to a time or to the present. */
function bookFrom(
  level: StockLevel,
  count: Movement | undefined,
  upTo: string | null,
  { books }: RuleContext,
): number {
  return (count?.counted ?? 0) + books.ledger.flowBetween(level, count?.madeAt ?? null, upTo);
}

/** What the book held just before the count that covers `time`. */
export function bookBeforeCount(level: StockLevel, time: string, context: RuleContext): number {
  const counts = context.books.ledger.countsAround(level, time);
  const next = counts.findIndex(count => count.madeAt >= time);
  return bookFrom(level, counts[next - 1], counts[next]?.madeAt ?? null, context);
}

function describeCount(level: StockLevel, quantity: number, { books }: RuleContext): string {
  return `Your count of ${formatQuantity(quantity)} ${books.item(level.itemId)?.name}`;
}

/** Whether the count disagrees with a colleague's recent one that its device had not shown. */
function overrulesUnseen(
  { countedAt, countedQuantity, countedBy }: StockLevel,
  { quantity, seenCountedAt }: Count,
  { shown, found }: Record<'shown' | 'found', number>,
  { userId, at }: RuleContext,
): boolean {
  if (countedAt === null || countedBy === userId) return false;
  const isRecent = Date.parse(at) - Date.parse(countedAt) <= RECENT_COUNT_MS;
  const isDifferent = quantity !== found && quantity !== countedQuantity;
  const wasSeen =
    seenCountedAt === undefined
      ? shown === found || shown === countedQuantity
      : (seenCountedAt ?? '') >= countedAt;
  return isRecent && isDifferent && !wasSeen;
}

/** What a count posts. `shownDelta` is its difference from the book that its device showed. */
export function planCount(
  level: StockLevel,
  count: Count,
  shownDelta: number,
  context: RuleContext,
): Posting & { notice?: string } {
  const { books, at } = context;
  const { quantity } = count;
  const counts = (level.countedAt ?? '') > at ? books.ledger.countsAround(level, at) : [];
  const previous = counts.filter(other => other.madeAt <= at).pop();
  const next = counts.find(other => other.madeAt > at);
  if (next) {
    const delta = quantity - bookFrom(level, previous, at, context);
    const later = formatQuantity(next.counted ?? 0);
    const notice = `${describeCount(level, quantity, context)} was already replaced by a later count of ${later}`;
    return { ...offsetBy(next, { level, delta, madeAt: at }), notice };
  }

  const flowSince = level.updatedAt > at ? books.ledger.flowBetween(level, at, null) : 0;
  if (quantity + flowSince < 0) {
    const [counted, gone] = [quantity, -flowSince].map(formatQuantity);
    refuse('insufficient_stock', `You counted ${counted}, but ${gone} have left since`);
  }
  const delta = quantity + flowSince - level.quantity;
  const figures = { shown: quantity - shownDelta, found: quantity - delta };
  const notice = overrulesUnseen(level, count, figures, context)
    ? `${describeCount(level, quantity, context)} replaced a colleague’s count of ` +
      `${formatQuantity(level.countedQuantity ?? 0)} that you had not seen`
    : undefined;
  const last = lastCountOf({ madeAt: at, counted: quantity, userId: context.userId });
  return { level: { ...level, ...last }, delta, madeAt: at, notice };
}

/** What the undo of a count posts. `delta` takes back the difference that the count still has. */
export function planCountUndo(
  level: StockLevel,
  { operationId, madeAt }: Movement,
  delta: number,
  context: RuleContext,
): Posting {
  const counts = context.books.ledger.countsAround(level, madeAt);
  const index = counts.findIndex(count => count.operationId === operationId);
  const [previous, next] = [counts[index - 1], counts[index + 1]];
  if (next) return offsetBy(next, { level, delta, madeAt });
  const posting = { level: { ...level, ...lastCountOf(previous) }, delta, madeAt };
  if (!previous) return posting;
  // Earlier releases logged some counts with less than their whole difference. The rest is due now.
  const rest = bookFrom(level, previous, null, context) - (level.quantity + delta);
  return { ...posting, correction: { count: previous, delta: rest } };
}
