export type SortKey = string | number | null | undefined;

/** A stable sort, in which what has no key comes last either way. */
export function sortedBy<T>(
  values: readonly T[],
  keyOf: (value: T) => SortKey,
  order: 'asc' | 'desc' = 'asc',
): T[] {
  const keys = values.map(value => keyOf(value) ?? null);
  const sign = order === 'asc' ? 1 : -1;
  const compare = (a: SortKey, b: SortKey): number => {
    if (a === b) return 0;
    if (a === null || b === null) return a === null ? 1 : -1;
    return a! < b! ? -sign : sign;
  };
  return Array.from(keys.keys())
    .sort((a, b) => compare(keys[a], keys[b]))
    .map(index => values[index]!);
}
