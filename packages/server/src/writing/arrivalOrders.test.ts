import { randomUUID } from 'node:crypto';

import { ENGINES, northGoods, startTestServer, type TestServer } from '../testing';

// A story lists its steps in the order in which they were done, a minute apart, on devices 1 to 3.
// Zone A starts with 50 and zone B with nothing.

const adjust = (delta: number, reason: string, more = {}) => ({ delta, reason, ...more });
const sell = (units: number) => adjust(-units, 'sold');
const receive = (units: number) => adjust(units, 'received');
const count = (quantity: number, zone = 'A') => adjust(0, 'counted', { count: { quantity }, zone });
const move = (quantity: number) => ({ quantity });
const undo = (step: number) => ({ undoneStep: step });
const by = (device: number, ...steps: object[]) => steps.map(step => ({ device, ...step }));

type Step = { device: number } & Record<string, never>;
interface Story {
  steps: object[][];
  start?: number;
  /** What zones A and B end with. */
  ends: number[];
  rejected?: string[];
}

const STORIES: Record<string, Story> = {
  'sales and deliveries on both sides of a count': {
    steps: [by(1, sell(5), receive(10)), by(2, count(52)), by(1, sell(2), receive(4))],
    ends: [54, 0],
  },
  'a sale, then a count that finds more': {
    steps: [by(1, sell(5)), by(2, count(48))],
    ends: [48, 0],
  },
  'a delivery, then a count that finds the old book': {
    steps: [by(1, receive(10)), by(2, count(50))],
    ends: [50, 0],
  },
  'a transfer, then a count of its destination': {
    steps: [by(1, move(20)), by(2, count(18, 'B'))],
    ends: [30, 18],
  },
  'a transfer, then counts of both ends, and its undo': {
    steps: [by(1, move(20)), by(2, count(29), count(18, 'B')), by(1, undo(0))],
    ends: [29, 18],
  },
  'a sale that is undone, then a count': {
    steps: [by(1, sell(10), undo(0)), by(2, count(47))],
    ends: [47, 0],
  },
  'a delivery entered twice, a count, and one delivery reversed': {
    steps: [by(1, receive(100), receive(100)), by(2, count(150)), by(3, undo(1))],
    ends: [150, 0],
  },
  'a mistyped count, a recount, and the typo reversed': {
    steps: [by(1, count(5)), by(2, count(50)), by(3, undo(0))],
    ends: [50, 0],
  },
  'the latest of two counts is reversed': {
    steps: [by(1, count(40), sell(1)), by(2, count(50)), by(1, sell(2)), by(3, undo(2))],
    ends: [37, 0],
  },
  'a sale and a delivery, then a count of which nearly all is moved': {
    start: 10,
    steps: [by(1, sell(8), receive(20)), by(2, count(22), move(20))],
    ends: [2, 20],
  },
  'two devices each move everything, and the source is counted as empty': {
    steps: [by(1, move(50)), by(2, move(50)), by(3, count(0))],
    ends: [0, 50],
    rejected: ['insufficient_stock'],
  },
  'a delivery is scanned, then counted by a colleague': {
    steps: [by(1, receive(20)), by(2, count(70))],
    ends: [70, 0],
  },
  'a count, then a sale': { steps: [by(1, count(20)), by(2, sell(3))], ends: [17, 0] },
  'two counts': { steps: [by(1, count(48)), by(2, count(45))], ends: [45, 0] },
  'an archived item is sold by mistake': {
    steps: [by(1, { edit: 'item.archive' }), by(2, sell(40), undo(1))],
    ends: [50, 0],
  },
  'an opening count, then an earlier sale from the till': {
    start: 0,
    steps: [by(1, count(40), { ...sell(3), minute: -1440 })],
    ends: [40, 0],
  },
  'a sale and a count with the same time': {
    steps: [by(1, sell(10)), by(2, { ...count(40), minute: 0 })],
    ends: [40, 0],
  },
  'everything is moved, and the source is counted as empty and deleted': {
    steps: [by(1, move(50)), by(2, count(0), { edit: 'zone.delete' })],
    ends: [0, 50],
  },
};

function permutations(values: number[]): number[][] {
  if (values.length === 0) return [[]];
  return values.flatMap(first =>
    permutations(values.filter(value => value !== first)).map(rest => [first, ...rest]),
  );
}

/** Whether each device sends in order, and nothing is undone before it has arrived. */
const keepsQueues = (order: number[], steps: Step[]) =>
  order.every((step, place) =>
    order.slice(place + 1).every(later => {
      const overtakes = steps[later]!.device === steps[step]!.device && later < step;
      return !overtakes && steps[step]!.undoneStep !== later;
    }),
  );

describe.each(ENGINES)('on %s, in every order of arrival', engine => {
  let server: TestServer;
  let scene: Awaited<ReturnType<typeof northGoods>>;
  beforeAll(async () => {
    server = await startTestServer(engine);
    scene = await northGoods(server);
  });

  /** The story's operations, on an item and zones of their own. */
  function stage(steps: Step[], start: number) {
    const { company, depot } = scene;
    const [itemId, A, B] = [randomUUID(), randomUUID(), randomUUID()];
    const startMs = server.now() - 3_600_000;
    const op = (kind: string, payload: object, minute: number) =>
      company.op(kind, { itemId, ...payload }, startMs + minute * 60_000);
    const opening = [
      op('item.create', { id: itemId, name: 'Nut' }, -2000),
      ...[A, B].map(id => op('zone.create', { id, branchId: depot, name: id }, -2000)),
      ...(start ? [op('stock.adjust', { zoneId: A, ...receive(start) }, -2000)] : []),
    ];
    const ops: ReturnType<typeof op>[] = [];
    steps.forEach(({ undoneStep, edit, zone, minute = ops.length, ...values }) => {
      const original = ops[undoneStep!];
      if (original) {
        const back = { fromZoneId: B, toZoneId: A, count: null, undoes: original.id };
        ops.push(op(original.kind, { ...original.payload, ...back }, minute));
      } else if (edit) ops.push(op(edit, { id: edit === 'zone.delete' ? A : itemId }, minute));
      else if ('quantity' in values) {
        ops.push(op('stock.transfer', { fromZoneId: A, toZoneId: B, ...values }, minute));
      } else ops.push(op('stock.adjust', { zoneId: zone === 'B' ? B : A, ...values }, minute));
    });
    return { opening, ops, levelIds: [itemId + A, itemId + B] };
  }

  async function send(ops: { id: string }[], codes: Map<string, string | undefined>) {
    for (let start = 0; start < ops.length; start += 480) {
      for (const outcome of await scene.owner.batch(ops.slice(start, start + 480))) {
        codes.set(outcome.id!, outcome.status === 'rejected' ? outcome.code : undefined);
      }
    }
  }

  test.each(Object.entries(STORIES))('%s', async (_name, story) => {
    const { company } = scene;
    const steps = story.steps.flat() as Step[];
    const { cursor } = (await company.pages()).at(-1)!;
    const runs = permutations([...steps.keys()]).flatMap(order =>
      [false, true].map(isOneBatch => {
        const staged = stage(steps, story.start ?? 50);
        // Any other order is that of devices healing a restore, which try again what did not fit.
        const resent = !keepsQueues(order, steps);
        const ops = order.map(step => ({ ...staged.ops[step]!, resent }));
        return { ...staged, order, isOneBatch, resent, ops };
      }),
    );
    await company.apply(runs.flatMap(run => run.opening));

    const codes = new Map<string, string | undefined>();
    const opsOf = (isOneBatch: boolean) =>
      runs.filter(run => run.isOneBatch === isOneBatch).map(run => run.ops);
    await send(opsOf(true).flat(), codes);
    for (const place of steps.keys()) {
      await send(
        opsOf(false).map(ops => ops[place]!),
        codes,
      );
    }
    for (let retries = steps.length; retries > 0; retries--) {
      await send(
        runs.flatMap(run => (run.resent ? run.ops.filter(op => codes.get(op.id)) : [])),
        codes,
      );
    }

    const levels = (await company.pages(cursor)).flatMap(page => page.stockLevels);
    const held = new Map(levels.map(level => [level.id, level.quantity]));
    for (const { order, isOneBatch, resent, ops, levelIds } of runs) {
      const ends = levelIds.map(id => held.get(id) ?? 0);
      expect({ order, isOneBatch, ends }).toEqual({ order, isOneBatch, ends: story.ends });
      const rejected = ops.flatMap(op => codes.get(op.id) ?? []);
      if (!resent) expect({ order, rejected }).toEqual({ order, rejected: story.rejected ?? [] });
    }
  });
});
