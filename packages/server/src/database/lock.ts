import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import { codeOf, explained } from '../errors';
import { prepareFolder, type Storage } from './open';

export const LOCK_SUFFIX = '-lock';

/**
 * Keeps a second `serve` or `restore` out of the embedded database's folder, and returns the unlock.
 * The lock is an open transaction on an empty file, which the system ends with the process.
 */
export function lockFolder({ databaseFile, databaseUrl }: Storage): () => void {
  if (!databaseFile || databaseUrl) return () => {};
  prepareFolder(databaseFile);
  const folder = dirname(databaseFile);
  let lock: Sqlite.Database | undefined;
  try {
    lock = new Sqlite(databaseFile + LOCK_SUFFIX, { timeout: 0 });
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock?.close();
    throw codeOf(error) === 'SQLITE_BUSY'
      ? new Error(`The data folder ${folder} is in use by a server or a restore. Stop that first.`)
      : explained(`Cannot lock the data folder ${folder}`, error);
  }
  return () => void lock.close();
}
