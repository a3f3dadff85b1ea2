import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_BATCH_OPERATIONS } from '@mbi/domain';
import { TestUser } from '@mbi/server/src/testing/client';

const { instant, withCodes, mailFolder } = JSON.parse(process.env.PHONE_TEST_SERVERS!);

const endpoint = (url: string) => ({
  url,
  now: () => Date.now(),
  signInCode: (email: string) => readFile(path.join(mailFolder, email), 'utf8'),
});

/** Signs any email in at once, named after the part before the @. */
export const server = endpoint(instant);
/** Signs in by an emailed code, as in a shop. */
export const serverWithCodes = endpoint(withCodes);

export const BOLT_BARCODE = '4006381333931';
export const TAPE_BARCODE = '050000463916';
export const UNKNOWN_BARCODE = '036000291452';

/** All tests share the servers, so each needs people of its own. */
export const emailOf = (name: string) => `${name}@${randomUUID().slice(0, 8)}.example.com`;

export async function emptyCompany(name = 'North Goods') {
  return (await TestUser.signIn(server, emailOf('ann'))).createCompany(name);
}

/** Depot › A (aisle 3, shelf 2) holds 50 of Bolt M6. Shop › B is empty. */
export async function northGoods() {
  const company = await emptyCompany();
  const depot = await company.create('branch', { name: 'Depot', kind: 'warehouse' });
  const shop = await company.create('branch', { name: 'Shop', kind: 'store' });
  const zoneA = await company.create('zone', {
    branchId: depot,
    name: 'A',
    aisle: '3',
    shelf: '2',
  });
  const zoneB = await company.create('zone', { branchId: shop, name: 'B' });
  const bolt = await company.create('item', { name: 'Bolt M6', barcode: BOLT_BARCODE });
  /** What a colleague records elsewhere. */
  const adjust = (delta: number, itemId = bolt, zoneId = zoneA) => {
    const reason = delta > 0 ? 'received' : 'sold';
    return company.apply([company.op('stock.adjust', { itemId, zoneId, delta, reason })]);
  };
  /** A colleague's tally. A line with a `toZoneId` is a transfer. */
  const tally = async (lines: Record<string, unknown>[]) => {
    const shared = { itemId: bolt, tallyId: randomUUID() };
    const operations = lines.map(line =>
      line.toZoneId
        ? company.op('stock.transfer', { ...shared, fromZoneId: zoneA, ...line })
        : company.op('stock.adjust', { ...shared, zoneId: zoneA, ...line }),
    );
    for (let at = 0; at < operations.length; at += MAX_BATCH_OPERATIONS) {
      await company.apply(operations.slice(at, at + MAX_BATCH_OPERATIONS));
    }
  };
  await adjust(50);
  return { company, owner: company.owner, depot, shop, zoneA, zoneB, bolt, adjust, tally };
}
