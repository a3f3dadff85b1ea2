import { IMPORT_LIMITS, MEGABYTE } from '@mbi/domain/src/imports';
import { type Cell as Details, type CellValue, formatValue, type Sheet as Worksheet } from 'hucre';
import { readXlsx } from 'hucre/xlsx';
import { fromBufferPromise } from 'yauzl';

import { ApiError } from '../../errors';
import { tooLarge, unreadable } from './refusals';
import { type Cell, type Line, LineCollector, type Sheet, UNSAVED_FORMULA } from './sheet';

/** A format such as 000000 or "A-"000, which shows a code with the zeros that its number lacks. */
const PADS_WITH_ZEROS = /^("[^"]*")?[0 \\-]*00[0 \\-]*$/;
/** A cell that holds only a time of day comes as a date before this year. */
const FIRST_YEAR = 1905;

export function isWorkbook(bytes: Buffer): boolean {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') {
    throw unreadable(
      'This is an old XLS workbook, or one with a password. Save it as XLSX without a password, or as CSV.',
    );
  }
  return signature === '504b0304';
}

/** A stated size may be false, but unpacking fails as soon as it gives more than was stated. */
async function refuseIfTooLarge(bytes: Buffer): Promise<void> {
  const { unpackedMegabytes } = IMPORT_LIMITS;
  let total = 0;
  for await (const entry of (await fromBufferPromise(bytes)).eachEntry()) {
    if ((total += entry.uncompressedSize) <= unpackedMegabytes * MEGABYTE) continue;
    throw tooLarge(
      `A workbook can unpack to at most ${unpackedMegabytes} MB. Save the sheet as CSV, or split it.`,
    );
  }
}

function dateTextOf(date: Date): string {
  const text = new Date(Math.round(date.getTime() / 1000) * 1000).toJSON() ?? '';
  const time = text.slice(11, 19);
  return date.getUTCFullYear() < FIRST_YEAR ? time : `${text.slice(0, 10)} ${time}`;
}

function cellOf(value: CellValue, { formula, style }: Partial<Details> = {}): Cell {
  if (value === null) return formula === undefined ? '' : UNSAVED_FORMULA;
  if (value instanceof Date) return dateTextOf(value);
  if (typeof value !== 'number') return String(value).trim();
  const format = style?.numFmt ?? '';
  if (!Number.isInteger(value) || !PADS_WITH_ZEROS.test(format)) return value;
  const shown = formatValue(value, format);
  return shown === String(value) ? value : shown;
}

function linesOf({ rows, cells: details, merges = [] }: Worksheet): Line[] {
  const collector = new LineCollector();
  rows.forEach((row, index) => {
    const cells = row.map((value, column) => cellOf(value, details?.get(`${index},${column}`)));
    collector.add({ number: index + 1, cells });
  });
  const byIndex = new Map(collector.lines.map(line => [line.number - 1, line]));
  for (const { startRow, endRow, startCol } of merges) {
    const value = byIndex.get(startRow)?.cells[startCol] ?? '';
    for (let index = startRow + 1; index <= Math.min(endRow, rows.length); index++) {
      const line = byIndex.get(index);
      if (!line) continue;
      line.cells[startCol] = value;
      (line.merged ??= []).push(startCol);
    }
  }
  return collector.lines;
}

/** The names of the visible sheets, and the one of them that is wanted, by name or position. */
export async function readWorkbook(
  bytes: Buffer,
  wanted: string | number,
): Promise<{ sheets: string[]; found?: Sheet & { name: string } }> {
  const sheets: string[] = [];
  try {
    await refuseIfTooLarge(bytes);
    const workbook = await readXlsx(bytes, {
      readStyles: true,
      sheets: ({ name, hidden, veryHidden }) =>
        !hidden && !veryHidden && [name, sheets.push(name) - 1].includes(wanted),
    });
    const [sheet] = workbook.sheets;
    return { sheets, found: sheet && { name: sheet.name, separator: null, lines: linesOf(sheet) } };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const cause = (error as Error).message.slice(0, 120);
    throw unreadable(
      `This is not an XLSX workbook, or it is damaged. Save it again as XLSX or CSV (${cause}).`,
    );
  }
}
