import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { openChangeSocket } from '@mbi/client';
import { startServer } from '@mbi/server';
import { createDevice, type Device, type DeviceState, type KeyValueStorage } from '@mbi/sync';

// The one test on real sockets. The devices' timers never fire, so only an event can bring a pull.

const cleanUps: (() => Promise<void>)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

const noStorage: KeyValueStorage = {
  getAllKeys: async () => [],
  getMany: async () => ({}),
  setMany: async () => {},
  removeMany: async () => {},
  clear: async () => {},
};

function until(device: Device, isDone: (state: DeviceState) => unknown) {
  return new Promise<void>(resolve => {
    const check = () => isDone(device.store.getState()) && resolve();
    device.store.subscribe(check);
    check();
  });
}

test('change events arrive over Socket.IO, also after the server has refused the token', async () => {
  let skippedMs = 0;
  let code = '';
  const mailer = {
    sendCode: async (_email: string, sent: string) => void (code = sent),
    sendInvitation: async () => {},
  };
  const server = await startServer({ mailer, now: () => Date.now() + skippedMs });
  cleanUps.push(server.close);

  const joins = new EventEmitter();
  async function signedInDevice(isWatched: boolean) {
    const device = createDevice({
      openStorage: () => noStorage,
      secrets: { read: async () => null, write: async () => {}, clear: async () => {} },
      newId: randomUUID,
      defaultServerUrl: server.url,
      watchConnection: () => () => {},
      watchForeground: () => () => {},
      clock: { now: Date.now, uptimeMs: () => performance.now(), after: () => () => {} },
      openChangeSocket: (url, listener) =>
        isWatched
          ? openChangeSocket(url, {
              ...listener,
              token() {
                joins.emit('handshake');
                return listener.token();
              },
              onConnectionChange(isUp) {
                listener.onConnectionChange(isUp);
                joins.emit(isUp ? 'up' : 'down');
              },
            })
          : { follow() {}, close() {} },
    });
    cleanUps.push(() => device.stop());
    await device.start();
    await device.verifyCode((await device.signIn('ann@example.com'))!, code);
    return device;
  }

  const writer = await signedInDevice(false);
  const companyId = randomUUID();
  await writer.workspace.createCompany({ id: companyId, name: 'North Goods' });
  const upgraded = once(server.app.server, 'upgrade');
  const reader = await signedInDevice(true);
  await Promise.all([once(joins, 'up'), reader.workspace.openCompany(companyId)]);

  async function expectToHearOf(name: string) {
    await reader.workspace.syncNow();
    const id = randomUUID();
    await writer.company.save([{ id, kind: 'item.create', payload: { id, name } }]);
    await until(reader, ({ view }) => view?.item(id));
    expect(reader.store.getState().view!.item(id)!.name).toBe(name);
  }
  await expectToHearOf('Bolt M6');

  // The socket breaks, and the token expires after the pull which that sets off.
  const [, connection] = await upgraded;
  connection.destroy();
  await once(joins, 'down');
  joins.once('handshake', () => (skippedMs += 2 * 3_600_000));
  await once(joins, 'up');
  await expectToHearOf('Nut M6');
});
