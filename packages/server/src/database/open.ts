import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { explained } from '../errors';
import type { Database } from './database';
import { migrate } from './migrate';
import { connectPostgres, type PoolUse } from './postgres';
import { connectSqlite } from './sqlite';

/** Where the data lives. With neither, it is in memory. */
export interface Storage {
  /** The embedded database. */
  databaseFile?: string;
  /** PostgreSQL. */
  databaseUrl?: string;
}

export function prepareFolder(file: string): void {
  try {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    accessSync(dirname(file), constants.W_OK);
    if (existsSync(file)) accessSync(file, constants.W_OK);
  } catch (error) {
    throw explained(`Cannot write to the data folder ${dirname(file)}`, error);
  }
}

export async function openDatabase(
  { databaseFile, databaseUrl }: Storage,
  { prepareSchema = migrate, ...use }: PoolUse & { prepareSchema?: typeof migrate } = {},
): Promise<Database> {
  if (databaseFile && !databaseUrl) prepareFolder(databaseFile);
  let database: Database | undefined;
  try {
    database = databaseUrl
      ? connectPostgres(databaseUrl, use)
      : connectSqlite(databaseFile ?? ':memory:');
    const { db, engine } = database;
    await db.transaction().execute(tx => prepareSchema(tx, engine));
    return database;
  } catch (error) {
    await database?.db.destroy();
    throw explained(`Cannot open ${databaseUrl ? 'the PostgreSQL database' : databaseFile}`, error);
  }
}
