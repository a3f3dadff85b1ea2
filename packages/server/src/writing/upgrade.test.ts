import { join } from 'node:path';

import { restore } from '../backup/restore';
import { ENGINES, newStorage, startTestServer, TestCompany, TestUser } from '../testing';
import stored from '../testing/oldRule/expected.json';

// A backup of schema 3, whose counts and undos followed an earlier rule, and what its server
// answered. Each story has an item of its own, of which zone A received 50 at 07:00. Never edit them.
const BACKUP = join(__dirname, '../testing/oldRule/inventory.backup');

describe.each(ENGINES)('a ledger of the earlier rule, on %s', engine => {
  let company: TestCompany;
  beforeAll(async () => {
    const storage = await newStorage(engine);
    await restore(BACKUP, storage);
    const server = await startTestServer(engine, { ...storage, now: () => stored.nowMs });
    company = new TestCompany(stored.companyId, await TestUser.signIn(server, stored.email));
  });

  async function after(story: keyof typeof stored.stories, hour: number, values: object) {
    const { itemId } = stored.stories[story];
    const payload = { itemId, zoneId: stored.zoneA, delta: 0, reason: 'counted', ...values };
    await company.apply([company.op('stock.adjust', payload, Date.UTC(2030, 0, 7, hour))]);
    return company.quantity(itemId, stored.zoneA);
  }

  test('keeps every quantity and entry', async () => {
    const { stockLevels } = await company.page();
    const quantities = Object.fromEntries(stockLevels.map(level => [level.id, level.quantity]));
    expect(quantities).toEqual(stored.quantities);
    expect((await company.activity('limit=500')).entries).toEqual(stored.entries);
  });

  test.each(['undoneSale', 'undoneTransfer', 'undoneCount'] as const)(
    '%s: done at 09:00 and undone at 11:00, it does not touch a count dated 10:00',
    async story => {
      expect(await after(story, 8, { delta: -1, reason: 'sold' })).toBe(49);
      expect(await after(story, 10, { count: { quantity: 50 } })).toBe(50);
    },
  );

  test('a count of 40 that a later one had replaced stands once that is undone', async () => {
    const undoes = stored.stories.replacedCount.firstId;
    expect(await after('replacedCount', 12, { undoes })).toBe(40);
  });

  test('a book that the earlier rule left wrong is right after the next count', async () => {
    expect(await after('missedCorrection', 12, { delta: -1, reason: 'sold' })).toBe(44);
    expect(await after('missedCorrection', 11, { count: { quantity: 48 } })).toBe(47);
  });
});
