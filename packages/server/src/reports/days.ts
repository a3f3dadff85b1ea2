import type { Period, ReportFilters } from '@mbi/domain/src/reports';
import { DateTime } from 'luxon';

import { ApiError } from '../errors';
import { giveWay } from '../slices';
import { firstIndexWhere } from './bisect';

const MAX_PERIOD_YEARS = 50;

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

export async function bucketsOf(period: Period, step: Step, zone: string): Promise<Buckets> {
  const first = calendarDay(period.from).startOf(step);
  const count = Math.floor(calendarDay(period.to).diff(first, step).get(step)) + 1;
  const firstDays: string[] = [];
  const starts: number[] = [];
  for (let index = 0; index < count; index++) {
    const day = index === 0 ? period.from : first.plus({ [step]: index }).toISODate()!;
    firstDays.push(day);
    starts.push(startOf(day, zone));
    await giveWay();
  }
  return {
    firstDays,
    indexOf: epochMs => firstIndexWhere(count - 1, index => starts[index + 1]! > epochMs),
  };
}
