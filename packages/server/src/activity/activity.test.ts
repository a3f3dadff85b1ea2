import {
  ACTIVITY_TYPES,
  type ActivityEntry,
  type ActivityFilter,
  matchesFilter,
} from '@mbi/domain';

import { ENGINES, northGoods, startTestServer } from '../testing';

describe.each(ENGINES)('activity on %s', engine => {
  let scene: Awaited<ReturnType<typeof setScene>>;

  async function setScene() {
    const goods = await northGoods(await startTestServer(engine));
    const { company, bolt, depot, zoneA, zoneB, transfer, adjust } = goods;
    const staff = await company.addMember('staff');
    const nut = await company.create('item', { name: 'Nut' });
    const zoneC = await company.create('zone', { branchId: depot, name: 'C' });
    for (const user of [staff, goods.owner]) {
      const back = transfer(1, { fromZoneId: zoneB, toZoneId: zoneA });
      await company.apply(
        [
          transfer(2),
          back,
          transfer(1, { toZoneId: zoneC }),
          adjust(1, 'received', { itemId: nut }),
        ],
        user,
      );
    }
    await company.apply([
      company.op('item.archive', { id: bolt }),
      company.op('item.restore', { id: bolt }),
    ]);
    return { ...goods, staff, all: (await company.activity()).entries };
  }

  beforeAll(async () => {
    scene = await setScene();
  });

  async function readInPages(filter: ActivityFilter, before?: string): Promise<ActivityEntry[]> {
    const given = Object.entries({ ...filter, before, limit: '3' }).filter(([, value]) => value);
    const { entries, next } = await scene.company.activity(
      given.map(pair => pair.join('=')).join('&'),
    );
    return next ? [...entries, ...(await readInPages(filter, next))] : entries;
  }

  test('all eight types are logged, newest first', () => {
    expect(new Set(scene.all.map(entry => entry.type))).toEqual(new Set(ACTIVITY_TYPES));
    expect(scene.all).toEqual(scene.all.toSorted((a, b) => b.position - a.position));
  });

  test('every combination of filters pages through exactly its entries', async () => {
    const { all, depot, shop, bolt, staff } = scene;
    for (const branchId of [undefined, depot, shop])
      for (const itemId of [undefined, bolt])
        for (const userId of [undefined, staff.id])
          for (const type of [undefined, 'transfer', 'adjustment'] as const) {
            const filter = { branchId, itemId, userId, type };
            expect(await readInPages(filter)).toEqual(
              all.filter(entry => matchesFilter(entry, filter)),
            );
          }
  });

  test('below admin, nobody sees a colleague’s email', async () => {
    const { owner, company, staff } = scene;
    expect(JSON.stringify(await company.activity())).toContain(staff.email);
    expect(
      JSON.stringify([await company.activity('', staff), await company.page('', staff)]),
    ).not.toContain(owner.email);
  });

  test.each(['limit=0', 'limit=501', 'before=x', 'type=sale', 'itemId=1'])(
    '%s is refused by name',
    async query => {
      const { status, body } = await scene.owner.call(
        'GET',
        `${scene.company.path}/activity?${query}`,
      );
      expect([status, body.error.message]).toEqual([
        400,
        expect.stringContaining(query.split('=')[0]!),
      ]);
    },
  );
});
