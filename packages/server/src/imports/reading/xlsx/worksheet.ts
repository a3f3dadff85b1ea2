import { IMPORT_LIMITS } from '@mbi/domain/src/imports';
import { serialToDate } from 'hucre';

import { type Cell, type Line, refuseAbove } from '../sheet';
import type { Attributes, Parts } from './parts';

/** Far above any field's limit. One shared text can fill every cell, so the rest is not kept. */
const MAX_TEXT_LENGTH = 1024;
const ESCAPED_CHARACTER = /_x([\da-f]{4})_/gi;

/** What the cells of all sheets refer to. */
export interface Shared {
  texts: string[];
  isDateStyle: boolean[];
  countsFrom1904: boolean;
}

const plainText = (written: string): string =>
  written
    .replace(ESCAPED_CHARACTER, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .trim()
    .slice(0, MAX_TEXT_LENGTH);

/** A text can have several runs, and a guide to its pronunciation that is no part of it. */
const isRunOfText = (name: string, parent?: string): boolean => name === 't' && parent !== 'rPh';

export async function readSharedTexts(parts: Parts, path: string): Promise<string[]> {
  const texts: string[] = [];
  let written = '';
  await parts.read(path, {
    open(name) {
      if (name === 'si') written = '';
    },
    close(name, text, parent) {
      if (isRunOfText(name, parent)) written += text;
      else if (name === 'si') refuseAbove('cells', texts.push(plainText(written)));
    },
  });
  return texts;
}

function cellOf({ t: type = 'n', s: style }: Attributes, written: string, shared: Shared): Cell {
  if (written === '') return '';
  if (type === 's') return shared.texts[Number(written)] ?? '';
  if (type === 'b') return String(written === '1' || written === 'true');
  const number = type === 'n' ? Number(written) : NaN;
  if (Number.isNaN(number)) return plainText(written);
  if (!shared.isDateStyle[Number(style)]) return number;
  return serialToDate(number, shared.countsFrom1904).toJSON()?.slice(0, 10) ?? '#VALUE!';
}

/** From 1, for an address such as AB12. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charAt(at) >= 'A'; at++)
    column = column * 26 + (address.charCodeAt(at) % 32);
  return column;
}

/** Rows and cells without an address follow the one before. */
export async function* linesOf(parts: Parts, path: string, shared: Shared): AsyncGenerator<Line> {
  const lines: Line[] = [];
  let line: Line = { number: 0, cells: [] };
  let cell: Attributes = {};
  let column = 0;
  let written = '';
  const pieces = parts.parse(path, {
    open(name, attributes, parent) {
      if (name === 'c') {
        cell = attributes;
        column = columnOf(attributes.r ?? '') || column + 1;
        written = '';
      } else if (name === 'row' && parent === 'sheetData') {
        line = { number: Number(attributes.r) || line.number + 1, cells: [] };
        column = 0;
      }
    },
    close(name, text, parent) {
      if (name === 'v' || isRunOfText(name, parent)) written += text;
      else if (name === 'row' && parent === 'sheetData') lines.push(line);
      else if (name === 'c') {
        const value = cellOf(cell, written, shared);
        if (value === '') return;
        // One past the limit is enough to have the line refused.
        const at = Math.min(column - 1, IMPORT_LIMITS.columns);
        while (line.cells.length < at) line.cells.push('');
        line.cells[at] = value;
      }
    },
  });
  while (!(await pieces.next()).done) yield* lines.splice(0);
}
