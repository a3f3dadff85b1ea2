import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import {
  call,
  connect,
  ENGINES,
  launch,
  newStorage,
  northGoods,
  openBeside,
  serveInProcess,
  startTestServer,
  storageFlags,
  temporaryFolder,
  TestCompany,
  TestUser,
  until,
} from '../testing';

describe.each(ENGINES)('a server process on %s', engine => {
  test('keeps all that it acknowledged when it is killed while writing', async () => {
    const storage = await newStorage(engine);
    const server = await serveInProcess(storageFlags(storage));
    const { owner, company, adjust, transfer } = await northGoods(server);
    await company.apply([adjust(999_950, 'received')]);
    const sent: { id: string }[] = [];
    const acknowledged: string[] = [];
    const writers = Array.from({ length: 8 }, async () => {
      for (;;) {
        const ops = Array.from({ length: 20 }, () => transfer(1));
        sent.push(...ops);
        acknowledged.push(...(await owner.batch(ops)).map(outcome => outcome.id!));
      }
    });
    const stopped = Promise.allSettled(writers);
    await until(() => acknowledged.length > 1500);
    await server.stop('SIGKILL');
    await stopped;

    const db = await openBeside(storage);
    const logged = await db.selectFrom('activity').select('entityId').execute();
    const kept = new Set(logged.map(entry => entry.entityId));
    expect(acknowledged.filter(id => !kept.has(id))).toEqual([]);
    const again = new TestCompany(
      company.id,
      new TestUser(await startTestServer(engine, storage), owner.session),
    );
    await again.apply(sent);
    expect((await again.page()).stockLevels.map(level => level.quantity)).toEqual([
      1_000_000 - sent.length,
      sent.length,
    ]);
  });

  test('answers the request under way before it stops, and logs no token', async () => {
    const server = await serveInProcess(storageFlags(await newStorage(engine)), {
      env: { MBI_LOG_LEVEL: 'info' },
    });
    const { owner, transfer } = await northGoods(server);
    const { token, refreshToken } = owner.session;
    await call(server, 'POST', '/auth/refresh', { refreshToken });
    const device = await connect(owner);
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const slow = request(`${server.url}/ops?slow`, { method: 'POST', headers });
    slow.write(' ');
    await until(() => server.output().includes('/ops?slow'));

    const ended = server.stop('SIGTERM');
    expect((await once(device.socket as never, 'disconnect'))[0]).toBe('transport close');
    server.stop('SIGINT');
    const [answer] = await once(slow.end(JSON.stringify(transfer(1))), 'response');
    expect(answer.resume().statusCode).toBe(200);
    const { status, output } = await ended;
    expect(status).toBe(0);
    for (const secret of [token, refreshToken]) expect(output).not.toContain(secret);
  });
});

test('a full disk is named, and loses nothing that was saved', async () => {
  const storage = await newStorage('sqlite');
  const server = await serveInProcess(storageFlags(storage), { maxFileKilobytes: 3000 });
  const { owner, company, bolt, zoneA, adjust } = await northGoods(server);
  let expected = 50;
  const refused = await until(async () => {
    const ops = Array.from({ length: 100 }, () => adjust(1, 'received'));
    const answer = await owner.call('POST', '/ops/batch', { ops });
    if (answer.status === 200) expected += ops.length;
    return answer.status === 200 ? undefined : { ...answer, ops };
  });
  expect(refused).toMatchObject({ status: 507, body: { error: { code: 'storage_full' } } });
  expect(await company.quantity(bolt, zoneA)).toBe(expected);

  await server.stop('SIGKILL');
  const again = new TestCompany(
    company.id,
    new TestUser(await startTestServer('sqlite', storage), owner.session),
  );
  await again.apply(refused.ops);
  expect(await again.quantity(bolt, zoneA)).toBe(expected + 100);
});

describe('it refuses to start, in one line that names the cause', () => {
  async function expectRefusal(args: string[], cause: string, env = {}) {
    const { status, output } = await launch(['serve', ...args], { env }).ended;
    expect([status, output.trim().split('\n')]).toEqual([1, [expect.stringContaining(cause)]]);
  }

  test('on a port in use', async () => {
    const { port } = new URL((await startTestServer('sqlite')).url);
    await expectRefusal([], `Port ${port} is in use`, { MBI_PORT: port, MBI_STAND_IN: 'true' });
  });

  test('with a folder that it cannot write', async () => {
    const file = join(temporaryFolder(), 'file');
    writeFileSync(file, '');
    await expectRefusal(['--data', join(file, 'data')], 'Cannot write to the data folder');
  });

  test('with the database of a newer release', async () => {
    const storage = await newStorage('sqlite');
    await (await openBeside(storage)).updateTable('schemaVersion').set({ version: 999 }).execute();
    await expectRefusal(storageFlags(storage), 'newer release');
  });

  test('with a stand-in that is given a folder', () =>
    expectRefusal(['--stand-in', '--data', temporaryFolder()], 'neither --data'));

  test('with a sample but the stand-in switched off', () =>
    expectRefusal(['--sample'], '--sample needs --stand-in', { MBI_STAND_IN: 'false' }));
});
