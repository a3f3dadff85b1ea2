import { useEffect, useEffectEvent } from 'react';

import { onDismissKey } from '@/platform/systemKeys';

/** Takes Android's Back and the browser's Escape, ahead of whatever opened earlier. */
export function useDismissKey(dismiss: () => void, enabled = true): void {
  const onKey = useEffectEvent(dismiss);
  useEffect(() => {
    if (!enabled) return;
    return onDismissKey(() => {
      onKey();
      return true;
    });
  }, [enabled]);
}
