import { buffer } from 'node:stream/consumers';
import type { ReadableStream } from 'node:stream/web';

import {
  type ColumnKey,
  COLUMNS,
  type ExportFormat,
  guardCell,
  guardWorkbookCell,
} from '@mbi/domain/src/reports';
import { writeXlsxStream } from 'hucre/xlsx';
import { IANAZone } from 'luxon';
import Papa from 'papaparse';

import { cellOf } from './cells';
import type { Sheet } from './table';

const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_PART = 1000;
const MINUTE_MS = 60_000;
const NUMBER_FORMATS: Partial<Record<string, string>> = { text: '@', time: 'yyyy-mm-dd hh:mm:ss' };
const WIDE_COLUMNS: ColumnKey[] = [
  'name',
  'from',
  'to',
  'otherPlace',
  'change',
  'detail',
  'reason',
];

type Export = Sheet & { title: string; timeZone: string };

/** A spreadsheet's times have no zone, so a Date here holds the company's clock time as UTC. */
type Cell = string | number | Date | null;

function* linesOf(
  { columns, names, rows, timeZone }: Export,
  written: (cell: Cell, key: ColumnKey) => Cell,
): Generator<Cell[]> {
  const clock = IANAZone.create(timeZone);
  const clockTime = (epochMs: number): Date =>
    new Date(epochMs + clock.offset(epochMs) * MINUTE_MS);
  for (const row of rows) {
    yield columns.map(key =>
      written(key === 'madeAt' ? clockTime(row.madeAt!) : cellOf(names, row, key), key),
    );
  }
}

function csvCell(cell: Cell, key: ColumnKey): Cell {
  if (cell instanceof Date) return cell.toISOString().slice(0, 19).replace('T', ' ');
  return typeof cell === 'string' && key !== 'day' ? guardCell(cell) : cell;
}

async function csvOf(sheet: Export): Promise<Buffer> {
  const { columns, rows } = sheet;
  const bytesOf = (lines: Cell[][]): Buffer => Buffer.from(`${Papa.unparse(lines)}\r\n`);
  const parts = [Buffer.from(BYTE_ORDER_MARK), bytesOf([columns.map(key => COLUMNS[key].label)])];
  for (let start = 0; start < rows.length; start += ROWS_PER_PART) {
    parts.push(
      bytesOf([...linesOf({ ...sheet, rows: rows.slice(start, start + ROWS_PER_PART) }, csvCell)]),
    );
  }
  return Buffer.concat(parts);
}

/** In a workbook `_x0041_` means A. So such an underscore is escaped, and what XML cannot hold. */
const NEEDS_ESCAPE = /_(?=x[\da-f]{4}_)|[\ufffe\uffff]/gi;
const escapeOf = (character: string): string =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

const keptLiteral = (cell: Cell): Cell =>
  typeof cell === 'string' ? guardWorkbookCell(cell).replace(NEEDS_ESCAPE, escapeOf) : cell;

function xlsxOf(sheet: Export): Promise<Buffer> {
  const columns = sheet.columns.map(key => ({
    header: COLUMNS[key].label,
    numFmt: NUMBER_FORMATS[COLUMNS[key].kind],
    width: WIDE_COLUMNS.includes(key) ? 36 : 19,
  }));
  const options = { name: sheet.title, columns, freezePane: { rows: 1 } };
  return buffer(writeXlsxStream(linesOf(sheet, keptLiteral), options) as ReadableStream);
}

export const WRITERS: Record<ExportFormat, (sheet: Export) => Promise<Buffer>> = {
  csv: csvOf,
  xlsx: xlsxOf,
};
