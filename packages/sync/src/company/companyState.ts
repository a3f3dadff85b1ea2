import type {
  ActivityEntry,
  Branch,
  Company,
  PackedSnapshot,
  Role,
  SyncCheck,
  TallyTotals,
  Zone,
} from '@mbi/domain';

import { shardOfId, type Shards } from '../storage/shards';
import type { StoredTallies } from '../tally/storedTallies';
import type { ServerClockRecord } from '../time/serverJumps';
import type { Banner } from './banners';
import type { Doubt } from './doubts';
import type { History } from './history';
import type { ItemRow } from './itemRow';
import type { NameList } from './nameList';
import type { Notice } from './notices';
import type { PendingOp } from './queue';
import type { Recents } from './recents';
import type { TallyNames } from './unsentLines';

// Both counts are part of the stored format. Android reads at most 2 MB an entry, and older
// versions write at most 999 entries at once; at 500,000 items a shard is about 250 KB.
export const ITEM_SHARDS = 512;
export const itemShardOf = (itemId: string): number => shardOfId(itemId, ITEM_SHARDS);
export const zoneShardOf = (zoneId: string): number => shardOfId(zoneId, 32);

type ZoneUnits = readonly [zoneId: string, units: number];

export const positionOfZone = (totals: readonly ZoneUnits[], zoneId: string): number =>
  totals.findIndex(total => total[0] === zoneId);

/** The items, and what follows from them but would take a start too long to work out. */
export interface ItemRecords {
  items: Shards<ItemRow>;
  names: NameList;
  zoneUnits: Shards<ZoneUnits>;
}

/** What the server has confirmed, as of `cursor`. */
export interface Confirmed extends ItemRecords {
  cursor: string | null;
  company: Company | null;
  role: Role | null;
  people: Readonly<Record<string, string>>;
  branches: readonly Branch[];
  zones: Shards<Zone>;
  activity: Shards<ActivityEntry>;
  /** Of the tallies that `activity` names. */
  tallyTotals: readonly TallyTotals[];
}

/** What the server last said of this user in this company. Only a removal erases anything. */
export type Membership = SyncCheck['membership'] | 'otherDatabase';

/** Everything that one user's device stores about one company. */
export interface CompanyState extends Confirmed, StoredTallies {
  /** The pages of an unfinished pull, one a shard. */
  staged: Shards<PackedSnapshot>;
  queue: Shards<PendingOp>;
  history: History;
  doubts: Shards<Doubt>;
  notices: Shards<Notice>;
  banners: readonly Banner[];
  /** Kept at a removal, so that tallies can still be listed. */
  tallyNames: TallyNames;
  recents: Recents;
  membership: Membership;
  /** The database that the records came from. Null until the first check. */
  databaseId: string | null;
  serverClock: ServerClockRecord | null;
  /** An earlier release stored them without today's fields, so all are to be pulled again. */
  hasOldRecords: boolean;
}

export const NOTHING_CONFIRMED: Confirmed = {
  cursor: null,
  company: null,
  role: null,
  people: {},
  branches: [],
  zones: {},
  items: {},
  names: {},
  zoneUnits: {},
  activity: {},
  tallyTotals: [],
};

/** Gives `state` itself when nothing changes, so that nothing is written. */
export function unlessUnchanged(state: CompanyState, changes: Partial<CompanyState>): CompanyState {
  const fields = Object.keys(changes) as (keyof CompanyState)[];
  return fields.every(field => state[field] === changes[field]) ? state : { ...state, ...changes };
}
