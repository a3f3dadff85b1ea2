import { mean, sampleStandardDeviation } from 'simple-statistics';

import { abcClassifier, demandOf, policyOf, shortageIn, stockFigures } from './formulas';

const historyOf = (daily: number[]) => ({
  days: daily.length,
  units: daily.reduce((sum, units) => sum + units, 0),
  sumOfSquares: daily.reduce((sum, units) => sum + units ** 2, 0),
});

test('the textbook case gives safety stock 82.0 and reorder point 190.3', () => {
  const demand = { mean: 1300 / 365, deviation: 150 / Math.sqrt(365) };
  const figures = stockFigures(100, demand, { z: 1.8938, leadTimeDays: 365 / 12 });
  expect(figures.safetyStock.toFixed(1)).toBe('82.0');
  expect(figures.reorderPoint.toFixed(1)).toBe('190.3');
  expect(figures.daysOfCover).toBeCloseTo(28.08, 2);
});

test.each([
  [0.5, 0],
  [0.9, 1.2816],
  [0.95, 1.6449],
  [0.99, 2.3263],
  [0.9999, 3.719],
])('a service level of %p has the table’s z, %p', (serviceLevel, z) => {
  expect(policyOf({ serviceLevel, leadTimeDays: 7 }).z).toBeCloseTo(z, 4);
});

test('days without sales lower the mean and count in the deviation', () => {
  const daily = [12, 0, 0, 30, 0, 0, 0, 7, 0, 0, 0, 0, 1, 0, 0, 0];
  expect(demandOf(historyOf(daily))).toEqual({
    mean: mean(daily),
    deviation: expect.closeTo(sampleStandardDeviation(daily), 9),
  });
});

test('thirteen days are too little history, and fourteen are enough', () => {
  expect(demandOf(historyOf(Array(13).fill(5)))).toBeNull();
  expect(demandOf(historyOf(Array(14).fill(5)))).toEqual({ mean: 5, deviation: 0 });
});

test('stock that never sells has no days of cover and is not low', () => {
  const figures = stockFigures(1, { mean: 0, deviation: 0 }, { z: 1.6, leadTimeDays: 7 });
  expect(figures).toMatchObject({ daysOfCover: null, reorderPoint: 0 });
  expect(shortageIn({ quantity: 1, figures })).toBeNull();
});

test('stock is low at the reorder point itself, and out at zero without any history', () => {
  const figures = stockFigures(1, { mean: 1 / 49, deviation: 0 }, { z: 0, leadTimeDays: 49 });
  expect([0, 1, 2].map(quantity => shortageIn({ quantity, figures }))).toEqual([
    'out',
    'low',
    null,
  ]);
  expect([0, 1].map(quantity => shortageIn({ quantity, figures: null }))).toEqual(['out', null]);
});

test.each([
  ['lines reached exactly', [50, 30, 10, 5, 3, 2], 'AABBCC'],
  ['one item that sells nearly everything', [97, 2, 1], 'ACC'],
  ['an item that crosses a line', [70, 20, 6, 4], 'AABC'],
  ['a tie across a line', [70, 10, 10, 6, 4], 'AAABC'],
  ['all equal', [5, 5, 5, 5, 5, 5], 'AAAAAA'],
  ['any order', [2, 100, 9], 'CAB'],
  ['items without sales', [0, 4, 0], 'CAC'],
  ['no sales at all', [0, 0], 'CC'],
])('ABC classes with %s', (_, unitsSold, classes) => {
  expect(unitsSold.map(abcClassifier(unitsSold)).join('')).toBe(classes);
});
