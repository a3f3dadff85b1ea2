import type { View } from 'react-native';

/** On a phone a saved sheet fades out with its route. */
export const vanishThen = (_sheet: View | null, leave: () => void): void => leave();
