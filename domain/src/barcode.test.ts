import fc from 'fast-check';

import { checkDigitOf, expandUpcE, readBarcode, readScannedBarcode } from './barcode';

const SEEDED = { seed: 13, numRuns: 500 };
const digits = length =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });
const withCheckDigit = data => `${data}${checkDigitOf(data)}`;
const longCodes = fc.oneof(digits(11), digits(12), digits(13)).map(withCheckDigit);
const upcEs = fc
  .tuple(fc.constantFrom('0', '1'), digits(6))
  .map(([system, data]) => system + data)
  .map(data => `${data}${checkDigitOf(expandUpcE(`${data}0`).slice(0, -1))}`);

test.each([
  ['4006381333931', 'ean13', '04006381333931'],
  ['050000463916', 'upca', '00050000463916'],
  ['0050000463916', 'ean13', '00050000463916'],
  ['04904403', 'upce', '00049000000443'],
  ['01234531', 'upce', '00012300000451'],
  ['12345649', 'upce', '00123450000069'],
  ['01234565', 'upce', '00012345000065'],
  ['73513537', 'ean8', '00000073513537'],
  ['12345670', 'upce', '00123456000070'],
  ['12345618', 'ean8', '00000012345618'],
  ['14006381333938', 'gtin14', '14006381333938'],
])('%s is a valid %s', (text, type, key) => {
  expect(readBarcode(text)).toEqual({ valid: true, digits: text, type, key });
});

test.each([
  ' 4 006381 333931 ',
  '400-6381-33393-1',
  '4006381\u2011333931\r\n',
  '4\u00a0006381333931',
  '04006381333931',
  ']E04006381333931',
  ']e04006381333931',
  '٤٠٠٦٣٨١٣٣٣٩٣١',
])('spaces, hyphens, padding and a scanner’s prefix are forgiven in %j', text =>
  expect(readBarcode(text)).toMatchObject({ valid: true, digits: '4006381333931' }),
);

test.each([
  ['4006381333932', /last digit/],
  ['04904404', /last digit/],
  ['73513538', /last digit/],
  ['00000017', /start with 0 are a UPC-E/],
  ['14006381333939', /last digit/],
  ['12345', /This has 5/],
  ['', /This has 0/],
  ['140063813339380', /This has 15/],
  ['4.00638E+12', /digits only/],
  ['40063813339O1', /digits only/],
])('%j is refused with its cause', (text, cause) => {
  expect(readBarcode(text)).toEqual({ valid: false, cause: expect.stringMatching(cause) });
});

test('the digits of a valid code, weighted 1 and 3 from the right, add up to a multiple of ten', () => {
  const property = fc.property(longCodes, code => {
    const sum = [...code]
      .reverse()
      .reduce((total, digit, at) => total + digit * (at % 2 ? 3 : 1), 0);
    expect([sum % 10, readBarcode(code).valid]).toEqual([0, true]);
  });
  fc.assert(property, SEEDED);
});

test('any one wrong digit is caught', () => {
  const property = fc.property(
    longCodes,
    fc.nat(),
    fc.integer({ min: 1, max: 9 }),
    (code, place, by) => {
      const at = place % code.length;
      const mistyped = code.slice(0, at) + ((Number(code[at]) + by) % 10) + code.slice(at + 1);
      expect(readBarcode(mistyped).valid).toBe(false);
    },
  );
  fc.assert(property, SEEDED);
});

test('a UPC-E, its UPC-A and its EAN-13 are the same barcode', () => {
  const property = fc.property(upcEs, upcE => {
    const upcA = expandUpcE(upcE);
    const keys = [upcE, upcA, `0${upcA}`].map(form => readBarcode(form).key);
    expect(keys).toEqual(Array(3).fill(`00${upcA}`));
  });
  fc.assert(property, SEEDED);
});

test('a UPC-A with a run of zeros comes back from its UPC-E', () => {
  const compressible = fc.oneof(
    fc
      .tuple(digits(2), fc.constantFrom(...'012'), digits(3))
      .map(([maker, rule, item]) => [`${maker}${rule}0000${item}`, `${maker}${item}${rule}`]),
    fc
      .tuple(digits(3), digits(2))
      .map(([maker, item]) => [`${maker}00000${item}`, `${maker}${item}3`]),
    fc
      .tuple(digits(4), digits(1))
      .map(([maker, item]) => [`${maker}00000${item}`, `${maker}${item}4`]),
    fc
      .tuple(digits(5), fc.constantFrom(...'56789'))
      .map(([maker, item]) => [`${maker}0000${item}`, `${maker}${item}`]),
  );
  const property = fc.property(fc.constantFrom('0', '1'), compressible, (system, [long, short]) => {
    const upcA = withCheckDigit(system + long);
    expect(readBarcode(system + short + upcA.slice(-1)).key).toBe(`00${upcA}`);
  });
  fc.assert(property, SEEDED);
});

test('a UPC-E has exactly one right check digit', () => {
  const property = fc.property(upcEs, upcE => {
    const variants = [...'0123456789'].map(check => upcE.slice(0, -1) + check);
    expect(variants.filter(variant => readBarcode(variant).type === 'upce')).toEqual([upcE]);
  });
  fc.assert(property, SEEDED);
});

test.each([
  ['0050000463916', '050000463916'],
  ['050000463916', '050000463916'],
  ['00050000463916', '050000463916'],
  ['04006381333931', '4006381333931'],
  ['04904403', '04904403'],
  ['4006381333931', '4006381333931'],
  ['4006381333932', undefined],
])('a camera that reports %s has read %s', (text, printed) => {
  expect(readScannedBarcode(text)?.digits).toBe(printed);
});
