import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { IMPORT_LIMITS, MEGABYTE } from '@mbi/domain/src/imports';
import { streamXlsxRows } from 'hucre/xlsx';
import { readXml } from 'hucre/xml';
import { type Entry, fromBuffer, type ZipFile } from 'yauzl';

import { asUnreadable, tooLarge, unreadable } from './refusals';
import { type Cell, collectLines, type Line, refuseAbove, type Sheet } from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
const OFFICE_97_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const SHEET_LIST = /(^|\/)workbook\d*\.xml$/i;
const MAX_PARTS = 5_000;
const DAMAGED = 'This is not an XLSX workbook, or it is damaged. Save it again as XLSX or CSV';

export function isWorkbook(bytes: Buffer): boolean {
  const signature = bytes.subarray(0, 4);
  if (signature.equals(OFFICE_97_SIGNATURE)) {
    throw unreadable(
      'This is an old XLS workbook, or one with a password. Save it as XLSX without a password, or as CSV.',
    );
  }
  return signature.equals(ZIP_SIGNATURE);
}

const CELL_ADDRESS = /\sr\s*=\s*["']\$?([A-Z]+)/gi;

function columnNumberOf(letters: string): number {
  let number = 0;
  for (const letter of letters) number = number * 26 + parseInt(letter, 36) - 9;
  return number;
}

/** The reader fills each row up to its last cell, however far out, before it can be stopped. */
async function refuseIfTooManyCells(part: NodeJS.ReadableStream): Promise<void> {
  let cells = 0;
  let previous = 0;
  for await (const text of part.setEncoding('latin1')) {
    for (const [, letters = ''] of String(text).matchAll(CELL_ADDRESS)) {
      const column = columnNumberOf(letters);
      cells += column > previous ? column - previous : column;
      previous = column;
    }
    refuseAbove('cells', cells);
  }
}

async function partsWithinLimits(zip: ZipFile): Promise<Entry[]> {
  if (zip.entryCount > MAX_PARTS) throw tooLarge('The workbook has too many sheets and pictures.');
  const parts: Entry[] = [];
  await once(
    zip.on('entry', part => parts.push(part)),
    'end',
  );
  const { unpackedMegabytes } = IMPORT_LIMITS;
  if (parts.reduce((sum, part) => sum + part.uncompressedSize, 0) > unpackedMegabytes * MEGABYTE) {
    throw tooLarge(
      `A workbook can unpack to at most ${unpackedMegabytes} MB. Save the sheet as CSV, or split it.`,
    );
  }
  return parts;
}

/** Checks the workbook's size, and gives the names of its visible sheets. */
export async function openWorkbook(bytes: Buffer): Promise<string[]> {
  try {
    const zip = await promisify<Buffer, ZipFile>(fromBuffer)(bytes);
    const parts = await partsWithinLimits(zip);
    // A stated size may be false: each stream fails as soon as it gives more than it stated.
    const open = promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
    for (const part of parts) await refuseIfTooManyCells(await open(part));
    const list = parts.find(part => SHEET_LIST.test(part.fileName));
    if (!list) throw unreadable(`${DAMAGED}.`);
    const xml = await buffer(await open(list));
    return readXml(xml, { rowTag: 'sheet', stripNamespaces: true })
      .data.filter(sheet => (sheet['@state'] ?? 'visible') === 'visible')
      .map(sheet => String(sheet['@name']));
  } catch (error) {
    throw asUnreadable(DAMAGED, error);
  }
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return String(value ?? '').trim();
}

async function* linesOf(bytes: Buffer, sheet: string): AsyncGenerator<Line> {
  try {
    for await (const { index, values } of streamXlsxRows(bytes, { sheet })) {
      yield { number: index + 1, cells: values.map(cellOf) };
    }
  } catch (error) {
    throw asUnreadable(DAMAGED, error);
  }
}

export async function readWorksheet(bytes: Buffer, name: string): Promise<Sheet> {
  return { separator: null, lines: await collectLines(linesOf(bytes, name)) };
}
