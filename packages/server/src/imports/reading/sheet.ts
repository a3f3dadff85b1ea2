import { IMPORT_LIMITS } from '@mbi/domain/src/imports';

import { giveWay } from '../../slices';
import { tooLarge } from './refusals';

/** A spreadsheet's numbers stay numbers, so that their spelling is never in doubt. */
export type Cell = string | number;

export interface Line {
  /** Where it starts in the file, from 1. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** The lines that are not empty. */
  lines: Line[];
  /** What separates the cells of a text file; null for a workbook. */
  separator: string | null;
}

/** The headings are among this many lines that are not empty. */
export const HEADING_SEARCH_LINES = 30;
/** A spreadsheet's height. Some programs save all of its empty rows. */
const MAX_LINE_NUMBER = 1_048_576;

const limit = (name: keyof typeof IMPORT_LIMITS): string =>
  `A file can have at most ${IMPORT_LIMITS[name].toLocaleString('en')} ${name}`;

export function refuseAbove(name: 'rows' | 'cells' | 'quantities', count: number): void {
  if (count > IMPORT_LIMITS[name]) throw tooLarge(`${limit(name)}. Split it into smaller files.`);
}

export const isFilled = (cell: Cell | undefined): boolean => cell !== undefined && cell !== '';

/** Keeps the lines that are not empty, and stops reading as soon as a limit is passed. */
export async function collectLines(source: AsyncIterable<Line>): Promise<Line[]> {
  const lines: Line[] = [];
  let linesRead = 0;
  let cellsRead = 0;
  for await (const { number, cells } of source) {
    await giveWay();
    if (++linesRead > MAX_LINE_NUMBER) refuseAbove('rows', linesRead);
    const width = cells.findLastIndex(isFilled) + 1;
    if (width > IMPORT_LIMITS.columns) {
      throw tooLarge(`${limit('columns')}. Line ${number} has more.`);
    }
    refuseAbove('cells', (cellsRead += cells.length));
    if (width > 0) lines.push({ number, cells });
    refuseAbove('rows', lines.length - HEADING_SEARCH_LINES);
  }
  return lines;
}
