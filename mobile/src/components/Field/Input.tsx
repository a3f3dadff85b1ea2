import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/theme';

import { selectingOnFocus } from '../Frame/focus';
import { scaled } from '../Text/scaled';
import { MAX_TEXT_SCALE, useTones } from '../Text/Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  maxFontSizeMultiplier?: number;
}

/** The bare text input of every field, in the app's greys. */
export function Input({
  style,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  ...rest
}: InputProps): ReactNode {
  const { ink, muted } = useColors();
  return (
    <TextInput
      placeholderTextColor={muted}
      cursorColor={ink}
      selectionColor={muted}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // A hardware scanner ends each code with Enter, and needs the focus for the next.
      submitBehavior="submit"
      blurOnSubmit={false}
      style={scaled([styles.withoutRing, useTones().ink, style], maxFontSizeMultiplier)}
      {...rest}
      {...(rest.selectTextOnFocus && selectingOnFocus(rest.onFocus))}
    />
  );
}

// Each field shows its focus in another way.
const styles = StyleSheet.create({ withoutRing: { outlineWidth: 0, outlineStyle: 'solid' } });
