import {
  BOLT_BARCODE,
  field,
  northGoods,
  openItem,
  openTab,
  openZone,
  phoneOf,
  see,
  seeNo,
  seeRow,
  seeTotal,
  tap,
  TAPE_BARCODE,
  UNKNOWN_BARCODE,
  ZONE_A,
} from '../testing';

test('each of a hardware scanner’s reads opens its item, over the last one', async () => {
  const { company, owner } = await northGoods();
  await company.create('item', { name: 'Packing tape', barcode: TAPE_BARCODE });
  const phone = await phoneOf(owner);
  await openTab('Scan');
  for (const ending of ['\n', '\t']) {
    await phone.pressKeys(BOLT_BARCODE + ending);
    await seeTotal(50);
    await phone.pressKeys(TAPE_BARCODE + ending);
    await seeTotal(0);
  }
  await phone.pressKeys(`${UNKNOWN_BARCODE}\n`);
  await tap('Create item with this barcode');
  await see('Name');
  await phone.pressKeys('73513537\n');
  await see('Further code');
  const values = ['Name', 'Barcode', 'Further code'].map(label => field(label).props.value);
  expect(values).toEqual(['', UNKNOWN_BARCODE, '73513537']);
});

test('a scan while Adjust is open saves nothing, and sounds refused until sounds are off', async () => {
  const phone = await phoneOf((await northGoods()).owner);
  await openItem('Bolt M6');
  await tap('Adjust');
  await see('Quantity');
  await phone.pressKeys('00123457\n');
  await see(/That scan was not used/);
  expect(field('Quantity')).toHaveDisplayValue('');
  await tap('Close');
  await seeTotal(50);
  await openTab('Scan');
  await phone.scan(BOLT_BARCODE);
  expect(phone.hardware.sounds).toEqual(['bad', 'good']);

  await openTab('Settings');
  await tap('Scan sounds');
  await seeRow('Scan sounds', 'Off');
  await phone.restart();
  await openTab('Scan');
  await phone.scan(BOLT_BARCODE);
  await seeTotal(50);
  expect(phone.hardware.sounds).toHaveLength(2);
});

test('a carton whose unit’s code is seen first counts once, and Scan has its camera after the tally', async () => {
  const phone = await phoneOf((await northGoods()).owner);
  await openTab('Scan');
  await see('Point at a barcode');
  await openZone('Depot', ZONE_A);
  await tap('Receive');
  await phone.scan(BOLT_BARCODE);
  await phone.scan('14006381333938');
  await see('1 code set aside');
  await seeNo('Bolt M6');

  await phone.back();
  await openTab('Scan');
  await phone.scan(TAPE_BARCODE);
  await see('No item has this barcode');
});
