import type { Page } from '@playwright/test';

const PER_SHARD = 50;

/** Runs in the page. */
async function store([companyId, entries]: readonly [string, Record<string, string>]) {
  const { name } = (await indexedDB.databases()).find(found => found.name?.endsWith(companyId))!;
  const opening = indexedDB.open(name!);
  await new Promise(resolve => (opening.onsuccess = resolve));
  const writing = opening.result.transaction('entries', 'readwrite');
  for (const [key, value] of Object.entries(entries))
    writing.objectStore('entries').put(value, key);
  await new Promise(resolve => (writing.oncomplete = resolve));
}

/** Writes into the company's storage, as a week of work offline would have. Reload afterwards. */
export async function storeQueue(page: Page, companyId: string, operations: object[]) {
  const queue = operations.map((operation, index) => ({
    operation,
    description: { title: `Change ${index + 1}`, detail: 'Depot', amount: '+1' },
    attempts: 0,
    lastError: null,
    rejection: null,
  }));
  const shards = Array.from({ length: Math.ceil(queue.length / PER_SHARD) }, (_, number) => number);
  const entries = Object.fromEntries([
    ['queue', JSON.stringify(shards.map(String))],
    ...shards.map(n => [
      `queue/${n}`,
      JSON.stringify(queue.slice(n * PER_SHARD, (n + 1) * PER_SHARD)),
    ]),
  ]);
  await page.evaluate(store, [companyId, entries] as const);
}
