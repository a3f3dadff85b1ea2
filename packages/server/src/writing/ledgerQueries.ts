import { type LevelKey, type Movement } from '@mbi/domain';
import { type RawBuilder, sql } from 'kysely';

import { movementOf } from '../database/rows';
import type { MovementRow } from '../database/tables';
import type { CompanyReader } from './reader';

/** A stretch of one level's ledger, in epoch milliseconds. */
export interface Stretch extends LevelKey {
  fromMs: number;
  toMs: number;
}

// These are written as in the indexes movements_by_level and counts_by_level, which they use.
export const RULE_TIME = sql<number>`coalesce("redatedAt", "madeAt")`;
const IS_COUNT = sql`counted is not null and "redatedAt" is null`;

const IS_FLOW = sql`(counted is null and corrects is null or "redatedAt" is not null)`;
const IS_STANDING_COUNT = sql<boolean>`${IS_COUNT} and not exists (
  select 1 from movements undo
  where undo."companyId" = movements."companyId" and undo.undoes = movements."operationId"
  limit 1 offset 0)`;

/** How far back in a level's ledger a late change or an undo can move the item's own shelf. */
const REVIEWED_LINES = sql.lit(200);
const POSITIONS = sql`string_agg(cast(position as text), ',')`;

export function inOrderOfArrival(rows: readonly MovementRow[]): Movement[] {
  const distinct = new Map(rows.map(row => [`${row.position}.${row.line}`, row]));
  return [...distinct.values()]
    .sort((a, b) => a.position - b.position || a.line - b.line)
    .map(movementOf);
}

/** The lines of the entries in these lists of positions. */
async function linesAt(reader: CompanyReader, lists: (string | null)[]): Promise<Movement[]> {
  const positions = lists.flatMap(list => list?.split(',') ?? []).map(text => [Number(text)]);
  return inOrderOfArrival(await reader.findRows('movements', ['position'], positions));
}

/** One value for each stretch, in one query. `valueOf` may name "fromMs" and "toMs". */
async function readEach<Value>(
  { database, tx, companyId }: CompanyReader,
  stretches: readonly (LevelKey & Partial<Stretch>)[],
  valueOf: (ofLevel: RawBuilder<unknown>) => RawBuilder<unknown>,
): Promise<Value[]> {
  if (stretches.length === 0) return [];
  const json = JSON.stringify(
    stretches.map((each, place) => [place, each.itemId, each.zoneId, each.fromMs, each.toMs]),
  );
  const list = sql.raw(database.engine === 'sqlite' ? 'json_each' : 'json_array_elements');
  // The company is hidden from PostgreSQL's planner, for the reason given in `findRows`.
  const ofLevel = sql`"companyId" = (select cast(${companyId} as text))
    and "itemId" = item and "zoneId" = zone`;
  const { rows } = await sql<{ found: Value }>`
    with stretches as materialized (
      select cast(value ->> 0 as bigint) as place, value ->> 1 as item, value ->> 2 as zone,
        cast(value ->> 3 as bigint) as "fromMs", cast(value ->> 4 as bigint) as "toMs"
      from ${list}(${json}))
    select (${valueOf(ofLevel)}) as found from stretches order by place`.execute(tx);
  return rows.map(row => row.found);
}

/** The standing counts within each stretch, with the last before it and the first after it. */
export async function findCounts(
  reader: CompanyReader,
  stretches: readonly Stretch[],
): Promise<Movement[]> {
  const lists = await readEach<string | null>(reader, stretches, ofLevel => {
    const counts = sql`from movements where ${ofLevel} and ${IS_STANDING_COUNT}`;
    const before = sql`select "madeAt" ${counts} and "madeAt" < "fromMs" order by 1 desc limit 1`;
    const after = sql`select "madeAt" ${counts} and "madeAt" > "toMs" order by 1 limit 1`;
    return sql`select ${POSITIONS} ${counts}
      and "madeAt" between coalesce((${before}), "fromMs") and coalesce((${after}), "toMs")`;
  });
  return linesAt(reader, lists);
}

/** The standing counts, or else the flows, that were under way during each stretch. */
export async function findLinesDuring(
  reader: CompanyReader,
  stretches: readonly Stretch[],
  kind: 'counts' | 'flows',
): Promise<Movement[]> {
  const [isOfKind, time] =
    kind === 'counts' ? [IS_STANDING_COUNT, sql`"madeAt"`] : [IS_FLOW, RULE_TIME];
  const positionsOf = (ofLevel: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`select ${POSITIONS} from movements where ${ofLevel} and ${isOfKind}
      and ${time} >= "fromMs" and ${time} - coalesce("durationMs", 0) <= "toMs"`;
  return linesAt(reader, await readEach(reader, stretches, positionsOf));
}

/** The net flow of each stretch, leaving out its first moment. */
export function sumFlows(reader: CompanyReader, stretches: readonly Stretch[]): Promise<number[]> {
  return readEach(
    reader,
    stretches,
    ofLevel => sql`select coalesce(sum(delta), 0) from movements
      where ${ofLevel} and ${RULE_TIME} > "fromMs" and ${RULE_TIME} <= "toMs" and ${IS_FLOW}`,
  );
}

const latestOf = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
  select position, reason, delta from movements where ${condition}
  order by ${RULE_TIME} desc, position desc limit ${REVIEWED_LINES}) latest`;

/** With the other end of each transfer among them. */
export async function findLatestLines(
  reader: CompanyReader,
  levels: readonly LevelKey[],
): Promise<Movement[]> {
  const positionsOf = (ofLevel: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`select ${POSITIONS} from ${latestOf(ofLevel)}`;
  return linesAt(reader, await readEach(reader, levels, positionsOf));
}

/** Whether the latest lines of each line's level hold a transfer out that was made after it. */
export async function hasTransferOut(
  reader: CompanyReader,
  lines: readonly Movement[],
): Promise<boolean[]> {
  const counts = await readEach<number>(
    reader,
    lines.map(({ itemId, zoneId, madeAt }) => ({ itemId, zoneId, fromMs: Date.parse(madeAt) })),
    ofLevel => sql`select count(*) from ${latestOf(sql`${ofLevel} and ${RULE_TIME} >= "fromMs"`)}
      where reason = 'transfer' and delta < 0`,
  );
  return counts.map(count => count > 0);
}

/** The zone's latest standing counts by tally. */
export async function findTallyCounts(
  { tx, companyId }: CompanyReader,
  zoneId: string,
  limit: number,
): Promise<Movement[]> {
  const { rows } = await sql<MovementRow>`
    select * from movements
    where "companyId" = ${companyId} and "zoneId" = ${zoneId} and "tallyId" is not null
      and ${IS_STANDING_COUNT}
    order by "madeAt" desc, position desc limit ${limit}`.execute(tx);
  return inOrderOfArrival(rows);
}
