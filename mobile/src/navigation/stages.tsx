import type { DeviceState } from '@mbi/sync';
import type { ComponentType, ReactNode } from 'react';

import { NameScreen } from '@/features/account/NameScreen';
import { signInAgainRoute } from '@/features/account/routes';
import { SignInScreen } from '@/features/account/SignInScreen';
import { CompanyPicker } from '@/features/companies/CompanyPicker';
import { newCompanyRoute } from '@/features/companies/routes';
import { FirstSyncScreen } from '@/features/sync/FirstSyncScreen';
import { Notices } from '@/features/sync/Notices';
import { RemovedScreen } from '@/features/sync/RemovedScreen';

import type { Route } from './routes';
import { presentedRoutes } from './routeTable';
import { TabNavigator } from './TabNavigator';
import { TABS_ROUTE } from './tabs';

function Company(): ReactNode {
  return (
    <Notices>
      <TabNavigator />
    </Notices>
  );
}

/** The screen that fills the window, then those that may be presented over it. */
export type Stage = readonly [Route, ...Route[]];

function entry(path: string, title: string, component: ComponentType): Stage {
  return [{ name: path, path, title, component }, signInAgainRoute, newCompanyRoute];
}

const SIGN_IN: Stage = [entry('sign-in', 'Sign in', SignInScreen)[0]];
const NAME = entry('your-name', 'Your name', NameScreen);
const PICKER = entry('choose-company', 'Companies', CompanyPicker);
const REMOVED = entry('removed', 'No longer a member', RemovedScreen);
const FIRST_SYNC = entry('first-sync', 'First sync', FirstSyncScreen);
const COMPANY: Stage = [{ name: TABS_ROUTE, title: '', component: Company }, ...presentedRoutes];

/** The device's state alone decides how far into the app the user is. */
export function stageOf({ user, view }: DeviceState): Stage {
  if (!user) return SIGN_IN;
  if (!user.name) return NAME;
  if (!view) return PICKER;
  if (view.isRemoved) return REMOVED;
  return view.isLoaded ? COMPANY : FIRST_SYNC;
}
