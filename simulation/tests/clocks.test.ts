import type { Phone } from '../world/phone';
import { ANN, BOB, messagesOf, openShop, pushesOf, type Shop } from './testing/shop';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const TO_2016 = Date.UTC(2016, 0, 1) - Date.UTC(2030, 0, 7);
const COUNT_AGAIN = expect.stringContaining('Count this item again');

let shop: Shop;
let ann: Phone;
let bob: Phone;

beforeEach(async () => {
  shop = await openShop();
  ann = await shop.phoneOf(ANN);
  bob = await shop.phoneOf(BOB);
  for (const phone of [ann, bob]) phone.setOnline(false);
});

const now = () => shop.world.scheduler.now();
const sleep = (durationMs: number) => shop.world.scheduler.skip(durationMs);
const rename = (name: string) => shop.change('item.update', { id: shop.bolt, changes: { name } });

/** How far the log's time of the operation is from `trueMs`, in whole seconds. */
async function errorOf([operation]: { id: string }[], trueMs: number) {
  const log = await shop.office.log(shop.companyId);
  const entry = log.findLast(
    ({ entityId, after }) =>
      entityId === operation!.id && !(after as { corrects?: string }).corrects,
  );
  return Math.abs(Math.round((Date.parse(entry!.at) - trueMs) / 1000));
}

describe.each(['Ann', 'Bob'])('when %s syncs first', first => {
  async function syncBoth() {
    await shop.pass(10_000);
    for (const phone of first === 'Ann' ? [ann, bob, ann] : [bob, ann, bob])
      await shop.reconnect(phone);
  }

  describe.each([
    ['5 minutes', -5 * MINUTE],
    ['to 2016', TO_2016],
  ])('and Ann’s clock has gone back %s', (_name, errorMs) => {
    test.each(['runs', 'is closed'])(
      'while the app %s, her count follows Bob’s sale',
      async state => {
        await shop.pass(20_000);
        ann.clockErrorMs = errorMs;
        if (state === 'is closed') await shop.finish(ann.launch());
        await shop.save(bob, shop.adjust(-10));
        await shop.pass(10_000);
        const countedAtMs = now();
        const count = await shop.save(ann, shop.count(40, 50));
        expect(count[0]!.clientCreatedAt).toMatch(/^2030-01-07/);
        await syncBoth();
        expect(await shop.booked()).toEqual([40, 0]);
        expect(await errorOf(count, countedAtMs)).toBe(0);
      },
    );
  });

  test('a sale dated an hour ahead comes before Bob’s count, and nobody is bothered', async () => {
    ann.clockErrorMs = HOUR;
    const soldAtMs = now();
    const sale = await shop.save(ann, shop.adjust(-10));
    await shop.pass(10_000);
    await shop.save(bob, shop.count(40, 50));
    await syncBoth();
    expect(await shop.booked()).toEqual([40, 0]);
    expect([await errorOf(sale, soldAtMs), messagesOf(ann)]).toEqual([0, []]);
  });

  test('a sale that a sleep leaves on either side of Bob’s count gets a notice', async () => {
    sleep(2 * HOUR);
    await shop.save(bob, shop.count(50, 50));
    sleep(10 * MINUTE);
    await shop.save(ann, shop.adjust(-10));
    sleep(2 * HOUR);
    ann.clockErrorMs = HOUR;
    await syncBoth();
    await shop.finish(ann.launch());
    expect(ann.view.notices()).toMatchObject([
      { title: 'Sell 10 Bolt M6', message: COUNT_AGAIN, itemId: shop.bolt, zoneId: shop.zoneA },
    ]);
  });

  test('a receiving tally scans 20, Bob counts 70, and the tally is saved', async () => {
    await shop.begin(ann, 'receive');
    await shop.scan(ann, 20);
    await shop.pass(10_000);
    await shop.save(bob, shop.count(70, 50));
    if (first === 'Bob') await syncBoth();
    await shop.saveTally(ann);
    await syncBoth();
    expect(await shop.booked()).toEqual([70, 0]);
  });

  test('Bob counts between two scans of a delivery, and the later to sync is told', async () => {
    await shop.begin(ann, 'receive');
    await shop.scan(ann, 10);
    await shop.pass(10_000);
    await shop.save(bob, shop.count(60, 50));
    await shop.pass(10_000);
    await shop.scan(ann, 20);
    await shop.saveTally(ann);
    await syncBoth();
    const [earlier, later] = first === 'Ann' ? [ann, bob] : [bob, ann];
    expect([messagesOf(earlier), messagesOf(later)]).toEqual([[], [COUNT_AGAIN]]);
    await shop.save(later, shop.count(70, 80));
    await syncBoth();
    expect([await shop.booked(), later.view.notices()]).toEqual([[70, 0], []]);
  });

  test('a sale that the server’s fast clock put before Bob’s count gets a notice', async () => {
    shop.host.clockErrorMs = HOUR;
    await shop.reconnect(bob);
    await shop.save(bob, shop.count(50, 50));
    await shop.sync(bob);
    bob.setOnline(false);
    await shop.pass(10_000);
    await shop.save(ann, shop.adjust(-10));
    await shop.pass(10_000);
    shop.host.clockErrorMs = 0;
    sleep(2 * HOUR);
    await syncBoth();
    expect(messagesOf(ann)).toEqual([COUNT_AGAIN]);
  });

  test('a count tally scans 20, Bob sells 3, and its line is set to 20 again', async () => {
    await shop.begin(ann, 'count');
    await shop.scan(ann, 20);
    await shop.pass(10_000);
    await shop.save(bob, shop.adjust(-3));
    if (first === 'Bob') await syncBoth();
    await shop.scan(ann, 20);
    await shop.saveTally(ann);
    await syncBoth();
    expect([await shop.booked(), ann.view.tallies]).toEqual([[17, 0], []]);
  });

  test('a code that was set aside keeps the time of its scan, also if the clock was wrong', async () => {
    const { tally } = ann.device.company;
    await shop.begin(ann, 'receive');
    ann.clockErrorMs = DAY;
    await shop.finish(tally.scan('4006381333931'));
    await shop.pass(10_000);
    await shop.save(bob, shop.count(51, 50));
    await syncBoth();
    await shop.finish(tally.teachCode('4006381333931', shop.bolt, 1));
    await shop.saveTally(ann);
    await shop.sync(ann);
    expect(await shop.booked()).toEqual([51, 0]);
  });

  test('a count of 45 while the server’s clock is 30 days ahead yields to a later one of 20', async () => {
    shop.host.clockErrorMs = 30 * DAY;
    await shop.reconnect(ann);
    await shop.save(ann, shop.count(45, 50), rename('Bolt M8'));
    await shop.sync(ann);
    ann.setOnline(false);
    shop.host.clockErrorMs = 0;
    await shop.pass(10_000);
    await shop.save(first === 'Ann' ? ann : bob, shop.count(20, 45), rename('Bolt M10'));
    await syncBoth();
    expect([await shop.booked(), ann.view.item(shop.bolt)!.name]).toEqual([[20, 0], 'Bolt M10']);
  });
});

test('a delivery from long before a count that stops standing asks for a recount', async () => {
  await shop.save(ann, shop.adjust(10));
  sleep(2 * HOUR);
  shop.host.clockErrorMs = 10 * MINUTE;
  await shop.reconnect(bob);
  await shop.save(bob, shop.count(60, 50));
  await shop.sync(bob);
  bob.setOnline(false);
  shop.host.clockErrorMs = 0;
  await shop.reconnect(ann);
  expect(messagesOf(ann)).toEqual([COUNT_AGAIN]);
});

test('with true clocks, a day of sleep and restarts offline moves no time and brings no notice', async () => {
  sleep(8 * HOUR);
  await shop.finish(ann.launch());
  const [sale] = await shop.save(ann, shop.adjust(-10));
  sleep(8 * HOUR);
  await shop.save(bob, shop.count(40, 50));
  await shop.finish(ann.launch());
  for (const phone of [bob, ann]) await shop.reconnect(phone);
  expect(JSON.parse(pushesOf(ann).at(-1)!.body!).ops).toEqual([sale]);
  expect([await shop.booked(), messagesOf(ann)]).toEqual([[40, 0], []]);
});

test('work from before a flat battery keeps its times, and later work follows it', async () => {
  sleep(HOUR);
  const soldAtMs = now();
  const sale = await shop.save(ann, shop.adjust(-10));
  sleep(12 * HOUR);
  ann.clockErrorMs = TO_2016;
  await shop.finish(ann.launch());
  const countedAtMs = now();
  const count = await shop.save(ann, shop.count(38, 40));
  await shop.reconnect(ann);
  expect([await errorOf(sale, soldAtMs), await errorOf(count, countedAtMs)]).toEqual([0, 0]);
  expect([await shop.booked(), messagesOf(ann)]).toEqual([[38, 0], []]);
});

test('a count in doubt gets its notice although the other change is over 500 entries back', async () => {
  sleep(2 * HOUR);
  await shop.save(ann, shop.count(50, 50));
  const elsewhere = Array.from({ length: 500 }, () => shop.adjust(1, { zoneId: shop.zoneB }));
  await shop.pass(10_000);
  await shop.office.apply(shop.companyId, [shop.adjust(-10), ...elsewhere]);
  sleep(2 * HOUR);
  ann.clockErrorMs = -HOUR;
  await shop.reconnect(ann);
  expect(messagesOf(ann)).toEqual([COUNT_AGAIN]);
});

test('a count in the server’s future does not hide the earlier count that covers a sale', async () => {
  await shop.save(ann, shop.adjust(-10));
  await shop.office.apply(shop.companyId, [shop.adjust(-50)]);
  await shop.reconnect(ann);
  await shop.office.apply(shop.companyId, [shop.count(0, 0)]);
  shop.host.clockErrorMs = 30 * MINUTE;
  await shop.office.apply(shop.companyId, [shop.count(0, 0)]);
  shop.host.clockErrorMs = 0;
  await shop.sync(ann);
  await shop.finish(ann.device.company.rejected.retryAll());
  await shop.sync(ann);
  expect([await shop.booked(), ann.view.rejected]).toEqual([[0, 0], []]);
});

test('what may have been sent keeps its time when the offset moves', async () => {
  await shop.reconnect(ann);
  ann.link.behaviour = () => 'lost answer';
  const [sale] = await shop.save(ann, shop.adjust(-10));
  await shop.pass(1_000);
  ann.clockErrorMs = HOUR;
  ann.link.behaviour = () => 'ok';
  await shop.sync(ann);
  expect(pushesOf(ann).map(({ body }) => JSON.parse(body!).ops)).toEqual([[sale], [sale]]);
});

test('after a break, one check comes before the push; while in contact, none', async () => {
  const calls = () =>
    ann.link.sent.splice(0).map(({ url }) => /check|batch|snapshot/.exec(url)![0]);
  await shop.save(ann, shop.adjust(-1));
  await shop.pass(100);
  ann.link.sent.length = 0;
  ann.setOnline(true);
  await shop.pass(1_000);
  expect(calls().slice(0, 3)).toEqual(['check', 'batch', 'snapshot']);
  await shop.save(ann, shop.adjust(-1));
  await shop.pass(200_000);
  expect(calls()).not.toContain('check');
});

test.each([-DAY, DAY])(
  'a clock that is out by %d ms is corrected, also after a restart',
  async errorMs => {
    ann.clockErrorMs = errorMs;
    await shop.reconnect(ann);
    await shop.pass(100);
    ann.setOnline(false);
    await shop.finish(ann.launch());
    const [sale] = await shop.save(ann, shop.adjust(-1));
    expect(Math.abs(Date.parse(sale!.clientCreatedAt) - now())).toBeLessThan(500);
  },
);

test('an edit made on a clock that went back overrides the edit that it has seen', async () => {
  await shop.pass(20_000);
  await shop.save(bob, rename('Bolt M8'));
  for (const phone of [bob, ann]) await shop.reconnect(phone);
  ann.setOnline(false);
  ann.clockErrorMs = -DAY;
  await shop.finish(ann.launch());
  await shop.save(ann, rename('Bolt M10'));
  expect(ann.view.item(shop.bolt)!.name).toBe('Bolt M10');
  await shop.reconnect(ann);
  expect(ann.view.item(shop.bolt)!.name).toBe('Bolt M10');
});
