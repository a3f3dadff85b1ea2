import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { dismissKeyboard } from '@/components';
import { useIsWide } from '@/theme';

import type { Navigation, RouteAnswers, RouteName, RouteParams } from './routes';
import { isTabHome, tabRouteOf, TABS, TABS_ROUTE } from './tabs';

type ParamsOf<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];
type Go = <Name extends RouteName>(name: Name, ...params: ParamsOf<Name>) => void;

function rootOf(navigation: Navigation): Navigation {
  const parent = navigation.getParent<Navigation | undefined>();
  return parent ? rootOf(parent) : navigation;
}

function open(navigation: Navigation, name: string, given?: object): void {
  // An absent param would reach the URL as the text "undefined".
  const params = Object.fromEntries(
    Object.entries(given ?? {}).filter(([, value]) => value !== undefined && value !== null),
  );
  const root = rootOf(navigation);
  const { routeNames, routes } = root.getState();
  if (routeNames.includes(name)) {
    // On Android a field keeps the keyboard, and the typing, while a modal lies over it.
    dismissKeyboard();
    return root.navigate(name, params);
  }
  if (navigation !== root && !isTabHome(name)) return navigation.navigate(name, params);

  const tabs = routes[0]?.state;
  const openTab = tabs?.routes[tabs.index ?? 0];
  const beneath = openTab?.state?.routes.at(-1);
  // Handing the params down would render each navigator on the way once more.
  if (routes.length > 1 && beneath?.name === name && shallowEqual(beneath.params, params)) {
    return root.dispatch(StackActions.popToTop());
  }
  root.dispatch(
    StackActions.popTo(TABS_ROUTE, {
      screen: isTabHome(name) ? tabRouteOf(name) : (openTab?.name ?? tabRouteOf(TABS[0]!.home)),
      params: { screen: name, params, pop: isTabHome(name), initial: false },
    }),
  );
}

/** Opens any route from anywhere. From a modal, a tab's screen closes the modal first. */
export function useGo(): Go {
  const navigation = useNavigation<Navigation>();
  return useCallback<Go>((name, ...[params]) => open(navigation, name, params), [navigation]);
}

export function useBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  }, [navigation]);
}

type Picker = keyof RouteAnswers & RouteName;
type Ask = <Name extends Picker>(
  name: Name,
  params: RouteParams[Name],
  onAnswer: (answer: RouteAnswers[Name]) => void,
) => void;

const askers = new Map<string, (answer: never) => void>();

export function useAsk(): Ask {
  const navigation = useNavigation<Navigation>();
  return useCallback<Ask>(
    (name, params, onAnswer) => {
      askers.set(name, onAnswer);
      open(navigation, name, params);
    },
    [navigation],
  );
}

export function useAnswer<Name extends Picker>(name: Name): (answer: RouteAnswers[Name]) => void {
  const back = useBack();
  useEffect(() => {
    const asker = askers.get(name);
    return () => {
      if (askers.get(name) === asker) askers.delete(name);
    };
  }, [name]);
  return useCallback(
    answer => {
      const asker = askers.get(name);
      askers.delete(name);
      back();
      asker?.(answer as never);
    },
    [back, name],
  );
}

/** The params of the screen that the list pane opened beside itself, if it is a `name`. */
export function useOpenDetail<Name extends RouteName>(name: Name): RouteParams[Name] | undefined {
  const wide = useIsWide();
  return useNavigationState(({ routes: [, detail] }) =>
    wide && detail?.name === name ? ((detail.params ?? {}) as RouteParams[Name]) : undefined,
  );
}
