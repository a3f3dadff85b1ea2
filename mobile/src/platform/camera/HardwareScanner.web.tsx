import { useEffect, useEffectEvent } from 'react';

import type { HardwareScannerProps } from './camera';

/** A scanner types a code in one burst. Keys from long before are strays. */
const FORGET_AFTER_MS = 2000;

export function HardwareScanner({ onText }: HardwareScannerProps): null {
  const report = useEffectEvent(onText);
  useEffect(() => {
    let typed = '';
    let lastKeyAtMs = 0;
    const onKeyDown = (event: KeyboardEvent): void => {
      const { key, target, timeStamp, ctrlKey, metaKey } = event;
      if (target instanceof HTMLInputElement || ctrlKey || metaKey) return;
      if (timeStamp - lastKeyAtMs > FORGET_AFTER_MS) typed = '';
      lastKeyAtMs = timeStamp;
      if (/^\S$/.test(key)) typed += key;
      if (key !== 'Enter' || typed === '') return;
      // Otherwise Enter would also press whichever button was used last.
      event.preventDefault();
      event.stopPropagation();
      report(typed);
      typed = '';
    };
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, []);
  return null;
}
