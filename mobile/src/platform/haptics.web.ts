function vibrate(patternMs: number[]): void {
  // Safari has no vibration, and Chrome logs an error for one before the first tap.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive)
    navigator.vibrate(patternMs);
}

export const haptics = {
  tick: (): void => vibrate([10]),
  success: (): void => vibrate([15, 60, 15]),
  warning: (): void => vibrate([60, 60, 60]),
};
