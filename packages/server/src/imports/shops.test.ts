import { startTestServer } from '../testing';
import { csv, importing, problem, workbook } from './testing/importing';

let server;
let goods;
const BOLTS = { 'Bolt M6 in Depot/A': 50 };
const targetsOf = ({ columns }) => columns.map(column => column.target);
const itemNamed = async name => (await goods.items()).findLast(item => item.name === name);

beforeAll(async () => {
  server = await startTestServer('sqlite');
});
beforeEach(async () => {
  goods = await importing(server);
});

describe('a column for each shop', () => {
  test.each([
    ['In stock [North],Low stock [North],In stock [Shop],Low stock [Shop]'],
    ['inventory_North,reorder_point_North,inventory_Shop,reorder_point_Shop'],
    ['Current Quantity North,Stock Alert Count North,Current Quantity Shop,Stock Alert Count Shop'],
    [
      'En inventario [North],Existencias bajas [North],En inventario [Shop],Existencias bajas [Shop]',
    ],
  ])('%s adds the branch that is new, with each shop’s minimum', async headings => {
    const { units, problems } = await goods.apply(csv(`Name,${headings}`, 'Mug,4,2,9,3'));
    expect(problems).toEqual([]);
    expect(units).toEqual({
      inFile: 13,
      booked: [
        { branch: 'North', units: 4 },
        { branch: 'Shop', units: 9 },
      ],
      leftOut: [],
      before: 50,
      after: 63,
    });
    expect(await goods.holdings()).toEqual({
      ...BOLTS,
      'Mug in North/Main': 4,
      'Mug in Shop/B': 9,
    });
    const north = (await goods.company.page()).branches.find(({ name }) => name === 'North');
    expect((await itemNamed('Mug')).minimums).toEqual({ [north.id]: 2, [goods.shop]: 3 });
  });

  test('a manager gets the shops that exist, and is told of the other', async () => {
    const file = csv('Name,In stock [North],In stock [Shop]', 'Mug,4,9');
    const result = await goods.apply(file, {}, await goods.company.addMember('manager'));
    expect(result.problems).toEqual([problem(2, 'In stock [North]', 'needs an admin')]);
    expect(result.units.leftOut).toEqual([{ reason: 'place', units: 4, quantities: 1 }]);
    expect(await goods.holdings()).toEqual({ ...BOLTS, 'Mug in Shop/B': 9 });
  });

  test('a shop that is left out takes its minimum along', async () => {
    const file = csv('Name,In stock [North],Low stock [North],In stock [Shop]', 'Mug,4,2,9');
    const mapping = { 'In stock [North]': 'ignore', 'Low stock [North]': 'minimum' };
    await goods.apply(file, { mapping });
    expect((await itemNamed('Mug')).minimums).toEqual({});
  });

  test('numbers under Shop and Warehouse never name a branch', async () => {
    const result = await goods.preview(csv('Item,SKU,Shop,Warehouse', 'Hammer,H1,4,20'));
    expect(targetsOf(result)).toEqual(['name', 'sku', `branch:${goods.shop}`, 'ignore']);
    expect(result.notices).toEqual([expect.stringMatching(/“Warehouse” was not read.* 20\./)]);
    const unknown = await goods.preview(csv('Item,SKU,Store,Warehouse', 'Hammer,H1,4,20'));
    expect(unknown.created.branches).toEqual([]);
    expect(unknown.columns.map(column => column.unreadUnits)).toEqual([null, null, 4, 20]);
  });

  test('each unread column of numbers is named, and can become a branch', async () => {
    const file = csv(
      'Item,SKU,Leeds,York,Price,Weight (g)',
      'Hammer,H1,4,20,9,500',
      'Total,,4,20,,',
    );
    expect((await goods.preview(file)).notices).toEqual([
      expect.stringMatching(/“Leeds” was not read.* 4\./),
      expect.stringMatching(/“York” was not read.* 20\./),
    ]);
    const mapping = { Leeds: 'newBranch:Leeds', York: 'newBranch:York: centre' };
    expect((await goods.apply(file, { mapping })).notices).toEqual([]);
    expect((await goods.apply(file, { mapping })).created.branches).toEqual([]);
    expect(await goods.holdings()).toEqual({
      ...BOLTS,
      'Hammer in Leeds/Main': 4,
      'Hammer in York: centre/Main': 20,
    });
  });

  test.each([
    ['Name,Quantity,Counted', ['Counted']],
    ['Name,Stock (North),Stock (South)', ['Stock (North)', 'Stock (South)']],
    ['Name,Depot,York', ['York']],
  ])('of %s, the notices name %j', async (headings, unread) => {
    const { notices } = await goods.preview(csv(headings, 'Mug,4,4'));
    expect(notices).toEqual(unread.map(heading => expect.stringContaining(`“${heading}” was not`)));
  });

  test('a column that mostly says n/a is still read, or named', async () => {
    const file = csv('Name,Depot,York', 'Mug,4,9', 'Cap,n/a,out', 'Pen,n/a,out');
    const { units, columns } = await goods.preview(file);
    expect([units.inFile, columns[2].unreadUnits]).toEqual([4, 9]);
  });

  test('a branch’s figure is about the item’s own shelf, and is not split over several', async () => {
    const { company, depot, transfer } = goods;
    const main = await company.create('zone', { branchId: depot, name: 'Main' });
    await goods.apply(csv('Name,Depot', 'Bolt M6,47'), { overwrite: true });
    expect(await goods.holdings()).toEqual({ 'Bolt M6 in Depot/A': 47 });
    await goods.apply(csv('Name,Depot', 'Bolt M6,47', 'Nut,2'), { zoneId: main });
    expect(await goods.holdings()).toEqual({ 'Bolt M6 in Depot/A': 47, 'Nut in Depot/Main': 2 });
    await company.apply([transfer(7, { toZoneId: main })]);
    const same = await goods.apply(csv('Name,Depot', 'Bolt M6,47'), { overwrite: true });
    expect([same.problems, same.counts.unchanged]).toEqual([[], 1]);
    const other = await goods.apply(csv('Name,Depot', 'Bolt M6,40'), { overwrite: true });
    expect(other.problems).toEqual([problem(2, 'Depot', '47 of this on 2 shelves')]);
  });
});

describe('a problem costs only its own cell', () => {
  test('in one shop’s quantity', async () => {
    const { problems, units } = await goods.apply(csv('Name,Depot,Shop', 'Mug,40,-1'));
    expect(problems).toEqual([problem(2, 'Shop', 'below zero')]);
    expect(units).toMatchObject({ inFile: 39, leftOut: [{ reason: 'quantity', units: -1 }] });
    expect(await goods.holdings()).toEqual({ ...BOLTS, 'Mug in Depot/A': 40 });
  });

  test('in a barcode, and no quantity is no problem', async () => {
    const file = csv('Name,Barcode,Qty', 'Mug,M0001,3', 'Cap,,not stocked', 'Pen,,-');
    const { problems, counts } = await goods.apply(file, { zoneId: goods.zoneB });
    expect([problems, counts.create]).toEqual([[problem(2, 'Barcode', 'M0001')], 3]);
    expect(await goods.holdings()).toEqual({ ...BOLTS, 'Mug in Shop/B': 3 });
  });

  test('in a barcode that the file gives to two SKUs', async () => {
    const file = csv('Name,SKU,Barcode,Shop', 'Tea,T-1,73513537,3', 'Tea box,T-2,73513537,4');
    expect((await goods.apply(file)).problems).toEqual([problem(3, 'Barcode', 'Line 2')]);
    expect((await goods.apply(file)).counts.unchanged).toBe(2);
    expect(await goods.holdings()).toEqual({
      ...BOLTS,
      'Tea in Shop/B': 3,
      'Tea box in Shop/B': 4,
    });
  });

  test('unless only that code could tell two lines apart', async () => {
    const file = csv('Name,Barcode,Zone,Qty', 'Tee,M0001,A,3', 'Tee,M0002,B,4');
    expect((await goods.apply(file)).units.leftOut).toEqual([
      { reason: 'item', units: 7, quantities: 2 },
    ]);
  });
});

describe('other programs’ files', () => {
  const preview = file => goods.preview(file, { zoneId: goods.zoneA });

  test('a merged cell holds for all its rows, but a merged quantity is read once', async () => {
    const rows = [
      ['Store', 'Name', 'Qty'],
      ['Depot', 'Mug', 1],
      [null, 'Cap', 2],
      ['Shop', 'Mug', 3],
      [null, 'Cap', 4],
      [null, 'Pen', null],
    ];
    const down = (column, startRow, endRow) => ({
      startCol: column,
      endCol: column,
      startRow,
      endRow,
    });
    const merges = [down(0, 1, 2), down(0, 3, 5), down(2, 4, 5)];
    const result = await goods.apply(await workbook({ Stock: rows }, { merges }), {
      zoneId: goods.zoneA,
    });
    expect(result.problems).toEqual([problem(6, 'Qty', 'merged')]);
    expect(await goods.holdings()).toEqual({
      ...BOLTS,
      'Mug in Depot/A': 1,
      'Cap in Depot/A': 2,
      'Mug in Shop/B': 3,
      'Cap in Shop/B': 4,
    });
  });

  test('a code is read as it is shown, and a formula needs its saved value', async () => {
    const cells = new Map([
      ['1,1', { value: 123, style: { numFmt: '000000' } }],
      ['1,2', { value: 1200, style: { numFmt: '#,##0.00' } }],
      ['2,2', { formula: 'C2*2' }],
    ]);
    const rows = [
      ['Name', 'SKU', 'Qty'],
      ['Mug', 123, 1200],
      ['Cap', 7, null],
    ];
    const result = await preview(await workbook({ Stock: rows }, { cells }));
    expect(result.rows).toMatchObject([{ sku: '000123', quantity: 1200 }, { sku: '7' }]);
    expect(result.problems).toEqual([problem(3, 'Qty', 'no saved value')]);
  });

  test('Lightspeed’s variants get their options in their names', async () => {
    const { rows } = await preview(
      csv(
        'handle,sku,name,variant_option_one_value,variant_option_three_value,variant_option_two_value',
        'tee,T1,Tee,S,,',
        'tee,T2,Tee,M,Long,Red',
      ),
    );
    expect(rows.map(row => row.name)).toEqual(['Tee - S', 'Tee - M / Red / Long']);
  });

  test('whole numbers with three decimals are whole numbers', async () => {
    const { rows } = await preview(csv('Name,In stock', 'Mug,4.000', 'Cap,0.000', 'Pen,1200.000'));
    expect(rows.map(row => row.quantity)).toEqual([4, 0, 1200]);
  });

  test.each([
    ['Name,Balance Qty,ISBN', 'Atlas,3,9780306406157', 'name quantity barcode'],
    ['Nombre,Existencia', 'Taza,3', 'name quantity'],
    ['Name,Location,Qty', 'Mug,A-12,3', 'name zone quantity'],
    ['Name,Location,Qty', 'Mug,Top shelf,3', 'name zone quantity'],
    ['Name,Location,Qty', 'Mug,Store 2,3', 'name branch quantity'],
    ['Name,Store,Qty', 'Mug,12,3', 'name branch quantity'],
    ['title,inventory_item_id,inventory_quantity', 'Mug,81,3', 'name ignore quantity'],
    ['Name,Quantity [pcs]', 'Mug,3', 'name quantity'],
  ])('%s over %s is mapped to %s', async (headings, line, targets) => {
    expect(targetsOf(await preview(csv(headings, line))).join(' ')).toBe(targets);
  });

  test('the answer says how it read a Location that names no branch', async () => {
    expect((await preview(csv('Name,Location,Qty', 'Mug,Front,3'))).notices).toEqual([
      expect.stringMatching(/read as branches, such as “Front”.*map it to Zone/),
    ]);
  });
});

describe('further codes and minimums', () => {
  const CASE = '14006381333938';

  test('come in with their units, and change nothing the second time', async () => {
    const file = csv(
      'Name,Barcode,Branch,Qty,Minimum,Case barcode,Case units',
      `Tea,73513537,Shop,5,2,${CASE}; 5901234123457,12; 1`,
      'Tea,73513537,Depot,,0,,',
      'Jam,,Shop,1,-1,4012345678901,',
    );
    expect((await goods.apply(file)).problems).toEqual([
      problem(4, 'Minimum', 'below zero'),
      problem(4, 'Case units', 'how many units'),
    ]);
    expect(await itemNamed('Tea')).toMatchObject({
      barcodeType: 'ean8',
      minimums: { [goods.shop]: 2, [goods.depot]: 0 },
      otherBarcodes: [
        { barcode: CASE, units: 12 },
        { barcode: '5901234123457', units: 1 },
      ],
    });
    const before = await goods.cursor();
    await goods.apply(file);
    expect(await goods.cursor()).toBe(before);
  });

  test('a quantity beside a case’s code is in cases, and the item keeps its name', async () => {
    const { company, bolt: id } = goods;
    const file = csv('Name,Barcode,Branch,Qty', `Box of bolts,${CASE},Shop,3`);
    expect((await goods.preview(file)).problems).toEqual([problem(2, 'Barcode', 'a case’s code')]);
    await company.apply([company.op('item.addBarcode', { id, barcode: CASE, units: 12 })]);
    expect((await goods.apply(file)).rows[0].warnings).toEqual([expect.stringContaining('as 36')]);
    expect(await goods.holdings()).toEqual({ ...BOLTS, 'Bolt M6 in Shop/B': 36 });
  });
});
