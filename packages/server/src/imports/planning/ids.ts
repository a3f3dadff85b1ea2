import { randomUUID } from 'node:crypto';

const COUNTER_DIGITS = 12;
const prefix = randomUUID().slice(0, -COUNTER_DIGITS);
let counter = 0;

/** UUIDs that rise. Random ones would make each commit rewrite pages all over every index. */
export function nextId(): string {
  return prefix + (++counter).toString(16).padStart(COUNTER_DIGITS, '0');
}
