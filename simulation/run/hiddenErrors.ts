import type { ClockReading, Phone } from '../world/phone';

/** A true clock may drift this far between two contacts. */
const DRIFT_MS = 60_000;
const JITTER_MS = 1_000;

/** Less time passed on the clock than certainly did. */
function showsJumpBack(earlier: ClockReading, later: ClockReading): boolean {
  const shownMs = later.atMs + later.errorMs - (earlier.atMs + earlier.errorMs);
  const certainMs = later.app === earlier.app ? later.uptimeMs - earlier.uptimeMs : 0;
  return shownMs < certainMs - JITTER_MS;
}

/**
 * Whether the phone's clock was wrong at that time, and yet a true clock could have shown all that
 * the app saw of it, from the contact with the server before to the one after.
 */
export function wasErrorHidden({ clockReadings, link }: Phone, atMs: number): boolean {
  const fromMs = link.timeChecks.findLast(({ heardAtMs }) => heardAtMs <= atMs)?.sentAtMs ?? 0;
  const toMs = link.timeChecks.find(({ sentAtMs }) => sentAtMs >= atMs)?.heardAtMs ?? Infinity;
  const readings = clockReadings.filter(each => each.atMs >= fromMs && each.atMs <= toMs);
  const [first, last] = [readings[0], readings.at(-1)];
  const then = readings.find(each => each.atMs >= atMs);
  return Boolean(
    first &&
    last &&
    then?.errorMs !== first.errorMs &&
    Math.abs(last.errorMs - first.errorMs) < DRIFT_MS &&
    !readings.slice(1).some((later, index) => showsJumpBack(readings[index]!, later)),
  );
}
