import { accountRoutes } from '@/features/account/routes';
import { companyRoutes } from '@/features/companies/routes';
import { memberRoutes } from '@/features/members/routes';
import { settingsRoutes } from '@/features/settings/routes';
import { syncRoutes } from '@/features/sync/routes';

import type { Route } from './routes';

/** Every screen of an open company. */
export const featureRoutes: Route[] = [
  ...accountRoutes,
  ...companyRoutes,
  ...memberRoutes,
  ...settingsRoutes,
  ...syncRoutes,
];
