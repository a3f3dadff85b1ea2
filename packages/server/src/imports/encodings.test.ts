import { IMPORT_ENCODINGS } from '@mbi/domain/src/imports';
import iconv from 'iconv-lite';

import { startTestServer } from '../testing';
import { csv, importing, problem } from './testing/importing';

let goods;
const preview = (file, query = {}) => goods.preview(file, { zoneId: goods.zoneA, ...query });
const brief = ({ rows }) => rows.map(({ line, name, quantity }) => [line, name, quantity]);

beforeAll(async () => {
  goods = await importing(await startTestServer('sqlite'));
});

test.each([
  ['utf8', false],
  ['utf8', true],
  ['utf16le', true],
  ['utf16be', true],
])('two lines in %s (byte-order mark: %s) give the same row', async (encoding, addBOM) => {
  const { rows } = await preview(iconv.encode('Name;Qty\r\nMöhre;5', encoding, { addBOM }));
  const unsaid = { sku: null, barcode: null, unit: null, branch: null, zone: null };
  expect(rows).toMatchObject([
    { line: 2, action: 'create', name: 'Möhre', quantity: 5, aisle: null, shelf: null, ...unsaid },
  ]);
});

test('a lone accent far down a file is read, or asked about by its word', async () => {
  const file = csv('Name,Notes', `Nut,${'plain '.repeat(60_000)}`, 'Café €,');
  expect((await preview(file)).rows[1].name).toBe('Café €');
  const { problems, questions } = await preview(iconv.encode(file, 'windows-1252'));
  expect([problems, questions]).toEqual([[problem(1, 'Name', '“Caf\uFFFD”')], ['encoding']]);
});

test('a number that Excel wrote with a no-break space is asked about too', async () => {
  const file = iconv.encode(csv('Name;Qty', 'Nut;3\u00a0000'), 'windows-1252');
  expect((await preview(file)).questions).toEqual(['encoding']);
  expect(brief(await preview(file, { encoding: 'windows-1252' }))).toEqual([[2, 'Nut', 3000]]);
});

test('a byte-order mark outranks the encoding that was chosen', async () => {
  const result = await preview(`\ufeff${csv('Name', 'Café')}`, { encoding: 'windows-1252' });
  expect([brief(result), result.notices]).toEqual([[[2, 'Café', null]], []]);
});

test('nobody is asked about letters in a column that is not read', async () => {
  const result = await preview(iconv.encode(csv('Name,Notes', 'Nut,Café'), 'windows-1252'));
  expect([result.problems, brief(result)]).toEqual([[], [[2, 'Nut', null]]]);
});

test('UTF-16 without a byte-order mark is read once it is chosen', async () => {
  const file = iconv.encode('Name;Qty\r\nMöhre;5', 'utf16le');
  expect(await goods.refusal(file)).toMatch(/400 .*UTF-8/);
  expect(brief(await preview(file, { encoding: 'utf-16le' }))).toEqual([[2, 'Möhre', 5]]);
});

test.each([
  ['windows-1252', 'Crème brûlée|Pâté à tartiner|Bœuf|Ø8|Smørbrød'],
  ['windows-1251', 'Морковь|Болт М6|Молоко'],
  ['windows-1251', 'Cola|Lemonade|Чай|Crisps'],
  ['windows-1250', 'Śruba|Łożysko|Mąka pszenna|Żółty ser|Masło'],
  ['windows-1253', 'Καρότο|Γάλα'],
  ['windows-1254', 'Havuç|Şeker|Yoğurt|Fındık'],
  ['cp932', 'にんじん|六角ボルト'],
  ['gb18030', '螺栓|六角螺母'],
  ['cp949', '당근|우유'],
  ['windows-1250', 'Mąka'],
  ['windows-1250', 'Čokolada'],
  ['windows-1251', 'кг'],
  ['windows-1254', 'Şeker'],
  ['windows-1257', 'Žuvis'],
  ['cp932', '米'],
  ['gb18030', '茶'],
  ['macintosh', 'Café'],
  ['cp850', 'Möhre'],
  ['macintosh', 'Möhre|Käse'],
  ['cp850', 'Möhre|Käse'],
])('a file in %s is imported only once its encoding is chosen: %s', async (encoding, names) => {
  const file = iconv.encode(csv('Name', ...names.split('|')), encoding);
  const guessed = await preview(file);
  expect(guessed.problems).toEqual([problem(1, 'Name', 'Choose its encoding')]);
  expect(guessed.counts.create).toBe(0);
  expect(await goods.refusal(file, { preview: false })).toMatch(/400 .*encoding/);
  const chosen = await preview(file, { encoding });
  expect(chosen.problems).toEqual([]);
  expect(chosen.rows.map(row => row.name).join('|')).toBe(names);
  const [, word] = /If “(.+)” is wrong/.exec(chosen.notices[0]);
  expect(names).toContain(word);
});

test.each(['utf8', 'utf16le'])(
  'a long file in %s is read, whatever its letters',
  async encoding => {
    for (const lead of ['', 'a', 'aa']) {
      const file = csv('Name,Notes', `Möhre,${lead}${'€ '.repeat(99)}${'€'.repeat(40_000)}`);
      const result = await preview(iconv.encode(file, encoding, { addBOM: encoding !== 'utf8' }));
      expect([brief(result), result.notices]).toEqual([[[2, 'Möhre', null]], []]);
    }
  },
);

test.each(Object.keys(IMPORT_ENCODINGS))('%s can be chosen', async encoding => {
  expect(brief(await preview(iconv.encode('Name\nNut', encoding), { encoding }))).toEqual([
    [2, 'Nut', null],
  ]);
});
