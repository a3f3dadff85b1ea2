import { ApiUser } from './api';
import type { Server } from './server';

export const OWNER = 'ann@example.com';
export const BOLT_BARCODE = '4006381333931';

/** Depot › A (aisle 3, shelf 2) holds 50 of Bolt M6. Shop › B is empty. */
export async function createNorthGoods(server: Server) {
  const owner = await ApiUser.signIn(server, OWNER);
  const company = await owner.createCompany('North Goods');
  const depot = await company.addBranch('Depot');
  const shop = await company.addBranch('Shop', 'store');
  const zoneA = await company.addZone(depot, 'A', { aisle: '3', shelf: '2' });
  const zoneB = await company.addZone(shop, 'B');
  const bolt = await company.addItem('Bolt M6', { barcode: BOLT_BARCODE });
  await company.adjust(bolt, zoneA, 50);
  return { company, depot, shop, zoneA, zoneB, bolt };
}

export type NorthGoods = Awaited<ReturnType<typeof createNorthGoods>>;
