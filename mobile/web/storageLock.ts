import { deleteDB, type IDBPDatabase, openDB } from 'idb';

const NAME = 'storage-lock';

/**
 * Waits until no other tab holds the lock. `close()` releases it, and so does the end of the page.
 *
 * Browsers withhold Web Locks on plain http, and an election by messages can end with two winners
 * when a tab is frozen. An empty database is a true lock everywhere: it cannot be deleted while a
 * tab has it open, and only one tab gets to create it again.
 */
export async function acquireStorageLock(onLost: () => void): Promise<IDBPDatabase> {
  await deleteDB(NAME);
  let isCreator = false;
  const lock = await openDB(NAME, 1, {
    upgrade: () => (isCreator = true),
    terminated: onLost,
  });
  if (isCreator) return lock;
  lock.close();
  return acquireStorageLock(onLost);
}
