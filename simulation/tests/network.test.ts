import type { LinkBehaviour } from '../world/link';
import type { Phone } from '../world/phone';
import { ANN, badge, idsIn, openShop, pushesOf, type Shop, watch } from './testing/shop';

let shop: Shop;
let ann: Phone;

beforeEach(async () => {
  shop = await openShop();
  ann = await shop.phoneOf(ANN);
});

const refusal = (status: number, code: string) => ({
  status,
  body: JSON.stringify({ error: { code, message: `Refused: ${code}` } }),
});
const refreshes = () => ann.link.sent.filter(({ url }) => url === '/auth/refresh');

test.each<[string, LinkBehaviour, string]>([
  ['a network error', 'lost request', 'Offline · 1 pending'],
  ['a 503', { status: 503, body: '' }, 'Sync error · 1 pending'],
  ['a 429', refusal(429, 'rate_limited'), 'Sync error · 1 pending'],
  ['a full disk on the server', refusal(507, 'storage_full'), 'Sync error · 1 pending'],
  ['a captive portal’s 200', { status: 200, body: '<h1>Wi-Fi</h1>' }, 'Offline · 1 pending'],
  ['a stranger’s JSON', { status: 200, body: '{"outcomes":[]}' }, 'Offline · 1 pending'],
  ['a proxy’s 401', { status: 401, body: 'Log in' }, 'Offline · 1 pending'],
  ['a proxy’s 403', { status: 403, body: '{"message":"No"}' }, 'Offline · 1 pending'],
])('%s is retried after 2, 4, 8 … 60 s, under the same id', async (_name, behaviour, label) => {
  ann.link.behaviour = () => behaviour;
  ann.link.sent.length = 0;
  const [sale] = await shop.save(ann, shop.adjust(-1));
  await shop.until(() => ann.link.sent.length === 8);
  const times = ann.link.sent.map(({ atMs }) => atMs);
  const waits = times.slice(1).map((time, index) => Math.round((time - times[index]!) / 1000));
  expect(waits).toEqual([2, 4, 8, 16, 32, 60, 60]);
  expect(badge(ann)).toBe(label);

  ann.link.behaviour = () => 'ok';
  await shop.until(() => badge(ann) === 'Synced');
  expect(pushesOf(ann).flatMap(idsIn)).toEqual([sale!.id, sale!.id]);
  expect(await shop.booked()).toEqual([49, 0]);
});

test.each<[string, (phone: Phone) => unknown]>([
  ['a regained connection', phone => phone.setOnline(true)],
  ['coming to the foreground', phone => phone.comeToForeground()],
  ['Sync now', phone => phone.device.workspace.syncNow()],
])('%s retries at once', async (_name, wake) => {
  ann.link.behaviour = () => 'lost request';
  await shop.save(ann, shop.adjust(-1));
  await shop.pass(70_000);
  ann.link.behaviour = () => 'ok';
  wake(ann);
  await shop.pass(500);
  expect(badge(ann)).toBe('Synced');
});

test('while requests hang the app stays usable, and applies each change once', async () => {
  ann.link.behaviour = () => 'hang';
  await shop.save(ann, shop.transfer(20));
  await shop.pass(8_100);
  expect(badge(ann)).toBe('Offline · 1 pending');
  await shop.save(ann, shop.adjust(-1));
  expect(shop.shown(ann)).toEqual([29, 20]);
  await shop.pass(60_000);
  ann.link.behaviour = () => 'ok';
  await shop.until(() => badge(ann) === 'Synced');
  await shop.pass(60_000);
  expect(await shop.booked()).toEqual([29, 20]);
});

test('a quantity neither flickers nor counts twice when the answer is lost', async () => {
  const shown = watch(ann, shop.shown);
  ann.link.behaviour = ({ method }) =>
    method === 'POST' && pushesOf(ann).length === 1 ? 'lost answer' : 'ok';
  await shop.save(ann, shop.transfer(20));
  await shop.until(() => badge(ann) === 'Synced');
  expect(pushesOf(ann)).toHaveLength(2);
  expect(shown).toEqual([
    [50, 0],
    [30, 20],
  ]);
});

test('a batch refused as a whole is split, so one bad change blocks nothing', async () => {
  const changes = Array.from({ length: 9 }, () => shop.adjust(-1));
  const bad = changes[4]!;
  ann.link.behaviour = ({ body }) => (body?.includes(bad.id) ? refusal(413, 'too_large') : 'ok');
  await shop.save(ann, ...changes);
  await shop.pass(3_000);
  expect(await shop.booked()).toEqual([42, 0]);
  expect(ann.view.waiting).toEqual([]);
  expect(ann.view.rejected).toMatchObject([
    { operation: { id: bad.id }, lastError: 'Refused: too_large' },
  ]);
});

test('an expired token is refreshed once, unnoticed', async () => {
  shop.world.scheduler.skip(2 * 3_600_000);
  await shop.save(ann, shop.adjust(-1));
  await shop.pass(1_000);
  expect(refreshes()).toHaveLength(1);
  expect(badge(ann)).toBe('Synced');
});

test('an ended session gets one refresh, then the queue pauses until a sign-in', async () => {
  await shop.office.endDeviceSessions(ANN);
  await shop.save(ann, shop.adjust(-1));
  await shop.pass(1_000);
  const requestCount = ann.link.sent.length;
  await shop.save(ann, shop.adjust(-1));
  await shop.pass(300_000);
  expect(refreshes()).toHaveLength(1);
  expect(ann.link.sent).toHaveLength(requestCount);
  expect(badge(ann)).toBe('Sign in to sync');

  await shop.finish(ann.signIn(ANN));
  await shop.pass(1_000);
  expect(await shop.booked()).toEqual([48, 0]);
});

test('a refresh that cannot get through does not end the session', async () => {
  shop.world.scheduler.skip(2 * 3_600_000);
  ann.link.behaviour = ({ url }) => (url === '/auth/refresh' ? 'lost answer' : 'ok');
  await shop.save(ann, shop.adjust(-1));
  await shop.pass(10_000);
  expect(badge(ann)).toBe('Offline · 1 pending');
  ann.link.behaviour = () => 'ok';
  await shop.until(() => badge(ann) === 'Synced');
});

test('a change event brings a pull at once, and a lost one is made up for by the timer', async () => {
  await shop.office.apply(shop.companyId, [shop.adjust(-1)]);
  await shop.pass(500);
  expect(shop.shown(ann)).toEqual([49, 0]);

  shop.world.isChangeEventLost = () => true;
  await shop.office.apply(shop.companyId, [shop.adjust(-1)]);
  await shop.pass(50_000);
  expect(shop.shown(ann)).toEqual([49, 0]);
  await shop.pass(11_000);
  expect(shop.shown(ann)).toEqual([48, 0]);
});

test('creating a company says that it needs a connection', async () => {
  ann.setOnline(false);
  const creating = ann.device.workspace.createCompany({ id: shop.newId(), name: 'South Goods' });
  await expect(shop.finish(creating)).rejects.toThrow('This needs a connection');
});
