import fc from 'fast-check';

import { stockFigures } from './formulas';
import { rebalance, targetStock } from './rebalancing';

const LEAD_TIME_DAYS = 5;

/** With steady demand, the reorder point is 5 days of it and the target 10. */
const branch = (name: string, quantity: number, mean: number | null, traits = {}) => ({
  name,
  quantity,
  figures:
    mean === null
      ? null
      : stockFigures(quantity, { mean, deviation: 0 }, { z: 1.6, leadTimeDays: LEAD_TIME_DAYS }),
  onlyStores: false,
  canReceive: true,
  ...traits,
});

const plan = (...branches: ReturnType<typeof branch>[]) =>
  rebalance(branches, LEAD_TIME_DAYS).map(t => `${t.quantity} ${t.from.name}>${t.to.name}`);

test('a short branch is filled to its target from the largest surplus', () => {
  expect(plan(branch('Shop', 4, 2), branch('Kiosk', 30, 1), branch('Depot', 90, 0))).toEqual([
    '16 Depot>Shop',
  ]);
});

test('the branch that runs out first is served first, and the source keeps its own target', () => {
  expect(plan(branch('Shop', 8, 2), branch('Kiosk', 0, 1), branch('Mall', 45, 3))).toEqual([
    '10 Mall>Kiosk',
    '5 Mall>Shop',
  ]);
});

test('nothing moves to a branch above its reorder point, without demand, or archived', () => {
  const archived = branch('Old', 0, 2, { canReceive: false });
  const depot = branch('Depot', 90, 0);
  expect(plan(branch('Shop', 11, 2), branch('Store', 0, 0), archived, depot)).toEqual([]);
});

test('with too little history, only a branch that just stores the item gives it away', () => {
  const shop = branch('Shop', 0, 1);
  expect(plan(shop, branch('New', 50, null))).toEqual([]);
  expect(plan(shop, branch('Depot', 50, null, { onlyStores: true }))).toEqual(['10 Depot>Shop']);
});

test('a minimum sets the target, and a source stays above its own', () => {
  const shop = branch('Shop', 3, 9, { minimum: 5 });
  expect(plan(shop, branch('Mall', 50, null, { minimum: 10 }))).toEqual(['7 Mall>Shop']);
  expect(plan(shop, branch('Mall', 14, null, { minimum: 10 }))).toEqual(['3 Mall>Shop']);
  expect(plan(shop, branch('Mall', 4, 9, { minimum: 0 }))).toEqual(['4 Mall>Shop']);
});

test('no source falls below its target and no destination passes its own', () => {
  const branches = fc.array(fc.tuple(fc.nat(200), fc.nat(12)), { maxLength: 6 });
  const property = fc.property(branches, pairs => {
    const holdings = pairs.map(([quantity, mean]) => branch('', quantity, mean));
    for (const { from, to, quantity } of rebalance(holdings, LEAD_TIME_DAYS)) {
      from.quantity -= quantity;
      to.quantity += quantity;
      expect(from.quantity).toBeGreaterThanOrEqual(targetStock(from.figures!, LEAD_TIME_DAYS));
      expect(to.quantity).toBeLessThanOrEqual(targetStock(to.figures!, LEAD_TIME_DAYS));
    }
  });
  fc.assert(property, { seed: 7 });
});
