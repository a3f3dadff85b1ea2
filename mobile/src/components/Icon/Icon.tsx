import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { type Tone, useTones } from '../Text/Text';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something that no text beside it does. */
  label?: string;
  style?: StyleProp<TextStyle>;
}

export function Icon({ name, size = 24, tone = 'ink', label, style }: Props): ReactNode {
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  const color = useTones()[tone];
  return <MaterialDesignIcons name={name} size={size} style={[color, style]} {...meaning} />;
}
