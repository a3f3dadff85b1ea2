import type { KeyValueStorage } from '@mbi/sync';
import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';

const STORE = 'entries';
type WritableStore = IDBPObjectStore<unknown, [typeof STORE], typeof STORE, 'readwrite'>;

// AsyncStorage's own web backend answers before a write has reached the disk, and cannot recover
// when the browser drops its connection, as Safari does in the background.
const connections = new Map<string, Promise<IDBPDatabase>>();

function connect(name: string): Promise<IDBPDatabase> {
  const known = connections.get(name);
  if (known) return known;
  const forget = (): boolean => connections.delete(name);
  const connection = openDB(name, 1, {
    upgrade: database => database.createObjectStore(STORE),
    terminated: forget,
  });
  connection.catch(forget);
  connections.set(name, connection);
  return connection;
}

/** One IndexedDB database for each name. */
export function openStorage(name: string): KeyValueStorage {
  async function write(change: (store: WritableStore) => Promise<unknown>[]): Promise<void> {
    const database = await connect(name);
    const transaction = database.transaction(STORE, 'readwrite', { durability: 'strict' });
    const requests = change(transaction.store);
    // Left to itself, the disk is not written until this thread has heard of each request.
    transaction.commit();
    await Promise.all([transaction.done, ...requests]);
  }

  return {
    getAllKeys: async () => (await (await connect(name)).getAllKeys(STORE)).map(String),
    getMany: async keys => {
      const { store } = (await connect(name)).transaction(STORE);
      const entries = keys.map(async key => [key, (await store.get(key)) ?? null]);
      return Object.fromEntries(await Promise.all(entries));
    },
    setMany: entries =>
      write(store => Object.entries(entries).map(([key, text]) => store.put(text, key))),
    removeMany: keys => write(store => keys.map(key => store.delete(key))),
    clear: () => write(store => [store.clear()]),
  };
}

/** Asks the browser not to clear the data when space is short. It cannot be asked over plain http. */
export const keepStorage = async (): Promise<boolean> =>
  window.isSecureContext && navigator.storage.persist();
