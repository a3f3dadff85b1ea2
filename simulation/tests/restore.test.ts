import type { StockOperation } from '@mbi/domain';
import { undoOf } from '@mbi/sync';

import type { BackupMethod } from '../world/host';
import { OWNER } from '../world/office';
import type { Phone } from '../world/phone';
import {
  ANN,
  badge,
  BOB,
  idsIn,
  openShop,
  pushesOf,
  rejectedIds,
  type Shop,
  watch,
} from './testing/shop';

let shop: Shop;
let ann: Phone;

beforeEach(async () => {
  shop = await openShop({ onDisk: true });
  ann = await shop.phoneOf(ANN);
});

async function restore(method: BackupMethod = 'command') {
  for (const phone of shop.world.phones) phone.setOnline(false);
  await shop.host.restore(method);
}

/** Connects, and signs in again if the restore has ended the session. */
async function comeBack(phone: Phone) {
  await shop.reconnect(phone);
  if (phone.state.needsSignIn) await shop.finish(phone.signIn(phone.state.user!.email));
  await shop.sync(phone);
}

async function saveAndSync(phone: Phone, ...changes: Parameters<Shop['save']>[1][]) {
  const operations = await shop.save(phone, ...changes);
  await shop.sync(phone);
  return operations;
}

describe.each(['command', 'fileCopy'] as const)('a restore by %s', method => {
  beforeEach(() => shop.host.backUp(method));

  test('gets 702 confirmed changes back, once, and ahead of the queue', async () => {
    const nut = shop.newId();
    await saveAndSync(ann, shop.change('item.create', { id: nut, name: 'Nut' }), shop.transfer(20));
    await saveAndSync(ann, ...Array.from({ length: 700 }, () => shop.adjust(1, { itemId: nut })));
    await restore(method);
    await shop.save(ann, shop.adjust(-700, { itemId: nut }), shop.adjust(-1));
    await shop.finish(ann.launch());
    const shown = watch(ann, shop.shown);
    await comeBack(ann);
    expect([shown, await shop.booked()]).toEqual([[[29, 20]], [29, 20]]);
    expect([ann.view.waiting, ann.view.rejected]).toEqual([[], []]);
    const log = await shop.office.log(shop.companyId);
    expect(log.filter(({ itemId }) => itemId === nut)).toHaveLength(702);
    expect(ann.view.banners()).toMatchObject([{ kind: 'restore' }]);
    expect(ann.view.notices()).toMatchObject(
      method === 'fileCopy' ? [{ kind: 'checkMembers' }] : [],
    );
  });

  test('gets a change again that was applied but not yet pulled', async () => {
    await shop.sync(ann);
    ann.link.behaviour = ({ method: verb }) => (verb === 'GET' ? 'lost request' : 'ok');
    const [transfer] = await shop.save(ann, shop.transfer(20));
    await shop.pass(1_000);
    expect(await shop.booked()).toEqual([30, 20]);
    const shown = watch(ann, shop.shown);
    await restore(method);
    ann.link.behaviour = () => 'ok';
    await comeBack(ann);
    expect(new Set(pushesOf(ann).flatMap(idsIn))).toEqual(new Set([transfer!.id]));
    expect([shown, await shop.booked()]).toEqual([[[30, 20]], [30, 20]]);
  });
});

describe('a lost sale of what a colleague’s lost delivery brought', () => {
  let bob: Phone;
  let sale: StockOperation;
  let saleId: string;

  beforeEach(async () => {
    bob = await shop.phoneOf(BOB);
    await shop.host.backUp('command');
    await saveAndSync(bob, shop.adjust(100));
    await shop.sync(ann);
    [sale] = (await saveAndSync(ann, shop.adjust(-120))) as [StockOperation];
    saleId = sale.id;
    await shop.sync(bob);
    await restore();
    await comeBack(ann);
  });

  test('stays listed under its id, and is applied with no tap once the delivery is back', async () => {
    expect([rejectedIds(ann), shop.shown(ann)]).toEqual([[saleId], [50, 0]]);
    await shop.finish(ann.launch());
    await comeBack(bob);
    await shop.pass(2_000);
    expect([await shop.booked(), shop.shown(ann), badge(ann)]).toEqual([
      [30, 0],
      [30, 0],
      'Synced',
    ]);
  });

  test('keeps its id when it is corrected, so that it cannot be applied twice', async () => {
    await shop.finish(ann.device.company.rejected.retry([saleId], { [saleId]: { quantity: 50 } }));
    expect(ann.view.waiting).toMatchObject([{ operation: { id: saleId } }]);
    await shop.sync(ann);
    await comeBack(bob);
    expect(await shop.booked()).toEqual([100, 0]);
  });

  test('does not keep Bob from reversing it, once it is back', async () => {
    await shop.save(bob, undoOf(sale, shop.newId()));
    ann.setOnline(false);
    await comeBack(bob);
    expect([badge(bob), bob.device.company.rejected.fittingIds()]).toEqual(['1 rejected', []]);
    await shop.reconnect(ann);
    await shop.sync(bob);
    await shop.finish(bob.device.company.rejected.retryAll());
    await shop.sync(bob);
    expect(await shop.booked()).toEqual([150, 0]);
  });

  test('is not tried again once it is discarded', async () => {
    await shop.finish(ann.device.company.rejected.discard([saleId]));
    await comeBack(bob);
    await shop.sync(ann);
    expect(await shop.booked()).toEqual([150, 0]);
  });
});

describe('after a backup', () => {
  beforeEach(() => shop.host.backUp('command'));

  test('a removed admin stays removed, and sees the confirmed change that was lost', async () => {
    await saveAndSync(ann, shop.adjust(-5));
    ann.setOnline(false);
    await shop.office.setRole(shop.companyId, ANN, null);
    await restore();
    await comeBack(ann);
    expect(ann.view).toMatchObject({
      isRemoved: true,
      rejected: [{ description: { title: 'Sell 5 Bolt M6' } }],
    });
  });

  test('a company that is not open heals too', async () => {
    await saveAndSync(ann, shop.adjust(-5));
    await shop.finish(ann.device.workspace.openCompany(null));
    await restore();
    await comeBack(ann);
    await shop.pass(2_000);
    expect(await shop.booked()).toEqual([45, 0]);
  });

  test('signing out while the server is away keeps what it will need', async () => {
    await saveAndSync(ann, shop.adjust(-5));
    await restore();
    await shop.finish(ann.device.signOut());
    await shop.pass(30_000);
    ann.setOnline(true);
    await shop.finish(ann.signIn(ANN));
    await shop.pass(2_000);
    expect(await shop.booked()).toEqual([45, 0]);
  });

  test('a company that was created since heals from the device that filled it', async () => {
    const [id, branchId] = [shop.newId(), shop.newId()];
    await shop.finish(ann.device.workspace.createCompany({ id, name: 'South Goods' }));
    await shop.sync(ann);
    await saveAndSync(
      ann,
      shop.change('branch.create', { id: branchId, name: 'Yard', kind: 'other' }),
    );
    await restore();
    await comeBack(ann);
    expect(ann.view.branches()).toMatchObject([{ name: 'Yard' }]);
    expect(ann.view.banners()).toMatchObject([{ kind: 'restore' }]);
  });

  test('a device sends again only what it confirmed in the last 30 days', async () => {
    await saveAndSync(ann, ...Array.from({ length: 50 }, () => shop.adjust(1)));
    shop.world.scheduler.skip(31 * 86_400_000);
    await saveAndSync(ann, shop.adjust(-5));
    await restore();
    await comeBack(ann);
    expect(await shop.booked()).toEqual([45, 0]);
  });
});

test('a notice names a lost import, and running it again heals the work on its items', async () => {
  await shop.host.backUp('command');
  const url = `/companies/${shop.companyId}/imports?filename=mugs.csv`;
  const importMugs = () => shop.office.request(OWNER, { method: 'POST', url, body: 'Name\nMug\n' });
  await importMugs();
  await shop.sync(ann);
  const [mug] = ann.view.searchItemIds('mug');
  await saveAndSync(ann, shop.adjust(3, { itemId: mug }));
  await restore();
  await comeBack(ann);
  expect(ann.view.banners()[0]!.message).toContain('An import was lost');
  expect(ann.view.notices()).toMatchObject([
    { title: 'Import “mugs.csv” again', at: expect.stringMatching(/^2030/) },
  ]);
  expect(badge(ann)).toBe('1 rejected');
  await importMugs();
  await shop.sync(ann);
  expect([ann.view.unitsOfItem(mug!), badge(ann)]).toEqual([3, '1 notice']);
});

describe('a server that starts on an empty folder', () => {
  beforeEach(async () => {
    await shop.begin(ann, 'receive');
    await shop.scan(ann, 7);
    ann.setOnline(false);
    await shop.save(ann, shop.adjust(-5));
    await shop.host.restart(undefined, 'empty');
    await comeBack(ann);
  });

  test('makes a device erase nothing and send nothing, until the right data is back', async () => {
    await shop.finish(ann.launch());
    expect(ann.view.banners()).toMatchObject([{ title: 'The server has other data' }]);
    expect(ann.state.companies).toMatchObject([{ name: 'North Goods', status: 'unknown' }]);
    expect(ann.view).toMatchObject({ isRemoved: false, tally: { lines: [{ quantity: 7 }] } });
    expect([shop.shown(ann), badge(ann), pushesOf(ann)]).toEqual([
      [45, 0],
      'Not syncing · 1 pending',
      [],
    ]);

    await shop.host.restart();
    await comeBack(ann);
    expect([await shop.booked(), ann.view.banners(), badge(ann)]).toEqual([[45, 0], [], 'Synced']);
  });

  test('leaves it to the user to erase the copy', async () => {
    await shop.finish(ann.device.workspace.eraseCompany(shop.companyId));
    expect(ann.state).toMatchObject({ view: null, companies: [] });
    expect(JSON.stringify(ann.disk.storages)).not.toContain('Bolt M6');
  });
});
