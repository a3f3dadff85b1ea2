import { PixelRatio, type StyleProp, type TextStyle } from 'react-native';

export const textScale = (): number => PixelRatio.getFontScale();

/** A phone applies its own text size setting, up to the text's `maxFontSizeMultiplier`. */
export const scaled = (style: StyleProp<TextStyle>, _maxScale: number): StyleProp<TextStyle> =>
  style;
