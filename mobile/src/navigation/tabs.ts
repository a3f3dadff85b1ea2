import type { IconName } from '@/components';

export interface Tab {
  /** Its first screen's route, and its label. */
  home: string;
  icon: IconName;
  /** The camera takes the whole width, and is what a tap on its tab always shows. */
  camera?: boolean;
}

export const TABS: readonly Tab[] = [
  { home: 'Branches', icon: 'warehouse' },
  { home: 'Items', icon: 'package-variant-closed' },
  { home: 'Scan', icon: 'barcode-scan', camera: true },
  { home: 'Activity', icon: 'history' },
  { home: 'Settings', icon: 'cog-outline' },
];

export const TABS_ROUTE = 'Tabs';
export const tabRouteOf = (home: string): string => `${home}Tab`;
export const isTabHome = (name: string): boolean => TABS.some(tab => tab.home === name);
