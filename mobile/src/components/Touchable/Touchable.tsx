import { type ReactNode, useRef } from 'react';

import { Target } from '../Elements/elements';
import type { TargetProps } from '../Elements/props';
import { messageOf, showSnackbar } from '../Snackbar/snackbarMessages';

/** While a returned promise is open, further taps are ignored. Its failure is shown. */
export interface Press {
  (): unknown;
  /** Gets ready for the tap while the finger is still down, and changes nothing. */
  prepare?(): void;
}

interface Props extends TargetProps {
  onPress: Press;
}

/** What every control is made of. */
export function Touchable({ onPress, ...rest }: Props): ReactNode {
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
  return <Target onPress={press} onFingerDown={onPress.prepare} {...rest} />;
}
