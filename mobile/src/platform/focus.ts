import {
  AccessibilityInfo,
  type ScrollView,
  TextInput,
  type TextInputProps,
  type View,
} from 'react-native';

export function focusAndSelect(input: TextInput | null, length: number): void {
  input?.focus();
  input?.setSelection(0, length);
}

/** A field's props for selecting its text when it takes the focus. */
export const selectOnFocus = (onFocus: TextInputProps['onFocus']): TextInputProps => ({
  selectTextOnFocus: true,
  onFocus,
});

/** Moves a screen reader into a dialog. The system moves it back when the dialog goes. */
export function moveFocusInto(dialog: View | null): (() => void) | undefined {
  if (dialog) AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
  return undefined;
}

/** Scrolls the focused field to the middle of the scroller's height, if it is in `content`. */
export function scrollToFocusedField(scroller: ScrollView, content: View, height: number): void {
  const input = TextInput.State.currentlyFocusedInput();
  input?.measureLayout(content, (_left, top, _width, inputHeight) =>
    scroller.scrollTo({ y: Math.max(top - (height - inputHeight) / 2, 0), animated: false }),
  );
}
