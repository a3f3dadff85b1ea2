import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Db } from '../database/database';
import { branchOf, itemOf, levelOf, zoneOf } from '../database/rows';
import type { Tables } from '../database/tables';
import type { Catalogue } from './planning/catalogue';

const PAGE_ROWS = 1000;

type RecordTable = 'branches' | 'zones' | 'items' | 'stockLevels';

/** Adds the company's records that were written after `stamp`, a page at a time. */
export async function loadChanges(
  db: Db,
  catalogue: Catalogue,
  { id, stamp }: { id: string; stamp: number },
): Promise<void> {
  async function* pagesOf<Table extends RecordTable>(
    table: Table,
  ): AsyncGenerator<Tables[Table][]> {
    for (let after = stamp; ; await setImmediate()) {
      const { rows } = await sql<Tables[Table]>`
        select * from ${sql.table(table)} where "companyId" = ${id} and stamp > ${after}
        order by stamp limit ${PAGE_ROWS}`.execute(db);
      yield rows;
      const last = rows[PAGE_ROWS - 1];
      if (!last) return;
      after = last.stamp;
    }
  }
  for await (const rows of pagesOf('branches')) catalogue.absorb({ branches: rows.map(branchOf) });
  for await (const rows of pagesOf('zones')) catalogue.absorb({ zones: rows.map(zoneOf) });
  for await (const rows of pagesOf('items')) catalogue.absorb({ items: rows.map(itemOf) });
  for await (const rows of pagesOf('stockLevels')) catalogue.absorb({ levels: rows.map(levelOf) });
}
