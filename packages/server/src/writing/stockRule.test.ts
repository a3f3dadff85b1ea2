import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { sql } from 'kysely';

import { shelves } from '../database/migrations/shelves';
import { ENGINES, northGoods, openBeside, startTestServer } from '../testing';

// The oracle keeps only what was done and not undone, and works each figure out from scratch.

interface Deed {
  id: string;
  zone: number;
  minute: number;
  delta?: number;
  counted?: number;
  isMove?: boolean;
}

/** By time, with counts last, and otherwise as they arrived. */
const timeline = (deeds: Deed[], zone: number) =>
  deeds
    .filter(deed => deed.zone === zone)
    .sort((a, b) => a.minute - b.minute || Number('counted' in a) - Number('counted' in b));
const bookAfter = (deeds: Deed[]) =>
  deeds.reduce((book, deed) => deed.counted ?? book + deed.delta!, 0);

function bookBefore(deeds: Deed[], count: Deed) {
  const line = timeline(deeds, count.zone);
  return bookAfter(line.slice(0, line.indexOf(count)));
}

/** Since which minute the zone has held the item without being emptied by a transfer. */
function heldSince(line: Deed[]) {
  const emptied = line.findLastIndex(
    (deed, index) => deed.isMove && deed.delta! < 0 && bookAfter(line.slice(0, index + 1)) === 0,
  );
  return line.slice(emptied + 1).find(deed => (deed.counted ?? deed.delta!) > 0)?.minute;
}

const ZONES = [0, 1, 2];
const quantitiesOf = (deeds: Deed[]) => ZONES.map(zone => bookAfter(timeline(deeds, zone)));

function fits(deeds: Deed[], source?: Deed) {
  const count =
    source &&
    timeline(deeds, source.zone).find(deed => 'counted' in deed && deed.minute >= source.minute);
  return Math.min(...quantitiesOf(deeds), count ? bookBefore(deeds, count) : 0) >= 0;
}

const stories = fc.array(
  fc.record({
    kind: fc.constantFrom('receive', 'sell', 'count', 'move', 'undo'),
    zone: fc.constantFrom(0, 0, 1, 2),
    units: fc.integer({ min: 1, max: 9 }),
    minute: fc.nat(15),
    endsBatch: fc.boolean(),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

test.each(ENGINES)('on %s, the book is the latest count plus what moved after it', async engine => {
  const server = await startTestServer(engine);
  const { owner, company, depot, zoneA, zoneB } = await northGoods(server);
  const zoneIds = [zoneA, zoneB, await company.create('zone', { branchId: depot, name: 'C' })];
  const startMs = server.now() - 3_600_000;

  const runs = fc.sample(stories, { seed: 1, numRuns: 200 }).map(story => {
    const itemId = randomUUID();
    const batches: { op: ReturnType<typeof company.op>; status: string }[][] = [[]];
    let deeds: Deed[] = [];
    for (const { kind, zone, units, minute, endsBatch } of story) {
      const sent = batches.flat();
      const op = (name: string, payload: object) =>
        company.op(name, { itemId, zoneId: zoneIds[zone], ...payload }, startMs + minute * 60_000);
      const undone = kind === 'undo' ? sent.at(-units)?.op : undefined;
      let [made, next, isAllowed] = [op('', {}), deeds, true];
      let source: Deed | undefined;
      if (undone) {
        const { fromZoneId: toZoneId, toZoneId: fromZoneId } = undone.payload as never;
        const back = { fromZoneId, toZoneId, count: null, undoes: undone.id };
        made = op(undone.kind, { ...undone.payload, ...back });
        next = deeds.filter(deed => deed.id !== undone.id);
        isAllowed = next.length < deeds.length;
      } else if (kind === 'move') {
        const to = (zone + 1 + (units % 2)) % 3;
        const ends = { fromZoneId: zoneIds[zone], toZoneId: zoneIds[to] };
        made = op('stock.transfer', { ...ends, quantity: units });
        source = { id: made.id, zone, minute, delta: -units, isMove: true };
        next = [...deeds, source, { ...source, zone: to, delta: units }];
      } else if (kind === 'count') {
        const counted = 2 * (units - 1);
        made = op('stock.adjust', { delta: 0, reason: 'counted', count: { quantity: counted } });
        next = [...deeds, { id: made.id, zone, minute, counted }];
      } else {
        const delta = kind === 'sell' ? -units : 2 * units;
        // Without `count`, this reason is a movement like any other.
        made = op('stock.adjust', { delta, reason: units % 3 ? 'other' : 'counted' });
        next = [...deeds, { id: made.id, zone, minute, delta }];
      }
      const isApplied = isAllowed && fits(next, source);
      if (isApplied) deeds = next;
      batches.at(-1)!.push({ op: made, status: isApplied ? 'applied' : 'rejected' });
      if (endsBatch) batches.push([]);
    }
    return { itemId, batches, deeds };
  });

  await company.apply(runs.map(run => company.op('item.create', { id: run.itemId, name: 'Nut' })));
  for (let round = 0; runs.some(run => run.batches[round]); round++) {
    for (let first = 0; first < runs.length; first += 100) {
      const sent = runs.slice(first, first + 100).flatMap(run => run.batches[round] ?? []);
      const outcomes = await owner.batch(sent.map(({ op }) => op));
      expect(outcomes.map(({ status }) => status)).toEqual(sent.map(({ status }) => status));
    }
  }

  const levels = new Map(
    (await company.pages()).flatMap(page => page.stockLevels).map(level => [level.id, level]),
  );
  const minuteOf = (time?: string | null) =>
    time ? (Date.parse(time) - startMs) / 60_000 : undefined;
  for (const { itemId, deeds } of runs) {
    const held = zoneIds.map(zoneId => levels.get(itemId + zoneId));
    expect(held.map(level => level?.quantity ?? 0)).toEqual(quantitiesOf(deeds));
    const counts = deeds.filter(deed => 'counted' in deed);
    for (const [zone, level] of held.entries()) {
      const line = timeline(deeds, zone);
      const count = timeline(counts, zone).at(-1);
      expect({
        countedAt: minuteOf(level?.countedAt),
        counted: level?.countedQuantity ?? undefined,
        carriedSince: minuteOf(level?.carriedSince),
        heldSince: level?.emptiedAt ? undefined : minuteOf(level?.heldSince),
      }).toEqual({
        countedAt: count?.minute,
        counted: count?.counted,
        carriedSince: line[0]?.minute,
        heldSince: heldSince(line),
      });
    }
    // With its corrections, each count shows the true loss or surplus.
    const { entries } = await company.activity(`itemId=${itemId}&type=adjustment&limit=500`);
    const differenceOf = ({ id }: Deed) =>
      entries
        .filter(e => e.type === 'adjustment' && (e.after.corrects ?? e.entityId) === id)
        .reduce((sum, entry) => sum + (entry.after as { delta: number }).delta, 0);
    expect(counts.map(differenceOf)).toEqual(
      counts.map(count => count.counted! - bookBefore(deeds, count)),
    );
  }

  // The upgrade works the same fields out from the ledger alone.
  const db = await openBeside(server.storage);
  const readLevels = () =>
    db.selectFrom('stockLevels').selectAll().orderBy('itemId').orderBy('zoneId').execute();
  const written = await readLevels();
  const times = { carriedSince: null, heldSince: null, emptiedAt: null };
  await db
    .updateTable('stockLevels')
    .set({ ...times, countedQuantity: null, countedBy: null })
    .execute();
  for (const step of shelves(engine).filter(text => !/^(alter|create)/.test(text))) {
    await sql.raw(step).execute(db);
  }
  expect(await readLevels()).toEqual(written);
});
