import { type RawBuilder, sql } from 'kysely';

import type { Engine } from '../database';
import { DIALECTS } from './initial';

/** Part of the stored format, as is the statement below. */
const BLOCK_STAMPS = 4096;
const BLOCK = sql.lit(BLOCK_STAMPS);

/**
 * Lists the entries that meet `condition` under every filter that they match, a row for each filter
 * and block. It must be given whole blocks.
 */
const indexBlocks = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  insert into "activityIndex" ("companyId", type, "userId", "branchId", block, positions)
  with alike as (
    select "companyId", type, "userId", "branchId", "toBranchId",
      position / ${BLOCK} as block, string_agg(cast(position as text), ',') as positions
    from activity where ${condition} group by 1, 2, 3, 4, 5, 6),
  choices (pick) as (values (0), (1), (2)),
  filters as (
    select "companyId", block, positions,
      case of_type.pick when 0 then '' else type end as type,
      case of_user.pick when 0 then '' else "userId" end as "userId",
      case of_end.pick when 0 then '' when 1 then "branchId"
        else nullif("toBranchId", "branchId") end as "branchId"
    from alike, choices of_type, choices of_user, choices of_end
    where of_type.pick < 2 and of_user.pick < 2)
  select "companyId", type, "userId", "branchId", block, string_agg(positions, ',')
  from filters where "branchId" is not null group by 1, 2, 3, 4, 5`;

const REPLACED = ['type', 'user', 'branchId', 'branchId_user', 'toBranchId', 'toBranchId_user'];

export function activityIndex(engine: Engine): (string | RawBuilder<unknown>)[] {
  const { key, int, heap } = DIALECTS[engine];
  return [
    ...REPLACED.map(name => `drop index activity_by_${name}`),
    `create table "activityIndex" (
      "companyId" ${key} not null, type ${key} not null, "userId" ${key} not null,
      "branchId" ${key} not null, block ${int} not null, positions text not null,
      primary key ("companyId", type, "userId", "branchId", block)) ${heap}`,
    indexBlocks(sql`position < (
      select stamp - stamp % ${BLOCK} from companies where id = activity."companyId")`),
  ];
}
