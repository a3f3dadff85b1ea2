import { labelLinkOf, type StockOperation } from '@mbi/domain';
import { refillSourceId } from '@mbi/sync';

import type { Phone } from '../world/phone';
import { ANN, badge, BOB, openShop, type Shop } from './testing/shop';

const HOUR = 3_600_000;
let shop: Shop, ann: Phone, goodsIn: string, overflow: string, till: string, nut: string;

const tally = () => ann.device.company.tally;
const review = () => tally().review(ann.view.tally!);
const labelOf = (id: string, kind: 'zone' | 'item' = 'zone') =>
  labelLinkOf('https://stock.example.com', { kind, id });
const scanLabel = (id: string, kind?: 'item') => shop.finish(tally().scan(labelOf(id, kind)));
/** Each line as "item quantity from→to", in the review's order. */
const lines = () =>
  review().lines.map(({ line, zoneId, toZoneId }) => {
    const route = [zoneId, toZoneId].flatMap(id => ann.view.zone(id ?? '')?.name ?? []).join('→');
    const wanted = line.wanted === undefined ? '' : `/${line.wanted}`;
    return `${ann.view.item(line.itemId)!.name} ${line.quantity}${wanted} ${route}`;
  });
const held = (itemId: string, ...zoneIds: string[]) =>
  zoneIds.map(zoneId => ann.view.quantity(itemId, zoneId));

async function meanwhile(...changes: Parameters<Shop['office']['apply']>[1]) {
  await shop.pass(1_000);
  await shop.office.apply(shop.companyId, changes);
  await shop.pass(1_000);
}

/** Depot: A holds 50 bolts and 10 nuts, Overflow 80 bolts, Goods in nothing. Store: B and Till. */
beforeEach(async () => {
  shop = await openShop();
  [goodsIn, overflow, till, nut] = [shop.newId(), shop.newId(), shop.newId(), shop.newId()];
  await meanwhile(
    shop.change('zone.create', { id: goodsIn, branchId: shop.depot, name: 'Goods in' }),
    shop.change('zone.create', { id: overflow, branchId: shop.depot, name: 'Overflow' }),
    shop.change('zone.create', { id: till, branchId: shop.store, name: 'Till' }),
    shop.change('item.create', { id: nut, name: 'Nut' }),
    shop.adjust(10, { itemId: nut }),
    shop.adjust(80, { zoneId: overflow }),
    shop.adjust(2, { zoneId: shop.zoneB }),
  );
  ann = await shop.phoneOf(ANN);
});

describe('a move from a whole branch', () => {
  beforeEach(() => shop.begin(ann, 'move', { placeId: shop.depot, destinationId: shop.store }));

  test.each([
    [50, ['Bolt M6 50 A→B']],
    [51, ['Bolt M6 51 Overflow→B']],
    [100, ['Bolt M6 20 A→B', 'Bolt M6 80 Overflow→B']],
  ])(
    'takes %d from the own shelf if that holds enough, else the fullest',
    async (units, expected) => {
      await shop.scan(ann, units);
      expect(lines()).toEqual(expected);
    },
  );

  test('keeps a chosen shelf, with the remainder as a second line', async () => {
    await shop.scan(ann, 60);
    await shop.finish(tally().editLine({ itemId: shop.bolt, fromZoneId: shop.zoneA }));
    await scanLabel(shop.bolt, 'item');
    expect(lines()).toEqual(['Bolt M6 50 A→B', 'Bolt M6 11 Overflow→B']);
    await shop.saveTally(ann);
    expect(held(shop.bolt, shop.zoneA, overflow, shop.zoneB)).toEqual([0, 69, 63]);
  });

  test('never takes from its destination, and names what no shelf holds', async () => {
    await shop.finish(tally().change({ destinationId: shop.zoneA }));
    await shop.scan(ann, 81);
    await shop.scan(ann, 1, nut);
    expect(review().lines.map(({ problem }) => problem?.reason)).toEqual([
      'Only 80 available',
      'None in Depot',
    ]);
    await shop.finish(tally().takeWhatIsThere());
    await shop.saveTally(ann);
    expect(held(shop.bolt, shop.zoneA, overflow)).toEqual([130, 0]);
  });

  test('asks for a line with no shelf there, and the answer serves the rest', async () => {
    await shop.scan(ann, 5);
    await shop.scan(ann, 3, nut);
    expect(review()).toMatchObject({
      canSave: false,
      lines: [{ needsShelf: true }, { toZoneId: shop.zoneB }],
    });
    await shop.finish(tally().change({ spareZoneId: till }));
    expect(lines()).toEqual(['Nut 3 A→Till', 'Bolt M6 5 A→B']);
  });

  test('stays on the shelf that it was picked from when the book changes', async () => {
    await shop.scan(ann, 60);
    await meanwhile(shop.adjust(100));
    expect(lines()).toEqual(['Bolt M6 60 Overflow→B']);
  });

  test('is one tally in the log, with only the line that a colleague beat rejected', async () => {
    ann.setOnline(false);
    await shop.finish(tally().change({ spareZoneId: till }));
    await shop.scan(ann, 5);
    await shop.finish(ann.launch());
    await shop.scan(ann, 10, nut);
    const { id } = ann.view.tally!;
    await shop.saveTally(ann);
    await meanwhile(shop.adjust(-1, { itemId: nut }));
    await shop.reconnect(ann);
    expect([await shop.booked(), badge(ann)]).toEqual([[45, 7], '1 rejected']);
    expect(ann.view.tallyTotals(id)).toMatchObject({ lines: 1, units: 5 });
  });
});

describe('Put away', () => {
  beforeEach(async () => {
    await meanwhile(
      shop.adjust(24, { zoneId: goodsIn }),
      shop.adjust(6, { itemId: nut, zoneId: goodsIn }),
    );
    await shop.begin(ann, 'move', { placeId: goodsIn });
    await shop.finish(tally().putAway());
  });

  test('has all picked, and a label sets where the last scanned line goes', async () => {
    expect(lines()).toEqual(['Bolt M6 24/24 Goods in→A', 'Nut 6/6 Goods in→A']);
    expect(await scanLabel(overflow)).toMatchObject({ kind: 'refusedShelf' });
    await scanLabel(nut, 'item');
    expect(await scanLabel(till)).toMatchObject({ kind: 'refusedShelf' });
    await scanLabel(overflow);
    await shop.finish(ann.launch());
    expect(lines()).toEqual(['Bolt M6 24/24 Goods in→A', 'Nut 6/6 Goods in→Overflow']);
  });

  test('moves only what is picked, and says when a colleague has taken some', async () => {
    await shop.finish(tally().tick(review().lines[1]!.line.id));
    await meanwhile(shop.adjust(-4, { zoneId: goodsIn }));
    expect(review().lines[0]!.problem?.reason).toBe('Only 20 available');
    await shop.finish(tally().takeWhatIsThere());
    await shop.saveTally(ann);
    expect([held(shop.bolt, goodsIn, shop.zoneA), held(nut, goodsIn)]).toEqual([[0, 70], [6]]);
  });

  test('gives way to another move only while it is untouched', async () => {
    expect(await shop.begin(ann, 'move')).toEqual({ blockedBy: undefined });
    await shop.scan(ann, 1);
    const started = await shop.begin(ann, 'move', { placeId: goodsIn });
    expect(started).toMatchObject({ blockedBy: { placeId: shop.zoneA } });
  });
});

describe('Refill', () => {
  const setMinimum = (id: string, branchId: string, minimum: number) =>
    shop.change('item.setMinimum', { id, branchId, minimum });
  const refill = () =>
    shop.begin(ann, 'move', {
      placeId: refillSourceId(ann.view, shop.store),
      destinationId: shop.store,
      list: 'refill',
    });

  test.each([
    ['to twice the minimum', 10, 0, ['Bolt M6 0/18 A→B']],
    ['from what the source holds above its own', 10, 125, ['Bolt M6 0/5 A→B']],
    ['from two shelves', 51, 0, ['Bolt M6 0/20 A→B', 'Bolt M6 0/80 Overflow→B']],
  ])('fills %s', async (_name, minimum, ownMinimum, expected) => {
    await meanwhile(
      setMinimum(shop.bolt, shop.store, minimum),
      setMinimum(shop.bolt, shop.depot, ownMinimum),
    );
    await refill();
    expect(lines()).toEqual(expected);
  });

  test('is absent when no branch can spare any', async () => {
    await meanwhile(setMinimum(shop.bolt, shop.store, 10), setMinimum(shop.bolt, shop.depot, 130));
    expect(refillSourceId(ann.view, shop.store)).toBeUndefined();
  });

  test('leaves a line with no minimum blank, and Tick all takes what a colleague left', async () => {
    const inTill = { itemId: nut, zoneId: till };
    await meanwhile(
      setMinimum(shop.bolt, shop.store, 10),
      shop.adjust(1, inTill),
      shop.adjust(-1, inTill),
    );
    await refill();
    await scanLabel(shop.bolt, 'item');
    expect(lines()).toEqual(['Nut 0/0 A→Till', 'Bolt M6 1/18 A→B']);
    await meanwhile(shop.adjust(-35));
    await shop.finish(tally().tickAll());
    expect(lines()).toEqual(['Nut 0/0 A→Till', 'Bolt M6 15/18 A→B']);
  });

  test('keeps its picks when its places or its purpose change', async () => {
    await meanwhile(setMinimum(shop.bolt, shop.store, 10), setMinimum(nut, shop.store, 1));
    await refill();
    await shop.scan(ann, 7);
    await shop.finish(tally().change({ placeId: overflow }));
    expect(lines()).toEqual(['Bolt M6 7 Overflow→B']);
    await shop.finish(tally().change({ purpose: 'receive' }));
    expect(lines()).toEqual(['Bolt M6 7 Overflow']);
  });
});

describe('a count', () => {
  const countBy = async (phone: Phone, placeId: string, quantity: number, itemId = shop.bolt) => {
    await shop.begin(phone, 'count', { placeId });
    await shop.scan(phone, quantity, itemId);
    await shop.saveTally(phone);
    await shop.sync(phone);
    await shop.pass(1_000);
  };

  test('walks a branch from the shelf counted longest ago, until all are fresh', async () => {
    await countBy(ann, shop.zoneA, 50);
    await shop.pass(13 * HOUR);
    await countBy(ann, shop.depot, 79);
    expect(held(shop.bolt, overflow)).toEqual([79]);
    expect(ann.view.tally).toMatchObject({ placeId: shop.zoneA, lines: [] });
    expect(review().nextZoneId).toBeUndefined();
  });

  test('sets the rest to 0, but not what a colleague counted, nor while a code is unknown', async () => {
    await countBy(await shop.phoneOf(BOB), shop.zoneA, 9, nut);
    await shop.begin(ann, 'count');
    await shop.finish(tally().scan('036000291452'));
    await shop.finish(tally().zeroRest());
    expect(review()).toMatchObject({ lines: [], rest: [shop.bolt], passedOver: [nut] });
    await shop.finish(tally().removeCode('0036000291452'));
    await shop.finish(tally().zeroRest());
    await shop.saveTally(ann);
    expect([held(shop.bolt, shop.zoneA), held(nut, shop.zoneA)]).toEqual([[0], [9]]);
  });

  test('zeroes nothing on another shelf when its place is changed', async () => {
    await shop.begin(ann, 'count');
    await shop.scan(ann, 3, nut);
    await shop.finish(tally().zeroRest());
    await shop.finish(tally().change({ placeId: overflow }));
    expect(lines()).toEqual(['Nut 3 Overflow']);
  });

  test.each(['before', 'after'])('adds to a colleague’s count made %s its scan', async order => {
    const bob = await shop.phoneOf(BOB);
    await shop.begin(ann, 'count');
    if (order === 'before') await countBy(bob, shop.zoneA, 30);
    await shop.scan(ann, 18);
    await shop.pass(1_000);
    if (order === 'after') await countBy(bob, shop.zoneA, 30);
    const [{ line, colleagueCount }] = review().lines as [ReturnType<typeof review>['lines'][0]];
    expect(colleagueCount?.quantity).toBe(30);
    await shop.finish(tally().toggleColleagueCount(line.id));
    await shop.saveTally(ann);
    await shop.sync(ann);
    expect([await shop.booked(), ann.view.notices()]).toEqual([[48, 2], []]);
  });

  test('takes a label as its place while empty, and afterwards as the next shelf', async () => {
    await shop.begin(ann, 'count');
    await scanLabel(overflow);
    await shop.scan(ann, 70);
    expect(await scanLabel(shop.zoneA)).toMatchObject({ kind: 'nextShelf' });
    await shop.saveTally(ann);
    expect(held(shop.bolt, shop.zoneA, overflow)).toEqual([50, 70]);
    expect(ann.view.tally!.placeId).toBe(shop.zoneA);
  });

  test('is given back whole by Undo, and keeps its times', async () => {
    await shop.begin(ann, 'count');
    await shop.scan(ann, 40);
    await shop.finish(tally().scan('036000291452'));
    const saved = ann.view.tally!;
    const result = await shop.saveTally(ann);
    await meanwhile(shop.adjust(-3));
    await shop.finish(tally().undo(saved, (result as { operations: StockOperation[] }).operations));
    expect(ann.view.tallies).toMatchObject([{ lines: [{ quantity: 40 }], unknownCodes: [{}] }]);
    expect(held(shop.bolt, shop.zoneA)).toEqual([47]);
    await shop.saveTally(ann);
    await shop.sync(ann);
    expect(await shop.booked()).toEqual([37, 2]);
  });
});

test('a delivery starts where the branch took its last one, and one of each purpose can wait', async () => {
  await shop.begin(ann, 'receive', { placeId: goodsIn });
  await shop.scan(ann, 4);
  await shop.saveTally(ann);
  await shop.begin(ann, 'remove');
  await shop.scan(ann, 1);
  await shop.begin(ann, 'receive', { placeId: shop.depot });
  await shop.scan(ann, 2, nut);
  await shop.finish(ann.launch());
  expect(lines()).toEqual(['Nut 2 Goods in']);
  expect(ann.view.tallies.map(({ purpose }) => purpose)).toEqual(['remove', 'receive']);
  await expect(tally().change({ purpose: 'remove' })).rejects.toThrow('is unfinished');
  expect(await scanLabel(overflow)).toMatchObject({ kind: 'refusedShelf' });
});
