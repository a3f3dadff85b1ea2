import { type KeyValueStorage, TaskQueue } from '@mbi/sync';

import { type Edit, recordWrite, setUpJournal, writesAfter } from './journalTable';

/** Under this key a storage holds the number of its latest write. */
const LATEST = 'journal:latest';

/** One for all, since a storage can be opened more than once. */
const tasks = new TaskQueue();

/**
 * AsyncStorage does not flush a commit and cannot be told to, so a loss of power takes back its
 * last ones. Each write first goes to a journal that does flush, and is made again if it was lost.
 */
export function withJournal(name: string, storage: KeyValueStorage): KeyValueStorage {
  const latestNumber = async (): Promise<number> =>
    Number((await storage.getMany([LATEST]))[LATEST] ?? 0);

  async function apply(number: number, edits: Edit[]): Promise<void> {
    const entries: Record<string, string> = { [LATEST]: String(number) };
    const removed: string[] = [];
    for (const { key, value } of edits) {
      if (key === null) await storage.clear();
      else if (value === null) removed.push(key);
      else entries[key] = value;
    }
    await storage.removeMany(removed);
    await storage.setMany(entries);
  }

  async function recover(): Promise<void> {
    await setUpJournal();
    let latest = await latestNumber();
    for (const [number, edits] of await writesAfter(name, latest)) {
      // A write holds only what changed, so one after a gap would mix two states.
      if (number !== latest + 1 && edits[0]?.key !== null) return;
      await apply((latest = number), edits);
    }
  }

  let isRecovered = false;
  const inTurn = <Result>(task: () => Promise<Result>): Promise<Result> =>
    tasks.run(async () => {
      if (!isRecovered) await recover();
      isRecovered = true;
      return task();
    });

  const write = (edits: Edit[]): Promise<void> =>
    inTurn(async () => {
      if (edits.length === 0) return;
      const number = (await latestNumber()) + 1;
      await recordWrite(name, number, edits);
      await apply(number, edits).catch(async (failure: unknown) => {
        // The user is told that it was not saved, so it must not come back at the next start.
        await recordWrite(name, number, []);
        throw failure;
      });
    });

  return {
    getAllKeys: () =>
      inTurn(async () => (await storage.getAllKeys()).filter(key => key !== LATEST)),
    getMany: keys => inTurn(() => storage.getMany(keys)),
    setMany: entries => write(Object.entries(entries).map(([key, value]) => ({ key, value }))),
    removeMany: keys => write(keys.map(key => ({ key, value: null }))),
    clear: () => write([{ key: null, value: null }]),
  };
}
