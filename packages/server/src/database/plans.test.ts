import { randomUUID } from 'node:crypto';

import Sqlite from 'better-sqlite3';

import { northGoods, startTestServer } from '../testing';

const GROWING =
  'zones|items|itemBarcodes|stockLevels|movements|activity|outcomes|commits|tokens|found';
const READS_EVERYTHING = new RegExp(
  `^SCAN (${GROWING})\\b|^SEARCH (${GROWING}) .*\\(companyId=\\?( AND tallyId>\\?)?\\)`,
);

test('no write, pull or activity page reads a whole table, or all of a company’s rows', async () => {
  const server = await startTestServer('sqlite', { pageRecords: 3 });
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  const { owner, company, depot, shop, zoneA, zoneB, bolt, adjust } = await northGoods(server);
  const { cursor } = (await company.pages()).at(-1)!;
  const sale = adjust(-1, 'sold');
  const tallyId = randomUUID();
  const count = adjust(0, 'counted', { count: { quantity: 40 }, tallyId });
  await company.apply([sale, count]);
  await company.apply([adjust(-1, 'sold', {}, server.now() - 60_000)]);
  await owner.batch([
    adjust(0, 'counted', { undoes: count.id }),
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
  for (const filter of ['', `itemId=${bolt}`, `userId=${owner.id}`, `tallyId=${tallyId}`]) {
    for (const more of ['', `branchId=${depot}`, 'type=transfer', 'collapse=tallies'])
      await company.activity(`${filter}&${more}`);
  }

  const queries = prepare.mock.calls
    .map(([text]) => text)
    .filter(text => /^\s*(select|with|update|delete).*\?/s.test(text));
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
