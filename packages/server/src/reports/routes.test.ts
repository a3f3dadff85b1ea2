import { randomUUID } from 'node:crypto';

import { EXPORT_FORMATS, REPORTS } from '@mbi/domain/src/reports';
import { readXlsx } from 'hucre/xlsx';

import { call, ENGINES, startTestServer, type TestServer, TestUser } from '../testing';
import { NOW_MS, scene } from './testing/scene';

const PATHS = Object.keys(REPORTS).flatMap(name => [
  `/${name}`,
  ...EXPORT_FORMATS.map(format => `/${name}.${format}`),
]);

describe.each(ENGINES)('report calls on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine, { now: () => NOW_MS });
  });

  async function download({ owner, company }: Awaited<ReturnType<typeof scene>>, path: string) {
    const headers = { authorization: `Bearer ${owner.session.token}` };
    const response = await fetch(`${server.url}${company.path}/reports${path}`, { headers });
    return Buffer.from(await response.arrayBuffer());
  }

  test('every call is documented, and open to a viewer but for the rejections', async () => {
    const { get, company } = await scene(server);
    const { paths } = (await call(server, 'GET', '/openapi.json')).body;
    const [viewer, manager] = [
      await company.addMember('viewer'),
      await company.addMember('manager'),
    ];
    const outsider = await TestUser.signIn(server);
    for (const path of ['', ...PATHS]) {
      expect(Object.keys(paths)).toContain(`/companies/{id}/reports${path}`);
      const statuses = await Promise.all(
        [manager, viewer, outsider].map(async user => (await get(path, user)).status),
      );
      expect([path, ...statuses]).toEqual([
        path,
        200,
        path.includes('rejections') ? 403 : 200,
        403,
      ]);
    }
  });

  test.each([
    ['/stock?asOf=2030-02-30', 'A day is written as 2030-01-31 (asOf)'],
    ['/stock?by=branch&sort=sku', 'Sort by one of the view’s columns (sort)'],
    ['/stock?from=2030-01-01', 'from'],
    ['/stock?limit=1001', 'limit'],
    ['/movements?from=2030-07-02&to=2030-07-01', 'The period ends before it starts.'],
    ['/calculations?from=1970-01-01', 'A period can be at most 50 years.'],
    ['/movements?to=0000-01-01', 'A day must be'],
    ['/stock?asOf=9999-12-31', 'A day must be'],
  ])('%s is refused, with the cause', async (path, cause) => {
    const { status, body } = await (await scene(server)).get(path);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
  });

  test('the choices name the company’s day, places and people', async () => {
    const { body } = await (await scene(server, 'Pacific/Kiritimati')).get('');
    expect(body).toMatchObject({
      role: 'owner',
      today: '2030-08-01',
      branches: [{ name: 'Depot' }, { name: 'Shop' }],
      zones: [{ name: 'A › Aisle 3 › Shelf 02' }, { name: 'C' }, { name: 'B' }],
      people: [{ name: 'Ann' }],
    });
  });

  test('everyone’s rejected changes are listed in words, newest first', async () => {
    const { lines, report, owner, company, adjust, transfer, a, b } = await scene(server);
    const staff = await company.addMember('staff');
    await staff.call('PATCH', '/me', { name: 'Ben' });
    await staff.batch([transfer('2030-07-20', a, b, 25), adjust('2030-05-01', b, -1, 'sold')]);
    await owner.batch([{ ...adjust('2030-07-21', b, 1, 'sold'), payload: 'nonsense' }]);
    await staff.batch([company.op('item.create', { id: randomUUID(), name: 'Glue' })]);
    expect(await lines('rejections', '', 'user change reason')).toEqual([
      expect.stringMatching(/^Ben Create item Glue Your role \(staff\) cannot edit items/),
      expect.stringMatching(/^Ann A change that could not be read /),
      'Ben Transfer 25 Bolt M6 Only 0 available',
    ]);
    await owner.batch(Array.from({ length: 450 }, () => adjust('2030-07-22', b, -1, 'sold')));
    expect((await report('rejections', `userId=${owner.id}`)).count).toBe(451);
  });

  test.each([
    ['0050000463916', ['Cocoa']],
    ['04904403', ['Cola']],
    ['049000000443', ['Cola']],
    ['04006381333931', ['T-shirt']],
    ['15012345678907', ['Cocoa']],
    ['tshirt', ['T-shirt']],
    ['wsh6', ['Washer 1/2"']],
    ['1/2”', ['Washer 1/2"']],
    ['ارز', ['أرز']],
    ['SK-12', ['Tea', 'Green tea']],
    ['gr\0te', ['Green tea']],
    ['tea', ['Tea', 'Green tea']],
  ])('a search for %j finds what the app’s does, exact match first', async (search, names) => {
    const { lines } = await (catalogue ??= searchedItems());
    for (const report of ['stock', 'movements', 'balances', 'calculations'] as const) {
      expect(await lines(report, `by=item&search=${encodeURIComponent(search)}`, 'name')).toEqual(
        names,
      );
    }
  });

  let catalogue: ReturnType<typeof searchedItems> | undefined;
  async function searchedItems() {
    const s = await scene(server);
    const ids = [];
    for (const item of [
      { name: 'Cocoa', barcode: '050000463916' },
      { name: 'Cola', barcode: '049000000443' },
      { name: 'T-shirt', barcode: '4006381333931' },
      { name: 'Washer 1/2"', sku: 'WSH-6' },
      { name: 'أرز' },
      { name: 'Green tea', sku: 'SK-120' },
      { name: 'Tea', sku: 'SK-12' },
    ]) {
      ids.push(await s.company.create('item', item));
    }
    await s.company.apply([
      s.company.op('item.addBarcode', { id: ids[0], barcode: '15012345678907', units: 12 }),
      ...ids.map(itemId => s.adjust('2030-07-30', s.a, 5, 'received', { itemId })),
    ]);
    return s;
  }

  async function awkwardStock() {
    const s = await scene(server, 'Pacific/Auckland');
    const names = ['=1+1', 'Möhre, "extra" <b>&', '_x0041_', "'Tis"];
    const items = [s.bolt];
    for (const name of names)
      items.push(await s.company.create('item', { name, sku: `00${items.length}` }));
    await s.company.apply(
      items.map(itemId => s.adjust('2030-07-02', s.a, 1234, 'received', { itemId })),
    );
    return s;
  }

  test('a CSV export has every row, and text that a spreadsheet would change is guarded', async () => {
    const csv = await download(await awkwardStock(), '/stock.csv?limit=1');
    expect(csv.toString().split('\r\n')).toEqual([
      '\ufeffName,SKU,Barcode,Unit,Branch,Zone,Aisle,Shelf,Quantity',
      "'Tis,'004,,pcs,Depot,A,3,'02,1234",
      "'=1+1,'001,,pcs,Depot,A,3,'02,1234",
      "_x0041_,'003,,pcs,Depot,A,3,'02,1234",
      "Bolt M6,,'030955168463,pcs,Depot,A,3,'02,1234",
      `"Möhre, ""extra"" <b>&",'002,,pcs,Depot,A,3,'02,1234`,
      '',
    ]);
  });

  test('an XLSX export keeps text as text and numbers as numbers', async () => {
    const { sheets } = await readXlsx(await download(await awkwardStock(), '/stock.xlsx?by=item'));
    expect(sheets[0]?.rows).toEqual([
      ['Name', 'SKU', 'Barcode', 'Unit', 'Quantity'],
      ["'Tis", '004', null, 'pcs', 1234],
      ['=1+1', '001', null, 'pcs', 1234],
      ['_x0041_', '003', null, 'pcs', 1234],
      ['Bolt M6', null, '030955168463', 'pcs', 1234],
      ['Möhre, "extra" <b>&', '002', null, 'pcs', 1234],
      ['Nut M6', 'NUT-6', null, 'pcs', 0],
    ]);
  });

  test('exports have the company’s clock times, and negative numbers unguarded', async () => {
    const s = await awkwardStock();
    await s.company.apply([
      s.transfer('2030-07-03T09:00+12:00', s.a, s.b, 5),
      s.adjust('2030-07-04T09:00+12:00', s.b, -2, 'sold'),
    ]);
    expect(String(await download(s, '/transfers.csv?by=transfer'))).toContain(
      '\n2030-07-03 09:00:00,',
    );
    expect(String(await download(s, '/movements.csv?by=day'))).toContain('\n2030-07-04,1,0,2,-2\r');
    const { sheets } = await readXlsx(await download(s, '/transfers.xlsx?by=transfer'));
    expect(sheets[0]?.rows[1]?.[0]).toEqual(new Date('2030-07-03T09:00Z'));
  });

  /** Bolts come in cases, have sold out in Shop and have two minimums. Nuts have only a minimum. */
  async function casesAndMinimums() {
    const s = await scene(server);
    const { company, adjust, bolt, nut } = s;
    await company.apply([
      company.op('item.addBarcode', { id: bolt, barcode: '15012345678907', units: 12 }),
      company.op('item.addBarcode', { id: bolt, barcode: '73513537' }),
      adjust('2030-07-02', s.a, 40, 'received'),
      adjust('2030-07-02', s.b, 5, 'received'),
      adjust('2030-07-03', s.b, -5, 'sold'),
    ]);
    await s.setMinimum(bolt, s.depot, 0);
    await s.setMinimum(bolt, s.shop, 6);
    await s.setMinimum(nut, s.shop, 2);
    return s;
  }

  test('a stock export has further codes and minimums, and sold-out lines if asked', async () => {
    const s = await casesAndMinimums();
    const linesOf = async (path: string) =>
      String(await download(s, path))
        .trim()
        .split('\r\n');
    const lines = [
      'Name,SKU,Barcode,Unit,Branch,Zone,Aisle,Shelf,Quantity,Other barcodes,Units per scan,Minimum',
      "Bolt M6,,'030955168463,pcs,Depot,A,3,'02,40,15012345678907; 73513537,12; 1,0",
      "Bolt M6,,'030955168463,pcs,Shop,B,,,0,15012345678907; 73513537,12; 1,6",
      'Nut M6,NUT-6,,pcs,Shop,,,,,,,2',
    ];
    expect(await linesOf('/stock.csv')).toEqual(lines.slice(0, 2));
    expect(await linesOf('/stock.csv?soldOut=true')).toEqual(lines);
    expect(await s.lines('stock', `by=item&branchId=${s.shop}&soldOut=true`, 'name')).toEqual([
      'Bolt M6',
    ]);
    expect(await s.report('stock', 'soldOut=true')).toMatchObject({
      count: 3,
      totals: { quantity: 40 },
    });
  });

  const importInto = ({ owner, company }, file: Buffer, query = '') =>
    owner.call('POST', `${company.path}/imports?${query}`, file, {
      'content-type': 'application/octet-stream',
    });

  test('a 0 that is imported beside another branch’s stock is out of stock there', async () => {
    const s = await scene(server);
    const file = 'Name,SKU,Branch,Zone,Quantity\nMug,M,Depot,Back,40\nMug,M,Shop,Front,0\n';
    await importInto(s, Buffer.from(file));
    expect(await s.lines('low-stock', '', 'name branch status')).toEqual(['Mug Shop Out of stock']);
    expect(await s.lines('movements', 'by=movement', 'branch delta')).toEqual(['Depot 40']);
  });

  test.each(EXPORT_FORMATS)(
    'codes, minimums and sold-out lines in %s reach another company whole',
    async format => {
      const s = await casesAndMinimums();
      const file = await download(s, `/stock.${format}?soldOut=true`);
      const { body } = await importInto(s, file, 'preview=true&overwrite=true');
      expect(body).toMatchObject({ problems: [], rows: Array(3).fill({ action: 'unchanged' }) });
      const copy = { owner: s.owner, company: await s.owner.createCompany('Copy') };
      await importInto(copy, file);
      const path = '/stock.csv?soldOut=true';
      expect(String(await download(copy, path))).toBe(String(await download(s, path)));
    },
  );

  test.each(EXPORT_FORMATS)('a stock export in %s imports again unchanged', async format => {
    const s = await awkwardStock();
    const path = `${s.company.path}/imports?filename=stock.${format}&preview=true&overwrite=true`;
    const file = await download(s, `/stock.${format}`);
    const { body } = await s.owner.call('POST', path, file, {
      'content-type': 'application/octet-stream',
    });
    expect(body.problems).toEqual([]);
    expect(body.rows.map((row: { action: string }) => row.action)).toEqual(
      Array(5).fill('unchanged'),
    );
  });
});
