import { toIso } from '@mbi/domain';
import type { Period, ReportFilters } from '@mbi/domain/src/reports';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { DateTime, IANAZone } from 'luxon';

import { ApiError } from '../errors';

const MAX_PERIOD_YEARS = 50;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export type Step = 'day' | 'week' | 'month';

const calendarDay = (day: string): DateTime => DateTime.fromISO(day, { zone: 'utc' });

export const addDays = (day: string, days: number): string =>
  toIso(Date.parse(day) + days * DAY_MS).slice(0, day.length);

export const dayAt = (epochMs: number, zone: string): string =>
  DateTime.fromMillis(epochMs, { zone }).toISODate()!;

export const countDays = ({ from, to }: Period): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

/** The first day of the week or month that a day is in. */
export const firstDayOf = (step: Step, day: string): string =>
  calendarDay(day).startOf(step).toISODate()!;

/** Where clocks go back over midnight, the day starts at the first of the two. */
function startOf(day: string, zone: string): number {
  const midnights = DateTime.fromISO(day, { zone }).getPossibleOffsets();
  return Math.min(...midnights.map(midnight => midnight.toMillis()));
}

export const endOf = (day: string, zone: string): number => startOf(addDays(day, 1), zone);

/** The moments of a period: `startMs` is in it, and `endMs` is not. */
export interface Span {
  startMs: number;
  endMs: number;
}

export function spanOf({ from, to }: Period, zone: string): Span {
  return { startMs: startOf(from, zone), endMs: endOf(to, zone) };
}

/** Without `to` it ends on `lastDay`, and without `from` it has `days` days. */
export function periodOf(asked: ReportFilters, lastDay: string, days: number): Period {
  const to = asked.to ?? (asked.from && asked.from > lastDay ? asked.from : lastDay);
  const from = asked.from ?? addDays(to, 1 - days);
  if (from > to) throw new ApiError(400, 'invalid_request', 'The period ends before it starts.');
  if (calendarDay(to).year - calendarDay(from).year > MAX_PERIOD_YEARS) {
    throw new ApiError(
      400,
      'invalid_request',
      `A period can be at most ${MAX_PERIOD_YEARS} years.`,
    );
  }
  return { from, to };
}

/** When each of the period's days starts, and then when the last one ends. */
function dayStartsOf(period: Period, zone: string): number[] {
  const clock = IANAZone.create(zone);
  let offsetMinutes = 0;
  return Array.from({ length: countDays(period) + 1 }, (_, index) => {
    // Asking the time zone is slow, and once is enough unless the clocks have changed.
    const day = addDays(period.from, index);
    const guessMs = Date.parse(day) - offsetMinutes * MINUTE_MS;
    if (index > 0 && clock.offset(guessMs) === offsetMinutes) return guessMs;
    const startMs = startOf(day, zone);
    offsetMinutes = clock.offset(startMs);
    return startMs;
  });
}

/**
 * The number of the period's days that have ended by a time. SQLite knows no time zones, so this is
 * a division, which starts again after each day that does not have 24 hours.
 */
export function dayIndexOf(
  time: Expression<number | null>,
  period: Period,
  zone: string,
): RawBuilder<number> {
  const starts = dayStartsOf(period, zone);
  const days = starts.length - 1;
  const startOfDay = (day: number): RawBuilder<number> => sql.lit(starts[day]!);
  const cases = [sql`when ${time} < ${startOfDay(0)} then 0`];
  for (let first = 0, day = 0; day < days; day++) {
    if (starts[day + 1]! - starts[day]! === DAY_MS && day < days - 1) continue;
    cases.push(sql`
      when ${time} < ${startOfDay(day)}
        then ${sql.lit(first)} + (${time} - ${startOfDay(first)}) / ${sql.lit(DAY_MS)}
      when ${time} < ${startOfDay(day + 1)} then ${sql.lit(day)}`);
    first = day + 1;
  }
  return sql`case ${sql.join(cases, sql` `)} else ${sql.lit(days)} end`;
}
