import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import { useColors } from '@/theme';

import type { Tone } from '../Text/Text';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something that no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 24, tone = 'ink', label }: Props): ReactNode {
  const color = useColors()[tone];
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <MaterialDesignIcons name={name} size={size} color={color} {...meaning} />;
}
