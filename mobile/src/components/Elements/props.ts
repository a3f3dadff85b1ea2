import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, TextProps, ViewProps, ViewStyle } from 'react-native';

export type BoxProps = Pick<ViewProps, 'style' | 'children' | 'accessible' | 'role' | 'aria-label'>;

export interface WordsProps extends Pick<
  TextProps,
  'style' | 'children' | 'numberOfLines' | 'aria-hidden'
> {
  role?: 'heading';
  'aria-level'?: 2;
  maxFontSizeMultiplier?: number;
}

export interface GlyphProps extends Pick<TextProps, 'style' | 'aria-hidden' | 'aria-label'> {
  name: MaterialDesignIconsIconName;
  size: number;
  role?: 'img';
}

export interface TargetProps extends Pick<
  PressableProps,
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-selected'
  | 'accessibilityHint'
  | 'accessibilityState'
> {
  role?: 'button' | 'radio' | 'tab';
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Its ground while it is pressed. Without one it dims. */
  pressedColor?: string;
  children: ReactNode;
}
