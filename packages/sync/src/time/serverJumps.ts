import { laterOf, type SyncCheck, toIso } from '@mbi/domain';

import { DRIFT_MS, type TimeSpan } from './moment';

const SETBACKS_KEPT = 20;

/** The server's clock has, or may have, jumped. Times up to `until` may be out by `byMs`. */
export interface ServerJump {
  byMs: number;
  until: string;
}

export const spanOfJump = (at: string, { byMs }: ServerJump): TimeSpan => ({
  from: toIso(Date.parse(at) - byMs),
  to: toIso(Date.parse(at) + byMs),
  isByServer: true,
});

/** What the last check said of the server's clock. */
export interface ServerClockRecord {
  startedAt: string;
  /** Those that this device has dealt with, by their times. */
  setbacks: readonly string[];
  /** The device's own sum of corrections by then. */
  movedMs: number;
  /** Found by a check, and kept until a pull has brought all that it bears on. */
  jump?: ServerJump;
}

/**
 * A server reports the jumps back that it sees, but forgets them at a restart, and sees none while
 * it is stopped. So if its clock and this device's have parted since, that may be its doing too.
 */
export function recordAfter(
  known: ServerClockRecord | null,
  { clock: { startedAt, setbacks }, serverTime }: SyncCheck,
  movedMs: number,
): ServerClockRecord {
  const unseen = setbacks.filter(({ at }) => !known?.setbacks.includes(at));
  if (known?.startedAt === startedAt && known.movedMs === movedMs && unseen.length === 0)
    return known;
  const partedMs = known && known.startedAt !== startedAt ? movedMs - known.movedMs : 0;
  const found = partedMs >= DRIFT_MS ? [...unseen, { at: serverTime, byMs: partedMs }] : unseen;
  const jump = found.reduce<ServerJump | undefined>(
    (held, { at, byMs }) => ({
      byMs: byMs + (held?.byMs ?? 0),
      until: laterOf(toIso(Date.parse(at) + byMs), held?.until ?? ''),
    }),
    known?.jump,
  );
  const times = [...(known?.setbacks ?? []), ...unseen.map(({ at }) => at)];
  return { startedAt, setbacks: times.slice(-SETBACKS_KEPT), movedMs, jump };
}
