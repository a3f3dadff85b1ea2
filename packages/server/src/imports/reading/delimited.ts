import { IMPORT_LIMITS, MEGABYTE } from '@mbi/domain/src/imports';
import Papa from 'papaparse';

import { tooLarge, unreadable } from './refusals';
import { HEADING_SEARCH_LINES, LineCollector, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
/** Excel's way to name the separator. */
const SEPARATOR_LINE = /^"?sep=([^"\n])"?[,;\t]*(?=\n)/i;
const OPENING_LENGTH = 64 * 1024;

/** Titles and notes mislead a count of separators, so the one that reveals headings wins. */
function chooseSeparator(text: string, rateAsHeadings: (cells: string[]) => number): string {
  const opening = text.slice(0, OPENING_LENGTH).split('\n').filter(Boolean);
  const ratings = SEPARATORS.map(delimiter => {
    const { data } = Papa.parse<string[]>(withStrictQuotes(opening.join('\n'), delimiter), {
      delimiter,
      preview: HEADING_SEARCH_LINES,
    });
    return Math.max(0, ...data.map(rateAsHeadings));
  });
  return SEPARATORS[ratings.indexOf(Math.max(...ratings))] ?? ',';
}

/** People type a space before a quoted cell, and names like `"Top" hat`. CSV allows neither. */
function withStrictQuotes(text: string, separator: string): string {
  const ends = `\\n\\u{${separator.charCodeAt(0).toString(16)}}`;
  const quotedCell = new RegExp(`(?<![^${ends}]) *("[^"]*(?:""[^"]*)*")([^${ends}]*)`, 'gu');
  return text.replace(quotedCell, (cell, quoted: string, rest: string) => {
    if (rest.trim() === '') return quoted;
    return cell.includes('\n') ? cell : Papa.unparse([[cell]], { quotes: true });
  });
}

const lineBreaksIn = (cell: string): number =>
  cell.includes('\n') ? cell.split('\n').length - 1 : 0;

export function readDelimited(decoded: string, rateAsHeadings: (cells: string[]) => number): Sheet {
  const whole = decoded.replace(/\r\n?/g, '\n');
  const text = whole.replace(SEPARATOR_LINE, '');
  const separator = SEPARATOR_LINE.exec(whole)?.[1] ?? chooseSeparator(text, rateAsHeadings);
  const collector = new LineCollector();
  let number = 1;
  let start = 0;
  Papa.parse<string[]>(withStrictQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    step({ data, errors, meta }) {
      if (errors.length > 0) {
        throw unreadable(
          `The file cannot be read from line ${number} on: a quote (") is not closed.`,
        );
      }
      if (meta.cursor - start > IMPORT_LIMITS.lineMegabytes * MEGABYTE) {
        throw tooLarge(`Line ${number} is longer than ${IMPORT_LIMITS.lineMegabytes} MB.`);
      }
      collector.add({ number, cells: data.map(cell => cell.trim()) });
      number = data.reduce((next, cell) => next + lineBreaksIn(cell), number + 1);
      start = meta.cursor;
    },
  });
  return { separator, lines: collector.lines };
}
