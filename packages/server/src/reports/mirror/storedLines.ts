import { type Movement, stockLevelIdOf } from '@mbi/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/database';

export type StoredLine = [
  itemId: string,
  zoneId: string,
  userId: string,
  reason: Movement['reason'],
  delta: number,
  madeMs: number,
  undoes?: string,
];

/**
 * The ledger's lines with `after < position <= upTo`. They come as one JSON text, since the drivers
 * take several times longer to hand over rows. Ids and reasons have nothing to escape.
 */
export async function readLines(
  { db }: Database,
  companyId: string,
  after: number,
  upTo: number,
): Promise<StoredLine[]> {
  const { rows } = await sql<{ json: string | null }>`
    select string_agg(fields, ',') as json from (
      select concat('["', "itemId", '","', "zoneId", '","', "userId", '","', reason, '",', delta, ',',
        "madeAt", ',"' || undoes || '"', ']') as fields
      from movements
      where "companyId" = ${companyId} and position > ${after} and position <= ${upTo}
      order by position, line
    ) lines`.execute(db);
  return JSON.parse(`[${rows[0]?.json ?? ''}]`);
}

/** When the movements that these lines undo were made, by operation id followed by level id. */
export async function readUndoneTimes(
  database: Database,
  companyId: string,
  lines: readonly StoredLine[],
): Promise<Map<string, number>> {
  const outcomes = await database.findRows(database.db, {
    table: 'outcomes',
    companyId,
    by: ['operationId'],
    keys: lines.filter(line => line[6]).map(line => [line[6]!]),
  });
  // An operation's own entry comes after the corrections that it caused.
  const originals = await database.findRows(database.db, {
    table: 'movements',
    companyId,
    by: ['position'],
    keys: outcomes.flatMap(({ lastPosition }) => (lastPosition === null ? [] : [[lastPosition]])),
  });
  return new Map(
    originals.map(row => [row.operationId + stockLevelIdOf(row.itemId, row.zoneId), row.madeAt]),
  );
}
