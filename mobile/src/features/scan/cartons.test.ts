import { barcodeKeyOf, readBarcode } from '@mbi/domain';

import { itemInCase, unitOnCarton } from './cartons';

const CODES = {
  bolt: '4006381333931',
  nut: '4006381333948',
  tape: '050000463916',
  carton: '14006381333938',
};

/** `holders` gives the item of each code that is known. */
const catalogueOf = holders => ({
  itemByBarcode(key) {
    const name = Object.keys(holders).find(code => barcodeKeyOf(CODES[code]) === key);
    return name && { id: holders[name] };
  },
});

test.each([
  ['neither is known, and one maker made both', {}, 'bolt', true],
  ['only the unit is known', { bolt: 'Bolt' }, 'bolt', true],
  ['only the case is known', { carton: 'Bolt' }, 'bolt', true],
  ['both are one item’s, whoever made them', { tape: 'Kit', carton: 'Kit' }, 'tape', true],
  ['they are two items of one maker', { nut: 'Nut', carton: 'Bolt' }, 'nut', false],
  ['another maker’s unit stands beside an unknown case', { tape: 'Tape' }, 'tape', false],
])('a unit’s code beside a case’s: %s', (_, holders, unit, isOnCarton) => {
  const beside = readBarcode(CODES[unit]);
  const found = unitOnCarton(catalogueOf(holders), CODES.carton, [beside]);
  expect(found).toBe(isOnCarton ? beside : undefined);
});

test('a case’s number leads to the item in it, and to no other of its maker', () => {
  expect(itemInCase(catalogueOf({ bolt: 'Bolt', nut: 'Nut' }), CODES.carton).id).toBe('Bolt');
  expect(itemInCase(catalogueOf({ nut: 'Nut' }), CODES.carton)).toBeUndefined();
});
