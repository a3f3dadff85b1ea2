import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { ScanDetector } from './ScanDetector';

const listeners: ((text: string) => void)[] = [];
const watchers = new Set<() => void>();

export const detector = new ScanDetector(text => listeners.at(-1)?.(text));

/**
 * Takes a hardware scanner's reads, wherever the focus is: they then fill no field and press no
 * button. Of several listeners, the one that was enabled last gets them. `text` comes without the
 * scanner's prefix and ending, and may be a barcode, a label's link, a SKU or anything else.
 */
export function useHardwareScanner(onScan: (text: string) => void, enabled = true): void {
  const report = useEffectEvent(onScan);
  useEffect(() => {
    if (!enabled) return undefined;
    const listener = (text: string): void => report(text);
    listeners.push(listener);
    watchers.forEach(notify => notify());
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      watchers.forEach(notify => notify());
    };
  }, [enabled]);
}

function watch(notify: () => void): () => void {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

export const useIsListening = (): boolean =>
  useSyncExternalStore(watch, () => listeners.length > 0);
