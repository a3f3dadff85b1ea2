import { randomUUID } from 'node:crypto';

import { operationSchema, type Role, ROLES } from '@mbi/domain';

import {
  call,
  connect,
  ENGINES,
  northGoods,
  startTestServer,
  type TestServer,
  TestUser,
} from '../testing';

type Goods = Awaited<ReturnType<typeof northGoods>>;
type Request = [method: string, path: string, body?: unknown];
type Case = [name: string, leastRole: Role, request: (goods: Goods) => Request | Promise<Request>];

const NOUNS = {
  branch: { leastRole: 'admin', fields: () => ({ name: 'New', kind: 'store' }) },
  zone: {
    leastRole: 'manager',
    fields: (goods: Goods) => ({ name: randomUUID(), branchId: goods.shop }),
  },
  item: { leastRole: 'manager', fields: () => ({ name: 'New' }) },
} as const;

const OPERATIONS: Case[] = [
  ['stock.adjust', 'staff', ({ adjust }) => ['POST', '/ops', adjust(-1, 'sold')]],
  ['stock.transfer', 'staff', ({ transfer }) => ['POST', '/ops', transfer(1)]],
  ...['item.addBarcode', 'item.removeBarcode', 'item.setMinimum'].map((kind): Case => [
    kind,
    'manager',
    ({ company, bolt: id, shop: branchId }) => {
      const payload = { id, branchId, barcode: '73513537', minimum: 6 };
      return ['POST', '/ops', company.op(kind, payload)];
    },
  ]),
  ...(['branch', 'zone', 'item'] as const).flatMap(noun =>
    ['create', 'update', 'archive', 'restore', 'delete'].map((action): Case => [
      `${noun}.${action}`,
      NOUNS[noun].leastRole,
      async goods => {
        const fields = NOUNS[noun].fields(goods);
        const edit = { changes: { name: randomUUID() }, updatedAt: new Date().toISOString() };
        const payload =
          action === 'create'
            ? { id: randomUUID(), ...fields }
            : { id: await goods.company.create(noun, fields), ...edit };
        return ['POST', '/ops', goods.company.op(`${noun}.${action}`, payload)];
      },
    ]),
  ),
];

const invitation = (role: Role) => ({ email: `${randomUUID()}@example.com`, role });
async function memberPath({ owner, company }: Goods, role: Role) {
  const { body } = await owner.call('POST', `${company.path}/members`, invitation(role));
  return `${company.path}/members/${body.member.id}`;
}

const CALLS: Case[] = [
  ['read the company', 'viewer', ({ company }) => ['GET', company.path]],
  ['pull', 'viewer', ({ company }) => ['GET', `${company.path}/snapshot`]],
  ['read activity', 'viewer', ({ company }) => ['GET', `${company.path}/activity`]],
  ['preview', 'viewer', ({ company }) => ['POST', `${company.path}/preview`, { ops: [] }]],
  ['edit the company', 'admin', ({ company }) => ['PATCH', company.path, { leadTimeDays: 3 }]],
  ['list members', 'admin', ({ company }) => ['GET', `${company.path}/members`]],
  [
    'invite an admin',
    'admin',
    ({ company }) => ['POST', `${company.path}/members`, invitation('admin')],
  ],
  [
    'invite an owner',
    'owner',
    ({ company }) => ['POST', `${company.path}/members`, invitation('owner')],
  ],
  [
    'demote an admin',
    'admin',
    async goods => ['PATCH', await memberPath(goods, 'admin'), { role: 'staff' }],
  ],
  [
    'make an owner',
    'owner',
    async goods => ['PATCH', await memberPath(goods, 'staff'), { role: 'owner' }],
  ],
  [
    'demote an owner',
    'owner',
    async goods => ['PATCH', await memberPath(goods, 'owner'), { role: 'staff' }],
  ],
  ['remove an admin', 'admin', async goods => ['DELETE', await memberPath(goods, 'admin')]],
  ['remove an owner', 'owner', async goods => ['DELETE', await memberPath(goods, 'owner')]],
];
const DELETION: Case = ['delete the company', 'owner', ({ company }) => ['DELETE', company.path]];

test('the table holds every kind of operation', () => {
  const kinds = operationSchema.options.map(option => option.shape.kind.value);
  expect(OPERATIONS.map(([kind]) => kind).sort()).toEqual(kinds.sort());
});

describe.each(ENGINES)('roles on %s', engine => {
  let server: TestServer;
  let goods: Goods;
  let other: Goods;
  const people = new Map<string, TestUser>();
  const isMember = (who: string) => ROLES.includes(who as Role);

  beforeAll(async () => {
    server = await startTestServer(engine);
    [goods, other] = [await northGoods(server), await northGoods(server)];
    const removed = await goods.company.addMember('owner');
    await goods.owner.call('DELETE', removed.memberPath);
    people
      .set('outsider', other.owner)
      .set('invited', await goods.company.invite('owner'))
      .set('removed', removed);
    for (const role of ROLES.toReversed()) people.set(role, await goods.company.addMember(role));
  });

  test('only members join the room and hear changes', async () => {
    for (const [who, user] of people) {
      const device = await connect(user);
      const joined = await device.join(goods.company.id);
      await goods.company.apply([goods.adjust(1, 'received')]);
      expect([who, joined, (await device.heard()).length]).toEqual([
        who,
        isMember(who),
        Number(isMember(who)),
      ]);
    }
  });

  test('neither an outsider nor a removed member can join', async () => {
    for (const who of ['outsider', 'removed']) {
      expect((await people.get(who)!.call('POST', `${goods.company.path}/join`)).status).toBe(403);
    }
  });

  test('another company’s ids are not found, even by an owner of both', async () => {
    const { owner, company, adjust, transfer } = goods;
    await other.company.addMember('owner', owner.email);
    const foreign = other.transfer(5);
    await other.company.apply([foreign], owner);
    const records = Object.entries({ branch: other.shop, zone: other.zoneB, item: other.bolt });
    const edit = { changes: { name: 'Taken' }, updatedAt: new Date().toISOString() };
    const ops = [
      adjust(1, 'received', { itemId: other.bolt }),
      adjust(1, 'received', { zoneId: other.zoneA }),
      transfer(1, { toZoneId: other.zoneB }),
      transfer(1, { fromZoneId: other.zoneA }),
      company.op('zone.create', { id: randomUUID(), branchId: other.depot, name: 'Z' }),
      ...records.flatMap(([noun, id]) =>
        ['update', 'archive', 'restore', 'delete'].map(action =>
          company.op(`${noun}.${action}`, { id, ...edit }),
        ),
      ),
    ];
    expect(await owner.batch(ops)).toMatchObject(ops.map(() => ({ code: 'not_found' })));
    expect(await owner.batch([transfer(5, { undoes: foreign.id })])).toMatchObject([
      { code: 'cannot_undo' },
    ]);
    expect((await company.activity(`itemId=${other.bolt}`)).entries).toEqual([]);
    const path = (await memberPath(other, 'staff')).replace(other.company.id, company.id);
    expect((await owner.call('DELETE', path)).status).toBe(404);
    await company.apply([company.op('item.create', { id: other.bolt, name: 'Same id' })]);
    expect((await other.company.page()).items).toMatchObject([{ name: 'Bolt M6' }]);
  });

  test.each([...OPERATIONS, ...CALLS, DELETION])(
    '%s needs %s',
    async (_name, leastRole, request) => {
      expect(await call(server, ...(await request(goods)))).toMatchObject({
        status: 401,
        body: { error: { code: 'unauthorized' } },
      });
      for (const [who, user] of people) {
        const { status, body } = await user.call(...(await request(goods)));
        const isAllowed = isMember(who) && ROLES.indexOf(who as Role) <= ROLES.indexOf(leastRole);
        const refusal = [403, isMember(who) ? 'forbidden' : 'not_a_member'];
        expect([who, status < 300 ? 'done' : status, body.error?.code ?? body.code]).toEqual([
          who,
          ...(isAllowed ? ['done', undefined] : refusal),
        ]);
      }
    },
  );

  test.each(CALLS)(
    'to %s of a deleted, unknown or unreadable company is the same 403',
    async (_name, _role, request) => {
      const [method, path, body] = await request(other);
      for (const id of [goods.company.id, randomUUID(), '%00']) {
        const answer = await goods.owner.call(method, path.replace(other.company.id, id), body);
        expect([answer.status, answer.body.error.code]).toEqual([403, 'not_a_member']);
      }
    },
  );
});
