import { ACTIVITY_TYPES, type ActivityFilter, type ActivityType } from '@mbi/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Db } from '../database/database';
import type { ActivityRow } from '../database/tables';
import { blockOf, findOpenBlock, startOfBlock } from './blocks';

export interface ActivitySearch extends ActivityFilter {
  companyId: string;
  before: number;
  limit: number;
}

function matching(search: ActivitySearch, type = search.type): RawBuilder<SqlBool> {
  const { companyId, itemId, userId, branchId, before } = search;
  return sql`"companyId" = ${companyId} and position < ${before}
    ${type ? sql`and type = ${type}` : sql``}
    ${itemId ? sql`and "itemId" = ${itemId}` : sql``}
    ${userId ? sql`and "userId" = ${userId}` : sql``}
    ${branchId ? sql`and ${branchId} in ("branchId", "toBranchId")` : sql``}`;
}

async function positionsOf(db: Db, query: RawBuilder<{ position: number }>): Promise<number[]> {
  return (await query.execute(db)).rows.map(row => row.position);
}

/** Merges one short run of the item's index for each type. */
function positionsOfItem(db: Db, search: ActivitySearch): Promise<number[]> {
  const newest = sql`order by position desc limit ${sql.lit(search.limit)}`;
  const runOf = (type: ActivityType): RawBuilder<unknown> => sql`select position from (
    select position from activity where ${matching(search, type)} ${newest}) as run`;
  const runs = (search.type ? [search.type] : ACTIVITY_TYPES).map(runOf);
  return positionsOf(db, sql`${sql.join(runs, sql` union all `)} ${newest}`);
}

/** Reads the block that is still open, then the index's rows, in ever larger steps. */
async function positionsInBlocks(db: Db, search: ActivitySearch): Promise<number[]> {
  const { companyId, type = '', userId = '', branchId = '', before, limit } = search;
  const openBlock = await findOpenBlock(db, companyId);
  const positions = await positionsOf(
    db,
    sql`select position from activity
      where ${matching(search)} and position >= ${startOfBlock(openBlock)}
      order by position desc limit ${sql.lit(limit)}`,
  );
  let beforeBlock = Math.min(openBlock, blockOf(before) + 1);
  for (let step = 2; positions.length < limit && beforeBlock > 0; step *= 4) {
    const rows = await db
      .selectFrom('activityIndex')
      .select(['block', 'positions'])
      .where(row => row.and({ companyId, type, userId, branchId }))
      .where('block', '<', beforeBlock)
      .orderBy('block', 'desc')
      .limit(step)
      .execute();
    const listed = rows.flatMap(row => row.positions.split(',').map(Number));
    const earlier = listed.filter(position => position < before).sort((a, b) => b - a);
    positions.push(...earlier.slice(0, limit - positions.length));
    beforeBlock = rows[step - 1]?.block ?? 0;
  }
  return positions;
}

/** Newest first. A page costs the same however long the log is, and however little of it matches. */
export async function searchActivity(db: Db, search: ActivitySearch): Promise<ActivityRow[]> {
  const { companyId, itemId, userId, branchId, type, before, limit } = search;
  const newest = db
    .selectFrom('activity')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('position', 'desc');
  if (!(itemId || userId || branchId || type)) {
    return newest.where('position', '<', before).limit(limit).execute();
  }
  const positions = await (itemId ? positionsOfItem : positionsInBlocks)(db, search);
  return positions.length > 0 ? newest.where('position', 'in', positions).execute() : [];
}
