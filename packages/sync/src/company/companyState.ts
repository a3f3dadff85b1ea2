import type { ActivityEntry, Branch, Company, PackedSnapshot, Role, Zone } from '@mbi/domain';

import { shardOfId, type Shards } from '../storage/shards';
import type { ItemRow } from './itemRow';
import type { NameList } from './nameList';
import type { PendingOp } from './queue';
import type { Recents } from './recents';
import type { Tally } from './tally';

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
}

/** Everything that one user's device stores about one company. */
export interface CompanyState extends Confirmed {
  /** The pages of an unfinished pull, one a shard. */
  staged: Shards<PackedSnapshot>;
  queue: Shards<PendingOp>;
  tally: Tally | null;
  recents: Recents;
  isRemoved: boolean;
  /** Set until the user has seen that the server was restored from a backup. */
  wasRestored: boolean;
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
};
