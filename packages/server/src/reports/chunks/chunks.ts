import { sql } from 'kysely';

import type { Db } from '../../database/database';
import type { CompanyRow, ReportChunkRow } from '../../database/tables';
import { giveWay } from '../../slices';

// A chunk is what a run of a company's stamps wrote, in the form that reports load fastest. The
// ledger only grows, so a chunk never changes. They are derived, and missing ones are made again:
// a change to their form, to the order of MOVEMENT_REASONS or to how names sort needs a migration
// that deletes them.

export const CHUNK_STAMPS = 30_000;
const CHUNKS_PER_READ = 8;
const MAX_IDS = 2 ** 26;

/** An item in a zone as one number, made from their indexes. */
export const levelKeyOf = (item: number, zone: number): number => item * MAX_IDS + zone;
export const itemInKey = (key: number): number => Math.floor(key / MAX_IDS);
export const zoneInKey = (key: number): number => key % MAX_IDS;

/** A company's chunks up to a stamp. */
export interface Sealed {
  companyId: string;
  upTo: number;
}

export async function findSealed(
  db: Db,
  companyId: string,
): Promise<Sealed & { lineCount: number }> {
  const { upTo, lineCount } = await db
    .selectFrom('reportChunks')
    .select(({ fn }) => [fn.max('upTo').as('upTo'), fn.sum<number>('lineCount').as('lineCount')])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return { companyId, upTo: upTo ?? 0, lineCount: lineCount ?? 0 };
}

/** In order, with only the named parts. */
export async function* readChunks<Part extends keyof ReportChunkRow>(
  db: Db,
  { companyId, upTo }: Sealed,
  parts: readonly Part[],
): AsyncGenerator<Pick<ReportChunkRow, Part>> {
  type Chunk = Pick<ReportChunkRow, Part | 'upTo'>;
  for (let after = 0; after < upTo;) {
    const { rows } = await sql<Chunk>`
      select "upTo", ${sql.join(parts.map(part => sql.ref(part)))} from "reportChunks"
      where "companyId" = ${companyId} and "upTo" > ${after} and "upTo" <= ${upTo}
      order by "upTo" limit ${sql.lit(CHUNKS_PER_READ)}`.execute(db);
    if (rows.length === 0) throw new Error('The database was replaced while it was being read');
    for (const chunk of rows) {
      yield chunk;
      after = chunk.upTo;
      await giveWay();
    }
  }
}

/**
 * Another server process may have saved the same chunk. Nothing is saved if the commit that it was
 * read at is gone, as it is after a restore.
 */
export async function saveChunk(
  db: Db,
  chunk: ReportChunkRow,
  readAt: Pick<CompanyRow, 'stamp' | 'tag'>,
): Promise<void> {
  await sql`
    insert into "reportChunks" (${sql.join(Object.keys(chunk).map(key => sql.id(key)))})
    select ${sql.join(Object.values(chunk))} from commits
    where "companyId" = ${chunk.companyId} and stamp = ${readAt.stamp} and tag = ${readAt.tag}
    on conflict do nothing`.execute(db);
}
