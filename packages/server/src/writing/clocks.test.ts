import { ENGINES, northGoods, startTestServer } from '../testing';

const [MINUTE, DAY] = [60_000, 86_400_000];

describe.each(ENGINES)('on %s', engine => {
  async function setScene() {
    let nowMs = Date.now();
    const server = await startTestServer(engine, { now: () => nowMs });
    const scene = await northGoods(server);
    const count = (quantity: number, atMs?: number) =>
      scene.adjust(0, 'counted', { count: { quantity } }, atMs);
    async function moveClock(byMs: number) {
      nowMs += byMs;
      const { refreshToken } = scene.owner.session;
      const { body } = await scene.owner.call('POST', '/auth/refresh', { refreshToken });
      Object.assign(scene.owner.session, body);
    }
    const eachAlone = async (...ops: object[]) => {
      for (const op of ops) await scene.company.apply([op]);
    };
    return { ...scene, server, count, moveClock, eachAlone };
  }

  test('a count made while the server’s clock was 30 days ahead stops standing, for good', async () => {
    const { server, adjust, count, moveClock, eachAlone, stock } = await setScene();
    await moveClock(30 * DAY);
    await eachAlone(count(45));
    await moveClock(-30 * DAY + MINUTE);
    await eachAlone(count(20, server.now() - 100));
    expect(await stock()).toEqual([20, 0]);
    await moveClock(31 * DAY);
    await eachAlone(adjust(-3, 'sold', {}, server.now() - 2 * DAY));
    expect(await stock()).toEqual([17, 0]);
  });

  test('that count covers no sale, and is what the book returns to', async () => {
    const { adjust, count, moveClock, eachAlone, stock } = await setScene();
    await moveClock(30 * DAY);
    await eachAlone(count(45));
    await moveClock(-30 * DAY + MINUTE);
    const typo = count(4);
    await eachAlone(adjust(-5, 'sold'));
    expect(await stock()).toEqual([40, 0]);
    await eachAlone(typo, adjust(0, 'counted', { undoes: typo.id }));
    expect(await stock()).toEqual([40, 0]);
  });

  test('movements from that time come before the next count, and keep their dates in the log', async () => {
    const { company, server, adjust, transfer, count, moveClock, eachAlone, stock, zoneA, zoneB } =
      await setScene();
    await moveClock(30 * DAY);
    const [sale, move] = [adjust(-5, 'sold'), transfer(10)];
    await eachAlone(sale, move);
    const { entries } = await company.activity();
    await moveClock(-30 * DAY + MINUTE);
    await eachAlone(count(33));
    expect(await stock()).toEqual([33, 10]);
    expect((await company.activity()).entries.slice(1)).toEqual(entries);

    await moveClock(31 * DAY);
    await eachAlone(
      adjust(5, 'sold', { undoes: sale.id }),
      transfer(10, { undoes: move.id, fromZoneId: zoneB, toZoneId: zoneA }),
    );
    expect(await stock()).toEqual([33, 0]);
    await eachAlone(count(30, server.now() - 2 * DAY));
    expect(await stock()).toEqual([30, 0]);
  });

  test.each(['one batch', 'one by one'])(
    'changes from a clock that is ahead keep their order, in %s',
    async grouping => {
      const { company, server, adjust, count, eachAlone, stock } = await setScene();
      const at = (minutes: number) => server.now() + DAY + minutes * MINUTE;
      const ops = [
        count(45, at(0)),
        adjust(-3, 'sold', {}, at(1)),
        count(40, at(2)),
        adjust(-1, 'sold', {}, at(3)),
      ];
      await (grouping === 'one batch' ? company.apply(ops) : eachAlone(...ops));
      expect(await stock()).toEqual([39, 0]);
    },
  );
});
