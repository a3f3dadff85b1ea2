import { route } from '@/navigation';

import type { EditorOutcome } from '../records/kinds';
import { ZoneEditor } from './ZoneEditor';
import { ZonePicker } from './ZonePicker';
import { ZoneScreen } from './ZoneScreen';
import type { ZoneQuestion } from './zoneSearch';

declare module '@/navigation/routes' {
  interface RouteParams {
    Zone: { zoneId: string };
    ZoneEditor: { branchId: string; zoneId?: string };
    ZonePicker: ZoneQuestion;
  }
  interface RouteAnswers {
    ZoneEditor: EditorOutcome;
    ZonePicker: string;
  }
}

export const zoneRoutes = [
  route('Zone', ZoneScreen, { title: 'Zone', path: 'zone/:zoneId' }),
  route('ZoneEditor', ZoneEditor, {
    title: 'Zone',
    path: 'edit-zone/:branchId',
    over: 'branches/branch/:branchId',
    presentation: 'modal',
  }),
  route('ZonePicker', ZonePicker, {
    title: 'Choose a zone',
    path: 'choose-zone',
    presentation: 'modal',
  }),
];
