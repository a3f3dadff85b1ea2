import { ENGINES, startTestServer } from '../testing';
import { actionsOf, csv, importing, problem, workbook } from './testing/importing';

const NOW_MS = Date.parse('2030-03-20T15:00:00Z');
const SALES = 'Date,Item,Store,Qty';
const sold = { as: 'sold' };

describe.each(ENGINES)('on %s', engine => {
  let server;
  let goods;
  const logged = async () =>
    (await goods.company.activity('type=adjustment')).entries
      .reverse()
      .slice(1)
      .map(({ at, after }) => [at.slice(0, 16), after.reason, after.delta]);
  const count = (quantity, time) =>
    goods.company.apply([goods.adjust(0, 'counted', { count: { quantity } }, Date.parse(time))]);

  beforeAll(async () => {
    server = await startTestServer(engine, { now: () => NOW_MS });
  });
  beforeEach(async () => {
    goods = await importing(server);
  });

  test('lines add up at their own times, and a negative sale is a return', async () => {
    await goods.owner.call('PATCH', goods.company.path, { timeZone: 'Asia/Tokyo' });
    const { units } = await goods.apply(
      csv(
        SALES,
        '2030-03-19 10:00,Bolt M6,Depot,2',
        '2030-03-19 10:00,Bolt M6,Depot,2',
        '2030-03-19 11:30,Bolt M6,Depot,-1',
        '2030-03-18,Bolt M6,Depot,5',
      ),
      sold,
    );
    expect(units).toMatchObject({ booked: [{ branch: 'Depot', units: 8 }], before: 50, after: 42 });
    expect(await logged()).toEqual([
      ['2030-03-19T02:30', 'other', 1],
      ['2030-03-18T03:00', 'sold', -5],
      ['2030-03-19T01:00', 'sold', -2],
      ['2030-03-19T01:00', 'sold', -2],
    ]);
  });

  test('a receipt’s later lines take its branch and status from its first', async () => {
    await goods.company.apply([goods.adjust(9, 'received', { zoneId: goods.zoneB })]);
    const file = csv(
      'Name,Financial Status,Created at,Lineitem quantity,Lineitem name,Cancelled at,Location',
      '#1,paid,2030-03-19 10:00,1,Bolt M6,,Shop',
      '#1,,2030-03-19 10:00,2,Bolt M6,,',
      '#2,voided,2030-03-19 11:00,4,Bolt M6,,Depot',
      '#2,,2030-03-19 11:00,5,Bolt M6,,',
      '#3,pending,2030-03-19 12:00,6,Bolt M6,2030-03-19 13:00,Depot',
      '#4,paid,2030-03-19 14:00,7,Bolt M6,,',
    );
    const { problems } = await goods.apply(file, { ...sold, branchId: goods.depot });
    expect(problems.map(({ line }) => line)).toEqual([4, 5, 6]);
    expect(await goods.stock()).toEqual([43, 6]);
  });

  test('a voided line of a receipt leaves its other lines alone', async () => {
    const rows = ['7,2030-03-19,Bolt M6,Depot,4,Void', '7,2030-03-19,Bolt M6,Depot,3,'];
    await goods.apply(csv(`Receipt,${SALES},Status`, ...rows), sold);
    expect(await goods.stock()).toEqual([47, 0]);
  });

  test('a heading that says stock or cases gets a notice', async () => {
    const query = { ...sold, at: '2030-03-19', branchId: goods.depot };
    const noticesOf = async heading =>
      (await goods.preview(csv(`Name,${heading}`, 'Bolt M6,2'), query)).notices.join();
    expect(await noticesOf('In stock')).toContain('“In stock” was read as the units sold');
    expect(await noticesOf('Qty (cases)')).toContain('read as single units');
    expect(await noticesOf('Qty')).toBe('');
  });

  test('a sale leaves the item’s own shelf, then the others, and is listed if they do not cover it', async () => {
    const back = await goods.company.create('zone', { branchId: goods.depot, name: 'Back' });
    await goods.company.apply([goods.adjust(100, 'received', { zoneId: back })]);
    const file = csv(
      SALES,
      '2030-03-20 14:30,Bolt M6,Depot,60',
      '2030-03-20 14:40,Bolt M6,Depot,91',
    );
    const { problems, units } = await goods.apply(file, sold);
    expect(problems).toEqual([problem(3, 'Qty', 'Only 90 available in Depot')]);
    expect(units.leftOut).toEqual([{ reason: 'uncovered', units: 91, quantities: 1 }]);
    expect(await goods.holdings()).toEqual({
      'Bolt M6 in Depot/A': 0,
      'Bolt M6 in Depot/Back': 90,
    });

    await goods.company.apply([goods.adjust(1, 'received')]);
    expect(actionsOf(await goods.apply(file, sold))).toEqual(['unchanged', 'update']);
    expect(await goods.holdings()).toEqual({ 'Bolt M6 in Depot/A': 0, 'Bolt M6 in Depot/Back': 0 });
  });

  test('a sale that no longer fits when its turn comes is listed, and can come in later', async () => {
    await goods.company.apply([goods.adjust(5950, 'received')]);
    const file = csv(SALES, ...Array(6000).fill('2030-03-20 14:30,Bolt M6,Depot,1'));
    const response = await goods.start(file, sold);
    await goods.company.apply([goods.adjust(-2, 'damaged')]);
    const { result } = JSON.parse((await response.text()).trim().split('\n').at(-1));
    expect(result.units.leftOut).toEqual([{ reason: 'uncovered', units: 2, quantities: 2 }]);
    await goods.company.apply([goods.adjust(5, 'received')]);
    expect((await goods.apply(file, sold)).counts.update).toBe(2);
    expect(await goods.stock()).toEqual([3, 0]);
  });

  test('sales from before a count go into the ledger, and leave the stock', async () => {
    await count(4, '2030-03-20T14:30Z');
    const { units } = await goods.apply(csv(SALES, '2030-01-05 10:00,Bolt M6,Depot,70'), sold);
    expect(units).toMatchObject({ booked: [{ units: 70 }], before: 4, after: 4 });
    expect(await logged()).toContainEqual(['2030-01-05T10:00', 'sold', -70]);
    expect(await goods.stock()).toEqual([4, 0]);
  });

  test.each([
    ['2030-03-19T09:00Z', 'before', 90],
    ['2030-03-19T09:00Z', 'after', 87],
    ['2030-03-19T18:00Z', 'before', 90],
    ['2030-03-19T18:00Z', 'after', 87],
  ])('with a count at %s, a sale of that day is asked about: %s', async (time, countDay, held) => {
    await count(40, time);
    const file = csv(SALES, '2030-03-19,Bolt M6,Depot,3');
    const asked = await goods.apply(file, sold);
    expect([asked.questions, actionsOf(asked)]).toEqual([['countDay'], ['skip']]);
    await goods.apply(file, { ...sold, countDay });
    expect((await goods.apply(file, sold)).counts.unchanged).toBe(1);
    expect(await goods.stock()).toEqual([held, 0]);
  });

  test('a delivery goes to the item’s own shelf, or else to the chosen zone', async () => {
    const goodsIn = await goods.company.create('zone', { branchId: goods.depot, name: 'In' });
    await goods.company.create('item', { name: 'Nut' });
    const file = csv('Name,Qty', 'Bolt M6,10', 'Nut,5');
    const query = { as: 'received', at: '2030-03-20T14:30' };
    const asked = await goods.apply(file, { ...query, branchId: goods.depot });
    expect(asked.problems).toEqual([problem(3, 'Zone', 'none of the zones of Depot')]);
    await goods.apply(file, { ...query, zoneId: goodsIn });
    expect(await goods.holdings()).toEqual({ 'Bolt M6 in Depot/A': 60, 'Nut in Depot/In': 5 });
  });

  test('nothing is created, and each line in doubt is listed', async () => {
    const before = await goods.cursor();
    const result = await goods.apply(
      csv(
        `${SALES},Status`,
        '2030-03-19,Mug,Depot,1,',
        '2030-03-19,Bolt M6,Yard,2,',
        '2030-03-19,Bolt M6,,3,',
        ',Bolt M6,Depot,4,',
        'soon,Bolt M6,Depot,5,',
        '2030-03-21,Bolt M6,Depot,6,',
        '2030-03-19,Bolt M6,Depot,7,Cancelled',
        '2030-03-19,Bolt M6,Depot,8,Refund',
      ),
      sold,
    );
    expect(result.problems).toEqual([
      problem(2, 'Item', 'No item'),
      problem(3, 'Store', 'no branch “Yard”'),
      problem(4, 'Store', 'names no branch'),
      problem(5, 'Date', 'no date'),
      problem(6, 'Date', 'not a date'),
      problem(7, 'Date', 'in the future'),
      problem(8, 'Status', 'Cancelled'),
      problem(9, 'Status', 'below zero'),
    ]);
    expect([result.units.inFile, await goods.cursor()]).toEqual([36, before]);
  });

  test.each([
    [
      'Date,Time,Time Zone,Item,Qty,Price Point Name,SKU,Gross Sales,Event Type,Location,Count',
      '2030-03-19,10:15:00,London,Bolt M6,2.0,Regular,,£1.00,Payment,Depot,2',
    ],
    [
      'Date,Receipt number,Receipt type,SKU,Item,Variant,Quantity,Gross sales,POS,Store,Status',
      '3/19/30 10:15 AM,1-1001,Sale,,Bolt M6,,2.000,1.00,POS 1,Depot,Closed',
    ],
    [
      'Name,Financial Status,Created at,Lineitem quantity,Lineitem name,Lineitem price,Location',
      '#1001,paid,2030-03-19 11:15:00 +0100,2,Bolt M6,0.50,Depot',
    ],
  ])('a till’s export is read without mapping: %s', async (...lines) => {
    const { rows, units, notices } = await goods.preview(csv(...lines), {
      ...sold,
      decimal: 'point',
    });
    expect([rows[0].date, units.after, notices]).toEqual(['2030-03-19 10:15:00', 48, []]);
  });

  test('a file without dates needs a time', async () => {
    const file = csv('Name,Branch,Qty', 'Bolt M6,Depot,1');
    expect((await goods.preview(file, sold)).questions).toEqual(['at']);
    expect((await goods.send(file, sold)).status).toBe(400);
    for (const at of ['2030-03-19', '2030-03-19', '2030-03-20'])
      await goods.apply(file, { ...sold, at });
    expect(await goods.stock()).toEqual([48, 0]);
    expect((await goods.preview(file, { ...sold, at: '2030-03-19T17:00' })).notices).toEqual([
      expect.stringContaining('imported before, with the time 2030-03-'),
    ]);
  });

  test('a date that can be read two ways is asked about', async () => {
    const file = csv(SALES, '01/02/2030,Bolt M6,Depot,1');
    const asked = await goods.preview(file, sold);
    expect(asked.problems).toEqual([problem(2, 'Date', '2030-02-01 or 2030-01-02')]);
    expect(asked.questions).toEqual(['dateOrder']);
    expect((await goods.preview(file, { ...sold, dateOrder: 'mdy' })).rows[0].date).toBe(
      '2030-01-02',
    );
  });

  test('a workbook’s dates and times are read as they are shown', async () => {
    const rows = [
      ['Time', 'Date', 'Item', 'Store', 'Qty'],
      ['10:30', new Date('2030-02-01T00:00Z'), 'Bolt M6', 'Depot', 1],
      [null, new Date('2030-02-01T17:45:10Z'), 'Bolt M6', 'Depot', 1],
      [0.75, new Date('2030-02-01T00:00Z'), 'Bolt M6', 'Depot', 1],
    ];
    const cells = new Map([['3,0', { value: 0.75, style: { numFmt: 'h:mm' } }]]);
    const result = await goods.preview(await workbook({ Sales: rows }, { cells }), sold);
    expect(result.rows.map(row => row.date)).toEqual(
      ['10:30:00', '17:45:10', '18:00:00'].map(time => `2030-02-01 ${time}`),
    );
  });
});
