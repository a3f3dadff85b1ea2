import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';

import { confirm } from '../Confirm/Confirm';
import { askBeforeUnload } from './systemKeys';

export interface Exits {
  /** Asks first, if there is unsaved work. */
  close(): void;
  /** From now on nothing is asked, however the screen is left. */
  markSaved(): void;
}

interface Props {
  ref: Ref<Exits>;
  dirty: boolean;
  onStay?(): void;
}

/**
 * Asks before unsaved work is dropped, however the screen is left. As a hook it would redraw the
 * whole form with the navigation's state.
 */
export function LeaveGuard({ ref, dirty, onStay }: Props): null {
  const navigation = useNavigation();
  const saved = useRef(false);
  useEffect(() => (dirty ? askBeforeUnload(() => !saved.current) : undefined), [dirty]);
  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (leave) navigation.dispatch(data.action);
    else onStay?.();
  });
  useImperativeHandle(
    ref,
    () => ({
      close() {
        if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
      },
      markSaved() {
        saved.current = true;
      },
    }),
    [navigation],
  );
  return null;
}
