import { ENGINES, northGoods, startTestServer } from '../testing';

const MINUTE_MS = 60_000;

/** From which minute to which its scans were made. */
type Span = [number, number];

const CASES: [name: string, delivery: Span, count: Span, isInDoubt: boolean][] = [
  ['a count between a delivery’s scans', [10, 20], [15, 15], true],
  ['a delivery between a count’s scans', [15, 15], [10, 20], true],
  ['a count before the first scan', [10, 20], [5, 9], false],
  ['a count with the last scan, which comes after it', [10, 20], [20, 20], false],
  ['a count that begins after the last scan', [10, 20], [21, 25], false],
];

test.each(ENGINES)(
  'on %s, the later of two overlapping changes asks for a recount',
  async engine => {
    const server = await startTestServer(engine);
    for (const [name, deliverySpan, countSpan, isInDoubt] of CASES) {
      for (const isCountFirst of [true, false]) {
        const { owner, zoneA, adjust } = await northGoods(server);
        const startMs = server.now() - 30 * MINUTE_MS;
        const during = ([from, to]: Span, reason: string, more = {}) =>
          adjust(
            20,
            reason,
            { ...more, durationMs: (to - from) * MINUTE_MS },
            startMs + to * MINUTE_MS,
          );
        const delivery = during(deliverySpan, 'received');
        const count = during(countSpan, 'counted', { count: { quantity: 70 } });
        const asked = [];
        for (const operation of isCountFirst ? [count, delivery] : [delivery, count]) {
          const [outcome] = await owner.batch([operation]);
          asked.push(outcome!.status === 'applied' && outcome.countAgainIn);
        }
        expect([name, asked]).toEqual([name, [undefined, isInDoubt ? [zoneA] : undefined]]);
      }
    }
  },
);
