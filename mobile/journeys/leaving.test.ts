import {
  control,
  eventually,
  field,
  fill,
  northGoods,
  openItem,
  phoneOf,
  see,
  seeNo,
  seeTotal,
  tap,
} from '../testing';

test('Back asks before it drops what was typed in a sheet, and then closes only the sheet', async () => {
  const phone = await phoneOf((await northGoods()).owner);
  await openItem('Bolt M6');
  await tap('Adjust');
  await fill({ Quantity: 3 });
  await phone.back();
  await see('Discard changes?');
  await phone.back();
  await seeNo('Discard changes?');
  expect(field('Quantity')).toHaveDisplayValue('3');

  await phone.back();
  await tap('Discard');
  await seeTotal(50);
  expect(phone.hardware.hasLeftApp).toBe(false);
});

test('a tablet keeps the open item when it is turned', async () => {
  const phone = await phoneOf((await northGoods()).owner, { screen: { width: 1000, height: 600 } });
  await openItem('Bolt M6');
  await seeTotal(50);
  phone.turn();
  await seeTotal(50);
  await phone.back();
  await eventually(() => control('Add item'));
});
