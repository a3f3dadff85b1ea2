import type {
  BottomTabBarProps,
  BottomTabNavigationEventMap,
  BottomTabNavigationOptions,
  BottomTabNavigatorProps,
  BottomTabTypeBag,
} from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import { createContext, memo, type ReactNode, useContext } from 'react';

import { EarlyContext, SafeEdges } from '@/components';
import { useReducedMotion } from '@/platform/motion';
import { useIsWide } from '@/theme';

import { Cover } from './Cover';
import { useEarlyTabKey } from './earlyScreen';
import { paneRouter } from './paneRouter';
import { paneLayoutOf, Panes } from './Panes';
import { TRANSITION_MS } from './presentations';
import { type Layout, NO_PARAMS } from './routes';
import { routesOfTab } from './routeTable';
import { Stack } from './Stack';
import { TabBar } from './TabBar';
import { type Tab, tabRouteOf, TABS } from './tabs';
import { TabsView } from './views';

const OpenTabContext = createContext<string | undefined>(undefined);
const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

function Navigator(config: BottomTabNavigatorProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, config);
  return render(
    <OpenTabContext value={state.routes[state.index]?.key}>
      <TabsView
        tabBar={renderTabBar}
        state={state}
        descriptors={descriptors}
        navigation={navigation}
      />
    </OpenTabContext>,
  );
}

const Tabs: TypedNavigator<BottomTabTypeBag, undefined> = createNavigatorFactory(Navigator)();

function TabCover({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isOpen = useContext(OpenTabContext) === routeKey;
  const isEarly = useEarlyTabKey() === routeKey && !isOpen;
  return (
    <EarlyContext value={isEarly}>
      <Cover covered={!isOpen && !isEarly}>{children}</Cover>
    </EarlyContext>
  );
}

const tabLayout: Layout = ({ route, children }) => (
  <TabCover routeKey={route.key}>{children}</TabCover>
);

const TabStack = memo(({ tab }: { tab: Tab }): ReactNode => {
  const wide = useIsWide();
  const animation = useReducedMotion() || (wide && !tab.camera) ? 'none' : 'simple_push';
  return (
    <SafeEdges without={wide ? 'left' : 'bottom'}>
      <Stack.Navigator
        router={paneRouter}
        view={Panes}
        initialRouteName={tab.home}
        screenOptions={{ headerShown: false, animation, animationDuration: TRANSITION_MS }}
      >
        {routesOfTab(tab).map(of => (
          <Stack.Screen
            key={of.name}
            name={of.name}
            component={of.component}
            initialParams={NO_PARAMS}
            options={{ title: of.title }}
            layout={paneLayoutOf(of)}
          />
        ))}
      </Stack.Navigator>
    </SafeEdges>
  );
});

const TAB_SCREENS = TABS.map(tab => (
  <Tabs.Screen key={tab.home} name={tabRouteOf(tab.home)}>
    {() => <TabStack tab={tab} />}
  </Tabs.Screen>
));

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
    >
      {TAB_SCREENS}
    </Tabs.Navigator>
  );
}
