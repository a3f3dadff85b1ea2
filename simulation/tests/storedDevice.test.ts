import type { DiskBehaviour } from '../world/disk';
import formatOne from './fixtures/device-format-1.json';
import formatTwo from './fixtures/device-format-2.json';
import withRejections from './fixtures/device-format-2-rejections.json';
import { ANN, BOB, openShop } from './testing/shop';

// A fixture is what a released version left on a device. Never edit one: add one for a new format.

const FIXTURES = [
  [1, formatOne],
  [2, formatTwo],
] as const;

async function deviceFrom(fixture: object, writes: DiskBehaviour = 'ok') {
  const shop = await openShop();
  const phone = shop.world.addPhone();
  Object.assign(phone.disk, structuredClone(fixture));
  phone.disk.behaviour = access => (access === 'write' ? writes : 'ok');
  phone.setOnline(false);
  await shop.finish(phone.launch());
  return { shop, phone };
}

test.each(FIXTURES)(
  'format %d opens with its records, queue, tally and staged page',
  async (_format, fixture) => {
    const { shop, phone } = await deviceFrom(fixture);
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
      tallies: [
        { purpose: null, lines: [{ quantity: 18 }], unknownCodes: [{ code: '050000463916' }] },
      ],
      pullProgress: { loaded: 2, total: 3 },
      recents: { recentDestinationIds: [shop.zoneB] },
    });
    expect(shop.shown(phone)).toEqual([29, 20]);
    expect(phone.view.itemByBarcode('04006381333931')).toMatchObject({
      name: 'Bolt M6',
      sku: 'B-6',
    });
    expect(phone.view.searchItemIds('')).toHaveLength(2);
    expect(phone.view.searchItemIds('bolt b-6')).toEqual([shop.bolt]);
    expect(phone.view.unitsInZone(shop.zoneA)).toBe(29);
    expect(phone.view.activity({ type: 'adjustment' })).toHaveLength(2);
  },
);

test.each(FIXTURES)('the work stored in format %d reaches the server', async (_format, fixture) => {
  const { shop, phone } = await deviceFrom(fixture);
  await shop.pass(60_000);
  phone.setOnline(true);
  await shop.finish(phone.signIn(ANN));
  await expect(shop.saveTally(phone)).rejects.toThrow('needs a purpose');
  await shop.finish(phone.device.company.tally.change({ purpose: 'count' }));
  await shop.saveTally(phone);
  await shop.sync(phone);
  await shop.enter(phone, BOB);
  expect(await shop.booked()).toEqual([130, 18]);
});

test('a migration that cannot be stored leaves format 1 whole, and goes with the next save', async () => {
  const { shop, phone } = await deviceFrom(formatOne, 'failed');
  await shop.pass(1_000);
  expect(shop.shown(phone)).toEqual([29, 20]);
  expect(phone.disk.storages).toEqual(formatOne.storages);

  phone.disk.behaviour = () => 'ok';
  await shop.save(phone, shop.adjust(-1));
  await shop.pass(1_000);
  await shop.finish(phone.launch());
  expect(shop.shown(phone)).toEqual([28, 20]);
  expect(phone.view.searchItemIds('bolt')).toEqual([shop.bolt]);
});

test('format 2 opens with its rejections, count_conflict included, and all its work can go on', async () => {
  const { shop, phone } = await deviceFrom(withRejections);
  expect(shop.shown(phone)).toEqual([35, 5]);
  expect(phone.view).toMatchObject({
    waiting: { length: 3 },
    rejected: ['count_conflict', 'duplicate_barcode', 'not_found'].map(code => ({
      rejection: { code },
    })),
    tally: {
      lines: [{ quantity: 6 }],
      unknownCodes: [{ scans: 1 }],
      purpose: 'receive',
      note: 'Order 77',
    },
  });

  // What the server held when the fixture was stored.
  const changes = { barcode: '4006381333931' };
  await shop.office.apply(shop.companyId, [
    shop.adjust(-10),
    shop.change('item.update', { id: shop.bolt, changes }),
  ]);
  await shop.pass(60_000);
  phone.setOnline(true);
  await shop.finish(phone.signIn(ANN));
  await shop.sync(phone);
  const { rejected, tally } = phone.device.company;
  await shop.finish(rejected.retryAll());
  await shop.finish(rejected.giveToExisting(phone.view.rejectedGroups()[0]!));
  await shop.finish(tally.teachCode('050000463916', shop.bolt, 1));
  await shop.saveTally(phone);
  await shop.sync(phone);
  expect(await shop.booked()).toEqual([38 + 4 - 5, 5 + 7]);
  // This server never gave the fixture's cursor, so the device takes it for a restored one.
  expect(phone.view).toMatchObject({ waiting: [], rejected: [], tallies: [] });
  expect(phone.view.notices()).toMatchObject([{ kind: 'checkMembers' }]);
});

test('an upgraded device pulls the records that had not changed again, once', async () => {
  const shop = await openShop();
  const bob = await shop.phoneOf(BOB);
  await shop.save(bob, shop.count(48, 50));
  await shop.sync(bob);
  const { cursor } = Object.values(bob.disk.storages).find(storage => storage.cursor)!;
  const phone = shop.world.addPhone();
  Object.assign(phone.disk, structuredClone(formatTwo));
  for (const storage of Object.values(phone.disk.storages).filter(each => each.cursor)) {
    Object.assign(storage, { cursor, staged: '[]', queue: '[]' });
  }
  await shop.finish(phone.launch());
  await shop.enter(phone, ANN);
  await shop.sync(phone);
  expect(phone.view.level(shop.bolt, shop.zoneA)).toEqual(bob.view.level(shop.bolt, shop.zoneA));
  expect(phone.view.banners()).toEqual([]);
  expect(phone.link.sent.filter(({ url }) => url.includes('records=all'))).toHaveLength(1);
});
