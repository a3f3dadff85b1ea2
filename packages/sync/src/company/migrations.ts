import type { PackedItem, PackedLevel } from '@mbi/domain';

import type { StoredShape } from '../storage/durableStore';
import { allOf, type Shards } from '../storage/shards';
import { type FormerTally, migrateTally } from '../tally/formerTally';
import { NO_TALLIES, withTallies } from '../tally/storedTallies';
import { hasContents } from '../tally/tally';
import type { Banner } from './banners';
import { type CompanyState, NOTHING_CONFIRMED } from './companyState';
import { ItemMerger } from './itemMerger';
import { NO_RECENTS, type Recents } from './recents';

type Stored = Record<string, unknown>;
type FormerRow = [item: PackedItem, levels: PackedLevel[]];

const FORMER_RESTORE_BANNER: Banner = {
  kind: 'restore',
  title: 'The server was restored from a backup',
  message: 'Changes that it confirmed after the backup are gone. Your unsent changes were kept.',
};

/** Formats 1 and 2 differ only in their rows, from which all that follows from an item is rebuilt. */
function migrate(
  { habits = NO_RECENTS, isRemoved, wasRestored, tally, ...stored }: Stored,
  rows: FormerRow[],
): Partial<CompanyState> {
  const merger = new ItemMerger(NOTHING_CONFIRMED);
  for (const [item, levels] of rows) merger.addItem(item, levels);
  const tallies = (tally ? [migrateTally(tally as FormerTally)] : []).filter(hasContents);
  return {
    ...stored,
    ...merger.result((stored.zones ?? {}) as CompanyState['zones']),
    hasOldRecords: true,
    recents: habits as Recents,
    membership: isRemoved ? 'removed' : 'active',
    banners: wasRestored ? [FORMER_RESTORE_BANNER] : [],
    ...withTallies(NO_TALLIES, tallies, tallies[0]?.id),
  };
}

const rowsOf = <Row>({ items = {} }: Stored): Row[] => allOf(items as Shards<Row>);

/** The packed item up to the first tab, and each level after a record separator. */
function parseFormatTwoRow(row: string): FormerRow {
  const levels = row.split('\x1e').slice(1);
  return JSON.parse(`[${row.slice(0, row.indexOf('\t'))},[${levels.join()}]]`);
}

export const FORMER_FORMATS: StoredShape<CompanyState>['formerFormats'] = {
  1: {
    shardedFields: ['zones', 'items', 'activity', 'staged', 'queue'],
    patchedFields: ['items'],
    migrate: stored => migrate(stored, rowsOf<FormerRow>(stored)),
  },
  2: {
    shardedFields: ['zones', 'items', 'names', 'zoneUnits', 'activity', 'staged', 'queue'],
    lineFields: ['items', 'names'],
    patchedFields: ['items'],
    migrate: stored => migrate(stored, rowsOf<string>(stored).map(parseFormatTwoRow)),
  },
};
