import { CLOCK_TOLERANCE_MS, type ServerClockReport, toIso } from '@mbi/domain';

const SETBACKS_KEPT = 10;

/** The system's clock, watched against a monotonic one so that devices can be told when it jumps. */
export class WatchedClock {
  /** By the clock as it is now, so it moves with each jump. */
  private startedAtMs: number;
  private setbacks: ServerClockReport['setbacks'] = [];

  constructor(
    private readonly systemMs: () => number,
    private readonly uptimeMs: () => number,
  ) {
    this.startedAtMs = systemMs() - uptimeMs();
  }

  readonly now = (): number => {
    const nowMs = this.systemMs();
    const byMs = Math.round(this.startedAtMs - (nowMs - this.uptimeMs()));
    if (Math.abs(byMs) > CLOCK_TOLERANCE_MS) this.startedAtMs -= byMs;
    // A jump forward may only be the machine's sleep. A clock that is wrong for a while also goes
    // back once, at the start or at the end.
    if (byMs > CLOCK_TOLERANCE_MS) {
      this.setbacks = [...this.setbacks, { at: toIso(nowMs), byMs }].slice(-SETBACKS_KEPT);
    }
    return nowMs;
  };

  /** As of the last call of `now`. */
  get report(): ServerClockReport {
    return { startedAt: toIso(this.startedAtMs), setbacks: this.setbacks };
  }
}
