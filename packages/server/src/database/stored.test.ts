import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { backup } from '../backup/backup';
import { restore } from '../backup/restore';
import {
  ENGINES,
  newStorage,
  openBeside,
  startTestServer,
  TestCompany,
  TestUser,
} from '../testing';
import { itemSortKeyOf, matchesSearch } from './itemSearch';
import { SCHEMA_VERSION } from './migrate';
import type { Storage } from './open';

// Each folder holds a database and a backup as one schema version wrote them, with what its server
// answered. Never edit one. For a new version, open the latest, then save those two files again.
const STORED = join(__dirname, '../testing/stored');

test('the current schema version is stored', () => {
  expect(readdirSync(STORED)).toContain(String(SCHEMA_VERSION));
});

test('a backup leaves an earlier release’s database as it is, since its server may be running', async () => {
  const storage = await newStorage('sqlite');
  const stored = gunzipSync(readFileSync(join(STORED, '3/inventory.sqlite.gz')));
  writeFileSync(storage.databaseFile!, stored);
  await expect(backup(`${storage.databaseFile}.backup`, storage)).rejects.toThrow(
    'Back it up with that release',
  );
  expect(readFileSync(storage.databaseFile!).equals(stored)).toBe(true);
});

describe.each(readdirSync(STORED))('data of schema version %s', version => {
  const file = (name: string) => join(STORED, version, name);
  const { nowMs, session, companyId, cursor, operations, outcomes, records } = JSON.parse(
    readFileSync(file('expected.json'), 'utf8'),
  );

  async function expectIntact(owner: TestUser, storage: Storage, reset: boolean) {
    const company = new TestCompany(companyId, owner);
    expect(await company.page()).toMatchObject(records);
    expect(await company.page(cursor)).toMatchObject({ reset });
    const { entries } = await company.activity();
    expect((await company.activity(`userId=${owner.id}`)).entries).toEqual(
      entries.filter(({ userId }) => userId === owner.id),
    );
    const { barcode, name } = records.items.find(item => item.barcode && !item.deletedAt);
    const twin = company.op('item.create', { id: randomUUID(), name: 'Twin', barcode });
    expect(await owner.batch([twin])).toMatchObject([{ reason: `Used by ${name}` }]);
    const db = await openBeside(storage);
    const found = db
      .selectFrom('items')
      .select('name')
      .where(matchesSearch(`${name} ${barcode}`));
    expect(await found.execute()).toEqual([{ name }]);
    const noted = await owner.call(
      'GET',
      `${company.path}/reports/movements?by=movement&search=window`,
    );
    expect(noted.body.rows).toMatchObject(Array(2).fill({ note: 'For the window' }));
    for (const item of await db.selectFrom('items').selectAll().execute()) {
      expect(item.sortKey).toBe(itemSortKeyOf(item));
    }
    expect(await owner.batch(operations)).toMatchObject(outcomes);
    const [{ id, payload }] = operations;
    const back = { fromZoneId: payload.toZoneId, toZoneId: payload.fromZoneId, undoes: id };
    await company.apply([company.op('stock.transfer', { ...payload, ...back })]);
    expect(await company.quantity(payload.itemId, payload.fromZoneId)).toBe(48);
  }

  test('opens, with its sessions and cursors', async () => {
    const storage = await newStorage('sqlite');
    writeFileSync(storage.databaseFile!, gunzipSync(readFileSync(file('inventory.sqlite.gz'))));
    const server = await startTestServer('sqlite', { ...storage, now: () => nowMs });
    await expectIntact(new TestUser(server, session), storage, false);
  });

  test('is known as the same database in its backup, whose restore keeps the members', async () => {
    const storage = await newStorage('sqlite');
    writeFileSync(storage.databaseFile!, gunzipSync(readFileSync(file('inventory.sqlite.gz'))));
    expect(await restore(file('inventory.backup'), storage)).toMatchObject({ membersKept: true });
  });

  test.each(ENGINES)('restores into %s', async engine => {
    const storage = await newStorage(engine);
    await restore(file('inventory.backup'), storage);
    const server = await startTestServer(engine, { ...storage, now: () => nowMs });
    await expectIntact(await TestUser.signIn(server, session.user.email), storage, true);
  });
});
