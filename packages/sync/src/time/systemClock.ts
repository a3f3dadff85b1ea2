import type { Clock } from '../ports';

// React Native has this global too, but its types leave it out.
declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => Date.now(),
  uptimeMs: () => performance.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
