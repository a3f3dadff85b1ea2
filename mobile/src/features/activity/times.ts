// Building a format costs far more than using one.
const CLOCK = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const DAY = new Intl.DateTimeFormat(undefined, { dateStyle: 'full' });
const MOMENT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const clockTime = (time: string): string => CLOCK.format(new Date(time));
export const dateAndTime = (time: string): string => MOMENT.format(new Date(time));

function dayLabel(time: string): string {
  const date = new Date(time);
  const day = new Date();
  if (date.toDateString() === day.toDateString()) return 'Today';
  day.setDate(day.getDate() - 1);
  return date.toDateString() === day.toDateString() ? 'Yesterday' : DAY.format(date);
}

/** Neighbours of the same local day. A change made offline is logged later, so a day may recur. */
export function runsByDay<T extends { at: string }>(
  entries: readonly T[],
): { label: string; entries: T[] }[] {
  const runs: { day: string; label: string; entries: T[] }[] = [];
  for (const entry of entries) {
    const day = new Date(entry.at).toDateString();
    const run = runs.at(-1);
    if (run?.day === day) run.entries.push(entry);
    else runs.push({ day, label: dayLabel(entry.at), entries: [entry] });
  }
  return runs;
}
