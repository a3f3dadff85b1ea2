import { AccessibilityInfo, Keyboard, type ScrollView, TextInput, type View } from 'react-native';

export function focusAndSelect(input: TextInput | null, length: number): void {
  input?.focus();
  input?.setSelection(0, length);
}

export const dismissKeyboard = (): void => Keyboard.dismiss();

/** Moves a screen reader into a dialog. The system moves it back when the dialog goes. */
export function holdFocus(dialog: View | null): (() => void) | undefined {
  if (dialog) AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
  return undefined;
}

/** Scrolls the focused field to the middle of the scroller's height, if it is in `content`. */
export function centreFocus(scroller: ScrollView, content: View, height: number): void {
  const input = TextInput.State.currentlyFocusedInput();
  input?.measureLayout(content, (_left, top, _width, inputHeight) =>
    scroller.scrollTo({ y: Math.max(top - (height - inputHeight) / 2, 0), animated: false }),
  );
}
