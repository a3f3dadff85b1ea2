import { shortageOf } from './shortage';

test.each([
  [{ quantity: 0, isCarried: true }, 'out'],
  [{ quantity: 0, isCarried: false }, null],
  [{ quantity: 0, isCarried: false, minimum: 6 }, 'out'],
  [{ quantity: 0, isCarried: true, minimum: 0 }, null],
  [{ quantity: 1, isCarried: true }, null],
  [{ quantity: 6, isCarried: true, minimum: 6 }, 'low'],
  [{ quantity: 7, isCarried: true, minimum: 6, reorderPoint: 20 }, null],
  [{ quantity: 7, isCarried: true, minimum: 0, reorderPoint: 20 }, null],
  [{ quantity: 7, isCarried: true, minimum: null, reorderPoint: 7.5 }, 'low'],
  [{ quantity: 7, isCarried: true, minimum: 10, reorderPoint: 2 }, 'low'],
])('%j is %s', (stock, shortage) => {
  expect(shortageOf(stock)).toBe(shortage);
});
