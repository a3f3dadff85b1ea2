import { changedRows, type RecordTable } from '../database/changedRows';
import type { Db } from '../database/database';
import { branchOf, itemOf, levelOf, zoneOf } from '../database/rows';
import type { Tables } from '../database/tables';
import type { Catalogue } from './planning/catalogue';

/** Adds the company's records that were written after `stamp`. */
export async function loadChanges(
  db: Db,
  catalogue: Catalogue,
  { id, stamp }: { id: string; stamp: number },
): Promise<void> {
  const pagesOf = <Table extends RecordTable>(table: Table): AsyncGenerator<Tables[Table][]> =>
    changedRows(db, { table, companyId: id, afterStamp: stamp });
  for await (const rows of pagesOf('branches')) catalogue.absorb({ branches: rows.map(branchOf) });
  for await (const rows of pagesOf('zones')) catalogue.absorb({ zones: rows.map(zoneOf) });
  for await (const rows of pagesOf('items')) catalogue.absorb({ items: rows.map(itemOf) });
  for await (const rows of pagesOf('stockLevels')) catalogue.absorb({ levels: rows.map(levelOf) });
}
