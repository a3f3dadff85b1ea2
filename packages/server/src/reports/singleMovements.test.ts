import { REPORTS } from '@mbi/domain/src/reports';

import { ENGINES, startTestServer, type TestServer } from '../testing';
import { NOW_MS, scene } from './testing/scene';

describe.each(ENGINES)('single movements on %s', engine => {
  let s: Awaited<ReturnType<typeof scene>>;
  const list = (query: string, keys = 'delta') =>
    s.lines('movements', `by=movement&${query}`, keys);

  beforeAll(async () => {
    const server: TestServer = await startTestServer(engine, { now: () => NOW_MS });
    s = await scene(server);
    const { adjust, transfer, a, b, nut } = s;
    await s.company.create('item', { name: 'Anvil, never stocked' });
    await s.company.apply([
      adjust('2030-07-02', a, 100, 'received', { note: 'Delivery 10' }),
      adjust('2030-07-03', a, 40, 'received', { itemId: nut, note: 'delivery 9' }),
      transfer('2030-07-04', a, b, 30, { note: 'For Zoë’s café' }),
      adjust('2030-07-06', b, -2, 'counted', { count: { quantity: 28 } }),
      adjust('2030-07-05', a, -1, 'damaged', { itemId: nut, note: 'Bolt-cutter, 100% "gone"' }),
    ]);
  });

  test('they are listed newest first, with what a count found and where a transfer went', async () => {
    expect(await list('', 'name branch user reason found otherPlace note delta')).toEqual([
      'Bolt M6 Shop Ann Counted 28 null null -2',
      'Nut M6 Depot Ann Damaged null null Bolt-cutter, 100% "gone" -1',
      'Bolt M6 Shop Ann Transfer null Depot › A › Aisle 3 › Shelf 02 For Zoë’s café 30',
      'Bolt M6 Depot Ann Transfer null Shop › B For Zoë’s café -30',
      'Nut M6 Depot Ann Received null null delivery 9 40',
      'Bolt M6 Depot Ann Received null null Delivery 10 100',
    ]);
    expect(
      await s.report('movements', `by=movement&branchId=${s.depot}&offset=1&limit=1`),
    ).toMatchObject({
      count: 4,
      totals: { delta: 109 },
      rows: [{ madeAt: '2030-07-04T12:00:00.000Z', itemId: s.bolt, zoneId: s.a }],
    });
  });

  test.each([
    ['zoes CAFE', ['30', '-30']],
    ['delivery', ['40', '100']],
    ['nut delivery', ['40']],
    ['bolt', ['-2', '-1', '30', '-30', '100']],
    ['100%', ['-1']],
    ['0030955168463', ['-2', '30', '-30', '100']],
    ['washer', []],
  ])('a search for “%s” reads items and notes', async (search, deltas) => {
    const { rows, series } = await s.report(
      'movements',
      `by=movement&search=${encodeURIComponent(search)}`,
    );
    expect(rows.map(row => String(row.delta))).toEqual(deltas);
    const net = series!.points.reduce((sum, point) => sum + point.unitsIn - point.unitsOut, 0);
    expect(net).toBe(deltas.reduce((sum, delta) => sum + Number(delta), 0));
  });

  test.each([
    ['sort=note', '-1 40 100 30 -30 -2'],
    ['sort=note&order=desc', '30 -30 100 40 -1 -2'],
    ['sort=name&order=desc', '-1 40 -2 30 -30 100'],
    ['sort=sku&order=desc', '-1 40 -2 30 -30 100'],
    ['sort=unit', '-2 -1 30 -30 40 100'],
    ['sort=reason', '-2 -1 40 100 30 -30'],
    ['sort=delta&offset=2&limit=3', '-1 30 40'],
    ['sort=madeAt', '100 40 30 -30 -1 -2'],
  ])('%s sorts naturally, with ties newest first and empty cells last', async (query, deltas) => {
    expect((await list(query)).join(' ')).toBe(deltas);
  });

  test('every view of every report sorts by each of its columns, and pages in that order', async () => {
    for (const [name, { views }] of Object.entries(REPORTS)) {
      for (const [by, columns] of Object.entries(views)) {
        const { rows } = await s.report(name, `by=${by}`);
        for (const offset of rows.keys()) {
          expect((await s.report(name, `by=${by}&offset=${offset}&limit=1`)).rows).toEqual([
            rows[offset],
          ]);
        }
        for (const sort of columns) {
          const sorted = await s.report(name, `by=${by}&sort=${sort}&order=desc`);
          expect(new Set(sorted.rows)).toEqual(new Set(rows));
          const page = await s.report(name, `by=${by}&sort=${sort}&order=desc&offset=1&limit=1`);
          expect(page.rows).toEqual(sorted.rows.slice(1, 2));
        }
      }
    }
  });
});
