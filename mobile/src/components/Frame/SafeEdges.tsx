import { type ReactNode, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type Edge,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const NONE = { top: 0, right: 0, bottom: 0, left: 0 };

interface Props {
  without: Edge | 'all' | false;
  children: ReactNode;
}

/** Tells the children that an edge is already kept clear, by a tab bar or a banner. */
export function SafeEdges({ without, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const rest = useMemo(() => {
    if (without === 'all') return NONE;
    return without ? { ...insets, [without]: 0 } : insets;
  }, [insets, without]);
  return <SafeAreaInsetsContext value={rest}>{children}</SafeAreaInsetsContext>;
}

/** Keeps clear of the system's bars, where there are any. */
export function useSafePadding(): ViewStyle | undefined {
  const { top, bottom, left, right } = useSafeAreaInsets();
  if (top + bottom + left + right === 0) return undefined;
  return { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
}
