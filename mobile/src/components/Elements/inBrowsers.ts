import { Platform, type ViewStyle } from 'react-native';

/** For CSS that a phone does not know. */
export const inBrowsers = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});
