const BEYOND_ASCII = /[^ -~]/;
// Accents, Hebrew's vowel points, and Arabic's vowels, hamza and lengthening stroke.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\u0640]/g;
// Letters that people type in another form, and that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  '⁄': '/',
  '’': "'",
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Arabic, Persian and full-width digits. Each run starts at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Text with the digits of other keyboards as 0 to 9. */
export function withPlainDigits(text: string): string {
  return text.replace(OTHER_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/** Text without case or accents, for searching and sorting. */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return withPlainDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter);
}

/**
 * A key whose plain string order is the natural order of folded text: "2" before "10".
 * Keys sort a large catalogue without calling Intl, which Hermes hands to the platform per pair.
 */
export function naturalKey(folded: string): string {
  return folded.replace(
    /0*(\d+)/g,
    (_, digits: string) => `${String(digits.length).padStart(3, '0')}${digits}`,
  );
}

export function sortNaturally<T>(values: Iterable<T>, textOf: (value: T) => string): T[] {
  return Array.from(values, value => ({ value, key: naturalKey(fold(textOf(value))) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ value }) => value);
}

export function skuKeyOf(sku: string): string {
  return sku.toLowerCase();
}

export interface Place {
  name: string;
  aisle: string | null;
  shelf: string | null;
}

/** Two zones of one branch are the same place when their keys are equal. */
export function placeKeyOf({ name, aisle, shelf }: Place): string {
  return `${name}\t${aisle ?? ''}\t${shelf ?? ''}`.toLowerCase();
}

function withNoun(noun: string, value: string | null): string | null {
  if (!value) return null;
  return value.toLowerCase().startsWith(noun.toLowerCase()) ? value : `${noun} ${value}`;
}

export const aisleLabel = (aisle: string | null): string | null => withNoun('Aisle', aisle);
export const shelfLabel = (shelf: string | null): string | null => withNoun('Shelf', shelf);

/** "A › Aisle 3 › Shelf 2", after the branch's name when one is given. */
export function placeLabel({ name, aisle, shelf }: Place, branchName?: string): string {
  return [branchName, name, aisleLabel(aisle), shelfLabel(shelf)].filter(Boolean).join(' › ');
}

const withoutNoun = (noun: RegExp, value: string | null): string | undefined =>
  value?.replace(noun, '') || undefined;

/** "Racking 4·3", or "Racking, aisle 4" with no shelf. */
export function shortPlace(place: Place): string {
  const aisle = withoutNoun(/^aisle\s*/i, place.aisle);
  const shelf = withoutNoun(/^shelf\s*/i, place.shelf);
  if (aisle && shelf) return `${place.name} ${aisle}·${shelf}`;
  if (aisle) return `${place.name}, aisle ${aisle}`;
  return shelf ? `${place.name}, shelf ${shelf}` : place.name;
}
