import { accountRoutes } from '@/features/account/routes';
import { activityRoutes } from '@/features/activity/routes';
import { branchRoutes } from '@/features/branches/routes';
import { companyRoutes } from '@/features/companies/routes';
import { itemRoutes } from '@/features/items/routes';
import { memberRoutes } from '@/features/members/routes';
import { scanRoutes } from '@/features/scan/routes';
import { settingsRoutes } from '@/features/settings/routes';
import { stockRoutes } from '@/features/stock/routes';
import { syncRoutes } from '@/features/sync/routes';
import { tallyRoutes } from '@/features/tally/routes';
import { zoneRoutes } from '@/features/zones/routes';

import type { Route } from './routes';

/** Every screen of an open company. */
export const featureRoutes: Route[] = [
  ...accountRoutes,
  ...companyRoutes,
  ...memberRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...activityRoutes,
  ...branchRoutes,
  ...itemRoutes,
  ...stockRoutes,
  ...zoneRoutes,
  ...scanRoutes,
  ...tallyRoutes,
];
