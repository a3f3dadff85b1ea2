import { randomUUID } from 'node:crypto';

import { collapseTallies, matchesFilter, totalsWith } from '@mbi/domain';

import { ENGINES, northGoods, startTestServer } from '../testing';

describe.each(ENGINES)('tallies in the log on %s', engine => {
  const [delivery, move, stocktake] = [randomUUID(), randomUUID(), randomUUID()];
  let scene: Awaited<ReturnType<typeof setScene>>;

  async function setScene() {
    const server = await startTestServer(engine);
    const goods = await northGoods(server);
    const { company, adjust, transfer, zoneB } = goods;
    const count = (quantity: number, more = {}) =>
      adjust(0, 'counted', { count: { quantity }, tallyId: stocktake, ...more });
    const lines = Array.from({ length: 600 }, () => adjust(2, 'received', { tallyId: delivery }));
    await company.apply([
      ...lines.slice(0, 300),
      adjust(-1, 'sold'),
      ...lines.slice(300),
      transfer(5, { tallyId: move }),
      transfer(7, { tallyId: move }),
    ]);
    server.advanceMinutes(1);
    const late = adjust(3, 'received', { tallyId: delivery }, server.now() - 30_000);
    await company.apply([count(1230), count(10, { zoneId: zoneB }), late]);
    return { ...goods, lines };
  }

  async function readAll(query: string, before?: string): Promise<never[]> {
    const page = await scene.company.activity(`${query}${before ? `&before=${before}` : ''}`);
    return [...page.entries, ...(page.next ? await readAll(query, page.next) : [])] as never[];
  }

  beforeAll(async () => {
    scene = await setScene();
  });

  test('a pull has the true totals of a tally of which it carries only a part', async () => {
    const { activity, tallies } = (await scene.company.pages()).at(-1)!;
    expect(activity).toHaveLength(500);
    expect(tallies.toSorted((a, b) => b.lines - a.lines || a.units - b.units)).toEqual([
      { id: delivery, lines: 601, units: 1203, delta: 1203, undoneLines: 0 },
      { id: move, lines: 2, units: 12, delta: 0, undoneLines: 0 },
      { id: stocktake, lines: 2, units: 1240, delta: -9, undoneLines: 0 },
    ]);
    const log = await readAll('limit=500');
    const none = { lines: 0, units: 0, delta: 0, undoneLines: 0 };
    expect(tallies.map(({ id }) => totalsWith({ id, ...none }, log))).toEqual(tallies);
  });

  test('a tally’s lines can be read alone, and the log with one line a tally', async () => {
    const { shop, depot, owner } = scene;
    const log = await readAll('limit=500');
    const matching = (filter: object) => log.filter(entry => matchesFilter(entry, filter));
    expect(await readAll(`tallyId=${delivery}&limit=500`)).toEqual(matching({ tallyId: delivery }));
    expect(await readAll(`tallyId=${stocktake}&branchId=${shop}`)).toHaveLength(1);
    for (const filter of [{}, { branchId: shop }, { branchId: depot, userId: owner.id }]) {
      const query = new URLSearchParams({ ...filter, collapse: 'tallies', limit: '3' } as never);
      expect(await readAll(String(query))).toEqual(collapseTallies(matching(filter)));
    }
    expect(collapseTallies(matching({ type: 'adjustment' }))).toHaveLength(4);
  });

  test('a page says what has been undone, by whom and when, however far back that is', async () => {
    const { company, adjust, lines } = scene;
    const { cursor } = (await company.pages()).at(-1)!;
    await company.apply([adjust(-2, 'received', { undoes: lines[0]!.id })]);
    const [{ userId, at }] = (await company.activity('limit=1')).entries;
    expect((await company.page(cursor)).tallies).toMatchObject([{ id: delivery, undoneLines: 1 }]);
    const { position } = (await readAll(`tallyId=${delivery}&limit=500`)).at(-3)!;
    expect((await company.activity(`before=${position}`)).undone).toEqual([
      { operationId: lines[0]!.id, userId, at },
    ]);
  });
});
