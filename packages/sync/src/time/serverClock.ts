import type { ClockReading } from '@mbi/client';
import { toIso } from '@mbi/domain';

import type { Clock } from '../ports';
import { type ClockSample, localMsOf, type Moment, redate } from './moment';

/** The device's clock and its uptime may part by this much before that counts as a sleep or jump. */
const JITTER_MS = 1_000;
/** A device in contact pulls every minute, so a longer silence is a break. */
const CONTACT_LIFE_MS = 120_000;
const STORED_CONTACT_LAG_MS = 60_000;

/** What outlasts the app's process. The server's time is the device's, plus skew, plus offset. */
export interface ClockState {
  /** Makes up for the jumps back that the device has seen its own clock make. */
  clockSkewMs: number;
  /** What the server's answers have added. */
  clockOffsetMs: number;
  /** The sum of all errors found. It shows a correction that a later one has cancelled. */
  clockMovedMs: number;
  /** The server's time at its last answer. */
  lastContactMs: number;
}

export const UNSET_CLOCK: ClockState = {
  clockSkewMs: 0,
  clockOffsetMs: 0,
  clockMovedMs: 0,
  lastContactMs: 0,
};

/** An unbroken run of answers from the server. Only its identity matters. */
export type Contact = object;

/** The server's time, as well as this device knows it. */
export class ServerClock {
  private state: ClockState;
  private stored: ClockState;
  private readonly startUptimeMs: number;
  /** The device's clock less the uptime. It changes when the device sleeps or its clock jumps. */
  private gapMs: number;
  private disturbedAtMs = -Infinity;
  private lastMomentMs = -Infinity;
  /** Undefined until the server has answered this process. */
  private contactUptimeMs: number | undefined;
  private unbroken: Contact | null = null;

  constructor(
    private readonly clock: Clock,
    { clockSkewMs, clockOffsetMs, clockMovedMs, lastContactMs }: ClockState,
    private readonly store: (state: ClockState) => Promise<void>,
  ) {
    this.state = this.stored = { clockSkewMs, clockOffsetMs, clockMovedMs, lastContactMs };
    this.startUptimeMs = clock.uptimeMs();
    this.gapMs = clock.now();
    this.notBefore([{ at: toIso(lastContactMs) }]);
  }

  /** Null after a failure, a silence, a sleep or a jump of the clock, until the next answer. */
  get contact(): Contact | null {
    this.localMs();
    if (this.uptimeMs() - (this.contactUptimeMs ?? 0) > CONTACT_LIFE_MS) this.breakContact();
    return this.unbroken;
  }

  breakContact(): void {
    this.unbroken = null;
  }

  /** The device's clock with its jumps back taken out. A jump forward looks just like a sleep. */
  readonly localMs = (): number => {
    const deviceMs = this.clock.now();
    const jumpMs = deviceMs - this.uptimeMs() - this.gapMs;
    if (Math.abs(jumpMs) > JITTER_MS) {
      this.gapMs += jumpMs;
      if (jumpMs < 0) this.update({ clockSkewMs: this.state.clockSkewMs - jumpMs });
      this.disturbedAtMs = deviceMs + this.state.clockSkewMs;
      this.breakContact();
    }
    return deviceMs + this.state.clockSkewMs;
  };

  /** The earlier of the two clocks, so that neither one's jump forward makes anything expire. */
  cautiousNowMs(): number {
    return Math.min(this.clock.now(), this.localMs() + this.state.clockOffsetMs);
  }

  /** The server's time at its last answer, or 0. */
  get lastContactMs(): number {
    return this.state.lastContactMs;
  }

  /** The sum of all the errors found so far. */
  get movedMs(): number {
    return this.state.clockMovedMs;
  }

  /** Now, and later than every moment given before. */
  moment(): Moment {
    this.lastMomentMs = Math.max(this.localMs(), this.lastMomentMs + 1);
    const at = toIso(this.lastMomentMs + this.state.clockOffsetMs);
    return this.contact ? { at } : { at, unchecked: this.sample() };
  }

  /** Takes in stored moments, which show a clock that went back while the app was closed. */
  notBefore(moments: readonly Moment[]): void {
    if (this.contactUptimeMs !== undefined) return;
    const { clockSkewMs, clockOffsetMs, clockMovedMs } = this.state;
    const localOf = (moment: Moment): number =>
      localMsOf(moment) - (moment.unchecked ? 0 : clockOffsetMs);
    const floorMs = moments.reduce((max, moment) => Math.max(max, localOf(moment)), -Infinity);
    this.lastMomentMs = Math.max(this.lastMomentMs, floorMs);
    const behindMs = floorMs - this.localMs();
    if (behindMs <= JITTER_MS) return;
    this.update({ clockSkewMs: clockSkewMs + behindMs, clockMovedMs: clockMovedMs + behindMs });
  }

  /** Moves the offset only as far as the answer proves it wrong. */
  correct({ sentAtMs, serverMs, receivedAtMs }: ClockReading): void {
    // A request that spans a sleep or a jump says little about the time.
    if (sentAtMs < this.disturbedAtMs) return;
    const { clockOffsetMs: before, clockMovedMs } = this.state;
    const clockOffsetMs = Math.min(Math.max(before, serverMs - receivedAtMs), serverMs - sentAtMs);
    const movedMs = Math.abs(clockOffsetMs - before);
    // If the server's own clock has jumped, it may have been restarted or replaced.
    this.unbroken = (movedMs <= JITTER_MS && this.contact) || {};
    this.contactUptimeMs = this.uptimeMs();
    this.lastMomentMs = Math.max(this.lastMomentMs, receivedAtMs);
    this.update({
      clockOffsetMs,
      clockMovedMs: clockMovedMs + (movedMs > JITTER_MS ? movedMs : 0),
      lastContactMs: serverMs,
    });
  }

  /** For unchecked moments, while in contact. */
  redate(moments: readonly Moment[]): Map<Moment, Moment> {
    return redate(moments, { nowMs: this.localMs() + this.state.clockOffsetMs, ...this.sample() });
  }

  private uptimeMs(): number {
    return Math.round(this.clock.uptimeMs() - this.startUptimeMs);
  }

  private sample(): ClockSample {
    const { clockOffsetMs: offsetMs, clockSkewMs: skewMs, clockMovedMs: movedMs } = this.state;
    const uptimeMs = this.uptimeMs();
    const earliestMs = this.state.lastContactMs + uptimeMs - (this.contactUptimeMs ?? 0);
    return { offsetMs, skewMs, movedMs, uptimeMs, earliestMs };
  }

  private update(changes: Partial<ClockState>): void {
    const state = (this.state = { ...this.state, ...changes });
    const { stored } = this;
    const isStale =
      state.clockSkewMs !== stored.clockSkewMs ||
      Math.abs(state.clockOffsetMs - stored.clockOffsetMs) > JITTER_MS ||
      Math.abs(state.lastContactMs - stored.lastContactMs) > STORED_CONTACT_LAG_MS;
    if (!isStale) return;
    this.stored = state;
    // If the write fails, the next answer makes it again.
    this.store(state).catch(() => (this.stored = stored));
  }
}
