import { sql } from 'kysely';

import {
  call,
  connect,
  describeOnPostgres,
  ENGINES,
  newStorage,
  northGoods,
  openBeside,
  serveInProcess,
  startTestServer,
  storageFlags,
  type TestServer,
  TestUser,
  until,
} from '../testing';

describe.each(ENGINES)('sockets on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
  });

  async function watchedCompany() {
    const goods = await northGoods(server);
    const staff = await goods.company.addMember('staff');
    const device = await connect(staff);
    await device.join(goods.company.id);
    return { ...goods, staff, device };
  }

  test('a wrong token is refused, and a nonsense join changes nothing', async () => {
    const { staff, device } = await watchedCompany();
    await expect(
      connect({ server, session: { ...staff.session, token: 'wrong' } }),
    ).rejects.toMatchObject({ data: { code: 'unauthorized' } });
    device.socket.emit('join').emit('join', null, 5);
    expect(await device.join({ toString: 1 })).toBe(false);
  });

  test('a batch emits one change; a repeat or a rejection emits none', async () => {
    const { owner, company, transfer, device } = await watchedCompany();
    const ops = [transfer(1), transfer(2)];
    for (const batch of [ops, ops, [transfer(99)]]) await owner.batch(batch);
    expect(await device.heard()).toEqual([
      { companyId: company.id, entityType: 'transfer', entityId: ops[1]!.id },
    ]);
  });

  test('changes of role, name and company are announced', async () => {
    const { owner, company, staff, device } = await watchedCompany();
    await owner.call('PATCH', staff.memberPath, { role: 'viewer' });
    await owner.call('PATCH', '/me', { name: 'Renamed' });
    await owner.call('PATCH', company.path, { name: 'Renamed' });
    await owner.call('DELETE', company.path);
    expect((await device.heard()).map(change => change.entityType)).toEqual([
      'membership',
      'user',
      'company',
      'company',
    ]);
  });

  test('a removed member hears of the removal, and nothing after it', async () => {
    const { owner, company, staff, transfer, device } = await watchedCompany();
    await owner.call('DELETE', staff.memberPath);
    await company.apply([transfer(1)]);
    expect(await device.heard()).toMatchObject([{ entityType: 'membership' }]);
  });

  test('a socket closes with its session', async () => {
    const { staff, device } = await watchedCompany();
    const other = await TestUser.signIn(server, staff.email);
    const kept = await connect(other);
    await call(server, 'POST', '/auth/sign-out', { ...other.session, others: true });
    await until(() => device.socket.disconnected);
    expect(await kept.heard()).toEqual([]);
  });
});

describeOnPostgres('two processes on one PostgreSQL database', () => {
  test('they share stock, outcomes, changes and removals', async () => {
    const flags = storageFlags(await newStorage('postgres'));
    const [first, second] = await Promise.all([serveInProcess(flags), serveInProcess(flags)]);
    const { owner, company, transfer, stock } = await northGoods(first);
    const staff = await company.addMember('staff');
    const ownerOnSecond = new TestUser(second, owner.session);

    const ops = Array.from({ length: 20 }, () => transfer(5));
    const [here, there] = await Promise.all(
      [owner, ownerOnSecond].map(user => Promise.all(ops.map(op => user.batch([op])))),
    );
    expect(there).toEqual(here);
    expect(here!.flat().filter(outcome => outcome.status === 'applied')).toHaveLength(10);
    expect(await stock()).toEqual([0, 50]);

    const [witness, leaver] = [
      await connect(ownerOnSecond),
      await connect(new TestUser(second, staff.session)),
    ];
    for (const device of [witness, leaver]) await device.join(company.id);
    await owner.call('DELETE', staff.memberPath);
    const itemId = await company.create('item', { name: 'Nut' });
    await until(() => witness.changes.at(-1)?.entityId === itemId);
    expect((await leaver.heard()).at(-1)?.entityType).toBe('membership');

    await call(first, 'POST', '/auth/sign-out', staff.session);
    await until(() => leaver.socket.disconnected);
  });

  test('after losing its connections a server recovers, and makes its devices reconnect', async () => {
    const server = await startTestServer('postgres');
    const { owner, company, transfer, stock } = await northGoods(server);
    const device = await connect(owner);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = current_setting('application_name') and pid <> pg_backend_pid()`.execute(
      await openBeside(server.storage),
    );
    await until(() => device.socket.disconnected);
    await company.apply([transfer(20)]);
    expect(await stock()).toEqual([30, 20]);
  });
});
