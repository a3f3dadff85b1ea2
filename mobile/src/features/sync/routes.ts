import { route } from '@/navigation';

import { PendingScreen } from './PendingScreen';
import { RetryMovementSheet, RetryRecordEditor } from './RetryScreens';

declare module '@/navigation/routes' {
  interface RouteParams {
    Pending: undefined;
    RetryMovement: { operationId: string };
    RetryRecord: { operationId: string };
  }
}

export const syncRoutes = [
  route('Pending', PendingScreen, { title: 'Pending changes', path: 'pending' }),
  route('RetryMovement', RetryMovementSheet, {
    title: 'Retry',
    path: 'retry-movement/:operationId',
    over: 'settings/pending',
    presentation: 'sheet',
  }),
  route('RetryRecord', RetryRecordEditor, {
    title: 'Retry',
    path: 'retry-record/:operationId',
    over: 'settings/pending',
    presentation: 'modal',
  }),
];
