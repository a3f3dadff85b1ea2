import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { sql } from 'kysely';

import {
  call,
  cleanUp,
  connect as connectDevice,
  describeOnPostgres,
  newStorage,
  northGoods,
  openBeside,
  startTestServer,
  until,
} from '../testing';

/** A server that reaches its database over a wire which the test can break. */
async function startBehindWire() {
  const direct = await newStorage('postgres');
  const url = new URL(direct.databaseUrl!);
  const database = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let isStopped = false;
  const wire = createServer({ allowHalfOpen: true }, near => {
    if (isStopped) return void near.destroy();
    const far = connect(database);
    sockets.push(...[near, far].map(socket => socket.on('error', () => {})));
    near.pipe(far).pipe(near);
  });
  await once(wire.listen(0, '127.0.0.1'), 'listening');
  const cut = () => sockets.forEach(socket => socket.destroy());
  cleanUp(() => {
    wire.close();
    cut();
  });
  url.host = `127.0.0.1:${(wire.address() as AddressInfo).port}`;
  return {
    server: await startTestServer('postgres', { databaseUrl: url.href }),
    direct,
    /** The open connections stay open and carry nothing. New ones work. */
    silence: () => sockets.forEach(socket => socket.unpipe()),
    setStopped(stopped: boolean) {
      isStopped = stopped;
      if (stopped) cut();
    },
  };
}

describeOnPostgres('when PostgreSQL', () => {
  test('is stopped, /health answers 503 until it is back', async () => {
    const { server, setStopped } = await startBehindWire();
    const health = () => call(server, 'GET', '/health');
    expect((await health()).status).toBe(200);
    setStopped(true);
    expect(await health()).toMatchObject({
      status: 503,
      body: { error: { code: 'database_unavailable' } },
    });
    setStopped(false);
    expect((await health()).status).toBe(200);
  });

  test('goes silent in the middle of a commit, the server recovers by itself', async () => {
    const { server, direct, silence } = await startBehindWire();
    const { owner, company, transfer, stock } = await northGoods(server);
    const device = await connectDevice(owner);
    const [beside, ops] = [await openBeside(direct), [transfer(20)]];
    const send = () => owner.call('POST', '/ops/batch', { ops });

    // The request gets the company's lock just after its connection has gone silent.
    const { hanging } = await beside.transaction().execute(async tx => {
      await tx
        .selectFrom('companies')
        .select('id')
        .where('id', '=', company.id)
        .forUpdate()
        .execute();
      const sent = send();
      const waiting = sql`select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`;
      await until(async () => (await waiting.execute(tx)).rows.length > 0);
      silence();
      return { hanging: sent };
    });

    expect((await hanging).status).toBeGreaterThanOrEqual(500);
    expect((await send()).body.outcomes).toMatchObject([{ status: 'applied' }]);
    expect(await stock()).toEqual([30, 20]);
    await until(() => device.socket.disconnected);
  }, 45_000);
});
