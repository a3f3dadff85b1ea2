import { IMPORT_LIMITS } from '@mbi/domain/src/imports';

import { tooLarge } from './refusals';

/** A spreadsheet's numbers stay numbers, so that their spelling is never in doubt. */
export type Cell = string | number;

/** Stands in the cell of a formula whose result the workbook does not hold. */
export const UNSAVED_FORMULA = '#UNSAVED!';

export interface Line {
  /** Where it starts in the file, from 1. */
  number: number;
  cells: Cell[];
  /** The columns whose cell is merged with the one above, and repeats it. */
  merged?: number[];
}

export interface Sheet {
  /** The lines that are not empty. */
  lines: Line[];
  /** What separates the cells of a text file; null for a workbook. */
  separator: string | null;
}

/** The headings are among this many lines that are not empty. */
export const HEADING_SEARCH_LINES = 30;

export function refuseAbove(
  name: 'rows' | 'columns' | 'cells' | 'quantities',
  count: number,
): void {
  if (count <= IMPORT_LIMITS[name]) return;
  const limit = IMPORT_LIMITS[name].toLocaleString('en');
  throw tooLarge(`A file can have at most ${limit} ${name}. Split it into smaller files.`);
}

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== '';

/** Keeps the lines that are not empty, and throws as soon as a limit is passed. */
export class LineCollector {
  readonly lines: Line[] = [];
  private cellCount = 0;

  add(line: Line): void {
    const width = line.cells.findLastIndex(isFilled) + 1;
    refuseAbove('columns', width);
    refuseAbove('cells', (this.cellCount += width));
    if (width > 0) refuseAbove('rows', this.lines.push(line) - HEADING_SEARCH_LINES);
  }
}
