import type { StoredShape } from '../storage/durableStore';
import { NO_TALLIES } from '../tally/storedTallies';
import { type CompanyState, NOTHING_CONFIRMED } from './companyState';
import { FORMER_FORMATS } from './migrations';
import { NO_RECENTS } from './recents';

export const COMPANY_SHAPE: StoredShape<CompanyState> = {
  initial: {
    ...NOTHING_CONFIRMED,
    staged: {},
    queue: {},
    history: {},
    doubts: {},
    notices: {},
    banners: [],
    ...NO_TALLIES,
    tallyNames: {},
    recents: NO_RECENTS,
    membership: 'active',
    databaseId: null,
    serverClock: null,
    hasOldRecords: false,
  },
  shardedFields: [
    'zones',
    'items',
    'names',
    'zoneUnits',
    'activity',
    'staged',
    'queue',
    'history',
    'doubts',
    'notices',
    'tallyLines',
  ],
  lineFields: ['items', 'names', 'history'],
  patchedFields: ['items'],
  formerFormats: FORMER_FORMATS,
};
