import { setTimeout } from 'node:timers/promises';

import { openDatabase } from '../../database/open';
import { northGoods, startTestServer } from '../../testing';
import { Mirrors } from './mirrors';

let database;
let companies;
const ledgerOf = (mirrors, company) => mirrors.use(company, async ({ ledger }) => ledger);

beforeAll(async () => {
  const server = await startTestServer('sqlite');
  await northGoods(server);
  await northGoods(server);
  database = await openDatabase(server.storage);
  companies = await database.db.selectFrom('companies').selectAll().execute();
});

afterAll(() => database.db.destroy());

test('a mirror is kept until another needs its room', async () => {
  const mirrors = new Mirrors(database, { bytes: 1, idleMs: 60_000 });
  const first = await ledgerOf(mirrors, companies[0]);
  expect(await ledgerOf(mirrors, companies[0])).toBe(first);
  await ledgerOf(mirrors, companies[1]);
  expect(await ledgerOf(mirrors, companies[0])).not.toBe(first);
});

test('a mirror that is not used is let go', async () => {
  const mirrors = new Mirrors(database, { bytes: 1e9, idleMs: 1 });
  const first = await ledgerOf(mirrors, companies[0]);
  await setTimeout(10);
  expect(await ledgerOf(mirrors, companies[0])).not.toBe(first);
});
