import { checkDigitOf, labelLinkOf, MAX_OTHER_BARCODES } from '@mbi/domain';

import {
  BOLT_BARCODE,
  controls,
  eventually,
  field,
  fill,
  northGoods,
  openItem,
  openTab,
  openZone,
  phoneOf,
  save,
  see,
  seeRow,
  seeTotal,
  submit,
  tap,
  TAPE_BARCODE,
  UNKNOWN_BARCODE,
  ZONE_A,
} from '../testing';

const CASE = '14006381333938';
const SMALL = '73513537';
const OWN_CODES = ['00000017', '00000024'].map(text => ({ text, symbology: 'ean8' }));
const PACK_SIZE = 'How many in this pack?';

const labelOf = (kind, id) => labelLinkOf('https://stock.example.com', { kind, id });

/** Waits until the server has an item with these values. */
const seeOnServer = (company, values) =>
  eventually(async () => {
    const { items } = await company.page();
    expect(items).toContainEqual(expect.objectContaining(values));
  });

test('Look up opens each kind of code offline, and says why it refuses one', async () => {
  const { company, owner, bolt, zoneB } = await northGoods();
  await company.create('item', { name: 'Gum', barcode: SMALL, sku: 'GUM-1' });
  await company.create('item', { name: 'Tissues', sku: UNKNOWN_BARCODE });
  await company.create('item', { name: 'Scones', sku: OWN_CODES[0].text });
  await company.apply([company.op('item.addBarcode', { id: bolt, barcode: CASE, units: 12 })]);
  const phone = await phoneOf(owner);
  phone.goOffline();
  await openTab('Scan');
  for (const [code, name, detail] of [
    [SMALL, 'Gum', 'Last scanned'],
    [CASE, 'Bolt M6', 'Last scanned · pack of 12'],
    [UNKNOWN_BARCODE, 'Tissues', 'Last scanned'],
    [OWN_CODES[0], 'Scones', 'Last scanned'],
    [labelOf('item', bolt), 'Bolt M6', 'Last scanned'],
    [labelOf('zone', zoneB), /B$/, 'Last scanned'],
  ]) {
    await phone.scan(code);
    await see('Edit');
    await phone.back();
    await seeRow(name, detail);
  }
  await phone.scan('https://example.com/recipes');
  await phone.scan(
    labelOf(
      'zone',
      bolt.replace(/^./, first => (first === 'a' ? 'b' : 'a')),
    ),
  );
  await see('This label is not in this company');
  await phone.scan(OWN_CODES[1]);
  await see(/A shop’s own code can be the item’s SKU/);
  expect(phone.hardware.sounds).toEqual([...Array(6).fill('good'), 'bad', 'bad']);

  await tap('Use letters, for a SKU');
  expect(field('Barcode').props.keyboardType).toBe('default');
  await fill({ Barcode: 'gum-2' });
  submit('Barcode');
  await see(/^No item has this SKU/);
  await fill({ Barcode: 'gum-1' });
  submit('Barcode');
  await see('Gum', 'Edit');
});

test('a carton whose unit’s code is seen first opens its item once, and then offers its case', async () => {
  const { company, owner, bolt } = await northGoods();
  const phone = await phoneOf(owner);
  const showCarton = async () => {
    await phone.scan(BOLT_BARCODE);
    await seeTotal(50);
    phone.hardware.inView = [
      { text: BOLT_BARCODE, across: 0.25 },
      { text: CASE, across: 0.75 },
    ];
    const { sounds } = phone.hardware;
    const heard = sounds.length;
    await phone.back();
    // Searching the screen is slow, and would keep the camera's frames too far apart.
    await eventually(() => expect(sounds).toHaveLength(heard + 1));
  };
  await openTab('Scan');
  await showCarton();
  await tap('Add to an existing item');
  phone.hardware.inView = [];
  await see('Its barcode matches the case');
  // A hardware scanner chooses in the picker, and looks nothing up beneath it.
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await fill({ [PACK_SIZE]: 12 });
  await save();
  await seeOnServer(company, { id: bolt, otherBarcodes: [{ barcode: CASE, units: 12 }] });
  // The offer to undo goes, since it would cover the ways on from an unknown code.
  await seeTotal(50);
  await phone.pressKeys(`${UNKNOWN_BARCODE}\n`);
  await see('No item has this barcode');
  expect(controls('Undo')).toEqual([]);

  await openTab('Items');
  await openTab('Scan');
  await showCarton();
  await seeRow('Bolt M6', 'Last scanned · pack of 12');
});

test('a code that a search did not find is taught as 1 unit, and Undo takes it off again', async () => {
  const { company, owner, bolt } = await northGoods();
  await phoneOf(owner);
  await openTab('Items');
  await fill({ Search: SMALL });
  await tap('Add to an existing item', 'Bolt M6');
  await save();
  await seeOnServer(company, { id: bolt, otherBarcodes: [{ barcode: SMALL, units: 1 }] });
  await tap('Undo');
  await seeOnServer(company, { id: bolt, otherBarcodes: [] });
});

test('with no camera, staff type a code into a tally, and are offered no way to keep an unknown one', async () => {
  const { company } = await northGoods();
  await phoneOf(await company.addMember('staff'), { cameraPermission: 'denied' });
  await openTab('Scan');
  await fill({ Barcode: CASE });
  submit('Barcode');
  await see('Not found');
  expect(controls(/existing item|Create item/)).toEqual([]);

  await openZone('Depot', ZONE_A);
  await tap('Receive');
  await see('Find item');
  await fill({ Barcode: BOLT_BARCODE });
  await tap('Add');
  await see('Review 1');
});

test('a new item from a case’s code keeps it as a further code, and needs its units', async () => {
  const { company, owner } = await northGoods();
  const phone = await phoneOf(owner);
  await openTab('Scan');
  await phone.scan('10049000000440');
  await tap('Create item with this barcode');
  await fill({ Name: 'Cola' });
  await tap('Save');
  await see('Enter the number of units');
  await fill({ [PACK_SIZE]: '٢٤' });
  await phone.pressKeys('04904403\n');
  await tap('Save');
  await see('Received');
  await seeOnServer(company, {
    name: 'Cola',
    barcode: '04904403',
    otherBarcodes: [{ barcode: '10049000000440', units: 24 }],
  });
});

test('the item form adds, changes and removes further codes, and keeps a colleague’s', async () => {
  const { company, owner, bolt: id } = await northGoods();
  const add = (barcode, units) =>
    company.apply([company.op('item.addBarcode', { id, barcode, units })]);
  await add(CASE, 12);
  await add(SMALL, 6);
  await phoneOf(owner);
  await openItem('Bolt M6');
  await tap('Edit', CASE);
  await add(TAPE_BARCODE, 2);
  await fill({ [PACK_SIZE]: 24 });
  // The main barcode and a further one change places.
  await tap(`Remove ${SMALL}`, 'Add a code');
  await fill({ 'Further code': '4006381333932' });
  await tap('Save');
  await see(/^Invalid barcode. The last digit/);
  await fill({ 'Further code': BOLT_BARCODE });
  await see('This item has that code already');
  await fill({ Barcode: SMALL });
  await save();
  await seeOnServer(company, {
    barcode: SMALL,
    otherBarcodes: [
      { barcode: CASE, units: 24 },
      { barcode: TAPE_BARCODE, units: 2 },
      { barcode: BOLT_BARCODE, units: 1 },
    ],
  });
});

test('an item with all the codes that it can have says so, in its form and when taught', async () => {
  const { company, owner, bolt: id } = await northGoods();
  await company.apply(
    Array.from({ length: MAX_OTHER_BARCODES }, (_, number) => {
      const digits = String(500_000_000_000 + number);
      return company.op('item.addBarcode', { id, barcode: digits + checkDigitOf(digits) });
    }),
  );
  const phone = await phoneOf(owner);
  await openTab('Scan');
  await phone.scan(CASE);
  await tap('Add to an existing item', 'Bolt M6');
  await see('Bolt M6 already has 20 further barcodes');
  await tap('Close');
  await openItem('Bolt M6');
  await tap('Edit');
  await see(/at most 20 further codes/);
  expect(controls('Add a code')).toEqual([]);
});

test('a hardware scanner works over Scan: in a zone picker, and past a form', async () => {
  const { owner, zoneB } = await northGoods();
  const phone = await phoneOf(owner);
  await openTab('Scan');
  await phone.pressKeys(`${labelOf('zone', zoneB)}\n`);
  await tap('Edit');
  await fill({ Aisle: 7 });
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await tap('Keep editing');
  expect(field('Aisle')).toHaveDisplayValue('7');
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await tap('Discard');
  await seeTotal(50);

  await tap('Adjust', /Aisle 3/);
  await see('Choose a zone');
  await phone.pressKeys(`${BOLT_BARCODE}\n`);
  await see(/Scan a shelf’s label/);
  await phone.pressKeys(`${labelOf('zone', zoneB)}\n`);
  await seeRow('B', 'Shop');
  await see('Quantity');
});
