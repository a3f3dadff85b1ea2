import { ACTIVITY_TYPES, type EntryFilter } from '@mbi/domain';
import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../database/database';
import type { ActivityRow } from '../database/tables';
import { IS_OWN_LINE } from './tallies';

export interface ActivitySearch extends EntryFilter {
  companyId: string;
  before: number;
  limit: number;
  collapse?: 'tallies';
}

type Condition = RawBuilder<unknown>;
const when = (isWanted: unknown, condition: Condition): Condition => (isWanted ? condition : sql``);

/** Leaves of each tally only its last line in the branch, if one is named. */
const lastOfTally = (branchId?: string): Condition => sql`not exists (
  select 1 from movements own
  where "companyId" = activity."companyId" and position = activity.position and line = 0
    and "tallyId" is not null and (not ${IS_OWN_LINE} or exists (
      select 1 from movements
      where "companyId" = own."companyId" and "tallyId" = own."tallyId" and position > own.position
        and ${IS_OWN_LINE} ${when(branchId, sql`and "branchId" = ${branchId}`)} limit 1 offset 0))
  limit 1 offset 0)`;

/** Conditions that each walk one index from its newest entry. The most telling filter leads. */
function runsOf({
  companyId,
  tallyId,
  itemId,
  branchId,
  userId,
  type,
}: ActivitySearch): Condition[] {
  if (tallyId) {
    return [
      sql`position in (
        select position from movements where "companyId" = ${companyId} and "tallyId" = ${tallyId})`,
    ];
  }
  if (!(itemId || branchId || userId || type)) return [sql`true`];
  let leads = [userId ? sql`"userId" = ${userId}` : sql`true`];
  if (branchId) leads = [sql`"branchId" = ${branchId}`, sql`"toBranchId" = ${branchId}`];
  if (itemId) leads = [sql`"itemId" = ${itemId}`];
  const types = type ? [type] : ACTIVITY_TYPES;
  return leads.flatMap(lead => types.map(each => sql`${lead} and type = ${each}`));
}

/** Newest first. */
export async function searchActivity(db: Db, search: ActivitySearch): Promise<ActivityRow[]> {
  const { companyId, tallyId, itemId, branchId, userId, type, before, limit, collapse } = search;
  // As expressions, the filters cannot draw the planner away from the index that leads.
  const is = (column: string, value?: string): Condition =>
    value ? sql`${sql.ref(column)} || '' = ${value}` : sql`true`;
  const matches = sql`"companyId" = ${companyId} and position < ${before}
    and ${is('type', type)} and ${is('itemId', itemId)} and ${is('userId', userId)}
    ${when(branchId && (itemId || tallyId), sql`and (${is('branchId', branchId)} or ${is('toBranchId', branchId)})`)}
    ${when(collapse && !itemId && !tallyId, sql`and ${lastOfTally(branchId)}`)}`;
  const newest = sql`order by position desc limit ${sql.lit(limit)}`;
  const runs = runsOf(search).map(
    run => sql`select position from (
      select position from activity where ${run} and ${matches} ${newest}) as run`,
  );
  const { rows } = await sql<ActivityRow>`
    select * from activity where "companyId" = ${companyId}
      and position in (${sql.join(runs, sql` union `)} ${newest})
    order by position desc`.execute(db);
  return rows;
}
