import { MEGABYTE } from '@mbi/domain/src/imports';
import { zipSync } from 'fflate';

import { openWorkbook } from './workbook';

const links = (targets: Record<string, string>) =>
  `<Relationships>${Object.entries(targets)
    .map(([type, to]) => `<Relationship Id="${type}" Type="urn:office/${type}" Target="${to}"/>`)
    .join('')}</Relationships>`;

async function linesIn(rows: string, { texts = '', settings = '' } = {}) {
  const parts = {
    '_rels/.rels': links({ officeDocument: 'xl/book.xml' }),
    'xl/_rels/book.xml.rels': links({
      worksheet: '/xl/One.xml',
      sharedStrings: 'texts.xml',
      styles: 'styles.xml',
    }),
    'xl/book.xml': `<workbook>${settings}<sheets><sheet name="A" q:id="worksheet"/></sheets></workbook>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="d.m.yy"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="3"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/texts.xml': `\ufeff<?xml version="1.0"?><sst>${texts}</sst>`,
    'xl/one.xml': `<x:worksheet><x:sheetData>${rows}</x:sheetData></x:worksheet>`,
  };
  const files = Object.entries(parts).map(([path, xml]) => [path, Buffer.from(xml)]);
  const workbook = await openWorkbook(Buffer.from(zipSync(Object.fromEntries(files))));
  return (await workbook.read('A')).lines;
}

test.each([
  ['<c s="0"><v>1.2E3</v></c>', 1200],
  ['<c>\n <f>1+1</f>\n <v>2</v>\n</c>', 2],
  ['<c t="str"><f>A1</f><v>007</v></c>', '007'],
  ['<c t="e"><v>#N/A</v></c>', '#N/A'],
  ['<c t="b"><v>1</v></c>', 'true'],
  ['<c s="1"><v>47484</v></c>', '2030-01-01'],
  ['<c s="2"><v>47484.5</v></c>', '2030-01-01'],
  ['<x:c t="inlineStr"><x:is><x:t> a &amp; <![CDATA[<b>]]></x:t></x:is></x:c>', 'a & <b>'],
  ['<c t="s"><v>1</v></c>', '六角 bolt'],
  ['<c t="s"><v>2</v></c>', 'A_x0041_'],
])('the cell %s holds %j', async (cell, value) => {
  const texts = `<si><t/></si>
    <si><r><rPr><b/></rPr><t>六角 </t></r> <r><t>bolt</t></r><rPh><t>ロッカク</t></rPh></si>
    <si><t>_x0041__x005F_x0041_</t></si>`;
  expect(await linesIn(`<row>${cell}</row>`, { texts })).toEqual([{ number: 1, cells: [value] }]);
});

test('dates can count from 1904', async () => {
  const settings = '<workbookPr date1904="1"/>';
  const [line] = await linesIn('<row><c s="1"><v>1</v></c></row>', { settings });
  expect(line?.cells).toEqual(['1904-01-02']);
});

test('cells are placed by their addresses, and empty ones take no room', async () => {
  const rows = `<row r="3"><c r="C3"><v>1</v></c><c><v>2</v></c><c r="XFD3" s="1"/></row>
    <row/><row><c r="AA5"><v>3</v></c></row>`;
  expect(await linesIn(rows)).toEqual([
    { number: 3, cells: ['', '', 1, 2] },
    { number: 5, cells: [...Array(26).fill(''), 3] },
  ]);
});

test('a character that is cut between two pieces is read whole', async () => {
  const text = '€'.repeat(500);
  const lines = await linesIn(`<row><c t="str"><v>${text}</v></c></row>`.repeat(200));
  expect(lines.map(line => line.cells)).toEqual(Array(200).fill([text]));
});

test.each([
  ['a cell far out', '<row><c r="ZZZZZZZZ1"><v>1</v></c></row>', /256 columns/],
  ['too many cells', '<row><c r="IV1"><v>1</v></c></row>'.repeat(40_000), /10,000,000 cells/],
  ['an endless text', 'a'.repeat(2 * MEGABYTE), /more than 1 MB/],
  ['endless nesting', '<a>'.repeat(100), /damaged.*nested/],
  ['broken XML', '<row><c></row>', /damaged/],
])('a sheet with %s is refused', (_, rows, cause) => expect(linesIn(rows)).rejects.toThrow(cause));
