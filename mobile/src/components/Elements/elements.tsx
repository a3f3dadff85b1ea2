// What the shared components are drawn with. Browsers have a lighter twin of each.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { JSXElementConstructor, ReactNode } from 'react';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';

import type {
  BoxProps,
  GaugeProps,
  GlyphProps,
  ScrollerProps,
  TargetProps,
  TextBoxProps,
  WordsProps,
} from './props';

/** A view that only arranges and paints. To place something against it, give it a `position`. */
export const Box: JSXElementConstructor<BoxProps> = View;
/** A box that knows its size. */
export const Gauge: JSXElementConstructor<GaugeProps> = View;
export const Scroller: JSXElementConstructor<ScrollerProps> = ScrollView;
export const Words: JSXElementConstructor<WordsProps> = Text;
export const TextBox: JSXElementConstructor<TextBoxProps> = TextInput;
export const Glyph: JSXElementConstructor<GlyphProps> = MaterialDesignIcons;

export function Target({ style, pressedColor, ...rest }: TargetProps): ReactNode {
  const pressedStyle = pressedColor ? { backgroundColor: pressedColor } : { opacity: 0.6 };
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...rest} />
  );
}
