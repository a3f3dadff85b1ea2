import { type RawBuilder, sql } from 'kysely';

import type { Db, Engine } from './database';
import { activityFilters } from './migrations/activityFilters';
import { activityIndex } from './migrations/activityIndex';
import { durations } from './migrations/durations';
import { imports } from './migrations/imports';
import { initial } from './migrations/initial';
import { itemCodes } from './migrations/itemCodes';
import { reportChunks } from './migrations/reportChunks';
import { reportsInSql } from './migrations/reportsInSql';
import { restores } from './migrations/restores';
import { shelves } from './migrations/shelves';
import { stockRule } from './migrations/stockRule';

/** A statement, or a function for what SQL cannot work out. */
export type MigrationStep = string | RawBuilder<unknown> | ((tx: Db) => Promise<void>);
type Migration = (engine: Engine) => MigrationStep[];

/** Each gives its statements for an engine. Add to the end, and never edit a released one. */
const MIGRATIONS: readonly Migration[] = [
  initial,
  reportChunks,
  activityIndex,
  imports,
  restores,
  stockRule,
  itemCodes,
  activityFilters,
  shelves,
  reportsInSql,
  durations,
];
export const SCHEMA_VERSION = MIGRATIONS.length;

const SCHEMA_LOCK = 0x6d6269;

async function storedVersion(tx: Db, engine: Engine): Promise<number> {
  if (engine === 'postgres') await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(tx);
  await sql`create table if not exists "schemaVersion" (version integer not null)`.execute(tx);
  const stored = await tx.selectFrom('schemaVersion').select('version').executeTakeFirst();
  const version = stored?.version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new Error('The database was written by a newer release. Upgrade this server to open it.');
  }
  return version;
}

/** For a command that may run beside a server, whose schema it must not change. */
export async function requireCurrentSchema(tx: Db, engine: Engine): Promise<void> {
  const version = await storedVersion(tx, engine);
  if (version === 0) throw new Error('No server has run on it yet.');
  if (version < SCHEMA_VERSION) {
    throw new Error(
      'An earlier release wrote it. Back it up with that release, or upgrade it by starting this server.',
    );
  }
}

/**
 * Brings the schema up to `target` inside the caller's transaction, so that a crash leaves none of
 * it half made. Kysely's own migrator uses no transaction on SQLite.
 */
export async function migrate(tx: Db, engine: Engine, target = SCHEMA_VERSION): Promise<void> {
  const version = await storedVersion(tx, engine);
  if (version >= target) return;
  for (const statement of MIGRATIONS.slice(version, target).flatMap(step => step(engine))) {
    if (typeof statement === 'function') await statement(tx);
    else await (typeof statement === 'string' ? sql.raw(statement) : statement).execute(tx);
  }
  await tx.deleteFrom('schemaVersion').execute();
  await tx.insertInto('schemaVersion').values({ version: target }).execute();
}
