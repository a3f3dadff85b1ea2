import type { Column } from './columns';
import type { Values } from './entries';
import { isTotal } from './headings';
import { isFilled, type Line } from './sheet';
import type { Table } from './table';

export const TOTALS_ROW =
  'This looks like a totals row. If it is an item, give it a SKU or a barcode.';

function swallowsLines({ headings, separator }: Table, { cells }: Line, unread: Column[]): boolean {
  return cells.some(
    (cell, at) =>
      typeof cell === 'string' &&
      cell.includes('\n') &&
      cell.split(separator!).length >= headings.length &&
      !unread.some(({ index }) => index === at),
  );
}

/** Why a line is no row of the table, if it is none. */
export function whyNotARow(
  table: Table,
  line: Line,
  values: Values,
  unread: Column[],
  hasProductHandle: boolean,
): string | undefined {
  const { headings, separator } = table;
  const { cells } = line;
  const texts = Object.values(values).filter(text => text !== null);
  if (cells.findLastIndex(isFilled) >= headings.length) {
    return `This line has more cells than there are headings. Put quotes around text that contains “${separator}”.`;
  }
  if (separator && texts.length > 0 && swallowsLines(table, line, unread)) {
    return 'A quote (") is not closed, so the next lines were read as a part of this one.';
  }
  const repeated = headings.filter((text, at) => text === cells[at]);
  if (repeated.length > 1 || (repeated.length > 0 && line.merged)) {
    return 'This line repeats the headings.';
  }
  const label = texts[0] ?? String(cells.find(isFilled));
  // A sum of every column of numbers has one for the aisles and shelves too.
  const sums = [values.aisle, values.shelf].filter(text => /^\d+$/.test(text ?? ''));
  if (texts.length - sums.length <= 1 && isTotal(label)) {
    return TOTALS_ROW;
  }
  if (
    separator &&
    cells.length === 1 &&
    (headings.length > 2 || !/[\p{L}\p{N}\p{So}]/u.test(label))
  ) {
    return `This looks like a note: it has no “${separator}” between columns.`;
  }
  if (texts.length === 0 && hasProductHandle) {
    return 'This line is no variant: it only adds a picture or a component to its product.';
  }
  return undefined;
}
