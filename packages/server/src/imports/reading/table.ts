import { IMPORT_LIMITS, type ImportQuery } from '@mbi/domain/src/imports';

import { readDelimited } from './delimited';
import { decode } from './encoding';
import { headingKeyOf, recognise } from './headings';
import { unreadable } from './refusals';
import { type Cell, HEADING_SEARCH_LINES, isFilled, refuseAbove, type Sheet } from './sheet';
import { isWorkbook, openWorkbook } from './xlsx/workbook';

/** A sheet whose `lines` are those below the headings. */
export interface Table extends Sheet {
  /** One for each column, none empty and no two alike. */
  headings: string[];
  headingLine: number;
  sheets: string[];
  sheet: string | null;
  notices: string[];
  /** Why the text may have been misread. */
  doubt?: string;
}

type Rater = (cells: Cell[]) => number;

const SHEETS_SEARCHED = 5;
/** Two known headings on one line are no accident. */
const CONVINCING_RATING = 2;
const MAX_HEADING_LENGTH = 100;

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
  const { sheets, read } = await openWorkbook(bytes);
  if (asked !== undefined && !sheets.includes(asked)) {
    throw unreadable(`The workbook has no sheet “${asked}”. It has: ${sheets.join(', ')}.`);
  }
  let best: { name: string; sheet: Sheet; rating: number } | undefined;
  for (const name of asked === undefined ? sheets.slice(0, SHEETS_SEARCHED) : [asked]) {
    const sheet = await read(name);
    const rating = Math.max(0, ...ratingsOf(sheet, rate));
    if (!best || rating > best.rating) best = { name, sheet, rating };
    if (rating >= CONVINCING_RATING) break;
  }
  if (!best) throw unreadable('The workbook has no visible sheet.');
  const { name } = best;
  const table = tableOf(best.sheet, rate);
  const unread = sheets
    .filter(other => other !== name)
    .map(other => `The sheet “${other}” was not read. Each sheet is imported by itself.`);
  return { ...table, sheets, sheet: name, notices: [...unread, ...table.notices] };
}

/** The bytes say what kind of file it is: its name and content type are often wrong. */
export async function readTable(
  bytes: Buffer,
  { mapping, sheet, encoding }: ImportQuery,
): Promise<Table> {
  if (bytes.length === 0) throw unreadable('The file is empty.');
  const rate = raterFor(mapping);
  if (isWorkbook(bytes)) return readWorkbookTable(bytes, rate, sheet);
  const { text, notice, doubt } = decode(bytes, encoding);
  const table = tableOf(await readDelimited(text, rate), rate);
  if (notice) table.notices.unshift(notice);
  return { ...table, sheets: [], sheet: null, doubt };
}
