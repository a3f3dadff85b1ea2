import { minute, newId, northGoods, stockedWith } from '../testing/company';

const edit = (company, changes, at) =>
  company.apply('item.update', { id: company.bolt, changes, updatedAt: minute(at) });

describe('last write wins', () => {
  test('for each field, so a rename survives another’s later SKU edit', () => {
    const company = northGoods();
    edit(company, { sku: 'NEW' }, 5);
    edit(company, { name: 'Hex bolt', sku: 'OLD' }, 3);
    expect(company.books.item(company.bolt)).toMatchObject({ name: 'Hex bolt', sku: 'NEW' });
  });

  test('a tie goes to the later arrival, and a future time is cut to the server’s', () => {
    const company = northGoods();
    edit(company, { name: 'From the future' }, 9999);
    edit(company, { name: 'From now' }, 1000);
    expect(company.books.item(company.bolt)).toMatchObject({
      name: 'From now',
      updatedAt: minute(1000),
    });
  });

  test('an edit that loses is applied as nothing, and is not logged', () => {
    const company = northGoods();
    edit(company, { name: 'Bolt M6' }, 5);
    const logged = company.books.entries.length;
    expect(edit(company, { name: 'Stale' }, 3)).toMatchObject({ status: 'applied' });
    expect(company.books.item(company.bolt).name).toBe('Bolt M6');
    expect(company.books.entries).toHaveLength(logged);
  });

  test('an older archive does not undo a newer restore', () => {
    const { apply, books, bolt } = northGoods();
    apply('item.restore', { id: bolt }, { at: 5 });
    apply('item.archive', { id: bolt }, { at: 3 });
    expect(books.item(bolt).archived).toBe(false);
  });
});

describe('barcodes and SKUs', () => {
  const createItem = (company, values) =>
    company.apply('item.create', { id: newId(), name: 'Other', ...values });

  test('a wrong check digit is refused with its cause', () => {
    expect(createItem(northGoods(), { barcode: '4006381333932' })).toMatchObject({
      reason: 'Invalid barcode',
      hint: expect.stringContaining('last digit'),
    });
  });

  test.each([
    ['050000463916', '0050000463916'],
    ['049000000443', '04904403'],
  ])('%s and %s are one barcode, and the item keeps the form entered', (saved, other) => {
    const company = northGoods();
    const itemId = company.create('item', { name: 'Drink', barcode: saved });
    expect(createItem(company, { barcode: other })).toMatchObject({
      reason: 'Used by Drink',
      itemId,
    });
    expect(company.books.item(itemId)).toMatchObject({ barcode: saved, barcodeType: 'upca' });
  });

  test('an archived item keeps its barcode, and a deleted one frees it', () => {
    const company = northGoods();
    const barcode = '4006381333931';
    company.apply('item.archive', { id: company.bolt });
    expect(createItem(company, { barcode })).toMatchObject({
      reason: 'Used by Bolt M6 (archived)',
    });
    company.apply('item.delete', { id: company.bolt });
    expect(createItem(company, { barcode })).toMatchObject({ status: 'applied' });
  });

  test('a SKU is unique in any letter case, until it is cleared', () => {
    const company = northGoods();
    expect(createItem(company, { sku: 'blt-m6' })).toMatchObject({ code: 'duplicate_sku' });
    edit(company, { sku: '' }, 1);
    expect(createItem(company, { sku: 'blt-m6' })).toMatchObject({ status: 'applied' });
  });
});

describe('zones and branches', () => {
  test('a place is unique within its branch only', () => {
    const { apply, depot, shop } = northGoods();
    const place = { name: 'a', aisle: '3', shelf: '2' };
    expect(apply('zone.create', { id: newId(), branchId: depot, ...place })).toMatchObject({
      reason: 'Depot already has the zone A › Aisle 3 › Shelf 2',
    });
    expect(apply('zone.create', { id: newId(), branchId: shop, ...place }).status).toBe('applied');
  });

  test('nothing that holds stock is deleted, and a zone must be empty to be archived', () => {
    const { apply, depot, zoneA, bolt } = stockedWith(5);
    const attempts = [
      apply('item.delete', { id: bolt }),
      apply('zone.delete', { id: zoneA }),
      apply('branch.delete', { id: depot }),
      apply('zone.archive', { id: zoneA }),
    ];
    expect(attempts.map(outcome => outcome.code)).toEqual(Array(4).fill('holds_stock'));
  });

  test('deleting a branch leaves tombstones for it and its zones', () => {
    const { apply, adjust, books, depot, zoneA } = northGoods();
    apply('branch.delete', { id: depot }, { at: 1 });
    expect(books.zone(zoneA)).toMatchObject({ name: 'A', deletedAt: minute(1) });
    expect(adjust(1, 'received')).toMatchObject({ reason: 'The zone A was deleted' });
  });

  test('an id is used once', () => {
    const { apply, depot } = northGoods();
    expect(apply('branch.create', { id: depot, name: 'Twin', kind: 'other' }).code).toBe(
      'already_exists',
    );
  });
});

test.each([
  ['viewer', []],
  ['staff', ['stock']],
  ['manager', ['stock', 'item', 'zone']],
  ['admin', ['stock', 'item', 'zone', 'branch']],
])('a %s may change %j', (role, allowed) => {
  const { apply, bolt, zoneA, zoneB, shop } = northGoods();
  const outcomes = {
    stock: apply(
      'stock.adjust',
      { itemId: bolt, zoneId: zoneA, delta: 1, reason: 'other' },
      { role },
    ),
    item: apply('item.archive', { id: bolt }, { role }),
    zone: apply('zone.archive', { id: zoneB }, { role }),
    branch: apply('branch.archive', { id: shop }, { role }),
  };
  for (const [noun, outcome] of Object.entries(outcomes)) {
    expect([noun, outcome.code]).toEqual([noun, allowed.includes(noun) ? undefined : 'forbidden']);
  }
});
