import { randomUUID } from 'node:crypto';

import { answers } from '@mbi/domain';

import { ENGINES, startTestServer, type TestCompany, type TestServer, TestUser } from '../testing';

describe.each(ENGINES)('companies and members on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
  });
  const newCompany = async () => (await TestUser.signIn(server)).createCompany();
  const companiesOf = async (user: TestUser) =>
    answers.companies.parse((await user.call('GET', '/companies')).body).companies;
  const membersOf = async ({ path, owner }: TestCompany, user = owner) =>
    answers.members.parse((await user.call('GET', `${path}/members`)).body).members;

  test('its creator’s repeat gets the company again, and anyone else’s a 409', async () => {
    const [creator, stranger] = [await TestUser.signIn(server), await TestUser.signIn(server)];
    const request = { id: randomUUID(), name: ' North Goods ', timeZone: 'Pacific/Auckland' };
    const [first, second] = await Promise.all(
      [1, 2].map(() => creator.call('POST', '/companies', request)),
    );
    expect(first).toMatchObject({
      status: 201,
      body: { company: { ...request, name: 'North Goods' } },
    });
    expect(second).toMatchObject({ status: 201, body: first!.body });
    expect((await stranger.call('POST', '/companies', request)).status).toBe(409);
    expect(await companiesOf(creator)).toEqual([
      { id: request.id, name: 'North Goods', role: 'owner', status: 'active' },
    ]);
    expect(await companiesOf(stranger)).toEqual([]);
  });

  test('settings are checked, and reach a pull', async () => {
    const company = await newCompany();
    const { cursor } = await company.page();
    expect((await company.owner.call('PATCH', company.path, { timeZone: 'Mars' })).status).toBe(
      400,
    );
    await company.owner.call('PATCH', company.path, { name: 'South Goods', serviceLevel: 0.99 });
    const page = await company.page(cursor);
    expect(page.company).toMatchObject({
      name: 'South Goods',
      serviceLevel: 0.99,
      timeZone: 'UTC',
    });
    expect(page.cursor).not.toBe(cursor);
  });

  test('an invitation in any letter case is one person, who can join, leave and return', async () => {
    const company = await newCompany();
    const invite = (role: string) =>
      company.owner.call('POST', `${company.path}/members`, { email: 'Ann@Example.com ', role });
    const { status, body } = await invite('staff');
    expect([status, body.member]).toMatchObject([
      201,
      { email: 'ann@example.com', status: 'invited', userId: null },
    ]);
    expect(server.invitations.at(-1)).toMatchObject({
      email: 'ann@example.com',
      companyName: 'North Goods',
    });

    const ann = await TestUser.signIn(server, 'ann@example.com', 'Ann');
    expect(await companiesOf(ann)).toMatchObject([{ role: 'staff', status: 'invited' }]);
    const accept = async () => (await ann.call('POST', `${company.path}/join`)).status;
    expect([await accept(), await accept()]).toEqual([200, 200]);
    expect(await membersOf(company)).toContainEqual(
      expect.objectContaining({ name: 'Ann', userId: ann.id, status: 'active' }),
    );
    expect((await invite('admin')).body.error.code).toBe('already_member');

    await company.owner.call('DELETE', `${company.path}/members/${body.member.id}`);
    expect([await companiesOf(ann), (await membersOf(company)).length]).toEqual([[], 1]);
    await invite('viewer');
    await ann.call('POST', `${company.path}/join`);
    expect((await company.page('', ann)).role).toBe('viewer');
    expect((await company.activity('type=member_changed')).entries).toHaveLength(6);
  });

  test('only an open invitation can be declined, and that tells the company no name', async () => {
    const company = await newCompany();
    const [invited, outsider] = [await company.invite('staff'), await TestUser.signIn(server)];
    const answer = async (user: TestUser, verb = 'decline') =>
      (await user.call('POST', `${company.path}/${verb}`)).status;
    expect([await answer(outsider), await answer(company.owner)]).toEqual([403, 409]);
    expect([await answer(invited), await answer(invited, 'join')]).toEqual([204, 403]);
    expect([await companiesOf(invited), (await membersOf(company)).length]).toEqual([[], 1]);
    expect((await company.page()).people.map(({ id }) => id)).toEqual([company.owner.id]);

    await company.owner.call('POST', `${company.path}/members`, {
      email: invited.email,
      role: 'staff',
    });
    expect(await answer(invited, 'join')).toBe(200);
  });

  test('an invitation names whoever sent it last', async () => {
    const company = await newCompany();
    const [admin, invited] = [await company.addMember('admin'), await company.invite('staff')];
    await admin.call('PATCH', '/me', { name: 'Bo' });
    expect(await companiesOf(invited)).toMatchObject([
      { invitedBy: { email: company.owner.email } },
    ]);
    await admin.call('POST', `${company.path}/members`, { email: invited.email, role: 'viewer' });
    expect((await companiesOf(invited))[0]!.invitedBy).toEqual({ name: 'Bo', email: admin.email });
  });

  test('any member can leave, also twice, and an outsider cannot', async () => {
    const company = await newCompany();
    const [viewer, outsider] = [await company.addMember('viewer'), await TestUser.signIn(server)];
    const leave = async (user: TestUser) =>
      (await user.call('POST', `${company.path}/leave`)).status;
    expect([await leave(viewer), await leave(viewer), await leave(outsider)]).toEqual([
      204, 204, 403,
    ]);
    expect([await companiesOf(viewer), (await membersOf(company)).length]).toEqual([[], 1]);
    const [left, joined] = (await company.activity('type=member_changed')).entries;
    expect([left, joined]).toMatchObject([
      { userId: viewer.id, after: { status: 'removed', userId: viewer.id } },
      { after: { status: 'active' } },
    ]);
  });

  test('an admin cannot replace an owner’s invitation', async () => {
    const company = await newCompany();
    const [admin, { email }] = [await company.addMember('admin'), await company.invite('owner')];
    expect(
      (await admin.call('POST', `${company.path}/members`, { email, role: 'staff' })).status,
    ).toBe(403);
  });

  test('the last owner stays, and an invited owner does not count', async () => {
    const company = await newCompany();
    const path = `${company.path}/members/${(await membersOf(company))[0]!.id}`;
    await company.invite('owner');
    for (const answer of [
      await company.owner.call('PATCH', path, { role: 'admin' }),
      await company.owner.call('DELETE', path),
      await company.owner.call('POST', `${company.path}/leave`),
    ]) {
      expect([answer.status, answer.body.error.code]).toEqual([409, 'last_owner']);
    }
    expect((await company.page()).role).toBe('owner');
  });

  test.each(['each other', 'themselves'])(
    'two owners who demote %s at once leave one',
    async whom => {
      for (let round = 0; round < 5; round++) {
        const company = await newCompany();
        const paths = [`${company.path}/members/${(await membersOf(company))[0]!.id}`];
        const second = await company.addMember('owner');
        paths[whom === 'themselves' ? 'push' : 'unshift'](second.memberPath);
        const results = await Promise.all(
          [company.owner, second].map((user, n) =>
            user.call('PATCH', paths[n]!, { role: 'admin' }),
          ),
        );
        expect(results.map(result => result.status).sort()).toEqual([
          200,
          whom === 'themselves' ? 409 : 403,
        ]);
        expect((await membersOf(company)).map(member => member.role).sort()).toEqual([
          'admin',
          'owner',
        ]);
      }
    },
  );

  test('a deleted company leaves every list, and cannot be joined', async () => {
    const company = await newCompany();
    const invited = await company.invite('staff');
    expect((await company.owner.call('DELETE', company.path)).status).toBe(204);
    expect([await companiesOf(company.owner), await companiesOf(invited)]).toEqual([[], []]);
    expect((await invited.call('POST', `${company.path}/join`)).status).toBe(403);
  });
});
