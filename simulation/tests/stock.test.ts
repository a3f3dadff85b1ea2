import { usualZoneId } from '@mbi/sync';

import type { Phone } from '../world/phone';
import { ANN, badge, BOB, openShop, rejectedIds, type Shop, watch } from './testing/shop';

let shop: Shop;
let ann: Phone;
let bob: Phone;

beforeEach(async () => {
  shop = await openShop();
  ann = await shop.phoneOf(ANN);
  bob = await shop.phoneOf(BOB);
});

test('Save tapped twice on a transfer of 20 from 50 gives 30 and 20, and one entry', async () => {
  const changes = [shop.transfer(20)];
  const { company } = ann.device;
  await shop.finish(Promise.all([company.save(changes), company.save(changes)]));
  await shop.sync(ann);
  await shop.finish(company.save(changes));
  expect(shop.shown(ann)).toEqual([30, 20]);
  expect(await shop.booked()).toEqual([30, 20]);
  expect(ann.view.activity({ type: 'transfer' })).toHaveLength(1);
});

test('two offline devices take the same units: one is rejected, and its value reverts', async () => {
  ann.setOnline(false);
  await shop.save(ann, shop.transfer(40));
  expect(ann.view.isLevelPending(shop.bolt, shop.zoneB)).toBe(true);
  await shop.save(bob, shop.adjust(-25));
  await shop.sync(bob);
  await shop.reconnect(ann);
  expect(shop.shown(ann)).toEqual([25, 0]);
  expect(badge(ann)).toBe('1 rejected');
  expect(ann.view.rejected).toMatchObject([
    { description: { title: 'Transfer 40 Bolt M6' }, rejection: { reason: 'Only 25 available' } },
  ]);
});

test('two devices each take 1 ten times from 10: ten are applied and ten rejected', async () => {
  await shop.save(ann, shop.adjust(-40));
  await shop.pass(1_000);
  for (const phone of [ann, bob]) {
    phone.setOnline(false);
    await shop.save(phone, ...Array.from({ length: 10 }, () => shop.adjust(-1)));
  }
  for (const phone of [ann, bob]) phone.setOnline(true);
  await shop.pass(1_000);
  expect(await shop.booked()).toEqual([0, 0]);
  expect(ann.view.rejected.length + bob.view.rejected.length).toBe(10);
});

describe('counts against a book of 50', () => {
  beforeEach(() => [ann, bob].forEach(phone => phone.setOnline(false)));

  test('two offline devices both count 48', async () => {
    await shop.save(ann, shop.count(48, 50));
    await shop.save(bob, shop.count(48, 50));
    await shop.reconnect(ann);
    await shop.reconnect(bob);
    expect(shop.shown(bob)).toEqual([48, 0]);
    expect(badge(bob)).toBe('Synced');
  });

  test('one counts 48 offline, and another then sells 5', async () => {
    await shop.save(ann, shop.count(48, 50));
    await shop.save(bob, shop.adjust(-5));
    await shop.reconnect(bob);
    await shop.reconnect(ann);
    expect(shop.shown(ann)).toEqual([43, 0]);
  });

  test.each(['sale', 'count'])(
    '10 are sold, then 40 counted; the %s arrives first',
    async first => {
      await shop.save(bob, shop.adjust(-10));
      await shop.save(ann, shop.count(40, 50));
      for (const phone of first === 'sale' ? [bob, ann] : [ann, bob]) await shop.reconnect(phone);
      expect(await shop.booked()).toEqual([40, 0]);
    },
  );

  test('10 are sold, then 38 counted: nothing is rejected', async () => {
    await shop.save(bob, shop.adjust(-10));
    await shop.save(ann, shop.count(38, 50));
    await shop.reconnect(bob);
    await shop.reconnect(ann);
    expect(await shop.booked()).toEqual([38, 0]);
    expect(badge(ann)).toBe('Synced');
  });
});

test('Undo of a waiting transfer brings the units back, once', async () => {
  ann.setOnline(false);
  const operations = (await shop.save(ann, shop.transfer(20))) as never[];
  const shown = watch(ann, shop.shown);
  await shop.finish(ann.device.company.undo(operations));
  expect(await shop.finish(ann.device.company.undo(operations))).toMatchObject({ saved: false });
  await shop.reconnect(ann);
  expect(shown).toEqual([
    [30, 20],
    [50, 0],
  ]);
  expect(ann.view.activity({ type: 'transfer' })).toHaveLength(2);
});

test('stock behind a refused item is listed under it, and they are retried together', async () => {
  const [nut, barcode] = [shop.newId(), '4006381333931'];
  ann.setOnline(false);
  const queued = await shop.save(
    ann,
    shop.change('item.create', { id: nut, name: 'Nut', barcode }),
    shop.adjust(7, { itemId: nut }),
    shop.adjust(-1),
  );
  await shop.save(bob, shop.change('item.update', { id: shop.bolt, changes: { barcode } }));
  await shop.sync(bob);
  await shop.reconnect(ann);
  expect(await shop.booked()).toEqual([49, 0]);
  expect(ann.view.rejectedGroups()).toMatchObject([
    { cause: { rejection: { reason: 'Used by Bolt M6' } }, dependents: [{ operation: queued[1] }] },
  ]);

  const correction = { [queued[0]!.id]: { fields: { barcode: null } } };
  await shop.finish(ann.device.company.rejected.retry(rejectedIds(ann), correction));
  const newIds = ann.view.waiting.map(({ operation }) => operation.id);
  expect(new Set([...newIds, ...queued.map(({ id }) => id)]).size).toBe(5);
  await shop.pass(1_000);
  expect(bob.view.quantity(nut, shop.zoneA)).toBe(7);
  expect(badge(ann)).toBe('Synced');
});

test('only a rejected change can be discarded', async () => {
  ann.setOnline(false);
  const [sale] = await shop.save(ann, shop.adjust(-50));
  await shop.finish(ann.device.company.rejected.discard([sale!.id]));
  expect(ann.view.waiting).toHaveLength(1);
  await shop.office.apply(shop.companyId, [shop.adjust(-1)]);
  await shop.reconnect(ann);
  await shop.finish(ann.device.company.rejected.discard([sale!.id]));
  expect(badge(ann)).toBe('Synced');
});

test('the usual zone is in the branch where the device last worked, and has held the item', async () => {
  expect(usualZoneId(ann.view, shop.bolt)).toBe(shop.zoneA);
  await shop.save(ann, shop.adjust(1, { zoneId: shop.zoneB }));
  expect(usualZoneId(ann.view, shop.bolt)).toBe(shop.zoneB);
  expect(usualZoneId(ann.view, shop.bolt, shop.depot)).toBe(shop.zoneA);

  const nut = shop.newId();
  await shop.save(ann, shop.change('item.create', { id: nut, name: 'Nut' }));
  await shop.office.apply(shop.companyId, [
    shop.change('zone.create', { id: shop.newId(), branchId: shop.store, name: 'C' }),
  ]);
  await shop.sync(ann);
  await shop.sync(bob);
  expect(usualZoneId(ann.view, nut)).toBeUndefined();
  expect(usualZoneId(bob.view, nut)).toBeUndefined();
});
