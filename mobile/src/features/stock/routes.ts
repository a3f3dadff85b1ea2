import type { AdjustReason } from '@mbi/domain';

import { route } from '@/navigation';

import { AdjustSheet } from './AdjustSheet';
import { TransferSheet } from './TransferSheet';

declare module '@/navigation/routes' {
  interface RouteParams {
    Adjust: { itemId: string; zoneId?: string; reason?: AdjustReason };
    Transfer: { itemId: string; zoneId?: string };
  }
}

export const stockRoutes = [
  route('Adjust', AdjustSheet, {
    title: 'Adjust',
    path: 'adjust/:itemId',
    over: 'items/item/:itemId',
    presentation: 'sheet',
  }),
  route('Transfer', TransferSheet, {
    title: 'Transfer',
    path: 'transfer/:itemId',
    over: 'items/item/:itemId',
    presentation: 'sheet',
  }),
];
