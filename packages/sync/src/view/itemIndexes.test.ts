import {
  barcodeKeyOf,
  checkDigitOf,
  type PackedItem,
  type PackedLevel,
  sortNaturally,
} from '@mbi/domain';
import fc from 'fast-check';

import { type ItemRow, itemShardOf, NOTHING_CONFIRMED } from '../company/companyState';
import { ShardEditor, type Shards } from '../storage/shards';
import { ItemSearch } from './itemSearch';
import { Replay } from './replay';

const ZONE_IDS = ['A', 'B'];
const idOf = (number: number) => `000${number % 3}0000-0000-4000-8000-${number}00000000000`;
const barcodeOf = (number: number) => `40063813339${number}${checkDigitOf(`40063813339${number}`)}`;

function rowOf(
  number: number,
  name: string,
  barcode: string | null = null,
  sku: string | null = null,
): ItemRow {
  return [[idOf(number), name, sku, barcode, 'pcs', 0, 0, null, null], []];
}

function withRows(shards: Shards<ItemRow>, rows: readonly ItemRow[]) {
  const editor = new ShardEditor(shards, row => row[0][0]);
  for (const row of rows) editor.edit(itemShardOf(row[0][0]), row[0][0], () => row);
  return editor.result();
}

function openBooks() {
  const replay = new Replay('company');
  const search = new ItemSearch(replay);
  const show = (items: Shards<ItemRow>) =>
    replay.update(
      { ...NOTHING_CONFIRMED, items },
      { waiting: [], rejected: [] },
      { userId: 'ann', role: 'owner' },
    );
  return { books: replay.confirmed, search, show };
}

describe('search', () => {
  const { books, search, show } = openBooks();
  show(
    withRows({}, [
      rowOf(1, 'Zinc', '049000000443'),
      rowOf(2, 'Shelf 10', '050000463916'),
      rowOf(3, 'Étagère blanche'),
      rowOf(4, 'Shelf 2', null, 'SH-2'),
      rowOf(5, 'Éclair'),
    ]),
  );

  test.each([
    ['', ['Éclair', 'Étagère blanche', 'Shelf 2', 'Shelf 10', 'Zinc']],
    ['etagere', ['Étagère blanche']],
    ['ÉTAGÈRE', ['Étagère blanche']],
    ['blanche eta', ['Étagère blanche']],
    ['sh-2', ['Shelf 2']],
    ['0050000463916', ['Shelf 10']],
    ['04904403', ['Zinc']],
    ['blanche zinc', []],
  ])('for “%s” finds %j', (query, names) => {
    expect(search.find(query, 'active').map(id => books.item(id)!.name)).toEqual(names);
  });
});

describe('a search’s short cuts', () => {
  const names = ['Nut 2', 'Nut 10', 'Wing nut', 'Écrou', 'Bolt', 'Tub', 'Nutmeg 12'];
  const rows = Array.from({ length: 70 }, (_, number) => rowOf(number, names[number % 7]!));
  const queries = fc.array(fc.stringMatching(/^[nutb1 ]{0,4}$/), { maxLength: 30 });
  const opened = () => {
    const { search, show } = openBooks();
    show(withRows({}, rows));
    return search;
  };

  test('never let earlier queries change a result', () => {
    const isIndependent = fc.property(queries, typed => {
      const search = opened();
      for (const query of typed) {
        expect(search.find(query, 'active')).toEqual(opened().find(query, 'active'));
      }
    });
    fc.assert(isIndependent, { seed: 1 });
  });

  test.each([3, 40])('list %d items of a zone as the whole list does', count => {
    const held = new Set(rows.slice(0, count).map(([item]) => item[0]));
    for (const query of ['', 'nut']) {
      const listed = opened().find(query, 'all');
      expect(opened().findAmong(held, query)).toEqual(listed.filter(id => held.has(id)));
    }
  });
});

test('the indexes agree with a plain scan after any pulls, restores and warm-ups', () => {
  const row = fc
    .record({
      number: fc.nat(7),
      name: fc.constantFrom('Nut 2', 'Nut 10', 'Écrou', 'bolt'),
      barcode: fc.option(fc.nat(3).map(barcodeOf)),
      archived: fc.constantFrom(0 as const, 1 as const),
      deletedAtMs: fc.constantFrom(null, null, 1),
      levels: fc.dictionary(fc.constantFrom(...ZONE_IDS), fc.nat(2)),
    })
    .map(({ number, name, barcode, archived, deletedAtMs, levels }): ItemRow => [
      [idOf(number), name, null, barcode, 'pcs', archived, 0, deletedAtMs, null],
      Object.entries(levels).map(([zoneId, units]): PackedLevel => [zoneId, units, 1, 0, null]),
    ]);
  const pull = fc.record({
    rows: fc.array(row, { maxLength: 5 }),
    isRestore: fc.constantFrom(false, false, false, true),
    then: fc.constantFrom('read', 'read', 'warm up', 'nothing'),
  });
  const keyOf = (item: PackedItem) => (item[7] === null && item[3] ? barcodeKeyOf(item[3]) : null);

  const agrees = fc.property(fc.array(pull, { maxLength: 10 }), pulls => {
    const { books, search, show } = openBooks();
    let shards: Shards<ItemRow> = {};
    for (const { rows, isRestore, then } of pulls) {
      const next = withRows(isRestore ? {} : shards, rows);
      const all = Object.values(next).flat();
      const keys = all.flatMap(([item]) => keyOf(item) ?? []);
      // The server never lets two items share a barcode.
      if (new Set(keys).size < keys.length) continue;
      show((shards = next));
      if (then === 'warm up') books.warmUp();
      if (then !== 'read') continue;

      const active = all.map(([item]) => item).filter(item => !item[5] && item[7] === null);
      const byId = active.sort((a, b) => a[0].localeCompare(b[0]));
      expect(search.find('', 'active')).toEqual(
        sortNaturally(byId, item => item[1]).map(item => item[0]),
      );
      for (const key of [0, 1, 2, 3].map(barcodeOf)) {
        expect(books.itemByBarcode(key)?.id).toBe(
          all.find(([item]) => keyOf(item) === key)?.[0][0],
        );
      }
      for (const zoneId of ZONE_IDS) {
        const unitsOf = ([, levels]: ItemRow) => levels.find(([id]) => id === zoneId)?.[1] ?? 0;
        const heldIds = all.filter(unitsOf).map(([item]) => item[0]);
        expect(new Set(books.itemIdsIn(zoneId))).toEqual(new Set(heldIds));
        expect(books.unitsInZone(zoneId)).toBe(all.reduce((sum, each) => sum + unitsOf(each), 0));
      }
    }
  });
  fc.assert(agrees, { seed: 1, numRuns: 500 });
});
