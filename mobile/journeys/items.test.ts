import {
  adjust,
  controls,
  emptyCompany,
  eventually,
  fill,
  northGoods,
  openItem,
  openTab,
  openTabHome,
  phoneOf,
  save,
  see,
  seeInOrder,
  seeNo,
  seeRow,
  seeTotal,
  submit,
  tap,
  ZONE_A,
} from '../testing';

test('an item lists its branches, the last worked in first, and one that ran out stays', async () => {
  const goods = await northGoods();
  const { company, bolt, depot, zoneB } = goods;
  await goods.adjust(4, bolt, zoneB);
  await goods.adjust(36, bolt, await company.create('zone', { branchId: depot, name: 'Goods in' }));
  await company.create('branch', { name: 'Kiosk', kind: 'store' });
  await phoneOf(goods.owner);
  await tap('Shop', 'B', 'Bolt M6');
  await adjust('Sold', 4);

  await openItem('Bolt M6');
  await seeInOrder('Shop', 'Depot', 'A 3·2', 'Goods in');
  await seeRow('Shop', 'B · out', '0');
  await seeRow('Depot', '86');
  await seeRow('A 3·2', ZONE_A, '50');
  await seeNo('Kiosk');
});

test('minimums are set offline, and Running low follows them', async () => {
  const { company, owner, bolt, depot, shop } = await northGoods();
  const phone = await phoneOf(owner);
  phone.goOffline();
  await openItem('Bolt M6');
  await tap('Depot');
  await fill({ Minimum: 50 });
  await save();
  await seeRow('Depot', 'A 3·2 · low, minimum 50');
  await tap('Set a minimum', 'Shop');
  await fill({ Minimum: 12 });
  await save();
  await seeRow('Shop', 'out, minimum 12', '0');

  await phone.restart();
  await openTabHome('Branches');
  await tap('Depot', 'Running low');
  await see('Low');
  await seeRow('Bolt M6', 'A 3·2 · minimum 50', '50');
  await tap('Bolt M6', 'Depot');
  await fill({ Minimum: 0 });
  await save();
  await phone.back();
  await see('Nothing is low');

  phone.goOnline();
  await eventually(async () => {
    const [item] = (await company.pages()).flatMap(page => page.items);
    expect(item).toMatchObject({ id: bolt, minimums: { [depot]: 0, [shop]: 12 } });
  });
});

test('for staff, a branch’s row opens its shelf, and no minimum can be set', async () => {
  const { company } = await northGoods();
  await phoneOf(await company.addMember('staff'));
  await openItem('Bolt M6');
  await seeTotal(50);
  await seeNo('Set a minimum');
  await tap('Depot');
  await see('Add item here');
});

test('Items is narrowed to a branch, also after a restart, and search still finds the rest', async () => {
  const goods = await northGoods();
  await goods.adjust(4, goods.bolt, goods.zoneB);
  await goods.adjust(9, await goods.company.create('item', { name: 'Nut M6' }));
  const phone = await phoneOf(goods.owner);
  await openTab('Items');
  await seeRow('Bolt M6', '54');
  await tap('All branches', 'Shop');
  await seeRow('Bolt M6', '4');

  await phone.restart();
  await openTab('Items');
  await seeRow('Bolt M6', '4');
  await seeNo('Nut M6');
  await fill({ Search: 'm6' });
  await see('Bolt M6', 'Not in Shop');
  await seeRow('Nut M6', '0');
  await tap('Nut M6', 'Adjust', 'Choose a zone', 'B');
  await fill({ Quantity: 3 });
  await save();
  await phone.back();
  await seeRow('Nut M6', '3');
  await seeNo('Not in Shop');
});

test('Enter opens the exact match of several, and spelling is forgiven', async () => {
  const company = await emptyCompany();
  const skus = { Anchor: 'SK-120', Zinc: 'SK-12', Washer: 'WSH-6' };
  for (const [name, sku] of Object.entries(skus)) await company.create('item', { name, sku });
  for (const name of ['Green tea', 'Tea', 'T-shirt', 'Pipe 1/2"', 'أرز']) {
    await company.create('item', { name });
  }
  const phone = await phoneOf(company.owner);
  await openTab('Items');
  for (const [query, exact, other] of [
    ['SK-12', 'Zinc', 'Anchor'],
    ['tea', 'Tea', 'Green tea'],
  ]) {
    await fill({ Search: query });
    await see(exact, other);
    submit('Search');
    await see('Recent activity', exact);
    await phone.back();
  }
  const found = { tshirt: 'T-shirt', wsh6: 'Washer', '1/2”': 'Pipe 1/2"', ارز: 'أرز' };
  for (const [query, name] of Object.entries(found)) {
    await fill({ Search: query });
    await seeRow(name, 'pcs');
    expect(controls('pcs')).toHaveLength(1);
  }
});

test('under Archived, a search for an item in use says where it is', async () => {
  const { company, owner } = await northGoods();
  const id = await company.create('item', { name: 'Nut M6' });
  await company.apply([company.op('item.archive', { id })]);
  await phoneOf(owner);
  await openTab('Items');
  await tap('Archived');
  await see('Nut M6');
  await fill({ Search: 'bolt' });
  await see('In use, not archived', 'Bolt M6');
  await seeNo('Not found');
});

test('a look-alike branch or zone is not saved, and the form names its twin', async () => {
  await phoneOf((await northGoods()).owner);
  await tap('Add branch');
  await fill({ Name: 'shop' });
  await tap('Save');
  await see('There is already a branch Shop');
  await tap('Cancel', 'Discard', 'Depot', 'Add zone');
  await fill({ Name: 'A', Aisle: 'Aisle 3', Shelf: '2' });
  await tap('Save');
  await see(`Depot already has the zone ${ZONE_A}`);
  await fill({ Aisle: '4' });
  await seeNo(/already has/);
  await save();
});

test('a branch that has a twin from another device can still be edited', async () => {
  const { company, owner } = await northGoods();
  await company.create('branch', { name: 'shop', kind: 'store' });
  await phoneOf(owner);
  await tap('shop', 'Edit', 'Other');
  await save();
  await see(/^Other ·/);
});

test('an edit and then Archive keeps both, and sends only the edited field', async () => {
  const { company, owner, bolt } = await northGoods();
  await phoneOf(owner);
  await openItem('Bolt M6');
  await tap('Edit');
  await fill({ Name: 'Hex bolt' });
  const updatedAt = new Date().toISOString();
  await company.apply([company.op('item.update', { id: bolt, changes: { sku: 'B6' }, updatedAt })]);
  await tap('Archive item', 'Archive item');
  await see('Archived Hex bolt', 'Restore');
  await seeNo('Discard changes?');
  await eventually(async () => {
    const [item] = (await company.pages()).flatMap(page => page.items);
    expect(item).toMatchObject({ name: 'Hex bolt', sku: 'B6', archived: true });
  });
});
