import { join } from 'node:path';

import fc from 'fast-check';
import { sql } from 'kysely';
import Papa from 'papaparse';

import { backup } from '../backup/backup';
import { restore } from '../backup/restore';
import {
  ENGINES,
  openBeside,
  startTestServer,
  temporaryFolder,
  TestCompany,
  TestUser,
} from '../testing';
import { actionsOf, csv, importing, workbook } from './testing/importing';

/** Enough for two commits. */
const LINES = 530;
const longFile = csv(
  'Name,Branch,Zone,Qty',
  ...Array.from({ length: LINES }, (_, index) => `Part ${index},Yard,Z${index % 7},${index + 1}`),
);
const longHoldings = {
  'Bolt M6 in Depot/A': 50,
  ...Object.fromEntries(
    Array.from({ length: LINES }, (_, index) => [`Part ${index} in Yard/Z${index % 7}`, index + 1]),
  ),
};

describe.each(ENGINES)('on %s', engine => {
  let server;
  let goods;

  beforeAll(async () => {
    server = await startTestServer(engine);
  });
  beforeEach(async () => {
    goods = await importing(server);
  });

  test('a preview changes nothing, and says just what the import then does, once', async () => {
    const before = await goods.cursor();
    const preview = await goods.preview(longFile);
    expect(await goods.cursor()).toBe(before);
    expect(await goods.apply(longFile)).toEqual(preview);
    expect(await goods.holdings()).toEqual(longHoldings);

    const after = await goods.cursor();
    expect((await goods.apply(longFile, { overwrite: true })).counts.unchanged).toBe(LINES);
    expect(await goods.cursor()).toBe(after);
  });

  test('the changes are in the activity log, with the file’s name', async () => {
    await goods.apply(csv('Name,Qty', 'Nut,5'), { zoneId: goods.zoneA, filename: 'monday.csv' });
    expect((await goods.company.activity('limit=2')).entries).toMatchObject([
      { userId: goods.owner.id, after: { delta: 5, note: 'Imported from monday.csv' } },
      { type: 'item_created', after: { name: 'Nut' } },
    ]);
  });

  test('an imported quantity can be undone', async () => {
    const { company, zoneA: zoneId } = goods;
    await goods.apply(csv('Name,Qty', 'Nut,5', 'Pin,7'), { zoneId });
    const [, { entityId: undoes, itemId }] = (await company.activity('type=adjustment')).entries;
    const undo = { itemId, zoneId, delta: -5, reason: 'counted', undoes };
    await company.apply([company.op('stock.adjust', undo)]);
    expect(await goods.holdings()).toMatchObject({ 'Nut in Depot/A': 0, 'Pin in Depot/A': 7 });
  });

  test('movements during an import leave the stock equal to the ledger', async () => {
    const file = `${longFile}Bolt M6,Depot,A,40\n`;
    let isOver = false;
    const running = goods.apply(file, { overwrite: true }).finally(() => (isOver = true));
    while (!isOver) await goods.company.apply([goods.adjust(1, 'received')]);
    expect((await running).problems).toEqual([]);
    const { body } = await goods.owner.call(
      'GET',
      `${goods.company.path}/reports/stock?search=bolt`,
    );
    const [held] = await goods.stock();
    expect(body.totals.quantity).toBe(held);
  });

  test('the same file at once, through two servers, is imported once', async () => {
    const peer = engine === 'postgres' ? await startTestServer(engine, server.storage) : server;
    const results = await Promise.all([
      goods.apply(longFile),
      goods.apply(longFile, {}, new TestUser(peer, goods.owner.session)),
    ]);
    expect(results[0].counts.create + results[1].counts.create).toBe(LINES);
    expect(await goods.items()).toHaveLength(LINES + 1);
    expect(await goods.holdings()).toEqual(longHoldings);
  });

  test('progress comes as lines of JSON, and the result last', async () => {
    const { body } = await goods.send(longFile, { progress: true });
    const events = body.trim().split('\n').map(JSON.parse);
    expect(events[0].progress.done).toBeLessThan(LINES);
    expect(events.at(-2)).toEqual({ progress: { done: LINES, total: LINES } });
    expect(events.at(-1).result.counts.create).toBe(LINES);
  });

  test('an import goes on when its caller hangs up', async () => {
    const response = await goods.start(longFile);
    await response.body.cancel();
    while ((await goods.items()).length <= LINES);
    expect(await goods.holdings()).toEqual(longHoldings);
  });

  const asItIs = async file => file;
  const savedAsWorkbook = file =>
    workbook({
      stock: Papa.parse<string[]>(String(file).replace('\uFFFF', '_xFFFF_'), {
        skipEmptyLines: true,
      }).data,
    });

  test.each([
    ['CSV', 'csv', asItIs],
    ['XLSX', 'xlsx', asItIs],
    ['CSV saved as a workbook', 'csv', savedAsWorkbook],
  ])('a stock export as %s imports again unchanged', async (_, format, save) => {
    const { company, depot } = goods;
    const zoneId = await company.create('zone', {
      branchId: depot,
      name: '-1',
      aisle: '03',
      shelf: '#N/A',
    });
    const odd = [
      { name: '=1+1', sku: '007', barcode: '030955168463' },
      { name: '\'=a, "b"  c', sku: '1-2', unit: '+m' },
      { name: "'Tis", sku: "'12" },
      { name: '=A' },
      { name: "'=A" },
      { name: "''=A" },
      { name: "'90", unit: "'" },
      { name: "'007" },
      { name: 'No\u00a0break', sku: 'N\u00a01' },
      { name: 'Total' },
      { name: '#N/A', unit: '#REF!' },
      { name: 'Lens \uFFFD\uFFFF', sku: '1.5E+10' },
      { name: 'Tabbed', sku: '1.5E+1' },
      { name: 'Quoted', sku: '="7"' },
      { name: 'Bolt M6' },
      { name: 'Twin' },
      { name: 'Twin' },
    ];
    for (const fields of odd) {
      const itemId = await company.create('item', fields);
      const received = { itemId, zoneId, delta: 1200, reason: 'received' };
      await company.apply([company.op('stock.adjust', received)]);
    }
    const response = await fetch(`${server.url}${company.path}/reports/stock.${format}`, {
      headers: { authorization: `Bearer ${goods.owner.session.token}` },
    });
    const file = await save(Buffer.from(await response.arrayBuffer()));
    const result = await goods.apply(file, { overwrite: true });
    expect(result.problems).toEqual([]);
    expect(actionsOf(result)).toEqual(Array(odd.length + 1).fill('unchanged'));
    expect(result.rows.find(row => row.sku === '007')).toMatchObject(odd[0]);

    const elsewhere = await (await importing(server)).preview(file);
    expect(elsewhere.rows.map(row => row.name).sort()).toEqual(
      [...odd.map(item => item.name.replace('\u00a0', ' ')), 'Bolt M6'].sort(),
    );
  });
});

const FAILURES = {
  sqlite: {
    add: sql`create trigger failing before insert on stockLevels when new.quantity = 520
      begin select raise(abort, 'failing'); end`,
    drop: sql`drop trigger failing`,
  },
  postgres: {
    add: sql`alter table "stockLevels" add constraint failing check (quantity <> 520)`,
    drop: sql`alter table "stockLevels" drop constraint failing`,
  },
};

test.each(ENGINES)(
  'on %s, a failed import leaves whole lines, and can be finished',
  async engine => {
    const server = await startTestServer(engine);
    const goods = await importing(server);
    const db = await openBeside(server.storage);
    await FAILURES[engine].add.execute(db);
    const { body } = await goods.send(longFile, { progress: true });
    const events = body.trim().split('\n').map(JSON.parse);
    expect(events.at(-1).error.code).toBe('internal');
    const { done } = events.at(-2).progress;
    expect(await goods.items()).toHaveLength(done + 1);
    expect(Object.keys(await goods.holdings())).toHaveLength(done + 1);

    await FAILURES[engine].drop.execute(db);
    expect((await goods.apply(longFile)).counts).toMatchObject({ unchanged: done, skip: 0 });
    expect(await goods.holdings()).toEqual(longHoldings);
  },
);

test('an import stops if the data is restored under it', async () => {
  const server = await startTestServer('sqlite');
  const goods = await importing(server);
  const db = await openBeside(server.storage);
  // A restore forgets all commits.
  await sql`create trigger restoring after insert on stockLevels
    begin delete from commits; end`.execute(db);
  const { status, body } = await goods.send(longFile);
  expect([status, body.error.code]).toEqual([409, 'restored']);
});

test('after a restore, importing the file again at its time lets later changes fit again', async () => {
  const server = await startTestServer('sqlite');
  const goods = await importing(server);
  const saved = join(temporaryFolder(), 'inventory.backup');
  await backup(saved, server.storage);
  const file = csv('Name,Branch,Zone,Qty', 'Nut,Yard,C,9');
  await goods.apply(file, { filename: 'yard.csv' });
  const { itemId, zoneId } = (await goods.company.page()).stockLevels.at(-1);
  const sale = goods.adjust(-2, 'sold', { itemId, zoneId }, server.now() + 1);
  await goods.company.apply([sale]);
  await server.close();

  const { lostImports } = await restore(saved, server.storage);
  expect(lostImports).toMatchObject([{ filename: 'yard.csv' }]);
  const owner = await TestUser.signIn(
    await startTestServer('sqlite', server.storage),
    goods.owner.email,
  );
  await goods.apply(file, { at: lostImports[0].at }, owner);
  const company = new TestCompany(goods.company.id, owner);
  await company.apply([{ ...sale, resent: true }]);
  expect(await company.quantity(itemId, zoneId)).toBe(7);
});

test('any file without problems changes nothing the second time', async () => {
  const server = await startTestServer('sqlite', { standIn: true });
  const anyLine = fc
    .tuple(
      fc.constantFrom('', 'Nut', 'nut', 'Pin', 'Bolt M6'),
      fc.constantFrom('', '', 'S-1', 'S-2'),
      fc.constantFrom('', '', '4006381333931', '050000463916'),
      fc.constantFrom('', '', 'box', 'kg'),
      fc.constantFrom('', 'Depot', 'Yard'),
      fc.constantFrom('', 'A', 'C'),
      fc.constantFrom('', '0', '1', '2'),
    )
    .map(cells => cells.join());
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyLine, { maxLength: 8 }),
      fc.boolean(),
      async (lines, overwrite) => {
        const goods = await importing(server);
        const headings = 'Name,SKU,Barcode,Unit,Branch,Zone,Qty';
        const { problems } = await goods.preview(csv(headings, ...lines), { overwrite });
        const sound = lines.filter((_, index) => problems.every(({ line }) => line !== index + 2));
        const file = csv(headings, ...sound);
        fc.pre((await goods.apply(file, { overwrite })).problems.length === 0);
        const before = await goods.cursor();
        await goods.apply(file, { overwrite });
        expect(await goods.cursor()).toBe(before);
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});
