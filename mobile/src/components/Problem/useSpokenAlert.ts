import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announce } from '@/platform/announce';

/** For an element with the role "alert", which browsers speak by themselves and phones do not. */
export function useSpokenAlert(message: string): void {
  useEffect(() => {
    if (Platform.OS !== 'web') announce(message);
  }, [message]);
}
