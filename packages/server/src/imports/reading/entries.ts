import {
  IMPORT_FIELD_LABELS,
  type ImportField,
  type ImportLocation,
  type ImportProblem,
  type ImportQuestion,
  type LeftOutReason,
} from '@mbi/domain/src/imports';

import { TEXT_FIELDS, type TextField } from './cells';
import type { When } from './dates';

export interface Problem extends ImportProblem {
  question?: ImportQuestion;
}

/** A quantity or a minimum. */
export interface Amount {
  column: string;
  /** Missing in a plain column, where the line says the place. */
  location?: ImportLocation;
  quantity: number;
}

export type Values = Record<TextField, string | null>;

/** What one line of the file says. A cell with a problem is left out of it. */
export interface Entry {
  line: number;
  values: Values;
  amounts: Amount[];
  /** The units in each cell that is no quantity, as far as they can be read. */
  unread: number[];
  /** Whether a quantity's cell is empty or has a problem. */
  hasGap: boolean;
  /** A SKU or barcode as it was written, if it cannot be read. */
  unreadCode?: string;
  minimums: Amount[];
  otherBarcodes: { barcode: string; units: number }[];
  when?: When;
  problems: Problem[];
  /** Why the line is skipped whole. A stray line is none of the table's rows, and has no units. */
  skip?: LeftOutReason | 'stray';
  /** The column that a field was read from, or the field's own name where the file has none. */
  headingOf: (field: ImportField) => string;
}

/** A problem with one of these leaves the line's item or place in doubt. */
export const DOUBTS: Partial<Record<ImportField, LeftOutReason>> = {
  name: 'item',
  branch: 'place',
  zone: 'place',
  aisle: 'place',
  shelf: 'place',
  date: 'date',
};

const NO_VALUES = Object.fromEntries(TEXT_FIELDS.map(field => [field, null])) as Values;

export const emptyEntry = (line: number): Entry => ({
  line,
  values: NO_VALUES,
  amounts: [],
  unread: [],
  hasGap: false,
  minimums: [],
  otherBarcodes: [],
  problems: [],
  headingOf: field => IMPORT_FIELD_LABELS[field],
});
