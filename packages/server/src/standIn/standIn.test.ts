import { buildServer } from '../server';
import { call, connect, startTestServer, TestCompany, TestUser, until } from '../testing';

test('any email signs in at once, with fixed tokens that expire on demand', async () => {
  const server = await startTestServer('sqlite', { standIn: true });
  const user = await TestUser.signIn(server, 'Clerk@example.com');
  const { token, refreshToken } = user.session;
  const refresh = () => call(server, 'POST', '/auth/refresh', { refreshToken });
  expect(user.session.user.name).toBe('clerk');
  server.advanceMinutes(24 * 60);
  expect((await refresh()).body).toMatchObject({ token, refreshToken });

  const device = await connect(user);
  await call(server, 'POST', '/stand-in/expire', { email: user.email });
  expect([(await user.call('GET', '/me')).status, (await refresh()).status]).toEqual([401, 401]);
  await until(() => device.socket.disconnected);

  expect((await TestUser.signIn(server, user.email)).session).toMatchObject({
    token,
    refreshToken,
  });
  expect((await user.call('GET', '/me')).status).toBe(200);
});

test('whoever signs in owns the sample company, and can have a change emitted', async () => {
  const server = await startTestServer('sqlite', { standIn: true, sample: true });
  const user = await TestUser.signIn(server);
  const [{ id: companyId }] = (await user.call('GET', '/companies')).body.companies;
  const { role, branches, zones, items, stockLevels } = await new TestCompany(
    companyId,
    user,
  ).page();
  expect([role, branches.length, items.length]).toEqual(['owner', 3, 40]);
  expect(items[0]).toMatchObject({ otherBarcodes: [{ units: expect.any(Number) }] });
  expect(Object.keys(items[0]!.minimums)).toHaveLength(2);
  const goodsIn = zones.find(zone => zone.name === 'Goods in')!;
  expect(stockLevels.filter(level => level.zoneId === goodsIn.id).length).toBeGreaterThan(5);
  expect(stockLevels.some(level => level.quantity === 0)).toBe(true);

  const device = await connect(user);
  await device.join(companyId);
  await call(server, 'POST', '/stand-in/change', { companyId });
  expect(await device.heard()).toMatchObject([{ companyId }]);
});

test('the real server has none of the stand-in’s calls', async () => {
  const app = await buildServer();
  for (const url of ['/stand-in/expire', '/stand-in/change']) {
    expect((await app.inject({ method: 'POST', url, payload: {} })).statusCode).toBe(404);
  }
  await app.close();
});
