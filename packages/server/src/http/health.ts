import { sql } from 'kysely';
import * as z from 'zod';

import type { Db } from '../database/database';
import { withDeadline } from '../deadline';
import { ApiError } from '../errors';
import type { App } from './app';

const DEADLINE_MS = 5_000;

export function serveHealth(app: App, db: Db): void {
  const schema = {
    summary: 'Check that the server and its database are up',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { schema }, async ({ log }) => {
    await withDeadline(sql`select 1`.execute(db), DEADLINE_MS).catch((error: Error) => {
      log.error(`The database failed its check: ${error.message}`);
      throw new ApiError(503, 'database_unavailable', 'The server cannot reach its database.');
    });
    return { status: 'ok' as const };
  });
}
