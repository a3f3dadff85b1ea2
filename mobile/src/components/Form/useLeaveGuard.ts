import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { askBeforeUnload } from '@/platform/systemKeys';

import { confirm } from '../Confirm/Confirm';

interface LeaveGuard {
  /** Asks first, if there is unsaved work. */
  close(): void;
  /** Closes without a question. */
  closeAsSaved(): void;
}

/** Asks before unsaved work is dropped, however the screen is left. */
export function useLeaveGuard(dirty: boolean, onStay?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const saved = useRef(false);
  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);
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
  const close = (): void => {
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  };
  return {
    close,
    closeAsSaved() {
      saved.current = true;
      close();
    },
  };
}
