import { AccessibilityInfo, type TextInput, type View } from 'react-native';

export function focusInPlace(input: TextInput | null): void {
  input?.focus();
}

/** Moves a screen reader into a dialog. The system moves it back when the dialog goes. */
export function holdFocus(dialog: View | null): (() => void) | undefined {
  if (dialog) AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
  return undefined;
}
