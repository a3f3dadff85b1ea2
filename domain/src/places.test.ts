import { branchTwinOf, searchZones, zoneTwinOf } from './places';
import { shortPlace } from './text';

const zones = [
  ['Goods in', null, null],
  ['Racking', '1', '11'],
  ['Racking', '3', null],
  ['Racking', '3', '4'],
  ['Racking', 'Aisle 14', '3'],
  ['Racking', '4', 'Shelf 3'],
].map(([name, aisle, shelf], id) => ({ id: String(id), name, aisle, shelf, deletedAt: null }));

const found = query => searchZones(zones, query, 'Dépôt').map(shortPlace);

test.each(['4·3', '4-3', '4 3', 'racking 4-3', 'Racking › Aisle 4 › Shelf 3', '٤ ٣'])(
  'a search for %s puts aisle 4, shelf 3 first',
  query => expect(found(query)[0]).toBe('Racking 4·3'),
);

test('a search for a zone needs every word, which may be in the name of its branch', () => {
  expect(found('depot goods-in')).toEqual(['Goods in']);
  expect(found('shop goods')).toEqual([]);
  expect(found('4-3')).not.toContain('Racking 3·4');
  expect(found('')).toHaveLength(zones.length);
});

test.each([
  [{ name: 'racking', aisle: 'Aisle 3', shelf: null }, 'Racking, aisle 3'],
  [{ name: 'Racking', aisle: '04', shelf: '3' }, 'Racking 4·3'],
  [{ name: 'Racking 3-4', aisle: '', shelf: '' }, 'Racking 3·4'],
  [{ name: 'Goods-In', aisle: null, shelf: null }, 'Goods in'],
  [{ name: 'Racking', aisle: '11', shelf: '1' }, undefined],
  [{ name: 'Racking', aisle: null, shelf: '3' }, undefined],
  [{ id: '2', name: 'Racking', aisle: 'Aisle 3', shelf: null }, undefined],
])('the twin of the zone %j is %s', (entered, short) => {
  const twin = zoneTwinOf(entered, zones);
  expect(twin && shortPlace(twin)).toBe(short);
});

test.each([
  ['Shop', 'Shop'],
  [' shop. ', 'Shop'],
  ['CAFE', 'Café'],
  ['Shop 2', undefined],
  ['Yard', undefined],
])('the twin of the branch “%s” is %s', (name, twin) => {
  const branches = [
    { id: '1', name: 'Shop' },
    { id: '2', name: 'Café' },
    { id: '3', name: 'Yard', deletedAt: '2030-01-01T00:00:00.000Z' },
  ];
  expect(branchTwinOf({ name }, branches)?.name).toBe(twin);
});
