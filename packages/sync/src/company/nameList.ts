import { fold, type Item, itemSearchTextOf, naturalKey } from '@mbi/domain';

import type { Shards } from '../storage/shards';
import { ID_LENGTH } from './itemRow';

/**
 * An item as lists and searches need it: its sort key, a tab, its id, 1 or 0 for archived, and then
 * the text to search. The plain order of lines is the natural order of names.
 */
export type NameLine = string;

/** A line for each item that is not deleted. Shards are sorted runs, numbered in no order. */
export type NameList = Shards<NameLine>;

export const ARCHIVED_AFTER_ID_START = ID_LENGTH;
export const TEXT_AFTER_ID_START = ID_LENGTH + 1;

/** At three bytes each, within the 2 MB that Android reads of an entry. */
const MOST_SHARD_CHARACTERS = 500_000;
/** 500,000 items make about 200 such parts, so that a first sync writes under 999 entries. */
const PART_CHARACTERS = 360_000;

type Listed = Pick<Item, 'id' | 'name' | 'sku' | 'barcode' | 'otherBarcodes' | 'archived'>;

export function nameLineOf(item: Listed): NameLine {
  const { id, name, archived } = item;
  // Joined, not concatenated: engines sort and search a flat string several times faster than a rope.
  return [naturalKey(fold(name)), '\t', id, archived ? 1 : 0, itemSearchTextOf(item)].join('');
}

export const idStartOf = (line: NameLine): number => line.indexOf('\t') + 1;

export function idOfLine(line: NameLine, idStart = idStartOf(line)): string {
  return line.slice(idStart, idStart + ID_LENGTH);
}

export function shardNumbersInOrder(list: NameList): number[] {
  const numbers = Object.keys(list).map(Number);
  return numbers.sort((a, b) => (list[a]![0]! < list[b]![0]! ? -1 : 1));
}

/** The lines by the number of the shard that they belong in. */
function byShard(list: NameList, lines: readonly NameLine[]): Map<number, NameLine[]> {
  const numbers = shardNumbersInOrder(list);
  const sorted = [...lines].sort();
  const groups = new Map<number, NameLine[]>();
  let start = 0;
  for (let place = 0; start < sorted.length; place++) {
    const limit = list[numbers[place + 1] ?? -1]?.[0];
    let end = limit === undefined ? sorted.length : start;
    while (end < sorted.length && sorted[end]! < limit!) end++;
    if (end > start) groups.set(numbers[place] ?? 0, sorted.slice(start, end));
    start = end;
  }
  return groups;
}

/** A shard that has grown too long, as parts with some room to grow. */
function partsOf(lines: readonly NameLine[]): (readonly NameLine[])[] {
  if (lines.reduce((sum, line) => sum + line.length, 0) <= MOST_SHARD_CHARACTERS) return [lines];
  const parts: NameLine[][] = [];
  let charactersLeft = 0;
  for (const line of lines) {
    if (charactersLeft <= 0) {
      parts.push([]);
      charactersLeft = PART_CHARACTERS;
    }
    parts[parts.length - 1]!.push(line);
    charactersLeft -= line.length;
  }
  return parts;
}

export function withLines(list: NameList, added: readonly NameLine[]): NameList {
  if (added.length === 0) return list;
  const next = { ...list };
  let lastNumber = Number(Object.keys(list).pop() ?? 0);
  for (const [number, lines] of byShard(list, added)) {
    partsOf(list[number]?.concat(lines).sort() ?? lines).forEach((part, place) => {
      next[place === 0 ? number : ++lastNumber] = part;
    });
  }
  return next;
}

export function withoutLines(list: NameList, removed: readonly NameLine[]): NameList {
  if (removed.length === 0) return list;
  const next = { ...list };
  const idsLeft = new Set(removed.map(line => idOfLine(line)));
  // A line that was stored before the platform's Unicode tables changed may be in another shard.
  for (const number of [...byShard(list, removed).keys(), ...shardNumbersInOrder(list)]) {
    if (idsLeft.size === 0) break;
    const lines = next[number] ?? [];
    const kept = lines.filter(line => !idsLeft.delete(idOfLine(line)));
    if (kept.length === 0) delete next[number];
    else if (kept.length < lines.length) next[number] = kept;
  }
  return next;
}
