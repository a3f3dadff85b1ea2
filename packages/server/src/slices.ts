import { setImmediate } from 'node:timers/promises';

// A write on PostgreSQL waits for a turn at each of its queries, so the least is short.
const TURN_MS = { least: 0.5, most: 12 };
const TURN_PER_PAUSE = 3;
const STEPS_BETWEEN_CLOCK_READS = 256;
const SORT_RUN = 2048;

let turnEndsAt = 0;

/**
 * Lets waiting requests run, if this work has had its turn. The next turn is a few times as long as
 * they took, within limits, so that a stream of writes cannot starve a report.
 */
export async function giveWay(): Promise<void> {
  const pausedAt = performance.now();
  if (pausedAt < turnEndsAt) return;
  await setImmediate();
  const now = performance.now();
  turnEndsAt =
    now + Math.min(Math.max((now - pausedAt) * TURN_PER_PAUSE, TURN_MS.least), TURN_MS.most);
}

export async function countInSlices(count: number, step: (index: number) => void): Promise<void> {
  for (let start = 0; start < count; start += STEPS_BETWEEN_CLOCK_READS) {
    const end = Math.min(start + STEPS_BETWEEN_CLOCK_READS, count);
    for (let index = start; index < end; index++) step(index);
    await giveWay();
  }
}

export function eachInSlices<T>(
  values: readonly T[],
  visit: (value: T, index: number) => void,
): Promise<void> {
  return countInSlices(values.length, index => visit(values[index]!, index));
}

/** A stable merge sort, since the built-in one cannot give way. */
export async function sortInSlices<T>(values: T[], compare: (a: T, b: T) => number): Promise<T[]> {
  let from = values.slice();
  let to = values.slice();
  for (let start = 0; start < values.length; start += SORT_RUN) {
    const run = values.slice(start, start + SORT_RUN).sort(compare);
    run.forEach((value, at) => (from[start + at] = value));
    await giveWay();
  }
  for (let width = SORT_RUN; width < values.length; width *= 2) {
    for (let start = 0; start < values.length; start += 2 * width) {
      const middle = Math.min(start + width, values.length);
      const end = Math.min(middle + width, values.length);
      let [left, right] = [start, middle];
      await countInSlices(end - start, at => {
        const takeLeft =
          right === end || (left < middle && compare(from[left]!, from[right]!) <= 0);
        to[start + at] = from[takeLeft ? left++ : right++]!;
      });
    }
    [from, to] = [to, from];
  }
  return from;
}

export const ascending = <T extends string | number>(a: T, b: T): number =>
  a < b ? -1 : Number(a > b);
