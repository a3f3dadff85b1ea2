import type { ReactNode } from 'react';

import { Glyph } from '../Elements/elements';
import type { GlyphProps } from '../Elements/props';
import { type Tone, useTones } from '../Text/Text';

export type IconName = GlyphProps['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something that no text beside it does. */
  label?: string;
  style?: GlyphProps['style'];
}

export function Icon({ name, size = 24, tone = 'ink', label, style }: Props): ReactNode {
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Glyph name={name} size={size} style={[useTones()[tone], style]} {...meaning} />;
}
