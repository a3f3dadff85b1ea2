import { randomUUID } from 'node:crypto';

import type { Session } from '@mbi/domain';

import { call, ENGINES, openBeside, startTestServer, type TestServer, TestUser } from '../testing';

const DAY_MINUTES = 24 * 60;

describe.each(ENGINES)('sign-in on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
  });
  const newEmail = () => `${randomUUID()}@example.com`;
  const verify = (body: object) => call(server, 'POST', '/auth/verify', body);
  const refresh = ({ refreshToken }: Session) =>
    call(server, 'POST', '/auth/refresh', { refreshToken });
  const statusWith = async (session: Session) =>
    (await new TestUser(server, session).call('GET', '/me')).status;

  async function challenge(email = newEmail()) {
    const { status, body } = await call(server, 'POST', '/auth/start', { email });
    expect(status).toBe(202);
    return { challengeId: body.challengeId, code: await server.signInCode(email) };
  }

  test('the first sign-in creates the profile, and a later one keeps it', async () => {
    const first = await TestUser.signIn(server);
    expect(first.session.user.name).toBe('');
    await first.call('PATCH', '/me', { name: 'Kept', phone: '+44 20 7946 0000' });
    const again = await TestUser.signIn(server, first.email.toUpperCase(), 'Ignored');
    expect(again.session.user).toEqual({
      ...first.session.user,
      name: 'Kept',
      phone: '+44 20 7946 0000',
    });
    expect((await again.call('PATCH', '/me', { phone: '' })).body.user).toMatchObject({
      name: 'Kept',
      phone: null,
    });
    expect((await again.call('PATCH', '/me', {})).status).toBe(200);
  });

  test('a code works once, also when sent twice at once', async () => {
    const right = await challenge();
    const results = await Promise.all([verify(right), verify(right)]);
    expect(results.map(result => result.status).sort()).toEqual([200, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const right = await challenge();
    const wrong = { ...right, code: right.code === '000000' ? '000001' : '000000' };
    for (let n = 0; n < tries; n++)
      expect((await verify(wrong)).body.error.code).toBe('wrong_code');
    expect((await verify(right)).status).toBe(status);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes a code gets %i', async (minutes, status) => {
    const right = await challenge();
    server.advanceMinutes(minutes);
    expect((await verify(right)).status).toBe(status);
  });

  test('no code or token is stored as it is', async () => {
    const { session } = await TestUser.signIn(server);
    const { challengeId, code } = await challenge();
    const db = await openBeside(server.storage);
    const rows = [
      ...(await db.selectFrom('tokens').selectAll().execute()),
      ...(await db.selectFrom('challenges').selectAll().execute()),
    ];
    for (const secret of [session.token, session.refreshToken, challengeId, code]) {
      expect(rows.flatMap(Object.values)).not.toContain(secret);
    }
  });

  test('a token lasts an hour, and its refresh token rotates with a short grace', async () => {
    const { session } = await TestUser.signIn(server);
    server.advanceMinutes(60);
    expect(await statusWith(session)).toBe(401);
    const [lost, kept] = [(await refresh(session)).body, (await refresh(session)).body];
    expect([await statusWith(lost), await statusWith(kept)]).toEqual([200, 200]);
    server.advanceMinutes(5);
    expect([(await refresh(session)).status, (await refresh(kept)).status]).toEqual([401, 200]);
    server.advanceMinutes(5);
    expect((await refresh(lost)).status).toBe(401);
  });

  test('a session lapses after 60 idle days, and not while it is used', async () => {
    let { session } = await TestUser.signIn(server);
    for (const [days, status] of [
      [59, 200],
      [59, 200],
      [60, 401],
    ]) {
      server.advanceMinutes(days * DAY_MINUTES);
      const answer = await refresh(session);
      expect(answer.status).toBe(status);
      session = answer.body;
    }
  });

  test.each([
    [false, [401, 200]],
    [true, [200, 401]],
  ])('signing out with others: %s', async (others, statuses) => {
    const { session, email } = await TestUser.signIn(server);
    const both = [session, (await TestUser.signIn(server, email)).session];
    expect(
      (await call(server, 'POST', '/auth/sign-out', { refreshToken: session.refreshToken, others }))
        .status,
    ).toBe(204);
    expect(await Promise.all(both.map(statusWith))).toEqual(statuses);
    expect(await Promise.all(both.map(async each => (await refresh(each)).status))).toEqual(
      statuses,
    );
  });

  test('codes for one email are limited across servers, until the time has passed', async () => {
    const email = newEmail();
    const second = await startTestServer(engine, { ...server.storage, now: server.now });
    for (let n = 0; n < 10; n++) await challenge(email);
    const refused = await call(second, 'POST', '/auth/start', { email });
    expect([refused.status, refused.body.error.code]).toEqual([429, 'rate_limited']);
    server.advanceMinutes(Number(refused.headers.get('retry-after')) / 60);
    await challenge(email);
  });

  test('an address gets 300 codes, and only a trusted proxy can name another', async () => {
    server.advanceMinutes(15);
    const start = async (to: TestServer) =>
      (
        await call(
          to,
          'POST',
          '/auth/start',
          { email: newEmail() },
          { 'x-forwarded-for': '192.0.2.1' },
        )
      ).status;
    for (let n = 0; n < 300; n++) expect(await start(server)).toBe(202);
    const proxied = await startTestServer(engine, {
      ...server.storage,
      now: server.now,
      trustProxy: 'loopback',
    });
    expect([await start(server), await start(proxied)]).toEqual([429, 202]);
  });
});
