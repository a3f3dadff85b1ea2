import { MIN_HISTORY_DAYS } from './formulas';

export const BELOW_ZERO_NOTICE =
  'A quantity below 0 means that a sale or other movement is dated before the delivery or count ' +
  'that covered it. Movements has each one’s time.';

export const SHORT_HISTORY_NOTICE =
  `Reorder points need ${MIN_HISTORY_DAYS} days of history, and no item has that many in this ` +
  'period. So an item counts as low only by a typed minimum.';
