import {
  adjust,
  controls,
  eventually,
  field,
  northGoods,
  openItem,
  openTab,
  phoneOf,
  save,
  see,
  seeNo,
  seeRow,
  seeTotal,
  tap,
} from '../testing';

const received = (itemId: string, delta: number) => ({ itemId, delta, reason: 'received' });
const counted = (quantity: number) => ({ delta: 0, reason: 'counted', count: { quantity } });

async function withNuts() {
  const goods = await northGoods();
  return { ...goods, nut: await goods.company.create('item', { name: 'Nut M6' }) };
}

test('a tally is one row, which opens to its lines and is reversed whole, offline too', async () => {
  const { company, owner, tally, bolt, nut, zoneA, zoneB } = await withNuts();
  await tally([received(bolt, 10), received(nut, 1395)]);
  await tally([bolt, nut].map(itemId => ({ itemId, toZoneId: zoneB, quantity: 5 })));
  const phone = await phoneOf(owner);
  phone.goOffline();
  await openTab('Activity');
  await seeRow('Received 2 items', /you · Depot, A 3·2$/, '+1,405');
  await seeRow('Moved 2 items', /you · Depot → Shop$/, '10');
  expect(controls(/Nut M6/)).toHaveLength(1);

  await tap('Moved 2 items');
  await seeRow('Nut M6', 'A 3·2 → B', '5');
  await tap('Reverse all');
  await see(/changes the stock of 2 items: −10 in Shop and \+10 in Depot/);
  await tap('Reverse 2 lines');
  await see('Reversed by ann');
  await seeNo('Reverse all');
  await phone.back();
  await seeRow('Undid moving 2 items', /Shop → Depot/, '10');
  await seeRow('Moved 2 items', /reversed$/);

  phone.goOnline();
  await see('Synced');
  expect(controls(/Undid/)).toHaveLength(1);
  expect([await company.quantity(nut, zoneA), await company.quantity(bolt, zoneB)]).toEqual([
    1395, 0,
  ]);
});

test('a tally of one line, and a log filtered by item, show ordinary rows', async () => {
  const { owner, tally, bolt, nut } = await withNuts();
  await tally([received(bolt, 10), received(nut, 7)]);
  await tally([{ delta: -4, reason: 'sold' }]);
  await phoneOf(owner);
  await openTab('Activity');
  await seeRow('Bolt M6', /Sold/, '−4');
  await tap('Item', 'Nut M6');
  await seeRow('Nut M6', /Received/, '+7');
  await seeNo('Received 2 items');
  await tap('+7', 'The whole tally');
  await seeRow('Bolt M6', '+10');
});

test('a line whose stock is gone is named, and the others are reversed', async () => {
  const goods = await withNuts();
  const { company, bolt, nut, zoneA } = goods;
  await goods.tally([received(bolt, 10), received(nut, 7)]);
  await goods.adjust(-1, nut);
  await phoneOf(goods.owner);
  await openTab('Activity');
  await tap('Received 2 items', 'Reverse all');
  await see(/1 line cannot be reversed. Nut M6: Only 6 available/);
  await tap('Reverse 1 line');
  await see(/1 line reversed$/);
  await eventually(async () => expect(await company.quantity(bolt, zoneA)).toBe(50));
  expect(await company.quantity(nut, zoneA)).toBe(6);
});

test('a tally longer than the device’s log needs the server for the rest of its lines', async () => {
  const { company, owner, tally, bolt, zoneA } = await northGoods();
  await tally(Array.from({ length: 520 }, () => received(bolt, 1)));
  const phone = await phoneOf(owner);
  phone.goOffline();
  await openTab('Activity');
  await see('Older entries need a connection');
  await tap('+520');
  await seeRow(/units/, '+520');
  await seeNo('Reverse all');
  phone.goOnline();
  await tap('Reverse all', 'Reverse 520 lines');
  await eventually(async () => expect(await company.quantity(bolt, zoneA)).toBe(50));
});

test.each(['online', 'offline'])(
  'reversing a sale that a count has covered promises no change, and offers a new movement (%s)',
  async network => {
    const goods = await northGoods();
    await goods.adjust(-10);
    await goods.tally([counted(38)]);
    const phone = await phoneOf(goods.owner);
    if (network === 'offline') phone.goOffline();
    await openItem('Bolt M6');
    await tap('Sold', 'Reverse');
    await see(/stays at 38, because it was counted later/);
    await tap('Record a new movement');
    await eventually(() => expect(field('Quantity').props.value).toBe('10'));
    await save();
    await phone.back();
    await seeTotal(48);

    await tap('Sold', 'Reverse', 'Reverse adjustment');
    await see('Reversed by ann');
    await phone.back();
    await seeTotal(48);
  },
);

test('a sale of an archived item is undone', async () => {
  const { company, owner, bolt, zoneA } = await northGoods();
  await phoneOf(owner);
  await openItem('Bolt M6');
  await company.apply([company.op('item.archive', { id: bolt })]);
  await see('Archived');
  await adjust('Sold', 40);
  await eventually(async () => expect(await company.quantity(bolt, zoneA)).toBe(10));
  await tap('Undo');
  await seeTotal(50);
  await seeRow('Sold', /reversed by you/);
  await eventually(async () => expect(await company.quantity(bolt, zoneA)).toBe(50));
});

test('the offer to undo names the item, and goes when its change is rejected', async () => {
  const goods = await northGoods();
  const phone = await phoneOf(goods.owner);
  await goods.adjust(-1);
  await openItem('Bolt M6');
  await seeTotal(49);
  phone.goOffline();
  await goods.adjust(-30);
  await adjust('Sold', 40);
  await see(/^Sold 40 Bolt M6 from/, 'Undo');
  phone.goOnline();
  await see('1 rejected');
  expect(controls('Undo')).toEqual([]);
});

test('a deleted branch is still in the filter', async () => {
  const { company, owner, shop } = await northGoods();
  await company.apply([company.op('branch.delete', { id: shop })]);
  await phoneOf(owner);
  await openTab('Activity');
  await tap('Branch', 'Shop (deleted)');
  await seeRow('Shop', /Deleted branch/);
  await seeNo('Bolt M6');
});
