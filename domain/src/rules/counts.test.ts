import fc from 'fast-check';

import { movementsOf, sumOfDeltas } from '../movements';
import { stockedWith } from '../testing/company';

test.each([
  [1, 2],
  [2, 1],
  [1, 1],
])('two offline counts of 48, made at minutes %d and %d, leave 48', (first, second) => {
  const { count, held } = stockedWith(50);
  expect(count(48, { book: 50, at: first })).toMatchObject({ delta: -2 });
  expect(count(48, { book: 50, at: second })).toMatchObject({ status: 'applied', delta: 0 });
  expect(held()).toBe(48);
});

test('a count merges with a sale made after it', () => {
  const { adjust, count, held } = stockedWith(50);
  adjust(-5, 'sold', 2);
  count(48, { book: 50, at: 1 });
  expect(held()).toBe(43);
});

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

test('a count against a book that had changed is rejected with both figures', () => {
  const { adjust, count, held } = stockedWith(50);
  adjust(-10, 'sold', 1);
  expect(count(38, { book: 50, at: 2 })).toMatchObject({
    code: 'count_conflict',
    reason: 'You counted 38, but the book had changed from 50 to 40 by then',
    book: 40,
  });
  count(38, { book: 40, at: 2 });
  expect(held()).toBe(38);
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

test('truthful movements and counts give the shelf’s quantity in any order of arrival', () => {
  const event = fc.record({ delta: fc.integer({ min: -9, max: 9 }), arrival: fc.nat(100) });
  const matchesShelf = fc.property(fc.array(event, { maxLength: 12 }), events => {
    const { adjust, count, held, books } = stockedWith(500);
    let shelf = 500;
    const dated = events.map(({ delta, arrival }, index) => {
      const isCount = delta % 3 === 0;
      if (!isCount) shelf += delta;
      return { isCount, delta, arrival, shelf, at: index + 1 };
    });
    for (const { isCount, delta, shelf: seen, at } of dated.sort((a, b) => a.arrival - b.arrival)) {
      let outcome = isCount ? count(seen, { book: 500, at }) : adjust(delta, 'other', at);
      if (outcome.code === 'count_conflict') outcome = count(seen, { book: outcome.book, at });
      expect(outcome.status).toBe('applied');
    }
    expect(held()).toBe(shelf);
    expect(sumOfDeltas(books.entries.flatMap(movementsOf))).toBe(shelf);
  });
  fc.assert(matchesShelf, { seed: 1, numRuns: 1000 });
});
