import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { type ComponentType, memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

/** Each feature adds its routes' params here. They live in the URL, so they are text. */
export interface RouteParams {}

/** What a picker hands back to the screen that asked. */
export interface RouteAnswers {}

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { key: string; params: RouteParams[Name] };
}

interface RouteOptions {
  /** For the browser's tab and history. */
  title: string;
  /** A tab's first screen has the tab's path, and none of its own. */
  path?: string;
  /** Without one, the screen is pushed in whichever tab is open. */
  presentation?: 'modal' | 'sheet' | 'fullScreen';
  /** The path of what a presented screen lies over when its URL is opened. Home, without one. */
  over?: string;
  dark?: boolean;
}

export interface Route extends RouteOptions {
  name: string;
  component: ComponentType;
}

export function route<Name extends RouteName>(
  name: Name,
  component: ComponentType<ScreenProps<NoInfer<Name>>>,
  options: RouteOptions,
): Route {
  // A screen that was drawn early gets new props when it opens, and has nothing to redraw.
  const steady = memo(component, (a, b) => shallowEqual(a.route.params, b.route.params));
  return { name, component: steady as unknown as ComponentType, ...options };
}

/** So that a screen opened by a bare URL still has params to read. */
export const NO_PARAMS = {};

export type Layout = (props: { route: { key: string }; children: ReactElement }) => ReactElement;

export type Navigation = NavigationProp<ParamListBase>;
