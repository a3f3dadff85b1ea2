import './testing/quiet';

import type * as Counts from '@mbi/domain/src/rules/counts';

import type { Fault } from '../run/plan';
import { runSeed } from '../run/runSeed';

// Two parts of the stock rule that earlier releases had, each of which can be put back alone.
const mockOld = { part: '' as 'offsets' | 'undo' | '' };

jest.mock('@mbi/domain/src/rules/counts', () => {
  const actual = jest.requireActual<typeof Counts>('@mbi/domain/src/rules/counts');
  const unexplained = new Map<string, number>();

  const planCount: typeof Counts.planCount = (level, count, shownDelta, context) => {
    const posting = actual.planCount(level, count, shownDelta, context);
    if (context.now) unexplained.set(context.operationId, posting.delta);
    return posting;
  };

  const planFlow: typeof Counts.planFlow = (level, delta, madeAt, context) => {
    // An undo took effect when it was made, not when its original was.
    const posting = actual.planFlow(
      level,
      delta,
      mockOld.part === 'undo' ? context.at : madeAt,
      context,
    );
    if (mockOld.part !== 'offsets' || !posting.correction || !context.now) return posting;
    // A late movement was offset only as far as it explained the count's difference.
    const { count } = posting.correction;
    const [sign, left] = [Math.sign(delta), unexplained.get(count.operationId) ?? 0];
    const explained = sign * Math.max(0, Math.min(Math.abs(delta), sign * left));
    unexplained.set(count.operationId, left - explained);
    return { level, delta, madeAt, correction: { count, delta: 0 - explained } };
  };
  return { ...actual, planCount, planFlow };
});

const MOST_SEEDS = 60;
const PLAN = {
  faults: new Set<Fault>(['offline']),
  isUnruly: false,
  stepCount: 60,
  pageRecords: 4000,
};

test.each(['offsets', 'undo'] as const)(
  'with the old rule’s %s, the book leaves the shelf',
  async part => {
    const isWrongBook = (violation: string) => violation.startsWith('the book is');
    mockOld.part = part;
    let seed = 1;
    while (
      seed <= MOST_SEEDS &&
      !(await runSeed(seed, undefined, PLAN)).violations.some(isWrongBook)
    )
      seed++;
    expect(seed).toBeLessThanOrEqual(MOST_SEEDS);
    mockOld.part = '';
    expect((await runSeed(seed, undefined, PLAN)).violations).toEqual([]);
  },
);
