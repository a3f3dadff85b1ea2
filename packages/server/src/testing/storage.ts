import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import type { Engine } from '../database/database';
import { openDatabase, type Storage } from '../database/open';

const { TEST_DATABASE_URL } = process.env;

/** For `describe.each`. PostgreSQL takes part when TEST_DATABASE_URL is set. */
export const ENGINES: Engine[] = TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];
export const describeOnPostgres = TEST_DATABASE_URL ? describe : describe.skip;

const cleanUps: (() => unknown)[] = [];

/** Runs after the file's last test, the latest first. */
export function cleanUp(step: () => unknown) {
  cleanUps.push(step);
}

afterAll(async () => {
  for (const step of cleanUps.splice(0).reverse()) await step();
});

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'mbi-'));
  cleanUp(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own: a file, or a PostgreSQL schema. */
export async function newStorage(engine: Engine): Promise<Storage> {
  if (engine === 'sqlite') return { databaseFile: join(temporaryFolder(), 'inventory.sqlite') };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create schema ${schema}`);
  cleanUp(() => administer(`drop schema ${schema} cascade`));
  const url = new URL(TEST_DATABASE_URL!);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return { databaseUrl: url.href };
}

/** A connection beside the server's, to look at the tables. */
export async function openBeside(storage: Storage) {
  const { db } = await openDatabase(storage);
  cleanUp(() => db.destroy());
  return db;
}
