import { lastShelf, ownShelf } from '@mbi/domain';
import type { MovementEntry } from '@mbi/sync';

import type { Phone } from '../world/phone';
import { ANN, BOB, openShop, type Shop } from './testing/shop';

// What a device knows of the past, although it holds only the latest 500 entries.

let shop: Shop;
let ann: Phone;
let bob: Phone;
let nut: string;

beforeEach(async () => {
  shop = await openShop();
  ann = await shop.phoneOf(ANN);
  bob = await shop.phoneOf(BOB);
  nut = shop.newId();
  await shop.office.apply(shop.companyId, [shop.change('item.create', { id: nut, name: 'Nut' })]);
  await shop.sync(ann);
});

async function confirm(phone: Phone, ...changes: ReturnType<Shop['change']>[]) {
  await shop.sync(phone);
  await shop.pass(1_000);
  const operations = await shop.save(phone, ...changes);
  await shop.pass(1_000);
  return operations as never[];
}

/** Pushes all that has happened out of the entries that Ann's device holds. */
async function bury() {
  const lines = Array.from({ length: 500 }, () => shop.adjust(1, { itemId: nut }));
  await shop.office.apply(shop.companyId, lines);
  await shop.sync(ann);
  expect(ann.view.activity({ itemId: shop.bolt })).toEqual([]);
}

async function entryOf({ id }: { id: string }) {
  const { entries } = await shop.finish(ann.device.company.readActivity({ itemId: shop.bolt }));
  return entries.findLast(entry => entry.entityId === id) as MovementEntry;
}

const undo = (originals: never[] | MovementEntry[]) =>
  shop.finish(ann.device.company.undo(originals));
const previewUndo = (entry: MovementEntry) => shop.finish(ann.device.company.previewUndo([entry]));

describe('an undo', () => {
  test('of a delivery that a count has covered moves nothing, online or offline', async () => {
    const [delivery] = await confirm(bob, shop.adjust(100));
    const [{ clientCreatedAt }] = await confirm(bob, shop.count(60, 150));
    await bury();
    const entry = await entryOf(delivery!);
    const changes = [{ zoneId: shop.zoneA, delta: 0, quantity: 60, coveredAt: clientCreatedAt }];
    expect(await previewUndo(entry)).toMatchObject({ forecasts: [{ changes }], isExact: true });
    ann.setOnline(false);
    expect(await previewUndo(entry)).toMatchObject({ forecasts: [{ changes }], isExact: false });

    await undo([entry]);
    await shop.finish(ann.launch());
    expect([ann.view.waiting.length, shop.shown(ann)]).toEqual([1, [60, 0]]);
    await shop.reconnect(ann);
    expect(await shop.booked()).toEqual([60, 0]);
  });

  test('of a count leaves out the late sales that explained it', async () => {
    bob.setOnline(false);
    await shop.save(bob, shop.adjust(-7));
    const [count] = await confirm(ann, shop.count(40, 50));
    await shop.reconnect(bob);
    await shop.sync(ann);
    const changes = [{ delta: 3, quantity: 43, coveredAt: null }];
    const entry = await entryOf(count!);
    ann.setOnline(false);
    expect((await previewUndo(entry)).forecasts).toMatchObject([{ changes }]);
    await shop.reconnect(ann);
    await bury();
    expect((await previewUndo(entry)).forecasts).toMatchObject([{ changes }]);
  });

  test('is known of, once its movement has been read from the server', async () => {
    const [transfer] = await confirm(ann, shop.transfer(20));
    await undo([transfer!]);
    await shop.sync(ann);
    await bury();
    const entry = await entryOf(transfer!);
    expect(ann.view.isUndone(entry.entityId)).toBe(true);
    expect((await previewUndo(entry)).forecasts).toMatchObject([
      { rejection: { code: 'cannot_undo' } },
    ]);
  });
});

test('a waiting sale is offset by a later count whose entry the device does not hold', async () => {
  const { company } = ann.device;
  const moment = { at: new Date(shop.world.scheduler.now()).toISOString() };
  const [{ clientCreatedAt }] = await confirm(bob, shop.count(4, 50));
  await confirm(bob, shop.adjust(-1));
  await bury();
  ann.setOnline(false);
  await shop.finish(
    company.save([shop.adjust(-10), shop.transfer(20)].map(c => ({ ...c, moment }))),
  );
  expect(shop.shown(ann)).toEqual([3, 20]);
  expect(ann.view.level(shop.bolt, shop.zoneA)).toMatchObject({
    countedAt: clientCreatedAt,
    countedQuantity: 4,
    countedBy: bob.state.user!.id,
  });
  await shop.reconnect(ann);
  expect(await shop.booked()).toEqual([3, 20]);
});

describe('an item’s own shelf', () => {
  let goodsIn: string;
  const move = (quantity: number, fromZoneId: string, toZoneId: string) =>
    shop.change('stock.transfer', { itemId: shop.bolt, fromZoneId, toZoneId, quantity });
  const own = (sourceId?: string) =>
    ownShelf(ann.view, ann.view.levelsOfItem(shop.bolt), shop.depot, sourceId)?.zoneId;
  const last = (branchId: string) =>
    lastShelf(ann.view, ann.view.levelsOfItem(shop.bolt), branchId)?.zoneId;

  beforeEach(async () => {
    goodsIn = shop.newId();
    await confirm(
      ann,
      shop.change('zone.create', { id: goodsIn, branchId: shop.depot, name: 'In' }),
    );
  });

  test('outlasts selling out, and is never the zone that goods pass through', async () => {
    await confirm(ann, shop.adjust(-50), shop.adjust(9, { zoneId: goodsIn }));
    await bury();
    ann.setOnline(false);
    expect([own(), own(shop.zoneA)]).toEqual([shop.zoneA, goodsIn]);
    await shop.save(ann, move(9, goodsIn, shop.zoneA));
    expect([own(), own(shop.zoneA)]).toEqual([shop.zoneA, undefined]);
    await shop.save(ann, shop.transfer(9));
    expect([own(), last(shop.depot)]).toEqual([undefined, shop.zoneA]);
  });

  test.each(['waiting', 'confirmed', 'buried'])(
    'comes back when the %s transfer that emptied it is undone',
    async state => {
      await confirm(ann, shop.adjust(9, { zoneId: goodsIn }));
      await bury();
      ann.setOnline(state !== 'waiting');
      const operations = await shop.save(ann, shop.transfer(50));
      await shop.pass(1_000);
      if (state === 'buried') await bury();
      ann.setOnline(false);
      expect(own()).toBe(goodsIn);
      await undo(operations as never[]);
      const shown = [shop.zoneA, shop.zoneB].map(id => ann.view.level(shop.bolt, id));
      expect([own(), last(shop.store)]).toEqual([shop.zoneA, undefined]);
      expect(ann.view.byBranch.runningLow(shop.store).out).toEqual([]);
      await shop.reconnect(ann);
      expect([shop.zoneA, shop.zoneB].map(id => ann.view.level(shop.bolt, id))).toMatchObject(
        shown.map(level => ({ quantity: level!.quantity, emptiedAt: level!.emptiedAt })),
      );
      expect([own(), ann.view.byBranch.runningLow(shop.store).out]).toEqual([shop.zoneA, []]);
    },
  );
});

describe('a tally', () => {
  const counts = (tallyId: string) =>
    [shop.bolt, nut].map(itemId =>
      shop.adjust(0, { itemId, reason: 'counted', count: { quantity: 7 }, tallyId }),
    );
  const lastCount = () => {
    const { countedAt, countedBy } = ann.view.zone(shop.zoneA)!;
    return [countedAt, countedBy];
  };

  test('of counts dates its zone until all its lines are undone', async () => {
    const [, { clientCreatedAt }] = await confirm(bob, ...counts(shop.newId()));
    await confirm(bob, shop.count(6, 7));
    await bury();
    const bobs = [clientCreatedAt, bob.state.user!.id];
    expect(lastCount()).toEqual(bobs);

    ann.setOnline(false);
    const waiting = (await shop.save(ann, ...counts(shop.newId()))) as never[];
    expect(lastCount()[1]).toBe(ann.state.user!.id);
    await undo(waiting);
    expect(lastCount()).toEqual(bobs);
    await shop.reconnect(ann);

    const [first, second] = await confirm(ann, ...counts(shop.newId()));
    for (const [line, by] of [
      [second, ann],
      [first, bob],
    ] as const) {
      await undo([line!]);
      await shop.sync(ann);
      expect(lastCount()[1]).toBe(by.state.user!.id);
    }
    expect(lastCount()).toEqual(bobs);
  });

  test('has its true totals while waiting, and when the device holds only a part', async () => {
    const tallyId = shop.newId();
    ann.setOnline(false);
    const lines = Array.from({ length: 600 }, () => shop.adjust(2, { tallyId }));
    const [first] = await shop.save(ann, ...lines);
    const totals = { id: tallyId, lines: 600, units: 1200, delta: 1200, undoneLines: 0 };
    expect(ann.view.tallyTotals(tallyId)).toEqual(totals);
    await shop.reconnect(ann);
    ann.setOnline(false);
    await shop.finish(ann.launch());
    expect(ann.view.activity({ tallyId })).toHaveLength(500);
    await undo([first as never]);
    expect(ann.view.tallyTotals(tallyId)).toEqual({ ...totals, undoneLines: 1 });
  });
});
