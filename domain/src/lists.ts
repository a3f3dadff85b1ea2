export function sumOf<T>(values: Iterable<T>, numberOf: (value: T) => number): number {
  let sum = 0;
  for (const value of values) sum += numberOf(value);
  return sum;
}

export function groupBy<T, Key>(values: Iterable<T>, keyOf: (value: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) {
    const key = keyOf(value);
    if (!groups.get(key)?.push(value)) groups.set(key, [value]);
  }
  return groups;
}
