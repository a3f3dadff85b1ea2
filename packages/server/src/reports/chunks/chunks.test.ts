import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { MOVEMENT_REASONS, REPORTS } from '@mbi/domain/src/reports';

import { backup } from '../../backup/backup';
import { restore } from '../../backup/restore';
import { openDatabase } from '../../database/open';
import { cleanUp, ENGINES, startTestServer, temporaryFolder, TestUser } from '../../testing';
import { NOW_MS, scene } from '../testing/scene';
import { buildChunk } from './build';
import { CHUNK_STAMPS, findSealed, saveChunk } from './chunks';
import { sealNext } from './sealer';
import { ItemRecord } from './storedItems';

const VIEWS = Object.entries(REPORTS).flatMap(([name, { views }]) =>
  Object.keys(views).map(by => `${name}?by=${by}`),
);

describe.each(ENGINES)('chunks on %s', engine => {
  async function busyScene() {
    const server = await startTestServer(engine, { now: () => NOW_MS });
    const s = await scene(server);
    const database = await openDatabase(server.storage);
    cleanUp(() => database.db.destroy());
    const startAnother = () => startTestServer(engine, { ...server.storage, now: () => NOW_MS });
    const everyReport = async (on = server) => {
      const user = new TestUser(on, s.owner.session);
      const answers = [];
      // One at a time, or this file's servers would take all of PostgreSQL's connections.
      for (const view of VIEWS) {
        const { status, body } = await user.call('GET', `${s.company.path}/reports/${view}`);
        expect(status).toBe(200);
        answers.push(body);
      }
      return answers;
    };
    const seal = async stamps => {
      while (await sealNext(database, s.company.id, stamps));
    };
    const sealedUpTo = async () => (await findSealed(database.db, s.company.id)).upTo;
    const rename = (id, name) =>
      s.company.op('item.update', {
        id,
        changes: { name },
        updatedAt: new Date(NOW_MS).toISOString(),
      });

    async function trade(name) {
      const { company, adjust, transfer, a, b } = s;
      const itemId = await company.create('item', { name });
      const sale = adjust('2030-07-10', b, -7, 'sold', { itemId });
      await company.apply(
        [
          adjust('2030-07-02', a, 90, 'received', { itemId }),
          adjust('2030-07-02', a, 5, 'received'),
          transfer('2030-07-03', a, b, 20, { itemId }),
          sale,
          adjust('2030-07-12', b, 7, 'sold', { itemId, undoes: sale.id }),
          adjust('2030-07-20', b, -19, 'sold', { itemId }),
        ],
        await company.addMember('staff'),
      );
      return itemId;
    }
    return { ...s, server, database, startAnother, everyReport, seal, sealedUpTo, rename, trade };
  }

  test.each([1, 7, 25])('of %d stamps give the same reports as the rows', async stamps => {
    const { company, nut, everyReport, startAnother, seal, rename, trade } = await busyScene();
    const washer = await trade('Washer 10');
    const pin = await trade('Pin');
    await company.apply([rename(washer, 'Ärmel "2"')]);
    await everyReport();
    await seal(stamps);
    await company.apply([rename(pin, 'Zip'), company.op('item.delete', { id: nut })]);
    await trade('Washer 9');
    await seal(stamps);
    await trade('Axle');

    const fromChunks = await startAnother();
    expect(await everyReport(fromChunks)).toEqual(await everyReport());
    await company.apply([rename(washer, 'Tape')]);
    await trade('Glue');
    const reports = await everyReport(fromChunks);
    expect(reports).toEqual(await everyReport());
    expect(
      reports[VIEWS.indexOf('stock?by=item')].rows.map(row => `${row.name} ${row.quantity}`),
    ).toEqual(['Axle 71', 'Bolt M6 25', 'Glue 71', 'Tape 71', 'Washer 9 71', 'Zip 71']);
  });

  test('two processes may make the same ones at once', async () => {
    const { everyReport, startAnother, seal, trade } = await busyScene();
    await trade('Pin');
    const fromRows = await everyReport();
    await Promise.all([seal(5), seal(5)]);
    expect(await everyReport(await startAnother())).toEqual(fromRows);
  });

  test('a restore drops them, and one that was being made is not saved', async () => {
    const { server, database, company, seal, sealedUpTo, trade } = await busyScene();
    const file = join(temporaryFolder(), 'inventory.backup');
    await seal(5);
    await backup(file, server.storage);
    await trade('Pin');
    const head = await database.db.selectFrom('companies').selectAll().executeTakeFirstOrThrow();
    const chunk = await buildChunk(database, { companyId: company.id, after: 0, upTo: head.stamp });
    await restore(file, server.storage);
    await saveChunk(database.db, chunk, head);
    expect(await sealedUpTo()).toBe(0);
  });

  test('they are made in the background, after a commit and after a start', async () => {
    const { database, startAnother, sealedUpTo, trade } = await busyScene();
    const untilSealed = async () => {
      while ((await sealedUpTo()) === 0) await setTimeout(20);
      expect(await sealedUpTo()).toBe(CHUNK_STAMPS);
    };
    await database.db
      .updateTable('companies')
      .set({ stamp: CHUNK_STAMPS - 5 })
      .execute();
    await trade('Pin');
    await untilSealed();
    await database.db.deleteFrom('reportChunks').execute();
    await startAnother();
    await untilSealed();
  });
});

// If this fails, add a migration that empties reportChunks.
test('what stored chunks rely on has not changed', () => {
  expect(MOVEMENT_REASONS.join()).toBe('received,sold,damaged,counted,other,transfer');
  const fields = {
    id: '',
    sku: null,
    barcode: null,
    unit: '',
    archived: 0,
    deletedAt: null,
  } as const;
  expect(ItemRecord.of({ ...fields, name: 'Größe 010, Ø8' }, 0).text).toBe(
    'grosse 00210, o0018\t\tGröße 010, Ø8\t\t',
  );
});
