import { writeXlsx } from 'hucre/xlsx';

import { startTestServer } from '../testing';
import { actionsOf, csv, importing, problem, workbook } from './testing/importing';

let goods;
const preview = (file, query = {}) => goods.preview(file, { zoneId: goods.zoneA, ...query });
const brief = ({ rows }) => rows.map(({ line, name, quantity }) => [line, name, quantity]);

beforeAll(async () => {
  goods = await importing(await startTestServer('sqlite'));
});

test.each(['application/x-www-form-urlencoded', 'application/json', 'multipart/form-data'])(
  'the body is the file under the content type %s',
  async type => {
    const { body } = await goods.send('Name\nNut', { preview: true }, goods.owner, type);
    expect(actionsOf(body)).toEqual(['create']);
  },
);

test.each([
  ['tabs', 'Name\tQty\nNut, hex\t5\n', 2],
  ['no-break spaces', 'Name;Qty\nNut,\u00a0hex;5\n', 2],
  ['bare carriage returns', 'Name;Qty\rNut, hex;5\r', 2],
  ['spaces after separators', 'NAME , qty \n "Nut, hex", 5\n', 2],
  ['a sep= line', 'sep=~\r\nName~Qty\r\nNut, hex~5\r\n', 3],
  ['a title with commas', 'Stock, by item, on Monday\n\nName;Qty\n;\n  \nNut, hex;5\n;\n', 6],
  ['details above', 'Store,Depot\nItem,All\n"Name","Quantity (pcs)"\n"Nut, hex","5"', 4],
  ['German headings', 'Menge;Bezeichnung;\n5,00;Nut, hex;\n', 2],
])('a file with %s is read like the clean one', async (_, file, line) => {
  const result = await preview(file);
  expect(result.problems).toEqual([]);
  expect(brief(result)).toEqual([[line, 'Nut, hex', 5]]);
});

test('line numbers count the line breaks inside cells', async () => {
  const file = 'Name,Notes,Qty\r\n"Nut\r\nhex","a\r\n\r\nb",1\r\n\r\n6" pipe,,2\r\n"Top" hat,,3';
  expect(brief(await preview(file))).toEqual([
    [2, 'Nut hex', 1],
    [7, '6" pipe', 2],
    [8, '"Top" hat', 3],
  ]);
});

test('no line is dropped silently', async () => {
  const result = await preview(
    csv(
      'Stock list',
      'Name,SKU,Qty',
      'Total,T-1,1',
      'Name,SKU,Qty',
      'Nut, hex,N-1,2',
      ',,3',
      '"Open,O-1,4',
      'Pipe 6",P-1,5',
      'Total,,15',
      'Printed on Monday',
    ),
  );
  expect(result.notices).toEqual([expect.stringContaining('Line 1 (“Stock list”)')]);
  expect(actionsOf(result)).toEqual(['create', ...Array(6).fill('skip')]);
  expect(result.problems).toEqual([
    problem(4, 'Name', 'repeats the headings'),
    problem(5, 'Name', 'more cells'),
    problem(6, 'Name', 'no name'),
    problem(7, 'Name', 'quote'),
    problem(9, 'Name', 'totals row'),
    problem(10, 'Name', 'a note'),
  ]);
});

test('a totals row that also sums the shelves is no item', async () => {
  const result = await preview(csv('Name,Shelf,Qty', 'Nut,2,1', 'Total,2,1'));
  expect(result.problems).toEqual([problem(3, 'Name', 'totals row')]);
});

test('a subtotal is known by its sum, and a product that is called Total by having another', async () => {
  const lines = ['Mug,3', 'Cap,4', 'Kitchen total,7', 'Spade,2', 'Total Garden,2', 'Total Care,5'];
  const { problems, units } = await preview(csv('Name,Qty', ...lines));
  expect(problems).toEqual([4, 6].map(line => problem(line, 'Name', 'totals row')));
  expect(units.inFile).toBe(14);
});

test('a variant’s name does not depend on the order of the columns', async () => {
  const { rows } = await preview(csv('Option2 Value,Option1 Value,Title', 'S,Red,Tee'));
  expect(rows[0].name).toBe('Tee - Red / S');
});

test('a line of bare punctuation is no item', async () => {
  expect(actionsOf(await preview(csv('Name;Qty', 'Nut', '-----')))).toEqual(['create', 'skip']);
});

test('a barcode gets its lost zero back, and a rounded one is a problem', async () => {
  const result = await preview(csv('Name,Barcode', "Soap,'30955168463", 'Pen,4.00638E+12'));
  expect(result.rows[0]).toMatchObject({ action: 'create', barcode: '030955168463' });
  expect(result.problems).toEqual([problem(3, 'Barcode', 'spreadsheet rounded')]);
});

test('each line’s barcode is in whichever column it fills, and two must agree', async () => {
  const file = csv(
    'Name,UPC,EAN',
    'Soap,030955168463,',
    'Pen,,5901234123457',
    'Tea,50000463916,0050000463916',
    'Cap,049000000443,4012345678901',
    'Ink,012300000451,12345',
    'Pin,,030955168463',
    'Nut,,',
  );
  const result = await preview(file);
  expect(result.rows.filter(row => row.action === 'create').map(row => row.barcode)).toEqual([
    '030955168463',
    '5901234123457',
    '050000463916',
    '049000000443',
    '012300000451',
    null,
  ]);
  expect(result.problems).toEqual([
    problem(5, 'EAN', '4012345678901 differs from 049000000443 under “UPC”'),
    problem(6, 'EAN', 'Invalid barcode'),
    problem(7, 'EAN', 'Line 2 has this barcode'),
  ]);
  expect((await preview(file, { mapping: { EAN: 'ignore' } })).problems).toEqual([]);
});

test('a rounded code is a problem in a workbook too, even if its check digit holds', async () => {
  const rows = [
    ['Name', 'SKU', 'EAN'],
    ['Pen', '', 4.00637e12],
    ['Cap', 1.23456789012345e17],
    ['Nut', 100_000],
  ];
  expect((await preview(await workbook({ Stock: rows }))).problems).toEqual([
    problem(2, 'EAN', 'rounded'),
    problem(3, 'SKU', 'rounded'),
  ]);
});

test('a comma in a comma-separated quantity marks thousands, and the answer says so', async () => {
  const result = await preview(csv('Name,Qty', 'Nut,"1,200"'));
  expect(brief(result)).toEqual([[2, 'Nut', 1200]]);
  expect(result.notices).toEqual([expect.stringContaining('“1,200” was read as 1200')]);
});

test('an ambiguous quantity is a problem until the decimal mark is chosen', async () => {
  const file = csv('Name;Qty', 'Nut;1.200');
  expect((await preview(file)).problems).toEqual([problem(2, 'Qty', '1200 or 1.2')]);
  expect(brief(await preview(file, { decimal: 'comma' }))).toEqual([[2, 'Nut', 1200]]);
});

test('variants are named from their product and options', async () => {
  const result = await preview(
    csv(
      'Handle,Title,Option1 Name,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Qty,Image Src',
      'tee,T-shirt,Colour,Red,S,T-1,1,a.png',
      'tee,,,Blue,M,,2,',
      'tee,,,,,,,b.png',
      'cap,Cap,Title,Default Title,,C-1,3,',
    ),
  );
  expect(brief(result)).toEqual([
    [2, 'T-shirt - Red / S', 1],
    [3, 'T-shirt - Blue / M', 2],
    [4, null, null],
    [5, 'Cap', 3],
  ]);
  expect(result.problems).toEqual([problem(4, 'Handle', 'picture')]);
});

test.each([
  ['ID,SKU,Name,Description,In stock?,Stock', 'ignore sku name ignore ignore quantity'],
  ['Product code,Product name,Bin location,OB QOH,Physical QOH', 'sku name zone ignore quantity'],
  ['Item Name,Location,Company,Quantity', 'name branch ignore quantity'],
  ['Item,Warehouse,Location,Qty', 'name branch zone quantity'],
  ['Product/Service Name,Sales Description,SKU,Quantity On Hand', 'name ignore sku quantity'],
  ['Item Name,SKU,Usage unit,Stock On Hand', 'name sku unit quantity'],
  ['Item,Shop,Qty', 'name branch quantity'],
  ['Désignation,Référence,Code-barres,Quantité', 'name sku barcode quantity'],
])('%s is mapped to %s', async (headings, targets) => {
  const { columns } = await preview(headings);
  expect(columns.map(column => column.target).join(' ')).toBe(targets);
});

test('unknown headings are offered for mapping, and not imported without it', async () => {
  const file = csv('Ware,Zahl,Zahl', 'Nut,1,2');
  const unmapped = await preview(file);
  expect(unmapped.problems).toEqual([problem(1, 'Ware', 'Map the columns')]);
  expect(actionsOf(unmapped)).toEqual(['skip']);
  expect((await goods.send(file)).status).toBe(400);
  const mapping = { Ware: 'name', [unmapped.columns[2].heading]: 'quantity' };
  expect(brief(await preview(file, { mapping }))).toEqual([[2, 'Nut', 2]]);
});

test('a workbook is read from its sheet with headings, by its own row numbers', async () => {
  const file = await workbook({
    Cover: [['Our stock']],
    Stock: [['Monday'], [], ['Name', 'EAN', 'Qty'], ["'=A", 30955168463, 1200], ['B', '', 1.234]],
    More: [['Name'], ['C']],
  });
  const result = await preview(file);
  expect(result.rows[0]).toMatchObject({ line: 4, name: '=A', barcode: '030955168463' });
  expect(result.problems).toEqual([problem(5, 'Qty', 'not a whole number')]);
  expect(result.notices.join()).toMatch(/“Cover” was not read.*“More” was not read/);
  expect(brief(await preview(file, { sheet: 'More' }))).toEqual([[2, 'C', null]]);
});

test('a hidden sheet is not read', async () => {
  const sheets = [
    {
      name: 'Old',
      rows: [
        ['Name', 'Qty'],
        ['Nut', 1],
      ],
      hidden: true,
    },
    { name: 'Nuts & bolts', rows: [['Name'], ['Pin']] },
  ];
  const result = await preview(await writeXlsx({ sheets }));
  expect(result.sheets).toEqual(['Nuts & bolts']);
  expect(brief(result)).toEqual([[2, 'Pin', null]]);
});

test.each([
  ['', /400 .*empty/],
  ['\n  \n', /400 .*empty/],
  ['Name,Qty\nNut,1\n"Open,2\nPin,3\n', /400 .*line 3.*quote/],
  [Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /400 .*neither/],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /400 .*old XLS/],
  [Buffer.from('PK\x03\x04 cut off'), /400 .*damaged/],
])('the unreadable file %# is refused with its cause', async (file, cause) => {
  expect(await goods.refusal(file)).toMatch(cause);
});

test.each([
  [{ mapping: '{' }, /400 .*JSON/],
  [{ mapping: { Name: 'title' } }, /400 A column maps to/],
  [{ mapping: { Ware: 'name' } }, /400 .*no column “Ware”/],
  [{ mapping: { Name: 'sku', Qty: 'sku' } }, /400 Only one column/],
  [{ zoneId: '00000000-0000-4000-8000-000000000000' }, /400 .*no zone/],
  [{ preview: 'maybe' }, /400 .*preview/],
])('the query %j is refused', async (query, cause) => {
  expect(await goods.refusal(csv('Name,Qty', 'Nut,1'), query)).toMatch(cause);
});
