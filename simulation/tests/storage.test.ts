import type { Phone } from '../world/phone';
import { ANN, badge, idsIn, openShop, pushesOf, type Shop } from './testing/shop';

let shop: Shop;
let ann: Phone;

beforeEach(async () => {
  shop = await openShop();
  ann = await shop.phoneOf(ANN);
});

const companyStorage = () =>
  Object.entries(ann.disk.storages).find(([name]) => name.endsWith(shop.companyId))![1];

test('a change is on disk before it is shown or sent', async () => {
  ann.disk.behaviour = () => 'slow';
  ann.device.company.save([shop.transfer(20)]);
  await shop.pass(150);
  expect(shop.shown(ann)).toEqual([50, 0]);
  await shop.until(() => pushesOf(ann).length > 0);
  expect(ann.disk.queued()).toHaveLength(1);
});

test('a failed write is taken back and says why, and the same sheet can be saved again', async () => {
  const changes = [shop.transfer(20)];
  ann.disk.behaviour = () => 'failed';
  expect(await shop.finish(ann.device.company.save(changes))).toMatchObject({
    saved: false,
    rejection: { reason: expect.stringContaining('Free some storage') },
  });
  ann.disk.behaviour = () => 'ok';
  await shop.sync(ann);
  expect(shop.shown(ann)).toEqual([50, 0]);
  expect(pushesOf(ann)).toEqual([]);

  await shop.save(ann, ...changes);
  await shop.sync(ann);
  expect(await shop.booked()).toEqual([30, 20]);
});

test('a full disk during a sync shows an error, and loses nothing', async () => {
  await shop.save(ann, shop.transfer(20));
  ann.disk.behaviour = () => 'failed';
  await shop.pass(10_000);
  expect(badge(ann)).toBe('Sync error · 1 pending');
  expect(ann.state.sync.problem).toContain('Free some storage');
  ann.disk.behaviour = () => 'ok';
  await shop.until(() => badge(ann) === 'Synced');
  expect(shop.shown(ann)).toEqual([30, 20]);
});

test.each([
  [1, { lines: 1, waiting: 0 }],
  [2, { lines: 0, waiting: 1 }],
])(
  'killed at call %d of saving a tally, it is a tally or a change, never both',
  async (call, left) => {
    ann.setOnline(false);
    const { company } = ann.device;
    await shop.begin(ann, 'receive');
    await shop.scan(ann, 5);
    await shop.pass(100);
    ann.app.callsLeft = call;
    company.tally.save(ann.view.tally!.id);
    await shop.finish(ann.app.ended);
    await shop.finish(ann.launch());
    const { tally, waiting } = ann.view;
    expect({ lines: tally?.lines.length ?? 0, waiting: waiting.length }).toEqual(left);
  },
);

test.each([1, 2, 3, 4])('read %d failing at the start overwrites nothing', async failing => {
  ann.setOnline(false);
  await shop.save(ann, shop.transfer(20));
  await shop.pass(100);
  const stored = JSON.stringify(companyStorage());
  // The third read is of the tokens, whose loss only costs a sign-in.
  const skipped = failing >= 3 ? 1 : 0;
  let reads = 0;
  ann.disk.behaviour = access =>
    access === 'read' && ++reads === failing + skipped ? 'failed' : 'ok';
  await shop.finish(ann.launch());
  expect(ann.state).toMatchObject({ phase: 'unreadable', storageProblem: expect.any(String) });
  expect(JSON.stringify(companyStorage())).toBe(stored);

  await shop.finish(ann.device.start());
  expect(shop.shown(ann)).toEqual([30, 20]);
});

test('data in a newer format is refused, and left as it is', async () => {
  companyStorage()._persist = JSON.stringify({ version: 99, rehydrated: true });
  const stored = JSON.stringify(companyStorage());
  await shop.finish(ann.launch());
  expect(ann.state.storageProblem).toContain('Update the app');
  expect(JSON.stringify(companyStorage())).toBe(stored);
});

test('5,000 queued changes survive a restart, and drain in order, in batches', async () => {
  ann.setOnline(false);
  const queued = await shop.save(ann, ...Array.from({ length: 5_000 }, () => shop.adjust(1)));
  await shop.finish(ann.launch());
  expect(ann.view.waiting).toHaveLength(5_000);
  await shop.pass(200_000);

  ann.link.sent.length = 0;
  ann.setOnline(true);
  await shop.until(() => badge(ann) === 'Synced');
  const batches = pushesOf(ann).map(idsIn);
  expect(batches.flat()).toEqual(queued.map(({ id }) => id));
  expect(batches.length).toBeLessThanOrEqual(20);
  expect(shop.shown(ann)).toEqual([5_050, 0]);
  expect(await shop.booked()).toEqual([5_050, 0]);
});

test('23,741 items and 3 pending changes are all there after a restart', async () => {
  const creations = Array.from({ length: 23_740 }, (_, number) =>
    shop.change('item.create', { id: shop.newId(), name: `Item ${number}` }),
  );
  await shop.office.apply(shop.companyId, creations);
  await shop.sync(ann);
  ann.setOnline(false);
  await shop.save(ann, shop.adjust(-1), shop.adjust(-2), shop.transfer(20));
  await shop.finish(ann.launch());
  expect(ann.view.searchItemIds('')).toHaveLength(23_741);
  expect(ann.view.waiting).toHaveLength(3);
  expect(shop.shown(ann)).toEqual([27, 20]);
});
