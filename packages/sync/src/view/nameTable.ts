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

/**
 * Sorted lines, taken apart for scanning. The loops are indexed, since they run over every item at a
 * keystroke, where there is no JIT.
 */
export class NameTable {
  private readonly ids: string[] = [];
  private readonly textStarts: number[] = [];
  private readonly archived: boolean[] = [];

  constructor(private readonly lines: readonly NameLine[]) {
    for (let place = 0; place < lines.length; place++) {
      const line = lines[place]!;
      const idStart = idStartOf(line);
      this.ids[place] = idOfLine(line, idStart);
      this.textStarts[place] = idStart + TEXT_AFTER_ID_START;
      this.archived[place] = line[idStart + ARCHIVED_AFTER_ID_START] === '1';
    }
  }

  /** Those of `among` whose text contains the word. */
  containing(word: string, among: Places): readonly number[] {
    const { lines, textStarts } = this;
    const count = (among ?? lines).length;
    const found: number[] = [];
    for (let step = 0; step < count; step++) {
      const place = among ? among[step]! : step;
      if (lines[place]!.includes(word, textStarts[place])) found.push(place);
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
  const lines = Object.values(list).find(shard => !tables.has(shard));
  if (lines) tableOf(lines);
  return !lines;
}
