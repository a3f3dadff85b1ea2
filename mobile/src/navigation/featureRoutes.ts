import type { Route } from './routes';

/** Every screen of an open company. */
export const featureRoutes: Route[] = [];
