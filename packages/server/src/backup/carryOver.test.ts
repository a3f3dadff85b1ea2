import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { Engine } from '../database/database';
import {
  ENGINES,
  launch,
  newStorage,
  northGoods,
  openBeside,
  serveInProcess,
  startTestServer,
  storageFlags,
  temporaryFolder,
  type TestServer,
  TestUser,
} from '../testing';
import { backup } from './backup';
import { describeRestore, restore } from './restore';

async function backUp({ storage }: Pick<TestServer, 'storage'>) {
  const file = join(temporaryFolder(), 'inventory.backup');
  await backup(file, storage);
  return file;
}

async function backedUpCompany(engine: Engine) {
  const server = await startTestServer(engine);
  const { company, owner } = await northGoods(server);
  const admin = await company.addMember('admin');
  const { cursor } = await company.page();
  const again = (user: TestUser, on = server) => TestUser.signIn(on, user.email);
  const check = async (user: TestUser, id = company.id) =>
    (await user.call('GET', `/companies/${id}/check?since=${cursor}`)).body;
  return { server, company, owner, admin, cursor, again, check, file: await backUp(server) };
}

describe.each(ENGINES)('a restore on %s', engine => {
  test('keeps a removal, with its entry in the log, also when it is run twice', async () => {
    const { server, company, owner, admin, again, check, file } = await backedUpCompany(engine);
    await owner.call('DELETE', admin.memberPath);
    const { databaseId } = await check(owner);
    const { entries } = await company.activity('type=member_changed');
    for (let run = 0; run < 2; run++) {
      expect(await restore(file, server.storage)).toMatchObject({ membersKept: true });
      const removed = await again(admin);
      expect((await removed.call('GET', company.path)).status).toBe(403);
      expect(await check(removed)).toMatchObject({
        databaseId,
        membership: 'removed',
        reset: true,
      });
      const log = await company.activity('type=member_changed', await again(owner));
      expect(log.entries.map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
    }
  });

  test('keeps later roles, members, companies and deletions', async () => {
    const { server, company, owner, admin, again, file } = await backedUpCompany(engine);
    const doomed = await owner.createCompany('Doomed');
    const laterFile = await backUp(server);
    await owner.call('DELETE', doomed.path);
    await owner.call('PATCH', admin.memberPath, { role: 'viewer' });
    const staff = await company.addMember('staff');
    const south = await staff.createCompany('South Goods');
    const companiesOf = async (user: TestUser) =>
      (await (await again(user)).call('GET', '/companies')).body.companies;
    const before = [await companiesOf(owner), await companiesOf(admin), await companiesOf(staff)];
    for (const restored of [file, laterFile]) {
      await restore(restored, server.storage);
      expect([
        await companiesOf(owner),
        await companiesOf(admin),
        await companiesOf(staff),
      ]).toEqual(before);
    }
    const stranger = await TestUser.signIn(server);
    expect((await stranger.call('POST', '/companies', { id: south.id, name: 'Mine' })).status).toBe(
      409,
    );
    expect((await south.page(undefined, await again(staff))).people).toMatchObject([
      { id: staff.id },
    ]);
  });

  test('into other data says to check Members, and brings its database id along', async () => {
    const { company, owner, cursor, again, check, file } = await backedUpCompany(engine);
    const other = await startTestServer(engine);
    const { databaseId } = await check(owner);
    const outsider = await check(await again(owner, other));
    expect(outsider).toMatchObject({ membership: 'unknown', reset: false });
    expect(outsider.databaseId).not.toBe(databaseId);

    expect(describeRestore(await restore(file, other.storage))).toContain('Check Members');
    const moved = await again(owner, other);
    expect(await check(moved)).toMatchObject({ databaseId, membership: 'active', reset: true });
    expect(await company.page(cursor, moved)).toMatchObject({ restore: { membersKept: false } });
  });

  test('over an out-of-date copy takes the members of the newer backup', async () => {
    const { server, owner, admin, again, check, file } = await backedUpCompany(engine);
    const standby = await startTestServer(engine);
    await restore(file, standby.storage);
    await owner.call('DELETE', admin.memberPath);
    expect(await restore(await backUp(server), standby.storage)).toMatchObject({
      membersKept: false,
    });
    expect(await check(await again(admin, standby))).toMatchObject({ membership: 'removed' });
  });

  test('names each import that it loses, to those who can run it again', async () => {
    const { server, company, owner, cursor, again } = await backedUpCompany(engine);
    const staff = await company.addMember('staff');
    const db = await openBeside(server.storage);
    const row = { companyId: company.id, userId: owner.id, stamp: 1, at: 0, importedAt: 0 };
    const addImport = (filename: string) =>
      db
        .insertInto('imports')
        .values({ ...row, id: randomUUID(), filename, fileHash: '', kind: 'stock' })
        .execute();
    await addImport('kept.csv');
    const file = await backUp(server);
    await addImport('lost.csv');

    const restored = await restore(file, server.storage);
    expect(describeRestore(restored)).toMatch(/North Goods: "lost.csv".* time \d{4}-/);
    const lostFor = async (user: TestUser) =>
      (await company.page(cursor, await again(user))).restore!.lostImports;
    expect([await lostFor(owner), await lostFor(staff)]).toMatchObject([
      [{ filename: 'lost.csv' }],
      [],
    ]);
  });

  test('tells an outsider and an invited person nothing about a company', async () => {
    const { server, company, check } = await backedUpCompany(engine);
    const outsider = await TestUser.signIn(server);
    const absent = { ...(await check(outsider, randomUUID())), serverTime: expect.any(String) };
    expect([await check(outsider), await check(await company.invite('staff'))]).toEqual([
      absent,
      absent,
    ]);
  });
});

test('a data folder in use refuses a restore and a second server, until its server is killed', async () => {
  const storage = await newStorage('sqlite');
  const flags = storageFlags(storage);
  const running = await serveInProcess(flags);
  const file = await backUp({ storage });
  await expect(restore(file, storage)).rejects.toThrow('is in use by a server');
  expect(await launch(['serve', '--port', '0', ...flags]).ended).toMatchObject({
    status: 1,
    output: expect.stringContaining('is in use by a server'),
  });
  await running.stop('SIGKILL');
  await expect(restore(file, storage)).resolves.toMatchObject({ membersKept: true });
});
