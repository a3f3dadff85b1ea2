import { AccessibilityInfo, type TextInput, type View } from 'react-native';

export function focusAndSelect(input: TextInput | null, length: number): void {
  input?.focus();
  input?.setSelection(0, length);
}

/** Moves a screen reader into a dialog. The system moves it back when the dialog goes. */
export function holdFocus(dialog: View | null): (() => void) | undefined {
  if (dialog) AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
  return undefined;
}
