import { startTestServer } from '../testing';
import { actionsOf, csv, importing, problem } from './testing/importing';

let server;
let goods;
const BOLTS = { 'Bolt M6 in Depot/A': 50 };

beforeAll(async () => {
  server = await startTestServer('sqlite');
});
beforeEach(async () => {
  goods = await importing(server);
});

describe('matching', () => {
  test('is by barcode, then SKU, then name, and adds the codes that were missing', async () => {
    await goods.apply(csv('Name,SKU,Barcode', 'Nut,N-1,', 'Washer,,', 'Soda,,049000000443'));
    const result = await goods.apply(
      csv('Name,SKU,Barcode,Unit', 'Cola,C-1,04904403,can', 'Hex nut,n-1,,', 'Washer,W-1,,'),
    );
    expect(actionsOf(result)).toEqual(['update', 'update', 'update']);
    expect(result.rows[1].edits).toEqual([{ field: 'name', from: 'Nut', to: 'Hex nut' }]);
    expect(await goods.items()).toMatchObject([
      { name: 'Bolt M6' },
      { name: 'Cola', sku: 'C-1', barcode: '049000000443', unit: 'can' },
      { name: 'Hex nut', sku: 'N-1', unit: 'pcs' },
      { name: 'Washer', sku: 'W-1' },
    ]);
  });

  test('a namesake whose barcode or SKU differs is another item', async () => {
    await goods.apply(csv('Name,SKU,Barcode', 'T-shirt,,050000463916', 'Cap,C-1,'));
    const result = await goods.apply(csv('Name,SKU,Barcode', 'T-shirt,,049000000443', 'Cap,C-2,'));
    expect(actionsOf(result)).toEqual(['create', 'create']);
    expect(await goods.items()).toHaveLength(5);
    expect((await goods.preview(csv('Name', 'T-shirt'))).problems).toEqual([
      problem(2, 'Name', 'Several items'),
    ]);
  });

  test('one code never leads to an item whose other code differs', async () => {
    await goods.apply(csv('Name,SKU,Barcode', 'Soap,S-1,050000463916'));
    const { problems } = await goods.preview(
      csv('Name,SKU,Barcode', 'Soap,S-2,050000463916', 'Soap,S-1,049000000443', ',S-3,'),
    );
    expect(problems).toEqual([
      problem(2, 'Barcode', 'Used by Soap'),
      problem(3, 'SKU', 'SKU used by Soap'),
      problem(4, 'Name', 'needs a name'),
    ]);
  });

  test('two items of one name and no codes are told apart by what they hold', async () => {
    const { company, adjust } = goods;
    for (const delta of [5, 7]) {
      await company.apply([
        adjust(delta, 'received', { itemId: await company.create('item', { name: 'Mug' }) }),
      ]);
    }
    const importOf = (...quantities) =>
      goods.apply(csv('Name,Zone,Qty', ...quantities.map(quantity => `Mug,A,${quantity}`)), {
        overwrite: true,
      });
    expect(actionsOf(await importOf(7, 5))).toEqual(['unchanged', 'unchanged']);
    expect((await importOf(6, 8)).problems).toEqual(
      [2, 3].map(line => problem(line, 'Name', 'Several')),
    );
    expect((await importOf(7, 4)).rows[1].stock).toMatchObject([{ before: 5, effect: 'replace' }]);
  });

  test('a name in another case and spacing finds the item and leaves it alone', async () => {
    expect(actionsOf(await goods.apply(csv('Name', 'BOLT\u00a0 m6')))).toEqual(['unchanged']);
  });
});

test('each bad value is named by line and column, and the rest is imported', async () => {
  const result = await goods.apply(
    csv(
      'Name,Barcode,Qty',
      'A,,-3',
      'B,,2.5',
      'C,,n/a',
      'D,050000463916,4',
      'E,0050000463916,5',
      'F,12345,x',
      'G,,7',
      'g,,8',
    ),
    { zoneId: goods.zoneB },
  );
  expect(result.problems).toEqual([
    problem(2, 'Qty', 'below zero'),
    problem(3, 'Qty', 'not a whole number'),
    problem(4, 'Qty', 'not a number'),
    problem(6, 'Barcode', 'Line 5'),
    problem(7, 'Barcode', 'This has 5'),
    problem(7, 'Qty', 'not a number'),
    problem(9, 'Name', 'Line 8 has the same item and zone'),
  ]);
  expect(result.counts).toEqual({ create: 6, update: 0, unchanged: 0, skip: 2 });
  expect(await goods.holdings()).toEqual({ ...BOLTS, 'D in Shop/B': 4, 'G in Shop/B': 7 });
});

test('an old file fixes names and leaves the week’s stock, unless told to replace it', async () => {
  const query = { zoneId: goods.zoneA };
  await goods.company.apply([goods.adjust(-50, 'sold')]);
  const file = csv('Name,Barcode,Qty', 'Bolt M6 zinc,4006381333931,50');
  const kept = await goods.apply(file, query);
  expect(kept.rows[0].stock).toEqual([
    { place: 'Depot › A', quantity: 50, before: 0, effect: 'keep' },
  ]);
  expect(await goods.holdings()).toEqual({ 'Bolt M6 zinc in Depot/A': 0 });
  expect((await goods.apply(file, { ...query, overwrite: true })).quantities.replace).toBe(1);
  expect(await goods.holdings()).toEqual({ 'Bolt M6 zinc in Depot/A': 50 });
});

describe('places', () => {
  test('each quantity column can be mapped to a branch or a zone', async () => {
    const { company, shop, depot } = goods;
    const back = await company.create('zone', { branchId: depot, name: 'Back' });
    const mapping = { North: `branch:${shop}`, South: `zone:${back}` };
    const file = csv('Name,North,South,Quantity', 'Nut,1,2,3', 'Pin,,4,4');
    const { rows } = await goods.apply(file, { mapping });
    expect(rows.map(row => row.quantity)).toEqual([3, 4]);
    expect(await goods.holdings()).toEqual({
      ...BOLTS,
      'Nut in Shop/B': 1,
      'Nut in Depot/Back': 2,
      'Pin in Depot/Back': 4,
    });
  });

  test('columns named after branches map themselves', async () => {
    await goods.apply(csv('Name,DEPOT,Qty Shop', 'Nut,1,2'));
    expect(await goods.holdings()).toEqual({ ...BOLTS, 'Nut in Depot/A': 1, 'Nut in Shop/B': 2 });
  });

  test('missing branches and zones are created once', async () => {
    const file = csv(
      'Name,Branch,Zone,Qty',
      'Nut,Yard,,1',
      'Pin,yard,,2',
      'Nut,depot.,C,3',
      ',Shop,D,',
    );
    expect((await goods.apply(file)).created).toEqual({ items: 2, zones: 3, branches: ['Yard'] });
    expect(await goods.holdings()).toEqual({
      ...BOLTS,
      'Nut in Yard/Main': 1,
      'Pin in Yard/Main': 2,
      'Nut in Depot/C': 3,
    });
  });

  test('an unclear place is asked for, never guessed', async () => {
    await goods.company.create('zone', { branchId: goods.depot, name: 'C' });
    const file = csv('Name,Branch,Zone,Qty', 'A,,,1', 'B,,New,1', 'C,Depot,,1', 'E,,,0');
    expect((await goods.preview(file)).problems).toEqual([
      problem(2, 'Qty', 'names no zone'),
      problem(3, 'Zone', 'which branch'),
      problem(4, 'Zone', 'none of the zones of Depot'),
    ]);
    expect((await goods.preview(file, { zoneId: goods.zoneA })).problems).toEqual([]);
    const { rows } = await goods.preview(csv('Name,Bin,Qty', 'Nut,b,1'));
    expect(rows[0].stock[0].place).toBe('Shop › B');
  });
});

test('a line that a rule refuses in part leaves nothing behind', async () => {
  await goods.company.apply([goods.company.op('item.archive', { id: goods.bolt })]);
  const before = await goods.cursor();
  const { problems } = await goods.apply(
    csv('Name,Barcode,Branch,Zone,Qty', 'Renamed,4006381333931,Yard,Z,5'),
  );
  expect(problems).toEqual([problem(2, 'Qty', 'archived')]);
  expect(await goods.cursor()).toBe(before);
});

test('managers import, but add no branch, and staff do not import', async () => {
  const file = csv('Name,Branch,Zone,Qty', 'Nut,Yard,A,1', 'Pin,Shop,C,2');
  const { problems } = await goods.apply(file, {}, await goods.company.addMember('manager'));
  expect(problems).toEqual([problem(2, 'Branch', 'needs an admin')]);
  expect(await goods.holdings()).toEqual({ ...BOLTS, 'Pin in Shop/C': 2 });
  for (const user of [await goods.company.addMember('staff'), (await importing(server)).owner]) {
    expect((await goods.send(file, { preview: true }, user)).status).toBe(403);
  }
});
