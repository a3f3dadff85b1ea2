import type { Books, Draft } from '@mbi/domain';

import { branchRowOf, itemRowOf, levelRowOf, zoneRowOf } from '../database/rows';
import type { Commit } from './commit';

const RECORD_KEY = ['companyId', 'id'] as const;

export async function saveRecords(commit: Commit, draft: Draft, base: Books): Promise<void> {
  const stamped = <T, Row>(
    records: Map<string, T>,
    rowOf: (record: T, stamp: number) => Row,
  ): Row[] => Array.from(records.values(), record => rowOf(record, commit.nextStamp()));

  await commit.saveRows({
    table: 'branches',
    rows: stamped(draft.branches, branchRowOf),
    replaceBy: RECORD_KEY,
  });
  await commit.saveRows({
    table: 'zones',
    rows: stamped(draft.zones, zoneRowOf),
    replaceBy: RECORD_KEY,
  });

  // Uniqueness is checked row by row, so edited items first let go of keys that others may take.
  const items = stamped(draft.items, itemRowOf);
  const edited = items.length > 1 ? items.filter(item => base.item(item.id)) : [];
  const keyless = edited.map(item => ({ ...item, skuKey: null, barcodeKey: null }));
  await commit.saveRows({ table: 'items', rows: keyless, replaceBy: RECORD_KEY });
  await commit.saveRows({ table: 'items', rows: items, replaceBy: RECORD_KEY });

  await commit.saveRows({
    table: 'stockLevels',
    rows: stamped(draft.levels, levelRowOf),
    replaceBy: ['companyId', 'itemId', 'zoneId'],
  });
}
