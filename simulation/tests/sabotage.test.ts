import './testing/quiet';

import type { Fault } from '../run/plan';
import { runSeed, type Sabotage } from '../run/runSeed';
import type { Phone } from '../world/phone';

const MOST_SEEDS = 150;

/** The server takes an operation that it has seen before for a new one. */
const forgetOutcomes: Sabotage = ({ host, random }) => {
  const { handle } = host;
  const seenIds = new Set<string>();
  host.handle = async request => {
    if (request.url !== '/ops/batch') return handle(request);
    const { ops } = JSON.parse(request.body!) as { ops: { id: string }[] };
    const renamed = ops.map(op => (seenIds.has(op.id) ? { ...op, id: random.id() } : op));
    const answer = await handle({ ...request, body: JSON.stringify({ ops: renamed }) });
    if (answer.status !== 200) return answer;
    const { outcomes } = JSON.parse(answer.body);
    ops.forEach(({ id }, index) => seenIds.add((outcomes[index].id = id)));
    return { ...answer, body: JSON.stringify({ outcomes }) };
  };
};

const rewritePages =
  (rewrite: (page: { cursor: string }) => object): Sabotage =>
  ({ host }) => {
    const { handle } = host;
    host.handle = async request => {
      const answer = await handle(request);
      if (!request.url.includes('format=packed') || answer.status !== 200) return answer;
      const page = JSON.parse(answer.body);
      return { ...answer, body: JSON.stringify({ ...page, ...rewrite(page) }) };
    };
  };

const wrapStorages =
  (wrap: Phone['wrapStorage']): Sabotage =>
  ({ phones }) =>
    phones.forEach(phone => (phone.wrapStorage = wrap));

const storeLater = wrapStorages(storage => ({
  ...storage,
  setMany: async entries => void storage.setMany(entries).catch(() => {}),
}));

const storeCursorFirst = wrapStorages(storage => ({
  ...storage,
  async setMany({ cursor, ...rest }) {
    if (cursor) await storage.setMany({ cursor });
    await storage.setMany(rest);
  },
}));

const skipPages = rewritePages(({ cursor }) => ({ cursor: cursor.split('.', 2).join('.') }));
const hideMore = rewritePages(() => ({ more: false }));
const hideReset = rewritePages(() => ({ reset: false }));

const WRONG_FIGURE = /movements add up to|units in all/;
const LOST_CHANGE = /no trace of|was lost|the log on/;

test.each<[string, Sabotage, Fault, RegExp]>([
  ['idempotency', forgetOutcomes, 'lost answer', /the list of movements/],
  ['the cursor, which skips pages', skipPages, 'offline', /on phone .* is undefined/],
  ['the cursor, which misses a restore', hideReset, 'restore', /showed/],
  ['paging, which shows each page alone', hideMore, 'offline', WRONG_FIGURE],
  ['the write order: “saved” before the disk', storeLater, 'failed storage', LOST_CHANGE],
  ['the write order: the cursor before its records', storeCursorFirst, 'kill', /showed|on phone/],
])(
  'the simulation catches a break of %s',
  async (_name, sabotage, fault, symptom) => {
    const plan = {
      faults: new Set([fault]),
      faultRate: 0.3,
      isUnruly: false,
      phoneCount: 2,
      stepCount: 30,
      pageRecords: 4,
    };
    const violations: string[] = [];
    let seed = 0;
    while (seed < MOST_SEEDS && !violations.some(text => symptom.test(text))) {
      violations.push(...(await runSeed(++seed, sabotage, plan)).violations);
    }
    expect(violations).toContainEqual(expect.stringMatching(symptom));
    expect((await runSeed(seed, undefined, plan)).violations).toEqual([]);
  },
  300_000,
);
