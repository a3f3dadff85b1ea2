import { type ReactNode, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConsumedInset } from '../SafeArea/SafeArea';
import { useKeyboardTop } from './useKeyboardTop';

/**
 * Ends where the keyboard begins. React Native's KeyboardAvoidingView misses a keyboard that was
 * open before it, and takes its parent's top for the window's, which a banner makes untrue.
 */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactNode {
  const room = useRef<View>(null);
  const keyboardTop = useKeyboardTop();
  const [covered, setCovered] = useState(0);
  const fit = useCallback(() => {
    if (keyboardTop === null) return setCovered(0);
    room.current?.measure((_x, _y, _width, height, _left, top) =>
      setCovered(Math.max(top + height - keyboardTop, 0)),
    );
  }, [keyboardTop]);
  useLayoutEffect(fit, [fit]);
  return (
    <View
      ref={room}
      onLayout={keyboardTop === null ? undefined : fit}
      style={[styles.fill, { paddingBottom: covered }]}
    >
      <ConsumedInset edge={covered > 0 && 'bottom'}>{children}</ConsumedInset>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
