import {
  call,
  ENGINES,
  serveInProcess,
  startTestServer,
  temporaryFolder,
  TestUser,
} from '../testing';

const REFUSED = { status: 403, body: { error: { code: 'not_invited' } } };

describe.each(ENGINES)('an invite-only server on %s', engine => {
  const open = async () => {
    const server = await startTestServer(engine, { inviteOnly: true });
    const start = (email: string) => call(server, 'POST', '/auth/start', { email });
    return { server, start };
  };

  test('admits anyone until a company exists, and then its members and invited people', async () => {
    const { server, start } = await open();
    const early = await start('early@example.com');
    const { owner, path } = await (await TestUser.signIn(server)).createCompany();

    expect(await start('bo@example.com')).toMatchObject(REFUSED);
    expect(await server.signInCode('bo@example.com')).toBeUndefined();
    const code = await server.signInCode('early@example.com');
    expect(await call(server, 'POST', '/auth/verify', { ...early.body, code })).toMatchObject(
      REFUSED,
    );

    await owner.call('POST', `${path}/members`, { email: 'Bo@Example.com', role: 'staff' });
    const bo = await TestUser.signIn(server, 'bo@example.com');
    expect((await bo.call('POST', `${path}/join`)).status).toBe(200);
    expect((await start(owner.email)).status).toBe(202);
  });

  test('a removed member can neither sign in again nor stay by creating a company', async () => {
    const { server, start } = await open();
    const { owner, path } = await (await TestUser.signIn(server)).createCompany();
    const email = 'bo@example.com';
    const { body } = await owner.call('POST', `${path}/members`, { email, role: 'staff' });
    const bo = await TestUser.signIn(server, email);
    await owner.call('DELETE', `${path}/members/${body.member.id}`);

    expect(await start(email)).toMatchObject(REFUSED);
    expect(await bo.call('POST', '/companies', { name: 'Mine' })).toMatchObject(REFUSED);
    expect((await owner.call('POST', '/companies', { name: 'Second' })).status).toBe(201);
  });

  test('deleting the only company does not lock its owner out', async () => {
    const { server, start } = await open();
    const { owner, path } = await (await TestUser.signIn(server)).createCompany();
    await owner.call('DELETE', path);
    expect((await start(owner.email)).status).toBe(202);
  });
});

test.each([
  ['a server', () => ['--data', temporaryFolder()]],
  ['the stand-in', () => ['--stand-in']],
])('%s takes --invite-only', async (_name, flags) => {
  const server = await serveInProcess(['--invite-only', ...flags()]);
  await (await TestUser.signIn(server)).createCompany();
  const email = 'stranger@example.com';
  expect(await call(server, 'POST', '/auth/start', { email })).toMatchObject(REFUSED);
});
