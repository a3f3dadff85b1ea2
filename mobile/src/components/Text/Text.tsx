import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { scaled, textScale } from '@/platform/textScale';
import { textSize, themed } from '@/theme';

export type Tone = 'ink' | 'muted' | 'onInk' | 'onInkMuted';

interface Props extends TextProps {
  /** For browsers: a heading below the screen's title. */
  'aria-level'?: 2;
  /** For browsers: the direction of the line. */
  dir?: 'ltr' | 'rtl';
  maxFontSizeMultiplier?: number;
  variant?: keyof typeof textSize;
  tone?: Tone;
  strong?: boolean;
  center?: boolean;
}

export const MAX_TEXT_SCALE = 2;
/** Text that is already large grows less with the system's setting, so that it still fits. */
const LESSER_SCALES: { [Variant in keyof typeof textSize]?: number } = {
  heading: 1.5,
  title: 1.3,
  quantity: 1,
};

/** Whether text is so large that what stood side by side has to stack. */
export const isTextLarge = (): boolean => textScale() >= 1.5;

/** A line never breaks within a short step of a path, such as "› Shelf 1". */
const withWholeSteps = (text: ReactNode): ReactNode =>
  typeof text === 'string' ? text.replace(/(› \S+) (?=\w{1,4}\b)/g, '$1\u00a0') : text;

export function Text({
  variant = 'body',
  tone = 'ink',
  strong,
  center,
  style,
  children,
  maxFontSizeMultiplier = LESSER_SCALES[variant] ?? MAX_TEXT_SCALE,
  ...rest
}: Props): ReactNode {
  const color = useTones()[tone];
  const look = [variants[variant], strong && styles.strong, center && styles.center];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaled([look, color, style], maxFontSizeMultiplier)}
      {...rest}
    >
      {withWholeSteps(children)}
    </NativeText>
  );
}

export const useTones = themed(({ ink, muted, onInk, onInkMuted }) => ({
  ink: { color: ink },
  muted: { color: muted },
  onInk: { color: onInk },
  onInkMuted: { color: onInkMuted },
}));

export const variants = StyleSheet.create({
  caption: { fontSize: textSize.caption, lineHeight: 18 },
  label: { fontSize: textSize.label, lineHeight: 20 },
  body: { fontSize: textSize.body, lineHeight: 22 },
  heading: { fontSize: textSize.heading, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: textSize.title, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  quantity: {
    fontSize: textSize.quantity,
    lineHeight: 64,
    fontWeight: '300',
    fontVariant: ['tabular-nums'],
    letterSpacing: -1,
  },
});

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
