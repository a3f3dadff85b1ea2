import { RECENT_ACTIVITY_ENTRIES } from '@mbi/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  type Simplify,
  sql,
  type SqlBool,
} from 'kysely';

import type { Db } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

/** The rows of a company with `after < stamp <= upTo`. */
export interface Span {
  companyId: string;
  userId: string;
  after: number;
  /** Like `after`, for the user's outcomes. */
  outcomesAfter: number;
  upTo: number;
}

function within({ companyId, upTo }: Span, after: number): Expression<SqlBool> {
  const row = expressionBuilder<Tables, 'commits'>();
  return row.and([
    row('companyId', '=', companyId),
    row('stamp', '>', after),
    row('stamp', '<=', upTo),
  ]);
}

const RECORD_TABLES = ['branches', 'zones', 'items', 'stockLevels'] as const;
type RecordTable = (typeof RECORD_TABLES)[number];
type Stamps = SelectQueryBuilder<Tables, 'outcomes', { stamp: number }>;

function changed<Table extends RecordTable>(
  table: Table,
): (db: Db, span: Span) => Promise<Simplify<Tables[Table]>[]> {
  return prepared((db, span: Span) =>
    db
      .selectFrom<RecordTable>(table)
      .selectAll()
      .where(within(span, span.after))
      .orderBy('stamp')
      .$castTo<Tables[Table]>(),
  );
}

export const changedBranches = changed('branches');
export const changedZones = changed('zones');
export const changedItems = changed('items');
export const changedLevels = changed('stockLevels');

const ownOutcomes = (db: Db, span: Span): SelectQueryBuilder<Tables, 'outcomes', object> =>
  db
    .selectFrom('outcomes')
    .where('userId', '=', span.userId)
    .where(within(span, span.outcomesAfter));

export const newOutcomes = prepared((db, span: Span) =>
  ownOutcomes(db, span).select('outcome').orderBy('stamp'),
);

/** `shape` is applied to each table's stamps before they are put together. */
function stampsIn(db: Db, span: Span, shape = (stamps: Stamps): Stamps => stamps): Stamps {
  const ofTable = (table: RecordTable): Stamps =>
    db.selectFrom(table).select('stamp').where(within(span, span.after)) as unknown as Stamps;
  return RECORD_TABLES.reduce(
    (stamps, table) => stamps.unionAll(shape(ofTable(table))),
    shape(ownOutcomes(db, span).select('stamp')),
  );
}

function firstBeyond(
  isEachTableCut: boolean,
): (db: Db, span: Span & { pageRecords: number }) => Promise<{ stamp: number }[]> {
  return prepared((db, span: Span & { pageRecords: number }) => {
    const limit = sql<number>`cast(${span.pageRecords} as integer) + 1`;
    const earliest = (stamps: Stamps): Stamps =>
      db.selectFrom(stamps.orderBy('stamp').limit(limit).as('run')).select('stamp') as Stamps;
    const stamps = stampsIn(db, span, isEachTableCut ? earliest : undefined);
    return stamps.orderBy('stamp').limit(1).offset(span.pageRecords);
  });
}

/**
 * The stamp of the first record that does not fit on the page. It reads indexes only. SQLite merges
 * them as it goes. Without a limit on each table, PostgreSQL sorts all that is left, for every page.
 */
export const firstBeyondPage = { sqlite: firstBeyond(false), postgres: firstBeyond(true) };

export const countRecords = prepared((db, span: Span) =>
  db
    .selectFrom(stampsIn(db, span).as('stamps'))
    .select(row => row.fn.countAll<number>().as('count')),
);

export const latestActivity = prepared(
  (db, { companyId, origin }: { companyId: string; origin: number }) =>
    db
      .selectFrom('activity')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('position', '>', origin)
      .orderBy('position', 'desc')
      .limit(sql.lit(RECENT_ACTIVITY_ENTRIES)),
);

export const everyMemberEver = prepared((db, { companyId }: { companyId: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'users.name'])
    .where('companyId', '=', companyId),
);
