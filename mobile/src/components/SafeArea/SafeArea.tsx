import { type ReactNode, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type Edge,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const NONE = { top: 0, right: 0, bottom: 0, left: 0 };

interface Props {
  edge: Edge | 'all' | false;
  children: ReactNode;
}

/** Tells the children that an edge is already kept clear, by a tab bar or a banner. */
export function ConsumedInset({ edge, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const rest = useMemo(() => {
    if (edge === 'all') return NONE;
    return edge ? { ...insets, [edge]: 0 } : insets;
  }, [insets, edge]);
  return <SafeAreaInsetsContext value={rest}>{children}</SafeAreaInsetsContext>;
}

/** Keeps clear of the system's bars. */
export function useSafePadding(): ViewStyle {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
}
