import { featureRoutes } from './featureRoutes';
import type { Route } from './routes';
import { isTabHome, type Tab } from './tabs';

/** Editors, pickers and sheets, which lie over the tabs. */
export const presentedRoutes = featureRoutes.filter(({ presentation }) => presentation);

/** A tab's own first screen, and every screen that can be pushed. */
export const routesOfTab = ({ home }: Tab): Route[] =>
  featureRoutes.filter(
    ({ name, presentation }) => !presentation && (name === home || !isTabHome(name)),
  );

export const presentationOf = (routeName: string): Route['presentation'] =>
  presentedRoutes.find(({ name }) => name === routeName)?.presentation;
