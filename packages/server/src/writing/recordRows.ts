import type { Books, Draft } from '@mbi/domain';

import type { RowBatch } from '../database/database';
import { branchRowOf, itemRowOf, levelRowOf, zoneRowOf } from '../database/rows';
import type { Commit } from './commit';

const RECORD_KEY = ['companyId', 'id'] as const;
const LEVEL_KEY = ['companyId', 'itemId', 'zoneId'] as const;

/** The rows to save for the records that the draft changed. */
export function recordRowsOf(commit: Commit, draft: Draft, base: Books): RowBatch[] {
  const stamped = <T, Row>(
    records: Map<string, T>,
    rowOf: (record: T, stamp: number) => Row,
  ): Row[] => Array.from(records.values(), record => rowOf(record, commit.nextStamp()));

  const branches = stamped(draft.branches, branchRowOf);
  const zones = stamped(draft.zones, zoneRowOf);
  const items = stamped(draft.items, itemRowOf);
  // Uniqueness is checked row by row, so edited items first let go of keys that others may take.
  const edited = items.length > 1 ? items.filter(item => base.item(item.id)) : [];
  const keyless = edited.map(item => ({ ...item, skuKey: null, barcodeKeys: null }));
  return [
    { table: 'branches', rows: branches, replaceBy: RECORD_KEY },
    { table: 'zones', rows: zones, replaceBy: RECORD_KEY },
    { table: 'items', rows: keyless, replaceBy: RECORD_KEY },
    { table: 'items', rows: items, replaceBy: RECORD_KEY },
    { table: 'stockLevels', rows: stamped(draft.levels, levelRowOf), replaceBy: LEVEL_KEY },
  ];
}
