import { type ReportName, reportPageSchema } from '@mbi/domain/src/reports';

import { type Endpoint, TestUser } from '../../testing';

export const NOW_MS = Date.parse('2030-07-31T12:00:00Z');

/** Depot (zones A and C), Shop (zone B), Bolt M6 and Nut M6, with no stock yet. */
export async function scene(server: Endpoint, timeZone = 'UTC') {
  const owner = await TestUser.signIn(server, undefined, 'Ann');
  const company = await owner.createCompany('North Goods', timeZone);
  const shop = await company.create('branch', { name: 'Shop', kind: 'store' });
  const depot = await company.create('branch', { name: 'Depot', kind: 'warehouse' });
  const c = await company.create('zone', { branchId: depot, name: 'C' });
  const a = await company.create('zone', { branchId: depot, name: 'A', aisle: '3', shelf: '02' });
  const b = await company.create('zone', { branchId: shop, name: 'B' });
  const nut = await company.create('item', { name: 'Nut M6', sku: 'NUT-6' });
  const bolt = await company.create('item', { name: 'Bolt M6', barcode: '030955168463' });

  /** A day alone means its noon in UTC. */
  const msOf = (at: string) => Date.parse(at.includes('T') ? at : `${at}T12:00Z`);
  const adjust = (at: string, zoneId: string, delta: number, reason: string, more = {}) =>
    company.op('stock.adjust', { itemId: bolt, zoneId, delta, reason, ...more }, msOf(at));
  const transfer = (
    at: string,
    fromZoneId: string,
    toZoneId: string,
    quantity: number,
    more = {},
  ) =>
    company.op(
      'stock.transfer',
      { itemId: bolt, fromZoneId, toZoneId, quantity, ...more },
      msOf(at),
    );

  const setMinimum = (id: string, branchId: string, minimum: number) =>
    company.apply([company.op('item.setMinimum', { id, branchId, minimum })]);

  const get = (path: string, user = owner) => user.call('GET', `${company.path}/reports${path}`);
  async function report(name: ReportName, query = '') {
    const { status, body } = await get(`/${name}?${query}`);
    if (status !== 200) throw new Error(body.error.message);
    return reportPageSchema(name).parse(body);
  }
  /** The named cells of each row, joined by spaces. */
  async function lines(name: ReportName, query: string, keys: string) {
    const { rows } = await report(name, query);
    return rows.map(row =>
      keys
        .split(' ')
        .map(key => String(row[key as keyof typeof row]))
        .join(' '),
    );
  }
  return {
    owner,
    company,
    depot,
    shop,
    a,
    b,
    c,
    bolt,
    nut,
    adjust,
    transfer,
    setMinimum,
    get,
    report,
    lines,
  };
}
