import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { sortNaturally, unpackItem } from '@mbi/domain';
import { SEARCHED_ITEMS, SEARCHES } from '@mbi/domain/src/testing/searchCases';

import { backup } from '../backup/backup';
import { restore } from '../backup/restore';
import {
  ENGINES,
  newStorage,
  northGoods,
  openBeside,
  startTestServer,
  temporaryFolder,
  TestUser,
} from '../testing';
import { matchesSearch, searchRank } from './itemSearch';

const CASE = '14006381333938';

describe.each(ENGINES)('on %s', engine => {
  let server;
  beforeAll(async () => (server = await startTestServer(engine)));

  test('further codes and minimums reach both snapshot formats and a backup', async () => {
    const { owner, company, bolt, shop, depot } = await northGoods(server);
    await company.apply([
      company.op('item.addBarcode', { id: bolt, barcode: CASE, units: 12 }),
      company.op('item.setMinimum', { id: bolt, branchId: depot, minimum: 3 }),
    ]);
    await company.apply([
      company.op('item.setMinimum', { id: bolt, branchId: depot, minimum: null }),
      company.op('item.setMinimum', { id: bolt, branchId: shop, minimum: 6 }),
    ]);
    const { items } = await company.page();
    expect(items).toMatchObject([{ otherBarcodes: [{ barcode: CASE, units: 12 }] }]);
    expect(items[0].minimums).toEqual({ [shop]: 6 });
    const { body } = await owner.call('GET', `${company.path}/snapshot?format=packed`);
    expect(body.packed.items.map(item => unpackItem(company.id, item))).toEqual(items);

    const file = join(temporaryFolder(), 'inventory.backup');
    const restored = await newStorage(engine);
    await backup(file, server.storage);
    await restore(file, restored);
    for (const db of [await openBeside(server.storage), await openBeside(restored)]) {
      const rowsOf = table => db.selectFrom(table).selectAll().where('itemId', '=', bolt);
      expect(await rowsOf('itemMinimums').execute()).toMatchObject([
        { branchId: shop, minimum: 6 },
      ]);
      expect(await rowsOf('itemBarcodes').orderBy('barcodeKey').execute()).toMatchObject([
        { barcodeKey: '04006381333931' },
        { barcodeKey: CASE },
      ]);
    }
  });

  test('the database itself refuses a further code that another item has', async () => {
    const { company, bolt } = await northGoods(server);
    const nut = await company.create('item', { name: 'Nut' });
    await company.apply([company.op('item.addBarcode', { id: bolt, barcode: CASE, units: 12 })]);
    const db = await openBeside(server.storage);
    const barcodeKeys = JSON.stringify(['00000073513537', CASE]);
    await expect(
      db.updateTable('items').set({ barcodeKeys }).where('id', '=', nut).execute(),
    ).rejects.toMatchObject({ message: expect.stringMatching(/unique constraint/i) });
  });

  test('a search in SQL finds what the app finds, in its order', async () => {
    const company = await (await TestUser.signIn(server)).createCompany();
    await company.apply(
      SEARCHED_ITEMS.flatMap(({ otherBarcodes = [], ...item }) => {
        const id = randomUUID();
        const codes = otherBarcodes.map(code => company.op('item.addBarcode', { id, ...code }));
        return [company.op('item.create', { id, ...item }), ...codes];
      }),
    );
    const db = await openBeside(server.storage);
    const find = async (query: string) => {
      const rows = await db
        .selectFrom('items')
        .select(['name', searchRank(query).as('rank')])
        .where('companyId', '=', company.id)
        .where(matchesSearch(query))
        .execute();
      const byName = sortNaturally(rows, row => row.name);
      return byName.sort((a, b) => a.rank - b.rank).map(row => row.name);
    };
    for (const [query, names] of SEARCHES)
      expect([query, await find(query)]).toEqual([query, names]);
    expect(await find('')).toHaveLength(SEARCHED_ITEMS.length);
  });
});
