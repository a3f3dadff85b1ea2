import { useDeferredValue, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { BarcodeCamera } from './camera';
import { type Read, ReadConfirmer } from './ReadConfirmer';
import { useBarcodeCamera } from './useBarcodeCamera';

export interface Scanner extends BarcodeCamera {
  /** A code that was read is still in view, and will not be read again until it has left. */
  isHolding: boolean;
  torchOn: boolean;
  toggleTorch(): void;
}

interface Options {
  /** The camera runs only while its screen is in front and the app is active. */
  inFront: boolean;
  /** When this changes, a code that never left the view is read again. */
  visit?: number;
  /** A barcode, or one of our own labels. Any other QR code is passed over. */
  onRead(read: Read): void;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}

const isAppActive = (): boolean => AppState.currentState === 'active';

export function useScanner({ inFront, visit, onRead }: Options): Scanner {
  // Starting a camera is slow, so its screen is painted first. It stops before the next one starts.
  const isSettled = useDeferredValue(inFront, false) && inFront;
  const active = useSyncExternalStore(onAppStateChange, isAppActive) && isSettled;
  const [confirmer] = useState(() => new ReadConfirmer());
  const [torchOn, setTorchOn] = useState(false);
  const [isHolding, setHolding] = useState(false);
  useEffect(() => confirmer.forget(), [confirmer, visit]);
  useEffect(() => {
    if (!active) confirmer.pause();
  }, [active, confirmer]);

  const camera = useBarcodeCamera({
    active,
    torchOn,
    onFrame(sightings) {
      if (!inFront) return;
      const read = confirmer.see(sightings, Date.now());
      setHolding(confirmer.isHolding);
      if (read) onRead(read);
    },
  });
  return { ...camera, isHolding, torchOn, toggleTorch: () => setTorchOn(!torchOn) };
}
