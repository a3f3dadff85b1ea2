import type { KeyValueStorage } from '@mbi/sync';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Each key becomes a variable of one SQL statement, and Android 11 and older bind no more.
const MAX_KEYS_PER_CALL = 999;

function inGroups(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, group) =>
    keys.slice(group * MAX_KEYS_PER_CALL, (group + 1) * MAX_KEYS_PER_CALL),
  );
}

/** One SQLite database for each name. `setMany` is one transaction, so it is never split. */
export function openAsyncStorage(name: string): KeyValueStorage {
  const storage = createAsyncStorage(name);
  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: async keys =>
      Object.assign({}, ...(await Promise.all(inGroups(keys).map(some => storage.getMany(some))))),
    setMany: entries => storage.setMany(entries),
    removeMany: async keys => {
      for (const some of inGroups(keys)) await storage.removeMany(some);
    },
    clear: () => storage.clear(),
  };
}
