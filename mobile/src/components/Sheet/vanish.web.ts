import { afterPaint } from '@/platform/paint';

import { createSlot } from '../Overlay/slot';

const vanished = createSlot<string>();

/** Hides a saved sheet at once. Removing its route takes as long as the save, and can wait a frame. */
export function vanishThen(routeKey: string, leave: () => void): void {
  vanished.set(routeKey);
  afterPaint(() => {
    leave();
    vanished.set(null);
  });
}

/** The key of the route whose sheet is hidden, and about to be removed. */
export const useVanishedKey = vanished.useValue;
