// Each job is done offline, across a restart, while a colleague takes some of the same stock.
import { device } from '@/platform/device';

import {
  BOLT_BARCODE,
  controls,
  emptyCompany,
  eventually,
  fill,
  northGoods,
  openTab,
  openZone,
  phoneOf,
  save,
  see,
  seeNo,
  seeRow,
  tap,
  TAPE_BARCODE,
  ZONE_A,
} from '../testing';

const CASE_CODE = '14006381333938';

/** North Goods with a Goods in, a Till in Shop, and 9 of Packing tape beside the 50 bolts. */
async function shop() {
  const goods = await northGoods();
  const { company, depot, bolt, zoneA, zoneB } = goods;
  const goodsIn = await company.create('zone', { branchId: depot, name: 'Goods in' });
  const till = await company.create('zone', { branchId: goods.shop, name: 'Till' });
  const tape = await company.create('item', { name: 'Packing tape', barcode: TAPE_BARCODE });
  await goods.adjust(9, tape, zoneA);
  await goods.adjust(1, bolt, zoneB);
  const expectBook = (...levels: [itemId: string, zoneId: string, quantity: number][]) =>
    eventually(async () => {
      const held = levels.map(([itemId, zoneId]) => company.quantity(itemId, zoneId));
      expect(await Promise.all(held)).toEqual(levels.map(level => level[2]));
    });
  return { ...goods, goodsIn, till, tape, expectBook };
}

async function offlinePhoneOf(user: { email: string }) {
  const phone = await phoneOf(user);
  phone.goOffline();
  return phone;
}

test('Receive, by staff who say what a case’s code stands for', async () => {
  const { company, bolt, tape, zoneA, adjust, expectBook } = await shop();
  const phone = await offlinePhoneOf(await company.addMember('staff'));
  await openZone('Depot', ZONE_A);
  await tap('Receive');
  await phone.scan(CASE_CODE);
  await tap('1 code set aside', 'Say which item it is', 'Bolt M6');
  await fill({ 'How many in this pack?': 12 });
  await seeNo('Keep this code for good');
  await save();

  await phone.restart();
  await tap('Receive', 'Scan');
  await phone.pressKeys(`${CASE_CODE}\n`);
  await seeRow('Bolt M6', '2 cases of 12');
  await phone.scan(TAPE_BARCODE);
  await adjust(-5);
  await tap('Review 2', 'Receive 25 units');
  phone.goOnline();
  await expectBook([bolt, zoneA, 69], [tape, zoneA, 10]);
  expect(phone.hardware.sounds).toEqual(['bad', 'good', 'good']);
});

test('Move to a shop, where one line has no shelf yet', async () => {
  const { owner, bolt, tape, zoneA, zoneB, till, adjust, expectBook } = await shop();
  const phone = await offlinePhoneOf(owner);
  await tap('Depot', 'Move', 'Shop');
  await phone.scan(BOLT_BARCODE);
  await seeRow('Bolt M6', '1');

  await phone.restart();
  await tap('Move');
  await see('1 item · 1 unit');
  await phone.pressKeys(`${TAPE_BARCODE}\n`);
  await tap('Choose a shelf', 'Till', 'Move 2 units');
  await adjust(-50);
  phone.goOnline();
  await see('1 rejected');
  await expectBook([bolt, zoneA, 0], [bolt, zoneB, 1], [tape, till, 1]);
});

test('Put away, when the colleague’s sale is heard of in time', async () => {
  const { owner, bolt, tape, zoneA, goodsIn, adjust, expectBook } = await shop();
  await adjust(24, bolt, goodsIn);
  await adjust(6, tape, goodsIn);
  const phone = await offlinePhoneOf(owner);
  await openZone('Depot', 'Goods in');
  await tap('Move', 'Put away', 'Picked Packing tape');
  await see('1 of 2 picked · 24 units');

  await phone.restart();
  await tap('Put away');
  await adjust(-4, bolt, goodsIn);
  phone.goOnline();
  await see(/Only 20 available/);
  await tap('Take only what is available', 'Move 20 units');
  await expectBook([bolt, zoneA, 70], [bolt, goodsIn, 0], [tape, goodsIn, 6]);
});

test('Refill, by scan and by tick', async () => {
  const { company, owner, shop: branchId, bolt, zoneA, zoneB, adjust, expectBook } = await shop();
  await company.apply([company.op('item.setMinimum', { id: bolt, branchId, minimum: 6 })]);
  const phone = await offlinePhoneOf(owner);
  await tap('Shop', 'Running low', 'Refill', 'Scan');
  await see(/^Next · A 3·2/);
  await phone.scan(BOLT_BARCODE);
  await seeRow('Bolt M6', '1 of 11');

  await phone.restart();
  await tap('Refill', 'Picked Bolt M6', 'Move 11 units');
  await adjust(-30);
  phone.goOnline();
  await expectBook([bolt, zoneA, 9], [bolt, zoneB, 12]);
});

test('Count, from a branch and on to its next shelf', async () => {
  const { owner, bolt, tape, zoneA, goodsIn, adjust, expectBook } = await shop();
  await adjust(3, tape, goodsIn);
  const phone = await offlinePhoneOf(owner);
  await tap('Depot', 'Count');
  await phone.scan(BOLT_BARCODE);
  await tap('Bolt M6');
  await fill({ Quantity: 48 });
  await save('Set');
  await adjust(-3);

  await phone.restart();
  await tap('Count', 'Set the rest to 0', 'Keep the rest');
  await seeRow('Packing tape', 'Book 9');
  await tap('Set the rest to 0');
  await seeRow('Packing tape', /9 missing/);
  await tap('Save count');
  await see('Goods in', 'Count in');
  // An empty shelf needs no scan.
  await tap('Review', 'Set the rest to 0', 'Save count');
  phone.goOnline();
  await expectBook([bolt, zoneA, 45], [tape, zoneA, 0], [tape, goodsIn, 0]);
});

test('a count adds to a colleague’s count of the same shelf', async () => {
  const { company, owner, bolt, zoneA, expectBook } = await shop();
  const count = {
    itemId: bolt,
    zoneId: zoneA,
    delta: -20,
    reason: 'counted',
    count: { quantity: 30 },
  };
  await company.apply([company.op('stock.adjust', count)], await company.addMember('staff'));
  const phone = await phoneOf(owner);
  await openZone('Depot', ZONE_A);
  await tap('Count');
  await phone.scan(BOLT_BARCODE);
  await see(/counted 30/);
  await tap('Review 1', 'Add to the count of 30', 'Save count');
  await expectBook([bolt, zoneA, 31]);
});

test('Remove, on the Scan tab of a company that is never asked where', async () => {
  const company = await emptyCompany();
  const branchId = await company.create('branch', { name: 'Shop', kind: 'store' });
  const zoneId = await company.create('zone', { branchId, name: 'Floor' });
  const itemId = await company.create('item', { name: 'Bolt M6', barcode: BOLT_BARCODE });
  const adjust = (delta: number) =>
    company.apply([company.op('stock.adjust', { itemId, zoneId, delta, reason: 'other' })]);
  await adjust(5);
  const phone = await offlinePhoneOf(company.owner);
  await openTab('Scan');
  await tap('Remove');
  expect(controls('Move')).toEqual([]);
  await see('Find item');
  await phone.scan(BOLT_BARCODE);
  await seeRow('Bolt M6', '1');

  await phone.restart();
  await tap('Remove', 'Sold');
  await seeNo('From');
  await tap('Sell 1 unit');
  await adjust(-2);
  phone.goOnline();
  await eventually(async () => expect(await company.quantity(itemId, zoneId)).toBe(2));
});

test('a tally that an earlier release left with no purpose asks for one', async () => {
  const { owner, bolt, zoneA, expectBook } = await shop();
  const phone = await phoneOf(owner);
  const { tally } = device.company;
  await tally.start({ purpose: 'receive', placeId: zoneA });
  await tally.scan(BOLT_BARCODE);
  await tally.change({ purpose: null });
  await phone.restart();
  await tap('Tally');
  await see('Choose a purpose', 'Bolt M6');
  await tap('Count', 'Save count');
  await expectBook([bolt, zoneA, 1]);
});

test('a viewer is offered no job', async () => {
  await phoneOf(await (await northGoods()).company.addMember('viewer'));
  await tap('Depot');
  await see(ZONE_A);
  await seeNo('Receive');
  await openTab('Scan');
  await see('Point at a barcode');
  await seeNo('Receive');
});
