import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { HardwareScannerProps } from './camera';

const REFOCUS_EVERY_MS = 250;

/** Phones send keys only to a focused field, so an unseen one waits for a scanner's. */
export function HardwareScanner({ onText }: HardwareScannerProps): ReactNode {
  const input = useRef<TextInput>(null);
  // Not `clear()`: the native field ignores it when keys have arrived since the last render.
  const [typed, setTyped] = useState('');
  useEffect(() => {
    // No event tells that the last field has lost the focus while a hardware keyboard is attached.
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <TextInput
      ref={input}
      testID="hardware-scanner"
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      value={typed}
      onChangeText={setTyped}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        setTyped('');
        if (text !== '') onText(text);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
