import { once } from 'node:events';
import { request } from 'node:http';

import { IMPORT_LIMITS, MEGABYTE } from '@mbi/domain/src/imports';

import { startTestServer } from '../testing';
import { importing, workbook } from './testing/importing';

let goods;

beforeAll(async () => {
  goods = await importing(await startTestServer('sqlite'));
});

describe('past a limit', () => {
  /** The workbook, with the size that its directory states for its sheet changed. */
  const stating = async (bytes, rows) => {
    const file = Buffer.from(await workbook({ Stock: rows }));
    const nameToUnpackedSize = 22;
    file.writeUInt32LE(bytes, file.lastIndexOf('xl/worksheets/sheet1.xml') - nameToUnpackedSize);
    return file;
  };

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
    expect(await goods.refusal(await stating(3000 * MEGABYTE, [['Name']]))).toMatch(/413 .*unpack/);
    const long = Array(2000).fill(['Name']);
    expect(await goods.refusal(await stating(100, long))).toMatch(/400 .*too many bytes/);
  });
});
