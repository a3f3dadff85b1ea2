import { randomUUID } from 'node:crypto';

import Sqlite from 'better-sqlite3';

import { northGoods, startTestServer } from '../testing';

const GROWING =
  'zones|items|itemBarcodes|stockLevels|movements|activity|outcomes|commits|tokens|found';
const READS_EVERYTHING = new RegExp(
  `^SCAN (${GROWING})\\b|^SEARCH (${GROWING}) .*\\(companyId=\\?\\)`,
);

test('no write, pull or activity page reads a whole table, or all of a company’s rows', async () => {
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  const server = await startTestServer('sqlite', { pageRecords: 3 });
  const { owner, company, depot, shop, zoneA, zoneB, bolt, adjust } = await northGoods(server);
  const { cursor } = (await company.pages()).at(-1)!;
  const sale = adjust(-1, 'sold');
  await company.apply([sale]);
  await owner.batch([
    adjust(1, 'sold', { undoes: sale.id }),
    adjust(-1, 'counted', { count: { quantity: 49 } }, server.now() - 60_000),
    company.op('item.create', { id: randomUUID(), name: 'Nut', sku: 'N' }),
    company.op('item.addBarcode', { id: bolt, barcode: '73513537' }),
    company.op('item.delete', { id: bolt }),
    ...[zoneA, zoneB].map(id => company.op('zone.archive', { id })),
    company.op('branch.delete', { id: shop }),
  ]);
  await company.pages(cursor);
  await owner.call('GET', `${company.path}/snapshot?format=packed`);
  for (const filter of ['', `itemId=${bolt}`, `userId=${owner.id}`]) {
    for (const more of ['', `branchId=${depot}`, 'type=transfer'])
      await company.activity(`${filter}&${more}`);
  }

  const queries = prepare.mock.calls
    .map(([text]) => text)
    .filter(text => /^(select|update|delete).*\?/s.test(text));
  prepare.mockRestore();
  const handle = new Sqlite(server.storage.databaseFile);
  const wasteful = queries.filter(text => {
    const steps = handle.prepare(`explain query plan ${text}`).all(text.match(/\?/g)!.map(() => 1));
    return steps.some(step => READS_EVERYTHING.test((step as { detail: string }).detail));
  });
  handle.close();
  expect(queries.length).toBeGreaterThan(30);
  expect(wasteful).toEqual([]);
});
