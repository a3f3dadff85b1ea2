import fc from 'fast-check';

import type { KeyValueStorage } from '../ports';
import { type Layout, ShardEngine } from './shardEngine';

const LAYOUT = { shardedFields: ['rows'], patchedFields: ['rows'] };

function storageOver(entries: Record<string, string>, layout: Layout = LAYOUT) {
  const writes: Record<string, string>[] = [];
  const storage: KeyValueStorage = {
    getAllKeys: async () => Object.keys(entries),
    getMany: async () => ({ ...entries }),
    async setMany(written) {
      writes.push(written);
      Object.assign(entries, written);
    },
    removeMany: async keys => keys.forEach(key => delete entries[key]),
    clear: () => Promise.reject(new Error('The engine never clears')),
  };
  const open = () => new ShardEngine(storage, layout);
  return { writes, open, read: (engine = open()) => engine.read({ ...entries }) };
}

test('a stored patch replaces and adds values of its shard, unless it is unlisted', () => {
  const { read } = storageOver({
    rows: '["0","1"]',
    'rows/0': '["a","b"]',
    'rows/1': '["c"]',
    'rows+': '["0"]',
    'rows+/0': '[[1,"B"],[2,"new"]]',
    'rows+/1': '[[0,"stale"]]',
  });
  expect(read()).toEqual({ rows: { 0: ['a', 'B', 'new'], 1: ['c'] } });
});

test('a former format is removed only after the write that replaces it', async () => {
  const entries = {
    rows: '["0","1"]',
    'rows/0': '[1]',
    'rows/1': '[2]',
    'rows+': '["0"]',
    'rows+/0': '[[0,3]]',
  };
  const former = { ...entries };
  const { open, read } = storageOver(entries);
  const engine = open();
  engine.supersede(former);
  await engine.sweep();
  expect(entries).toEqual(former);

  await engine.write({ rows: { 0: ['new'] } });
  expect(read()).toEqual({ rows: { 0: ['new'] } });
  await engine.sweep();
  expect(Object.keys(entries)).toEqual(['rows', 'rows/0', 'rows+']);
});

test('what a change writes follows the change, not the length of its shard', async () => {
  const { open, writes } = storageOver({});
  const engine = open();
  let rows = Array.from({ length: 1_000 }, () => 'as it was');
  await engine.write({ rows: { 0: rows } });
  const wholeLength = JSON.stringify(writes.pop()).length;
  for (let position = 0; position < 200; position++) {
    rows = rows.with(position, 'as it is');
    await engine.write({ rows: { 0: rows } });
  }
  expect(writes[0]).toEqual({ 'rows+': '["0"]', 'rows+/0': '[[0,"as it is"]]' });
  expect(JSON.stringify(writes).length / 200).toBeLessThan(wholeLength / 10);
});

test.each([
  ['JSON', []],
  ['lines', ['rows']],
])(
  'any run of writes, sweeps and restarts reads back as it was written, as %s',
  async (_form, lineFields) => {
    const step = fc.record({
      number: fc.nat(2),
      position: fc.nat(12),
      change: fc.constantFrom('set', 'set', 'set', 'set', 'shorten', 'drop'),
      then: fc.constantFrom('nothing', 'sweep', 'restart'),
    });
    const property = fc.asyncProperty(fc.array(step, { size: 'large' }), async steps => {
      const { open, read } = storageOver({}, { ...LAYOUT, lineFields });
      let engine = open();
      let rows: Record<number, string[]> = {};
      for (const [count, { number, position, change, then }] of steps.entries()) {
        const shard = rows[number]?.slice(0, change === 'shorten' ? position : undefined) ?? [];
        shard[Math.min(position, shard.length)] = `"${count}"\t`;
        rows = { ...rows, [number]: shard };
        if (change === 'drop') delete rows[number];
        await engine.write({ rows });
        if (then === 'sweep') await engine.sweep();
        expect(read()).toEqual({ rows });
        if (then === 'restart') rows = read((engine = open())).rows as typeof rows;
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  },
);
