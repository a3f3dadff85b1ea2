import {
  adjust,
  control,
  controls,
  emptyCompany,
  eventually,
  fill,
  northGoods,
  openItem,
  openZone,
  phoneOf,
  save,
  see,
  seeInOrder,
  seeNo,
  seeRow,
  seeTotal,
  tap,
} from '../testing';

test('Transfer offers the item’s own shelves and no other’s, and one tap takes all', async () => {
  const goods = await northGoods();
  const { company, bolt, depot, shop, zoneA, zoneB } = goods;
  const goodsIn = await company.create('zone', { branchId: depot, name: 'Goods in' });
  await company.create('zone', { branchId: shop, name: 'Till' });
  await goods.adjust(36, bolt, goodsIn);
  await goods.adjust(2, bolt, zoneB);
  await goods.adjust(-2, bolt, zoneB);
  await goods.adjust(5, await company.create('item', { name: 'Nut M6' }));
  await phoneOf(goods.owner);
  await openItem('Nut M6');
  await tap('Transfer', 'Shop', 'Till', '5 available');
  await save();
  await seeRow('Shop', 'Till', '5');

  await openZone('Depot', 'Goods in');
  await tap('Transfer Bolt M6');
  await seeInOrder('Goods in', 'A 3·2', 'B · out', 'Somewhere else');
  await seeNo(/Till/);
  await tap('36 available');
  await see('All 36 available');
  expect(control('Save')).toBeDisabled();
  await tap('A 3·2');
  await seeRow('A 3·2', '50 →', '86');
  await save();
  await eventually(async () => expect(await company.quantity(bolt, zoneA)).toBe(86));
});

test('an item held only in another branch is asked its zone, but is transferred from there', async () => {
  const goods = await northGoods();
  await goods.adjust(5, await goods.company.create('item', { name: 'Nut M6' }), goods.zoneB);
  const phone = await phoneOf(goods.owner);
  await openItem('Nut M6');
  await adjust('Sold', 1);
  await openItem('Bolt M6');
  await tap('Transfer');
  await seeRow('From', 'A 3·2', 'Depot');
  await phone.back();

  await tap('Adjust', 'Received');
  await fill({ Quantity: 3 });
  expect(control('Save')).toBeDisabled();
  await tap('Choose a zone', 'B');
  await save();
  await seeRow('Shop', 'B', '3');
});

test('a company with one branch and one zone is never asked where', async () => {
  const company = await emptyCompany();
  const branchId = await company.create('branch', { name: 'Shop', kind: 'store' });
  await company.create('zone', { branchId, name: 'Floor' });
  await company.create('item', { name: 'Mug' });
  await phoneOf(company.owner);
  await openItem('Mug');
  await tap('Set a minimum');
  await fill({ Minimum: 2 });
  await save();
  await tap('Adjust');
  await see('Floor');
  expect(controls(/Floor|Choose/)).toEqual([]);
  await fill({ Quantity: 7 });
  await save();
  await see('Received 7 Mug in Floor');
  await openItem('Mug');
  await seeNo('All branches');
});

test('a quantity can be typed in Arabic, Persian or full-width digits', async () => {
  await phoneOf((await northGoods()).owner);
  await openItem('Bolt M6');
  for (const [twelve, total] of Object.entries({ '١٢': 62, '۱۲': 74, '１２': 86 })) {
    await adjust('Received', twelve);
    await seeTotal(total);
  }
});

test('a new quantity never becomes a sale of that size', async () => {
  await phoneOf((await northGoods()).owner);
  await openItem('Bolt M6');
  await adjust('Counted', 57);
  await tap('Adjust', 'Decrease');
  await see('Count 56 pcs');
  await tap('Sold');
  await seeNo(/^Sell/);
  expect(control('Save')).toBeDisabled();
  await tap('Decrease');
  await see('Sell 1 pcs');
  await save();
  await seeTotal(56);
});
