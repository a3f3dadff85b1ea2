import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'kysely';

import { type Db, readConsistently } from '../database/database';
import { LOCK_SUFFIX } from '../database/lock';
import { requireCurrentSchema, SCHEMA_VERSION } from '../database/migrate';
import { openDatabase, type Storage } from '../database/open';
import type { ColumnOf, TableName } from '../database/tables';
import { explained } from '../errors';
import { type BackupLine, FORMAT } from './format';

const CHUNK_ROWS = 2000;

/** Each table's primary key, or null if it is left out: sessions and cursors end with a restore. */
export const BACKUP_KEYS: { [Table in TableName]: ColumnOf<Table>[] | null } = {
  schemaVersion: null,
  tokens: null,
  challenges: null,
  rateLimits: null,
  commits: null,
  restores: null,
  databaseId: ['id'],
  itemBarcodes: null,
  itemMinimums: null,
  users: ['id'],
  companies: ['id'],
  memberships: ['companyId', 'email'],
  branches: ['companyId', 'id'],
  zones: ['companyId', 'id'],
  items: ['companyId', 'id'],
  stockLevels: ['companyId', 'itemId', 'zoneId'],
  movements: ['companyId', 'position', 'line'],
  activity: ['companyId', 'position'],
  outcomes: ['companyId', 'operationId', 'userId'],
  imports: ['companyId', 'id'],
};

type Row = Record<string, unknown>;

async function readChunk(
  tx: Db,
  table: string,
  key: readonly string[],
  last?: Row,
): Promise<Row[]> {
  const columns = sql.join(key.map(column => sql.id(column)));
  const rest = last
    ? sql`where (${columns}) > (${sql.join(key.map(column => last[column]))})`
    : sql``;
  const chunk = sql<Row>`select * from ${sql.id(table)} ${rest} order by ${columns} limit ${CHUNK_ROWS}`;
  return (await chunk.execute(tx)).rows;
}

async function* linesOf(tx: Db): AsyncGenerator<string> {
  const line = (value: BackupLine): string => `${JSON.stringify(value)}\n`;
  yield line({
    format: FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt: new Date().toISOString(),
  });
  let totalRows = 0;
  for (const [table, key] of Object.entries(BACKUP_KEYS)) {
    if (!key) continue;
    let rows = await readChunk(tx, table, key);
    for (; rows.length > 0; rows = await readChunk(tx, table, key, rows.at(-1))) {
      totalRows += rows.length;
      yield line({ table, rows });
    }
  }
  yield line({ totalRows });
}

/** The file appears whole or not at all, and an earlier one of that name stays until then. */
export async function writeBackup(tx: Db, file: string): Promise<void> {
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    await pipeline(
      linesOf(tx),
      createGzip({ level: 3 }),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true }).catch(() => {});
    throw explained(`Cannot back up to ${file}`, error);
  }
}

/** Writes one consistent state of everything but sessions. Servers may keep running. */
export async function backup(file: string, storage: Storage): Promise<void> {
  const { databaseFile = '', databaseUrl } = storage;
  if (!databaseUrl && !existsSync(databaseFile)) {
    throw new Error(`There is no database at ${databaseFile}. Name its folder with --data.`);
  }
  if (
    !databaseUrl &&
    ['', '-wal', '-shm', LOCK_SUFFIX].some(end => resolve(file) === resolve(databaseFile + end))
  ) {
    throw new Error(`${file} is the database itself. Choose another name for the backup.`);
  }
  const { db } = await openDatabase(storage, { prepareSchema: requireCurrentSchema });
  await readConsistently(db, tx => writeBackup(tx, file)).finally(() => db.destroy());
}
