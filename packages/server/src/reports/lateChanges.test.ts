import { MOVEMENT_REASONS, REPORTS } from '@mbi/domain/src/reports';
import fc from 'fast-check';

import { ENGINES, startTestServer, type TestServer } from '../testing';
import { NOW_MS, scene } from './testing/scene';

describe.each(ENGINES)('reports after undos and late arrivals on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine, { now: () => NOW_MS });
  });

  test('December’s sale, reversed in January by someone else, is in neither month', async () => {
    const { lines, report, company, adjust, b } = await scene(server);
    const sale = adjust('2029-12-20', b, -17, 'sold');
    await company.apply([adjust('2029-11-01', b, 50, 'received'), sale]);
    await company.apply(
      [adjust('2030-01-05', b, 17, 'sold', { undoes: sale.id })],
      await company.addMember('staff'),
    );
    for (const month of ['from=2029-12-01&to=2029-12-31', 'from=2030-01-01&to=2030-01-31']) {
      for (const by of Object.keys(REPORTS.movements.views)) {
        expect((await report('movements', `by=${by}&${month}`)).rows).toEqual([]);
      }
      expect(await lines('balances', month, 'opening sold closing')).toEqual(['50 0 50']);
    }
  });

  test('a count shows what was really lost, once late sales have explained the rest', async () => {
    const { lines, company, adjust, b } = await scene(server);
    const count = (day: string, quantity: number, delta: number) =>
      adjust(day, b, delta, 'counted', { count: { quantity } });
    const typo = count('2030-07-20', 4, -38);
    await company.apply([
      adjust('2030-07-02', b, 50, 'received'),
      count('2030-07-10', 42, -8),
      typo,
      adjust('2030-07-05', b, -5, 'sold'),
      adjust('2030-07-15', b, -1, 'sold'),
      adjust('2030-07-21', b, 38, 'counted', { undoes: typo.id }),
    ]);
    expect(await lines('movements', '', 'reason movements unitsIn unitsOut')).toEqual([
      'Received 1 50 0',
      'Sold 2 0 6',
      'Counted 1 0 3',
    ]);
    expect(await lines('balances', '', 'sold counted closing')).toEqual(['-6 -3 41']);
  });

  test('a sale dated before its delivery leaves a day below 0, and a notice says why', async () => {
    const { report, company, adjust, b } = await scene(server);
    await company.apply([
      adjust('2030-07-01', b, 9, 'received'),
      adjust('2030-06-30', b, -4, 'sold'),
    ]);
    const notice = expect.stringContaining('dated before the delivery');
    expect(await report('stock', 'asOf=2030-06-30')).toMatchObject({
      rows: [{ quantity: -4 }],
      notice,
    });
    expect(await report('balances', 'to=2030-06-30')).toMatchObject({
      rows: [{ closing: -4 }],
      notice,
    });
    expect(await report('stock', 'asOf=2030-07-01')).not.toHaveProperty('notice');
  });

  test('with late counts and undos, Movements adds up to the balances of any period', async () => {
    const s = await scene(server, 'Australia/Adelaide');
    const zones = [s.a, s.b, s.c];
    const steps = fc.tuple(
      fc.integer({ min: 10, max: 28 }),
      fc.nat(2),
      fc.nat(3),
      fc.integer({ min: 1, max: 30 }),
    );
    const ops = fc.sample(steps, { seed: 11, numRuns: 200 }).map(([date, zone, kind, units]) => {
      const [at, here] = [`2030-07-${date}T14:${units + 15}Z`, zones[zone]];
      if (kind === 0) return s.transfer(at, here, zones[(zone + 1) % 3], units);
      if (kind === 1) return s.adjust(at, here, 1, 'counted', { count: { quantity: 3 * units } });
      return kind === 2
        ? s.adjust(at, here, -units, 'sold')
        : s.adjust(at, here, units, 'received');
    });
    const undoOf = ({ id, kind, payload }) => {
      const back = {
        fromZoneId: payload.toZoneId,
        toZoneId: payload.fromZoneId,
        delta: -payload.delta,
      };
      return s.company.op(kind, { ...payload, ...back, count: undefined, undoes: id });
    };
    await s.owner.batch(ops.slice(0, 150));
    const undos = await s.owner.batch(ops.slice(0, 60).map(undoOf));
    await s.owner.batch(ops.slice(150));
    expect(undos.filter(({ status }) => status === 'applied').length).toBeGreaterThan(30);

    for (const period of ['from=2030-07-01', 'from=2030-07-14&to=2030-07-20']) {
      const { totals } = await s.report('balances', `${period}&branchId=${s.depot}`);
      for (const reason of MOVEMENT_REASONS) {
        const query = `${period}&branchId=${s.depot}&reason=${reason}`;
        const summed = await s.report('movements', query);
        const listed = await s.report('movements', `${query}&by=movement`);
        expect([summed.totals.net, listed.totals.delta]).toEqual([totals[reason], totals[reason]]);
        expect(listed.count).toBe(summed.totals.movements);
      }
    }
  });
});
