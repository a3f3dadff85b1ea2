import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Icon, type Press, Text, Touchable } from '@/components';
import { ForcedDark, space, useIsWide, usePalette } from '@/theme';

import { drawTabEarly, dropEarlyScreen } from './earlyScreen';
import { type Tab, TABS } from './tabs';

const BAR_HEIGHT = 56;
const RAIL_WIDTH = 88;

/** The five tabs: a bar under the thumb, or a rail in a wide window. */
export function TabBar(props: BottomTabBarProps): ReactNode {
  const { index, routes } = props.state;
  const overCamera = TABS[index]?.camera && (routes[index]?.state?.routes.length ?? 1) === 1;
  return (
    <ForcedDark when={Boolean(overCamera)}>
      <TabButtons {...props} />
    </ForcedDark>
  );
}

function TabButtons({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = usePalette();
  const wide = useIsWide();
  const safe = { paddingLeft: insets.left, paddingBottom: insets.bottom };
  const shape = wide
    ? [styles.rail, safe, { paddingTop: insets.top + space.md }]
    : [styles.bar, safe, { paddingRight: insets.right }];
  return (
    <Box role="tablist" style={[shape, { backgroundColor: colors.card, borderColor: colors.line }]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.home}
          tab={tab}
          selected={index === state.index}
          navigation={navigation}
        />
      ))}
    </Box>
  );
}

interface ButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: Tab;
  selected: boolean;
}

// The bar renders at every navigation, and a button only when it is chosen or left.
const TabButton = memo(({ tab, selected, navigation }: ButtonProps): ReactNode => {
  const wide = useIsWide();
  const tone = selected ? 'ink' : 'muted';
  const routeNow = (): BottomTabBarProps['state']['routes'][number] =>
    navigation.getState().routes[TABS.indexOf(tab)]!;
  const press: Press = () => {
    const { name, state: stack } = routeNow();
    if ((selected || tab.camera) && stack && stack.routes.length > 1) {
      navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
    }
    navigation.navigate(name);
    dropEarlyScreen();
  };
  press.prepare = () => drawTabEarly(routeNow().key);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={press}
      style={[styles.tab, wide ? styles.railTab : styles.barTab]}
    >
      <Icon name={tab.icon} tone={tone} />
      <Text
        tone={tone}
        strong={selected}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {tab.home}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { borderEndWidth: StyleSheet.hairlineWidth },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -2 },
  barTab: { flex: 1, height: BAR_HEIGHT },
  railTab: { width: RAIL_WIDTH, flexBasis: 76, flexShrink: 1 },
  label: { fontSize: 11, lineHeight: 14 },
});
