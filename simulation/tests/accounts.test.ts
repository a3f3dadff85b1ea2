import { OWNER } from '../world/office';
import type { Phone } from '../world/phone';
import { ANN, badge, BOB, openShop, pushesOf, type Shop } from './testing/shop';

const SIGNED_OUT = { person: null, tokens: null, challenge: null };

let shop: Shop;
let phone: Phone;

beforeEach(async () => {
  shop = await openShop();
  phone = await shop.phoneOf(ANN);
});

const stored = () => JSON.stringify(phone.disk.storages);

describe('with two companies', () => {
  let southId: string;

  beforeEach(async () => {
    southId = await shop.addCompany('South Goods');
    await shop.finish(phone.device.workspace.refreshCompanies());
  });

  test('both queues drain after a restart, not only the open one', async () => {
    phone.setOnline(false);
    await shop.save(phone, shop.adjust(-1));
    await shop.finish(phone.device.workspace.openCompany(southId));
    phone.setOnline(true, false);
    phone.link.behaviour = ({ method }) => (method === 'POST' ? 'lost request' : 'ok');
    await shop.sync(phone);
    await shop.save(phone, shop.adjust(-2));
    await shop.finish(phone.launch());
    expect(phone.state.companies.map(company => company.waitingCount)).toEqual([1, 1]);

    phone.link.behaviour = () => 'ok';
    await shop.pass(3_000);
    expect([await shop.booked(), await shop.booked(southId)]).toEqual([
      [49, 0],
      [48, 0],
    ]);
  });

  test('a company that is renamed while it is open keeps its new name once it is left', async () => {
    await shop.office.call(OWNER, 'PATCH', `/companies/${shop.companyId}`, { name: 'Nordic' });
    await shop.sync(phone);
    phone.setOnline(false);
    await shop.finish(phone.device.workspace.openCompany(southId));
    await shop.finish(phone.launch());
    expect(phone.state.companies.map(({ name }) => name).sort()).toEqual(['Nordic', 'South Goods']);
  });

  test('a company that is renamed while it is closed opens with its new name, also offline', async () => {
    await shop.finish(phone.device.workspace.openCompany(southId));
    await shop.pass(1_000);
    await shop.office.call(OWNER, 'PATCH', `/companies/${shop.companyId}`, { name: 'Nordic' });
    await shop.finish(phone.device.workspace.refreshCompanies());
    await shop.pass(1_000);
    phone.setOnline(false);
    await shop.finish(phone.device.workspace.openCompany(shop.companyId));
    expect(phone.view.name).toBe('Nordic');
  });

  test('leaving one sends its waiting changes first, and does not happen until they are in', async () => {
    const leave = () => shop.finish(phone.device.workspace.leaveCompany(shop.companyId));
    phone.link.behaviour = ({ url }) => (url === '/ops/batch' ? 'lost request' : 'ok');
    await shop.save(phone, shop.adjust(-1));
    await expect(leave()).rejects.toThrow('have not been sent yet');
    phone.link.behaviour = () => 'ok';
    await leave();
    expect(await shop.booked()).toEqual([49, 0]);
  });

  test('one that the user leaves is erased, and is not listed as a removal', async () => {
    await shop.finish(phone.device.workspace.leaveCompany(shop.companyId));
    await shop.pass(1_000);
    expect(phone.state).toMatchObject({ view: null, companies: [{ id: southId }] });
    expect(stored()).not.toContain('Bolt M6');
  });

  test('a change still being written when the user switches company is sent', async () => {
    const behaviours = ['slow' as const];
    phone.disk.behaviour = () => behaviours.pop() ?? 'ok';
    phone.device.company.save([shop.adjust(-1)]);
    await shop.pass(1);
    await shop.finish(phone.device.workspace.openCompany(southId));
    await shop.pass(6_000);
    expect(await shop.booked()).toEqual([49, 0]);
  });
});

describe('signing out', () => {
  test('syncs first, and leaves nothing on the device', async () => {
    phone.link.behaviour = () => 'lost request';
    await shop.save(phone, shop.adjust(-1));
    await shop.pass(1_000);
    phone.link.behaviour = () => 'ok';
    await shop.finish(phone.device.signOut());
    expect(await shop.booked()).toEqual([49, 0]);
    expect(phone.state).toMatchObject({ phase: 'signedOut', unsentWork: [] });
    expect(stored()).not.toMatch(/Bolt M6|ann@/);
    expect(JSON.parse(phone.disk.secret!)).toEqual(SIGNED_OUT);
  });

  test('offline keeps the work for the same user; another never sees or sends it', async () => {
    phone.setOnline(false);
    await shop.save(phone, shop.adjust(-1));
    await shop.finish(phone.device.signOut());
    await shop.finish(phone.launch());
    expect(phone.state.unsentWork).toEqual([{ email: ANN, count: 1 }]);

    phone.setOnline(true);
    phone.link.sent.length = 0;
    await shop.enter(phone, BOB);
    expect(shop.shown(phone)).toEqual([50, 0]);
    await shop.finish(phone.device.signOut());
    expect(pushesOf(phone)).toEqual([]);

    await shop.finish(phone.signIn(ANN));
    await shop.pass(1_000);
    expect(await shop.booked()).toEqual([49, 0]);
  });

  test('counts a change that is still being written', async () => {
    phone.setOnline(false);
    await shop.pass(100);
    const signingOut = phone.device.signOut();
    await shop.pass(1);
    phone.disk.behaviour = () => 'slow';
    phone.device.company.save([shop.adjust(-1)]);
    await shop.finish(signingOut);
    expect(phone.state.unsentWork).toEqual([{ email: ANN, count: 1 }]);
  });

  test('holds when the app is closed before the server has answered', async () => {
    phone.link.behaviour = ({ url }) => (url === '/auth/sign-out' ? 'hang' : 'ok');
    phone.device.signOut();
    await shop.pass(1_000);
    await shop.finish(phone.launch());
    expect(phone.state.phase).toBe('signedOut');
    expect(JSON.parse(phone.disk.secret!)).toEqual(SIGNED_OUT);
  });

  test.each([20, 500, 3_000])(
    'holds when every request hangs and the app is closed after %d ms',
    async ms => {
      phone.link.behaviour = () => 'hang';
      await shop.save(phone, shop.adjust(-1));
      phone.device.signOut();
      await shop.pass(ms);
      expect(phone.state).toMatchObject({ phase: 'signedOut', view: null });

      const phases = new Set<string>();
      phone.onState = ({ phase }) => phases.add(phase);
      await shop.finish(phone.launch());
      expect([...phases]).toEqual(['signedOut']);
      expect(phone.state.unsentWork).toEqual([{ email: ANN, count: 1 }]);
    },
  );

  test('ends the session on the server', async () => {
    const { token } = phone.link.sent.at(-1)!;
    await shop.finish(phone.device.signOut());
    await shop.pass(1_000);
    expect((await shop.host.handle({ method: 'GET', url: '/me', token })).status).toBe(401);
  });

  test('and in again says so in plain words when the kept work cannot be read', async () => {
    phone.setOnline(false);
    await shop.save(phone, shop.adjust(-1));
    await shop.finish(phone.device.signOut());
    phone.setOnline(true);
    phone.disk.behaviour = access => (access === 'read' ? 'failed' : 'ok');
    await expect(shop.finish(phone.signIn(ANN))).rejects.toThrow('could not be read');
  });

  test('does not wait long on a network that hangs', async () => {
    phone.link.behaviour = () => 'hang';
    await shop.save(phone, shop.adjust(-1));
    await shop.pass(300_000);
    phone.device.signOut();
    await shop.pass(9_000);
    expect(phone.state).toMatchObject({ phase: 'signedOut', unsentWork: [{ count: 1 }] });
  });
});

test('a demotion rejects what the role may not do, and drops what it may not see', async () => {
  expect(stored()).toContain(BOB);
  phone.setOnline(false);
  await shop.save(phone, shop.adjust(-1));
  await shop.office.setRole(shop.companyId, ANN, 'viewer');
  await shop.reconnect(phone);
  expect(phone.view).toMatchObject({
    role: 'viewer',
    rejected: [{ rejection: { code: 'forbidden' } }],
  });
  expect(stored()).not.toContain(BOB);
});

describe('a removal', () => {
  test('drops the company’s data, but for the list of unsent changes', async () => {
    phone.setOnline(false);
    await shop.save(phone, shop.adjust(-1));
    await shop.office.setRole(shop.companyId, ANN, null);
    await shop.reconnect(phone);
    await shop.finish(phone.device.workspace.refreshCompanies());
    await shop.finish(phone.launch());
    expect(phone.state.companies).toMatchObject([{ status: 'removed', rejectedCount: 1 }]);
    expect(phone.view).toMatchObject({
      isRemoved: true,
      rejected: [{ description: { title: 'Sell 1 Bolt M6' } }],
    });
    expect(stored()).not.toContain(shop.store);
  });

  test('leaves no records behind when their first erasure fails', async () => {
    let writes = 0;
    phone.disk.behaviour = access => (access === 'write' && ++writes === 2 ? 'failed' : 'ok');
    await shop.office.setRole(shop.companyId, ANN, null);
    await shop.sync(phone);
    expect(stored()).toContain('Bolt M6');
    await shop.finish(phone.launch());
    await shop.pass(100);
    expect(stored()).not.toContain('Bolt M6');
  });

  test('does not turn an applied transfer, whose answer was lost, into a rejection', async () => {
    phone.link.behaviour = () => 'lost answer';
    await shop.save(phone, shop.transfer(20));
    await shop.pass(1_000);
    await shop.office.setRole(shop.companyId, ANN, null);
    phone.link.behaviour = () => 'ok';
    await shop.sync(phone);
    expect(phone.view).toMatchObject({ isRemoved: true, waiting: [], rejected: [] });
    expect(await shop.booked()).toEqual([30, 20]);
    expect(badge(phone)).not.toContain('pending');
  });
});
