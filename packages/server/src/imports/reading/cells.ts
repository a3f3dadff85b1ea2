import { fields, INVALID_BARCODE, readBarcode } from '@mbi/domain';
import { SPREADSHEET_ERROR } from '@mbi/domain/src/reports';

import type { Cell } from './sheet';

export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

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
const QUOTED_LENGTH = 40;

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

/** A spreadsheet drops a leading zero, and a GTIN-14 adds one. The check digit confirms either. */
function restoreZeros(digits: string): string {
  if (/^(\d{7}|\d{11})$/.test(digits)) return `0${digits}`;
  return /^0\d{13}$/.test(digits) ? digits.slice(1) : digits;
}

function readBarcodeText(text: string): Reading<string> {
  const written = text.normalize('NFKC').replace(/[.,]0{1,2}$/, '');
  const restored = readBarcode(restoreZeros(written));
  const reading = restored.valid ? restored : readBarcode(written);
  return reading.valid
    ? { value: reading.digits }
    : { problem: `${INVALID_BARCODE} ${quote(text)}. ${reading.cause}` };
}

export function readText(field: TextField, text: string): Reading<string> {
  if (SPREADSHEET_ERROR.test(text)) return { problem: `${text} is a spreadsheet’s error.` };
  if (text.includes('\uFFFD')) {
    return { problem: `${quote(text)} has a lost character. Save the file as CSV in UTF-8.` };
  }
  const reading = field === 'sku' || field === 'barcode' ? readCode(text) : { value: text };
  if (reading.value === undefined) return reading;
  if (field === 'barcode') return readBarcodeText(reading.value);
  const { data, error } = RULES[field].safeParse(reading.value.replace(OTHER_SPACING, ' '));
  return error ? { problem: `${error.issues[0]?.message}.` } : { value: data ?? '' };
}

/** What is wrong with a line's second barcode. A UPC and its EAN, with one more zero, are the same. */
export function conflictOf(
  text: string,
  first: string | null,
  firstColumn: string,
): string | undefined {
  const { value = text, problem } = readText('barcode', text);
  const [own, other] = [readBarcode(value), readBarcode(first ?? '')];
  if (!own.valid || !other.valid || own.key === other.key) return problem;
  return `${own.digits} differs from ${other.digits} under ${quote(firstColumn)}. An item has one barcode: clear one, or leave its column out.`;
}

/** `readText` for one file, in which the same few units and places come on every line. */
export function rememberingReader(): typeof readText {
  const fieldsToRemember: TextField[] = ['unit', 'branch', 'zone', 'aisle', 'shelf'];
  const known = new Map(fieldsToRemember.map(field => [field, new Map<string, Reading<string>>()]));
  return (field, text) => {
    const readings = known.get(field);
    const reading = readings?.get(text) ?? readText(field, text);
    readings?.set(text, reading);
    return reading;
  };
}
