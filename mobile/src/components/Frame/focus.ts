import { AccessibilityInfo, TextInput, type View } from 'react-native';

export function focusAndSelect(input: TextInput | null, length: number): void {
  input?.focus();
  input?.setSelection(0, length);
}

/** Moves a screen reader into a dialog. The system moves it back when the dialog goes. */
export function holdFocus(dialog: View | null): (() => void) | undefined {
  if (dialog) AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
  return undefined;
}

/** Tells where the focused field is in `parent`, if it is there. */
export function measureFocus(parent: View, tell: (top: number, height: number) => void): void {
  const input = TextInput.State.currentlyFocusedInput();
  input?.measureLayout(parent, (_left, top, _width, height) => tell(top, height));
}
