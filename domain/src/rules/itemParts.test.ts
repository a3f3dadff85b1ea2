import { barcodeKeyOf, checkDigitOf } from '../barcode';
import { describeEntry, describeOperation } from '../describe';
import { MAX_OTHER_BARCODES } from '../limits';
import { minute, newId, northGoods } from '../testing/company';

const MAIN = '4006381333931';
const CASE = '14006381333938';
const SMALL = '73513537';
const codeNumber = number =>
  `${500_000_000_000 + number}${checkDigitOf(`${500_000_000_000 + number}`)}`;

function withBolt() {
  const company = northGoods();
  const { apply, books, bolt: id } = company;
  const directory = Object.assign(Object.create(books), { personName: () => undefined });
  return {
    ...company,
    add: (barcode, units?, at = 0) => apply('item.addBarcode', { id, barcode, units }, { at }),
    remove: (barcode, at = 0) => apply('item.removeBarcode', { id, barcode }, { at }),
    setMinimum: (branchId, minimum, at = 0) =>
      apply('item.setMinimum', { id, branchId, minimum }, { at }),
    edit: (changes, at) => apply('item.update', { id, changes, updatedAt: minute(at) }),
    item: () => books.item(id),
    lastLogged: () => describeEntry(directory, books.entries.at(-1)).detail,
  };
}

describe('further codes', () => {
  test('are added, given other units in any form, and removed, each with its line in the log', () => {
    const { add, remove, item, lastLogged, books } = withBolt();
    add(SMALL);
    add(CASE, 12);
    expect(lastLogged()).toBe(`Added barcode ${CASE} for 12 pcs`);
    add(`000000${SMALL}`, 6);
    expect(lastLogged()).toBe(`Barcode ${SMALL} for 1 → 6 pcs`);
    expect(item().otherBarcodes).toEqual([
      { barcode: SMALL, units: 6 },
      { barcode: CASE, units: 12 },
    ]);
    expect(books.itemByBarcode(CASE)).toBe(item());
    remove(CASE);
    expect(lastLogged()).toBe(`Removed barcode ${CASE}`);
    expect(books.itemByBarcode(CASE)).toBeUndefined();
  });

  test('are unique in the company, among main and further codes alike', () => {
    const { add, apply, create, bolt } = withBolt();
    const nut = create('item', { name: 'Nut', barcode: '049000000443' });
    add(SMALL);
    expect(add('04904403')).toMatchObject({ reason: 'Used by Nut', itemId: nut });
    const attempts = [
      apply('item.addBarcode', { id: nut, barcode: SMALL }),
      apply('item.update', { id: nut, changes: { barcode: SMALL }, updatedAt: minute(1) }),
      apply('item.create', { id: newId(), name: 'Cog', barcode: SMALL }),
    ];
    for (const outcome of attempts) expect(outcome).toMatchObject({ reason: 'Used by Bolt M6' });
    apply('item.delete', { id: bolt });
    expect(apply('item.addBarcode', { id: nut, barcode: SMALL }).status).toBe('applied');
  });

  test('the main barcode can be an EAN-8, but never a case’s code', () => {
    const { edit, item } = withBolt();
    edit({ barcode: SMALL }, 1);
    expect(edit({ barcode: CASE }, 2)).toMatchObject({
      reason: 'Invalid barcode',
      hint: expect.stringContaining('further code'),
    });
    expect(item()).toMatchObject({ barcode: SMALL, barcodeType: 'ean8' });
  });

  test('a code is never both main and further', () => {
    const { add, remove, edit, item } = withBolt();
    expect([add(MAIN).status, add(MAIN, 6).code]).toEqual(['applied', 'duplicate_barcode']);
    add(SMALL);
    add(codeNumber(1), 6);
    expect(edit({ barcode: codeNumber(1) }, 1).hint).toMatch(/stands for 6 pcs/);
    edit({ barcode: SMALL }, 1);
    expect(item()).toMatchObject({ barcode: SMALL, otherBarcodes: [{ barcode: codeNumber(1) }] });
    remove(SMALL, 2);
    expect(item()).toMatchObject({ barcode: null, barcodeType: null });
  });

  test('are limited in number, and so is what is kept of removed ones', () => {
    const { add, remove, item } = withBolt();
    for (let number = 0; number < 100; number++) {
      add(codeNumber(number), 1, number);
      remove(codeNumber(number), number);
    }
    expect(Object.keys(item().fieldTimes).length).toBeLessThan(30);
    expect(item().fieldTimes[`barcode:${barcodeKeyOf(codeNumber(99))}`]).toBe(minute(99));
    for (let number = 0; number < MAX_OTHER_BARCODES; number++) add(codeNumber(number), 1, 100);
    expect(add(CASE, 12, 100).reason).toBe('Bolt M6 already has 20 further barcodes');
    expect(add(codeNumber(0), 2, 100).status).toBe('applied');
  });
});

test('a minimum is set, changed and cleared for one branch, which the log names', () => {
  const { setMinimum, item, lastLogged, books, apply, shop, depot } = withBolt();
  setMinimum(depot, 0);
  expect(lastLogged()).toBe('Minimum in Depot: none → 0');
  setMinimum(shop, 12);
  expect(item().minimums).toEqual({ [depot]: 0, [shop]: 12 });
  setMinimum(shop, null);
  expect([lastLogged(), books.entries.at(-1).branchId]).toEqual([
    'Minimum in Shop: 12 → none',
    shop,
  ]);
  expect(item().minimums).toEqual({ [depot]: 0 });
  apply('branch.delete', { id: shop });
  expect(setMinimum(shop, 1).reason).toBe('The branch Shop was deleted');
});

describe('edits that cross', () => {
  const orders = list =>
    list.length < 2
      ? [list]
      : list.flatMap(first => orders(list.filter(x => x !== first)).map(rest => [first, ...rest]));

  test('to different codes, minimums and fields all hold, in any order of arrival', () => {
    const edits = [
      company => company.add(CASE, 12, 1),
      company => company.add(SMALL, 1, 5),
      company => company.setMinimum(company.shop, 6, 2),
      company => company.setMinimum(company.depot, 50, 4),
      company => company.edit({ name: 'Hex bolt' }, 3),
    ];
    for (const order of orders(edits)) {
      const company = withBolt();
      expect(order.map(edit => edit(company).notice)).toEqual(Array(5).fill(undefined));
      expect(company.item()).toMatchObject({
        name: 'Hex bolt',
        updatedAt: minute(5),
        otherBarcodes: { length: 2 },
        minimums: { [company.shop]: 6, [company.depot]: 50 },
      });
    }
  });

  test('to the same one go to the later, and the earlier gets a notice if it differs', () => {
    const { add, remove, setMinimum, edit, item, books, shop } = withBolt();
    add(CASE, 12, 5);
    remove(SMALL, 5);
    setMinimum(shop, 6, 5);
    edit({ name: 'Bolt' }, 6);
    const [before, logged] = [item(), books.entries.length];
    const late = [add(CASE, 6, 3), remove(CASE, 3), add(SMALL, 1, 3), setMinimum(shop, null, 3)];
    expect(late.map(outcome => outcome.notice)).toEqual([
      `Bolt keeps the barcode ${CASE} for 12 pcs, because of an edit made after yours`,
      `Bolt keeps the barcode ${CASE} for 12 pcs, because of an edit made after yours`,
      `Bolt stays without the barcode ${SMALL}, because of an edit made after yours`,
      'Bolt keeps its minimum of 6 in Shop, because of an edit made after yours',
    ]);
    expect(setMinimum(shop, 6, 3)).toEqual({ id: expect.any(String), status: 'applied' });
    expect([item(), books.entries.length]).toEqual([before, logged]);
  });
});

test.each([
  ['item.addBarcode', { barcode: CASE, units: 12 }, 'Add barcode to Bolt M6', `${CASE} for 12 pcs`],
  ['item.removeBarcode', { barcode: CASE }, 'Remove barcode from Bolt M6', CASE],
  ['item.setMinimum', { minimum: 6 }, 'Set minimum of Bolt M6', 'New minimum in Shop: 6'],
])('%s is for managers, and is put into words while it waits', (kind, values, title, detail) => {
  const { apply, books, bolt, shop } = northGoods();
  const payload = { id: bolt, branchId: shop, ...values };
  expect(apply(kind, payload, { role: 'staff' }).code).toBe('forbidden');
  expect(apply(kind, payload, { role: 'manager' }).status).toBe('applied');
  expect(describeOperation(books, { kind, payload })).toMatchObject({ title, detail });
});
