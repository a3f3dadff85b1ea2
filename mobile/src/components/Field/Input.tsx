import type { ReactNode, Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

import { selectOnFocus } from '@/platform/focus';
import { ScanProofInput } from '@/platform/hardwareScanner';
import { scaled } from '@/platform/textScale';
import { usePalette } from '@/theme';

import { MAX_TEXT_SCALE, useTones } from '../Text/Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  maxFontSizeMultiplier?: number;
}

/** Android paints a selection in the very colour that it is given. iOS thins it by itself. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '4d' : '';

/** The bare text input of every field, in the app's greys. */
export function Input({
  style,
  selectTextOnFocus,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  ...rest
}: InputProps): ReactNode {
  const { ink, muted } = usePalette();
  return (
    <ScanProofInput
      placeholderTextColor={muted}
      cursorColor={ink}
      selectionColor={muted + SELECTION_ALPHA}
      selectionHandleColor={muted}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // A hardware scanner ends each code with Enter, and needs the focus for the next.
      // react-native-web knows only the older of these two props.
      submitBehavior="submit"
      blurOnSubmit={false}
      style={scaled([useTones().ink, style], maxFontSizeMultiplier)}
      {...rest}
      {...(selectTextOnFocus && selectOnFocus(rest.onFocus))}
    />
  );
}
