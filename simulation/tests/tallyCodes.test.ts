import type { Phone } from '../world/phone';
import { ANN, openShop, type Shop } from './testing/shop';

const [UNIT, CASE, UNKNOWN] = ['4006381333931', '14006381333938', '036000291452'];
let shop: Shop, ann: Phone;

const tally = () => ann.device.company.tally;
async function scan(...codes: string[]) {
  for (const code of codes) await shop.finish(tally().scan(code));
}
const addCode = async (barcode: string, units: number) => {
  await shop.office.apply(shop.companyId, [
    shop.change('item.addBarcode', { id: shop.bolt, barcode, units }),
  ]);
  await shop.sync(ann);
};

beforeEach(async () => {
  shop = await openShop();
  ann = await shop.phoneOf(ANN);
  await addCode(UNIT, 1);
  await shop.begin(ann, 'receive');
});

test('a case adds its units, in place of the unit’s code on the same carton', async () => {
  await addCode(CASE, 12);
  await scan(CASE, UNIT);
  await shop.finish(tally().scan(CASE, UNIT));
  expect(ann.view.tally!.lines).toMatchObject([{ quantity: 24, caseSize: 12 }]);
});

test('cases of two sizes add up, and their line names neither', async () => {
  const halfCase = '24006381333935';
  await addCode(CASE, 12);
  await addCode(halfCase, 6);
  await scan(CASE, halfCase, CASE);
  expect(ann.view.tally!.lines).toMatchObject([{ quantity: 30, caseSize: null }]);
});

test('a scan after a colleague’s count does not book the earlier scans again', async () => {
  await shop.scan(ann, 10);
  await shop.pass(1_000);
  await shop.office.apply(shop.companyId, [shop.count(60, 50)]);
  await shop.pass(1_000);
  await scan(UNIT, UNIT);
  await shop.saveTally(ann);
  await shop.sync(ann);
  expect(await shop.booked()).toEqual([62, 0]);
});

test('an invalid code between two good ones is set aside', async () => {
  await scan(UNIT, ']E04006381333932', UNIT);
  expect(ann.view.tally).toMatchObject({
    lines: [{ quantity: 2 }],
    unknownCodes: [{ code: '4006381333932', scans: 1 }],
  });
});

test('an unknown code is one entry as 12 or 13 digits, and joins its line once it has an item', async () => {
  await scan(UNIT, UNKNOWN, `0${UNKNOWN}`);
  expect(ann.view.tally!.unknownCodes).toMatchObject([{ scans: 2 }]);
  await addCode(UNKNOWN, 6);
  await scan(UNKNOWN);
  expect(ann.view.tally).toMatchObject({ lines: [{ quantity: 19 }], unknownCodes: [] });
});

test('what a code was said to stand for holds for the rest of the tally, and no longer', async () => {
  await scan(CASE, CASE);
  await shop.finish(tally().teachCode(CASE, shop.bolt, 12));
  await shop.finish(ann.launch());
  await scan(CASE);
  await shop.saveTally(ann);
  await scan(CASE);
  expect([shop.shown(ann), ann.view.tally!.unknownCodes.length]).toEqual([[86, 0], 1]);
});

test.each([
  ['before', 12],
  ['after', 12],
])(
  'a count of 10, and 2 of a code scanned %s them and matched after saving, is %d',
  async (order, total) => {
    await shop.begin(ann, 'count');
    if (order === 'before') await scan(UNKNOWN, UNKNOWN);
    await shop.scan(ann, 10);
    if (order === 'after') await scan(UNKNOWN, UNKNOWN);
    await shop.saveTally(ann);
    await shop.sync(ann);
    await shop.finish(tally().open(ann.view.tallies[0]!.id));
    await shop.finish(tally().teachCode(UNKNOWN, shop.bolt, 1));
    await shop.saveTally(ann);
    await shop.sync(ann);
    expect([await shop.booked(), ann.view.tallies]).toEqual([[total, 0], []]);
  },
);

test('a code that is left over blocks no other zone, passes on no note, and outlasts a sign-out', async () => {
  await scan(UNIT, UNKNOWN);
  await shop.finish(tally().change({ note: 'Order 77' }));
  await shop.saveTally(ann);
  await shop.sync(ann);
  await shop.finish(ann.device.signOut());
  await shop.enter(ann, ANN);
  expect(await shop.begin(ann, 'receive', { placeId: shop.zoneB })).toEqual({});
  await scan(UNIT);
  expect(
    ann.view.tallies.map(({ placeId, note, unknownCodes }) => [placeId, note, unknownCodes.length]),
  ).toEqual([
    [shop.zoneA, undefined, 1],
    [shop.zoneB, undefined, 0],
  ]);
});

test('a scan writes as little in a long tally as in a short one', async () => {
  const ids = Array.from({ length: 200 }, shop.newId);
  await shop.office.apply(
    shop.companyId,
    ids.map(id => shop.change('item.create', { id, name: id })),
  );
  await shop.sync(ann);
  const storage = () => ({ ...Object.values(ann.disk.storages).find(each => each.cursor)! });
  const charactersOfScan = async () => {
    const before = storage();
    await scan(UNIT);
    return Object.entries(storage())
      .filter(([key, text]) => text !== before[key])
      .join().length;
  };
  await scan(UNIT);
  for (const id of ids.slice(0, 19)) await shop.scan(ann, 1, id);
  const short = await charactersOfScan();
  for (const id of ids.slice(19)) await shop.scan(ann, 1, id);
  // The line's duration may have gained a digit.
  expect((await charactersOfScan()) / short).toBeCloseTo(1);
});
