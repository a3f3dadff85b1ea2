import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { constants, deflateRawSync } from 'node:zlib';

import { IMPORT_LIMITS, MEGABYTE } from '@mbi/domain/src/imports';
import { unzipSync, zipSync } from 'fflate';

import { serveInProcess, startTestServer, temporaryFolder } from '../testing';
import { importing, workbook } from './testing/importing';

const SHEET = 'xl/worksheets/sheet1.xml';
let goods;

/** The workbook, with the size that its directory states for its sheet changed. */
function stating(bytes, zipped) {
  const file = Buffer.from(zipped);
  const nameToUnpackedSize = 22;
  file.writeUInt32LE(bytes, file.lastIndexOf(SHEET) - nameToUnpackedSize);
  return file;
}

beforeAll(async () => {
  goods = await importing(await startTestServer('sqlite'));
});

describe('past a limit', () => {
  test('of rows, columns or bytes', async () => {
    const { rows, columns, megabytes } = IMPORT_LIMITS;
    expect(await goods.refusal(`Name\n${'a\n'.repeat(rows + 1)}`)).toMatch(/413 .*100,000 rows/);
    expect(await goods.refusal(`Name${',a'.repeat(columns)}`)).toMatch(/413 .*256 columns/);
    expect(await goods.refusal(`Name\n${','.repeat(2 * MEGABYTE)}`)).toMatch(/413 Line 2 .*1 MB/);
    const upload = request(`${goods.owner.server.url}${goods.company.path}/imports`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${goods.owner.session.token}`,
        'content-length': megabytes * MEGABYTE + 1,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('a workbook that unpacks to gigabytes, or to more than it states', async () => {
    const long = await workbook({ Stock: Array(2000).fill(['Name']) });
    expect(await goods.refusal(stating(3000 * MEGABYTE, long))).toMatch(/413 .*unpack/);
    expect(await goods.refusal(stating(100, long))).toMatch(/400 .*damaged/);
  });
});

test('three previews of 24 MB are served, while a small server goes on working', async () => {
  const env = { NODE_OPTIONS: '--max-old-space-size=512' };
  const small = await importing(await serveInProcess(['--data', temporaryFolder()], { env }));
  const notes = Array.from({ length: 240 }, (_, index) => `Note ${index}`);
  const lines = Array.from(
    { length: 34_000 },
    (_, index) => `Hexagon bolt ${index}${',ab'.repeat(notes.length)}`,
  );
  const file = `Name,${notes}\n${lines.join('\n')}`;
  expect(Math.round(file.length / MEGABYTE)).toBe(24);
  let isOver = false;
  const previews = Promise.all([1, 2, 3].map(() => small.send(file, { preview: true })));
  previews.finally(() => (isOver = true));
  let applied = 0;
  for (; !isOver; applied++)
    await setTimeout(50, await small.company.apply([small.adjust(1, 'received')]));
  const answers = (await previews).map(({ body }) => body.counts?.create ?? body.error);
  expect(answers).toEqual(Array(3).fill(lines.length));
  expect(await small.stock()).toEqual([50 + applied, 0]);
}, 180_000);

test('a file waits, unread, while three others are being sent', async () => {
  const { server, session } = goods.owner;
  const uploads = [1, 2, 3].map(() => {
    const upload = request(`${server.url}${goods.company.path}/imports?preview=true`, {
      method: 'POST',
      headers: { authorization: `Bearer ${session.token}`, expect: '100-continue' },
    });
    return upload.on('error', () => {});
  });
  await Promise.all(uploads.map(upload => once(upload, 'continue')));
  await goods.cursor();
  const waiting = goods.preview('Name\nNut');
  expect(await Promise.race([waiting, setTimeout(1000, 'waiting')])).toBe('waiting');
  for (const upload of uploads) upload.destroy();
  expect((await waiting).counts.create).toBe(1);
});

test('a workbook that hides its size ends its reader, and the next file is read', async () => {
  const parts = unzipSync(await workbook({ Stock: [['Name']] }));
  const block = deflateRawSync(Buffer.alloc(MEGABYTE), { finishFlush: constants.Z_FULL_FLUSH });
  const gigabyte = Buffer.concat([...Array(1024).fill(block), deflateRawSync('')]);
  const zipped = Buffer.from(zipSync({ ...parts, [SHEET]: gigabyte }, { level: 0 }));
  const [deflated, nameToMethod] = [8, 36];
  zipped.writeUInt16LE(deflated, zipped.lastIndexOf(SHEET) - nameToMethod);
  expect(await goods.refusal(stating(0, zipped))).toMatch(/413 .*too much memory/);
  expect((await goods.preview('Name\nNut')).counts.create).toBe(1);
});
