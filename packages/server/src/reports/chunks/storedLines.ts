import { type Movement, stockLevelIdOf } from '@mbi/domain';
import { sql } from 'kysely';

import type { Database, Db } from '../../database/database';
import { giveWay } from '../../slices';

// A company's counter rises at least once for each line or record, so this bounds the rows too.
const STAMPS_PER_READ = 2000;

/** What a company wrote with `after < stamp <= upTo`. */
export interface StampSpan {
  companyId: string;
  after: number;
  upTo: number;
}

export interface StoredLine {
  itemId: string;
  zoneId: string;
  userId: string;
  reason: Movement['reason'];
  delta: number;
  madeMs: number;
  /** If it is an undo, when the movement that it reverses was made. */
  undoneMs: number | undefined;
}

type Fields = [
  itemId: string,
  zoneId: string,
  userId: string,
  reason: Movement['reason'],
  delta: number,
  madeMs: number,
  undoes?: string,
];

/** The span in parts that are each read in a few milliseconds. */
export function* shortSpansOf(span: StampSpan): Generator<StampSpan> {
  for (let { after } = span; after < span.upTo; after += STAMPS_PER_READ) {
    yield { ...span, after, upTo: Math.min(span.upTo, after + STAMPS_PER_READ) };
  }
}

/**
 * They come as one JSON text, since the drivers take several times longer to hand over rows. Ids
 * and reasons have nothing to escape.
 */
async function readFields(db: Db, { companyId, after, upTo }: StampSpan): Promise<Fields[]> {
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
async function readUndoneTimes(
  database: Database,
  companyId: string,
  lines: readonly Fields[],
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

/** The ledger's lines in order, some at a time. */
export async function* readLines(
  database: Database,
  whole: StampSpan,
): AsyncGenerator<StoredLine[]> {
  for (const span of shortSpansOf(whole)) {
    const lines = await readFields(database.db, span);
    const undoneTimes = await readUndoneTimes(database, span.companyId, lines);
    yield lines.map(([itemId, zoneId, userId, reason, delta, madeMs, undoes]) => {
      const undoneMs = undoes
        ? undoneTimes.get(undoes + stockLevelIdOf(itemId, zoneId))
        : undefined;
      return { itemId, zoneId, userId, reason, delta, madeMs, undoneMs };
    });
    await giveWay();
  }
}
