import type { KeyValueStorage } from '@mbi/sync';

/** Android can write a row of over 2 MB, but never read it. A UTF-16 unit takes 3 bytes at most. */
const PART_LENGTH = 600_000;

const restOf = (key: string): string => `${key}#`;
const wholeOf = (key: string): string => key.replace(/#+$/, '');
const isFull = (part: string | null): boolean => part !== null && part.length >= PART_LENGTH;

function partsOf([key, value]: [string, string]): [string, string][] {
  if (!isFull(value)) return [[key, value]];
  // Half of a surrogate pair cannot be stored.
  const end = PART_LENGTH + (value.codePointAt(PART_LENGTH - 1)! > 0xffff ? 1 : 0);
  return [[key, value.slice(0, end)], ...partsOf([restOf(key), value.slice(end)])];
}

/** Stores a long value in parts: a full part under "key" goes on under "key#". */
export function withLongValues(storage: KeyValueStorage): KeyValueStorage {
  async function getMany(keys: string[]): Promise<Record<string, string | null>> {
    const values = await storage.getMany(keys);
    const longKeys = keys.filter(key => isFull(values[key] ?? null));
    const rests = longKeys.length > 0 ? await getMany(longKeys.map(restOf)) : {};
    for (const key of longKeys) values[key] += rests[restOf(key)] ?? '';
    return values;
  }

  return {
    getMany,
    getAllKeys: async () => (await storage.getAllKeys()).filter(key => !key.endsWith('#')),
    setMany: entries =>
      storage.setMany(Object.fromEntries(Object.entries(entries).flatMap(partsOf))),
    async removeMany(keys) {
      const removed = new Set(keys);
      const stored = await storage.getAllKeys();
      await storage.removeMany(stored.filter(key => removed.has(wholeOf(key))));
    },
    clear: () => storage.clear(),
  };
}
