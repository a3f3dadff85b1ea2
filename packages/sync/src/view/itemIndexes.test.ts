import {
  barcodeKeyOf,
  checkDigitOf,
  type PackedItem,
  type PackedLevel,
  shortageOf,
  sortNaturally,
} from '@mbi/domain';
import { SEARCHED_ITEMS, SEARCHES } from '@mbi/domain/src/testing/searchCases';
import fc from 'fast-check';

import { type ItemRecords, NOTHING_CONFIRMED } from '../company/companyState';
import { ItemMerger } from '../company/itemMerger';
import type { PendingOp } from '../company/queue';
import { ItemSearch } from './itemSearch';
import { Replay } from './replay';

type Row = [PackedItem, PackedLevel[]];

const ZONE_IDS = ['0000-000a', '0000-000b'];
const idOf = (number: number) =>
  `000${number % 3}0000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const BRANCH_ID = idOf(999);
const ZONES = { 0: ZONE_IDS.map(id => ({ id, branchId: BRANCH_ID })) };
const barcodeOf = (number: number) => `40063813339${number}${checkDigitOf(`40063813339${number}`)}`;

function rowOf(
  number: number,
  name: string,
  barcode: string | null = null,
  sku: string | null = null,
): Row {
  return [[idOf(number), name, sku, barcode, 'pcs', 0, 0, null, null], []];
}

function withRows(held: ItemRecords, rows: readonly Row[]) {
  const merger = new ItemMerger(held);
  for (const [item, levels] of rows) {
    levels.slice(0, 1).forEach(level => merger.addLevel(item[0], level));
    merger.addItem(item, levels.slice(1));
  }
  return merger.result(ZONES);
}

function openBooks() {
  const replay = new Replay('company');
  const search = new ItemSearch(replay);
  const show = (records: ItemRecords, waiting: PendingOp[] = []) =>
    replay.update(
      { ...NOTHING_CONFIRMED, ...records },
      { waiting, replayed: waiting, rejected: [] },
      { userId: 'ann', role: 'owner' },
    );
  return { books: replay.confirmed, search, show };
}

describe.each(['before', 'after'])('search %s the warm-up', moment => {
  const { books, search, show } = openBooks();
  const rows = SEARCHED_ITEMS.map(({ name, barcode, sku, otherBarcodes }, number): Row => {
    const codes = otherBarcodes?.map(code => [code.barcode, code.units]);
    return [[...rowOf(number, name, barcode, sku)[0], codes], []];
  });
  show(withRows(NOTHING_CONFIRMED, rows));
  while (moment === 'after' && books.warmUp());
  const nameOf = id => books.item(id)?.name;

  test.each(SEARCHES)('for “%s” finds %j', (query, names) => {
    expect(search.find(query, 'active').map(nameOf)).toEqual(names);
    expect(search.find(query, 'active', 1).map(nameOf)).toEqual(names.slice(0, 1));
    expect(search.find(query, 'archived')).toEqual([]);
  });

  test.each([
    ['tea', 'Tea'],
    ['blanche', 'Étagère blanche'],
    ['pipe', undefined],
    ['sk12', undefined],
    ['', undefined],
  ])('and Enter after “%s” opens %s', (query, name) => {
    const id = search.onlyMatch(query, 'active');
    expect(id && nameOf(id)).toBe(name);
  });
});

test('waiting changes to items are listed in their places', () => {
  const { search, show } = openBooks();
  const records = withRows(
    NOTHING_CONFIRMED,
    ['Axe', 'Bolt', 'Cog', 'Drill'].map((name, number) => rowOf(number, name)),
  );
  const at = '2030-01-07T09:00:00.000Z';
  show(
    records,
    [
      { kind: 'item.update', payload: { id: idOf(0), changes: { name: 'Wedge' }, updatedAt: at } },
      { kind: 'item.archive', payload: { id: idOf(1) } },
      { kind: 'item.delete', payload: { id: idOf(2) } },
      { kind: 'item.create', payload: { id: idOf(4), name: 'Clamp' } },
    ].map(change => ({ operation: { ...change, clientCreatedAt: at } }) as PendingOp),
  );
  expect(search.find('', 'active')).toEqual([4, 3, 0].map(idOf));
  expect(search.find('', 'archived')).toEqual([idOf(1)]);
  expect(search.find('axe', 'all')).toEqual([]);

  show(records);
  expect(search.find('', 'active')).toEqual([0, 1, 2, 3].map(idOf));
});

describe('a search’s short cuts', () => {
  const names = ['Nut 2', 'Nut 10', 'Wing nut', 'Écrou', 'Bolt', 'Tub', 'Nutmeg 12'];
  const rows = Array.from({ length: 700 }, (_, number) => rowOf(number, names[number % 7]!));
  const queries = fc.array(fc.stringMatching(/^[nutb12 -]{0,5}$/), { maxLength: 30 });
  const opened = () => {
    const { search, show } = openBooks();
    show(withRows(NOTHING_CONFIRMED, rows));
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

  test('give the start of the whole result up to a limit, over several shards', () => {
    const padding = 'x'.repeat(1_500);
    const longRows = rows.map((_, number) =>
      rowOf(number, `${names[number % 7]} ${padding}`, null, number === 5 ? 'N' : null),
    );
    const records = withRows(NOTHING_CONFIRMED, longRows);
    expect(Object.keys(records.names).length).toBeGreaterThan(2);
    const searchOf = () => {
      const { search, show } = openBooks();
      show(records);
      return search;
    };
    expect(searchOf().find('n', 'active', 1)).toEqual([idOf(5)]);
    const limits = fc.infiniteStream(fc.integer({ min: 1, max: 700 }));
    const isStart = fc.property(queries, limits, (typed, nextLimits) => {
      const search = searchOf();
      for (const query of typed) {
        const limit = nextLimits.next().value;
        const whole = searchOf().find(query, 'active');
        expect(search.find(query, 'active', limit)).toEqual(whole.slice(0, limit));
      }
    });
    fc.assert(isStart, { seed: 1 });
  });

  test.each([2, 40])('list %d items of a zone as the whole list does', count => {
    const held = new Set(rows.slice(0, count).map(([item]) => item[0]));
    for (const query of ['', 'nut']) {
      const listed = opened().find(query, 'all');
      expect(opened().findAmong(held, query)).toEqual(listed.filter(id => held.has(id)));
    }
  });

  test('follow a zone through other items and new names', () => {
    const { search, show } = openBooks();
    const listed = (...numbers: number[]) => search.findAmong(new Set(numbers.map(idOf)), '');
    const records = withRows(NOTHING_CONFIRMED, rows);
    show(records);
    expect(listed(0, 4)).toEqual([4, 0].map(idOf));
    expect(listed(0, 5)).toEqual([0, 5].map(idOf));

    const at = '2030-01-07T09:00:00.000Z';
    const payload = { id: idOf(5), changes: { name: 'Axe' }, updatedAt: at };
    show(records, [
      { operation: { kind: 'item.update', payload, clientCreatedAt: at } } as PendingOp,
    ]);
    expect(listed(0, 5)).toEqual([5, 0].map(idOf));
    show(records);
    expect(listed(0, 5)).toEqual([0, 5].map(idOf));
    show(withRows(records, [rowOf(0, 'Zinc'), rowOf(5, 'Axe')]));
    expect(listed(0, 5)).toEqual([5, 0].map(idOf));
  });
});

test('look-ups are right before, while and after the indexes are built', () => {
  const rows = Array.from({ length: 3_000 }, (_, number): Row => [
    rowOf(number, 'Nut', number < 10 ? barcodeOf(number) : null, `N-${number}`)[0],
    [[ZONE_IDS[number < 5 ? 0 : 1]!, number % 2, 1, 0, null]],
  ]);
  const records = withRows(NOTHING_CONFIRMED, rows);
  for (const steps of [0, 3, 100]) {
    const { books, show } = openBooks();
    show(records);
    for (let step = 0; step < steps; step++) books.warmUp();
    expect([...books.itemIdsIn(ZONE_IDS[0]!)].sort()).toEqual([idOf(3), idOf(1)]);
    for (let number = 0; number < 20; number++) {
      expect(books.itemBySku(`n-${number}`)?.id).toBe(idOf(number));
      expect(books.itemByBarcode(barcodeKeyOf(barcodeOf(number % 10)))?.id).toBe(idOf(number % 10));
    }
    expect(books.itemBySku(barcodeOf(1))).toBeUndefined();
  }
});

test('SKUs with the same hash are told apart, also after one has changed', () => {
  const { books, show } = openBooks();
  const found = () => ['sku-19800', 'sku-216492'].map(key => books.itemBySku(key)?.id);
  const first = withRows(NOTHING_CONFIRMED, [rowOf(1, 'Nut', null, 'SKU-19800')]);
  show(first);
  expect(found()).toEqual([idOf(1), undefined]);
  const both = withRows(first, [rowOf(2, 'Bolt', null, 'SKU-216492')]);
  show(both);
  expect(found()).toEqual([idOf(1), idOf(2)]);
  show(withRows(both, [rowOf(1, 'Nut', null, 'N-1')]));
  expect(found()).toEqual([undefined, idOf(2)]);
});

test('the indexes agree with a plain scan after any pulls, restores and warm-ups', () => {
  const row = fc
    .record({
      number: fc.nat(7),
      name: fc.constantFrom('Nut 2', 'Nut 10', 'Écrou', 'bolt'),
      barcode: fc.option(fc.nat(3).map(barcodeOf)),
      other: fc.option(fc.nat(3).map(barcodeOf)),
      minimum: fc.option(fc.nat(2)),
      archived: fc.constantFrom(0 as const, 1 as const),
      deletedAtMs: fc.constantFrom(null, null, 1),
      levels: fc.dictionary(fc.constantFrom(...ZONE_IDS), fc.nat(2)),
    })
    .map(({ number, name, barcode, other, minimum, archived, deletedAtMs, levels }): Row => [
      [
        idOf(number),
        name,
        null,
        barcode,
        'pcs',
        archived,
        0,
        deletedAtMs,
        null,
        other && [[other, 6]],
        minimum === null ? null : { [BRANCH_ID]: minimum },
      ],
      Object.entries(levels).map(([zoneId, units]): PackedLevel => [zoneId, units, 1, 0, null]),
    ]);
  const pull = fc.record({
    rows: fc.array(row, { maxLength: 5 }),
    isRestore: fc.constantFrom(false, false, false, true),
    then: fc.constantFrom('read', 'read', 'warm up', 'nothing'),
  });
  const keysOf = (item: PackedItem) =>
    item[7] === null ? [item[3], item[9]?.[0][0]].filter(Boolean).map(barcodeKeyOf) : [];
  const shortageIn = ([{ 0: id, 5: archived, 7: deleted, 10: minimums }, levels]: Row) => {
    const quantity = levels.reduce((sum, level) => sum + level[1], 0);
    const stock = { quantity, minimum: minimums?.[BRANCH_ID], isCarried: levels.length > 0 };
    return archived || deleted || !shortageOf(stock) ? [] : [[id, shortageOf(stock)]];
  };

  const plainlyMerged = (rows: Row[], [item, levels]: Row): Row[] => {
    const held = rows.find(([[id]]) => id === item[0]);
    const kept = held?.[1].filter(([zoneId]) => !levels.some(([id]) => id === zoneId)) ?? [];
    return [...rows.filter(other => other !== held), [item, [...kept, ...levels]]];
  };

  const agrees = fc.property(fc.array(pull, { maxLength: 10 }), pulls => {
    const { books, search, show } = openBooks();
    let records: ItemRecords = NOTHING_CONFIRMED;
    let all: Row[] = [];
    for (const { rows, isRestore, then } of pulls) {
      const next = rows.reduce(plainlyMerged, isRestore ? [] : all);
      const keys = next.flatMap(([item]) => keysOf(item));
      // The server never lets two items share a barcode.
      if (new Set(keys).size < keys.length) continue;
      all = next;
      show((records = withRows(isRestore ? NOTHING_CONFIRMED : records, rows)));
      if (then === 'warm up') books.warmUp();
      if (then !== 'read') continue;

      const active = all.map(([item]) => item).filter(item => !item[5] && item[7] === null);
      const byId = active.sort((a, b) => a[0].localeCompare(b[0]));
      expect(search.find('', 'active')).toEqual(
        sortNaturally(byId, item => item[1]).map(item => item[0]),
      );
      const archived = all.filter(([item]) => item[5] && item[7] === null && /^Nut/.test(item[1]));
      expect(new Set(search.find('nut', 'archived'))).toEqual(
        new Set(archived.map(([[id]]) => id)),
      );
      for (const key of [0, 1, 2, 3].map(barcodeOf).map(barcodeKeyOf)) {
        expect(books.itemByBarcode(key)?.id).toBe(
          all.find(([item]) => keysOf(item).includes(key))?.[0][0],
        );
      }
      expect(books.shortagesIn(BRANCH_ID)).toEqual(new Map(all.flatMap(shortageIn)));
      for (const zoneId of ZONE_IDS) {
        const unitsOf = ([, levels]: Row) => levels.find(([id]) => id === zoneId)?.[1] ?? 0;
        const heldIds = all.filter(unitsOf).map(([item]) => item[0]);
        expect(new Set(books.itemIdsIn(zoneId))).toEqual(new Set(heldIds));
        expect(books.unitsInZone(zoneId)).toBe(all.reduce((sum, each) => sum + unitsOf(each), 0));
      }
    }
  });
  fc.assert(agrees, { seed: 1, numRuns: 500 });
});
