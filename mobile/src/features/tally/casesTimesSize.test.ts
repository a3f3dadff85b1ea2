import { casesTimesSize } from './casesTimesSize';

test.each([
  ['3', '12', '', { quantity: 36 }],
  ['3', '12', '5', { quantity: 41 }],
  ['1000', '1000', '', { quantity: 1_000_000 }],
  ['1000', '1000', '1', { cause: expect.stringMatching(/^At most/) }],
  ['1.5', '12', '', { cause: 'Enter a whole number' }],
  ['3', '', '', { cause: 'Enter a quantity' }],
  ['3', '12', '-1', { cause: 'Enter a whole number' }],
])('%j cases of %j and %j loose', (cases, size, loose, result) => {
  expect(casesTimesSize({ cases, size, loose })).toMatchObject(result);
});
