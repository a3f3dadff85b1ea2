import { field, fill, northGoods, openItem, phoneOf, see, seeNo, seeTotal, tap } from '../testing';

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
