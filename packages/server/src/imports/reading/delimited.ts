import { Readable } from 'node:stream';

import { IMPORT_LIMITS, MEGABYTE } from '@mbi/domain/src/imports';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

import { tooLarge, unreadable } from './refusals';
import { collectLines, HEADING_SEARCH_LINES, type Line, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
/** Excel's way to name the separator. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?=\n)/i;
const SLICE_BYTES = 64 * 1024;

const optionsFor = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  // One more than the limit, so that a wider line is noticed without being split further.
  ignore_last_delimiters: IMPORT_LIMITS.columns + 1,
  max_record_size: IMPORT_LIMITS.lineMegabytes * MEGABYTE,
});

/** Titles and notes mislead a count of separators, so the one that reveals headings wins. */
function chooseSeparator(text: string, rateAsHeadings: (cells: string[]) => number): string {
  const opening = text.slice(0, SLICE_BYTES);
  const ratings = SEPARATORS.map(separator => {
    const options = { ...optionsFor(separator), skip_records_with_error: true };
    const records: string[][] = parseAtOnce(opening, { ...options, to: HEADING_SEARCH_LINES });
    return Math.max(0, ...records.map(rateAsHeadings));
  });
  return SEPARATORS[ratings.indexOf(Math.max(...ratings))] ?? ',';
}

function* slicesOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
  }
}

const lineBreaksIn = (cell: string): number =>
  cell.includes('\n') ? cell.split('\n').length - 1 : 0;

async function* linesOf(text: string, separator: string): AsyncGenerator<Line> {
  let lastLineRead = 0;
  const toLine = (record: string[], { lines }: { lines: number }): Line => {
    lastLineRead = lines;
    const number = record.reduce((first, cell) => first - lineBreaksIn(cell), lines);
    return { number, cells: record.map(cell => cell.trim()) };
  };
  const parser = parse({ ...optionsFor(separator), on_record: toLine as never });
  try {
    yield* Readable.from(slicesOf(Buffer.from(text))).pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_MAX_RECORD_SIZE') {
      throw tooLarge(
        `Line ${lastLineRead + 1} is longer than ${IMPORT_LIMITS.lineMegabytes} MB, or has a quote (") that is never closed.`,
      );
    }
    const cause =
      error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'a quote (") is never closed' : error.message;
    throw unreadable(`The file cannot be read from line ${lastLineRead + 1} on: ${cause}.`);
  }
}

export async function readDelimited(
  decoded: string,
  rateAsHeadings: (cells: string[]) => number,
): Promise<Sheet> {
  const whole = decoded.replace(/\r\n?/g, '\n');
  const text = whole.replace(SEPARATOR_LINE, '');
  const separator = SEPARATOR_LINE.exec(whole)?.[1] ?? chooseSeparator(text, rateAsHeadings);
  return { separator, lines: await collectLines(linesOf(text, separator)) };
}
