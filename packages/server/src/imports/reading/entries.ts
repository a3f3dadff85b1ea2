import { sortNaturally } from '@mbi/domain';
import {
  IMPORT_FIELD_LABELS,
  type ImportField,
  type ImportLocation,
  type ImportProblem,
  type ImportTarget,
} from '@mbi/domain/src/imports';
import { unguardCell } from '@mbi/domain/src/reports';

import { codeTextOf, conflictOf, rememberingReader, TEXT_FIELDS, type TextField } from './cells';
import { isLocation } from './columns';
import { headingKeyOf } from './headings';
import { type NumberStyle, numberStyleOf, readQuantity } from './quantities';
import { isFilled, type Line, refuseAbove } from './sheet';
import type { Table } from './table';

export interface Amount {
  column: string;
  /** Null in a plain quantity column, where the line says the place. */
  location: ImportLocation | null;
  quantity: number;
}

/** What one line of the file says. */
export interface Entry {
  line: number;
  values: Record<TextField, string | null>;
  amounts: Amount[];
  problems: ImportProblem[];
  /** The column that a field was read from, or the field's own name where the file has none. */
  headingOf: (field: ImportField) => string;
}

/** Made apart from the reader, so that entries do not keep the whole table in memory. */
function headingFinder(
  headings: string[],
  targets: ImportTarget[],
  barcodeColumn: number,
): Entry['headingOf'] {
  return field =>
    headings[field === 'barcode' ? barcodeColumn : targets.indexOf(field)] ??
    IMPORT_FIELD_LABELS[field];
}

const NO_COLUMN = -1;
const TOTAL =
  /^((grand|sub)?totals?|totale|totaal|sum|summe|gesamt(summe)?|zwischensumme|totalgeneral|razem)$/;
/** Shopify's and Square's option for a product that has no variants. */
const NO_OPTION = /^(default title|regular)?$/i;

/** Reads a table's lines, which must be given in order: a variant takes its product's title. */
export class EntryReader {
  private readonly quantityColumns: number[];
  private readonly optionColumns: number[];
  private readonly barcodeColumns: number[];
  /** By the line's barcode column. */
  private readonly headingFinders = new Map<number, Entry['headingOf']>();
  readonly numberStyle: NumberStyle;
  private readonly titleByHandle = new Map<string, string>();
  private readonly readText = rememberingReader();

  constructor(
    private readonly table: Table,
    private readonly targets: ImportTarget[],
    decimal: NumberStyle['chosen'],
    /** What the company already has is read as it is written, however odd it looks. */
    private readonly isStored: (field: TextField, written: Entry['values']) => boolean,
  ) {
    const columnsOf = (wanted: (target: ImportTarget) => boolean): number[] =>
      targets.flatMap((target, index) => (wanted(target) ? index : []));
    this.optionColumns = sortNaturally(
      columnsOf(target => target === 'option'),
      index => table.headings[index]!,
    );
    this.barcodeColumns = columnsOf(target => target === 'barcode');
    for (const column of [NO_COLUMN, ...this.barcodeColumns]) {
      this.headingFinders.set(column, headingFinder(table.headings, targets, column));
    }
    this.quantityColumns = columnsOf(target => target === 'quantity' || isLocation(target));
    const quantities = table.lines.flatMap(({ cells }) =>
      this.quantityColumns.map(index => cells[index] ?? '').filter(isFilled),
    );
    refuseAbove('quantities', quantities.length);
    this.numberStyle = numberStyleOf(quantities, table.separator, decimal);
  }

  read(line: Line): Entry {
    const [barcodeColumn = this.barcodeColumns[0] ?? NO_COLUMN, ...otherBarcodes] =
      this.barcodeColumns.filter(index => isFilled(line.cells[index]));
    const headingOf = this.headingFinders.get(barcodeColumn)!;
    const written = this.textsIn(line, barcodeColumn);
    const values = { ...written };
    const problems: ImportProblem[] = [];
    const note = (column: string, message: string): void => {
      problems.push({ line: line.number, column, message });
    };
    for (const field of TEXT_FIELDS) {
      const text = written[field];
      if (text === null) continue;
      const { value = text, problem } = this.readText(field, text);
      if ((value !== text || problem) && this.isStored(field, written)) continue;
      values[field] = value || null;
      if (problem) note(headingOf(field), problem);
    }
    for (const index of otherBarcodes) {
      const problem = conflictOf(this.codeAt(line, index), values.barcode, headingOf('barcode'));
      if (problem) note(this.table.headings[index] ?? '', problem);
    }
    const amounts = this.quantityColumns.flatMap((index): Amount | [] => {
      const cell = line.cells[index] ?? '';
      if (cell === '') return [];
      const [column = '', target = 'quantity'] = [this.table.headings[index], this.targets[index]];
      const { value, problem } = readQuantity(cell, this.numberStyle);
      if (problem !== undefined) note(column, problem);
      const location = isLocation(target) ? target : null;
      return value === undefined ? [] : { column, location, quantity: value };
    });
    const message = this.whyNotARow(line, values);
    const column = this.table.headings[0] ?? '';
    const flaws = message ? [{ line: line.number, column, message }] : problems;
    return { line: line.number, values, amounts, problems: flaws, headingOf };
  }

  private textsIn(line: Line, barcodeColumn: number): Entry['values'] {
    const text = (field: TextField): string | null => this.textIn(line, field) || null;
    return {
      name: this.nameIn(line) || null,
      sku: this.codeAt(line, this.targets.indexOf('sku')) || null,
      barcode: this.codeAt(line, barcodeColumn) || null,
      unit: text('unit'),
      branch: text('branch'),
      zone: text('zone'),
      aisle: text('aisle'),
      shelf: text('shelf'),
    };
  }

  /** A workbook has the guards too, if it was saved from a CSV export. */
  private textAt({ cells }: Line, index: number): string {
    return index === NO_COLUMN ? '' : unguardCell(String(cells[index] ?? ''));
  }

  private codeAt(line: Line, index: number): string {
    const cell = line.cells[index];
    return typeof cell === 'number' ? codeTextOf(cell) : this.textAt(line, index);
  }

  private textIn(line: Line, field: ImportField): string {
    return this.textAt(line, this.targets.indexOf(field));
  }

  /** "T-shirt - Red / M", from the product's title and the variant's options. */
  private nameIn(line: Line): string {
    const handle = this.textIn(line, 'handle');
    const ownTitle = this.textIn(line, 'name');
    if (handle && ownTitle) this.titleByHandle.set(handle, ownTitle);
    const options = this.optionColumns.map(index => this.textAt(line, index));
    const isVariant = options.some(Boolean) || this.textIn(line, 'sku') !== '';
    const title = ownTitle || (isVariant && this.titleByHandle.get(handle)) || '';
    const distinctive = options.filter(option => option !== title && !NO_OPTION.test(option));
    return title && distinctive.length > 0 ? `${title} - ${distinctive.join(' / ')}` : title;
  }

  /** Why the line as a whole is no row of the table, if it is none. */
  private whyNotARow(line: Line, values: Entry['values']): string | undefined {
    const { headings, separator } = this.table;
    const { cells } = line;
    const texts = Object.values(values).filter(text => text !== null);
    if (cells.findLastIndex(isFilled) >= headings.length) {
      return `This line has more cells than there are headings. Put quotes around text that contains “${separator}”.`;
    }
    if (separator && texts.length > 0 && this.swallowsLines(line, separator)) {
      return 'A quote (") is not closed, so the next lines were read as a part of this one.';
    }
    if (headings.length > 1 && headings.slice(0, 2).every((text, at) => text === cells[at])) {
      return 'This line repeats the headings.';
    }
    const label = texts[0] ?? String(cells.find(isFilled));
    // A sum of every column of numbers has one for the aisles and shelves too.
    const sums = [values.aisle, values.shelf].filter(text => /^\d+$/.test(text ?? ''));
    if (texts.length - sums.length <= 1 && TOTAL.test(headingKeyOf(label))) {
      return 'This looks like a totals row. If it is an item, give it a SKU or a barcode.';
    }
    if (separator && cells.length === 1 && (headings.length > 2 || !headingKeyOf(label))) {
      return `This looks like a note: it has no “${separator}” between columns.`;
    }
    if (texts.length === 0 && this.titleByHandle.has(this.textIn(line, 'handle'))) {
      return 'This line is no variant: it only adds a picture to its product.';
    }
    return undefined;
  }

  private swallowsLines({ cells }: Line, separator: string): boolean {
    return cells.some(
      (cell, index) =>
        this.targets[index] !== 'ignore' &&
        typeof cell === 'string' &&
        cell.includes('\n') &&
        cell.split(separator).length >= this.table.headings.length,
    );
  }
}
