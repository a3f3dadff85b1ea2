import type { Engine } from '../database';

const NOTE = {
  sqlite: `details -> 'after' ->> 'note'`,
  postgres: `cast(details as json) -> 'after' ->> 'note'`,
};

// True of every line, but only a query for a period says so. PostgreSQL would otherwise walk this
// index to find one level's latest count.
const FOR_PERIODS = { sqlite: '', postgres: 'where line >= 0' };

/** Reports read the ledger itself, by time, and search its notes. */
export function reportsInSql(engine: Engine): string[] {
  return [
    `drop table "reportChunks"`,
    `alter table movements add column note text`,
    `update movements set note = ${NOTE[engine]} from activity
    where activity."companyId" = movements."companyId" and activity.position = movements.position
      and details like '%"note":"%'`,
    `create index movements_by_time on movements ("companyId", "madeAt") ${FOR_PERIODS[engine]}`,
  ];
}
