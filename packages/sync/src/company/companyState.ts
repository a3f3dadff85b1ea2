import type {
  ActivityEntry,
  Branch,
  Company,
  PackedItem,
  PackedLevel,
  PackedSnapshot,
  Role,
  Zone,
} from '@mbi/domain';

import type { StoredShape } from '../storage/durableStore';
import { shardOfId, type Shards } from '../storage/shards';
import { type Habits, NO_HABITS } from './habits';
import type { PendingOp } from './queue';
import type { Tally } from './tally';

export type ItemRow = readonly [item: PackedItem, levels: readonly PackedLevel[]];

// Both counts are part of the stored format. Android reads at most 2 MB an entry, and older
// versions write at most 999 entries at once; at 500,000 items a shard is about 250 KB.
export const itemShardOf = (itemId: string): number => shardOfId(itemId, 512);
export const zoneShardOf = (zoneId: string): number => shardOfId(zoneId, 32);

/** What the server has confirmed, as of `cursor`. */
export interface Confirmed {
  cursor: string | null;
  company: Company | null;
  role: Role | null;
  people: Readonly<Record<string, string>>;
  branches: readonly Branch[];
  zones: Shards<Zone>;
  items: Shards<ItemRow>;
  activity: Shards<ActivityEntry>;
}

/** Everything that one user's device stores about one company. */
export interface CompanyState extends Confirmed {
  /** The pages of an unfinished pull, one a shard. */
  staged: Shards<PackedSnapshot>;
  queue: Shards<PendingOp>;
  tally: Tally | null;
  habits: Habits;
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
  activity: {},
};

export const COMPANY_SHAPE: StoredShape<CompanyState> = {
  initial: {
    ...NOTHING_CONFIRMED,
    staged: {},
    queue: {},
    tally: null,
    habits: NO_HABITS,
    isRemoved: false,
    wasRestored: false,
  },
  shardedFields: ['zones', 'items', 'activity', 'staged', 'queue'],
  patchedFields: ['items'],
};
