import { barcodeKeyOf, barcodesOf, readBarcode, withoutScannerPrefix } from './barcode';
import type { Item } from './records';
import { fold, skuKeyOf } from './text';

// A record has a search text, and a search is only ever "contains" tests on it. So a device and
// both databases give the same result. The texts are stored: see docs/catalogue.md.

/** Spellings of one thing that was typed. A text that contains any of them has it. */
export type Spellings = readonly string[];

export interface Search {
  /** A match has every one. */
  words: readonly Spellings[];
  /** An exact match has this too: all that was typed, as a whole name, SKU or barcode. */
  whole: Spellings;
  /** SKUs may differ in punctuation alone, so the one that was typed comes before the others. */
  skuKey: string;
}

/** Before and after each name, SKU and barcode in a search text. */
export const SEARCH_FIELD_EDGE = '\t';
const PUNCTUATION = /(?!%)[\p{P}\p{Cf}`ʼ]/gu;
// Within a number, as in 1.5 or 1/2, a mark carries meaning.
const NUMBER_MARK = /\d[.,/]\d/;
const NUMBER_MARK_OR_PUNCTUATION = /(\d)([.,/])(?=\d)|(?!%)[\p{P}\p{Cf}`ʼ]/gu;
const UNTIDY = /[^a-z\d ]|^ | $| {2}/;

/** Folded text with `gap` in place of its punctuation. A percent sign stays. */
export function withoutPunctuation(folded: string, gap: '' | ' '): string {
  if (!UNTIDY.test(folded)) return folded;
  const plain = NUMBER_MARK.test(folded)
    ? folded.replace(NUMBER_MARK_OR_PUNCTUATION, (_, digit?: string, mark?: string) =>
        digit ? digit + (mark === '/' ? '/' : '.') : gap,
      )
    : folded.replace(PUNCTUATION, gap);
  return plain.replace(/\s+/g, ' ').trim();
}

const distinct = (texts: readonly string[]): string[] => [...new Set(texts)].filter(Boolean);

/** "coca-cola" is "cocacola" or "coca cola". */
const spellingsOf = (folded: string): string[] => [
  withoutPunctuation(folded, ''),
  withoutPunctuation(folded, ' '),
];

/**
 * The text in which searches look for a record that goes by these names and codes. A first sync
 * makes one for every item, which is why it keeps to plain loops.
 */
export function searchTextOf(names: readonly string[], codes: readonly string[] = []): string {
  const fields = [''];
  // So that 12345 finds 12.345. With no edge after them, they never make an exact match.
  let bareNumbers = '';
  for (const name of names) {
    const field = withoutPunctuation(fold(name), '');
    fields.push(field);
    if (!NUMBER_MARK.test(field)) continue;
    for (const word of field.split(' ')) {
      if (NUMBER_MARK.test(word)) bareNumbers += ` ${word.replace(/[./]/g, '')}`;
    }
  }
  return fields.concat(codes, bareNumbers).join(SEARCH_FIELD_EDGE);
}

export function itemSearchTextOf(
  item: Pick<Item, 'name' | 'sku' | 'barcode' | 'otherBarcodes'>,
): string {
  const codes: string[] = [];
  for (const { barcode } of barcodesOf(item)) {
    const key = barcodeKeyOf(barcode);
    codes.push(key);
    // Only a UPC-E is not the end of its key.
    if (!key.endsWith(barcode)) codes.push(barcode);
  }
  return searchTextOf(item.sku ? [item.name, item.sku] : [item.name], codes);
}

export function readSearch(query: string): Search {
  // No record holds a control character, and PostgreSQL refuses a query with U+0000.
  const typed = withoutScannerPrefix(query.replace(/\p{Cc}/gu, ' '));
  const folded = fold(typed);
  const barcode = readBarcode(typed);
  const wholes = distinct([
    ...spellingsOf(folded),
    withoutPunctuation(folded, '').replaceAll(' ', ''),
    barcode.valid ? barcode.key : '',
  ]);
  const words = barcode.valid ? [wholes] : folded.split(/\s+/).map(spellingsOf).map(distinct);
  return {
    words: words.filter(spellings => spellings.length > 0),
    whole: wholes.map(whole => SEARCH_FIELD_EDGE + whole + SEARCH_FIELD_EDGE),
    skuKey: skuKeyOf(typed),
  };
}

const has = (text: string, spellings: Spellings): boolean =>
  spellings.some(spelling => text.includes(spelling));

/** The values that have all that was typed as one of their names. */
export function exactAmong<T>(
  values: readonly T[],
  query: string,
  textOf: (value: T) => string,
): T[] {
  const { whole } = readSearch(query);
  return values.filter(value => has(textOf(value), whole));
}

/** The values that a query finds: exact matches first, and otherwise in their order. */
export function searchAmong<T>(
  values: readonly T[],
  query: string,
  textOf: (value: T) => string,
): T[] {
  const { words, whole } = readSearch(query);
  const [exact, others]: [T[], T[]] = [[], []];
  for (const value of values) {
    const text = textOf(value);
    if (words.every(word => has(text, word))) (has(text, whole) ? exact : others).push(value);
  }
  return exact.concat(others);
}
