const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text without case or accents, for searching and sorting. */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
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

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

export function hasEveryWord(folded: string, words: readonly string[]): boolean {
  for (const word of words) if (!folded.includes(word)) return false;
  return true;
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
