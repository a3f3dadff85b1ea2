import { existsSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { sql } from 'kysely';

import { type Database, readConsistently, type RowBatch } from '../database/database';
import { lockFolder } from '../database/lock';
import { migrate } from '../database/migrate';
import { openDatabase, type Storage } from '../database/open';
import { codeOf, explained } from '../errors';
import { BACKUP_KEYS, writeBackup } from './backup';
import { type CarriedOver, carryOver, readAccess } from './carryOver';
import { checkBackup, readBackup } from './format';

export interface Restored extends CarriedOver {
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

function replaceEverything(
  database: Database,
  file: string,
  times: { backedUpAt: string; nowMs: number },
): Promise<CarriedOver> {
  return database.db.transaction().execute(async tx => {
    const replaced = await readAccess(tx);
    for (const table of Object.keys(BACKUP_KEYS))
      await sql`drop table ${sql.id(table)}`.execute(tx);
    for await (const part of readBackup(file)) {
      if ('format' in part) await migrate(tx, database.engine, part.schemaVersion);
      else {
        // The migration has made up an id, which gives way to the backup's.
        if (part.table === 'databaseId') await tx.deleteFrom('databaseId').execute();
        await database.saveRows(tx, [part as RowBatch]);
      }
    }
    await migrate(tx, database.engine);
    return carryOver(database, tx, replaced, times);
  });
}

/** Replaces the data with the backup's, or changes nothing. Every session ends. */
export async function restore(file: string, storage: Storage, now = Date.now): Promise<Restored> {
  const { createdAt } = await checkBackup(file);
  const unlock = lockFolder(storage);
  try {
    const safetyCopy = await keepExistingData(storage, dirname(storage.databaseFile ?? file));
    const database = await openDatabase(storage);
    const carried = await replaceEverything(database, file, { backedUpAt: createdAt, nowMs: now() })
      .catch(error => {
        throw explained('The restore failed, and nothing was changed', error);
      })
      .finally(() => database.db.destroy());
    return { createdAt, safetyCopy, ...carried };
  } finally {
    unlock();
  }
}

/** What the person who ran the restore has to know and to do. */
export function describeRestore(restored: Restored): string {
  const { createdAt, safetyCopy, membersKept, lostImports } = restored;
  const lines = [
    `Restored the backup of ${createdAt}. Everyone must sign in again.`,
    'Each device then sends the changes that it made since the backup.',
    membersKept
      ? 'Users, companies and members were kept as they were before the restore.'
      : 'Members and roles are those of the backup. Check Members in each company: ' +
        'anyone who was removed since then has access again.',
    ...lostImports.map(
      ({ company, filename, kind, at }) =>
        `Lost an import in ${company}: ${filename ? JSON.stringify(filename) : 'a file with no name'}. ` +
        `Import it again as ${kind}, with the time ${at}.`,
    ),
    safetyCopy && `The data that it replaced is in ${safetyCopy}`,
  ];
  return lines.filter(Boolean).join('\n');
}
