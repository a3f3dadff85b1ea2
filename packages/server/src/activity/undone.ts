import { type ActivityEntry, type ActivityPage, toIso } from '@mbi/domain';

import type { Database } from '../database/database';

/** Which of these entries' operations have been undone, wherever in the log that is. */
export async function readUndone(
  database: Database,
  companyId: string,
  entries: readonly ActivityEntry[],
): Promise<ActivityPage['undone']> {
  const { db } = database;
  const lines = await database.findRows(db, {
    table: 'movements',
    companyId,
    by: ['undoes'],
    keys: entries.map(entry => [entry.entityId]),
  });
  const undoneAt = new Map(lines.map(line => [line.position, line.undoes!]));
  // An undo's lines are dated at their original. Only its entry says when it was made.
  const undos = await database.findRows(db, {
    table: 'activity',
    companyId,
    by: ['position'],
    keys: [...undoneAt.keys()].map(position => [position]),
  });
  return undos.map(({ position, userId, at }) => ({
    operationId: undoneAt.get(position)!,
    userId,
    at: toIso(at),
  }));
}
