import type { Period } from '@mbi/domain/src/reports';

const figureFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});
const preciseFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 4 });
const smallFormat = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 2 });
// A day is already the company's, so it is read and shown as UTC.
const dayFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeZone: 'UTC' });

/** A slow seller's 0.02 a day must not read as 0.0. */
export const formatFigure = (figure: number): string =>
  (figure > 0 && figure < 1 ? smallFormat : figureFormat).format(figure);
export const formatPrecisely = (figure: number): string => preciseFormat.format(figure);

export const formatDay = (day: string): string => dayFormat.format(new Date(day));
export const formatPeriod = ({ from, to }: Period): string =>
  dayFormat.formatRange(new Date(from), new Date(to));

export const formatTime = (time: string, format: Intl.DateTimeFormatOptions): string =>
  new Date(time).toLocaleString(undefined, format);
