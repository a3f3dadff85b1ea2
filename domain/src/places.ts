import type { Branch, Zone } from './records';
import { exactAmong, searchAmong, searchTextOf, withoutPunctuation } from './search';
import { fold, naturalKey, type Place, placeLabel, shortPlace, sortNaturally } from './text';

export function inWalkingOrder<T extends Place>(zones: readonly T[]): T[] {
  // A tab sorts before any letter, which keeps "A" and all its aisles ahead of "A B".
  return sortNaturally(zones, zone => placeLabel(zone).replaceAll(' › ', '\t'));
}

const searchTexts = new WeakMap<Place, string>();

function searchTextOfPlace(place: Place): string {
  let text = searchTexts.get(place);
  if (text === undefined) {
    const short = [shortPlace(place), shortPlace({ ...place, name: '' })];
    text = searchTextOf([placeLabel(place), ...short.map(label => label.replaceAll('·', ' '))]);
    searchTexts.set(place, text);
  }
  return text;
}

/** The zones of one branch that a query finds. "4·3", "4-3" and "4 3" put aisle 4, shelf 3 first. */
export function searchZones<T extends Place>(
  zones: readonly T[],
  query: string,
  branchName = '',
): T[] {
  const branch = searchTextOf([branchName]);
  return searchAmong(zones, query, zone => `${searchTextOfPlace(zone)} ${branch}`);
}

export const exactZones = <T extends Place>(zones: readonly T[], query: string): T[] =>
  exactAmong(zones, query, searchTextOfPlace);

/** Without case, accents, punctuation or leading zeros. Spaces count only between numbers. */
function lookOf(label: string): string {
  const words = withoutPunctuation(fold(label), ' ') || label;
  return naturalKey(words).replaceAll(' ', '');
}

type Entered<T> = T & { id?: string };

function twinAmong<Values, T extends Values & Pick<Branch, 'id' | 'deletedAt'>>(
  entered: Entered<Values>,
  records: readonly T[],
  labelOf: (values: Values) => string,
): T | undefined {
  const look = lookOf(labelOf(entered));
  return records.find(
    record => record.id !== entered.id && !record.deletedAt && lookOf(labelOf(record)) === look,
  );
}

// These are for forms only. The server accepts twins, since two offline devices can make them.

/** Another branch that people would take for this one: "Shop" beside "shop". */
export function branchTwinOf(
  entered: Entered<Pick<Branch, 'name'>>,
  branches: readonly Branch[],
): Branch | undefined {
  return twinAmong(entered, branches, ({ name }) => name.trim());
}

/** Another zone of the branch that people would take for this one: aisle "Aisle 3" beside "3". */
export function zoneTwinOf(entered: Entered<Place>, zones: readonly Zone[]): Zone | undefined {
  return twinAmong(entered, zones, shortPlace);
}
