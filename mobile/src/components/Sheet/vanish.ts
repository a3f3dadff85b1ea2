import type { View, ViewStyle } from 'react-native';

export const VANISHABLE: ViewStyle = {};

/** On a phone a saved sheet fades out with its route. */
export const vanishThen = (_sheet: View | null, leave: () => void): void => leave();
