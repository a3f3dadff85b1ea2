import { randomUUID } from 'node:crypto';

import { ENGINES, northGoods, openBeside, startTestServer, type TestServer } from '../testing';

describe.each(ENGINES)('stock on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
  });
  const minutesAgo = (minutes: number) => server.now() - minutes * 60_000;
  const counted = (quantity: number) => ({ count: { quantity } });

  test('a transfer sent twice at once is applied once, with one entry', async () => {
    const { owner, company, transfer, stock } = await northGoods(server);
    const op = transfer(20);
    const answers = await Promise.all([1, 2].map(() => owner.call('POST', '/ops', op)));
    expect(answers.map(({ status, body }) => [status, body])).toEqual(
      Array(2).fill([200, { id: op.id, status: 'applied' }]),
    );
    expect(await stock()).toEqual([30, 20]);
    expect((await company.activity('type=transfer')).entries).toHaveLength(1);
  });

  test('twenty requests at once each take 1 from 10', async () => {
    const { owner, company, adjust, stock } = await northGoods(server);
    await company.apply([adjust(-40, 'sold')]);
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => owner.call('POST', '/ops', adjust(-1, 'sold'))),
    );
    expect(answers.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      ...Array(10).fill('applied'),
      ...Array(10).fill('insufficient_stock'),
    ]);
    expect(await stock()).toEqual([0, 0]);
  });

  test('an undo works once, also in a later request', async () => {
    const { owner, company, transfer, zoneA, zoneB, stock } = await northGoods(server);
    const first = transfer(20);
    await company.apply([transfer(25), first]);
    const undo = () => transfer(20, { fromZoneId: zoneB, toZoneId: zoneA, undoes: first.id });
    await company.apply([undo()]);
    expect(await owner.batch([undo()])).toMatchObject([{ code: 'cannot_undo' }]);
    expect(await stock()).toEqual([25, 25]);
  });

  test('undoing a count gives back only what a late sale had not explained', async () => {
    const { company, adjust, stock } = await northGoods(server);
    const count = adjust(-10, 'counted', counted(40), minutesAgo(10));
    const lateSale = adjust(-7, 'sold', {}, minutesAgo(20));
    const undo = adjust(10, 'counted', { undoes: count.id });
    for (const op of [count, lateSale, undo]) await company.apply([op]);
    expect(await stock()).toEqual([43, 0]);
  });

  test('an applied transfer is still applied when resent after a removal or a deletion', async () => {
    const { owner, company, transfer } = await northGoods(server);
    const staff = await company.addMember('staff');
    const op = transfer(20);
    await company.apply([op], staff);
    await owner.call('DELETE', staff.memberPath);
    expect(await staff.batch([op, transfer(1)])).toMatchObject([
      { status: 'applied' },
      { code: 'not_a_member' },
    ]);
    await owner.call('DELETE', company.path);
    expect(await staff.call('POST', '/ops', op)).toMatchObject({
      status: 200,
      body: { status: 'applied' },
    });
    expect(await owner.batch([transfer(1)])).toMatchObject([{ code: 'not_a_member' }]);
  });

  test('a refused creation takes its stock with it, but not an unrelated change', async () => {
    const { owner, company, adjust } = await northGoods(server);
    const id = randomUUID();
    const outcomes = await owner.batch([
      company.op('item.create', { id, name: 'Twin', barcode: '4006381333931' }),
      adjust(5, 'received', { itemId: id }),
      adjust(5, 'received'),
    ]);
    expect(outcomes).toMatchObject([
      { reason: 'Used by Bolt M6' },
      { code: 'not_found' },
      { status: 'applied', delta: 5 },
    ]);
  });

  test('two items swap barcodes and SKUs in one batch', async () => {
    const { company, bolt } = await northGoods(server);
    const nut = await company.create('item', { name: 'Nut', barcode: '050000463916', sku: 'N' });
    const edit = (id: string, changes: object) =>
      company.op('item.update', { id, changes, updatedAt: new Date().toISOString() });
    await company.apply([
      edit(bolt, { barcode: null }),
      edit(nut, { barcode: '4006381333931', sku: null }),
      edit(bolt, { barcode: '0050000463916', sku: 'n' }),
    ]);
    expect((await company.page()).items).toMatchObject([
      { barcode: '0050000463916', sku: 'n' },
      { barcode: '4006381333931' },
    ]);
  });

  test('the database itself refuses what the rules never write', async () => {
    const { company, bolt } = await northGoods(server);
    await company.create('item', { name: 'Nut', barcode: '050000463916' });
    const db = await openBeside(server.storage);
    const saying = (cause: RegExp) => ({ message: expect.stringMatching(cause) });
    await expect(
      db.updateTable('stockLevels').set({ quantity: -1 }).where('itemId', '=', bolt).execute(),
    ).rejects.toMatchObject(saying(/check constraint/i));
    await expect(
      db
        .updateTable('items')
        .set({ barcodeKeys: '["00050000463916"]' })
        .where('id', '=', bolt)
        .execute(),
    ).rejects.toMatchObject(saying(/unique constraint/i));
    await expect(db.updateTable('activity').set({ at: 0 }).execute()).rejects.toMatchObject(
      saying(/append-only/),
    );
    await expect(db.deleteFrom('activity').execute()).rejects.toMatchObject(saying(/append-only/));
  });
});
