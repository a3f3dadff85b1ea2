import type { Permission } from '@mbi/domain';
import { type ReportName, REPORTS } from '@mbi/domain/src/reports';
import {
  mdiAlertOutline,
  mdiChartBar,
  mdiCogOutline,
  mdiCubeOutline,
  mdiFileUploadOutline,
  mdiFunctionVariant,
  mdiQrcode,
  mdiScaleBalance,
  mdiSwapHorizontal,
  mdiTrayAlert,
  mdiTruckOutline,
} from '@mdi/js';
import type { ComponentType } from 'react';

import { ImportPage } from './import/ImportPage';
import { LabelsPage } from './labels/LabelsPage';
import {
  BalancesPage,
  MovementsPage,
  RejectionsPage,
  StockPage,
  TransfersPage,
} from './reports/ledgerPages';
import { CalculationsPage, LowStockPage } from './reports/planningPages';
import { SuggestionsPage } from './reports/SuggestionsPage';
import { SettingsPage } from './settings/SettingsPage';

interface PageEntry {
  path: string;
  title: string;
  icon: string;
  permission?: Permission;
  Component: ComponentType;
}

function report(name: ReportName, icon: string, Component: ComponentType): PageEntry {
  const { title, permission } = REPORTS[name];
  return { path: name, title, permission, icon, Component };
}

/** The sidebar and the routes. */
export const PAGE_GROUPS: Record<string, PageEntry[]> = {
  Reports: [
    report('stock', mdiCubeOutline, StockPage),
    report('movements', mdiChartBar, MovementsPage),
    report('balances', mdiScaleBalance, BalancesPage),
    report('transfers', mdiSwapHorizontal, TransfersPage),
    report('rejections', mdiAlertOutline, RejectionsPage),
  ],
  Planning: [
    report('low-stock', mdiTrayAlert, LowStockPage),
    report('calculations', mdiFunctionVariant, CalculationsPage),
    report('suggestions', mdiTruckOutline, SuggestionsPage),
  ],
  Company: [
    {
      path: 'import',
      title: 'Import',
      icon: mdiFileUploadOutline,
      permission: 'importFiles',
      Component: ImportPage,
    },
    { path: 'labels', title: 'Labels', icon: mdiQrcode, Component: LabelsPage },
    {
      path: 'settings',
      title: 'Settings',
      icon: mdiCogOutline,
      permission: 'editCompany',
      Component: SettingsPage,
    },
  ],
};
