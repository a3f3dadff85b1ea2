import { sql } from 'kysely';

import { giveWay } from '../slices';
import type { Db } from './database';
import type { ColumnOf, Tables } from './tables';

const PAGE_ROWS = 1000;

export type RecordTable = 'branches' | 'zones' | 'items' | 'stockLevels';

interface Changes<Table extends RecordTable> {
  table: Table;
  companyId: string;
  afterStamp: number;
  /** All, unless named. The stamp must be among them. */
  columns?: ColumnOf<Table>[];
}

/** A page at a time. A row that changes meanwhile comes again, so none is missed. */
export async function* changedRows<Table extends RecordTable>(
  db: Db,
  { table, companyId, afterStamp, columns }: Changes<Table>,
): AsyncGenerator<Tables[Table][]> {
  const selection = columns ? sql.join(columns.map(column => sql.ref(column))) : sql`*`;
  for (let after: number | undefined = afterStamp; after !== undefined; await giveWay()) {
    const { rows }: { rows: Tables[Table][] } = await sql<Tables[Table]>`
      select ${selection} from ${sql.table(table)}
      where "companyId" = ${companyId} and stamp > ${after}
      order by stamp limit ${sql.lit(PAGE_ROWS)}`.execute(db);
    yield rows;
    after = rows[PAGE_ROWS - 1]?.stamp;
  }
}
