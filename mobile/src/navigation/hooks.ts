import { StackActions, useNavigationState } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { dismissKeyboard, type Press } from '@/components';
import { useIsWide } from '@/theme';

import { type Asker, setAsker, takeAsker } from './askers';
import { drawEarly, dropEarlyScreen } from './earlyScreen';
import { useNavigationRef } from './Place';
import type { Navigation, RouteAnswers, RouteName, RouteParams } from './routes';
import { isTabHome, tabRouteOf, TABS, TABS_ROUTE } from './tabs';

type Picker = keyof RouteAnswers & RouteName;
type OnAnswer<Name> = Name extends Picker ? (answer: RouteAnswers[Name]) => void : never;
type ArgumentsOf<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name], onAnswer?: OnAnswer<Name>]
  : [params: RouteParams[Name], onAnswer?: OnAnswer<Name>];
type Go = <Name extends RouteName>(name: Name, ...rest: ArgumentsOf<Name>) => void;
type Link = <Name extends RouteName>(name: Name, ...rest: ArgumentsOf<Name>) => Press;

function rootOf(navigation: Navigation): Navigation {
  const parent = navigation.getParent<Navigation | undefined>();
  return parent ? rootOf(parent) : navigation;
}

/** An absent param would reach the URL as the text "undefined". */
const definedOf = (params: object = {}): object =>
  Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== undefined && value !== null),
  );

/** The stack that takes the screen on top of those that it has, if one does. */
function stackFor(navigation: Navigation, name: string): Navigation | undefined {
  const root = rootOf(navigation);
  if (root.getState().routeNames.includes(name)) return root;
  return navigation !== root && !isTabHome(name) ? navigation : undefined;
}

function openInTab(root: Navigation, name: string, params: object): void {
  const { routes } = root.getState();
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

function open(navigation: Navigation, name: string, params?: object, onAnswer?: Asker): void {
  if (onAnswer) setAsker(name, onAnswer);
  const root = rootOf(navigation);
  const stack = stackFor(navigation, name);
  // On Android a field keeps the keyboard, and the typing, while a modal lies over it.
  if (stack === root) dismissKeyboard();
  if (stack) stack.navigate(name, definedOf(params));
  else openInTab(root, name, definedOf(params));
  dropEarlyScreen();
}

/** Opens any route from anywhere. From a modal, a tab's screen closes the modal first. */
export function useNavigate(): Go {
  const navigation = useNavigationRef();
  return useCallback<Go>((name, ...rest) => open(navigation.current, name, ...rest), [navigation]);
}

/** Like `useNavigate`, for a control's `onPress`. A browser draws the screen while the finger is down. */
export function useLink(): Link {
  const navigation = useNavigationRef();
  return (name, ...rest) =>
    Object.assign(() => open(navigation.current, name, ...rest), {
      prepare() {
        const stack = stackFor(navigation.current, name);
        if (stack) drawEarly(stack.getState(), name, definedOf(rest[0]));
      },
    });
}

export function useGoBack(): () => void {
  const navigation = useNavigationRef();
  return useCallback(() => {
    const { isFocused, canGoBack, goBack } = navigation.current;
    if (isFocused() && canGoBack()) goBack();
  }, [navigation]);
}

/** Closes a picker, and hands its answer to the screen that asked. */
export function useReturnResult<Name extends Picker>(
  name: Name,
): (answer: RouteAnswers[Name]) => void {
  const goBack = useGoBack();
  return useCallback(
    answer => {
      const asker = takeAsker(name);
      goBack();
      asker?.(answer as never);
    },
    [goBack, name],
  );
}

/** The params of the screen that the list pane opened beside itself, if it is a `name`. */
export function useOpenDetail<Name extends RouteName>(name: Name): RouteParams[Name] | undefined {
  const wide = useIsWide();
  return useNavigationState(({ routes: [, detail] }) =>
    wide && detail?.name === name ? ((detail.params ?? {}) as RouteParams[Name]) : undefined,
  );
}
