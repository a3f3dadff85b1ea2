import type { TextInput, View } from 'react-native';

/** Without scrolling, which would drag the page after a sheet that is still sliding in. */
export function focusInPlace(input: TextInput | View | null): void {
  (input as unknown as HTMLElement | null)?.focus({ preventScroll: true });
}

/** Moves the focus into a dialog, and returns the way to give it back. */
export function holdFocus(dialog: View | null): (() => void) | undefined {
  const element = dialog as unknown as HTMLElement | null;
  const opener = document.activeElement as HTMLElement | null;
  if (!element || element.contains(opener)) return undefined;
  element.tabIndex = -1;
  element.style.outline = 'none';
  focusInPlace(dialog);
  return () => opener?.focus({ preventScroll: true });
}
