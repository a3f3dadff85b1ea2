import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useIsListening } from './listeners';
import { ScanProofInput } from './ScanProofInput';

/** Shorter than the time between two pulls of a trigger. */
const REFOCUS_EVERY_MS = 100;

/** Mounted once, beside the navigator. An unseen field takes a scanner's keys when no other does. */
export function HardwareScannerHost(): ReactNode {
  const isListening = useIsListening();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!isListening) return undefined;
    // No event tells that the last field has lost the focus while a hardware keyboard is attached.
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_EVERY_MS);
    return () => clearInterval(timer);
  }, [isListening]);
  if (!isListening) return null;
  return (
    <ScanProofInput
      ref={input}
      aria-hidden
      showSoftInputOnFocus={false}
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      submitBehavior="submit"
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
