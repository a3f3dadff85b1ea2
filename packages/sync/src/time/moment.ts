import { earlierOf, laterOf, MAX_DURATION_MS, toIso } from '@mbi/domain';

/** A smaller correction of the clock is noise from the network. */
const NOISE_MS = 2_000;
/** A smaller correction is taken as drift, which puts no time out by more than the correction. */
export const DRIFT_MS = 60_000;

/** The state of the ServerClock at some moment. */
export interface ClockSample {
  offsetMs: number;
  skewMs: number;
  movedMs: number;
  uptimeMs: number;
  /** The last contact's time, plus the uptime since. The true time is never earlier. */
  earliestMs: number;
}

export interface TimeSpan {
  from: string;
  to: string;
  /** The server's clock jumped, which may also have swapped two changes of one device. */
  isByServer?: boolean;
}

/** How far a time can be trusted. With neither field, it is right. */
export interface Timing {
  /** It was dated out of contact with the server, and is not sent before `redate` has seen it. */
  unchecked?: ClockSample;
  /** The clock proved wrong, and all that is known is that it happened within this span. */
  doubt?: TimeSpan;
}

/** When the user did something. */
export interface Moment extends Timing {
  at: string;
  /** For several scans, of which `at` is the last: how long before that the first was made. */
  durationMs?: number;
}

export function spanOver(a: TimeSpan | undefined, b: TimeSpan | undefined): TimeSpan | undefined {
  return a && b
    ? { ...a, ...b, from: earlierOf(a.from, b.from), to: laterOf(a.to, b.to) }
    : (a ?? b);
}

const clamp = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** The likeliest true time of something dated `atMs`, and the span in which it must lie. */
function estimate(
  atMs: number,
  then: ClockSample,
  now: ClockSample & { nowMs: number },
): { atMs: number; span?: [number, number] } {
  const shiftMs = now.offsetMs - then.offsetMs;
  const errorMs = Math.max(Math.abs(shiftMs), Math.abs(now.movedMs - then.movedMs));
  if (errorMs < NOISE_MS) return { atMs };

  // Uptime stands still in sleep and restarts with the app, so it never overstates the time passed.
  const latestMs = now.nowMs - Math.max(0, now.uptimeMs - then.uptimeMs);
  // A lower bound beyond the upper one came from a server whose own clock was ahead.
  const isBoundSound = then.earliestMs <= latestMs + NOISE_MS;
  const earliestMs = Math.min(then.earliestMs + (isBoundSound ? 0 : shiftMs), latestMs);
  // The clock jumped either before this moment or after it. A jump back that was seen after it
  // explains a clock that is now behind.
  const jumpedAfter = now.skewMs > then.skewMs && shiftMs > 0;
  const candidates = jumpedAfter ? [atMs, atMs + shiftMs] : [atMs + shiftMs, atMs];
  const possible = candidates.find(ms => ms > earliestMs - NOISE_MS && ms < latestMs + NOISE_MS);
  const likelyMs = clamp(possible ?? atMs + shiftMs, earliestMs, latestMs);
  const radiusMs = errorMs < DRIFT_MS ? errorMs + NOISE_MS : Infinity;
  return {
    atMs: likelyMs,
    span: [Math.max(earliestMs, likelyMs - radiusMs), Math.min(latestMs, likelyMs + radiusMs)],
  };
}

/** The device's own time at an unchecked moment, which never goes back. */
export const localMsOf = ({ at, unchecked }: Moment): number =>
  Date.parse(at) - (unchecked?.offsetMs ?? 0);

/** The later of two moments, lasting since the earlier began. */
export function joinMoments<Other extends Moment | undefined>(
  one: Moment | undefined,
  other: Other,
): Moment | Other {
  if (!one || !other) return one ?? other;
  const timeOf = one.unchecked && other.unchecked ? localMsOf : ({ at }: Moment) => Date.parse(at);
  const later = timeOf(one) > timeOf(other) ? one : other;
  const startMs = Math.min(...[one, other].map(each => timeOf(each) - (each.durationMs ?? 0)));
  const durationMs = Math.min(Math.round(timeOf(later) - startMs), MAX_DURATION_MS) || undefined;
  return { ...later, durationMs, doubt: spanOver(one.doubt, other.doubt) };
}

/** Checked moments in place of unchecked ones, by the clock as a contact has just corrected it. */
export function redate(
  moments: readonly Moment[],
  now: ClockSample & { nowMs: number },
): Map<Moment, Moment> {
  const inOrder = moments
    .map(moment => ({ moment, localMs: localMsOf(moment) }))
    .sort((a, b) => a.localMs - b.localMs);
  const redated = new Map<Moment, Moment>();
  let previous = { localMs: -Infinity, atMs: -Infinity };
  for (const { moment, localMs } of inOrder) {
    const likely = estimate(Date.parse(moment.at), moment.unchecked!, now);
    const atMs = Math.round(
      Math.max(likely.atMs, previous.atMs + (localMs > previous.localMs ? 1 : 0)),
    );
    previous = { localMs, atMs };
    const doubt = likely.span && {
      from: toIso(likely.span[0]),
      to: toIso(Math.max(likely.span[1], atMs) + NOISE_MS),
    };
    redated.set(moment, {
      at: toIso(atMs),
      durationMs: moment.durationMs,
      doubt: spanOver(moment.doubt, doubt),
    });
  }
  return redated;
}
