import { Readable } from 'node:stream';

import { IMPORT_LIMITS } from '@mbi/domain/src/imports';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { unreadable } from './refusals';
import { collectLines, HEADING_SEARCH_LINES, type Line, type Sheet } from './sheet';

const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];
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
});

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) {
    throw unreadable(
      'This is neither an XLSX workbook nor plain text: it has control characters. Save it as XLSX or as CSV in UTF-8.',
    );
  }
  return iconv.decode(bytes, encoding);
}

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
    const cause =
      error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'a quote (") is never closed' : error.message;
    throw unreadable(`The file cannot be read from line ${lastLineRead + 1} on: ${cause}.`);
  }
}

export async function readDelimited(
  bytes: Buffer,
  rateAsHeadings: (cells: string[]) => number,
): Promise<Sheet> {
  const whole = decode(bytes).replace(/\r\n?/g, '\n');
  const text = whole.replace(SEPARATOR_LINE, '');
  const separator = SEPARATOR_LINE.exec(whole)?.[1] ?? chooseSeparator(text, rateAsHeadings);
  return { separator, lines: await collectLines(linesOf(text, separator)) };
}
