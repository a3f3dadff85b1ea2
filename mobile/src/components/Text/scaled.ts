import type { StyleProp, TextStyle } from 'react-native';

/** A phone applies its own text size setting, up to the text's `maxFontSizeMultiplier`. */
export const scaled = (style: StyleProp<TextStyle>, _maxScale: number): StyleProp<TextStyle> =>
  style;
