import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';

import { ENTRY_PATHS, MODAL_PATHS, STACK_PATHS, TAB_PATHS } from '@/navigation/paths';
import { type EntryName, type ModalParams, type TabName, tabRouteOf } from '@/navigation/routes';

const TAB_SCREENS = Object.fromEntries(
  Object.entries(TAB_PATHS).map(([name, path]) => [
    tabRouteOf(name as TabName),
    { path, initialRouteName: name, screens: { [name]: '', ...STACK_PATHS } },
  ]),
);

const COMPANY_CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    ...Object.fromEntries(Object.entries(MODAL_PATHS).map(([name, { path }]) => [name, path])),
    Tabs: { screens: TAB_SCREENS },
    // The library's type knows of nesting only from a static list of params.
  } as PathConfigMap<ParamListBase>,
};

/** Puts the params into a path. If one is missing, the result is the path of the tab alone. */
function fillPath(pattern: string, params: object = {}): string {
  const values = params as Record<string, string | undefined>;
  const parts = pattern
    .split('/')
    .map(part => (part.startsWith(':') ? values[part.slice(1)] : part));
  return parts.includes(undefined)
    ? parts[0]!
    : parts.map(part => encodeURIComponent(part!)).join('/');
}

/** A modal that is opened by its URL gets the screen that it belongs to beneath it. */
export function stateWithScreensBeneath(path: string): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path, COMPANY_CONFIG);
  const top = state?.routes.at(-1);
  const over = top && MODAL_PATHS[top.name as keyof ModalParams]?.over;
  const beneath = top && over && stateWithScreensBeneath(fillPath(over, top.params));
  return beneath ? { index: beneath.routes.length, routes: [...beneath.routes, top] } : state;
}

/** The URLs that can be opened while `first` is the root stack's first screen. */
export function linkingFor(first: EntryName | 'Tabs'): LinkingOptions<ParamListBase> {
  if (first === 'Tabs') {
    return { prefixes: [], config: COMPANY_CONFIG, getStateFromPath: stateWithScreensBeneath };
  }
  const { SignInAgain, NewCompany } = MODAL_PATHS;
  const screens = {
    [first]: ENTRY_PATHS[first],
    ...(first !== 'SignIn' && { SignInAgain: SignInAgain.path, NewCompany: NewCompany.path }),
  };
  return { prefixes: [], config: { initialRouteName: first, screens } };
}
