import fc from 'fast-check';

import { formatDelta, formatQuantity, readTypedQuantity } from './quantity';

test('a quantity that is shown and saved untouched stays the same', () => {
  const survives = fc.property(fc.nat(1_000_000), quantity => {
    expect(readTypedQuantity(formatQuantity(quantity))).toEqual({ valid: true, quantity });
  });
  fc.assert(survives, { seed: 1 });
});

test.each(['1234', ' 1234 ', '1 234', '1’234', '01234', '١٢٣٤', '١٬٢٣٤', '۱۲۳۴', '１２３４'])(
  '“%s” is 1234',
  typed => {
    expect(readTypedQuantity(typed)).toEqual({ valid: true, quantity: 1234 });
  },
);

const fractionOfThreeDigits = (1.234).toLocaleString();

test.each(['1.5', '1,5', fractionOfThreeDigits, '-3', '1e3', '12 34', 'ten'])(
  '“%s” is refused, not cut',
  typed => {
    expect(readTypedQuantity(typed)).toEqual({ valid: false, cause: 'Enter a whole number' });
  },
);

test('more than the limit is refused', () => {
  expect(readTypedQuantity('1000001')).toMatchObject({ cause: expect.stringMatching(/^At most/) });
});

test('a change shows its sign', () => {
  expect([5, 0, -5].map(formatDelta)).toEqual(['+5', '0', '−5']);
});
