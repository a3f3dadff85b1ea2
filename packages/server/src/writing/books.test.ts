import { randomUUID } from 'node:crypto';

import {
  type Books,
  Draft,
  NO_HISTORY,
  operationSchema,
  outcomeOf,
  reviewDraft,
  toIso,
} from '@mbi/domain';
import fc from 'fast-check';

import { openDatabase } from '../database/open';
import { cleanUp, ENGINES, northGoods, openBeside, startTestServer, TestUser } from '../testing';
import { LoadedBooks } from './books';
import { CompanyReader } from './reader';

const NOW = Date.UTC(2030, 0, 1);
const nothing = () => undefined;
const EMPTY: Books = {
  ...{ branch: nothing, zone: nothing, item: nothing, level: nothing },
  ...{ itemByBarcode: nothing, itemBySku: nothing, zoneByPlace: nothing },
  ...{ zonesOf: () => [], ledger: NO_HISTORY },
  ...{ unitsOfItem: () => 0, unitsInZone: () => 0 },
};

const ids = (count: number) => Array.from({ length: count }, () => randomUUID());
const [branches, zones, items] = [ids(2), ids(3), ids(3)];
const one = fc.constantFrom;
const place = { itemId: one(...items.slice(0, 2)), zoneId: one(...zones.slice(0, 2)) };
const itemKeys = {
  sku: one('a', 'A', 'b', null),
  barcode: one('049000000443', '04904403', '4006381333931', null),
};
const someCode = one('049000000443', '04904403', '14006381333938', '73513537');
const step = (weight: number, kind: string, payload: fc.Arbitrary<object>) => ({
  weight,
  arbitrary: fc.record({
    kind: one(kind),
    payload,
    minutesAgo: fc.integer({ min: -2, max: 30 }),
    endsBatch: fc.boolean(),
  }),
});
const someFields = (model: Record<string, fc.Arbitrary<unknown>>) =>
  fc.record(model, { noNullPrototype: true });
const steps = fc.array(
  fc.oneof(
    step(
      12,
      'stock.adjust',
      someFields({ ...place, delta: fc.integer({ min: -3, max: 3 }), reason: one('other') }),
    ),
    step(
      14,
      'stock.adjust',
      someFields({
        ...place,
        delta: fc.integer({ min: -3, max: 3 }),
        reason: one('counted'),
        count: someFields({ quantity: fc.nat(3) }),
        tallyId: one(null, randomUUID()),
      }),
    ),
    step(
      8,
      'stock.transfer',
      someFields({
        itemId: place.itemId,
        fromZoneId: place.zoneId,
        toZoneId: one(...zones),
        quantity: one(1, 2),
      }),
    ),
    step(10, 'undo', someFields({ back: fc.nat(6) })),
    step(2, 'item.create', someFields({ id: one(...items), name: one('Nut'), ...itemKeys })),
    step(4, 'item.update', someFields({ id: one(...items), changes: someFields(itemKeys) })),
    step(
      4,
      'item.addBarcode',
      someFields({ id: one(...items), barcode: someCode, units: one(1, 6) }),
    ),
    step(2, 'item.removeBarcode', someFields({ id: one(...items), barcode: someCode })),
    step(
      2,
      'item.setMinimum',
      someFields({ id: one(...items), branchId: one(...branches), minimum: one(0, 5, null) }),
    ),
    step(
      2,
      'zone.create',
      someFields({ id: one(...zones), branchId: one(...branches), name: one('z0', 'Z1', 'Z2') }),
    ),
    step(
      2,
      'zone.update',
      someFields({ id: one(...zones), changes: someFields({ name: one('z0', 'Z1', 'Z2') }) }),
    ),
    ...['archive', 'restore', 'delete'].flatMap(action =>
      Object.entries({ branch: branches, zone: zones, item: items }).map(([noun, pool]) =>
        step(1, `${noun}.${action}`, someFields({ id: one(...pool) })),
      ),
    ),
  ),
  { minLength: 40, maxLength: 60 },
);

function undoOf({
  id,
  kind,
  payload,
}: {
  id: string;
  kind: string;
  payload: Record<string, unknown>;
}) {
  const swapped = { fromZoneId: payload.toZoneId, toZoneId: payload.fromZoneId };
  return { kind, payload: { ...payload, ...swapped, count: null, undoes: id } };
}

// A draft over empty books holds everything in memory, so it shows what the server failed to load.
test.each(ENGINES)('on %s, any batching decides as books held whole in memory do', async engine => {
  const server = await startTestServer(engine, { now: () => NOW });
  const db = await openBeside(server.storage);
  const owner = await TestUser.signIn(server);
  const actor = { userId: owner.id, role: 'owner', now: toIso(NOW) } as const;

  const property = fc.asyncProperty(steps, async planned => {
    const company = await owner.createCompany();
    const opening = [
      ...branches.map(id => company.op('branch.create', { id, name: 'Depot', kind: 'store' }, 0)),
      ...[0, 1].map(n =>
        company.op('zone.create', { id: zones[n], branchId: branches[0], name: `Z${n}` }, 0),
      ),
      ...[0, 1].map(n => company.op('item.create', { id: items[n], name: `Item ${n}` }, 0)),
      company.op(
        'stock.adjust',
        { itemId: items[0], zoneId: zones[0], delta: 3, reason: 'other' },
        0,
      ),
    ];
    const batches = [opening, []];
    for (const { minutesAgo, endsBatch, ...wanted } of planned) {
      const at = NOW - minutesAgo * 60_000;
      const moves = batches.flat().filter(op => op.kind.startsWith('stock.'));
      const { kind, payload } =
        'back' in wanted.payload
          ? undoOf((moves.at(-1 - Number(wanted.payload.back)) ?? moves[0]) as never)
          : wanted;
      batches
        .at(-1)!
        .push(
          company.op(
            kind,
            'changes' in payload ? { ...payload, updatedAt: toIso(at) } : payload,
            at,
          ),
        );
      if (endsBatch) batches.push([]);
    }

    const model = new Draft(EMPTY);
    for (const batch of batches) {
      const expected = batch.map(op =>
        outcomeOf(op.id, model.apply(operationSchema.parse(op), actor)),
      );
      expect(await owner.batch(batch)).toEqual(expected);
    }
    const nothingEarlier = { latestLines: () => [], tallyCounts: () => [] };
    reviewDraft(model, EMPTY, nothingEarlier);
    const page = await company.page();
    const byId = (records: { id: string }[]) => new Map(records.map(record => [record.id, record]));
    expect([page.branches, page.zones, page.items, page.stockLevels].map(byId)).toEqual([
      model.branches,
      model.zones,
      model.items,
      model.levels,
    ]);
    expect(page.activity.slice(1)).toMatchObject(model.entries);
    const lines = await db
      .selectFrom('movements')
      .selectAll()
      .where('companyId', '=', company.id)
      .execute();
    for (const { id, quantity } of page.stockLevels) {
      expect(
        lines.reduce((sum, line) => sum + (line.itemId + line.zoneId === id ? line.delta : 0), 0),
      ).toBe(quantity);
    }
  });
  await fc.assert(property, {
    seed: 1,
    numRuns: engine === 'sqlite' ? 25 : 10,
    endOnFailure: true,
  });
});

test('a rule that reads what its operation did not list throws', async () => {
  const server = await startTestServer('sqlite');
  const { company, adjust, bolt, depot, shop, zoneA, zoneB } = await northGoods(server);
  await company.apply([adjust(0, 'counted', { count: { quantity: 50 } }, server.now() - 1_000)]);
  const database = await openDatabase(server.storage);
  cleanUp(() => database.db.destroy());
  const reader = new CompanyReader(database, database.db, company.id, server.now());
  const books = await LoadedBooks.load(reader, [operationSchema.parse(adjust(-1, 'sold'))]);
  const level = books.level(bolt, zoneA)!;
  expect(level.quantity).toBe(50);
  for (const read of [
    () => books.branch(shop),
    () => books.zone(zoneB),
    () => books.item(zoneA),
    () => books.level(bolt, zoneB),
    () => books.itemByBarcode('04006381333931'),
    () => books.itemBySku('a'),
    () => books.zonesOf(depot),
    () => books.zoneByPlace(depot, 'a'),
    () => books.unitsOfItem(bolt),
    () => books.unitsInZone(zoneA),
    () => books.ledger.countsAround(level, toIso(0)),
    () => books.ledger.flowBetween(level, null, null),
    () => books.ledger.linesAbout(bolt),
  ]) {
    expect(read).toThrow('which readSet.ts does not list');
  }
});
