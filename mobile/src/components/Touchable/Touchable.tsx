import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { showFailure } from '../Snackbar/snackbarMessages';

/** While a returned promise is open, further taps are ignored. Its failure is shown. */
export type Press = () => unknown;

interface Props extends Omit<PressableProps, 'style'> {
  onPress: Press;
  style?: StyleProp<ViewStyle>;
  /** Its background while it is pressed. Without one it dims. */
  pressedColor?: string;
}

/** What every control is made of. */
export function Touchable({ onPress, style, pressedColor, ...rest }: Props): ReactNode {
  const running = useRef(false);
  const press = async (): Promise<void> => {
    if (running.current) return;
    running.current = true;
    try {
      await onPress();
    } catch (error) {
      showFailure(error);
    } finally {
      running.current = false;
    }
  };
  const pressedStyle = pressedColor ? { backgroundColor: pressedColor } : styles.dimmed;
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
