import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { call, northGoods, startTestServer, temporaryFolder, type TestServer } from '../testing';

const AS_PAGE = { accept: 'text/html' };
let server: TestServer;
let goods: Awaited<ReturnType<typeof northGoods>>;

function built(name: string) {
  const folder = temporaryFolder();
  mkdirSync(join(folder, 'assets'));
  writeFileSync(join(folder, 'index.html'), name);
  writeFileSync(join(folder, 'assets/main-1a2b.js'), 'plain');
  writeFileSync(join(folder, 'assets/main-1a2b.js.gz'), gzipSync(`${name} script`));
  return folder;
}

beforeAll(async () => {
  server = await startTestServer('sqlite', {
    appFolder: built('app'),
    dashboardFolder: built('dashboard'),
  });
  goods = await northGoods(server);
});

test.each([
  ['/', 'app'],
  ['/items/123?tab=1', 'app'],
  ['/companies', 'app'],
  ['/dashboard', 'dashboard'],
  ['/dashboard/', 'dashboard'],
  ['/dashboard/reports/stock', 'dashboard'],
])('opening %s shows the %s, never from a stale cache', async (path, page) => {
  const { status, body, headers } = await call(server, 'GET', path, undefined, AS_PAGE);
  expect([status, body, headers.get('cache-control')]).toEqual([200, page, 'no-cache']);
});

test.each([
  ['', 'app'],
  ['/dashboard', 'dashboard'],
])('%s/assets are precompressed and immutable', async (prefix, name) => {
  const { body, headers } = await call(server, 'GET', `${prefix}/assets/main-1a2b.js`);
  expect([body, headers.get('cache-control')]).toEqual([
    `${name} script`,
    expect.stringContaining('immutable'),
  ]);
  expect((await call(server, 'GET', `${prefix}/assets/old.js`, undefined, AS_PAGE)).status).toBe(
    404,
  );
});

test('headers are safe, and do not presume https', async () => {
  const { headers } = await call(server, 'GET', '/');
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('content-security-policy')).not.toContain('upgrade');
  expect([headers.get('x-content-type-options'), headers.get('strict-transport-security')]).toEqual(
    ['nosniff', null],
  );
});

test.each([
  ['an unknown call', 'GET', '/nothing', undefined, 404, 'There is no GET /nothing'],
  ['an unknown method', 'PUT', '/me', {}, 404, 'There is no PUT /me'],
  ['a broken path', 'GET', '/companies/%zz', undefined, 400, 'not a valid url'],
  ['a missing body', 'POST', '/companies', undefined, 400, 'expected object'],
  ['broken JSON', 'POST', '/companies', '{"name":', 400, 'not JSON'],
  [
    'a long name',
    'POST',
    '/companies',
    { name: 'x'.repeat(81) },
    400,
    'at most 80 characters (name)',
  ],
  ['a large body', 'POST', '/companies', { name: 'x'.repeat(70_000) }, 413, 'at most 64 kB'],
  [
    '4 MB of nesting',
    'POST',
    '/ops/batch',
    '['.repeat(2e6) + ']'.repeat(2e6),
    413,
    '100,000 JSON values',
  ],
  ['a million lists', 'POST', '/ops/batch', `[${'[],'.repeat(1e6)}0]`, 413, '100,000 JSON values'],
  [
    'a long batch',
    'POST',
    '/ops/batch',
    { ops: Array(501).fill({}) },
    400,
    'at most 500 operations',
  ],
])('%s is refused with its cause', async (_name, method, path, body, status, cause) => {
  expect(await goods.owner.call(method, path, body)).toMatchObject({
    status,
    body: { error: { code: expect.any(String), message: expect.stringContaining(cause) } },
  });
});

test('a form is refused, but an empty body may have any type', async () => {
  const asForm = { 'content-type': 'application/x-www-form-urlencoded' };
  expect((await goods.owner.call('POST', '/companies', 'name=North', asForm)).status).toBe(415);
  expect((await goods.owner.call('POST', `${goods.company.path}/join`, '', asForm)).status).toBe(
    200,
  );
});

test('a full batch with the longest notes fits', async () => {
  const ops = Array.from({ length: 500 }, () =>
    goods.adjust(1, 'received', { note: '🔩'.repeat(500) }),
  );
  const { body } = await goods.owner.call(
    'POST',
    '/ops/batch',
    JSON.stringify({ ops }).replaceAll('🔩', '\\ud83d\\udd29'),
  );
  expect(body.outcomes).toMatchObject(Array(500).fill({ status: 'applied' }));
});

test('commas, brackets and quotes in text are not counted as values', async () => {
  const note = '\\",[{'.repeat(100);
  const ops = Array.from({ length: 500 }, () => goods.adjust(1, 'received', { note }));
  expect(await goods.owner.batch(ops)).toMatchObject(Array(500).fill({ status: 'applied' }));
});

test('/openapi.json describes the calls from their schemas', async () => {
  const { paths } = (await call(server, 'GET', '/openapi.json')).body;
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining([
      '/health',
      '/auth/verify',
      '/ops/batch',
      '/companies/{id}/members/{memberId}',
    ]),
  );
  expect(JSON.stringify(paths['/ops'].post.requestBody)).toContain('fromZoneId');
  expect(JSON.stringify(paths['/companies/{id}/snapshot'].get.responses)).toContain('stockLevels');
  expect([paths['/me'].get.security, paths['/auth/start'].post.security]).toEqual([
    [{ bearer: [] }],
    undefined,
  ]);
});
