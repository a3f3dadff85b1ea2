import formatOne from './fixtures/device-format-1.json';
import { ANN, BOB, openShop } from './testing/shop';

// A fixture is what a released version left on a device. Never edit one: add one for a new format.

async function deviceFromFixture() {
  const shop = await openShop();
  const phone = shop.world.addPhone();
  Object.assign(phone.disk, structuredClone(formatOne));
  phone.setOnline(false);
  await shop.finish(phone.launch());
  return { shop, phone };
}

test('format 1 opens with its records, queue, tally and staged page', async () => {
  const { shop, phone } = await deviceFromFixture();
  expect(phone.state).toMatchObject({
    user: { email: ANN },
    needsSignIn: false,
    unsentWork: [{ email: BOB, count: 1 }],
  });
  expect(phone.view).toMatchObject({
    name: 'North Goods',
    role: 'admin',
    waiting: [
      { description: { title: 'Transfer 20 Bolt M6' } },
      { description: { title: 'Create item Nut M6' } },
    ],
    rejected: [{ rejection: { reason: 'Only 49 available' } }],
    tally: { lines: [{ quantity: 18, book: 20 }], unknownCodes: [{ barcode: '050000463916' }] },
    pullProgress: { loaded: 2, total: 3 },
    habits: { recentDestinationIds: [shop.zoneB] },
  });
  expect(shop.shown(phone)).toEqual([29, 20]);
  expect(phone.view.itemByBarcode('4006381333931')).toMatchObject({ name: 'Bolt M6', sku: 'B-6' });
  expect(phone.view.searchItemIds('')).toHaveLength(2);
  expect(phone.view.activity({ type: 'adjustment' })).toHaveLength(2);
});

test('the work stored in format 1 reaches the server', async () => {
  const { shop, phone } = await deviceFromFixture();
  await shop.pass(60_000);
  phone.setOnline(true);
  await shop.finish(phone.signIn(ANN));
  await shop.finish(phone.device.company.saveTally({ reason: 'counted', sign: 1 }));
  await shop.sync(phone);
  await shop.enter(phone, BOB);
  expect(await shop.booked()).toEqual([130, 18]);
});
