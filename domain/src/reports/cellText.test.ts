import fc from 'fast-check';

import { guardCell, unguardCell } from './cellText';

test.each([
  '=1+1',
  '+44',
  '-A1',
  '@SUM(A1)',
  '030955168463',
  '4006381333931',
  '007',
  '1-2',
  '1E5',
  'MAR-1',
  'true',
  '#N/A',
])('a spreadsheet is told that %p is text', text => expect(guardCell(text)).toBe(`'${text}`));

test.each(['Bolt M6', '3', '10002', '85123A', '#10 screw', 'Marker 2', "'Tis the season", ''])(
  '%p needs no guard',
  text => expect(guardCell(text)).toBe(text),
);

test('any text comes back as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=-01e a") });
  fc.assert(
    fc.property(text, value => unguardCell(guardCell(value)) === value),
    { seed: 7, numRuns: 1000 },
  );
});
