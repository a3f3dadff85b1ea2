import { ACTIVITY_TYPES, type ActivityFilter, type ActivityType } from '@mbi/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Db } from '../database/database';
import type { ActivityRow } from '../database/tables';

export interface ActivitySearch extends ActivityFilter {
  companyId: string;
  before: number;
  limit: number;
}

type BranchEnd = 'branchId' | 'toBranchId';

/** The newest positions of one type at one end, which is one run of one index. */
function positionsOf(
  search: ActivitySearch,
  type: ActivityType,
  end: BranchEnd,
): RawBuilder<number> {
  const { companyId, itemId, userId, branchId, before, limit } = search;
  // An item's history is the shortest run, so the other columns are hidden from the planner.
  const narrow = (column: string, value?: string): RawBuilder<SqlBool> =>
    value
      ? sql`and ${sql.ref(column)} ${sql.raw(itemId && column !== 'itemId' ? `|| ''` : '')} = ${value}`
      : sql``;
  return sql`select position from (
    select position from activity
    where "companyId" = ${companyId} and type = ${type} and position < ${before}
      ${narrow('itemId', itemId)} ${narrow('userId', userId)} ${narrow(end, branchId)}
    order by position desc limit ${sql.lit(limit)}) as run`;
}

/**
 * Newest first. Every index ends in type and position, so a page merges at most nine short runs,
 * however long the log is and however few of its entries match.
 */
export async function searchActivity(db: Db, search: ActivitySearch): Promise<ActivityRow[]> {
  const { companyId, itemId, userId, branchId, before, limit } = search;
  const newest = db
    .selectFrom('activity')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('position', 'desc');
  if (!(itemId || userId || branchId || search.type)) {
    return newest.where('position', '<', before).limit(limit).execute();
  }
  const types = search.type ? [search.type] : ACTIVITY_TYPES;
  const runs = types.map(type => positionsOf(search, type, 'branchId'));
  if (branchId && types.includes('transfer'))
    runs.push(positionsOf(search, 'transfer', 'toBranchId'));
  const merged = sql<{
    position: number;
  }>`${sql.join(runs, sql` union `)} order by position desc limit ${limit}`;
  const positions = (await merged.execute(db)).rows.map(row => row.position);
  return positions.length > 0 ? newest.where('position', 'in', positions).execute() : [];
}
