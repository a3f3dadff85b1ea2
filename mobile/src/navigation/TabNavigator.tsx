import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { type Frame, FrameContext, SafeEdges } from '@/components';
import { SyncBadge } from '@/features/sync/SyncBadge';
import { device } from '@/platform/device';
import { useReducedMotion } from '@/platform/motion';
import { useIsWide } from '@/theme';

import { Cover, useCovered } from './Cover';
import { useBack } from './hooks';
import { PaneStack } from './PaneStack';
import { TRANSITION_MS } from './presentations';
import { type Layout, NO_PARAMS } from './routes';
import { routesOfTab } from './routeTable';
import { Scheme } from './Scheme';
import { TabBar } from './TabBar';
import { type Tab, tabRouteOf, TABS } from './tabs';

const BottomTabs = createBottomTabNavigator();
const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;
const onRefresh = (): Promise<unknown> => device.workspace.syncNow();

export function TabNavigator(): ReactNode {
  const wide = useIsWide();
  return (
    <BottomTabs.Navigator
      tabBar={renderTabBar}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {TABS.map(tab => (
        <BottomTabs.Screen key={tab.home} name={tabRouteOf(tab.home)}>
          {() => <TabStack tab={tab} />}
        </BottomTabs.Screen>
      ))}
    </BottomTabs.Navigator>
  );
}

function TabStack({ tab }: { tab: Tab }): ReactNode {
  const wide = useIsWide();
  const split = wide && !tab.camera;
  const open = useNavigationState(({ routes, index }) => routes[index]?.name);
  const animation = useReducedMotion() || split ? 'none' : 'simple_push';
  return (
    <Cover covered={open !== tabRouteOf(tab.home)}>
      <SafeEdges without={wide ? 'left' : 'bottom'}>
        <PaneStack.Navigator
          tab={tab}
          split={split}
          initialRouteName={tab.home}
          screenOptions={{ headerShown: false, animation, animationDuration: TRANSITION_MS }}
        >
          {routesOfTab(tab).map(({ name, component, title, dark }) => (
            <PaneStack.Screen
              key={name}
              name={name}
              component={component}
              initialParams={NO_PARAMS}
              options={{ title }}
              layout={paneLayout(split, dark)}
            />
          ))}
        </PaneStack.Navigator>
      </SafeEdges>
    </Cover>
  );
}

const paneLayout =
  (split: boolean, dark?: boolean): Layout =>
  ({ route, children }) => (
    <Pane routeKey={route.key} split={split}>
      <Scheme dark={dark}>{children}</Scheme>
    </Pane>
  );

function Pane(props: { routeKey: string; split: boolean; children: ReactNode }): ReactNode {
  const { routeKey, split, children } = props;
  const first = useNavigationState(({ routes }) => routes[0]?.key === routeKey);
  const last = useNavigationState(({ routes }) => routes.at(-1)?.key === routeKey);
  const covered = useCovered();
  const back = useBack();
  const frame = useMemo<Frame>(
    () => ({
      exit: first ? undefined : { kind: 'back', onPress: back },
      inFront: last && !covered,
      badge: (first || !split) && <SyncBadge quiet={!first} />,
      onRefresh,
    }),
    [back, covered, first, last, split],
  );
  return (
    <Cover covered={!last && !(first && split)}>
      <FrameContext value={frame}>{children}</FrameContext>
    </Cover>
  );
}
