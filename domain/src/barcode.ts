import { withPlainDigits } from './text';

/** The types that an item's main barcode can have. */
export const BARCODE_TYPES = ['ean13', 'upca', 'upce', 'ean8'] as const;
export type BarcodeType = (typeof BARCODE_TYPES)[number];

export const INVALID_BARCODE = 'Invalid barcode';

export interface Barcode {
  /** The digits as entered. */
  digits: string;
  /** A `gtin14` is a case's code, so it is only ever one of an item's further codes. */
  type: BarcodeType | 'gtin14';
  /** The 14 digits by which barcodes are compared. */
  key: string;
}

export type BarcodeReading = ({ valid: true } & Barcode) | { valid: false; cause: string };

/** A code of an item, with the units that one scan of it stands for. */
export interface ItemBarcode {
  barcode: string;
  units: number;
}

interface Coded {
  barcode: string | null;
  otherBarcodes: readonly ItemBarcode[];
}

export const BARCODE_KEY_LENGTH = 14;

const SEPARATORS = /[\s\u2010-\u2015-]/g;
// The AIM symbology identifier, such as ]E0. It comes in small letters while Caps Lock is on.
const SCANNER_PREFIX = /^\][a-z][\da-z]/i;

/** The text without the name of its format, which a hardware scanner may be set to put first. */
export function withoutScannerPrefix(text: string): string {
  return text.trim().replace(SCANNER_PREFIX, '');
}

export function checkDigitOf(dataDigits: string): number {
  let sum = 0;
  for (let fromRight = 0; fromRight < dataDigits.length; fromRight++) {
    sum += Number(dataDigits[dataDigits.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

export function hasRightCheckDigit(digits: string): boolean {
  return checkDigitOf(digits.slice(0, -1)) === Number(digits.slice(-1));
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

/** The digits alone decide, so that a typed code and a scanned one are always the same barcode. */
function isUpcE(digits: string): boolean {
  if (digits.length !== 8) return false;
  return digits[0] === '0' || (digits[0] === '1' && hasRightCheckDigit(expandUpcE(digits)));
}

/** For digits that are known to be valid, such as an item's. */
export function barcodeKeyOf(digits: string): string {
  return (isUpcE(digits) ? expandUpcE(digits) : digits).padStart(BARCODE_KEY_LENGTH, '0');
}

export function barcodeTypeOf(digits: string | null): BarcodeType | null {
  if (digits?.length === 13) return 'ean13';
  if (digits?.length === 12) return 'upca';
  if (digits?.length === 8) return isUpcE(digits) ? 'upce' : 'ean8';
  return null;
}

export function readBarcode(text: string): BarcodeReading {
  const typed = withPlainDigits(withoutScannerPrefix(text)).replace(SEPARATORS, '');
  if (!/^\d*$/.test(typed)) return { valid: false, cause: 'A barcode has digits only.' };
  // Fourteen digits that start with 0 are an ordinary code, padded.
  const digits = typed.replace(/^0(?=\d{13}$)/, '');
  const type = digits.length === BARCODE_KEY_LENGTH ? 'gtin14' : barcodeTypeOf(digits);
  if (!type) {
    const cause = `A barcode has 8, 12, 13 or 14 digits. This has ${digits.length}.`;
    return { valid: false, cause };
  }
  const key = barcodeKeyOf(digits);
  if (hasRightCheckDigit(key)) return { valid: true, digits, type, key };
  const cause = hasRightCheckDigit(digits)
    ? 'Eight digits that start with 0 are a UPC-E, and these are not one. A shop’s own code can be the item’s SKU.'
    : 'The last digit does not match the others. Check for a typing mistake.';
  return { valid: false, cause };
}

/**
 * A camera's read in the form printed on the pack, or null if it is not valid.
 * Some decoders report a UPC-A as an EAN-13 that starts with 0, and others as its 12 digits.
 */
export function readScannedBarcode(text: string): Barcode | null {
  const reading = readBarcode(text.replace(/^00?(?=\d{12}$)/, ''));
  return reading.valid ? { digits: reading.digits, type: reading.type, key: reading.key } : null;
}

/** All the codes of an item, the main one first. */
export function barcodesOf({ barcode, otherBarcodes }: Coded): readonly ItemBarcode[] {
  return barcode ? [{ barcode, units: 1 }].concat(otherBarcodes) : otherBarcodes;
}

export function barcodeKeysOf(item: Coded): string[] {
  return barcodesOf(item).map(({ barcode }) => barcodeKeyOf(barcode));
}

export function findBarcode(codes: readonly ItemBarcode[], key: string): ItemBarcode | undefined {
  return codes.find(({ barcode }) => barcodeKeyOf(barcode) === key);
}
