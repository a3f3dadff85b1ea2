import { toIso } from '@mbi/domain';
import type { Period, ReportFilters } from '@mbi/domain/src/reports';
import { DateTime, IANAZone } from 'luxon';

import { ApiError } from '../errors';
import { giveWay } from '../slices';
import { firstIndexWhere } from './bisect';

const MAX_PERIOD_YEARS = 50;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export type Step = 'day' | 'week' | 'month';

const calendarDay = (day: string): DateTime => DateTime.fromISO(day, { zone: 'utc' });

export const addDays = (day: string, days: number): string =>
  calendarDay(day).plus({ days }).toISODate()!;

export const dayAt = (epochMs: number, zone: string): string =>
  DateTime.fromMillis(epochMs, { zone }).toISODate()!;

export const countDays = ({ from, to }: Period): number =>
  calendarDay(to).diff(calendarDay(from), 'days').days + 1;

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

/** A period cut into days, weeks or months of the company's time zone. */
export interface Buckets {
  firstDays: string[];
  /** A moment before the period is in the first bucket, and one after it in the last. */
  indexOf(epochMs: number): number;
}

function firstDaysOf({ from, to }: Period, step: Step): string[] {
  const first = calendarDay(from).startOf(step);
  const length = Math.floor(calendarDay(to).diff(first, step).get(step)) + 1;
  const dayOf = (index: number): string =>
    step === 'day'
      ? toIso(first.toMillis() + index * DAY_MS).slice(0, from.length)
      : first.plus({ [step]: index }).toISODate()!;
  return Array.from({ length }, (_, index) => (index === 0 ? from : dayOf(index)));
}

export async function bucketsOf(period: Period, step: Step, zone: string): Promise<Buckets> {
  const firstDays = firstDaysOf(period, step);
  const clock = IANAZone.create(zone);
  const starts: number[] = [];
  let offsetMinutes = NaN;
  for (const day of firstDays) {
    // Asking the time zone is slow, and once is enough unless the clocks have changed.
    let startMs = Date.parse(day) - offsetMinutes * MINUTE_MS;
    if (clock.offset(startMs) !== offsetMinutes) {
      startMs = startOf(day, zone);
      offsetMinutes = clock.offset(startMs);
    }
    starts.push(startMs);
    await giveWay();
  }
  starts[0] = -Infinity;
  starts.push(Infinity);
  let last = 0;
  const search = (epochMs: number): number =>
    firstIndexWhere(firstDays.length, index => starts[index + 1]! > epochMs);
  return {
    firstDays,
    // Most movements are in the bucket of the one before.
    indexOf: epochMs =>
      epochMs >= starts[last]! && epochMs < starts[last + 1]! ? last : (last = search(epochMs)),
  };
}
