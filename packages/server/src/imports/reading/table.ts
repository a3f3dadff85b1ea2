import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { IMPORT_ENCODINGS, IMPORT_LIMITS, type ImportQuery } from '@mbi/domain/src/imports';
import iconv from 'iconv-lite';

import { quote } from './cells';
import { readDelimited } from './delimited';
import { headingKeyOf, recognise } from './headings';
import { unreadable } from './refusals';
import { type Cell, HEADING_SEARCH_LINES, isFilled, refuseAbove, type Sheet } from './sheet';
import { isWorkbook, readWorkbook } from './workbook';

/** A sheet whose `lines` are those below the headings. */
export interface Table extends Sheet {
  /** One for each column, none empty and no two alike. */
  headings: string[];
  headingLine: number;
  sheets: string[];
  sheet: string | null;
  notices: string[];
}

type Rater = (cells: Cell[]) => number;

const SHEETS_SEARCHED = 5;
/** Two known headings on one line are no accident. */
const CONVINCING_RATING = 2;
const MAX_HEADING_LENGTH = 100;
const OPENING_LENGTH = 64;

const headingOf = (cell: Cell): string =>
  String(cell).slice(0, MAX_HEADING_LENGTH).replace(/\s+/g, ' ').trim();

/** A point for each meaning among the cells. Below a point, the fuller line rates higher. */
function raterFor(mapping: ImportQuery['mapping'] = {}): Rater {
  const mappedKeys = new Set(Object.keys(mapping).map(headingKeyOf));
  return cells => {
    const headings = cells.filter(isFilled).map(headingOf);
    const meanings = headings.map(heading =>
      mappedKeys.has(headingKeyOf(heading)) ? heading : recognise(heading)?.meaning,
    );
    return new Set(meanings.filter(Boolean)).size + headings.length / (IMPORT_LIMITS.columns + 2);
  };
}

function ratingsOf({ lines }: Sheet, rate: Rater): number[] {
  return lines.slice(0, HEADING_SEARCH_LINES).map(line => rate(line.cells));
}

function nameColumns(cells: Cell[], width: number): string[] {
  const taken = new Set<string>();
  return Array.from({ length: width }, (_, index) => {
    let heading = headingOf(cells[index] ?? '') || `Column ${index + 1}`;
    while (taken.has(heading)) heading += ` (column ${index + 1})`;
    taken.add(heading);
    return heading;
  });
}

function tableOf(sheet: Sheet, rate: Rater): Omit<Table, 'sheets' | 'sheet'> {
  const ratings = ratingsOf(sheet, rate);
  const position = ratings.indexOf(Math.max(...ratings));
  const header = sheet.lines[position];
  if (!header) throw unreadable('The file is empty.');
  const lines = sheet.lines.slice(position + 1);
  refuseAbove('rows', lines.length);
  // In text, a cell beyond the headings is a stray separator. In a workbook it is a column.
  const width = (sheet.separator ? [header] : sheet.lines).reduce(
    (widest, { cells }) => Math.max(widest, cells.findLastIndex(isFilled) + 1),
    sheet.separator ? header.cells.length : 0,
  );
  const notices = sheet.lines
    .slice(0, position)
    .map(
      ({ number, cells }) =>
        `Line ${number} (“${headingOf(cells.filter(isFilled).join(' '))}”) is above the headings, and was not read.`,
    );
  const headings = nameColumns(header.cells, width);
  return { ...sheet, lines, headings, headingLine: header.number, notices };
}

/** Reads the sheet that was asked for, or else the first that has headings. */
async function readWorkbookTable(bytes: Buffer, rate: Rater, asked?: string): Promise<Table> {
  const { sheets, found } = await readWorkbook(bytes, asked ?? 0);
  if (!found) {
    const lack = asked ? `“${asked}”. It has: ${sheets.join(', ')}` : 'that is visible';
    throw unreadable(`The workbook has no sheet ${lack}.`);
  }
  const ratingOf = (sheet: Sheet): number => Math.max(0, ...ratingsOf(sheet, rate));
  let best = found;
  for (const name of asked ? [] : sheets.slice(1, SHEETS_SEARCHED)) {
    if (ratingOf(best) >= CONVINCING_RATING) break;
    const next = (await readWorkbook(bytes, name)).found!;
    if (ratingOf(next) > ratingOf(best)) best = next;
  }
  const table = tableOf(best, rate);
  const unread = sheets
    .filter(other => other !== best.name)
    .map(other => `The sheet “${other}” was not read. Each sheet is imported by itself.`);
  return { ...table, sheets, sheet: best.name, notices: [...unread, ...table.notices] };
}

/** The first word that depends on the encoding. */
export function wordToCheck(text: string): string | undefined {
  const at = text.search(/[^\p{ASCII}]/u);
  const around = text.slice(Math.max(0, at - 20), at + 20);
  return /\p{L}*[^\p{ASCII}][\p{L}\p{M}]*/u.exec(around)?.[0];
}

/** The bytes say what kind of file it is: its name and content type are often wrong. */
export async function readTable(
  bytes: Buffer,
  { mapping, sheet, encoding }: ImportQuery,
): Promise<Table> {
  const rate = raterFor(mapping);
  if (isWorkbook(bytes)) return readWorkbookTable(bytes, rate, sheet);
  const marked = getBOMEncoding(bytes);
  const text = iconv.decode(bytes, marked ?? encoding ?? 'utf-8');
  if (text.slice(0, OPENING_LENGTH).includes('\0\0') || text[1] === '\0') {
    throw unreadable(
      'This is neither an XLSX workbook nor plain text in UTF-8. Save it as XLSX or as CSV in UTF-8.',
    );
  }
  const table = tableOf(readDelimited(text, rate), rate);
  const word = encoding && !marked && wordToCheck(text);
  if (word) {
    const notice = `The file was read as ${IMPORT_ENCODINGS[encoding]}. If ${quote(word)} is wrong, choose another encoding.`;
    table.notices.unshift(notice);
  }
  return { ...table, sheets: [], sheet: null };
}
