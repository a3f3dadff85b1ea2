export const BARCODE_TYPES = ['ean13', 'upca', 'upce'] as const;
export type BarcodeType = (typeof BARCODE_TYPES)[number];

export const INVALID_BARCODE = 'Invalid barcode';

export interface Barcode {
  /** The digits as entered. */
  digits: string;
  type: BarcodeType;
  /** The 13 digits by which barcodes are compared. */
  key: string;
}

export type BarcodeReading = ({ valid: true } & Barcode) | { valid: false; cause: string };

const TYPE_BY_LENGTH: Partial<Record<number, BarcodeType>> = { 13: 'ean13', 12: 'upca', 8: 'upce' };
const SEPARATORS = /[\s\u2010-\u2015-]/g;

export function checkDigitOf(dataDigits: string): number {
  let sum = 0;
  for (let fromRight = 0; fromRight < dataDigits.length; fromRight++) {
    sum += Number(dataDigits[dataDigits.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

/** The sixth data digit says where the zeros of the UPC-A were left out. */
export function expandUpcE(upcE: string): string {
  const rule = upcE.charAt(6);
  const check = upcE.charAt(7);
  if (rule <= '2') return `${upcE.slice(0, 3)}${rule}0000${upcE.slice(3, 6)}${check}`;
  if (rule === '3') return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${check}`;
  if (rule === '4') return `${upcE.slice(0, 5)}00000${upcE.slice(5, 6)}${check}`;
  return `${upcE.slice(0, 6)}0000${rule}${check}`;
}

/** For digits that are known to be valid, such as an item's. */
export function barcodeKeyOf(digits: string): string {
  return (digits.length === 8 ? expandUpcE(digits) : digits).padStart(13, '0');
}

export function barcodeTypeOf(digits: string | null): BarcodeType | null {
  return TYPE_BY_LENGTH[digits?.length ?? 0] ?? null;
}

function hasRightCheckDigit(digits: string): boolean {
  return checkDigitOf(digits.slice(0, -1)) === Number(digits.slice(-1));
}

function causeOfRefusal(digits: string, type: BarcodeType): string {
  if (type === 'upce' && hasRightCheckDigit(digits)) {
    return 'This looks like an EAN-8 code. Only EAN-13, UPC-A and UPC-E are supported.';
  }
  if (type === 'upce' && digits.charAt(0) > '1') return 'An 8-digit UPC-E code starts with 0 or 1.';
  return 'The last digit does not match the others. Check for a typing mistake.';
}

export function readBarcode(text: string): BarcodeReading {
  const digits = text.replace(SEPARATORS, '');
  if (!/^\d*$/.test(digits)) return { valid: false, cause: 'A barcode has digits only.' };
  const type = barcodeTypeOf(digits);
  if (!type) {
    return { valid: false, cause: `A barcode has 8, 12 or 13 digits. This has ${digits.length}.` };
  }
  const key = barcodeKeyOf(digits);
  const hasKnownPrefix = type !== 'upce' || digits.charAt(0) <= '1';
  return hasKnownPrefix && hasRightCheckDigit(key)
    ? { valid: true, digits, type, key }
    : { valid: false, cause: causeOfRefusal(digits, type) };
}

/**
 * A camera's read in the form printed on the pack, or null if it is not valid.
 * Some decoders report a UPC-A as an EAN-13 that starts with 0, and others as its 12 digits.
 */
export function readScannedBarcode(text: string): Barcode | null {
  const reading = readBarcode(text.replace(/^0(?=\d{12}$)/, ''));
  return reading.valid ? { digits: reading.digits, type: reading.type, key: reading.key } : null;
}
