import { formatQuantity, MAX_QUANTITY } from '@mbi/domain';
import type { ImportQuery } from '@mbi/domain/src/imports';

import { errorIn, quote, type Reading } from './cells';
import type { Cell } from './sheet';

type DecimalMark = ImportQuery['decimal'];

/** 1.200 is twelve hundred in Berlin, and a little over one in London. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER = /^(\d[\d.,\s'’]*?)(?:([.,])(\d*))?(e[+-]?\d+)?$/i;
/** Plain, or grouped in any country's way: a file's country need not be the server's. */
const INTEGER = /^\d+$|^[1-9]\d{0,2}(\D)(\d{2,3}\1)*\d{3}$/;
const PLAIN = /^\d{1,15}$/;
const MAX_NUMBER_LENGTH = 32;
/** Three decimals that cannot be thousands, as in 0.000 and 1200.000. */
const THREE_DECIMALS = /^-?(0|\d{4,}|\d+,\d{3}(?=\.)|\d+\.\d{3}(?=,))[.,]\d{3}$/;
const NO_QUANTITY = /^([-–—]*|not stocked|not tracked)$/i;

/** False for an empty cell, and for what programs and people write in place of one. */
export const statesQuantity = (cell: Cell | undefined): cell is Cell =>
  typeof cell === 'number' || !NO_QUANTITY.test(cell ?? '');

const markOf = (sign: string): DecimalMark => (sign === ',' ? 'comma' : 'point');

/**
 * The decimal mark that the other quantities show: 12,5 and 1.000.000 both show a comma. Failing
 * that, the separator's: spreadsheets write commas where decimals have points, and else semicolons.
 */
function decimalMarkOf(texts: string[], separator: string | null): DecimalMark {
  const comma = texts.some(text => /\d,\d{1,2}$|(^0|\d{4}),\d|\.\d{3}[.,]\d/.test(text));
  const point = texts.some(text => /\d\.\d{1,2}$|(^0|\d{4})\.\d|,\d{3}[.,]\d/.test(text));
  if (comma !== point) return comma ? 'comma' : 'point';
  if (comma) return undefined;
  if (separator === ',') return 'point';
  // Databases write semicolons too, and 5 as 5.000, but then they write no quantity as plain 5.
  return separator === ';' && texts.some(text => /^\d+$/.test(text)) ? 'comma' : undefined;
}

function unsignedNumberOf(text: string): number {
  const [, whole = '', mark = '', fraction = '', exponent = ''] = NUMBER.exec(text) ?? [];
  const isLastGroup = mark !== '' && whole.includes(mark);
  const integer = isLastGroup ? whole + mark + fraction : whole;
  const value = Number(`${integer.replace(/\D/g, '')}.${isLastGroup ? '' : fraction}${exponent}`);
  return INTEGER.test(integer) ? value : NaN;
}

export interface NumberStyle {
  chosen: DecimalMark;
  shown: DecimalMark;
  /** Whether the file writes whole numbers with three decimals. */
  hasThreeDecimals: boolean;
  /** Says what was assumed, if any quantity depends on it. */
  notice?: string;
}

export function numberStyleOf(
  quantities: Cell[],
  separator: string | null,
  chosen: DecimalMark,
): NumberStyle {
  const texts = quantities.filter(cell => typeof cell === 'string');
  const hasThreeDecimals = texts.some(text => THREE_DECIMALS.test(text));
  const style = { chosen, shown: decimalMarkOf(texts, separator), hasThreeDecimals };
  const example = texts.find(text => AMBIGUOUS.test(text));
  const value = example && !chosen && readNumber(example, style).value;
  if (!value) return style;
  return {
    ...style,
    notice: `“${example}” was read as ${value}. If that is wrong, choose the decimal mark.`,
  };
}

function readNumber(cell: string, style: NumberStyle): Reading<number> {
  const { chosen, shown, hasThreeDecimals } = style;
  if (PLAIN.test(cell)) return { value: Number(cell) };
  // Accounting programs write -5 as (5) or 5-.
  const signFirst = cell.normalize('NFKC').replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
  const [, sign, text = ''] = /^'?([+−-]?)(.*)$/s.exec(signFirst) ?? [];
  const signed = (value: number): Reading<number> => ({
    value: sign && sign !== '+' ? 0 - value : value,
  });
  if (!AMBIGUOUS.test(text)) {
    return signed(text.length > MAX_NUMBER_LENGTH ? NaN : unsignedNumberOf(text));
  }
  const mark = markOf(text.charAt(text.length - 4));
  const thousands = Number(text.replace(/\D/, ''));
  if (chosen) return signed(chosen === mark ? thousands / 1000 : thousands);
  // A stray 2.5 is too little proof that 1.000 means one, but a 0.000 is enough.
  if (shown === mark && hasThreeDecimals) return signed(thousands / 1000);
  if (shown && shown !== mark) return signed(thousands);
  return {
    problem: `“${text}” could be ${thousands} or ${thousands / 1000}. Choose the decimal mark, or write it without the ${mark}.`,
    question: 'decimal',
  };
}

function flawOf(value: number, isSigned: boolean): string | undefined {
  if (Number.isNaN(value)) return 'is not a number';
  if (value < 0 && !isSigned) return 'is below zero, and stock cannot be';
  if (Math.abs(value) > MAX_QUANTITY)
    return `is above the limit of ${formatQuantity(MAX_QUANTITY)}`;
  return Number.isInteger(value) ? undefined : 'is not a whole number';
}

/** A number that cannot be a quantity still comes as `units`, since a spreadsheet would sum it. */
export function readQuantity(
  cell: Cell,
  style: NumberStyle,
  isSigned = false,
): Reading<number> & { units?: number } {
  // A formula's result can be a hair off a whole number, beyond the 15 digits that Excel shows.
  const reading: Reading<number> =
    typeof cell === 'number'
      ? { value: Number(cell.toPrecision(15)) }
      : (errorIn(cell) ?? readNumber(cell, style));
  const { value } = reading;
  if (value === undefined) return reading;
  const flaw = flawOf(value, isSigned);
  if (!flaw) return { value };
  return { problem: `${quote(cell)} ${flaw}.`, units: Number.isFinite(value) ? value : 0 };
}
