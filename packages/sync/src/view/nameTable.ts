import { SEARCH_FIELD_EDGE, type Spellings } from '@mbi/domain';

import {
  ARCHIVED_AFTER_ID_START,
  idOfLine,
  idStartOf,
  type NameLine,
  type NameList,
  shardNumbersInOrder,
  TEXT_AFTER_ID_START,
} from '../company/nameList';

export type ItemScope = 'active' | 'archived' | 'all';

/** Places in a table, in order. Undefined stands for all of them. */
export type Places = readonly number[] | undefined;

const inOrder = (places: number[]): number[] => [...new Set(places)].sort((a, b) => a - b);

/** Tells most texts apart without reading them: by the length, and the last three characters. */
function fingerprintOf(text: string, start: number, end: number): number {
  let fingerprint = end - start;
  for (let at = Math.max(start, end - 3); at < end; at++) {
    fingerprint = (fingerprint << 7) ^ text.charCodeAt(at);
  }
  return fingerprint;
}

/** Each name, SKU and barcode of a table, and the place of its line. */
interface Fields {
  fingerprints: Int32Array;
  places: Int32Array;
}

/**
 * Sorted lines, taken apart for scanning. The loops are indexed, since they run over every item at a
 * keystroke, where there is no JIT.
 */
export class NameTable {
  private readonly ids: string[] = [];
  private readonly textStarts: number[] = [];
  private readonly archived: boolean[] = [];
  private fields: Fields | undefined;

  constructor(private readonly lines: readonly NameLine[]) {
    for (let place = 0; place < lines.length; place++) {
      const line = lines[place]!;
      const idStart = idStartOf(line);
      this.ids[place] = idOfLine(line, idStart);
      this.textStarts[place] = idStart + TEXT_AFTER_ID_START;
      this.archived[place] = line[idStart + ARCHIVED_AFTER_ID_START] === '1';
    }
  }

  /** Those of `among` whose text contains the word, in any of its spellings. */
  containing(word: Spellings, among: Places): readonly number[] {
    const found = word.map(spelling => this.containingText(spelling, among));
    return found.length === 1 ? found[0]! : inOrder(found.flat());
  }

  /** As `containing` among all, for a search's `whole`. A scan would double a keystroke's time. */
  matchingExactly(whole: Spellings): readonly number[] {
    if (!this.fields) return this.containing(whole, undefined);
    const { fingerprints, places } = this.fields;
    const likely: number[] = [];
    for (const spelling of whole) {
      const wanted = fingerprintOf(spelling, 1, spelling.length - 1);
      for (let at = -1; (at = fingerprints.indexOf(wanted, at + 1)) >= 0;) likely.push(places[at]!);
    }
    return likely.length > 0 ? this.containing(whole, inOrder(likely)) : likely;
  }

  /** Takes as long as several scans, so it is left for idle time. */
  prepareFields(): void {
    const { lines, textStarts } = this;
    const [fingerprints, places]: [number[], number[]] = [[], []];
    for (let place = 0; place < lines.length; place++) {
      const line = lines[place]!;
      let start = textStarts[place]! + 1;
      for (let end; (end = line.indexOf(SEARCH_FIELD_EDGE, start)) >= 0; start = end + 1) {
        fingerprints.push(fingerprintOf(line, start, end));
        places.push(place);
      }
    }
    this.fields = { fingerprints: new Int32Array(fingerprints), places: new Int32Array(places) };
  }

  get isPrepared(): boolean {
    return this.fields !== undefined;
  }

  private containingText(text: string, among: Places): number[] {
    const { lines, textStarts } = this;
    const count = (among ?? lines).length;
    const found: number[] = [];
    for (let step = 0; step < count; step++) {
      const place = among ? among[step]! : step;
      if (lines[place]!.includes(text, textStarts[place])) found.push(place);
    }
    return found;
  }

  idsAt(places: Places, scope: ItemScope): readonly string[] {
    const { ids, archived } = this;
    const leftOut = scope === 'all' ? undefined : scope === 'active';
    const count = (places ?? ids).length;
    const found: string[] = [];
    for (let step = 0; step < count; step++) {
      const place = places ? places[step]! : step;
      if (archived[place] !== leftOut) found.push(ids[place]!);
    }
    return found;
  }
}

const tables = new WeakMap<readonly NameLine[], NameTable>();

function tableOf(lines: readonly NameLine[]): NameTable {
  let table = tables.get(lines);
  if (!table) tables.set(lines, (table = new NameTable(lines)));
  return table;
}

/** One for each shard, in order of name. */
export function tablesOf(list: NameList): NameTable[] {
  return shardNumbersInOrder(list).map(number => tableOf(list[number]!));
}

/** Prepares one more of the list's tables. True if all were ready. */
export function prepareTable(list: NameList): boolean {
  const lines = Object.values(list).find(shard => !tables.get(shard)?.isPrepared);
  if (lines) tableOf(lines).prepareFields();
  return !lines;
}
