import { route } from '@/navigation';

import { SettingsScreen } from './SettingsScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Settings: undefined;
  }
}

export const settingsRoutes = [route('Settings', SettingsScreen, { title: 'Settings' })];
