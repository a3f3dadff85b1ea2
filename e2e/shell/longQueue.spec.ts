import { expect, OWNER, test } from '../support';
import { button, text } from './controls';

const QUEUED = 5000;
const PER_SHARD = 50;

/** Runs in the page. Writes into the company's storage, as a week of work offline would have. */
async function store([companyId, entries]: readonly [string, Record<string, string>]) {
  const { name } = (await indexedDB.databases()).find(found => found.name?.endsWith(companyId))!;
  const opening = indexedDB.open(name!);
  await new Promise(resolve => (opening.onsuccess = resolve));
  const writing = opening.result.transaction('entries', 'readwrite');
  for (const [key, value] of Object.entries(entries))
    writing.objectStore('entries').put(value, key);
  await new Promise(resolve => (writing.oncomplete = resolve));
}

test('5,000 waiting changes are listed a screenful at a time, and drain', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await device.enter(OWNER, 'North Goods');
  await device.waitUntilInstalled();
  await device.goOffline();
  const payload = { itemId: bolt, zoneId: zoneA, delta: 1, reason: 'received' } as const;
  const queue = Array.from({ length: QUEUED }, (_, index) => ({
    operation: company.operation('stock.adjust', payload),
    description: { title: `Change ${index + 1}`, detail: 'Depot', amount: '+1' },
    attempts: 0,
    lastError: null,
    rejection: null,
  }));
  const shards = Array.from({ length: QUEUED / PER_SHARD }, (_, number) => number);
  const entries = Object.fromEntries([
    ['queue', JSON.stringify(shards.map(String))],
    ...shards.map(n => [
      `queue/${n}`,
      JSON.stringify(queue.slice(n * PER_SHARD, (n + 1) * PER_SHARD)),
    ]),
  ]);
  await page.evaluate(store, [company.id, entries] as const);
  await page.reload();

  await button(page, 'Offline · 5,000 pending').click();
  const rows = text(page, /^Change \d+$/);
  await rows.first().hover();
  expect(await rows.count()).toBeLessThan(60);
  await expect(async () => {
    await page.mouse.wheel(0, 400_000);
    await expect(text(page, 'Change 5000')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(60);

  await device.goOnline();
  await expect(text(page, 'Nothing pending')).toBeVisible({ timeout: 60_000 });
  expect(await company.quantity(bolt, zoneA)).toBe(50 + QUEUED);
});
