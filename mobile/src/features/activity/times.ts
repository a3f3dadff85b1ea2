import { useEffect, useState } from 'react';

import { watchForeground } from '@/platform/foreground';
import { whenIdle } from '@/platform/idle';

/** Building a format costs far more than using one, so it is built once, in a quiet moment. */
function formatter(options: Intl.DateTimeFormatOptions): (time: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  const built = (): Intl.DateTimeFormat => (format ??= new Intl.DateTimeFormat(undefined, options));
  whenIdle?.(built);
  return time => built().format(new Date(time));
}

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export const clockTime = formatter(CLOCK);
export const dateAndTime = formatter({ ...DATE, ...CLOCK });
const weekdayAndDate = formatter({ weekday: 'long', ...DATE });

export const midnightBefore = (time: string | number): number =>
  new Date(time).setHours(0, 0, 0, 0);

const DAY_CHECK_MS = 30_000;

/** The last midnight, kept current. */
export function useToday(): number {
  const [today, setToday] = useState(() => midnightBefore(Date.now()));
  useEffect(() => {
    const check = (): void => setToday(midnightBefore(Date.now()));
    const timer = setInterval(check, DAY_CHECK_MS);
    const stopWatching = watchForeground(check);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
  return today;
}

function dayLabel(time: string, today: number): string {
  const day = midnightBefore(time);
  if (day === today) return 'Today';
  return day === midnightBefore(today - 1) ? 'Yesterday' : weekdayAndDate(time);
}

/** Groups consecutive entries by local day. An offline change is logged later, so a day may recur. */
export function groupByDay<T extends { at: string }>(
  entries: readonly T[],
  today: number,
): { label: string; entries: T[] }[] {
  const runs: { day: number; label: string; entries: T[] }[] = [];
  for (const entry of entries) {
    const day = midnightBefore(entry.at);
    const run = runs.at(-1);
    if (run?.day === day) run.entries.push(entry);
    else runs.push({ day, label: dayLabel(entry.at, today), entries: [entry] });
  }
  return runs;
}
