import { setImmediate } from 'node:timers/promises';

const STEPS_PER_TURN = 250;

/** Awaited at each step of a long loop, it lets other requests run every few milliseconds. */
export function pace(step: number): Promise<void> | undefined {
  return step % STEPS_PER_TURN === 0 ? setImmediate() : undefined;
}
