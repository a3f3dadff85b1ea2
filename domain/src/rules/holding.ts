import { type Movement, standingLines, sumOfDeltas } from '../movements';
import type { StockLevel } from '../records';
import { earlierOf } from '../time';

export type Holding = Pick<StockLevel, 'carriedSince' | 'heldSince' | 'emptiedAt'>;
type Step = Pick<Movement, 'madeAt' | 'delta' | 'counted' | 'reason'>;

export const isTransferOut = ({ reason, delta }: Step): boolean =>
  reason === 'transfer' && delta < 0;
const bringsStock = ({ counted, delta }: Step): boolean => (counted ?? delta) > 0;

/** Carries a level's times forward over one line. `book` is the quantity just after it. */
export function holdingAfter(held: Holding, line: Step, book: number): Holding {
  const { madeAt } = line;
  const { heldSince, emptiedAt } = held;
  const carriedSince = earlierOf(held.carriedSince ?? madeAt, madeAt);
  if (bringsStock(line)) {
    const since = heldSince && !emptiedAt ? earlierOf(heldSince, madeAt) : madeAt;
    return { carriedSince, heldSince: since, emptiedAt: null };
  }
  const isEmptied = isTransferOut(line) && book === 0;
  return { carriedSince, heldSince, emptiedAt: isEmptied ? madeAt : emptiedAt };
}

/**
 * Works a level's times out again from its latest lines, which are in order of arrival. Of the
 * `earlier` times it keeps those that come from none of these lines.
 */
export function reviewHolding(
  earlier: Holding,
  lines: readonly Movement[],
  quantity: number,
): Holding {
  const unlessFrom = (time: string | null, causes: (line: Step) => boolean): string | null =>
    lines.some(line => line.madeAt === time && causes(line)) ? null : time;
  let held: Holding = {
    carriedSince: unlessFrom(earlier.carriedSince, () => true),
    heldSince: unlessFrom(earlier.heldSince, bringsStock),
    emptiedAt: unlessFrom(earlier.emptiedAt, isTransferOut),
  };
  // An emptying that is not among the lines has ended whatever came before it.
  const refilledAt = held.heldSince === earlier.carriedSince ? null : held.heldSince;
  const endedAt = held.emptiedAt ?? refilledAt ?? '';

  const standing = standingLines(lines);
  let book = quantity - sumOfDeltas(standing);
  for (const line of standing) {
    book += line.delta;
    if (line.corrects !== null) continue;
    const next = holdingAfter(held, line, book);
    held = line.madeAt < endedAt ? { ...held, carriedSince: next.carriedSince } : next;
  }
  return held;
}
