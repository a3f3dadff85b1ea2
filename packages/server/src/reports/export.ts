import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';

import {
  type ColumnKey,
  COLUMNS,
  type ExportFormat,
  guardCell,
  guardWorkbookCell,
} from '@mbi/domain/src/reports';
import { writeXlsxStream } from 'hucre/xlsx';
import { DateTime } from 'luxon';
import Papa from 'papaparse';

import { giveWay } from '../slices';
import type { Table } from './table';

const ROWS_PER_CHUNK = 100;
const BYTE_ORDER_MARK = '\ufeff';
const NUMBER_FORMATS: Partial<Record<string, string>> = { text: '@', time: 'yyyy-mm-dd hh:mm:ss' };
const WIDE_COLUMNS: ColumnKey[] = ['name', 'from', 'to', 'change', 'detail', 'reason'];

export interface Sheet {
  title: string;
  columns: readonly ColumnKey[];
  table: Table;
  /** In the order that was asked for. */
  rows: Int32Array;
  timeZone: string;
}

/** A spreadsheet's times have no zone, so a Date here holds the company's clock time as UTC. */
type Cell = string | number | Date | null;

async function* chunksOf({ columns, table, rows, timeZone }: Sheet): AsyncGenerator<Cell[][]> {
  const cell = (row: number, key: ColumnKey): Cell => {
    const value = table.cells[key]!(row);
    if (COLUMNS[key].kind !== 'time') return value;
    const time = DateTime.fromMillis(Date.parse(String(value)), { zone: timeZone });
    return time.toUTC(0, { keepLocalTime: true }).toJSDate();
  };
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    await giveWay();
    yield Array.from(rows.subarray(start, start + ROWS_PER_CHUNK), row =>
      columns.map(key => cell(row, key)),
    );
  }
}

async function* csvOf(sheet: Sheet): AsyncGenerator<string> {
  const lines = (rows: unknown[][]): string => `${Papa.unparse(rows)}\r\n`;
  const written = (cell: Cell, index: number): Cell => {
    if (cell instanceof Date) return cell.toISOString().slice(0, 19).replace('T', ' ');
    return typeof cell === 'string' && sheet.columns[index] !== 'day' ? guardCell(cell) : cell;
  };
  yield BYTE_ORDER_MARK + lines([sheet.columns.map(key => COLUMNS[key].label)]);
  for await (const rows of chunksOf(sheet)) yield lines(rows.map(row => row.map(written)));
}

/** In a workbook `_x0041_` means A. So such an underscore is escaped, and what XML cannot hold. */
const NEEDS_ESCAPE = /_(?=x[\da-f]{4}_)|[\ufffe\uffff]/gi;
const escapeOf = (character: string): string =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

const keptLiteral = (cell: Cell): Cell =>
  typeof cell === 'string' ? guardWorkbookCell(cell).replace(NEEDS_ESCAPE, escapeOf) : cell;

function xlsxOf(sheet: Sheet): Readable {
  async function* rows(): AsyncGenerator<Cell[]> {
    for await (const chunk of chunksOf(sheet)) yield* chunk.map(row => row.map(keptLiteral));
  }
  const columns = sheet.columns.map(key => ({
    header: COLUMNS[key].label,
    numFmt: NUMBER_FORMATS[COLUMNS[key].kind],
    width: WIDE_COLUMNS.includes(key) ? 36 : 19,
  }));
  const options = { name: sheet.title, columns, freezePane: { rows: 1 } };
  return Readable.fromWeb(writeXlsxStream(rows(), options) as ReadableStream);
}

export const WRITERS: Record<ExportFormat, { type: string; write(sheet: Sheet): Readable }> = {
  csv: { type: 'text/csv; charset=utf-8', write: sheet => Readable.from(csvOf(sheet)) },
  xlsx: {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write: xlsxOf,
  },
};
