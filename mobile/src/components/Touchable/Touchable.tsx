import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { messageOf, showSnackbar } from '../Snackbar/snackbarMessages';

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  /** While a returned promise is open, further taps are ignored. Its failure is shown. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
}

const DIMMED = { opacity: 0.6 };

/** What every control is made of. */
export function Touchable({ onPress, style, pressedStyle = DIMMED, ...rest }: Props): ReactNode {
  const running = useRef(false);
  const press = async (): Promise<void> => {
    if (running.current) return;
    running.current = true;
    try {
      await onPress();
    } catch (error) {
      showSnackbar({ message: messageOf(error) });
    } finally {
      running.current = false;
    }
  };
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...rest}
    />
  );
}
