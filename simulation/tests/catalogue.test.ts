import { labelLinkOf } from '@mbi/domain';

import { ANN, BOB, openShop } from './testing/shop';

const CASE = '14006381333938';
const link = (kind, id) => labelLinkOf('https://stock.example.com', { kind, id });

test('a scanned or typed text is resolved the same while its changes wait, and after', async () => {
  const shop = await openShop();
  const { bolt, change, zoneA, zoneB } = shop;
  const ann = await shop.phoneOf(ANN);
  const [gum, tape] = [shop.newId(), shop.newId()];
  ann.setOnline(false);
  await shop.save(
    ann,
    change('item.update', { id: bolt, changes: { barcode: '4006381333931', sku: 'Blt-M6' } }),
    change('item.addBarcode', { id: bolt, barcode: CASE, units: 12 }),
    change('item.create', { id: gum, name: 'Gum', barcode: '73513537', sku: '4006381333931' }),
    change('item.create', { id: tape, name: 'Tape', sku: '036000291452' }),
    change('zone.delete', { id: zoneB }),
  );
  const item = (id, units = 1) => ({ kind: 'item', item: { id }, units });
  const refused = (reason, hint) => ({
    kind: 'refused',
    reason,
    hint: expect.stringMatching(hint),
  });
  const expected = [
    ['4006381333931', item(bolt)],
    ['04006381333931', item(bolt)],
    [`]I1${CASE}`, item(bolt, 12)],
    ['73513537', item(gum)],
    [' blt-m6 ', item(bolt)],
    [']C0BLT-M6', item(bolt)],
    ['036000291452', item(tape)],
    [']E00036000291452', item(tape)],
    [`]Q1${link('item', tape)}`, item(tape)],
    [link('zone', zoneA).toUpperCase(), { kind: 'zone', zone: { id: zoneA } }],
    ['96385074', { kind: 'unknown', barcode: { digits: '96385074', type: 'ean8' } }],
    ['4006381333932', refused('Invalid barcode', /last digit/)],
    ['bltm6', refused('Invalid barcode', /^No item has this SKU.*digits only/)],
    [']Q1https://example.com/recipes', refused('Not a shelf’s or an item’s label', /other link/)],
    ['', refused('Invalid barcode', /has 0/)],
    [link('zone', zoneB), refused('This label is out of use', /B was deleted/)],
    [link('item', shop.newId()), refused('This label is not in this company', /another company/)],
  ];
  const resolved = ({ view }) => expected.map(([text]) => [text, view.resolveCode(text)]);
  expect(resolved(ann)).toMatchObject(expected);
  await shop.reconnect(ann);
  expect(resolved(await shop.phoneOf(BOB))).toMatchObject(expected);
});

test('two offline devices that teach codes and set minimums keep each other’s', async () => {
  const shop = await openShop();
  const { bolt: id, change, depot, store } = shop;
  const [ann, bob] = [await shop.phoneOf(ANN), await shop.phoneOf(BOB)];
  for (const [phone, barcode, branchId] of [
    [ann, CASE, depot],
    [bob, '73513537', store],
  ]) {
    phone.setOnline(false);
    await shop.save(
      phone,
      change('item.addBarcode', { id, barcode, units: 6 }),
      change('item.setMinimum', { id, branchId, minimum: 5 }),
    );
    await shop.pass(60_000);
  }
  await shop.reconnect(bob);
  await shop.reconnect(ann);
  expect(ann.view.item(id)).toMatchObject({
    otherBarcodes: [{ barcode: '73513537' }, { barcode: CASE }],
    minimums: { [depot]: 5, [store]: 5 },
  });
});

test('Running low follows stock, minimums and archiving, offline and once confirmed', async () => {
  const shop = await openShop();
  const { bolt: id, change, depot, store } = shop;
  const ann = await shop.phoneOf(ANN);
  const minimum = (branchId, value) => change('item.setMinimum', { id, branchId, minimum: value });
  const shortages = () =>
    [depot, store].map(branchId => {
      const { out, low } = ann.view.byBranch.runningLow(branchId);
      expect(ann.view.byBranch.shortageCounts(branchId)).toEqual({
        out: out.length,
        low: low.length,
      });
      return [...out.map(() => 'out'), ...low.map(() => 'low')].join();
    });
  const steps = [
    [minimum(store, 10), ['', 'out']],
    [shop.transfer(10), ['', 'low']],
    [shop.transfer(1), ['', '']],
    [minimum(depot, 39), ['low', '']],
    [minimum(depot, null), ['', '']],
    [shop.transfer(39), ['out', '']],
    [change('item.archive', { id }), ['', '']],
    [change('item.restore', { id }), ['out', '']],
    [change('item.update', { id, changes: { name: 'Hex bolt' } }), ['out', '']],
    [minimum(depot, 0), ['', '']],
    [minimum(store, 50), ['', 'low']],
    [change('branch.archive', { id: store }), ['', '']],
  ];
  for (const [step, expected] of steps) {
    ann.setOnline(false);
    await shop.save(ann, step);
    expect([step, shortages()]).toEqual([step, expected]);
    await shop.reconnect(ann);
    expect([step, ann.view.waiting, shortages()]).toEqual([step, [], expected]);
  }
  expect(ann.view.byBranch.stockOf(id).get(store)).toMatchObject({ quantity: 50, minimum: 50 });
});

test('items narrowed to a branch are those it holds or is short of, and the choice is kept', async () => {
  const shop = await openShop();
  const { bolt, change, depot, store } = shop;
  const ann = await shop.phoneOf(ANN);
  const nut = shop.newId();
  const listed = (query = '') => [depot, store].map(id => ann.view.byBranch.itemIdsIn(id, query));
  await shop.save(ann, change('item.create', { id: nut, name: 'Nut' }));
  await shop.sync(ann);
  expect(listed()).toEqual([[bolt], []]);

  ann.setOnline(false);
  const inDepot = ann.view.byBranch.itemIdsIn(depot);
  await shop.save(ann, shop.adjust(1), shop.adjust(-1));
  expect(ann.view.byBranch.itemIdsIn(depot)).toBe(inDepot);
  const minimum = change('item.setMinimum', { id: nut, branchId: store, minimum: 1 });
  await shop.save(ann, shop.transfer(50), minimum);
  expect(listed()).toEqual([[bolt], [bolt, nut]]);
  await shop.reconnect(ann);
  expect([listed(), listed('nut')]).toEqual([
    [[bolt], [bolt, nut]],
    [[], [nut]],
  ]);

  await shop.finish(ann.device.company.narrowItemsTo(store));
  await shop.finish(ann.launch());
  expect(ann.view.itemsBranchId).toBe(store);
  await shop.save(ann, change('branch.archive', { id: store }));
  expect(ann.view.itemsBranchId).toBeUndefined();
});

test('a search can tell that its matches are archived, or in use', async () => {
  const shop = await openShop();
  const ann = await shop.phoneOf(ANN);
  const elsewhere = () =>
    ['active', 'archived'].map(scope => ann.view.itemIdsOutOfScope('m6', scope));
  expect(elsewhere()).toEqual([[], [shop.bolt]]);
  await shop.save(ann, shop.change('item.archive', { id: shop.bolt }));
  expect(elsewhere()).toEqual([[shop.bolt], []]);
});
