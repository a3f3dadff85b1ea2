import { LAST_OWNER_MESSAGE } from '@mbi/domain';

import {
  adjust,
  BOLT_BARCODE,
  control,
  controls,
  emailOf,
  emptyCompany,
  eventually,
  fill,
  fillTransfer,
  newPhone,
  northGoods,
  openItem,
  openTab,
  openTabHome,
  openZone,
  phoneOf,
  save,
  see,
  seeNo,
  seeRow,
  seeTotal,
  serverWithCodes,
  submit,
  tap,
  UNKNOWN_BARCODE,
  ZONE_A,
} from '../testing';

test('1: a new user creates "North Goods" and lands on an empty Home as its owner', async () => {
  const phone = await newPhone({ serverUrl: serverWithCodes.url });
  const email = emailOf('ann');
  await phone.signIn(email);
  await see('Enter your code');
  await fill({ Code: await serverWithCodes.signInCode(email) });
  await tap('Continue');
  await fill({ Name: 'Ann' });
  await tap('Continue');
  await see('Create a company, or ask for an invite.');

  await tap('New company');
  await fill({ Name: 'North Goods' });
  await tap(/^(Save|Create)$/);
  await see('No branches yet', 'Synced');
  await seeRow('North Goods', 'Owner');
});

test('2: the owner adds Depot, zone A and Bolt M6, whose detail shows quantity 0', async () => {
  await phoneOf((await emptyCompany()).owner);
  await tap('Add branch');
  await fill({ Name: 'Depot' });
  await save();
  await tap('Depot', 'Add zone');
  await fill({ Name: 'A', Aisle: 3, Shelf: 2 });
  await save();
  await seeRow(ZONE_A, '0');

  await openTab('Items');
  await see('No items yet');
  await tap('Add item');
  await fill({ Name: 'Bolt M6', Barcode: BOLT_BARCODE });
  await save();
  await see('Bolt M6', new RegExp(BOLT_BARCODE));
  await seeTotal(0);
});

test('3: +50 received shows in the zone, and as one adjustment by this user', async () => {
  const company = await emptyCompany();
  const branchId = await company.create('branch', { name: 'Depot', kind: 'warehouse' });
  const zoneA = await company.create('zone', { branchId, name: 'A', aisle: '3', shelf: '2' });
  const bolt = await company.create('item', { name: 'Bolt M6' });
  await phoneOf(company.owner);
  await openItem('Bolt M6');
  await adjust('Received', 50);

  await openZone('Depot', ZONE_A);
  await seeRow('Bolt M6', '50');
  await openTab('Activity');
  await see('Synced');
  await seeRow(/you · Received/, '+50');
  expect(controls(/Received/)).toHaveLength(1);
  expect(await company.quantity(bolt, zoneA)).toBe(50);
});

test('4: an item with barcode 4006381333932 is blocked with "Invalid barcode"', async () => {
  await phoneOf((await northGoods()).owner);
  await openTab('Items');
  await tap('Add item');
  await fill({ Name: 'Nut M6', Barcode: '4006381333932' });
  await tap('Save');
  await see(/Invalid barcode/);

  await tap('Cancel', 'Discard');
  await see('Bolt M6');
  await seeNo('Nut M6');
});

test('5: 20 of 50 move from A to B in Shop, as one transfer entry', async () => {
  const { company, owner, bolt, zoneA, zoneB } = await northGoods();
  await phoneOf(owner);
  await openItem('Bolt M6');
  await fillTransfer(20);
  await save();
  await seeRow(ZONE_A, '30');
  await seeRow('B', '20');

  await openTab('Activity');
  await see('Synced');
  await eventually(() => expect(controls(/Transfer/)).toHaveLength(1));
  expect([await company.quantity(bolt, zoneA), await company.quantity(bolt, zoneB)]).toEqual([
    30, 20,
  ]);
});

test('6: a transfer of 31 from 30 has Save disabled, and says 30 available', async () => {
  const goods = await northGoods();
  await goods.adjust(-20);
  await phoneOf(goods.owner);
  await openItem('Bolt M6');
  await fillTransfer(31);
  await see(/30 available/);
  expect(control('Save')).toBeDisabled();
  await fill({ Quantity: 30 });
  expect(control('Save')).toBeEnabled();
});

test('7: −5 made in airplane mode is 1 pending, and then reaches a second device', async () => {
  const goods = await northGoods();
  await goods.adjust(-20);
  const second = await phoneOf(goods.owner);
  const first = await phoneOf(goods.owner);
  await openItem('Bolt M6');
  first.goOffline();
  await adjust('Sold', 5);
  await see(/1 pending/);
  await seeTotal(25);
  expect(await goods.company.quantity(goods.bolt, goods.zoneA)).toBe(30);

  first.goOnline();
  await seeNo(/1 pending/);
  await second.open();
  await openItem('Bolt M6');
  await seeTotal(25);
  // A device that is open hears of a change over its socket.
  await goods.adjust(-1);
  await seeTotal(24);
});

test('8: of two offline transfers of the same 25, one is applied and one is rejected', async () => {
  const goods = await northGoods();
  const { company, owner, bolt, zoneB } = goods;
  await goods.adjust(-25);
  const zoneC = await company.create('zone', { branchId: goods.shop, name: 'C' });
  const phones = [];
  for (const zone of ['B', 'C']) {
    const phone = await phoneOf(owner);
    phone.goOffline();
    await openItem('Bolt M6');
    await fillTransfer(25, zone);
    await save();
    await seeRow(zone, '25');
    phones.push(phone);
  }

  const [toB, toC] = phones;
  toC.goOnline();
  await eventually(async () => expect(await company.quantity(bolt, zoneC)).toBe(25));
  await toB.open();
  await openItem('Bolt M6');
  await seeRow('B', '25');
  toB.goOnline();
  await see('A change was rejected');
  await seeRow('C', '25');
  await seeNo('B');
  await openTab('Settings');
  await seeRow('Transfer 25 Bolt M6', /Only 0 available/);
  expect([await company.quantity(bolt, zoneB), await company.quantity(bolt, zoneC)]).toEqual([
    0, 25,
  ]);
});

test('9: a viewer has no Adjust, Transfer or Add, and the server refuses their write', async () => {
  const { company, bolt, zoneA } = await northGoods();
  const viewer = await company.addMember('viewer');
  await phoneOf(viewer);
  const seeNoControlsBeside = async name => {
    await eventually(() => control(name));
    expect(controls(/^(Adjust|Transfer|Add|Edit|Scan|Reverse)/)).toHaveLength(0);
  };
  for (const next of ['Depot', ZONE_A, 'Bolt M6', /Received/]) {
    await seeNoControlsBeside(next);
    await tap(next);
  }
  await seeNoControlsBeside('Back');
  await openTabHome('Items');
  await seeNoControlsBeside('Bolt M6');

  const sale = company.op('stock.adjust', {
    itemId: bolt,
    zoneId: zoneA,
    delta: -1,
    reason: 'sold',
  });
  expect(await viewer.batch([sale])).toMatchObject([{ status: 'rejected', code: 'forbidden' }]);
});

test('10: staff who scan an unknown valid UPC see "Not found" and no create option', async () => {
  const phone = await phoneOf(await (await northGoods()).company.addMember('staff'));
  await openTab('Scan');
  await phone.scan(UNKNOWN_BARCODE);
  await see('Not found');
  expect(controls(/create/i)).toHaveLength(0);
});

test('11: with camera permission denied, Scan explains and a manual lookup works', async () => {
  const refusing = { cameraPermission: 'not-determined', cameraAnswer: 'denied' };
  await phoneOf((await northGoods()).owner, refusing);
  await openTab('Scan');
  await see('Camera access is off', 'Open settings');
  await fill({ Barcode: BOLT_BARCODE });
  submit('Barcode');
  await seeTotal(50);
});

test('12: the only owner cannot change their own role', async () => {
  const { owner } = await northGoods();
  await phoneOf(owner);
  await openTab('Settings');
  await tap('Members', /\(you\)/, 'Admin', 'Save');
  await see(LAST_OWNER_MESSAGE);
  expect((await owner.call('GET', '/companies')).body.companies).toMatchObject([{ role: 'owner' }]);
});
