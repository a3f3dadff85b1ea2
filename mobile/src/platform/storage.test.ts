import fc from 'fast-check';

import { hardware, switchTo } from '../../testing/native/hardware';
import { openStorage } from './storage';

const contentsOf = async storage => storage.getMany(await storage.getAllKeys());

afterEach(() => jest.restoreAllMocks());

test('whenever the power goes, every write that was answered is there, and no other', async () => {
  const key = fc.constantFrom('queue', 'queue/0', 'tally');
  const step = fc.record({
    name: fc.constantFrom('account', 'company'),
    change: fc.oneof(
      { weight: 4, arbitrary: fc.record({ set: fc.dictionary(key, fc.string()) }) },
      fc.record({ remove: fc.array(key) }),
      fc.record({ refused: fc.dictionary(key, fc.string(), { minKeys: 1 }) }),
      fc.constant({}),
    ),
    then: fc.constantFrom('nothing', 'nothing', 'minutes pass', 'restart', 'power cut'),
  });
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  const property = fc.asyncProperty(fc.array(step, { size: 'medium' }), async steps => {
    switchTo();
    const { disk } = hardware;
    const open = () => ({ account: openStorage('account'), company: openStorage('company') });
    const expected = { account: {}, company: {} };
    let storages = open();
    for (const { name, change, then } of steps) {
      const storage = storages[name];
      if (change.set) {
        await storage.setMany(change.set);
        Object.assign(expected[name], change.set);
      } else if (change.remove) {
        await storage.removeMany(change.remove);
        for (const removed of change.remove) delete expected[name][removed];
      } else if (change.refused) {
        disk.isFull = true;
        await expect(storage.setMany(change.refused)).rejects.toThrow('full');
        disk.isFull = false;
      } else {
        await storage.clear();
        expected[name] = {};
      }

      if (then === 'minutes pass') {
        disk.writeBack();
        nowMs += 4 * 60_000;
      }
      if (then === 'power cut') disk.losePower();
      if (then === 'power cut' || then === 'restart') storages = open();
      expect(await contentsOf(storages.account)).toEqual(expected.account);
      expect(await contentsOf(storages.company)).toEqual(expected.company);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

const journaled = () =>
  hardware.disk.nitroSqlite
    .executeAsync('', 'select value from edits where value is not null')
    .results.map(({ value }) => value);

test('the journal keeps neither old writes nor what was erased', async () => {
  const [account, company] = [openStorage('account'), openStorage('company')];
  await account.setMany({ user: 'old' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60_000);
  await account.setMany({ user: 'new' });
  await company.setMany({ items: 'secret' });
  await company.clear();
  expect(journaled()).toEqual(['new']);
});

test('if the clock jumps just before the power goes, what is left is a whole earlier state', async () => {
  const storage = openStorage('company');
  await storage.setMany({ a: '1', b: '1' });
  hardware.disk.writeBack();
  await storage.setMany({ a: '2' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  await storage.setMany({ b: '3' });
  hardware.disk.losePower();
  expect(await contentsOf(openStorage('company'))).toEqual({ a: '1', b: '1' });
});

test('what an earlier release stored opens as it is', async () => {
  const stored = { queue: '["0"]', 'staged/0': 'x'.repeat(900_000) };
  const entries = Object.entries(stored).map(([key, value]) => ({ key, value }));
  hardware.disk.asyncStorage.setValues('company', entries);
  expect(await contentsOf(openStorage('company'))).toEqual(stored);
});

test.each([
  ['three bytes a character', '米'.repeat(1_300_000)],
  ['exactly two parts', 'a'.repeat(1_200_000)],
  ['surrogate pairs at every cut', `a${'🍎'.repeat(700_000)}`],
])('a value beyond what Android reads in a row comes back whole: %s', async (_, long) => {
  const storage = openStorage('company');
  for (const value of [long, 'short', long.slice(0, 700_001)]) {
    await storage.setMany({ page: value });
    expect(Object.entries(await contentsOf(storage)).join() === `page,${value}`).toBe(true);
  }
  await storage.removeMany(['page']);
  expect(hardware.disk.asyncStorage.getKeys('company')).toEqual(['journal:latest']);
});
