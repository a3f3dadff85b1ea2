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
 * Sorted lines, taken apart for scanning. The loops are indexed and call nothing of ours, since they
 * run over every item at a keystroke, where there is no JIT.
 */
export class NameTable {
  private readonly ids: string[] = [];
  private readonly textStarts: number[] = [];
  private readonly archived = new Set<number>();

  constructor(private readonly lines: readonly NameLine[]) {
    for (let place = 0; place < lines.length; place++) {
      const line = lines[place]!;
      const idStart = idStartOf(line);
      this.ids[place] = idOfLine(line, idStart);
      this.textStarts[place] = idStart + TEXT_AFTER_ID_START;
      if (line[idStart + ARCHIVED_AFTER_ID_START] === '1') this.archived.add(place);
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
    if (archived.size === 0 && scope === 'archived') return [];
    const found = places?.map(place => ids[place]!) ?? ids;
    if (archived.size === 0 || scope === 'all') return found;
    return found.filter((_, step) => archived.has(places?.[step] ?? step) === (scope !== 'active'));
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
