import fc from 'fast-check';

import { sortInSlices } from './slices';

test('a long list sorts as the built-in stable sort does', async () => {
  const values = fc.sample(fc.nat(500), { seed: 7, numRuns: 9001 }).map((key, at) => ({ key, at }));
  const byKey = (a: { key: number }, b: { key: number }) => a.key - b.key;
  expect(await sortInSlices(values, byKey)).toEqual(values.toSorted(byKey));
});
