/** A sheet of sticky labels. Lengths are in millimetres. */
export interface Sheet {
  title: string;
  paper: { width: number; height: number };
  label: { width: number; height: number };
  columns: number;
  rows: number;
  /** Between columns. Rows touch, and the labels are centred on the paper. */
  gap: number;
}

const INCH = 25.4;

export const SHEETS = {
  a4: {
    title: 'A4 (Avery L7160)',
    paper: { width: 210, height: 297 },
    label: { width: 63.5, height: 38.1 },
    columns: 3,
    rows: 7,
    gap: 2.54,
  },
  letter: {
    title: 'US Letter (Avery 5160)',
    paper: { width: 8.5 * INCH, height: 11 * INCH },
    label: { width: 2.625 * INCH, height: INCH },
    columns: 3,
    rows: 10,
    gap: INCH / 8,
  },
} satisfies Record<string, Sheet>;
export type SheetName = keyof typeof SHEETS;

export const labelsPerSheet = ({ columns, rows }: Sheet): number => columns * rows;

/** Letter where the browser's language names a country that uses it. */
export const usualSheet = (): SheetName =>
  /-(US|CA|MX)\b/.test(navigator.language) ? 'letter' : 'a4';
