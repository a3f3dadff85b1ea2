import { randomUUID } from 'node:crypto';

import {
  ENGINES,
  northGoods,
  openBeside,
  startTestServer,
  type TestServer,
  TestUser,
} from './testing';

describe.each(ENGINES)('limits on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
  });

  test('one user creates 50 companies a day, also all at once, and a repeat is not one more', async () => {
    const user = await TestUser.signIn(server);
    const create = (id = randomUUID()) => user.call('POST', '/companies', { id, name: 'Goods' });
    const first = await create();
    const answers = await Promise.all(Array.from({ length: 60 }, () => create()));
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(49);
    expect(await create()).toMatchObject({
      status: 429,
      body: { error: { message: 'Too many new companies today. Try again in 24 hours.' } },
    });
    expect((await create(first.body.company.id)).status).toBe(201);
    expect((await user.call('GET', '/companies')).body.companies).toHaveLength(50);
  });

  test('a removed member’s operations are all rejected, and only the first 500 are kept', async () => {
    const { owner, company, adjust } = await northGoods(server);
    const staff = await company.addMember('staff');
    const [sale] = await staff.batch([adjust(-1, 'sold')]);
    await owner.call('DELETE', staff.memberPath);

    for (let batch = 0; batch < 3; batch++) {
      const ops = Array.from({ length: 300 }, () => adjust(-1, 'sold'));
      expect(await staff.batch(ops)).toMatchObject(Array(300).fill({ code: 'not_a_member' }));
    }
    expect(await staff.batch([{ ...adjust(-1, 'sold'), id: sale!.id }])).toEqual([sale]);
    const db = await openBeside(server.storage);
    const rejected = db
      .selectFrom('outcomes')
      .select('operationId')
      .where('status', '=', 'rejected');
    expect(await rejected.where('userId', '=', staff.id).execute()).toHaveLength(500);
  });
});
