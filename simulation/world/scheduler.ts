import type { Cancel } from '@mbi/sync';

const START_MS = Date.UTC(2030, 0, 7, 9);
const WAIT_LIMIT_MS = 15 * 60_000;

const afterPromises = (): Promise<void> => new Promise(resolve => setImmediate(resolve));

interface Event {
  dueMs: number;
  task(): unknown;
}

/** Fake time. Events run one at a time, and all that one sets off has finished before the next. */
export class Scheduler {
  private elapsedMs = 0;
  private skippedMs = 0;
  private readonly events: Event[] = [];

  readonly now = (): number => START_MS + this.elapsedMs + this.skippedMs;

  /** As a device's monotonic clock, which stands still in sleep. */
  readonly uptimeMs = (): number => this.elapsedMs;

  /** Moves the date without firing timers, as when every device sleeps. */
  skip(durationMs: number): void {
    this.skippedMs += durationMs;
  }

  after(delayMs: number, task: () => unknown): Cancel {
    const event = { dueMs: this.elapsedMs + delayMs, task };
    const place = this.events.findLastIndex(({ dueMs }) => dueMs <= event.dueMs) + 1;
    this.events.splice(place, 0, event);
    return () => {
      const index = this.events.indexOf(event);
      if (index >= 0) this.events.splice(index, 1);
    };
  }

  async runFor(durationMs: number): Promise<void> {
    let isOver = false;
    this.after(durationMs, () => (isOver = true));
    await this.runUntil(() => isOver, 'time passes', durationMs);
  }

  async runUntil(isDone: () => boolean, goal: string, limitMs = WAIT_LIMIT_MS): Promise<void> {
    const deadlineMs = this.elapsedMs + limitMs;
    await afterPromises();
    while (!isDone()) {
      const event = this.events.shift();
      if (!event || event.dueMs > deadlineMs) throw new Error(`Gave up waiting until ${goal}`);
      this.elapsedMs = event.dueMs;
      await event.task();
      await afterPromises();
    }
  }

  /** Lets time pass until the promise has settled. */
  async finish<T>(promise: Promise<T>): Promise<T> {
    let isSettled = false;
    const settle = (): boolean => (isSettled = true);
    promise.then(settle, settle);
    await this.runUntil(() => isSettled, 'a call to the device returns');
    return promise;
  }
}
