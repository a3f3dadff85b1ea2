import type { StoredShape } from '../storage/durableStore';
import { type CompanyState, NOTHING_CONFIRMED } from './companyState';
import { FORMER_FORMATS } from './migrations';
import { NO_RECENTS } from './recents';

export const COMPANY_SHAPE: StoredShape<CompanyState> = {
  initial: {
    ...NOTHING_CONFIRMED,
    staged: {},
    queue: {},
    tally: null,
    recents: NO_RECENTS,
    isRemoved: false,
    wasRestored: false,
  },
  shardedFields: ['zones', 'items', 'names', 'zoneUnits', 'activity', 'staged', 'queue'],
  lineFields: ['items', 'names'],
  patchedFields: ['items'],
  formerFormats: FORMER_FORMATS,
};
