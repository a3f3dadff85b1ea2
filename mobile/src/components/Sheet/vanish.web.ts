import type { View } from 'react-native';

import { afterPaint } from '@/platform/paint';

/**
 * Hides a saved sheet at once. Removing its route takes as long as the save, and can wait a frame.
 * Until then the sheet still takes the second half of a double tap.
 */
export function vanishThen(sheet: View | null, leave: () => void): void {
  if (!sheet) return leave();
  const { style } = sheet as unknown as HTMLElement;
  style.opacity = '0';
  afterPaint(() => {
    style.opacity = '';
    leave();
  });
}
