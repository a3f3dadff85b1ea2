import { sql } from 'kysely';

import { type Database, type Db, readConsistently } from './database';
import type { Storage } from './open';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';

/** No other process can open such a database, so the server has to read it itself. */
export const isInMemory = ({ databaseFile, databaseUrl }: Storage): boolean =>
  !databaseFile && !databaseUrl;

/** For a worker: runs `read` on one state of the server's database, which it cannot change. */
export async function readStorage<T>(
  { databaseFile, databaseUrl }: Storage,
  read: (tx: Db, database: Database) => Promise<T>,
): Promise<T> {
  const database = databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(databaseFile!);
  const readOnly = databaseUrl ? sql`set transaction read only` : sql`pragma query_only = on`;
  return readConsistently(database.db, async tx => {
    await readOnly.execute(tx);
    return read(tx, database);
  }).finally(() => database.db.destroy());
}
