import type { ImportQuery } from '@mbi/domain/src/imports';
import { serialToDate } from 'hucre';
import { DateTime } from 'luxon';

import { errorIn, quote, type Reading } from './cells';

export interface When {
  /** On the company's clock: `2030-01-31 09:00:00`, or only the day. */
  text: string;
  /** Noon, if only the day is known. */
  ms: number;
  /** Set if only the day is known. */
  day?: { startMs: number; endMs: number };
}

type Order = NonNullable<ImportQuery['dateOrder']>;
/** The day as 2030-01-31, for each order that can read it. */
type Days = Partial<Record<Order, string>>;

const CLOCK =
  /T?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?\s?m\.?)?\s*(Z|UTC|GMT|[+-]\d\d:?\d\d)?$/i;
/** Programs write this after a date whose time they do not know. */
const MIDNIGHT = /[T ]0?0:00(:00(\.0+)?)?(?=$| \d)/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/i;
const SPREADSHEET_SERIAL = /^\d{5}(\.\d+)?$/;
const UNAMBIGUOUS = ['yyyy M d', 'yyyyMMdd', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'];
const FIRST_DAY = '1970';

function daysOf(text: string): Days {
  const words = text
    .replace(WEEKDAY, '')
    .replace(/[\s.,/-]+/g, ' ')
    .trim();
  const read = (formats: string[]): string | undefined =>
    formats
      .map(format =>
        DateTime.fromFormat(words, format, { locale: 'en-US', zone: 'utc' }).toISODate(),
      )
      .find((day): day is string => day !== null && day >= FIRST_DAY);
  const day = read(UNAMBIGUOUS);
  return { dmy: day ?? read(['d M yy']), mdy: day ?? read(['M d yy']) };
}

function partsOf(written: string): { day: string; clock: RegExpExecArray | null } {
  const plain = SPREADSHEET_SERIAL.test(written)
    ? serialToDate(Number(written) + 0.5 / 86_400)
        .toJSON()
        .slice(0, 19)
    : written.normalize('NFKC');
  const text = plain.replace(MIDNIGHT, '');
  const clock = CLOCK.exec(text);
  return { day: text.slice(0, clock?.index).trim(), clock };
}

/** Reads the dates of one file, which show together whether the day or the month comes first. */
export class DateReader {
  private readonly days = new Map<string, Days>();
  private readonly hours = new Map<string, DateTime>();
  private readonly order?: Order;
  private last?: { text: string; reading?: Reading<When> };

  constructor(
    private readonly timeZone: string,
    texts: string[] = [],
    chosen?: Order,
  ) {
    for (const text of texts) this.daysOf(partsOf(text).day);
    const shown = (['dmy', 'mdy'] as const).filter(order =>
      [...this.days.values()].some(days => days[order] && !(days.dmy && days.mdy)),
    );
    this.order = chosen ?? (shown.length === 1 ? shown[0] : undefined);
  }

  /** Undefined if the text has no day. */
  read(text: string): Reading<When> | undefined {
    // The lines of one receipt follow each other, and share its time.
    if (this.last?.text !== text) this.last = { text, reading: this.readAnew(text) };
    return this.last.reading;
  }

  /** For ISO 8601 that the caller chose, in which midnight is a time like any other. */
  readExactly(iso: string): When | undefined {
    const [day, clock] = [iso.slice(0, 10), CLOCK.exec(iso)];
    if (day < FIRST_DAY) return undefined;
    return clock ? this.timeOn(day, clock) : this.wholeDay(day);
  }

  private readAnew(text: string): Reading<When> | undefined {
    const { day: written, clock } = partsOf(text);
    if (written === '') return undefined;
    const { dmy, mdy } = this.daysOf(written);
    if (!this.order && dmy && mdy && dmy !== mdy) {
      const problem = `${quote(written)} could be ${dmy} or ${mdy}. Choose whether the day or the month comes first.`;
      return { problem, question: 'dateOrder' };
    }
    const day = this.order ? { dmy, mdy }[this.order] : (dmy ?? mdy);
    const value = day && (clock ? this.timeOn(day, clock) : this.wholeDay(day));
    if (value) return { value };
    return errorIn(text) ?? { problem: `${quote(text)} is not a date such as 2030-01-31 09:00.` };
  }

  private daysOf(text: string): Days {
    if (!this.days.has(text)) this.days.set(text, daysOf(text));
    return this.days.get(text)!;
  }

  /** Looking up a time zone's offset is slow, so it is done once for each hour. */
  private hourOf(day: string, hour: number): DateTime {
    const text = `${day}T${String(hour).padStart(2, '0')}`;
    if (!this.hours.has(text))
      this.hours.set(text, DateTime.fromISO(text, { zone: this.timeZone }));
    return this.hours.get(text)!;
  }

  private wholeDay(text: string): When {
    const [startMs, ms, endMs] = [0, 12, 24].map(hour => this.hourOf(text, hour).toMillis());
    return { text, ms: ms!, day: { startMs: startMs!, endMs: endMs! } };
  }

  private timeOn(day: string, clock: RegExpExecArray): When | undefined {
    const [, hours, minute, second = '00', fraction = '0', half, offset] = clock;
    const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
    if (hour > 23 || Number(minute) > 59 || Number(second) > 59) return undefined;
    const text = `${day} ${String(hour).padStart(2, '0')}:${minute}:${second}`;
    const extraMs = Number(fraction.padEnd(3, '0').slice(0, 3));
    if (!offset) {
      const seconds = Number(minute) * 60 + Number(second);
      return { text, ms: this.hourOf(day, hour).toMillis() + seconds * 1000 + extraMs };
    }
    const iso = text.replace(' ', 'T') + offset.replace(/^[a-z]+$/i, 'Z');
    const time = DateTime.fromISO(iso, { zone: this.timeZone });
    return time.isValid
      ? { text: time.toSQL().slice(0, 19), ms: time.toMillis() + extraMs }
      : undefined;
  }
}
