// CSV has no types, so a spreadsheet guesses: it runs `=1+1`, drops the zero of 0301, rounds a
// 13-digit barcode and reads 1-2 as a date. A leading apostrophe keeps such text as text.
const FORMULA = /^\s*[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE = /^\d[\d.,/:%eE+-]*$/;
const SURVIVES_AS_NUMBER = /^(0|[1-9]\d{0,6})$/;
const MONTH_AND_NUMBER = /^(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)[ /-]?\d{1,4}$/i;
const TRUTH_VALUE = /^(true|false)$/i;

export const SPREADSHEET_ERROR =
  /^#(N\/A|NV|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|WERT|BEZUG)!|NAME\?)$/;

const NOT_TEXT = [FORMULA, MONTH_AND_NUMBER, TRUTH_VALUE, SPREADSHEET_ERROR];

function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  if (NUMBER_OR_DATE.test(bare)) return !SURVIVES_AS_NUMBER.test(bare);
  return NOT_TEXT.some(pattern => pattern.test(bare));
}

export function guardCell(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

const looksGuarded = (text: string): boolean => text.startsWith("'") && needsGuard(text);

/** A workbook's text needs no guard, unless its own apostrophe would be taken for one. */
export function guardWorkbookCell(text: string): string {
  return looksGuarded(text) ? `'${text}` : text;
}

/** The exact inverse of both. */
export function unguardCell(text: string): string {
  return looksGuarded(text) ? text.slice(1) : text;
}
