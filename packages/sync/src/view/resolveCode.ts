import {
  type Barcode,
  barcodesOf,
  type Books,
  findBarcode,
  INVALID_BARCODE,
  isLink,
  type Item,
  type Label,
  readBarcode,
  readLabel,
  skuKeyOf,
  withoutScannerPrefix,
  type Zone,
} from '@mbi/domain';

/** What a scanned or typed text stands for. Archived items and zones are found too. */
export type ResolvedCode =
  | { kind: 'item'; item: Item; units: number }
  | { kind: 'zone'; zone: Zone }
  | { kind: 'unknown'; barcode: Barcode }
  | { kind: 'refused'; reason: string; hint: string };

function resolveLabel(books: Books, { kind, id }: Label): ResolvedCode {
  const record = books[kind](id);
  if (!record) {
    const hint = `Its ${kind} is in another company, or has not synced to this device yet.`;
    return { kind: 'refused', reason: 'This label is not in this company', hint };
  }
  if (record.deletedAt) {
    const hint = `The ${kind} ${record.name} was deleted.`;
    return { kind: 'refused', reason: 'This label is out of use', hint };
  }
  return 'branchId' in record
    ? { kind: 'zone', zone: record }
    : { kind: 'item', item: record, units: 1 };
}

/** Scanners differ in the zeros that they put before a code, and so do the SKUs that people enter. */
function formsOf({ key, digits }: Barcode): string[] {
  const padded = [14, 13, 12].filter(length => /^0*$/.test(key.slice(0, -length)));
  return [digits, ...padded.map(length => key.slice(-length))];
}

export function resolveCode(books: Books, text: string): ResolvedCode {
  const label = readLabel(text);
  if (label) return resolveLabel(books, label);

  const reading = readBarcode(text);
  const holder = reading.valid && books.itemByBarcode(reading.key);
  if (holder) {
    const { units } = findBarcode(barcodesOf(holder), reading.key)!;
    return { kind: 'item', item: holder, units };
  }

  const skus = [
    text.trim(),
    withoutScannerPrefix(text),
    ...(reading.valid ? formsOf(reading) : []),
  ];
  for (const sku of new Set(skus)) {
    const item = books.itemBySku(skuKeyOf(sku.normalize()));
    if (item) return { kind: 'item', item, units: 1 };
  }
  if (reading.valid) return { kind: 'unknown', barcode: reading };
  if (isLink(text)) {
    const hint = 'This QR code holds some other link. Scan the barcode instead.';
    return { kind: 'refused', reason: 'Not a shelf’s or an item’s label', hint };
  }
  const skuHint = /\p{L}/u.test(withoutScannerPrefix(text)) ? 'No item has this SKU. ' : '';
  return { kind: 'refused', reason: INVALID_BARCODE, hint: skuHint + reading.cause };
}
