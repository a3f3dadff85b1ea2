import { PREVIEW_HEADER } from '@mbi/domain/src/imports';

import { ENGINES, startTestServer } from '../testing';
import { actionsOf, csv, importing, problem } from './testing/importing';

const BOLTS = 'Name,Branch,Zone,Qty';

describe.each(ENGINES)('on %s', engine => {
  let server;
  let goods;
  const minutesAgo = minutes => server.now() - minutes * 60_000;
  const timeOf = ms => new Date(ms).toISOString().slice(0, 19);
  const previewedOf = async (file, query) =>
    (await goods.send(file, { ...query, preview: true })).headers.get(PREVIEW_HEADER);

  beforeAll(async () => {
    server = await startTestServer(engine);
  });
  beforeEach(async () => {
    goods = await importing(server);
  });

  test('a stocktake lists what it leaves out, and can set that to 0', async () => {
    await goods.apply(
      csv(BOLTS, 'Nut,Depot,A,30', 'Pin,Depot,A,7', 'Cap,Depot,C,8', 'Cap,Shop,B,5'),
    );
    const file = csv(BOLTS, 'Bolt M6,Depot,A,50', 'Nut,Depot,C,30', 'Cap,Depot,C,8');
    const preview = await goods.preview(file, { overwrite: true });
    expect(preview.missing).toEqual([
      { name: 'Nut', branch: 'Depot', zone: 'A', quantity: 30 },
      { name: 'Pin', branch: 'Depot', zone: 'A', quantity: 7 },
    ]);
    expect(preview.units).toMatchObject({ inFile: 88, before: 100, after: 130 });
    expect((await goods.preview(file, { zeroMissing: true })).units.after).toBe(130);
    const { units } = await goods.apply(file, { overwrite: true, zeroMissing: true });
    expect(units.after).toBe(88 + 5);
    expect(await goods.holdings()).toEqual({
      'Bolt M6 in Depot/A': 50,
      'Nut in Depot/A': 0,
      'Nut in Depot/C': 30,
      'Pin in Depot/A': 0,
      'Cap in Depot/C': 8,
      'Cap in Shop/B': 5,
    });
  });

  test.each(['Bolt M6,Depot,A,fifty', 'Bolt M6,Depot,A,', 'Bolt M6,Depot,#REF!,50'])(
    'an item is not missing because its line is %s',
    async line => {
      const file = csv(BOLTS, 'Nut,Depot,A,1', line);
      expect((await goods.apply(file, { overwrite: true, zeroMissing: true })).missing).toEqual([]);
      expect(await goods.stock()).toEqual([50, 0]);
    },
  );

  test('a count keeps what was sold after its time, and is logged once', async () => {
    await goods.company.apply([goods.adjust(-10, 'sold', {}, minutesAgo(10))]);
    const query = { overwrite: true, at: timeOf(minutesAgo(30)) };
    const { rows, units } = await goods.apply(csv(BOLTS, 'Bolt M6,Depot,A,47'), query);
    expect(rows[0]).toMatchObject({ stock: [{ before: 50 }], total: { before: 40, after: 37 } });
    expect([units.after, await goods.stock()]).toEqual([37, [37, 0]]);
    const before = await goods.cursor();
    await goods.apply(csv(BOLTS, 'Bolt M6,Depot,A,47', ''), query);
    expect(await goods.cursor()).toBe(before);
  });

  test('a count that a later one has replaced, or that later sales contradict, is listed', async () => {
    const query = { overwrite: true, at: `${timeOf(minutesAgo(30))}Z` };
    await goods.company.apply([goods.adjust(-10, 'sold', {}, minutesAgo(10))]);
    const tooFew = await goods.apply(csv(BOLTS, 'Bolt M6,Depot,A,4'), query);
    expect(tooFew.problems).toEqual([problem(2, 'Qty', '10 have left since')]);
    await goods.company.apply([goods.adjust(1, 'counted', { count: { quantity: 41 } })]);
    const { units } = await goods.apply(csv(BOLTS, 'Bolt M6,Depot,A,47'), query);
    expect(units.leftOut).toEqual([{ reason: 'recounted', units: 47, quantities: 1 }]);
    expect(await goods.stock()).toEqual([41, 0]);
  });

  test.each([
    ['without a time', () => ({}), 45],
    ['with a time', () => ({ at: timeOf(minutesAgo(5)) }), 50],
  ])('%s, a quantity that matches the book, then an earlier sale', async (_, queryOf, held) => {
    await goods.apply(csv(BOLTS, 'Bolt M6,Depot,A,50'), queryOf());
    await goods.company.apply([goods.adjust(-5, 'sold', {}, minutesAgo(20))]);
    expect(await goods.stock()).toEqual([held, 0]);
  });

  test('a 0 says that the item belongs there, and neither counts it nor is a history', async () => {
    const zero = csv(BOLTS, 'Bolt M6,Shop,B,0');
    expect(actionsOf(await goods.apply(zero))).toEqual(['update']);
    expect(actionsOf(await goods.apply(zero))).toEqual(['unchanged']);
    expect(await goods.holdings()).toMatchObject({ 'Bolt M6 in Shop/B': 0 });
    expect((await goods.preview(csv(BOLTS, 'Bolt M6,Shop,B,3'))).quantities.fill).toBe(1);
    await goods.company.apply([
      goods.adjust(4, 'received', { zoneId: goods.zoneB }, minutesAgo(9)),
    ]);
    expect(await goods.stock()).toEqual([50, 4]);
  });

  test.each([
    [50, 0, 46],
    [47, 0, 43],
    [50, 20, 46],
    [47, 20, 47],
  ])(
    'a preview of %i, then a sale of 4 made %i minutes ago, ends at %i',
    async (quantity, minutes, held) => {
      const file = csv(BOLTS, `Bolt M6,Depot,A,${quantity}`);
      const previewed = await previewedOf(file, { overwrite: true });
      server.advanceMinutes(1);
      await goods.company.apply([goods.adjust(-4, 'sold', {}, minutesAgo(minutes))]);
      await goods.apply(file, { overwrite: true, previewed });
      await goods.apply(file, { overwrite: true, previewed });
      expect(await goods.stock()).toEqual([held, 0]);
    },
  );

  test('what came in after the preview is not set to 0, and a later edit stands', async () => {
    const { company, bolt, zoneB } = goods;
    const file = csv('Name,Barcode,Branch,Qty', 'Nut,,Shop,1', 'Bolt M6,4006381333931,,');
    const query = { overwrite: true, zeroMissing: true };
    const pin = await company.create('item', { name: 'Pin' });
    const previewed = await previewedOf(file, query);
    server.advanceMinutes(1);
    const updatedAt = new Date(server.now()).toISOString();
    await company.apply([
      goods.adjust(6, 'received', { itemId: pin, zoneId: zoneB }),
      company.op('item.update', { id: bolt, changes: { name: 'Screw' }, updatedAt }),
    ]);
    await goods.apply(file, { ...query, previewed });
    expect(await goods.holdings()).toEqual({
      'Screw in Depot/A': 50,
      'Pin in Shop/B': 6,
      'Nut in Shop/B': 1,
    });
  });

  test('with Replace off, the answer says how many quantities were not applied', async () => {
    const { units, quantities } = await goods.apply(csv(BOLTS, 'Bolt M6,Depot,A,42'));
    expect(units.leftOut).toEqual([{ reason: 'kept', units: 42, quantities: 1 }]);
    expect([quantities.keep, units.after]).toEqual([1, 50]);
  });

  test('stock that would double is shown with its totals and a warning', async () => {
    await goods.apply(csv('Name,SKU,Zone,Qty', 'Mug,M-1,A,8'));
    const file = csv('Name,SKU,Qty', 'Bolt M6,,50', 'Mug,M-2,8');
    const { rows, units } = await goods.preview(file, { zoneId: goods.zoneB });
    expect(rows).toMatchObject([
      { total: { before: 50, after: 100 }, warnings: [expect.stringContaining('doubles')] },
      { total: { before: 0, after: 8 }, warnings: [expect.stringMatching(/second item.*M-1/)] },
    ]);
    expect(units).toMatchObject({ before: 58, after: 116 });
  });

  test('a zone that has gained an aisle is still the same zone', async () => {
    const file = csv(BOLTS, 'Nut,Depot,A,5');
    await goods.apply(file);
    const updatedAt = new Date(server.now()).toISOString();
    const edit = { id: goods.zoneA, changes: { aisle: '3' }, updatedAt };
    await goods.company.apply([goods.company.op('zone.update', edit)]);
    expect((await goods.apply(file)).rows).toMatchObject([
      { action: 'unchanged', stock: [{ place: 'Depot › A › Aisle 3' }] },
    ]);
  });

  test('a count from when the server’s clock was ahead does not block a stocktake', async () => {
    server.advanceMinutes(50);
    await goods.company.apply([goods.adjust(-5, 'counted', { count: { quantity: 45 } })]);
    server.advanceMinutes(-50);
    const { units } = await goods.apply(csv(BOLTS, 'Bolt M6,Depot,A,20'), { overwrite: true });
    expect([units.after, await goods.stock()]).toEqual([20, [20, 0]]);
  });

  test('a deleted item comes in again from the same file', async () => {
    await goods.apply(csv('Name', 'Nut'));
    const [, { id }] = await goods.items();
    await goods.company.apply([goods.company.op('item.delete', { id })]);
    expect(actionsOf(await goods.apply(csv('Name', 'Nut')))).toEqual(['create']);
  });

  test.each([
    ['2999-01-01T08:00', /400 .*between 1970 and now/],
    ['2020-01-01', /400 .*time of day/],
  ])('a count cannot be at %s', async (at, cause) => {
    expect(await goods.refusal(csv(BOLTS), { at })).toMatch(cause);
  });
});
