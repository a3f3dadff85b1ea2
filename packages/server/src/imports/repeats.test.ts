import { ENGINES, startTestServer, TestCompany, TestUser } from '../testing';
import { actionsOf, csv, importing } from './testing/importing';

const NOW_MS = Date.parse('2030-03-20T15:00:00Z');
const SALES = 'Date,Item,Store,Qty';
const sold = { as: 'sold' };
const day = (quantity, time = '') => `2030-03-19 ${time},Bolt M6,Depot,${quantity}`;

describe.each(ENGINES)('on %s', engine => {
  let server;
  let goods;

  beforeAll(async () => {
    server = await startTestServer(engine, { now: () => NOW_MS });
  });
  beforeEach(async () => {
    goods = await importing(server);
  });

  test('an overlapping export books only what is new, whoever imports it and however it is written', async () => {
    await goods.apply(csv(SALES, '2030-03-19 10:00,Bolt M6,Depot,2'), sold);
    await goods.owner.call('PATCH', goods.company.path, { timeZone: 'Europe/Paris' });
    const next = csv(
      'Barcode;Sold;Day;Time',
      '4006381333931;3;19.03.2030;12:00',
      '4006381333931;2;19.03.2030;10:00:00',
      '4006381333931;2;19.03.2030;10:00:00',
    );
    const manager = await goods.company.addMember('manager');
    const result = await goods.apply(next, { ...sold, branchId: goods.depot }, manager);
    expect(actionsOf(result)).toEqual(['update', 'unchanged', 'update']);
    expect(result.rows[0].name).toBe('Bolt M6');
    expect(result.units.leftOut).toEqual([{ reason: 'inBook', units: 2, quantities: 1 }]);
    expect(await goods.stock()).toEqual([43, 0]);
  });

  test.each([
    ['a day’s total that has grown', [day(2)], [day(5)], 3],
    ['a total in place of receipts', [day(3, '10:00'), day(2, '11:00')], [day(6)], 1],
    ['receipts in place of a total', [day(4)], [day(3, '09:00'), day(2, '10:00')], 1],
    ['times that have lost their seconds', [day(3, '10:00:31')], [day(3, '10:00')], 0],
    ['a total that has shrunk', [day(5)], [day(4)], 0],
  ])('%s is asked about, and only the rest is booked', async (_, first, next, rest) => {
    const { units } = await goods.apply(csv(SALES, ...first), sold);
    const asked = await goods.apply(csv(SALES, ...next), sold);
    expect([asked.questions, asked.units.booked]).toEqual([['overlap'], []]);
    expect(asked.problems[0].message).toContain(`Another file booked ${units.inFile} of this`);
    for (let time = 0; time < 2; time++) {
      await goods.apply(csv(SALES, ...next), { ...sold, overlap: 'included' });
      expect(await goods.stock()).toEqual([units.after - rest, 0]);
    }
  });

  test('a total can grow again and again, and another till’s can be added to it', async () => {
    for (const total of [2, 5, 5, 9, 5]) {
      await goods.apply(csv(SALES, day(total)), { ...sold, overlap: 'included' });
    }
    expect((await goods.apply(csv(SALES, day(5), day(4)), sold)).questions).toEqual(['overlap']);
    await goods.apply(csv(SALES, day(7)), { ...sold, overlap: 'extra' });
    expect(await goods.stock()).toEqual([34, 0]);
  });

  test('nobody is asked about an earlier shift, the app’s own sales, or what was undone', async () => {
    await goods.apply(csv(SALES, day(1, '09:00'), day(2, '15:00')), sold);
    const [{ entityId: undoes }] = (await goods.company.activity()).entries;
    await goods.company.apply([
      goods.adjust(2, 'sold', { undoes }),
      goods.adjust(-4, 'sold', {}, Date.parse('2030-03-19T14:30Z')),
    ]);
    const { questions } = await goods.apply(csv(SALES, day(3, '14:00'), day(5, '16:00')), sold);
    expect([questions, await goods.stock()]).toEqual([[], [37, 0]]);
  });

  test('a sale keeps its id in every release, since that is how it is known again', async () => {
    const [id, branchId, itemId] = [1, 2, 3].map(n => `00000000-0000-4000-8000-00000000000${n}`);
    await goods.owner.call('POST', '/companies', { id, name: 'Fixed' });
    const company = new TestCompany(id, goods.owner);
    await company.create('branch', { id: branchId, name: 'Shop', kind: 'store' });
    await company.create('zone', { branchId, name: 'Front' });
    await company.create('item', { id: itemId, name: 'Mug' });
    const file = csv(SALES, '2030-03-19 10:00,Mug,Shop,2');
    await goods.owner.call('POST', `${company.path}/imports?as=received`, file);
    expect((await company.activity()).entries[0].entityId).toBe(
      '1276894f-0c60-8627-8975-91ef0a9bf301',
    );
  });

  test('two users who import the same sales at once, through two servers, book them once', async () => {
    const options = { ...server.storage, now: () => NOW_MS };
    const peer = engine === 'postgres' ? await startTestServer(engine, options) : server;
    const manager = new TestUser(peer, (await goods.company.addMember('manager')).session);
    await goods.company.apply([goods.adjust(5000, 'received')]);
    const file = csv(SALES, ...Array(1100).fill('2030-03-19 10:00,Bolt M6,Depot,1'));
    await goods.preview(file, sold, manager);
    const results = await Promise.all([goods.apply(file, sold), goods.apply(file, sold, manager)]);
    expect(results[0].counts.update + results[1].counts.update).toBe(1100);
    expect(await goods.stock()).toEqual([3950, 0]);
  });
});
