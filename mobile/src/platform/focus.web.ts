import type { ScrollView, TextInput, TextInputProps, View } from 'react-native';

// Scrolling would drag the page after a sheet that is still sliding in.
const IN_PLACE = { preventScroll: true };

export function focusAndSelect(input: TextInput | null, length: number): void {
  const element = input as unknown as HTMLInputElement | null;
  element?.focus(IN_PLACE);
  element?.setSelectionRange(0, length);
}

/**
 * A field's props for selecting its text when it takes the focus. `selectTextOnFocus` would select
 * it a moment late, and with it whatever a scanner had typed by then.
 */
export const selectOnFocus = (onFocus: TextInputProps['onFocus']): TextInputProps => ({
  onFocus(event) {
    const input = event.target as unknown as HTMLInputElement;
    const { value } = input;
    input.select();
    // Safari places its caret after the focus event.
    setTimeout(() => input.value === value && input.matches(':focus') && input.select());
    onFocus?.(event);
  },
});

/** Moves the focus into a dialog, and returns the way to give it back. */
export function moveFocusInto(dialog: View | null): (() => void) | undefined {
  const element = dialog as unknown as HTMLElement | null;
  const opener = document.activeElement as HTMLElement | null;
  if (!element || element.contains(opener)) return undefined;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus(IN_PLACE);
  return () => opener?.focus(IN_PLACE);
}

/** Scrolls the focused field to the middle of the scroller's height, if it is in `content`. */
export function scrollToFocusedField(scroller: ScrollView, content: View, height: number): void {
  const element = content as unknown as HTMLElement;
  const field = element.querySelector('input:focus, textarea:focus')?.getBoundingClientRect();
  if (!field) return;
  const top = field.top - element.getBoundingClientRect().top;
  (scroller as unknown as HTMLElement).scrollTop = top - (height - field.height) / 2;
}
