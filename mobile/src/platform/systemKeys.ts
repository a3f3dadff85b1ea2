import { BackHandler } from 'react-native';

/** Android's Back. The latest listener is asked first, and true keeps the key from the rest. */
export function onDismissKey(listener: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}

/** A phone gives an app no say in being closed. */
export const askBeforeUnload = (): (() => void) | undefined => undefined;
