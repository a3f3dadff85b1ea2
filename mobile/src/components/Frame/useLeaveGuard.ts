import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { confirm } from '../Confirm/Confirm';
import { askBeforeUnload } from './systemKeys';

/**
 * Asks before unsaved work is dropped, however the screen is left.
 * Returns the way to leave without the question, for after a save.
 */
export function useLeaveGuard(dirty: boolean, onStay?: () => void): () => void {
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
  return () => {
    saved.current = true;
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  };
}
