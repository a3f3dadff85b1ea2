import type { Shop } from './buildShop';

/** Has the owner write every kind of record and log entry that the last release did not know. */
export async function applyNewFeatures(shop: Shop): Promise<{ nut: string }> {
  const { bolt, zoneB, store, change, adjust, count, office, companyId } = shop;
  const nut = shop.newId();
  await office.apply(companyId, [
    change('item.create', { id: nut, name: 'Nut', barcode: '73513537' }),
    change('item.addBarcode', { id: bolt, barcode: '14006381333938', units: 12 }),
    change('item.addBarcode', { id: bolt, barcode: '4006381333931' }),
    change('item.removeBarcode', { id: bolt, barcode: '4006381333931' }),
    change('item.setMinimum', { id: bolt, branchId: store, minimum: 10 }),
    adjust(9, { itemId: nut, zoneId: zoneB, tallyId: shop.newId() }),
  ]);
  const [typo] = await office.send(companyId, [count(5, 50)]);
  await office.apply(companyId, [adjust(45, { reason: 'counted', undoes: typo!.id })]);
  return { nut };
}
