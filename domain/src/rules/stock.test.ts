import { newId, northGoods, stockedWith } from '../testing/company';

describe('an adjustment', () => {
  test('changes the level and logs the quantity before and after', () => {
    const { adjust, held, books } = stockedWith(50);
    expect(adjust(-5, 'sold', 1, { note: 'Till 2' })).toMatchObject({
      status: 'applied',
      delta: -5,
    });
    expect(held()).toBe(45);
    expect(books.entries.at(-1)).toMatchObject({
      type: 'adjustment',
      before: { quantity: 50 },
      after: { quantity: 45, delta: -5, reason: 'sold', note: 'Till 2' },
    });
  });

  test.each([
    [-1, 'received', 'wrong_sign'],
    [1, 'sold', 'wrong_sign'],
    [1, 'damaged', 'wrong_sign'],
    [0, 'other', 'wrong_sign'],
    [-51, 'sold', 'insufficient_stock'],
    [999_951, 'received', 'over_limit'],
  ])('of %d as %s is refused as %s', (delta, reason, code) => {
    const { adjust, held } = stockedWith(50);
    expect(adjust(delta, reason)).toMatchObject({ status: 'rejected', code });
    expect(held()).toBe(50);
  });

  test('may fill a zone to the limit and empty it', () => {
    const { adjust, held } = stockedWith(1_000_000);
    expect(held()).toBe(1_000_000);
    adjust(-1_000_000, 'other');
    expect(held()).toBe(0);
  });

  test('names an item that the company does not have', () => {
    expect(northGoods().adjust(1, 'received', 0, { itemId: newId() })).toMatchObject({
      code: 'not_found',
      reason: 'That item does not exist in this company',
    });
  });
});

describe('a transfer', () => {
  test('moves both levels with one entry', () => {
    const { transfer, held, zoneB, books } = stockedWith(50);
    const logged = books.entries.length;
    transfer(20);
    expect([held(), held(zoneB)]).toEqual([30, 20]);
    expect(books.entries.slice(logged).map(entry => entry.type)).toEqual(['transfer']);
  });

  test('of more than the source holds says what is available', () => {
    expect(stockedWith(30).transfer(31)).toMatchObject({
      reason: 'Only 30 available',
      available: 30,
    });
  });

  test('needs two different zones', () => {
    const { transfer, zoneA } = stockedWith(30);
    expect(transfer(1, 0, { toZoneId: zoneA })).toMatchObject({ code: 'same_zone' });
  });

  test('that overfills its destination leaves the source untouched', () => {
    const { adjust, transfer, held, zoneB } = stockedWith(30);
    adjust(999_990, 'received', 0, { zoneId: zoneB });
    expect(transfer(11)).toMatchObject({ code: 'over_limit' });
    expect(held()).toBe(30);
  });
});

describe('archived records', () => {
  test('an archived item’s stock moves out but not in', () => {
    const { apply, adjust, bolt } = stockedWith(50);
    apply('item.archive', { id: bolt });
    expect(adjust(-1, 'sold')).toMatchObject({ status: 'applied' });
    expect(adjust(1, 'received')).toMatchObject({ code: 'archived' });
  });

  test('an archived branch can be emptied into another, but not refilled', () => {
    const { apply, transfer, depot, zoneA, zoneB } = stockedWith(50);
    apply('branch.archive', { id: depot });
    expect(transfer(20)).toMatchObject({ status: 'applied' });
    expect(transfer(1, 0, { fromZoneId: zoneB, toZoneId: zoneA })).toMatchObject({
      code: 'archived',
    });
  });
});

describe('an undo', () => {
  test('reverses what was applied and keeps its reason, whatever it asks for', () => {
    const { adjust, held, books } = stockedWith(50);
    const sale = adjust(-5, 'sold', 1);
    expect(adjust(99, 'other', 2, { undoes: sale.id })).toMatchObject({ delta: 5 });
    expect(held()).toBe(50);
    expect(books.entries.at(-1).after).toMatchObject({ reason: 'sold', undoes: sale.id });
  });

  test('works once, and cannot itself be undone', () => {
    const { adjust, held } = stockedWith(50);
    const sale = adjust(-5, 'sold');
    const undo = adjust(5, 'sold', 1, { undoes: sale.id });
    expect(adjust(5, 'sold', 2, { undoes: sale.id })).toMatchObject({ code: 'cannot_undo' });
    expect(adjust(-5, 'sold', 2, { undoes: undo.id })).toMatchObject({ code: 'cannot_undo' });
    expect(held()).toBe(50);
  });

  test('fails when the first was rejected', () => {
    const { adjust } = stockedWith(50);
    const sale = adjust(-60, 'sold');
    expect(adjust(60, 'sold', 1, { undoes: sale.id })).toMatchObject({ code: 'cannot_undo' });
  });

  test('of a transfer needs its zones the other way round, and the stock still there', () => {
    const { adjust, transfer, held, zoneA, zoneB } = stockedWith(50);
    const { id: undoes } = transfer(20);
    const back = { undoes, fromZoneId: zoneB, toZoneId: zoneA };
    expect(transfer(20, 1, { undoes })).toMatchObject({ code: 'cannot_undo' });
    adjust(-1, 'sold', 1, { zoneId: zoneB });
    expect(transfer(20, 2, back)).toMatchObject({ code: 'insufficient_stock' });
    adjust(1, 'received', 3, { zoneId: zoneB });
    expect(transfer(1, 4, back)).toMatchObject({ status: 'applied' });
    expect([held(), held(zoneB)]).toEqual([50, 0]);
  });
});
