import type { Clock } from './ports';

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

/**
 * The offset from the device's clock to the server's, moved only as far as an answer proves it
 * wrong: the server read its clock at some moment between the request and the answer.
 */
export function correctedOffsetMs(
  offsetMs: number,
  { sentAtMs, serverMs, receivedAtMs }: ClockReading,
): number {
  return Math.min(Math.max(offsetMs, serverMs - receivedAtMs), serverMs - sentAtMs);
}

export interface ClockReading {
  sentAtMs: number;
  serverMs: number;
  receivedAtMs: number;
}
