import fc from 'fast-check';

import { ENGINES, startTestServer, type TestServer } from '../testing';
import { NOW_MS, scene } from './testing/scene';

describe.each(ENGINES)('reports on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine, { now: () => NOW_MS });
  });

  async function july() {
    const s = await scene(server);
    await s.company.apply([
      s.adjust('2030-06-20', s.a, 100, 'received'),
      s.adjust('2030-07-02', s.c, 40, 'received', { itemId: s.nut }),
      s.transfer('2030-07-03', s.a, s.b, 30),
      s.transfer('2030-07-04', s.a, s.c, 10),
      s.adjust('2030-07-05', s.b, -12, 'sold'),
      s.adjust('2030-07-06', s.a, -1, 'damaged'),
    ]);
    return s;
  }

  test('stock is listed by line, item, zone and branch, each with the same total', async () => {
    const { lines, report } = await july();
    expect(await lines('stock', '', 'name branch zone quantity')).toEqual([
      'Bolt M6 Depot A 59',
      'Bolt M6 Depot C 10',
      'Bolt M6 Shop B 18',
      'Nut M6 Depot C 40',
    ]);
    expect(await lines('stock', 'by=item', 'name quantity')).toEqual(['Bolt M6 87', 'Nut M6 40']);
    expect(await lines('stock', 'by=zone', 'zone items quantity')).toEqual([
      'A 1 59',
      'C 2 50',
      'B 1 18',
    ]);
    expect(await lines('stock', 'by=branch', 'branch items quantity')).toEqual([
      'Depot 2 109',
      'Shop 1 18',
    ]);
    expect((await report('stock', 'limit=1')).totals).toEqual({ quantity: 127 });
  });

  test('stock as of a day follows when a movement was made, not when it arrived', async () => {
    const { lines, company, adjust, b } = await july();
    expect(await lines('stock', 'asOf=2030-07-03&search=bolt', 'zone quantity')).toEqual([
      'A 70',
      'B 30',
    ]);
    await company.apply([adjust('2030-07-03', b, -5, 'sold')]);
    expect(await lines('stock', 'asOf=2030-07-03&search=bolt', 'zone quantity')).toEqual([
      'A 70',
      'B 25',
    ]);
    expect(await lines('stock', 'asOf=2030-06-19', 'quantity')).toEqual([]);
  });

  test('rows are filtered, sorted and paged, and the totals cover every page', async () => {
    const { report, lines, depot, c } = await july();
    const page = await report(
      'stock',
      `branchId=${depot}&sort=quantity&order=desc&offset=1&limit=1`,
    );
    expect(page).toMatchObject({ count: 3, totals: { quantity: 109 }, rows: [{ name: 'Nut M6' }] });
    expect(await lines('stock', `zoneId=${c}&search=nut-6`, 'quantity')).toEqual(['40']);
    expect(await lines('stock', 'by=item&search=0309551', 'name')).toEqual(['Bolt M6']);
    for (const order of ['asc', 'desc']) {
      expect(await lines('stock', `by=item&sort=sku&order=${order}`, 'sku')).toEqual([
        'NUT-6',
        'null',
      ]);
    }
  });

  test('names sort naturally, and a rename shows at once', async () => {
    const { lines, company, bolt } = await scene(server);
    for (const name of ['Zinc', 'Shelf 10', 'Shelf 2']) await company.create('item', { name });
    expect(await lines('stock', 'by=item', 'name')).toHaveLength(5);
    const updatedAt = new Date(NOW_MS).toISOString();
    await company.apply([
      company.op('item.update', { id: bolt, changes: { name: 'Éclair' }, updatedAt }),
    ]);
    expect((await lines('stock', 'by=item', 'name')).join()).toBe(
      'Éclair,Nut M6,Shelf 2,Shelf 10,Zinc',
    );
  });

  test('movements are grouped by reason, branch, user and day', async () => {
    const { lines, report, company, adjust, b, shop } = await july();
    const staff = await company.addMember('staff');
    await staff.call('PATCH', '/me', { name: 'Ben' });
    await company.apply([adjust('2030-07-05', b, -3, 'sold')], staff);
    const flow = 'movements unitsIn unitsOut net';
    expect(await lines('movements', '', `reason ${flow}`)).toEqual([
      'Received 1 40 0 40',
      'Sold 2 0 15 -15',
      'Damaged 1 0 1 -1',
      'Transfer 4 40 40 0',
    ]);
    expect(await lines('movements', 'by=branch', 'branch net')).toEqual(['Depot 9', 'Shop 15']);
    expect(await lines('movements', 'by=user&reason=sold', 'user net')).toEqual([
      'Ann -12',
      'Ben -3',
    ]);
    expect(await lines('movements', `by=day&userId=${staff.id}`, 'day net')).toEqual([
      '2030-07-05 -3',
    ]);
    const { period, series } = await report('movements', `branchId=${shop}`);
    expect(period).toEqual({ from: '2030-07-02', to: '2030-07-31' });
    expect(series?.points).toHaveLength(30);
    expect(series?.points[3]).toEqual({ day: '2030-07-05', unitsIn: 0, unitsOut: 15 });
  });

  test.each([
    ['2030-01-02', 'week', '2030-07-01'],
    ['2027-01-02', 'month', '2030-07-01'],
  ])('a chart from %s has a point for each %s', async (from, step, day) => {
    const { series } = await (await july()).report('movements', `from=${from}&reason=sold`);
    expect(series?.step).toBe(step);
    expect(series?.points[0]?.day).toBe(from);
    expect(series?.points.filter(point => point.unitsOut)).toEqual([
      { day, unitsIn: 0, unitsOut: 12 },
    ]);
  });

  test('an undone sale is less out, not more in', async () => {
    const { lines, company, adjust, b } = await july();
    const sale = adjust('2030-07-10', b, -7, 'sold');
    await company.apply([sale, adjust('2030-07-11', b, 7, 'sold', { undoes: sale.id })]);
    expect(await lines('movements', 'reason=sold', 'unitsIn unitsOut')).toEqual(['0 12']);
  });

  test.each([
    ['Pacific/Auckland', '2030-07-01T09:00+12:00', '2030-07-01'],
    ['Pacific/Auckland', '2030-06-30T23:59:59.999+12:00', '2030-06-30'],
    ['Asia/Kathmandu', '2030-07-01T00:00+05:45', '2030-07-01'],
    ['Asia/Kolkata', '2030-06-30T23:45+05:30', '2030-06-30'],
    ['America/New_York', '2029-11-04T23:30-05:00', '2029-11-04'],
    ['America/New_York', '2030-03-11T00:30-04:00', '2030-03-11'],
    ['America/Havana', '2029-11-04T00:30-04:00', '2029-11-04'],
    ['America/Santiago', '2029-09-01T23:59-04:00', '2029-09-01'],
    ['America/Santiago', '2029-09-02T01:00-03:00', '2029-09-02'],
  ])('in %s, %s belongs to %s', async (timeZone, at, day) => {
    const { lines, company, adjust, a } = await scene(server, timeZone);
    await company.apply([adjust('2029-01-01', a, 9, 'received'), adjust(at, a, -1, 'sold')]);
    expect(await lines('movements', 'by=day&reason=sold&from=2029-02-01', 'day')).toEqual([day]);
    expect(await lines('balances', `from=${day}&to=${day}`, 'opening sold closing')).toEqual([
      '9 -1 8',
    ]);
  });

  test('opening plus movements is closing, which is that day’s stock and the next opening', async () => {
    const s = await scene(server, 'Australia/Adelaide');
    const steps = fc.tuple(
      fc.integer({ min: 1, max: 28 }),
      fc.nat(2),
      fc.nat(4),
      fc.integer({ min: 1, max: 30 }),
    );
    const zones = [s.a, s.b, s.c];
    const ops = fc.sample(steps, { seed: 7, numRuns: 300 }).map(([date, zone, kind, units]) => {
      const [at, here] = [
        `2030-07-${String(date).padStart(2, '0')}T14:${units + 15}Z`,
        zones[zone]!,
      ];
      if (kind === 0) return s.transfer(at, here, zones[(zone + 1) % 3]!, units);
      if (kind === 1)
        return s.adjust(at, here, 0, 'counted', { count: { quantity: units }, delta: 1 });
      return kind === 2
        ? s.adjust(at, here, -units, 'sold')
        : s.adjust(at, here, units, 'received');
    });
    await s.owner.batch(ops);

    const { rows } = await s.report('balances', 'by=branch&from=2030-07-08&to=2030-07-20');
    const closings = rows.map(row => String(row.closing));
    const sums = rows.map(
      r => r.opening! + r.received! + r.sold! + r.damaged! + r.counted! + r.other! + r.transfer!,
    );
    expect(closings).toHaveLength(2);
    expect(sums.map(String)).toEqual(closings);
    expect(await s.lines('stock', 'by=branch&asOf=2030-07-20', 'quantity')).toEqual(closings);
    expect(await s.lines('balances', 'by=branch&from=2030-07-21', 'opening')).toEqual(closings);
    const { rows: now } = await s.report('stock');
    for (const row of now) expect(row.quantity).toBe(await s.company.quantity(s.bolt, row.zoneId!));
  });

  test('transfers are those between branches, and an undo is taken off its route', async () => {
    const { lines, company, transfer, a, b } = await july();
    const mistake = transfer('2030-07-08', a, b, 9);
    const undo = transfer('2030-07-09', b, a, 9, { undoes: mistake.id });
    await company.apply([mistake, undo, transfer('2030-07-07', b, a, 2)]);
    expect(await lines('transfers', '', 'from to transfers quantity')).toEqual([
      'Depot Shop 1 30',
      'Shop Depot 1 2',
    ]);
    expect(await lines('transfers', 'by=item&to=2030-07-03', 'name quantity')).toEqual([
      'Bolt M6 30',
    ]);
    expect(await lines('transfers', 'by=transfer', 'to user note quantity')).toEqual([
      'Shop › B Ann Undo -9',
      'Shop › B Ann null 9',
      'Depot › A › Aisle 3 › Shelf 02 Ann null 2',
      'Shop › B Ann null 30',
    ]);
  });

  test('deleted records and removed members keep their names', async () => {
    const { lines, company, owner, adjust, b, bolt, shop } = await scene(server);
    const staff = await company.addMember('staff');
    await staff.call('PATCH', '/me', { name: 'Ben' });
    await company.apply(
      [adjust('2030-07-02', b, 5, 'received'), adjust('2030-07-09', b, -5, 'sold')],
      staff,
    );
    await company.apply([
      company.op('item.delete', { id: bolt }),
      company.op('branch.delete', { id: shop }),
    ]);
    await owner.call('DELETE', staff.memberPath);
    expect(await lines('stock', 'asOf=2030-07-05', 'name branch zone quantity')).toEqual([
      'Bolt M6 Shop B 5',
    ]);
    expect(await lines('movements', 'by=user', 'user unitsOut')).toEqual(['Ben 5']);
    expect(await lines('stock', 'by=item', 'name')).toEqual(['Nut M6']);
  });

  test('thousands of movements, asked for at once, are each counted once', async () => {
    const { report, company, adjust, transfer, a, b } = await scene(server);
    const transfers = (count: number) =>
      Array.from({ length: count }, () => transfer('2030-07-03', a, b, 1));
    await company.apply([adjust('2030-07-02', a, 9000, 'received'), ...transfers(3500)]);
    const [first, second] = await Promise.all([
      report('transfers'),
      report('transfers', 'by=transfer&sort=to'),
    ]);
    expect([first.totals.quantity, second.count]).toEqual([3500, 3500]);
    await company.apply(transfers(3));
    expect((await report('transfers')).totals).toEqual({ transfers: 3503, quantity: 3503 });
  });
});
