import { readText } from './cells';
import { numberStyleOf, readQuantity } from './quantities';

const quantity = (cell, column = [], chosen = undefined, separator = '\t') =>
  readQuantity(cell, numberStyleOf([cell, ...column], separator, chosen));

describe('a quantity', () => {
  test.each([
    ['1200', 1200],
    ['+1200', 1200],
    ["'1200", 1200],
    ['01200', 1200],
    ['1 200', 1200],
    ['1\u00a0200', 1200],
    ['1\u202f200,00', 1200],
    ['1’200', 1200],
    ['1,200.00', 1200],
    ['1.200,00', 1200],
    ['1200.0', 1200],
    ['1200,000', 1200],
    ['1.2E+03', 1200],
    ['1.200000e+03', 1200],
    ['１２００', 1200],
    ['1,000,000', 1_000_000],
    ['1.000.000', 1_000_000],
    ['10,00,000', 1_000_000],
    ['0.000', 0],
    ['-0', 0],
    [(0.1 + 0.2) * 10, 3],
  ])('%p is %p', (cell, value) => expect(quantity(cell)).toEqual({ value }));

  test.each([
    ['-3', 'below zero'],
    ['−3', 'below zero'],
    ['(3)', 'below zero'],
    ['3-', 'below zero'],
    ['2.5', 'not a whole number'],
    ['0,500', 'not a whole number'],
    [1.2, 'not a whole number'],
    ['2,000,000', 'above the limit'],
    ['12 34', 'not a number'],
    ['1.2.3', 'not a number'],
    ['0x10', 'not a number'],
    ['5 pcs', 'not a number'],
    ['2030-01-31', 'not a number'],
    ['1.200', 'could be 1200 or 1.2'],
    ['5,000', 'could be 5000 or 5'],
  ])('%p is refused: %s', (cell, cause) => expect(quantity(cell).problem).toContain(cause));

  test('takes the decimal mark from the other quantities or from the user', () => {
    expect(quantity('1.200', ['12,0']).value).toBe(1200);
    expect(quantity('1,200', ['1,000,000']).value).toBe(1200);
    expect(quantity('5.000', ['2.5']).problem).toContain('could be');
    expect(quantity('5.000', ['2,5', '2.5']).problem).toContain('could be');
    expect(quantity('5.000', [], 'point').value).toBe(5);
    expect(quantity('5.000', [], 'comma').value).toBe(5000);
  });

  test.each([
    ['1,200', ',', [], 1200],
    ['1.200', ';', ['5'], 1200],
    ['1.200', ',', ['5'], undefined],
    ['1,200', ';', ['5'], undefined],
    ['5.000', ';', ['12.000'], undefined],
    ['1,200', ',', ['0,500'], undefined],
    ['1.200', ';', ['5', '1200.000'], undefined],
  ])('%p in a file with %p beside %p is %p', (cell, separator, column, value) => {
    expect(quantity(cell, column, undefined, separator).value).toBe(value);
  });
});

describe('a barcode', () => {
  test.each([
    ['="050000463916"', '050000463916'],
    ['50000463916', '050000463916'],
    ['4904403', '04904403'],
    ['04006381333931', '4006381333931'],
    ['4006381333931.0', '4006381333931'],
    ['4.006381333931E+12', '4006381333931'],
    ['4 006381 333931', '4006381333931'],
  ])('%p is %p', (text, value) => expect(readText('barcode', text)).toEqual({ value }));

  test.each([
    ['4,00638E+12', 'rounded'],
    ['50000463917', 'This has 11'],
    ['4006381333932', 'last digit'],
    ['#N/A', 'spreadsheet’s error'],
  ])('%p is refused: %s', (text, cause) => {
    expect(readText('barcode', text).problem).toContain(cause);
  });
});

test('a whole number that was saved with .0 is the same aisle or SKU', () => {
  expect(readText('aisle', '3.0').value).toBe('3');
  expect(readText('sku', '10132.0').value).toBe('10132');
  expect(readText('shelf', '3.10').value).toBe('3.10');
});

test('a SKU that a spreadsheet rounded is refused, and one that looks like a number is kept', () => {
  expect(readText('sku', '1.23457E+11').problem).toContain('rounded');
  expect(readText('sku', '007').value).toBe('007');
  expect(readText('sku', '12E5').value).toBe('12E5');
});
