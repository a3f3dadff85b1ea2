import { randomUUID } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { Snapshot } from '@mbi/domain';

import {
  ENGINES,
  launch,
  newStorage,
  northGoods,
  openBeside,
  startTestServer,
  storageFlags,
  temporaryFolder,
  TestCompany,
  type TestServer,
  TestUser,
} from '../testing';
import { backup, BACKUP_KEYS } from './backup';
import { restore } from './restore';

const newFile = () => join(temporaryFolder(), 'inventory.backup');
const contentOf = (pages: Snapshot[]) =>
  pages.map(page => ({ ...page, cursor: '', serverTime: '' }));

async function signInAgain(server: TestServer, { id, owner }: TestCompany) {
  return new TestCompany(id, await TestUser.signIn(server, owner.email));
}

test('every table is either backed up or left out on purpose', async () => {
  const tables = await (await openBeside(await newStorage('sqlite'))).introspection.getTables();
  expect(tables.map(table => table.name).sort()).toEqual(Object.keys(BACKUP_KEYS).sort());
});

describe.each(ENGINES)('a backup from %s', source => {
  test.each(ENGINES)(
    'restores into %s, with outcomes but without sessions or cursors',
    async target => {
      const server = await startTestServer(source);
      const { owner, company, zoneA, zoneB, transfer } = await northGoods(server);
      const moved = transfer(20);
      const items = Array.from({ length: 2100 }, (_, n) =>
        company.op('item.create', { id: randomUUID(), name: `Étagère ${n}` }),
      );
      await company.apply([moved, ...items]);
      const [before, file, storage] = [await company.pages(), newFile(), await newStorage(target)];
      await backup(file, server.storage);
      expect((await restore(file, storage)).safetyCopy).toBeUndefined();

      const restored = await startTestServer(target, storage);
      expect((await new TestUser(restored, owner.session).call('GET', '/me')).status).toBe(401);
      const again = await signInAgain(restored, company);
      await again.apply([moved]);
      expect(contentOf(await again.pages())).toEqual(contentOf(before));
      const { reset, cursor } = await again.page(before[0]!.cursor);
      await again.apply([transfer(20, { fromZoneId: zoneB, toZoneId: zoneA, undoes: moved.id })]);
      expect([reset, await again.page(cursor)]).toMatchObject([
        true,
        { reset: false, stockLevels: [{ quantity: 0 }, { quantity: 50 }] },
      ]);
    },
  );

  test('is consistent while the server writes, and restoring it keeps a safety copy', async () => {
    const server = await startTestServer(source);
    const { company, bolt, adjust } = await northGoods(server);
    const file = newFile();
    let isWriting = true;
    const writer = (async () => {
      while (isWriting) await company.apply([adjust(1, 'received')]);
    })();
    const made = await launch(['backup', file, ...storageFlags(server.storage)]).ended;
    isWriting = false;
    await writer;
    expect([made.status, readdirSync(dirname(file))]).toEqual([0, ['inventory.backup']]);
    await company.apply([company.op('item.archive', { id: bolt })]);
    const latest = contentOf(await company.pages());
    await server.close();

    const { output } = await launch(['restore', file, ...storageFlags(server.storage)]).ended;
    const restored = await startTestServer(source, server.storage);
    const { items, stockLevels, activity } = await (await signInAgain(restored, company)).page();
    expect([items, activity.at(-1)?.after]).toMatchObject([
      [{ archived: false }],
      { quantity: stockLevels[0]!.quantity },
    ]);

    await restore(/replaced is in (.*)/.exec(output)![1]!, server.storage);
    expect(contentOf(await (await signInAgain(restored, company)).pages())).toEqual(latest);
  });

  test('that is bad is refused with the cause, and changes nothing', async () => {
    const server = await startTestServer(source);
    const { company, transfer, stock } = await northGoods(server);
    const file = newFile();
    await backup(file, server.storage);
    await company.apply([transfer(20)]);
    const whole = readFileSync(file);
    const edited = (from: string | RegExp, to: string) =>
      gzipSync(gunzipSync(whole).toString().replace(from, to));
    const cases: [string | Buffer, string | RegExp][] = [
      [whole.subarray(0, whole.length >> 1), 'cut short'],
      [whole.subarray(0, -4), 'cut short'],
      [edited(/.*\n$/, ''), 'cut short'],
      ['Name,Qty\n', 'not a backup'],
      ['', 'not a backup'],
      [gzipSync('{"format":"other"}'), 'not a backup'],
      [edited('"schemaVersion":', '"schemaVersion":99'), 'newer release'],
      [edited('"rows":[', '"rows":[['), 'damaged'],
      [edited('"quantity":50', '"quantity":-1'), /nothing was changed.*check constraint/i],
    ];
    for (const [content, cause] of cases) {
      writeFileSync(file, content);
      await expect(restore(file, server.storage)).rejects.toThrow(cause);
    }
    await expect(restore(`${file}.missing`, server.storage)).rejects.toThrow('Cannot read');
    expect(await stock()).toEqual([30, 20]);
  });
});

describe('the embedded database', () => {
  test('is not backed up when it is missing, nor over itself', async () => {
    const storage = await newStorage('sqlite');
    await expect(backup(newFile(), storage)).rejects.toThrow('There is no database');
    await openBeside(storage);
    await expect(backup(storage.databaseFile!, storage)).rejects.toThrow('the database itself');
  });

  test('is moved aside by a restore when it is damaged', async () => {
    const server = await startTestServer('sqlite');
    const { company, bolt, zoneA } = await northGoods(server);
    const [file, storage] = [newFile(), await newStorage('sqlite')];
    await backup(file, server.storage);
    writeFileSync(storage.databaseFile!, 'garbage'.repeat(1000));
    const { safetyCopy } = await restore(file, storage);
    expect(readFileSync(safetyCopy!, 'utf8')).toContain('garbage');
    expect(
      await (
        await signInAgain(await startTestServer('sqlite', storage), company)
      ).quantity(bolt, zoneA),
    ).toBe(50);
  });

  test('resets cursors when an older copy of its file is put back', async () => {
    const first = await startTestServer('sqlite');
    const { owner, company, transfer } = await northGoods(first);
    await first.close();
    const copy = await newStorage('sqlite');
    copyFileSync(first.storage.databaseFile!, copy.databaseFile!);
    const [kept, older] = await Promise.all(
      [first.storage, copy].map(
        async storage =>
          new TestCompany(
            company.id,
            new TestUser(await startTestServer('sqlite', storage), owner.session),
          ),
      ),
    );
    for (const history of [kept!, older!]) await history.apply([transfer(1)]);
    expect((await older!.page((await kept!.page()).cursor)).reset).toBe(true);
  });
});
