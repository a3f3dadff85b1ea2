import { labelLinkOf, readLabel } from './labels';

const id = '0194b2f0-5c1e-7d52-9a41-6c3f0e8d7b10';

test.each([
  ['zone', `https://stock.example.com/branches/zone/${id}`],
  ['item', `https://stock.example.com/items/item/${id}`],
])('the label of a %s holds its link, and is read back', (kind, link) => {
  expect(labelLinkOf('https://stock.example.com', { kind, id })).toBe(link);
  expect(readLabel(link)).toEqual({ kind, id });
  expect(readLabel(`${link.toUpperCase()}\r\n`)).toEqual({ kind, id });
});

test.each([
  'https://example.com/recipes',
  `https://example.com/branches/branch/${id}`,
  `https://example.com/items/item/${id}/more`,
  id,
  '4006381333931',
])('%s is no label', text => {
  expect(readLabel(text)).toBeNull();
});
