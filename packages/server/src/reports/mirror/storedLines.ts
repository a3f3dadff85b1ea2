import type { Movement } from '@mbi/domain';
import { sql } from 'kysely';

import type { Db } from '../../database/database';

/** `undoneMs` is, for an undo, when the movement that it reverses was made. */
export type StoredLine = [
  levelId: string,
  userId: string,
  reason: Movement['reason'],
  delta: number,
  madeMs: number,
  undoneMs?: number,
];

/**
 * The ledger's lines with `after < position <= upTo`. They come as one JSON text, since the drivers
 * take several times longer to hand over rows. Ids and reasons have nothing to escape.
 */
export async function readLines(
  db: Db,
  companyId: string,
  after: number,
  upTo: number,
): Promise<StoredLine[]> {
  // The + keeps SQLite from searching by position, when the operation's id is the better index.
  const { rows } = await sql<{ json: string | null }>`
    select string_agg(fields, ',') as json from (
      select concat('["', "itemId", "zoneId", '","', "userId", '","', reason, '",', delta, ',', "madeAt",
        case when undoes is not null then ',' || (
          select min(original."madeAt") from movements original
          where original."companyId" = ${companyId} and original."operationId" = movements.undoes
            and +original.position < movements.position and original.corrects is null
        ) end, ']') as fields
      from movements
      where "companyId" = ${companyId} and position > ${after} and position <= ${upTo}
      order by position, line
    ) lines`.execute(db);
  return JSON.parse(`[${rows[0]?.json ?? ''}]`);
}
