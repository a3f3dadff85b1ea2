import { formatQuantity, sumOf } from '@mbi/domain';
import { type ImportColumn, type ImportKind, isLocation } from '@mbi/domain/src/imports';

import { quote } from './cells';
import type { Column } from './columns';
import type { Entry } from './entries';
import { isTotal, mayBeStock, namesPacks, namesStock } from './headings';
import { type NumberStyle, readQuantity, statesQuantity } from './quantities';
import { isFilled, type Line } from './sheet';
import type { Table } from './table';

const EXAMPLE_LENGTH = 60;
const QUANTITY_MEANINGS = [undefined, 'quantity', 'sold', 'received', 'branch', 'location'];

/** The sum of a column that is not read, if its numbers could be quantities. */
function unreadUnitsIn(column: Column, rows: Line[], style: NumberStyle): number | null {
  const { target, holds, meaning, heading, index } = column;
  if (target !== 'ignore' || holds !== 'numbers') return null;
  if (!QUANTITY_MEANINGS.includes(meaning) || !(meaning || mayBeStock(heading))) return null;
  const cells = rows.map(row => row.cells[index]).filter(statesQuantity);
  const either = { ...style, chosen: style.chosen ?? style.shown ?? 'point' };
  const readings = cells.map(cell => readQuantity(cell, either, true));
  const quantities = readings.flatMap(({ value }) => value ?? []);
  // Mostly fractions or very long numbers are prices or codes.
  const otherNumbers = readings.filter(({ units }) => units);
  if (quantities.length < otherNumbers.length || !quantities.some(Boolean)) return null;
  return sumOf(quantities, Number);
}

/** What a column of quantities may hold, if not what it is read as. */
function doubtAbout({ heading, target }: Column, kind: ImportKind): string | undefined {
  if (target !== 'quantity' && !isLocation(target)) return undefined;
  if (namesPacks(heading)) {
    return `${quote(heading)} was read as single units, and not multiplied by the size of a pack.`;
  }
  return kind !== 'stock' && namesStock(heading)
    ? `${quote(heading)} was read as the units ${kind}. If it is what the shelves hold, import the file as stock, or map another column.`
    : undefined;
}

/** The columns as the answer has them, and notices of what the file may hold but is not read. */
export function describeColumns(
  table: Table,
  columns: Column[],
  entries: Entry[],
  read: { kind: ImportKind; style: NumberStyle },
): { described: ImportColumn[]; notices: string[] } {
  const rows = table.lines.filter((_, index) => entries[index]!.skip !== 'stray');
  const unitsRead = sumOf(entries, ({ amounts }) => sumOf(amounts, at => at.quantity));
  const hasShops = columns.some(({ target }) => isLocation(target));
  const described = columns.map(column => {
    const { heading, target, meaning, index } = column;
    const cell = rows.find(({ cells }) => isFilled(cells[index]))?.cells[index];
    const units = unreadUnitsIn(column, rows, read.style);
    const isSumOfShops = hasShops && (meaning === 'quantity' || isTotal(heading));
    // A till's export repeats its quantities, as under Square's Count.
    const isRepeat = units === unitsRead && (isSumOfShops || read.kind !== 'stock');
    const example = cell === undefined ? null : String(cell).slice(0, EXAMPLE_LENGTH);
    return { heading, target, example, unreadUnits: isRepeat ? null : units };
  });
  const notices = described.flatMap(({ heading, unreadUnits }) =>
    unreadUnits === null
      ? []
      : `The column ${quote(heading)} was not read, and its numbers add up to ${formatQuantity(unreadUnits)}. If they are units, map it as the quantity or as a branch.`,
  );
  notices.push(...columns.flatMap(column => doubtAbout(column, read.kind) ?? []));
  const dated = columns.find(({ meaning, holds }) => meaning === 'date' && holds !== 'nothing');
  if (read.kind === 'stock' && dated) {
    notices.push(
      `The dates under ${quote(dated.heading)} were not read. If the lines are sales or deliveries, import them as such.`,
    );
  }
  return { described, notices };
}
