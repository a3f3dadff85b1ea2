import {
  BOLT_BARCODE,
  eventually,
  fill,
  northGoods,
  openZone,
  phoneOf,
  save,
  see,
  seeRow,
  tap,
  TAPE_BARCODE,
  UNKNOWN_BARCODE,
  ZONE_A,
} from '../testing';

test('a delivery is scanned offline, outlives a restart, and is received once', async () => {
  const { company, owner, bolt, zoneA } = await northGoods();
  const tape = await company.create('item', { name: 'Packing tape', barcode: TAPE_BARCODE });
  const phone = await phoneOf(owner);
  phone.goOffline();
  await openZone('Depot', ZONE_A);
  await tap('Scan');
  for (const code of [BOLT_BARCODE, TAPE_BARCODE, UNKNOWN_BARCODE]) await phone.scan(code);
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await seeRow('Bolt M6', '2');
  await see('1 unknown code set aside');

  await phone.restart();
  await openZone('Depot', ZONE_A);
  await tap('Scan', /^Review/, 'Packing tape');
  await fill({ Quantity: 12 });
  await save('Set');
  await seeRow('Bolt M6', 'Book 50 → 52');
  await tap('Save');
  phone.goOnline();
  await eventually(async () => {
    expect([await company.quantity(bolt, zoneA), await company.quantity(tape, zoneA)]).toEqual([
      52, 12,
    ]);
  });
});
