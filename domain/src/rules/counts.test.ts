import { minute, stockedWith } from '../testing/company';

test('a count that already found a sale is not corrected twice, whichever arrives first', () => {
  const saleFirst = stockedWith(50);
  saleFirst.adjust(-10, 'sold', 1);
  saleFirst.count(40, { book: 50, at: 2 });
  const countFirst = stockedWith(50);
  const count = countFirst.count(40, { book: 50, at: 2 });
  countFirst.adjust(-10, 'sold', 1);
  expect([saleFirst.held(), countFirst.held()]).toEqual([40, 40]);
  expect(countFirst.books.entries.slice(-2).map(entry => entry.after)).toMatchObject([
    { reason: 'counted', delta: 10, corrects: count.id },
    { reason: 'sold', delta: -10, quantity: 40 },
  ]);
});

test('a count applies its difference from the book at that moment, whatever its device showed', () => {
  const { adjust, count, held } = stockedWith(50);
  adjust(-10, 'sold', 1);
  adjust(-1, 'sold', 3);
  expect(count(38, { book: 50, at: 2 })).toMatchObject({ status: 'applied', delta: -2 });
  expect(held()).toBe(37);
});

test('a count of fewer than have left since is refused with both figures', () => {
  const { adjust, count } = stockedWith(50);
  adjust(-10, 'sold', 2);
  expect(count(5, { book: 50, at: 1 })).toMatchObject({
    code: 'insufficient_stock',
    reason: 'You counted 5, but 10 have left since',
  });
});

test('a late sale is applied although the count has already emptied the zone', () => {
  const { adjust, count, held } = stockedWith(10);
  count(0, { book: 10, at: 2 });
  expect(adjust(-10, 'sold', 1)).toMatchObject({ status: 'applied' });
  expect(held()).toBe(0);
});

test('a late delivery that was counted and then sold logs no quantity below zero', () => {
  const { adjust, count, books } = stockedWith(5);
  count(25, { book: 5, at: 2 });
  adjust(-25, 'sold', 3);
  adjust(20, 'received', 1);
  expect(books.entries.slice(-2).map(entry => entry.after)).toMatchObject([
    { reason: 'received', delta: 20, quantity: 20 },
    { reason: 'counted', delta: -20, quantity: 0 },
  ]);
});

test('a late transfer is offset at the end that was counted only', () => {
  const { transfer, count, held, zoneB } = stockedWith(50);
  count(30, { book: 50, at: 2 });
  transfer(20, 1);
  expect([held(), held(zoneB)]).toEqual([30, 20]);
});

test('an undone count explains nothing, and its undo leaves out what was taken back', () => {
  const { adjust, count, held } = stockedWith(50);
  const { id: undoes } = count(40, { book: 50, at: 5 });
  adjust(-4, 'sold', 1);
  expect(adjust(10, 'counted', 6, { undoes })).toMatchObject({ delta: 6 });
  adjust(-1, 'sold', 2);
  expect(held()).toBe(45);
});

test('an undo is logged when it was made, with the time of what it undoes', () => {
  const { adjust, books } = stockedWith(50);
  adjust(5, 'sold', 9, { undoes: adjust(-5, 'sold', 1).id });
  expect(books.entries.at(-1)).toMatchObject({
    at: minute(9),
    after: { original: { at: minute(1), counted: null } },
  });
});

test('a late sale of an item that was counted as gone and deleted is still applied', () => {
  const { apply, adjust, count, bolt } = stockedWith(5);
  count(0, { book: 5, at: 2 });
  apply('item.delete', { id: bolt }, { at: 3 });
  expect(adjust(-5, 'sold', 1)).toMatchObject({ status: 'applied' });
  expect(adjust(5, 'received', 4)).toMatchObject({ code: 'not_found' });
});

test('an undo puts no stock into an archived zone', () => {
  const { apply, adjust, zoneA } = stockedWith(5);
  const { id: undoes } = adjust(-5, 'sold', 1);
  apply('zone.archive', { id: zoneA }, { at: 2 });
  expect(adjust(5, 'sold', 3, { undoes })).toMatchObject({ code: 'archived' });
});

describe('notices', () => {
  function afterColleagueCounted(first: number) {
    const company = stockedWith(50);
    const count = (quantity: number, shown: number, { seenCountedAt, ...options }) => {
      const place = { itemId: company.bolt, zoneId: company.zoneA, reason: 'counted' };
      const payload = { ...place, delta: quantity - shown, count: { quantity, seenCountedAt } };
      return company.apply('stock.adjust', payload, options).notice;
    };
    count(first, 50, { at: 10, userId: 'colleague' });
    return { ...company, count };
  }

  test('a count that a later one had replaced has one, unless it is only sent again', () => {
    const { count } = afterColleagueCounted(48);
    expect(count(45, 50, { at: 5 })).toBe(
      'Your count of 45 Bolt M6 was already replaced by a later count of 48',
    );
    expect(count(45, 50, { at: 5, resent: true })).toBeUndefined();
  });

  test.each([
    [48, { at: 11 }],
    [48, { at: 730 }],
    [50, { at: 11, seenCountedAt: null }],
  ])('a count that replaces a colleague’s unseen %d has one: %j', (first, options) => {
    expect(afterColleagueCounted(first).count(45, 50, options)).toBe(
      `Your count of 45 Bolt M6 replaced a colleague’s count of ${first} that you had not seen`,
    );
  });

  test.each([
    ['it agrees', 48, 50, { at: 11 }],
    ['its device showed that figure', 45, 48, { at: 11 }],
    ['its device says that it showed that count', 45, 50, { at: 11, seenCountedAt: minute(10) }],
    ['that is over 12 hours old', 45, 50, { at: 731 }],
    ['that was the user’s own', 45, 50, { at: 11, userId: 'colleague' }],
  ])('but none if %s', (_why, quantity, shown, options) => {
    expect(afterColleagueCounted(48).count(quantity, shown, options)).toBeUndefined();
  });

  test('nor if sales explain the difference', () => {
    const { adjust, count } = afterColleagueCounted(48);
    adjust(-3, 'sold', 11);
    expect(count(45, 50, { at: 12 })).toBeUndefined();
  });
});
