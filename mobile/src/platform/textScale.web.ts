import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const USUAL_FONT_SIZE = 16;
const SETTING = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const textScale = (): number => SETTING;

/** Follows the browser's font size setting as a phone follows its own. Pixels alone would not. */
export function scaled(style: StyleProp<TextStyle>, maxScale: number): StyleProp<TextStyle> {
  const scale = Math.min(SETTING, maxScale);
  if (scale <= 1) return style;
  const { fontSize = USUAL_FONT_SIZE, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
