import { type ActivityEntry, type ActivityFilter, matchesFilter } from '@mbi/domain';
import { sql } from 'kysely';

import { activityIndex } from '../database/migrations/activityIndex';
import { ENGINES, northGoods, openBeside, startTestServer } from '../testing';
import { blockOf, findOpenBlock } from './blocks';

describe.each(ENGINES)('a log of several blocks on %s', engine => {
  let scene: Awaited<ReturnType<typeof setScene>>;

  async function readAll(filter: ActivityFilter, limit: number, company = scene.company) {
    const entries: ActivityEntry[] = [];
    let before: string | null | undefined;
    do {
      const given = Object.entries({ ...filter, before, limit }).filter(([, value]) => value);
      const page = await company.activity(given.map(pair => pair.join('=')).join('&'));
      entries.push(...page.entries);
      before = page.next;
    } while (before);
    return entries;
  }

  async function setScene() {
    const server = await startTestServer(engine);
    const goods = await northGoods(server);
    const { company, depot, zoneA, zoneB, transfer, adjust } = goods;
    const staff = await company.addMember('staff');
    const zoneC = await company.create('zone', { branchId: depot, name: 'C' });
    const stranger = await northGoods(server);
    await stranger.company.apply(Array.from({ length: 2100 }, () => stranger.adjust(1, 'other')));
    for (let round = 0; round < 8; round++) {
      const back = transfer(1, { fromZoneId: zoneB, toZoneId: zoneA });
      await company.apply([transfer(1), back, transfer(1, { toZoneId: zoneC })], staff);
      await company.apply([transfer(1), adjust(1, 'received', { zoneId: zoneB })]);
      // A rejection takes a stamp and logs nothing, so these move on through the blocks.
      for (let batch = 0; batch < 4; batch++) {
        await staff.batch(Array.from({ length: 500 }, () => transfer(999)));
      }
      await company.apply(Array.from({ length: 30 }, () => adjust(1, 'received')));
    }
    return { ...goods, server, staff, all: await readAll({}, 500, company) };
  }

  beforeAll(async () => {
    scene = await setScene();
  });

  test('every combination of filters pages through exactly its entries', async () => {
    const { all, depot, shop, staff, owner } = scene;
    expect(new Set(all.map(entry => blockOf(entry.position))).size).toBeGreaterThan(3);
    for (const branchId of [undefined, depot, shop])
      for (const userId of [undefined, staff.id, owner.id])
        for (const type of [undefined, 'transfer', 'adjustment', 'zone_changed'] as const) {
          const filter = { branchId, userId, type };
          const expected = all.filter(entry => matchesFilter(entry, filter));
          expect(await readAll(filter, 19)).toEqual(expected);
        }
  });

  test('the migration indexes an older log as its commits would have', async () => {
    const db = await openBeside(scene.server.storage);
    const readIndex = async () =>
      (await db.selectFrom('activityIndex').selectAll().execute())
        .map(row => JSON.stringify({ ...row, positions: row.positions.split(',').sort() }))
        .sort();
    const written = await readIndex();
    await db.deleteFrom('activityIndex').execute();
    await sql`${activityIndex(engine).at(-1)}`.execute(db);
    expect(written.length).toBeGreaterThan(50);
    expect(await readIndex()).toEqual(written);
  });

  test('blocks that an older process left out are still read, and then indexed', async () => {
    const { server, company, staff, transfer, all } = scene;
    const db = await openBeside(server.storage);
    const expected = all.filter(entry => entry.type === 'transfer');
    await db.deleteFrom('activityIndex').where('block', '>', 0).execute();
    expect(await readAll({ type: 'transfer' }, 19)).toEqual(expected);
    for (let batch = 0; batch < 9; batch++) {
      await staff.batch(Array.from({ length: 500 }, () => transfer(999)));
    }
    expect(await findOpenBlock(db, company.id)).toBeGreaterThan(3);
    expect(await readAll({ type: 'transfer' }, 19)).toEqual(expected);
  });
});
