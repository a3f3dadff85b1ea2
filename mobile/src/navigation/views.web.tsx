// The library's own views wrap each screen in a dozen more, for headers and motion that browsers
// go without. Here each screen's `Cover` alone places and hides it.
import type { BottomTabView } from '@react-navigation/bottom-tabs';
import type { NativeStackView } from '@react-navigation/native-stack';
import { type ComponentProps, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components';

import { useEarlyRoute, useEarlyTabKey } from './earlyScreen';

/**
 * A caret stays behind in a field that is closed or covered, and Chromium then searches the whole
 * page for its place at every layout.
 */
function dropStrayCaret(): void {
  const field = document.querySelector<HTMLInputElement>('input:focus');
  if (field && !field.closest('[aria-hidden=true]')) return;
  field?.blur();
  getSelection()?.removeAllRanges();
}

export function StackView({
  state,
  descriptors,
  describe,
}: ComponentProps<typeof NativeStackView>): ReactNode {
  useLayoutEffect(dropStrayCaret, [state.routes]);
  const early = useEarlyRoute(state);
  const screens = state.routes.map(({ key }) => descriptors[key]!);
  return [...screens, ...(early ? [describe(early, true)] : [])].map(screen => screen.render());
}

export function TabsView({ tabBar, ...props }: ComponentProps<typeof BottomTabView>): ReactNode {
  const { state, descriptors, navigation } = props;
  const insets = useSafeAreaInsets();
  const openKey = state.routes[state.index]!.key;
  const [visitedKeys, setVisitedKeys] = useState([openKey]);
  const newKey = [openKey, useEarlyTabKey()].find(key => key && !visitedKeys.includes(key));
  if (newKey) setVisitedKeys([...visitedKeys, newKey]);
  const isRail = descriptors[openKey]!.options.tabBarPosition === 'left';
  const bar = tabBar?.({ state, descriptors, navigation, insets });
  return (
    <Box style={[styles.fill, isRail && styles.row]}>
      {isRail && bar}
      <Box style={styles.fill}>{visitedKeys.map(key => descriptors[key]?.render())}</Box>
      {!isRail && bar}
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'relative', flex: 1 },
  row: { flexDirection: 'row' },
});
