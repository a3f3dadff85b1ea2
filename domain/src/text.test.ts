import fc from 'fast-check';

import { searchAmong, searchTextOf } from './search';
import { placeLabel, shortPlace, sortNaturally } from './text';

const finds = (query, name) => searchAmong([searchTextOf([name])], query, text => text).length > 0;
const sorted = names => sortNaturally(names, name => name);

test.each([
  ['etagere', 'Étagère blanche'],
  ['ÉTAGÈRE', 'Étagère blanche'],
  ['blanche eta', 'Étagère blanche'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['ЕЛКА', 'ёлка'],
  ["men's", 'Men’s shirt'],
])('a search for %s finds %s', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test('a search needs every word', () => {
  expect(finds('etagere noire', 'Étagère blanche')).toBe(false);
});

test('sorting is natural', () => {
  expect(sorted(['Shelf 10', 'Shelf 2'])).toEqual(['Shelf 2', 'Shelf 10']);
  expect(sorted(['Zinc', 'fig', 'Éclair', 'Date'])).toEqual(['Date', 'Éclair', 'fig', 'Zinc']);
});

test('numbers in names sort by value, with or without leading zeros', () => {
  const bin = fc.record({ number: fc.maxSafeNat(), width: fc.nat(5) });
  const sortsByValue = fc.property(fc.array(bin), bins => {
    const names = bins.map(({ number, width }) => `Bin ${String(number).padStart(width, '0')}`);
    const numbers = sorted(names).map(name => Number(name.slice(4)));
    expect(numbers).toEqual(bins.map(({ number }) => number).sort((a, b) => a - b));
  });
  fc.assert(sortsByValue, { seed: 1 });
});

test('a place names its aisle and shelf once', () => {
  expect(placeLabel({ name: 'A', aisle: '3', shelf: 'Shelf 2' }, 'Depot')).toBe(
    'Depot › A › Aisle 3 › Shelf 2',
  );
});

test.each([
  ['4', '3', 'Racking 4·3'],
  ['Aisle 4', 'shelf 3', 'Racking 4·3'],
  ['4', null, 'Racking, aisle 4'],
  [null, 'Top', 'Racking, shelf Top'],
  [null, null, 'Racking'],
])('aisle %s and shelf %s are, in short, %s', (aisle, shelf, short) => {
  expect(shortPlace({ name: 'Racking', aisle, shelf })).toBe(short);
});
