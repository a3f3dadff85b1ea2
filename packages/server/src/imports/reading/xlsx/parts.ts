import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { IMPORT_LIMITS, MEGABYTE } from '@mbi/domain/src/imports';
import { SaxesParser } from 'saxes';
import { type Entry, fromBuffer, type ZipFile } from 'yauzl';

import { giveWay } from '../../../slices';
import { tooLarge } from '../refusals';

const MAX_PARTS = 5_000;
const MAX_DEPTH = 50;
/** A spreadsheet has at most 65,490 cell styles, and far fewer of anything else that is listed. */
const MAX_LISTED = 100_000;

export type Attributes = Record<string, string | undefined>;

/** Names come without their prefix. `text` is what stood right before the closing tag. */
export interface Listener {
  open(name: string, attributes: Attributes, parent?: string): void;
  close?(name: string, text: string, parent?: string): void;
}

/** The XML files in a workbook's archive. Each is read in pieces, so requests pass in between. */
export class Parts {
  private constructor(
    private readonly zip: ZipFile,
    private readonly entries: Entry[],
  ) {}

  static async open(bytes: Buffer): Promise<Parts> {
    const zip = await promisify<Buffer, ZipFile>(fromBuffer)(bytes);
    if (zip.entryCount > MAX_PARTS)
      throw tooLarge('The workbook has too many sheets and pictures.');
    const entries: Entry[] = [];
    await once(
      zip.on('entry', entry => entries.push(entry)),
      'end',
    );
    // A stated size may be false, but a stream fails as soon as it gives more than it stated.
    const { unpackedMegabytes } = IMPORT_LIMITS;
    if (
      entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) >
      unpackedMegabytes * MEGABYTE
    ) {
      throw tooLarge(
        `A workbook can unpack to at most ${unpackedMegabytes} MB. Save the sheet as CSV, or split it.`,
      );
    }
    return new Parts(zip, entries);
  }

  has(path: string): boolean {
    return this.find(path) !== undefined;
  }

  /** Yields after each piece that the listener has heard. */
  async *parse(path: string, listener: Listener): AsyncGenerator<void> {
    const entry = this.find(path);
    if (!entry) throw new Error(`it has no ${path}`);
    const parser = new SaxesParser({ position: false });
    const names: string[] = [];
    let text = '';
    let lengthSinceTag = 0;
    parser.on('text', more => (text += more));
    parser.on('cdata', more => (text += more));
    parser.on('opentag', ({ name, attributes }) => {
      const parent = names[names.length - 1];
      const local = name.slice(name.indexOf(':') + 1);
      if (names.push(local) > MAX_DEPTH) throw new Error('it is nested too deeply');
      text = '';
      lengthSinceTag = 0;
      listener.open(local, attributes as Attributes, parent);
    });
    parser.on('closetag', () => {
      const name = names.pop()!;
      listener.close?.(name, text, names[names.length - 1]);
    });

    const stream = await promisify<Entry, Readable>(this.zip.openReadStream.bind(this.zip))(entry);
    for await (const piece of stream.setEncoding('utf8') as AsyncIterable<string>) {
      if ((lengthSinceTag += piece.length) > IMPORT_LIMITS.lineMegabytes * MEGABYTE) {
        throw tooLarge(`The workbook has a text of more than ${IMPORT_LIMITS.lineMegabytes} MB.`);
      }
      parser.write(piece);
      yield;
      await giveWay();
    }
    parser.close();
  }

  async read(path: string, listener: Listener): Promise<void> {
    const pieces = this.parse(path, listener);
    while (!(await pieces.next()).done);
  }

  /** The attributes of the elements with one name inside those with another. */
  async list(path: string, parentName: string, childName: string): Promise<Attributes[]> {
    const found: Attributes[] = [];
    await this.read(path, {
      open(name, attributes, parent) {
        if (name !== childName || parent !== parentName) return;
        if (found.push(attributes) > MAX_LISTED) throw new Error(`it has too many ${parentName}`);
      },
    });
    return found;
  }

  private find(path: string): Entry | undefined {
    return this.entries.find(({ fileName }) => `/${fileName}`.toLowerCase() === path.toLowerCase());
  }
}
