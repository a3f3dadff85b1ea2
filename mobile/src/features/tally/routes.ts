import { route } from '@/navigation';

import { TallyLineSheet } from './TallyLineSheet';
import { TallyReviewScreen } from './TallyReviewScreen';
import { TallyScreen } from './TallyScreen';
import { UnknownCodeSheet } from './UnknownCodeSheet';

declare module '@/navigation/routes' {
  interface RouteParams {
    Tally: { zoneId: string };
    TallyReview: undefined;
    TallyLine: { itemId: string };
    UnknownCode: { barcode: string };
  }
}

export const tallyRoutes = [
  route('Tally', TallyScreen, {
    title: 'Tally',
    path: 'tally/:zoneId',
    over: 'branches/zone/:zoneId',
    presentation: 'fullScreen',
    dark: true,
  }),
  route('TallyReview', TallyReviewScreen, {
    title: 'Review',
    path: 'tally-review',
    presentation: 'fullScreen',
  }),
  route('TallyLine', TallyLineSheet, {
    title: 'Tally line',
    path: 'tally-line/:itemId',
    over: 'tally-review',
    presentation: 'sheet',
  }),
  route('UnknownCode', UnknownCodeSheet, {
    title: 'Unknown code',
    path: 'unknown-code/:barcode',
    over: 'tally-review',
    presentation: 'sheet',
  }),
];
