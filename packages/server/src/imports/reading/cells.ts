import { barcodeKeyOf, fields, INVALID_BARCODE, readBarcode } from '@mbi/domain';
import type { ImportQuestion } from '@mbi/domain/src/imports';
import { SPREADSHEET_ERROR } from '@mbi/domain/src/reports';

import { type Cell, UNSAVED_FORMULA } from './sheet';

interface Flaw {
  value?: undefined;
  problem: string;
  /** The option that would settle it. */
  question?: ImportQuestion;
}
export type Reading<T> = { value: T; problem?: undefined; question?: undefined } | Flaw;

const RULES = {
  name: fields.itemName,
  sku: fields.sku,
  barcode: fields.barcode,
  unit: fields.unit,
  branch: fields.placeName,
  zone: fields.placeName,
  aisle: fields.aisle,
  shelf: fields.shelf,
};
export type TextField = keyof typeof RULES;
export const TEXT_FIELDS = Object.keys(RULES) as TextField[];

const SCIENTIFIC = /^(\d)[.,](\d+)e\+(\d+)$/i;
/** The two ways to make a spreadsheet keep digits as they are: '0500 and ="0500". */
const KEPT_AS_TEXT = /^'(?=\d)|^="(.*)"$/;
/** Line breaks, tabs and no-break spaces, which would make a twin of a name that looks the same. */
const OTHER_SPACING = /[\t\r\n\u00a0\u202f]+/g;
/** How data tools save a column of whole numbers that has gaps. */
const WITH_POINT_ZERO = /^(\d+)\.0$/;
const QUOTED_LENGTH = 40;
/** What a byte becomes when it is read in the wrong encoding. */
export const LOST_CHARACTER = '\uFFFD';

export function quote(cell: Cell): string {
  const text = String(cell);
  return `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;
}

/**
 * A workbook shows no sign that a number was rounded, by a spreadsheet's 15 digits or by the 6 that
 * it writes to CSV. Such a code gets the spelling that does.
 */
export function codeTextOf(cell: number): string {
  const isRounded = cell >= 1e15 || (cell >= 1e11 && Number(cell.toPrecision(6)) === cell);
  return isRounded ? cell.toExponential(5).toUpperCase() : String(cell);
}

function readCode(text: string): Reading<string> {
  const code = text.replace(KEPT_AS_TEXT, '$1');
  const [, first = '', rest = '', exponent] = SCIENTIFIC.exec(code) ?? [];
  if (exponent === undefined) return { value: code };
  if (rest.length === Number(exponent)) return { value: first + rest };
  return {
    problem: `The spreadsheet rounded this to ${quote(code)}, so its last digits are lost. Format the column as text and enter it again.`,
  };
}

function readBarcodeText(text: string): Reading<string> {
  const written = text.normalize('NFKC').replace(/[.,]0{1,2}$/, '');
  // A spreadsheet drops a leading zero. The check digit confirms that it did.
  const restored = readBarcode(written.replace(/^(\d{7}|\d{11})$/, '0$1'));
  const reading = restored.valid ? restored : readBarcode(written);
  return reading.valid
    ? { value: reading.digits }
    : { problem: `${INVALID_BARCODE} ${quote(text)}. ${reading.cause}` };
}

export function errorIn(text: string): Flaw | undefined {
  if (text === UNSAVED_FORMULA) {
    return { problem: 'This formula has no saved value. Open the workbook, and save it again.' };
  }
  if (text.includes(LOST_CHARACTER)) {
    return { problem: `${quote(text)} has a lost character.`, question: 'encoding' };
  }
  return SPREADSHEET_ERROR.test(text)
    ? { problem: `${text} is a spreadsheet’s error.` }
    : undefined;
}

export function readText(field: TextField, text: string): Reading<string> {
  const error = errorIn(text);
  if (error) return error;
  const whole = WITH_POINT_ZERO.exec(text)?.[1];
  if (whole && ['sku', 'aisle', 'shelf'].includes(field)) return readText(field, whole);
  const reading = field === 'sku' || field === 'barcode' ? readCode(text) : { value: text };
  if (reading.value === undefined) return reading;
  if (field === 'barcode') return readBarcodeText(reading.value);
  const { data, error: fault } = RULES[field].safeParse(reading.value.replace(OTHER_SPACING, ' '));
  return fault ? { problem: `${fault.issues[0]?.message}.` } : { value: data ?? '' };
}

/** What is wrong with a line's second barcode. A UPC and its EAN, with one more zero, are the same. */
export function conflictOf(code: string, first: string, firstColumn: string): string | undefined {
  if (barcodeKeyOf(code) === barcodeKeyOf(first)) return undefined;
  return `${code} differs from ${first} under ${quote(firstColumn)}. To keep both, map this column as a further barcode.`;
}
