import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeView } from '../../../testing/native/views';
import { SnackbarHost } from '../Snackbar/Snackbar';
import { showSnackbar } from '../Snackbar/snackbarMessages';
import { KeyboardAvoider } from './KeyboardAvoider';

const WINDOW = { x: 0, y: 0, width: 390, height: 800 };
const INSETS = { top: 50, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 300;

const Phone = ({ children }) => (
  <SafeAreaFrameContext value={WINDOW}>
    <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
  </SafeAreaFrameContext>
);
const tell = (event, screenY = WINDOW.height - KEYBOARD_HEIGHT) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

function renderRoom({ top, height }) {
  jest
    .spyOn(NativeView.prototype, 'measure')
    .mockImplementation(tellPlace => tellPlace(0, 0, 390, height, 0, top));
  let inset;
  const room = (
    <KeyboardAvoider>
      <SafeAreaInsetsContext.Consumer>
        {now => void (inset = now.bottom)}
      </SafeAreaInsetsContext.Consumer>
    </KeyboardAvoider>
  );
  render(room, { wrapper: Phone });
  return () => ({ padding: StyleSheet.flatten(screen.toJSON().props.style).paddingBottom, inset });
}

beforeEach(() => tell('keyboardDidHide'));

test('a screen that opens under an open keyboard ends above it, until it closes', () => {
  tell('keyboardDidShow');
  const bottom = renderRoom({ top: 0, height: 800 });
  expect(bottom()).toEqual({ padding: KEYBOARD_HEIGHT, inset: 0 });
  tell('keyboardWillHide');
  expect(bottom()).toEqual({ padding: 0, inset: 34 });
});

test('a screen between a banner and the tab bar gives up only what is covered', () => {
  const bottom = renderRoom({ top: 120, height: 590 });
  tell('keyboardWillShow');
  expect(bottom().padding).toBe(210);
});

test('a snackbar stays above the keyboard', () => {
  jest.useFakeTimers();
  showSnackbar({ message: 'A new code is on its way' });
  render(<SnackbarHost />, { wrapper: Phone });
  tell('keyboardDidShow');
  const place = screen.root.find(({ props }) => StyleSheet.flatten(props.style)?.bottom);
  expect(StyleSheet.flatten(place.props.style).bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
