import { operationSchema } from '../operations';
import { outcomeOf } from '../rules/decide';
import { Draft } from '../rules/draft';
import { NO_HISTORY } from '../rules/ledger';

const nothing = () => undefined;
const NO_BOOKS = {
  branch: nothing,
  zone: nothing,
  item: nothing,
  level: nothing,
  itemByBarcode: nothing,
  itemBySku: nothing,
  zoneByPlace: nothing,
  zonesOf: () => [],
  unitsOfItem: () => 0,
  unitsInZone: () => 0,
  ledger: NO_HISTORY,
};

let idCount = 0;
export const newId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

export const minute = count => new Date(Date.UTC(2030, 0, 1, 9, count)).toISOString();

/** A company with Depot › A, Shop › B and one item. Times are minutes; the server is at 1,000. */
export function northGoods() {
  const companyId = newId();
  const books = new Draft(NO_BOOKS);

  function apply(kind, payload, { at = 0, role = 'owner', userId = 'user', resent = false } = {}) {
    const sent = { id: newId(), companyId, kind, payload, clientCreatedAt: minute(at), resent };
    const operation = operationSchema.parse(sent);
    return outcomeOf(sent.id, books.apply(operation, { userId, role, now: minute(1000) }));
  }

  function create(noun, values) {
    const id = newId();
    expect(apply(`${noun}.create`, { id, ...values })).toMatchObject({ status: 'applied' });
    return id;
  }

  const depot = create('branch', { name: 'Depot', kind: 'warehouse' });
  const shop = create('branch', { name: 'Shop', kind: 'store' });
  const zoneA = create('zone', { branchId: depot, name: 'A', aisle: '3', shelf: '2' });
  const zoneB = create('zone', { branchId: shop, name: 'B' });
  const bolt = create('item', { name: 'Bolt M6', sku: 'BLT-M6', barcode: '4006381333931' });

  const adjust = (delta, reason, at = 0, more = {}) =>
    apply('stock.adjust', { itemId: bolt, zoneId: zoneA, delta, reason, ...more }, { at });
  const count = (quantity, { book, at }) =>
    adjust(quantity - book, 'counted', at, { count: { quantity } });
  const transfer = (quantity, at = 0, more = {}) =>
    apply(
      'stock.transfer',
      { itemId: bolt, fromZoneId: zoneA, toZoneId: zoneB, quantity, ...more },
      { at },
    );
  const held = (zoneId = zoneA) => books.level(bolt, zoneId)?.quantity ?? 0;

  return { books, apply, create, adjust, count, transfer, held, depot, shop, zoneA, zoneB, bolt };
}

export function stockedWith(quantity) {
  const company = northGoods();
  company.adjust(quantity, 'received');
  return company;
}
