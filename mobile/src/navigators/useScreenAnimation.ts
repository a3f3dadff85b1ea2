import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useReducedMotion } from '@/platform/motion';

const DURATION_MS = 200;

/** A stack's options for a quick animation, or for none if the user has asked for less motion. */
export function useScreenAnimation(
  animation: NativeStackNavigationOptions['animation'],
): NativeStackNavigationOptions {
  return { animation: useReducedMotion() ? 'none' : animation, animationDuration: DURATION_MS };
}
