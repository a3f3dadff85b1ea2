import type { LinkingOptions, ParamListBase, PathConfigMap } from '@react-navigation/native';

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

/** Every screen's URL. One that is opened directly has its tab's first screen beneath it. */
export function linkingOf(stage: Stage): LinkingOptions<ParamListBase> {
  const [{ name: base }] = stage;
  const tabs = base === TABS_ROUTE && { [TABS_ROUTE]: { screens: TAB_PATHS } };
  // The library's type knows nesting only from a static list of params.
  const screens = { ...pathsOf(stage), ...tabs } as PathConfigMap<ParamListBase>;
  return { prefixes: [], config: { initialRouteName: base, screens } };
}
