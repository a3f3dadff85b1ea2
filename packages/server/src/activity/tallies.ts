import { type ActivityEntry, tallyIdsOf, type TallyTotals } from '@mbi/domain';
import { sql } from 'kysely';

import type { Db } from '../database/database';

/** A line of the operation itself, and not a correction that it caused. */
export const IS_OWN_LINE = sql<boolean>`(corrects is null or undoes is not null)`;

/** Of the tallies that these entries belong to or undo a line of, wherever their other lines are. */
export async function readTallyTotals(
  db: Db,
  companyId: string,
  entries: readonly ActivityEntry[],
): Promise<TallyTotals[]> {
  const ids = tallyIdsOf(entries);
  if (ids.length === 0) return [];
  const { rows } = await sql<TallyTotals>`
    select "tallyId" as id, count(*) as lines, sum(coalesce(counted, abs(delta))) as units,
      sum(case when reason = 'transfer' then 0 else delta end) as delta,
      count((select 1 from movements undo
        where undo."companyId" = movements."companyId" and undo.undoes = movements."operationId"
        limit 1)) as "undoneLines"
    from movements
    where "companyId" = ${companyId} and "tallyId" in (${sql.join(ids)})
      and line = 0 and ${IS_OWN_LINE}
    group by "tallyId"`.execute(db);
  return rows;
}
