import { fields, sumOf } from '@mbi/domain';
import {
  IMPORT_FIELD_LABELS,
  type ImportField,
  type ImportQuery,
  type ImportTarget,
  isLocation,
} from '@mbi/domain/src/imports';
import { unguardCell } from '@mbi/domain/src/reports';

import {
  codeTextOf,
  conflictOf,
  type Reading,
  readText,
  TEXT_FIELDS,
  type TextField,
} from './cells';
import type { Column } from './columns';
import { DateReader } from './dates';
import { DOUBTS, emptyEntry, type Entry, type Values } from './entries';
import { hasTotalWord } from './headings';
import { type NumberStyle, numberStyleOf, readQuantity, statesQuantity } from './quantities';
import { whyNotBooked } from './receipts';
import { isFilled, type Line, refuseAbove } from './sheet';
import { TOTALS_ROW, whyNotARow } from './strayLines';
import type { Table } from './table';

/** Shopify's and Square's option for a product that has no variants. */
const NO_OPTION = /^(default title|regular)?$/i;

/** A workbook has the guards too, if it was saved from a CSV export. */
const textAt = ({ cells }: Line, column?: Column): string =>
  column ? unguardCell(String(cells[column.index] ?? '')) : '';

function codeAt(line: Line, column?: Column): string {
  const cell = column && line.cells[column.index];
  return typeof cell === 'number' ? codeTextOf(cell) : textAt(line, column);
}

const listIn = (text: string): string[] => text.split(/\s*[;|]\s*/).filter(Boolean);

/** Adds the reading's problem to the entry, if it has one. */
function valueOf<T>(entry: Entry, column: string, reading: Reading<T>): T | undefined {
  const { value, problem: message, question } = reading;
  if (message !== undefined) entry.problems.push({ line: entry.line, column, message, question });
  return value;
}

/** Reads a table's lines, which must be given in order: a variant takes its product's title. */
export class EntryReader {
  readonly numberStyle: NumberStyle;
  private readonly dates: DateReader;
  private readonly byTarget = new Map<ImportTarget, Column[]>();
  private readonly titleByHandle = new Map<string, string>();
  private readonly isMovement: boolean;
  private unitsAbove = 0;
  private unitsAboveLastTotal = 0;

  constructor(
    private readonly table: Table,
    columns: Column[],
    { as = 'stock', decimal, dateOrder, timeZone }: ImportQuery & { timeZone: string },
    /** What the company already has is read as it is written, however odd it looks. */
    private readonly isStored: (field: TextField, written: Values) => boolean,
  ) {
    this.isMovement = as !== 'stock';
    for (const column of columns) {
      const target = isLocation(column.target) ? 'quantity' : column.target;
      this.byTarget.set(target, [...this.columnsOf(target), column]);
    }
    for (const target of ['option', 'date'] as const) {
      const order = ({ meaning, rank }: Column): number => (meaning === 'time' ? Infinity : rank);
      this.columnsOf(target).sort((a, b) => order(a) - order(b) || 0);
    }
    const cellsOf = (target: ImportField): Line['cells'] =>
      table.lines.flatMap(({ cells }) =>
        this.columnsOf(target)
          .map(({ index }) => cells[index])
          .filter(statesQuantity),
      );
    const numbers = cellsOf('quantity').concat(cellsOf('minimum'));
    refuseAbove('quantities', numbers.length);
    this.numberStyle = numberStyleOf(numbers, table.separator, decimal);
    const dates = table.lines.map(line => this.dateIn(line));
    this.dates = new DateReader(timeZone, dates, dateOrder);
  }

  read(line: Line): Entry {
    const barcodeColumns = this.columnsOf('barcode');
    const [barcodeColumn = barcodeColumns[0], ...laterBarcodes] = barcodeColumns.filter(
      ({ index }) => isFilled(line.cells[index]),
    );
    const written = this.textsIn(line, barcodeColumn);
    const entry: Entry = {
      ...emptyEntry(line.number),
      values: { ...written },
      headingOf: field =>
        (field === 'barcode' ? barcodeColumn : this.columnsOf(field)[0])?.heading ??
        IMPORT_FIELD_LABELS[field],
    };
    const isOfProduct = this.titleByHandle.has(this.textIn(line, 'handle'));
    const stray = whyNotARow(this.table, line, written, this.columnsOf('ignore'), isOfProduct);
    if (stray) return this.strayEntry(entry, stray);
    this.readTexts(entry, written);
    for (const column of laterBarcodes) this.readLaterBarcode(entry, line, column);
    this.readQuantities(entry, line);
    const units = sumOf(entry.amounts, at => at.quantity) + sumOf(entry.unread, Number);
    if (this.isSubtotal(written, units)) return this.strayEntry(entry, TOTALS_ROW);
    this.unitsAbove += units;
    if (this.isMovement) this.readMovement(entry, line);
    else this.readItemDetails(entry, line);
    return entry;
  }

  private strayEntry({ line, values }: Entry, problem: string): Entry {
    const entry: Entry = { ...emptyEntry(line), values, skip: 'stray' };
    valueOf(entry, this.table.headings[0] ?? '', { problem });
    if (problem === TOTALS_ROW) this.unitsAboveLastTotal = this.unitsAbove;
    return entry;
  }

  /** "Total Garden" could be a product, unless its quantity is the sum of the rows above it. */
  private isSubtotal(written: Values, units: number): boolean {
    const { name, sku, barcode, branch, zone } = written;
    const isSum = units === this.unitsAbove || units === this.unitsAbove - this.unitsAboveLastTotal;
    if (!isSum || units === 0 || sku || barcode) return false;
    return hasTotalWord(name ?? zone ?? branch ?? '') && !this.isStored('name', written);
  }

  private columnsOf(target: ImportTarget): Column[] {
    return this.byTarget.get(target) ?? [];
  }

  private textIn(line: Line, field: ImportField): string {
    return textAt(line, this.columnsOf(field)[0]);
  }

  private dateIn(line: Line): string {
    return this.columnsOf('date')
      .map(column => textAt(line, column))
      .join(' ')
      .trim();
  }

  private textsIn(line: Line, barcodeColumn?: Column): Values {
    const text = (field: TextField): string | null => this.textIn(line, field) || null;
    return {
      name: this.nameIn(line) || null,
      sku: codeAt(line, this.columnsOf('sku')[0]) || null,
      barcode: codeAt(line, barcodeColumn) || null,
      unit: text('unit'),
      branch: text('branch'),
      zone: text('zone'),
      aisle: text('aisle'),
      shelf: text('shelf'),
    };
  }

  /** "T-shirt - Red / M", from the product's title and the variant's options. */
  private nameIn(line: Line): string {
    const handle = this.textIn(line, 'handle');
    const ownTitle = this.textIn(line, 'name');
    if (handle && ownTitle) this.titleByHandle.set(handle, ownTitle);
    const options = this.columnsOf('option').map(column => textAt(line, column));
    const isVariant = options.some(Boolean) || this.textIn(line, 'sku') !== '';
    const title = ownTitle || (isVariant && this.titleByHandle.get(handle)) || '';
    const distinctive = options.filter(option => option !== title && !NO_OPTION.test(option));
    return title && distinctive.length > 0 ? `${title} - ${distinctive.join(' / ')}` : title;
  }

  private readTexts(entry: Entry, written: Values): void {
    for (const field of TEXT_FIELDS) {
      const text = written[field];
      if (text === null) continue;
      const reading = readText(field, text);
      if (reading.value === text || this.isStored(field, written)) continue;
      const value = valueOf(entry, entry.headingOf(field), reading);
      if (value !== undefined) entry.values[field] = value || null;
      else if (field === 'name' && this.isMovement) entry.values.name = null;
      else if (DOUBTS[field]) entry.skip ??= DOUBTS[field];
      else {
        entry.values[field] = null;
        if (field !== 'unit') entry.unreadCode = text;
      }
    }
  }

  private readLaterBarcode(entry: Entry, line: Line, column: Column): void {
    const code = valueOf(entry, column.heading, readText('barcode', codeAt(line, column)));
    if (!code) return;
    const first = (entry.values.barcode ??= code);
    const problem = conflictOf(code, first, entry.headingOf('barcode'));
    if (problem) valueOf(entry, column.heading, { problem });
  }

  private readQuantities(entry: Entry, { cells, merged }: Line): void {
    for (const { index, heading, target } of this.columnsOf('quantity')) {
      const cell = cells[index];
      if (!statesQuantity(cell)) continue;
      const reading: ReturnType<typeof readQuantity> = merged?.includes(index)
        ? { problem: 'This quantity is merged with the one above, and is only read there.' }
        : readQuantity(cell, this.numberStyle, this.isMovement);
      const quantity = valueOf(entry, heading, reading);
      const location = isLocation(target) ? target : undefined;
      if (quantity === undefined) entry.unread.push(reading.units ?? 0);
      else entry.amounts.push({ column: heading, location, quantity });
    }
    entry.hasGap = entry.amounts.length < this.columnsOf('quantity').length;
  }

  private readMovement(entry: Entry, line: Line): void {
    const reading = this.dates.read(this.dateIn(line));
    entry.when = reading && valueOf(entry, entry.headingOf('date'), reading);
    if (reading && !entry.when) entry.skip ??= 'date';
    const isAboveZero = entry.amounts.some(({ quantity }) => quantity > 0);
    for (const { index, heading } of this.columnsOf('ignore')) {
      const cell = line.cells[index];
      const problem = statesQuantity(cell) && whyNotBooked(heading, cell, isAboveZero);
      if (!problem) continue;
      valueOf(entry, heading, { problem });
      entry.skip ??= 'other';
    }
  }

  private readItemDetails(entry: Entry, line: Line): void {
    for (const { index, heading: column, location } of this.columnsOf('minimum')) {
      const cell = line.cells[index];
      if (!statesQuantity(cell)) continue;
      const quantity = valueOf(entry, column, readQuantity(cell, this.numberStyle));
      if (quantity === undefined) continue;
      const places = location || entry.amounts.length === 0 ? [{ location }] : entry.amounts;
      for (const place of places)
        entry.minimums.push({ column, location: place.location, quantity });
    }
    const allUnits = listIn(this.textIn(line, 'caseUnits'));
    listIn(codeAt(line, this.columnsOf('caseBarcode')[0])).forEach((code, position) => {
      const barcode = valueOf(entry, entry.headingOf('caseBarcode'), readText('barcode', code));
      if (!barcode) return;
      const stated = readQuantity(allUnits[position] ?? '', this.numberStyle).value;
      const units = fields.unitsPerScan.safeParse(stated).data;
      const problem = `Say how many units one scan of ${barcode} stands for: 1 or more.`;
      if (units) entry.otherBarcodes.push({ barcode, units });
      else valueOf(entry, entry.headingOf('caseUnits'), { problem });
    });
  }
}
