import { ENGINES, startTestServer, type TestServer } from '../testing';
import { NOW_MS, scene } from './testing/scene';

const july = (date: number) => `2030-07-${String(date).padStart(2, '0')}`;

describe.each(ENGINES)('planning on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine, { now: () => NOW_MS });
  });

  /** From 11 to 30 July, Shop sells 8 bolts on every second day, as 5 and 3, and has 20 left. */
  async function selling() {
    const s = await scene(server);
    await s.owner.call('PATCH', s.company.path, { leadTimeDays: 4 });
    const days = Array.from({ length: 10 }, (_, index) => july(11 + 2 * index));
    await s.company.apply([
      s.adjust(july(11), s.b, 100, 'received'),
      ...[-5, -3].flatMap(delta => days.map(day => s.adjust(day, s.b, delta, 'sold'))),
    ]);
    return s;
  }

  const BOLT_FIGURES = {
    historyDays: 20,
    unitsSold: 80,
    dailyDemand: 4,
    deviation: expect.closeTo(Math.sqrt((20 * 16) / 19), 3),
    safetyStock: expect.closeTo(13.5, 2),
    reorderPoint: expect.closeTo(29.5, 2),
  };

  test('figures come from every day since the first movement, with or without sales', async () => {
    const { rows, period, policy } = await (await selling()).report('calculations');
    expect(period).toEqual({ from: '2030-05-02', to: '2030-07-30' });
    expect(policy).toEqual({ z: expect.closeTo(1.6449, 4), leadTimeDays: 4, serviceLevel: 0.95 });
    expect(rows).toMatchObject([
      { name: 'Bolt M6', ...BOLT_FIGURES, quantity: 20, daysOfCover: 5, abc: 'A', note: null },
      { name: 'Nut M6', historyDays: 0, dailyDemand: null, abc: null, note: 'Too little history' },
    ]);
  });

  test('an undone sale, damage, transfers and today’s sales leave the demand as it was', async () => {
    const { report, company, adjust, transfer, a, b } = await selling();
    const mistake = adjust(july(20), b, -15, 'sold');
    await company.apply([
      mistake,
      adjust(july(31), b, 15, 'sold', { undoes: mistake.id }),
      adjust(july(21), b, -1, 'damaged'),
      transfer(july(22), b, a, 2),
      adjust(july(31), b, -1, 'sold'),
    ]);
    expect((await report('calculations')).rows[0]).toMatchObject(BOLT_FIGURES);
  });

  test('a short period is too little history, and days to come are not counted', async () => {
    const { lines } = await selling();
    const bolt = (query: string) =>
      lines('calculations', `search=bolt&${query}`, 'historyDays note');
    expect(await bolt('from=2030-07-18')).toEqual(['13 Too little history']);
    expect(await bolt('from=2030-07-01&to=2030-12-31')).toEqual(['21 null']);
  });

  test.each(['low-stock', 'suggestions'] as const)(
    '%s says that 7 days of sales are too few',
    async name => {
      const { report } = await selling();
      expect(await report(name, 'from=2030-07-24')).toMatchObject({
        count: 0,
        notice: expect.stringContaining('need 14 days'),
      });
      expect(await report(name, 'from=2030-07-17')).not.toHaveProperty('notice');
    },
  );

  test('each branch has its own figures and classes, which a search does not change', async () => {
    const { lines, company, adjust, a, b, nut, depot } = await selling();
    await company.apply(
      [a, b].flatMap(zone => [
        adjust(july(1), zone, 50, 'received', { itemId: nut }),
        adjust(july(9), zone, -3, 'sold', { itemId: nut }),
      ]),
    );
    const keys = 'dailyDemand abc';
    expect(await lines('calculations', 'by=branch&search=nut', `branch ${keys}`)).toEqual([
      'Depot 0.1 A',
      'Shop 0.1 C',
    ]);
    expect(await lines('calculations', 'search=nut', keys)).toEqual(['0.2 B']);
    expect(await lines('calculations', `branchId=${depot}`, keys)).toEqual(['0.1 A']);
  });

  test('low stock lists what is at or below its reorder point or out, but nothing archived', async () => {
    const { lines, company, adjust, a, nut } = await selling();
    expect(await lines('low-stock', 'by=item', 'name status')).toEqual([
      'Bolt M6 Low',
      'Nut M6 Out of stock',
    ]);
    expect(await lines('low-stock', 'by=item&status=out', 'name')).toEqual(['Nut M6']);
    await company.apply([
      adjust(july(30), a, 10, 'received'),
      company.op('item.archive', { id: nut }),
    ]);
    expect(await lines('low-stock', 'by=item', 'name')).toEqual([]);
    expect(await lines('low-stock', '', 'name branch status')).toEqual(['Bolt M6 Shop Low']);
  });

  test('suggested transfers fill a short branch from the fullest zones, and then are gone', async () => {
    const { report, company, adjust, transfer, a, b, c } = await selling();
    expect((await report('suggestions')).rows).toEqual([]);
    await company.apply([adjust(july(30), a, 15, 'received'), adjust(july(30), c, 20, 'received')]);
    const { rows } = await report('suggestions');
    expect(rows).toMatchObject([
      { fromZoneId: c, toZoneId: b, available: 20, held: 20, target: 46, quantity: 20 },
      { fromZoneId: a, toZoneId: b, available: 15, quantity: 6 },
    ]);
    await company.apply(
      rows.map(row => transfer(july(31), row.fromZoneId!, row.toZoneId!, row.quantity!)),
    );
    expect((await report('suggestions')).rows).toEqual([]);
  });

  test('a branch whose only delivery was undone is not out of stock, but one that sent all away is', async () => {
    const { lines, company, adjust, transfer, a, b } = await scene(server);
    const mistake = transfer(july(3), a, b, 5);
    await company.apply([
      adjust(july(2), a, 40, 'received'),
      mistake,
      transfer(july(4), b, a, 5, { undoes: mistake.id }),
    ]);
    expect(await lines('low-stock', '', 'branch status')).toEqual([]);
    expect(await lines('calculations', 'by=branch', 'branch')).toEqual(['Depot']);
    await company.apply([transfer(july(21), a, b, 40)]);
    expect(await lines('low-stock', '', 'branch status')).toEqual(['Depot Out of stock']);
    expect(await lines('calculations', 'by=branch', 'historyDays')).toEqual(['29', '10']);
  });

  test('a typed minimum stands in for the reorder point, with or without history', async () => {
    const { lines, setMinimum, bolt, nut, shop, depot } = await selling();
    const low = (query = '') => lines('low-stock', query, 'name status reorderPoint minimum');
    await setMinimum(bolt, shop, 19);
    expect(await low()).toEqual([]);
    await setMinimum(bolt, shop, 20);
    await setMinimum(nut, depot, 3);
    const both = ['Bolt M6 Low 20 20', 'Nut M6 Out of stock 3 3'];
    expect(await low()).toEqual(both);
    expect(await low('by=item')).toEqual(both);
    expect(await low(`by=item&branchId=${depot}`)).toEqual([both[1]]);
    await setMinimum(nut, depot, 0);
    expect(await low()).toEqual([both[0]]);
    await setMinimum(bolt, depot, 5);
    expect(await low('by=item')).toEqual(['Bolt M6 Low 25 25']);
  });

  test('a suggestion fills to twice the minimum, and never asks for the same units back', async () => {
    const { lines, company, adjust, transfer, setMinimum, bolt, a, b, shop, depot } =
      await scene(server);
    await company.apply([adjust(july(30), a, 50, 'received')]);
    await setMinimum(bolt, shop, 10);
    expect(await lines('suggestions', '', 'to held target quantity')).toEqual(['Shop › B 0 20 20']);
    await setMinimum(bolt, depot, 35);
    expect(await lines('suggestions', '', 'quantity')).toEqual(['14']);
    await company.apply([transfer(july(31), a, b, 14)]);
    expect(await lines('suggestions', '', 'quantity')).toEqual([]);
  });

  test('a suggestion goes to the item’s own shelf, and with none it leaves the zone open', async () => {
    const { report, company, adjust, transfer, setMinimum, bolt, nut, a, b, shop } =
      await selling();
    const goodsIn = await company.create('zone', { branchId: shop, name: 'A goods-in' });
    await company.apply([
      adjust(july(29), a, 99, 'received'),
      adjust(july(29), a, 99, 'received', { itemId: nut }),
      transfer(july(30), a, goodsIn, 2),
    ]);
    await setMinimum(nut, shop, 5);
    const { rows } = await report('suggestions');
    expect(rows).toMatchObject([
      { itemId: bolt, toZoneId: b, to: 'Shop › B' },
      { itemId: nut, toBranchId: shop, to: 'Shop' },
    ]);
    expect(rows[1]).not.toHaveProperty('toZoneId');
  });

  test('two people who confirm one suggestion move it once, and the second is told', async () => {
    const { report, owner, company, adjust, transfer, bolt, a, b } = await selling();
    await company.apply([adjust(july(30), a, 99, 'received')]);
    const [{ quantity, available }] = (await report('suggestions')).rows;
    const confirm = () => [transfer(july(31), a, b, quantity!, { ifAvailable: available })];
    const outcomes = await Promise.all(
      [owner, await company.addMember('staff')].map(user => user.batch(confirm())),
    );
    expect(outcomes.flat().filter(({ status }) => status === 'rejected')).toMatchObject([
      { code: 'stock_changed', reason: expect.stringContaining('from 99 to 73') },
    ]);
    expect(await company.quantity(bolt, a)).toBe(73);
  });

  test('nothing is suggested into an archived branch', async () => {
    const { report, company, adjust, a, shop } = await selling();
    await company.apply([
      adjust(july(30), a, 99, 'received'),
      company.op('branch.archive', { id: shop }),
    ]);
    expect((await report('suggestions')).rows).toEqual([]);
  });
});
