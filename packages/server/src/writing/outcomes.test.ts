import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import {
  ENGINES,
  northGoods,
  openBeside,
  startTestServer,
  type TestServer,
  TestUser,
} from '../testing';

describe.each(ENGINES)('outcomes on %s', engine => {
  let server: TestServer;
  let db: Awaited<ReturnType<typeof openBeside>>;
  beforeAll(async () => {
    server = await startTestServer(engine);
    db = await openBeside(server.storage);
  });
  const stored = (id: string) =>
    db.selectFrom('outcomes').selectAll().where('operationId', '=', id).execute();

  test('an id keeps its first outcome, whatever it holds later', async () => {
    const { owner, company, adjust, transfer, stock } = await northGoods(server);
    const tooMany = transfer(60);
    const [first, twin] = await owner.batch([tooMany, { ...transfer(1), id: tooMany.id }]);
    expect(first).toMatchObject({ code: 'insufficient_stock', available: 50 });
    await company.apply([adjust(50, 'received')]);
    expect([twin, ...(await owner.batch([tooMany, { ...tooMany, payload: null }]))]).toEqual([
      first,
      first,
      first,
    ]);
    expect(await stock()).toEqual([100, 0]);
  });

  test('a rejection of a resent operation is not kept, so that it applies once it fits', async () => {
    const { owner, company, adjust, transfer, stock } = await northGoods(server);
    const resent = { ...transfer(60), resent: true };
    expect(await owner.batch([resent])).toMatchObject([{ code: 'insufficient_stock' }]);
    expect(await stored(resent.id)).toEqual([]);
    await company.apply([adjust(20, 'received'), resent, resent]);
    expect(await stock()).toEqual([10, 60]);
  });

  test('a notice is kept with its outcome', async () => {
    const { owner, company, bolt } = await northGoods(server);
    const { cursor } = await company.page();
    const changes = { name: 'Bolt', sku: 'B' };
    const edit = company.op('item.update', {
      id: bolt,
      changes,
      updatedAt: '2020-01-01T00:00:00Z',
    });
    const notice = 'Bolt M6 keeps its name and SKU from an edit made after yours';
    const outcomes = [{ id: edit.id, status: 'applied', notice }];
    expect(await owner.batch([edit])).toEqual(outcomes);
    expect(await owner.batch([edit])).toEqual(outcomes);
    expect((await company.page(cursor)).outcomes).toEqual(outcomes);
  });

  test('the lines of a tally keep its id in the log', async () => {
    const { company, adjust, transfer } = await northGoods(server);
    const tallyId = randomUUID();
    await company.apply([adjust(-1, 'sold', { tallyId }), transfer(1, { tallyId }), transfer(1)]);
    const { entries } = await company.activity('limit=3');
    expect(entries.map(({ after }) => after?.tallyId)).toEqual([undefined, tallyId, tallyId]);
  });

  test('two users may use the same id', async () => {
    const { company, transfer, stock } = await northGoods(server);
    const op = transfer(10);
    await Promise.all([company.apply([op], await company.addMember('staff')), company.apply([op])]);
    expect(await stock()).toEqual([30, 20]);
  });

  test('a batch may mix companies and nonsense, and answers in order', async () => {
    const { owner, transfer } = await northGoods(server);
    const other = await owner.createCompany('Other');
    const ops = [
      transfer(1),
      other.op('item.create', { id: randomUUID(), name: 'Bolt', barcode: '4006381333931' }),
      null,
      { ...transfer(1), companyId: randomUUID() },
      { ...transfer(1), companyId: other.id },
      { id: 'seven' },
      transfer(1.5),
      transfer(49),
    ];
    const outcomes = await owner.batch(ops);
    expect(outcomes.map(outcome => outcome.id)).toEqual(ops.map(op => op?.id ?? null));
    expect(outcomes.map(outcome => ('code' in outcome ? outcome.code : outcome.status))).toEqual(
      'applied applied malformed not_a_member not_found malformed malformed applied'.split(' '),
    );
  });

  test('a malformed operation is a 400 that names the field, and is kept with its request', async () => {
    const { owner, transfer } = await northGoods(server);
    const op = transfer(1.5);
    expect(await owner.call('POST', '/ops', op)).toMatchObject({
      status: 400,
      body: { id: op.id, code: 'malformed', reason: expect.stringContaining('payload.quantity') },
    });
    expect(await stored(op.id)).toMatchObject([
      {
        userId: owner.id,
        kind: op.kind,
        payload: JSON.stringify(op.payload),
        madeAt: Date.parse(op.clientCreatedAt),
      },
    ]);
  });

  test('text that databases refuse, and deep nesting, fail only their own operation', async () => {
    const { owner, company, transfer } = await northGoods(server);
    const ops = [
      company.op('item.create', { id: randomUUID(), name: 'a\0b' }),
      company.op('item.update', { id: randomUUID(), changes: { '\0\ud800': 1 }, updatedAt: '' }),
      company.op('\0', {}),
      company.op('stock.adjust', { note: 'DEEP' }),
      transfer(1),
    ];
    const text = JSON.stringify({ ops }).replace('"DEEP"', '['.repeat(50_000) + ']'.repeat(50_000));
    const { body } = await owner.call('POST', '/ops/batch', text);
    expect(body.outcomes).toMatchObject([
      ...Array(4).fill({ code: 'malformed' }),
      { status: 'applied' },
    ]);
  });

  test('nothing is kept of an outsider’s operation', async () => {
    const { transfer } = await northGoods(server);
    const op = transfer(1);
    const answer = await (await TestUser.signIn(server)).call('POST', '/ops', op);
    expect(answer).toMatchObject({ status: 403, body: { id: op.id, code: 'not_a_member' } });
    expect(await stored(op.id)).toEqual([]);
  });

  test('a request that fails in the database does not fail those sharing its commit', async () => {
    const { owner, transfer, stock } = await northGoods(server);
    await sql`create unique index poison on activity ("companyId") where details like '%poison%'`.execute(
      db,
    );
    const poisoned = [transfer(1, { note: 'poison' }), transfer(1, { note: 'poison' })];
    // Injected requests arrive in the same turn, so they share a commit.
    const headers = { authorization: `Bearer ${owner.session.token}` };
    const answers = await Promise.all(
      [[transfer(2)], poisoned, [transfer(3)]].map(ops =>
        server.app.inject({ method: 'POST', url: '/ops/batch', headers, payload: { ops } }),
      ),
    );
    expect(answers.map(answer => answer.statusCode)).toEqual([200, 500, 200]);
    expect(await stock()).toEqual([45, 5]);
  });
});
