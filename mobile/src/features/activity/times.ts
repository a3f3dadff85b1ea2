/** Building a format costs far more than using one, so it is built once, when first needed. */
function formatter(options: Intl.DateTimeFormatOptions): (time: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return time => (format ??= new Intl.DateTimeFormat(undefined, options)).format(new Date(time));
}

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export const clockTime = formatter(CLOCK);
export const dateAndTime = formatter({ ...DATE, ...CLOCK });
const weekdayAndDate = formatter({ weekday: 'long', ...DATE });

function dayLabel(time: string): string {
  const date = new Date(time);
  const day = new Date();
  if (date.toDateString() === day.toDateString()) return 'Today';
  day.setDate(day.getDate() - 1);
  return date.toDateString() === day.toDateString() ? 'Yesterday' : weekdayAndDate(time);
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
