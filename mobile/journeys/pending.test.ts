// Whatever sync cannot settle by itself is told to the user, with a way forward.
import {
  adjust,
  BOLT_BARCODE,
  eventually,
  fill,
  northGoods,
  openItem,
  openTabHome,
  openZone,
  phoneOf,
  save,
  see,
  seeNo,
  seeRow,
  serverWithCodes,
  tap,
  TAPE_BARCODE,
  ZONE_A,
} from '../testing';

const expectQuantity = (company, itemId: string, zoneId: string, quantity: number) =>
  eventually(async () => expect(await company.quantity(itemId, zoneId)).toBe(quantity));

test('Retry all sends what fits, and the rest keeps its sign and note', async () => {
  const goods = await northGoods();
  const phone = await phoneOf(goods.owner);
  phone.goOffline();
  await openItem('Bolt M6');
  await adjust('Sold', 10);
  await tap('Adjust', 'Other', 'Remove');
  await fill({ Quantity: 30, Note: 'Samples' });
  await save();
  await goods.adjust(-50);
  phone.goOnline();
  await see('2 changes were rejected');
  await tap('Review');

  await goods.adjust(12);
  await tap('2 rejected');
  await see(/^Fits now/);
  await tap('Retry all');
  await see('Retrying 1 change · 1 still rejected', /−30 Bolt M6/, /“Samples”/);
  await expectQuantity(goods.company, goods.bolt, goods.zoneA, 2);
});

test('a delivery into a deleted zone is one row, and goes to another zone whole', async () => {
  const { company, owner, bolt, zoneA, zoneB } = await northGoods();
  const tape = await company.create('item', { name: 'Packing tape', barcode: TAPE_BARCODE });
  const phone = await phoneOf(owner);
  phone.goOffline();
  await openZone('Shop', 'B');
  await tap('Receive');
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await phone.pressKeys(`${TAPE_BARCODE}\n`);
  await tap('Review 2', 'Receive 2 units');
  await openTabHome('Branches');
  await tap('Offline · 2 pending');
  await seeRow('Received 2 items');
  await company.apply([company.op('zone.delete', { id: zoneB })]);
  phone.goOnline();

  await tap(/2 of 2 lines rejected/, 'Choose another zone', ZONE_A);
  await see('No line is rejected');
  await expectQuantity(company, bolt, zoneA, 51);
  await expectQuantity(company, tape, zoneA, 1);
});

test('one tap gives a duplicate item’s stock to the existing one, and a lost edit is told', async () => {
  const { company, owner, bolt, zoneA } = await northGoods();
  const phone = await phoneOf(owner);
  phone.goOffline();
  await openItem('Bolt M6');
  await tap('Edit');
  await fill({ Name: 'Bolt M8' });
  await save();
  await openTabHome('Items');
  await tap('Add item');
  await fill({ Name: 'Tape', Barcode: TAPE_BARCODE });
  await save();
  await openItem('Tape');
  await tap('Adjust', 'Received');
  await fill({ Quantity: 4 });
  await tap('Choose a zone', ZONE_A);
  await save();
  const tape = await company.create('item', { name: 'Packing tape', barcode: TAPE_BARCODE });
  const edit = { id: bolt, changes: { name: 'Bolt M10' }, updatedAt: new Date().toISOString() };
  await company.apply([company.op('item.update', edit)]);
  phone.goOnline();

  await tap('Review', 'Use existing item');
  await expectQuantity(company, tape, zoneA, 4);
  await see('1 notice');
  await tap(/^Dismiss “/);
  await see('Nothing pending');
});

test('a notice to count again leads to that count, which clears it', async () => {
  const { company, bolt, zoneA } = await northGoods();
  const phone = await phoneOf(await company.addMember('staff'));
  phone.goOffline();
  await openZone('Depot', ZONE_A);
  await tap('Receive');
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await see('Review 1');
  const count = { delta: 1, reason: 'counted', count: { quantity: 51 } };
  await company.apply([company.op('stock.adjust', { itemId: bolt, zoneId: zoneA, ...count })]);
  await phone.scan(BOLT_BARCODE);
  await tap('Review 1', 'Receive 2 units');
  phone.goOnline();
  await see('Count Bolt M6 again');

  await phone.restart();
  await tap('Dismiss', '1 notice', /^Count Bolt M6 again/);
  await fill({ Quantity: 52 });
  await save();
  await see('Nothing pending');
  await expectQuantity(company, bolt, zoneA, 52);
});

test('a tally outlasts a change of role and a removal, as a list to pass on', async () => {
  const { company, owner } = await northGoods();
  const staff = await company.addMember('staff');
  const phone = await phoneOf(staff);
  await openZone('Depot', ZONE_A);
  await tap('Receive');
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await see('Review 1');
  phone.goOffline();
  await owner.call('PATCH', staff.memberPath, { role: 'viewer' });
  phone.goOnline();
  await see('Not for your role');
  await phone.back();
  await see(/^Your role is now/);
  await tap('Review');
  await see('Scans that were not saved', 'Scanned 1 Bolt M6', '1 not saved');

  phone.goOffline();
  await owner.call('DELETE', staff.memberPath);
  phone.goOnline();
  await see('No longer a member', 'Scanned 1 Bolt M6');
  await tap('Discard all', 'Discard');
  await see('Companies');
  await seeNo('North Goods');
});

test('a server with other data erases nothing, until the user agrees', async () => {
  const { owner } = await northGoods();
  const phone = await phoneOf(owner);
  phone.goOffline();
  await openItem('Bolt M6');
  await adjust('Sold', 5);
  phone.hardware.serverUrl = serverWithCodes.url;
  await phone.restart();
  phone.goOnline();
  await tap('Continue');
  await see('Code');
  await fill({ Code: await serverWithCodes.signInCode(owner.email) });
  await tap('Continue');
  await see('The server has other data');

  await tap('Review', 'Erase this device’s copy', 'Cancel');
  await see('Sell 5 Bolt M6');
  await tap('Erase this device’s copy', 'Erase');
  await see('Welcome');
});
