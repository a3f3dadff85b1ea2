import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';

import type { Route } from './routes';
import { routesOfTab } from './routeTable';
import type { Stage } from './stages';
import { tabRouteOf, TABS, TABS_ROUTE } from './tabs';

const pathsOf = (routes: readonly Route[]): Record<string, string> =>
  Object.fromEntries(routes.map(({ name, path = '' }) => [name, path]));

const TAB_PATHS = Object.fromEntries(
  TABS.map(tab => [
    tabRouteOf(tab.home),
    {
      path: tab.home.toLowerCase(),
      initialRouteName: tab.home,
      screens: pathsOf(routesOfTab(tab)),
    },
  ]),
);

/** Without one of the params, it is the path of the tab alone. */
function filledIn(pattern: string, params: object = {}): string {
  const values = params as Record<string, string | undefined>;
  const parts = pattern
    .split('/')
    .map(part => (part.startsWith(':') ? values[part.slice(1)] : part));
  return parts.includes(undefined)
    ? parts[0]!
    : parts.map(part => encodeURIComponent(part!)).join('/');
}

/** Every screen's URL. One that is opened directly has its tab's first screen beneath it. */
export function linkingOf(stage: Stage): LinkingOptions<ParamListBase> {
  const [{ name: base }] = stage;
  const tabs = base === TABS_ROUTE && { [TABS_ROUTE]: { screens: TAB_PATHS } };
  // The library's type knows nesting only from a static list of params.
  const screens = { ...pathsOf(stage), ...tabs } as PathConfigMap<ParamListBase>;
  const config = { initialRouteName: base, screens };
  const stateOf = (path: string): ReturnType<typeof getStateFromPath> => {
    const state = getStateFromPath(path, config);
    const top = state?.routes.at(-1);
    const over = tabs && stage.find(({ name }) => name === top?.name)?.over;
    const beneath = top && over && stateOf(filledIn(over, top.params));
    return beneath ? { index: beneath.routes.length, routes: [...beneath.routes, top] } : state;
  };
  return { prefixes: [], config, getStateFromPath: stateOf };
}
