import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, processColor } from 'react-native';

import {
  eventually,
  field,
  fill,
  northGoods,
  openItem,
  openTab,
  phoneOf,
  SCREENS,
  seeTotal,
  submit,
  tap,
} from '../testing';

test.each(['phone', 'tablet'])(
  'the keyboard leaves when a search opens an item (%s)',
  async size => {
    const phone = await phoneOf((await northGoods()).owner, { screen: SCREENS[size] });
    await openTab('Items');
    await fill({ Search: 'bolt' });
    expect(phone.isKeyboardUp).toBe(true);
    await tap('Bolt M6');
    await seeTotal(50);
    expect(phone.isKeyboardUp).toBe(false);
  },
);

test('an empty submit closes the keyboard of Type a code, and so does the picture', async () => {
  const phone = await phoneOf((await northGoods()).owner);
  await openTab('Scan');
  const tapPicture = () => fireEvent(screen.getByTestId('picture'), 'touchEnd');
  for (const close of [() => submit('Barcode'), tapPicture]) {
    await fill({ Barcode: '' });
    expect(phone.isKeyboardUp).toBe(true);
    close();
    await eventually(() => expect(phone.isKeyboardUp).toBe(false));
  }
});

test('a selected quantity shows through its selection', async () => {
  await phoneOf((await northGoods()).owner);
  await openItem('Bolt M6');
  await tap('Adjust');
  const { selectionColor } = (await eventually(() => field('Quantity'))).props;
  const opacity = (processColor(selectionColor) >>> 24) / 255;
  // iOS thins the colour itself, and also draws the caret with it.
  expect(opacity).toBeCloseTo(Platform.OS === 'ios' ? 1 : 0.3);
});
