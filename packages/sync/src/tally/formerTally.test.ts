import { type FormerTally, migrateTally } from './formerTally';

const countedAt = '2030-01-07T09:00:00.000Z';
const former: FormerTally = {
  zoneId: 'A',
  lines: [
    { operationId: '2', itemId: 'nut', quantity: 3, book: 0, countedAt },
    { operationId: '1', itemId: 'bolt', quantity: 18, book: 20, countedAt },
  ],
  unknownCodes: [
    { barcode: '036000291452', scans: 1 },
    { barcode: '0036000291452', scans: 2 },
  ],
};

test.each([
  ['received', 1, { purpose: 'receive', reason: 'received' }],
  ['other', 1, { purpose: 'receive', reason: 'other' }],
  ['other', -1, { purpose: 'remove', reason: 'other' }],
  ['sold', 1, { purpose: 'remove', reason: 'sold' }],
  ['counted', 1, { purpose: 'count' }],
  ['transfer', 1, { purpose: 'move', destinationId: 'B' }],
] as const)('one that was to be saved as %s, with sign %d, keeps that', (kind, sign, purpose) => {
  const choices = { kind, sign, toZoneId: 'B', note: 'Order 77' };
  expect(migrateTally({ ...former, choices })).toMatchObject({ ...purpose, note: 'Order 77' });
});

test('one with no choices has no purpose, and all its lines, times and scans', () => {
  expect(migrateTally(former)).toMatchObject({
    purpose: null,
    placeId: 'A',
    lines: [
      { id: '1', quantity: 18, book: 20, scanned: { at: countedAt } },
      { id: '2', quantity: 3 },
    ],
    unknownCodes: [{ scans: 3 }],
  });
});
