import { describeIssues } from './fields';
import { operationSchema } from './operations';
import { newId } from './testing/company';

const id = newId();
const parse = (kind, payload, clientCreatedAt = '2030-01-01T09:00:00Z') =>
  operationSchema.safeParse({ id, companyId: id, kind, payload, clientCreatedAt });
const move = { itemId: id, zoneId: id, fromZoneId: id, toZoneId: id, reason: 'other' };
const updatedAt = '2030-01-01T09:00:00Z';

test.each([
  ['stock.melt', {}, 'Unknown kind of operation (kind)'],
  ['stock.adjust', { ...move, delta: 1.5 }, 'The change must be a whole number (payload.delta)'],
  ['stock.adjust', { ...move, delta: 1, count: { quantity: 1 } }, 'A count needs the reason'],
  ['stock.transfer', { ...move, quantity: 0 }, 'The quantity must be from 1 to 1,000,000'],
  ['item.create', { id, name: '  ' }, 'Enter a name (payload.name)'],
  ['item.create', { id, name: 'a\u0000b' }, 'The name has a character that cannot be printed'],
  ['item.create', { id, name: '\ud83d' }, 'The name has a character that cannot be printed'],
  ['item.create', { id, name: 'x'.repeat(256) }, 'The name can have at most 255 characters'],
  ['item.create', { id, name: 'x', barcode: 4006381333931 }, 'The barcode must be text'],
  ['item.update', { id, updatedAt, changes: {} }, 'Name a field to change'],
  ['item.update', { id, updatedAt, changes: { quantity: 5 } }, '"quantity"'],
  ['item.delete', { id: '7' }, 'An id must be a UUID (payload.id)'],
])('%s with %j names its fault', (kind, payload, message) => {
  expect(describeIssues(parse(kind, payload).error.issues)).toContain(message);
});

test('text is trimmed and composed, empty text means none, and times become UTC', () => {
  const { data } = parse(
    'item.create',
    { id, name: ' E\u0301clair 🍫 ', sku: ' ' },
    '2030-01-01T22:00:00+13:00',
  );
  expect(data.payload).toEqual({ id, name: 'Éclair 🍫', sku: null });
  expect(data.clientCreatedAt).toBe('2030-01-01T09:00:00.000Z');
});
