import { DurableStore } from './durableStore';

test('a change is reported saved without waiting for old shards to be removed', async () => {
  const removals: string[][] = [];
  let finishRemoval = () => {};
  const storage = {
    getAllKeys: async () => [],
    getMany: async () => ({}),
    setMany: async () => {},
    clear: async () => {},
    removeMany: keys => {
      removals.push(keys);
      return new Promise<void>(resolve => (finishRemoval = resolve));
    },
  };
  const initial = { queue: { 0: ['sale'] } };
  const store = await DurableStore.open(storage, { initial, shardedFields: ['queue'] });

  await store.commit({ type: 'queue/emptied', reduce: () => ({ queue: {} }) });
  expect(store.state.queue).toEqual({});

  await new Promise(setImmediate);
  expect(removals).toEqual([['queue/0']]);
  finishRemoval();
  await store.close();
});
