import type { PackedItem, PackedLevel } from '@mbi/domain';

import type { StoredShape } from '../storage/durableStore';
import { allOf, type Shards } from '../storage/shards';
import { type CompanyState, NOTHING_CONFIRMED } from './companyState';
import { NO_HABITS } from './habits';
import { ItemMerger } from './itemMerger';

/** Format 1 held its rows as JSON, and neither the names nor the zones' units. */
function fromFormatOne(stored: Record<string, unknown>): Partial<CompanyState> {
  const merger = new ItemMerger(NOTHING_CONFIRMED);
  const rows = (stored.items ?? {}) as Shards<[PackedItem, PackedLevel[]]>;
  for (const [item, levels] of allOf(rows)) merger.addItem(item, levels);
  return { ...stored, ...merger.result() };
}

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
  shardedFields: ['zones', 'items', 'names', 'zoneUnits', 'activity', 'staged', 'queue'],
  lineFields: ['items', 'names'],
  patchedFields: ['items'],
  formerFormats: {
    1: {
      shardedFields: ['zones', 'items', 'activity', 'staged', 'queue'],
      patchedFields: ['items'],
      migrate: fromFormatOne,
    },
  },
};
