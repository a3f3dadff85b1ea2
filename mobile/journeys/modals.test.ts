import BottomSheet from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';

import {
  eventually,
  fill,
  northGoods,
  openItem,
  phoneOf,
  save,
  see,
  seeTotal,
  sleep,
  tap,
} from '../testing';

// As on a busy Android phone, where a sheet's animated reactions can fail to start.
let mockReactionsAreLost = false;
jest.mock('react-native-reanimated', () => {
  const real = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...real,
    useAnimatedReaction: (read, react, inputs) =>
      real.useAnimatedReaction(read, mockReactionsAreLost ? () => {} : react, inputs),
  };
});

async function openAdjust({ reactionsAreLost = false } = {}) {
  mockReactionsAreLost = reactionsAreLost;
  const phone = await phoneOf((await northGoods()).owner);
  await openItem('Bolt M6');
  await tap('Adjust');
  await fill({ Quantity: 3 });
  return phone;
}

const isSliding = () => screen.UNSAFE_queryByType(BottomSheet.type) !== null;

test('a sheet that opens stays the library’s, which can be dragged', async () => {
  await openAdjust();
  await sleep(700);
  expect(isSliding()).toBe(true);
});

test('a sheet that never starts to open is shown all the same, and saves', async () => {
  await openAdjust({ reactionsAreLost: true });
  await eventually(() => expect(isSliding()).toBe(false));
  await save();
  await seeTotal(53);
});

test('a sheet and a question are native views that hold a screen reader', async () => {
  const modal = { accessibilityViewIsModal: true, collapsable: false };
  const phone = await openAdjust();
  expect(screen.getByLabelText('Adjust').props).toMatchObject(modal);
  await phone.back();
  await see('Discard changes?');
  expect(screen.getByLabelText('Discard changes?').props).toMatchObject(modal);
});
