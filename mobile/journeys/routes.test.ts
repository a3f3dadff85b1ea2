// Opens every route by the taps that lead to it. The last test names any route that is left out.
import {
  adjust,
  BOLT_BARCODE,
  emailOf,
  fill,
  newPhone,
  northGoods,
  openItem,
  openTabHome,
  phoneOf,
  RouteLog,
  save,
  see,
  serverWithCodes,
  tap,
  UNKNOWN_BARCODE,
  ZONE_A,
} from '../testing';

const routes = new RouteLog();

async function arriveAt(text: string | RegExp) {
  await see(text);
  routes.note();
}

/** Taps a control, checks a text of what it opens, and comes back. */
async function visit(phone, name: string | RegExp, text: string | RegExp) {
  await tap(name);
  await arriveAt(text);
  await phone.back();
}

test('the way in', async () => {
  const phone = await newPhone({ serverUrl: serverWithCodes.url });
  const email = emailOf('ann');
  await arriveAt('Sign in');
  await phone.signIn(email);
  await arriveAt('Enter your code');
  await fill({ Code: await serverWithCodes.signInCode(email) });
  await tap('Continue');
  await arriveAt('Welcome');
  await fill({ Name: 'Ann' });
  await tap('Continue');
  await arriveAt('Companies');
  await visit(phone, 'New company', 'Name');
});

test('a first sync that is held up, a sign-in that expires, and a removal', async () => {
  const { company, owner } = await northGoods();
  const staff = await company.addMember('staff');
  const phone = await newPhone({ blockedPaths: /snapshot/ });
  await phone.signIn(staff.email);
  await tap('North Goods');
  await arriveAt(/^Paused/);
  phone.hardware.blockedPaths = null;
  await tap('Try again');
  await see('Synced');

  await owner.call('POST', '/stand-in/expire', { email: staff.email });
  await arriveAt('Sign in again');
  await tap('Continue');
  await see('Synced');

  phone.setAppState('background');
  await owner.call('DELETE', staff.memberPath);
  phone.setAppState('active');
  await arriveAt('No longer a member');
});

test('branches, zones and a tally', async () => {
  const phone = await phoneOf((await northGoods()).owner);
  await arriveAt('Depot');
  await visit(phone, 'Add branch', 'Name');
  await tap('Depot');
  await arriveAt(ZONE_A);
  await visit(phone, 'Add zone', 'Aisle');
  await tap(ZONE_A);
  await arriveAt('Bolt M6');

  await tap('Receive');
  await arriveAt('Find item');
  await visit(phone, 'Find item', 'Bolt M6');
  await phone.scan(BOLT_BARCODE);
  await phone.scan(UNKNOWN_BARCODE);
  await tap(/^Review/);
  await arriveAt('Set aside');
  await visit(phone, 'Into', 'Receive into');
  await visit(phone, 'Bolt M6', 'Set');
  await visit(phone, UNKNOWN_BARCODE, 'Remove from tally');
});

test('items, their sheets and Scan', async () => {
  const goods = await northGoods();
  const { company } = goods;
  // Item detail shows only so many zones and entries, and has a screen for all of each.
  for (let shelf = 1; shelf <= 20; shelf++) {
    await goods.adjust(
      1,
      goods.bolt,
      await company.create('zone', { branchId: goods.depot, name: `Bin ${shelf}` }),
    );
  }
  const phone = await phoneOf(goods.owner);
  await openTabHome('Items');
  await arriveAt('Bolt M6');
  await tap('Bolt M6');
  await arriveAt('Recent activity');
  await visit(phone, /^All \d+ zones/, 'Bin 1');
  await visit(phone, 'Depot', 'Minimum');
  await visit(phone, 'Set a minimum', 'Choose a branch');
  await visit(phone, 'All activity', 'Today');
  await visit(phone, 'Transfer', /available/);
  await tap('Adjust');
  await arriveAt('Received');
  await visit(phone, /^(A 3·2|Bin \d+)$/, 'Shop');
  await phone.back();
  await tap('Edit');
  await arriveAt('SKU');
  await visit(phone, 'Scan barcode', 'Point at a barcode');
  await phone.back();
  await openTabHome('Scan');
  await arriveAt('Point at a barcode');
  await phone.scan(UNKNOWN_BARCODE);
  await tap('Add to an existing item');
  await see('Choose an item');
  await visit(phone, 'Bolt M6', 'How many in this pack?');
});

test('running low', async () => {
  const goods = await northGoods();
  await goods.adjust(-50);
  const phone = await phoneOf(goods.owner);
  await tap('Depot');
  await visit(phone, 'Running low', 'Out');
});

test('activity and settings', async () => {
  const goods = await northGoods();
  await goods.tally([-1, -2].map(delta => ({ delta, reason: 'sold' })));
  const phone = await phoneOf(goods.owner);
  await openTabHome('Activity');
  await arriveAt('Today');
  await visit(phone, 'Branch', 'Shop');
  await visit(phone, /Received/, 'Reverse');
  await visit(phone, 'Sold 1 item', 'Reverse all');

  await openTabHome('Settings');
  await arriveAt('Sign out');
  await visit(phone, 'ann', /Phone/);
  await visit(phone, 'Switch company', 'New company');
  await visit(phone, 'Rename company', 'Name');
  await visit(phone, 'Delete company', 'Cancel');
  await tap('Members');
  await arriveAt(/\(you\)/);
  await visit(phone, /\(you\)/, 'Viewer');
  await visit(phone, 'Invite', 'Email');
});

test('pending changes, and the ways to retry them', async () => {
  const goods = await northGoods();
  const phone = await phoneOf(goods.owner);
  phone.goOffline();
  await openItem('Bolt M6');
  await adjust('Sold', 40);
  await openTabHome('Items');
  await tap('Add item');
  await fill({ Name: 'Washer', Barcode: UNKNOWN_BARCODE });
  await save();
  await goods.adjust(-30);
  await goods.company.create('item', { name: 'Nut', barcode: UNKNOWN_BARCODE });
  phone.goOnline();

  await tap('2 rejected');
  await arriveAt('Pending changes');
  await tap('Retry');
  await arriveAt('Barcode');
  await phone.back();
  await tap('Discard', 'Discard');
  await see('1 rejected');
  await visit(phone, 'Retry', /available/);
});

test('a tally’s rejected lines', async () => {
  const { company, owner, zoneB } = await northGoods();
  await company.create('item', { name: 'Nut', barcode: UNKNOWN_BARCODE });
  const phone = await phoneOf(owner);
  phone.goOffline();
  await tap('Shop', 'B', 'Receive');
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await phone.pressKeys(`${UNKNOWN_BARCODE}\n`);
  await tap('Review 2', 'Receive 2 units');
  await company.apply([company.op('zone.delete', { id: zoneB })]);
  phone.goOnline();
  await see('2 changes were rejected');
  await tap('Review');
  await visit(phone, /2 of 2 lines rejected/, 'Discard all');
});

test('no route is left out', () => {
  expect(routes.neverOpened).toEqual([]);
});
