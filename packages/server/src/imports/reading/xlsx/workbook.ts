import { posix } from 'node:path';

import { isDateFormat } from 'hucre';

import { asUnreadable, unreadable } from '../refusals';
import { collectLines, type Sheet } from '../sheet';
import { type Attributes, Parts } from './parts';
import { linesOf, readSharedTexts, type Shared } from './worksheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
const OFFICE_97_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const DAMAGED = 'This is not an XLSX workbook, or it is damaged. Save it again as XLSX or CSV';

interface Workbook {
  /** The names of those that are visible. */
  sheets: string[];
  read(sheet: string): Promise<Sheet>;
}

interface Link {
  id: string | undefined;
  type: string;
  path: string;
}

export function isWorkbook(bytes: Buffer): boolean {
  const signature = bytes.subarray(0, 4);
  if (signature.equals(OFFICE_97_SIGNATURE)) {
    throw unreadable(
      'This is an old XLS workbook, or one with a password. Save it as XLSX without a password, or as CSV.',
    );
  }
  return signature.equals(ZIP_SIGNATURE);
}

function refuse(error: unknown): never {
  throw asUnreadable(DAMAGED, error);
}

/** The parts that a part links to. */
async function linksOf(parts: Parts, path: string): Promise<Link[]> {
  const { dir, base } = posix.parse(path);
  const list = posix.join(dir, '_rels', `${base}.rels`);
  const links = await parts.list(list, 'Relationships', 'Relationship');
  return links.map(({ Id: id, Type = '', Target = '' }) => ({
    id,
    type: posix.basename(Type),
    path: posix.resolve(dir, Target),
  }));
}

async function readDateStyles(parts: Parts, path: string): Promise<boolean[]> {
  const formats = await parts.list(path, 'numFmts', 'numFmt');
  const isDateById = new Map(
    formats.map(format => [format.numFmtId, isDateFormat(format.formatCode ?? '')]),
  );
  const styles = await parts.list(path, 'cellXfs', 'xf');
  return styles.map(({ numFmtId = '0' }) => isDateById.get(numFmtId) ?? isDateFormat(numFmtId));
}

async function readShared(parts: Parts, book: string, links: Link[]): Promise<Shared> {
  const pathOf = (type: string): string | undefined =>
    links.find(link => link.type === type && parts.has(link.path))?.path;
  const [texts, styles] = [pathOf('sharedStrings'), pathOf('styles')];
  const [settings] = await parts.list(book, 'workbook', 'workbookPr');
  return {
    texts: texts ? await readSharedTexts(parts, texts) : [],
    isDateStyle: styles ? await readDateStyles(parts, styles) : [],
    countsFrom1904: settings?.date1904 === '1' || settings?.date1904 === 'true',
  };
}

const linkIdOf = (sheet: Attributes): string | undefined =>
  Object.entries(sheet).find(([name]) => name.endsWith(':id'))?.[1];

async function open(bytes: Buffer): Promise<Workbook> {
  const parts = await Parts.open(bytes);
  const book = (await linksOf(parts, '/')).find(link => link.type === 'officeDocument')?.path;
  if (!book) throw new Error('it has no document');
  const listed = await parts.list(book, 'sheets', 'sheet');
  if (listed.length === 0) throw new Error('it has no sheets');
  const links = await linksOf(parts, book);
  const shared = await readShared(parts, book, links);
  const visible = listed.filter(({ state = 'visible' }) => state === 'visible');
  const sheets = visible.map(({ name = '' }) => name);
  return {
    sheets,
    async read(name) {
      const id = linkIdOf(visible[sheets.indexOf(name)] ?? {});
      const path = links.find(link => link.id === id)?.path ?? name;
      const lines = await collectLines(linesOf(parts, path, shared)).catch(refuse);
      return { separator: null, lines };
    },
  };
}

export const openWorkbook = (bytes: Buffer): Promise<Workbook> => open(bytes).catch(refuse);
