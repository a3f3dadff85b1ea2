import { hash } from 'node:crypto';

export const hashOf = (data: string | Uint8Array): string => hash('sha256', data);

/**
 * A UUID that the same facts always give. Ids sort by `order`, which must be below 2^48: random
 * ones would make each commit rewrite pages all over every index.
 */
export function idOf(order: number, ...facts: unknown[]): string {
  const start = order.toString(16).padStart(12, '0');
  const rest = hashOf(facts.join('\n'));
  return `${start.slice(0, 8)}-${start.slice(8)}-8${rest.slice(0, 3)}-8${rest.slice(3, 6)}-${rest.slice(6, 18)}`;
}

/** In SQL, matches the ids that `idOf` makes. No device makes a UUID of version 8. */
export const IMPORTED_ID = '________-____-8___-8%';

export const orderOf = (id: string): number => parseInt(id.replace('-', '').slice(0, 12), 16);

/** The ids of one line of one company's file. `seed` is a hash of both. */
export function lineIdOf(seed: string, line: number, ...facts: unknown[]): string {
  return idOf(parseInt(seed.slice(0, 6), 16) * 2 ** 24 + line, seed, ...facts);
}
