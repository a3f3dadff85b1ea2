import { collapseTallies } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';
import type { ComponentType } from 'react';

import type { IconName } from '@/components';
import { ActivityScreen } from '@/features/activity/ActivityScreen';
import { addressOf, isMovement } from '@/features/activity/entries';
import { OpenedEntry } from '@/features/activity/OpenedEntry';
import { BranchScreen } from '@/features/branches/BranchScreen';
import { HomeScreen } from '@/features/branches/HomeScreen';
import { ItemDetail } from '@/features/items/ItemScreen';
import { ItemsScreen } from '@/features/items/ItemsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { PendingScreen } from '@/features/sync/PendingScreen';
import { ScanTab } from '@/features/tally/ScanTab';
import type { ScreenProps, StackParams, TabName } from '@/navigation/routes';

type DefaultDetail = {
  [Name in keyof StackParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Null if there is nothing to show. */
    paramsOf(view: CompanyView): StackParams[Name] | null;
  };
}[keyof StackParams];

export interface Tab {
  name: TabName;
  icon: IconName;
  /** The first screen. */
  component: ComponentType;
  /** What a wide window shows beside it at first. With none, the tab has a single pane. */
  defaultDetail?: DefaultDetail;
}

export const TABS: readonly Tab[] = [
  {
    name: 'Branches',
    icon: 'warehouse',
    component: HomeScreen,
    defaultDetail: {
      name: 'Branch',
      component: BranchScreen,
      paramsOf(view) {
        const branch = view.branches().find(({ archived }) => !archived);
        return branch ? { branchId: branch.id } : null;
      },
    },
  },
  {
    name: 'Items',
    icon: 'package-variant-closed',
    component: ItemsScreen,
    defaultDetail: {
      name: 'Item',
      component: ItemDetail,
      paramsOf(view) {
        const branchId = view.itemsBranchId;
        const [itemId] = branchId
          ? view.byBranch.itemIdsIn(branchId, '', 'active')
          : view.searchItemIds('', 'active', 1);
        return itemId ? { itemId, branchId } : null;
      },
    },
  },
  { name: 'Scan', icon: 'barcode-scan', component: ScanTab },
  {
    name: 'Activity',
    icon: 'history',
    component: ActivityScreen,
    defaultDetail: {
      name: 'Movement',
      component: OpenedEntry,
      paramsOf(view) {
        const latest = collapseTallies(view.activity()).find(isMovement);
        return latest ? addressOf(latest) : null;
      },
    },
  },
  {
    name: 'Settings',
    icon: 'cog-outline',
    component: SettingsScreen,
    defaultDetail: { name: 'Pending', component: PendingScreen, paramsOf: () => undefined },
  },
];
