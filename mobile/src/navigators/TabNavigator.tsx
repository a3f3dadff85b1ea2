import { palettes } from '@mbi/domain';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components';
import { Banners } from '@/features/sync/Banners';
import { tabRouteOf } from '@/navigation';
import { size, useIsWide, usePalette } from '@/theme';

import { type Tab, TABS } from './tabs';
import { TabStack } from './TabStack';

const { Navigator, Screen } = createBottomTabNavigator();

const optionsOf = ({ name, icon }: Tab, index: number): BottomTabNavigationOptions => ({
  title: name,
  // A tap on Scan always leads to the camera.
  popToTopOnBlur: name === 'Scan',
  // Otherwise every visited tab renders again at each save. Scan must render to stop its camera.
  freezeOnBlur: name !== 'Scan',
  tabBarIcon: ({ color }) => <Icon name={icon} style={{ color }} />,
  // iOS has no role for a tab. The library says so in words only where the label is plain text.
  tabBarAccessibilityLabel: Platform.select({
    ios: `${name}, tab, ${index + 1} of ${TABS.length}`,
  }),
  tabBarLabel: ({ color, focused }) => (
    <Text
      strong={focused}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={[styles.label, { color }]}
    >
      {name}
    </Text>
  ),
});

const SCREENS = TABS.map((tab, index) => (
  <Screen key={tab.name} name={tabRouteOf(tab.name)} options={optionsOf(tab, index)}>
    {() => <TabStack tab={tab} />}
  </Screen>
));

const showsCamera = (route: Route<string>): boolean =>
  route.name === tabRouteOf('Scan') && (getFocusedRouteNameFromRoute(route) ?? 'Scan') === 'Scan';

/** The five tabs: a bar under the thumb, or a rail in a wide window. */
export function TabNavigator(): ReactNode {
  const wide = useIsWide();
  const palette = usePalette();
  const height = size.tabBar + useSafeAreaInsets().bottom;
  const screenOptions = ({ route }: { route: Route<string> }): BottomTabNavigationOptions => {
    const { ink, muted, card, line } = showsCamera(route) ? palettes.dark : palette;
    return {
      headerShown: false,
      tabBarPosition: wide ? 'left' : 'bottom',
      tabBarVariant: wide ? 'material' : 'uikit',
      tabBarLabelPosition: 'below-icon',
      tabBarActiveTintColor: ink,
      tabBarInactiveTintColor: muted,
      tabBarActiveBackgroundColor: 'transparent',
      tabBarStyle: [{ backgroundColor: card, borderColor: line }, !wide && { height }],
      tabBarItemStyle: wide && styles.railItem,
    };
  };
  return (
    <Banners>
      <Navigator backBehavior="fullHistory" screenOptions={screenOptions}>
        {SCREENS}
      </Navigator>
    </Banners>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14 },
  // The items share the height of a phone on its side.
  railItem: { flex: 1, maxHeight: 76, minWidth: 72, marginVertical: 0, marginHorizontal: -4 },
});
