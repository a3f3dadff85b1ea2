import { type ReactNode, use } from 'react';

import { usePalette } from '@/theme';

import { TextBox } from '../Elements/elements';
import type { TextBoxProps } from '../Elements/props';
import { EarlyContext } from '../Frame/OnceOpen';
import { scaled } from '../Text/scaled';
import { MAX_TEXT_SCALE, useTones } from '../Text/Text';

/** The bare text input of every field, in the app's greys. */
export function Input({
  style,
  autoFocus,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  ...rest
}: TextBoxProps): ReactNode {
  const { ink, muted } = usePalette();
  return (
    <TextBox
      autoFocus={autoFocus && !use(EarlyContext)}
      placeholderTextColor={muted}
      cursorColor={ink}
      selectionColor={muted}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // A hardware scanner ends each code with Enter, and needs the focus for the next.
      submitBehavior="submit"
      style={scaled([useTones().ink, style], maxFontSizeMultiplier)}
      {...rest}
    />
  );
}
