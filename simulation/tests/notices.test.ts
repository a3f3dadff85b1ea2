import type { Phone } from '../world/phone';
import { ANN, badge, messagesOf, openShop, type Shop, watch } from './testing/shop';

let shop: Shop;
let ann: Phone;

beforeEach(async () => {
  shop = await openShop();
  ann = await shop.phoneOf(ANN);
});

const rename = (name: string) => shop.change('item.update', { id: shop.bolt, changes: { name } });

test('an edit that loses to a later one leaves one notice, until it is dismissed', async () => {
  ann.setOnline(false);
  await shop.save(ann, rename('Bolt M8'));
  await shop.office.apply(shop.companyId, [rename('Bolt M10')]);
  const behaviours = ['lost answer' as const];
  ann.link.behaviour = ({ method }) => (method === 'POST' && behaviours.pop()) || 'ok';
  await shop.reconnect(ann);
  await shop.finish(ann.device.signOut());
  await shop.enter(ann, ANN);
  expect(messagesOf(ann)).toEqual(['Bolt M10 keeps its name from an edit made after yours']);
  await shop.finish(ann.device.company.dismissNotices(ann.view.notices().map(({ id }) => id)));
  await shop.finish(ann.launch());
  expect(ann.view.notices()).toEqual([]);
});

test.each([
  ['unseen', [expect.stringContaining('replaced a colleague’s count of 48')]],
  ['seen', []],
])('a count that differs from a colleague’s %s count', async (state, messages) => {
  if (state === 'unseen') ann.setOnline(false);
  await shop.office.apply(shop.companyId, [shop.count(48, 50)]);
  await shop.pass(1_000);
  await shop.begin(ann, 'count');
  await shop.scan(ann, 45);
  await shop.reconnect(ann);
  await shop.saveTally(ann);
  await shop.sync(ann);
  expect(messagesOf(ann)).toEqual(messages);
});

test('a banner names a new role, until it is dismissed', async () => {
  expect(ann.view.banners()).toEqual([]);
  await shop.office.setRole(shop.companyId, ANN, 'staff');
  await shop.sync(ann);
  await shop.finish(ann.launch());
  expect(ann.view.banners()).toMatchObject([{ title: 'Your role is now Staff' }]);
  await shop.finish(ann.device.company.dismissBanner('role'));
  expect(ann.view.banners()).toEqual([]);
});

test.each([
  ['removed', null, 'removed'],
  ['made a viewer', 'viewer', 'role'],
] as const)(
  'the unsaved tally of a member who is %s is listed, and can be saved later',
  async (_name, role, banner) => {
    const { tally } = ann.device.company;
    await shop.begin(ann, 'receive');
    await shop.scan(ann, 20);
    await shop.finish(tally.scan('4006381333931'));
    await shop.finish(tally.change({ note: 'Order 77' }));
    expect(ann.view.strandedTallyLines()).toEqual([]);
    await shop.office.setRole(shop.companyId, ANN, role);
    await shop.sync(ann);
    await shop.finish(ann.device.signOut());
    await shop.enter(ann, ANN);
    const common = {
      detail: 'Receive · Depot › A',
      note: 'Order 77',
      at: expect.stringMatching(/^2030/),
    };
    expect(ann.view.strandedTallyLines()).toMatchObject([
      { ...common, title: 'Scanned 20 Bolt M6' },
      { ...common, title: 'Scanned 1 of the unknown code 4006381333931' },
    ]);
    expect(ann.view.banners()).toMatchObject([{ kind: banner }]);

    await shop.office.setRole(shop.companyId, ANN, 'staff');
    await shop.sync(ann);
    expect(ann.view.banners()).toMatchObject([{ title: 'Your role is now Staff' }]);
    await shop.saveTally(ann);
    await shop.sync(ann);
    expect(await shop.booked()).toEqual([70, 0]);
  },
);

test('a removal from a company that is not open erases it, and is listed until it was seen', async () => {
  const { workspace } = ann.device;
  await shop.finish(workspace.openCompany(null));
  await shop.office.setRole(shop.companyId, ANN, null);
  await shop.finish(workspace.refreshCompanies());
  await shop.pass(1_000);
  expect(ann.state.companies).toMatchObject([{ name: 'North Goods', status: 'removed' }]);
  expect(JSON.stringify(ann.disk.storages)).not.toContain('Bolt M6');
  await shop.finish(workspace.openCompany(shop.companyId));
  expect(ann.view.banners()).toMatchObject([{ title: 'No longer a member' }]);
  await shop.finish(workspace.openCompany(null));
  await shop.finish(workspace.refreshCompanies());
  expect(ann.state.companies).toEqual([]);
});

test('500 changes go up a line of 50 kbit/s with a falling count, and never “Offline”', async () => {
  ann.setOnline(false);
  await shop.save(ann, ...Array.from({ length: 500 }, () => shop.adjust(1)));
  await shop.pass(300_000);
  ann.link.bitsPerSecond = 50_000;
  const labels = watch(ann, badge);
  await shop.reconnect(ann);
  const counts = labels.slice(1, -1).map(label => Number(/^(\d+) pending$/.exec(label)?.[1]));
  expect(counts.length).toBeGreaterThanOrEqual(3);
  expect(counts).toEqual([...counts].filter(Boolean).sort((a, b) => b - a));
  expect([labels.at(-1), await shop.booked()]).toEqual(['Synced', [550, 0]]);
});

test('the state says when the platform refuses lasting storage', async () => {
  expect(ann.state.isStorageAtRisk).toBe(false);
  ann.mayKeepStorage = false;
  await shop.finish(ann.launch());
  expect(ann.state.isStorageAtRisk).toBe(true);
});
