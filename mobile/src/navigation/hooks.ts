import { type ParamListBase, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useCallback, useContext } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useIsWide } from '@/theme';

import { MODAL_PATHS, TAB_PATHS } from './paths';
import { awaitResult, takeResultCallback } from './results';
import {
  type RouteName,
  type RouteParams,
  type RouteResults,
  type StackParams,
  type TabName,
  tabRouteOf,
} from './routes';

export type Navigation = NativeStackNavigationProp<ParamListBase>;
type OnResultOf<Name> = Name extends keyof RouteResults
  ? (result: RouteResults[Name]) => void
  : never;
type Navigate = <Name extends RouteName>(
  name: Name,
  ...rest: undefined extends RouteParams[Name]
    ? [params?: RouteParams[Name], onResult?: OnResultOf<Name>]
    : [params: RouteParams[Name], onResult?: OnResultOf<Name>]
) => void;

/** An absent param would reach the URL as the text "undefined". */
const withoutAbsent = (params: object = {}): object =>
  Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== undefined && value !== null),
  );

export function rootOf(navigation: Navigation): Navigation {
  const parent = navigation.getParent<Navigation | undefined>();
  return parent ? rootOf(parent) : navigation;
}

/**
 * Pushes a screen straight over the one that asks, unless it is there already. So a row of a
 * tablet's list replaces the detail beside it, and a double tap opens one screen.
 */
function pushOver(navigation: Navigation, fromKey: string, name: string, params: object): void {
  const { routes, index: top } = navigation.getState();
  const from = routes.findIndex(({ key }) => key === fromKey);
  const open = [from, from + 1].find(
    at => routes[at]?.name === name && shallowEqual(routes[at].params ?? {}, params),
  );
  const kept = open ?? from;
  if (from >= 0 && top > kept) navigation.pop(top - kept);
  if (open === undefined) navigation.push(name, params);
}

/** Closes every modal. A tab's first screen opens in its own tab, and another in the open one. */
function returnToTabs(root: Navigation, name: string, params: object): void {
  const tabs = root.getState().routes[0]?.state;
  const openTab = tabs?.routes[tabs.index ?? 0]?.name ?? tabRouteOf('Branches');
  const isFirstScreen = name in TAB_PATHS;
  root.popTo('Tabs', {
    screen: isFirstScreen ? tabRouteOf(name as TabName) : openTab,
    params: { screen: name, params, pop: isFirstScreen, initial: false },
  });
}

/** Opens any route from any screen. `onResult` takes what a picker or an editor hands back. */
export function useNavigate(): Navigate {
  const navigation = useNavigation<Navigation>();
  const { key } = useRoute();
  const wide = useIsWide();
  return useCallback<Navigate>(
    (name, ...[givenParams, onResult]) => {
      if (onResult) awaitResult(name, onResult);
      const params = withoutAbsent(givenParams);
      const root = rootOf(navigation);
      const isModal = name in MODAL_PATHS;
      // A hardware scanner's read can come to a tab's screen while a modal lies over it.
      const isAboveTabs = navigation === root || root.getState().index > 0;
      // A list beside its detail keeps the focus, so that a hardware scanner can search again.
      if (isModal || !wide || Keyboard.isVisible()) Keyboard.dismiss();

      if (isModal) root.navigate<string>(name, params);
      else if (isAboveTabs || name in TAB_PATHS) returnToTabs(root, name, params);
      else pushOver(navigation, key, name, params);
    },
    [navigation, key, wide],
  );
}

/** Closes the screen, if it is in front and not the first of its stack. */
export function useGoBack(): () => void {
  const navigation = useNavigation<Navigation>();
  return useCallback(() => {
    if (navigation.isFocused() && navigation.getState().index > 0) navigation.goBack();
  }, [navigation]);
}

/** Closes a picker or an editor, and hands its result to the screen that opened it. */
export function useReturnResult<Name extends keyof RouteResults>(
  name: Name,
): (result: RouteResults[Name]) => void {
  const goBack = useGoBack();
  return useCallback(
    result => {
      const onResult = takeResultCallback(name);
      goBack();
      onResult?.(result as never);
    },
    [goBack, name],
  );
}

/** Tells a tablet's list pane which screen is open beside it. */
export const OpenDetailContext = createContext<{ name: string; params?: object } | null>(null);

/** The params of the screen beside this list, if it is a `name`. For marking the list's row. */
export function useOpenDetail<Name extends keyof StackParams>(
  name: Name,
): StackParams[Name] | undefined {
  const detail = useContext(OpenDetailContext);
  return detail?.name === name ? ((detail.params ?? {}) as StackParams[Name]) : undefined;
}
