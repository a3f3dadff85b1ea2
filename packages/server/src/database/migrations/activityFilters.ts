import type { Engine } from '../database';
import { DIALECTS } from './initial';

export function activityFilters(engine: Engine): string[] {
  const { key } = DIALECTS[engine];
  return [
    `drop table "activityIndex"`,
    `create index activity_by_type on activity ("companyId", type, position)`,
    `create index activity_by_user on activity ("companyId", "userId", type, position)`,
    ...['branchId', 'toBranchId'].map(
      end => `create index "activity_by_${end}"
        on activity ("companyId", "${end}", type, position, "userId") where "${end}" is not null`,
    ),
    `alter table movements add column "tallyId" ${key}`,
    `create index movements_by_tally on movements ("companyId", "tallyId", position)
      where "tallyId" is not null`,
  ];
}
