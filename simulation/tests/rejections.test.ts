import type { StockOperation } from '@mbi/domain';
import { type Change, unsentLineOf } from '@mbi/sync';

import type { Phone } from '../world/phone';
import { ANN, badge, BOB, openShop, rejectedIds, type Shop } from './testing/shop';

let shop: Shop;
let ann: Phone;

beforeEach(async () => {
  shop = await openShop();
  ann = await shop.phoneOf(ANN);
  ann.setOnline(false);
});

const meanwhile = (...changes: Change[]) => shop.office.apply(shop.companyId, changes);

test('Retry all sends the one of two that now fits, which the list can mark', async () => {
  const [, small] = await shop.save(ann, shop.adjust(-40), shop.adjust(-10));
  await meanwhile(shop.adjust(-50));
  await shop.reconnect(ann);
  const { rejected } = ann.device.company;
  expect(rejected.fittingIds()).toEqual([]);
  await meanwhile(shop.adjust(15));
  await shop.sync(ann);
  expect(rejected.fittingIds()).toEqual([small!.id]);
  await shop.finish(rejected.retryAll());
  await shop.sync(ann);
  expect([await shop.booked(), badge(ann)]).toEqual([[5, 0], '1 rejected']);
});

test('an undo whose change stays rejected is not said to fit', async () => {
  const sale = (await shop.save(ann, shop.adjust(-40))) as StockOperation[];
  await shop.finish(ann.device.company.undo(sale));
  await meanwhile(shop.adjust(-50));
  await shop.reconnect(ann);
  const { rejected } = ann.device.company;
  expect([rejectedIds(ann).length, rejected.fittingIds()]).toEqual([2, []]);
  await shop.finish(rejected.discard([sale[0]!.id]));
  expect(rejected.fittingIds()).toEqual([]);
});

test('a count is not said to fit under a later one that no longer stands', async () => {
  await shop.pass(60_000);
  await shop.save(ann, shop.count(2, 50));
  await shop.pass(60_000);
  await meanwhile(shop.adjust(10));
  shop.host.clockErrorMs = 600_000;
  const bob = await shop.phoneOf(BOB);
  await shop.save(bob, shop.count(4, 60));
  await shop.sync(bob);
  shop.host.clockErrorMs = 0;
  await shop.reconnect(ann);
  expect(ann.view.rejected[0]!.rejection!.reason).toBe('You counted 2, but 46 have left since');
  expect(ann.device.company.rejected.fittingIds()).toEqual([]);
});

test('Undo of a transfer tally with a rejected line takes back the applied lines', async () => {
  const nut = shop.newId();
  await meanwhile(
    shop.change('item.create', { id: nut, name: 'Nut' }),
    shop.adjust(9, { itemId: nut }),
  );
  await shop.reconnect(ann);
  ann.setOnline(false);
  await shop.begin(ann, 'move', { destinationId: shop.zoneB });
  await shop.scan(ann, 20);
  await shop.scan(ann, 9, nut);
  const tally = ann.view.tally!;
  const saved = await shop.saveTally(ann);
  await meanwhile(shop.adjust(-1, { itemId: nut }));
  await shop.reconnect(ann);
  expect([await shop.booked(), badge(ann)]).toEqual([[30, 20], '1 rejected']);
  await shop.finish(
    ann.device.company.tally.undo(tally, (saved as { operations: StockOperation[] }).operations),
  );
  await shop.sync(ann);
  expect([await shop.booked(), badge(ann)]).toEqual([[50, 0], 'Synced']);
  expect(ann.view.tally!.lines).toMatchObject([{ quantity: 20 }, { quantity: 9 }]);
});

describe('a delivery into a zone that was deleted meanwhile', () => {
  const deleteZoneB = async () => {
    await meanwhile(shop.change('zone.delete', { id: shop.zoneB }));
    await shop.reconnect(ann);
  };

  test('is retried into another zone', async () => {
    const [{ id }] = (await shop.save(ann, shop.adjust(12, { zoneId: shop.zoneB }))) as [
      StockOperation,
    ];
    await deleteZoneB();
    const replace = { [shop.zoneB]: shop.zoneA };
    await shop.finish(ann.device.company.rejected.retry([id], { [id]: { replace } }));
    await shop.sync(ann);
    expect([await shop.booked(), badge(ann)]).toEqual([[62, 0], 'Synced']);
  });

  test('keeps its scans while it is a tally, and takes another zone', async () => {
    const { tally } = ann.device.company;
    await shop.begin(ann, 'receive', { placeId: shop.zoneB });
    await shop.scan(ann, 12);
    await deleteZoneB();
    expect(tally.review(ann.view.tally!)).toMatchObject({ missing: 'place', canSave: false });
    await shop.finish(tally.change({ placeId: shop.zoneA }));
    await shop.saveTally(ann);
    await shop.sync(ann);
    expect(await shop.booked()).toEqual([62, 0]);
  });
});

test('the loser of two items with one barcode gives its units and scans to the other', async () => {
  const [twin, barcode] = [shop.newId(), '4006381333931'];
  await shop.save(
    ann,
    shop.change('item.create', { id: twin, name: 'Bolt', barcode }),
    shop.adjust(4, { itemId: twin }),
  );
  await shop.begin(ann, 'receive');
  await shop.scan(ann, 2, twin);
  await shop.scan(ann, 1);
  await meanwhile(shop.change('item.update', { id: shop.bolt, changes: { barcode } }));
  await shop.reconnect(ann);
  const [group] = ann.view.rejectedGroups();
  expect(ann.device.company.rejected.existingIdFor(group!)).toBe(shop.bolt);
  await shop.finish(ann.device.company.rejected.giveToExisting(group!));
  await shop.sync(ann);
  expect([await shop.booked(), badge(ann)]).toEqual([[54, 0], 'Synced']);
  expect(ann.view.tally!.lines).toMatchObject([{ itemId: shop.bolt, quantity: 3 }]);
});

test('the loser of two zones with one name gives its units to the other', async () => {
  const [mine, theirs] = [shop.newId(), shop.newId()];
  const create = (id: string) =>
    shop.change('zone.create', { id, branchId: shop.depot, name: 'C' });
  await shop.save(ann, create(mine), shop.adjust(4, { zoneId: mine }));
  await meanwhile(create(theirs));
  await shop.reconnect(ann);
  await shop.finish(ann.device.company.rejected.giveToExisting(ann.view.rejectedGroups()[0]!));
  await shop.sync(ann);
  expect([ann.view.quantity(shop.bolt, theirs), badge(ann)]).toEqual([4, 'Synced']);
});

test('a rejected removal with the reason Other shows its sign, note and time', async () => {
  const [removal] = await shop.save(ann, shop.adjust(-3, { reason: 'other', note: 'Samples' }));
  await meanwhile(shop.adjust(-50));
  await shop.reconnect(ann);
  expect(unsentLineOf(ann.view.rejected[0]!)).toMatchObject({
    title: 'Adjust −3 Bolt M6',
    note: 'Samples',
    at: removal!.clientCreatedAt,
  });
});
