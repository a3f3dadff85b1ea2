import { route } from '@/navigation';

import { ActivityScreen, ItemActivityScreen } from './ActivityScreen';
import type { EntryAddress } from './entries';
import { FilterPicker } from './FilterPicker';
import type { ListedField } from './filters';
import { MovementScreen } from './MovementScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Activity: undefined;
    ItemActivity: { itemId: string };
    Movement: EntryAddress;
    FilterPicker: { field: ListedField; value?: string };
  }
  interface RouteAnswers {
    /** Empty for "all". */
    FilterPicker: string;
  }
}

export const activityRoutes = [
  route('Activity', ActivityScreen, { title: 'Activity' }),
  route('ItemActivity', ItemActivityScreen, { title: 'Activity', path: 'history/:itemId' }),
  route('Movement', MovementScreen, { title: 'Movement', path: 'movement/:operationId' }),
  route('FilterPicker', FilterPicker, {
    title: 'Filter',
    path: 'filter-activity/:field',
    over: 'activity',
    presentation: 'modal',
  }),
];
