import { existsSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { sql } from 'kysely';

import { type Database, type Db, readConsistently, type RowBatch } from '../database/database';
import { migrate } from '../database/migrate';
import { openDatabase, type Storage } from '../database/open';
import { codeOf, explained } from '../errors';
import { newTag } from '../writing/commit';
import { BACKUP_KEYS, writeBackup } from './backup';
import { checkBackup, readBackup } from './format';

export interface Restored {
  /** When the backup was made. */
  createdAt: string;
  /** Where the replaced data was kept, if there was any. */
  safetyCopy?: string;
}

function isDamage(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf((error as Error).cause));
}

/** A backup of what is about to be replaced. A damaged database is moved aside as it is. */
async function keepExistingData(storage: Storage, folder: string): Promise<string | undefined> {
  const name = join(folder, `before-restore-${new Date().toISOString().replace(/[:.]/g, '-')}`);
  try {
    const { db } = await openDatabase(storage);
    return await readConsistently(db, async tx => {
      if (!(await tx.selectFrom('users').select('id').limit(1).executeTakeFirst()))
        return undefined;
      await writeBackup(tx, `${name}.backup`);
      return `${name}.backup`;
    }).finally(() => db.destroy());
  } catch (error) {
    if (!isDamage(error)) throw error;
    for (const end of ['', '-wal', '-shm']) {
      const file = `${storage.databaseFile}${end}`;
      if (existsSync(file)) renameSync(file, `${name}.damaged${end}`);
    }
    return `${name}.damaged`;
  }
}

/** No device has seen these tags, so every cursor is answered with a reset. */
async function beginNewHistory(tx: Db): Promise<void> {
  for (const { id, stamp } of await tx.selectFrom('companies').select(['id', 'stamp']).execute()) {
    const tag = newTag();
    await tx.updateTable('companies').set({ tag }).where('id', '=', id).execute();
    await tx.insertInto('commits').values({ companyId: id, stamp, tag }).execute();
  }
}

function replaceEverything(database: Database, file: string): Promise<void> {
  return database.db.transaction().execute(async tx => {
    for (const table of Object.keys(BACKUP_KEYS))
      await sql`drop table ${sql.id(table)}`.execute(tx);
    for await (const part of readBackup(file)) {
      if ('format' in part) await migrate(tx, database.engine, part.schemaVersion);
      else await database.saveRows(tx, [part as RowBatch]);
    }
    await migrate(tx, database.engine);
    await beginNewHistory(tx);
  });
}

/** Replaces all data with the backup's, or changes nothing. Every session ends. */
export async function restore(file: string, storage: Storage): Promise<Restored> {
  const { createdAt } = await checkBackup(file);
  const safetyCopy = await keepExistingData(storage, dirname(storage.databaseFile ?? file));
  const database = await openDatabase(storage);
  await replaceEverything(database, file)
    .catch(error => {
      throw explained('The restore failed, and nothing was changed', error);
    })
    .finally(() => database.db.destroy());
  return { createdAt, safetyCopy };
}
