import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode, Ref } from 'react';
import type {
  PressableProps,
  ScrollView,
  ScrollViewProps,
  StyleProp,
  TextInput,
  TextInputProps,
  TextProps,
  View,
  ViewProps,
  ViewStyle,
} from 'react-native';

export interface BoxProps extends Pick<
  ViewProps,
  | 'style'
  | 'children'
  | 'accessible'
  | 'role'
  | 'aria-label'
  | 'aria-hidden'
  | 'aria-modal'
  | 'onAccessibilityEscape'
  | 'collapsable'
  | 'testID'
> {
  ref?: Ref<View>;
  /** For browsers: takes no tap and no focus. */
  inert?: boolean;
}

export type OnLayout = (event: {
  nativeEvent: { layout: { width: number; height: number } };
}) => void;

export interface GaugeProps extends Pick<ViewProps, 'style' | 'children'> {
  ref?: Ref<View>;
  onLayout: OnLayout;
  onTouchEnd?(): void;
}

export interface ScrollerProps extends Pick<
  ScrollViewProps,
  | 'style'
  | 'children'
  | 'contentContainerStyle'
  | 'tabIndex'
  | 'keyboardShouldPersistTaps'
  | 'keyboardDismissMode'
  | 'refreshControl'
  | 'scrollEventThrottle'
> {
  ref?: Ref<ScrollView>;
  onScroll?(event: { nativeEvent: { contentOffset: { y: number } } }): void;
  onLayout?: OnLayout;
}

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
  | 'tabIndex'
  | 'aria-hidden'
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
  /** For browsers: a touch that may become a press. */
  onFingerDown?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Its ground while it is pressed. Without one it dims. */
  pressedColor?: string;
  children?: ReactNode;
}

export interface TextBoxProps extends Pick<
  TextInputProps,
  | 'style'
  | 'aria-label'
  | 'value'
  | 'onChangeText'
  | 'placeholder'
  | 'placeholderTextColor'
  | 'cursorColor'
  | 'selectionColor'
  | 'maxLength'
  | 'inputMode'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'selectTextOnFocus'
  | 'submitBehavior'
> {
  ref?: Ref<TextInput>;
  role?: 'searchbox';
  'aria-invalid'?: boolean;
  returnKeyType?: 'done' | 'search';
  maxFontSizeMultiplier?: number;
  onFocus?(): void;
  onBlur?(): void;
  onSubmitEditing?(event: { nativeEvent: { text: string } }): void;
}
