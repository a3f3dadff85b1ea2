import fc from 'fast-check';

import { firstRows } from './table';

test('a page has the rows that sorting them all would give', async () => {
  const figures = fc.array(fc.option(fc.integer({ min: 0, max: 50 })), {
    maxLength: 3500,
    size: 'max',
  });
  const counts = fc.oneof(fc.integer({ min: 1, max: 2000 }), fc.constant(Infinity));
  await fc.assert(
    fc.asyncProperty(figures, counts, fc.boolean(), async (values, count, isDescending) => {
      const table = {
        rows: Int32Array.from(values.keys()),
        cells: { daysOfCover: row => values[row] },
      };
      const order = isDescending ? 'desc' : 'asc';
      const keyOf = row => (values[row] === null ? 99 : values[row] * (isDescending ? -1 : 1));
      const expected = [...values.keys()].sort((a, b) => keyOf(a) - keyOf(b)).slice(0, count);
      expect([...(await firstRows(table, { sort: 'daysOfCover', order }, count))]).toEqual(
        expected,
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});
