import type { Cancel } from '@mbi/sync';
import { AppState } from 'react-native';

export function watchForeground(onForeground: () => void): Cancel {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}
