import { answers, requests } from '@mbi/domain';

import { companyParams as params, requireMember } from '../access';
import type { Database } from '../database/database';
import type { App } from '../http/app';
import { entryOf } from './rows';
import { searchActivity } from './search';
import { readTallyTotals } from './tallies';
import { readUndone } from './undone';

const DEFAULT_PAGE = 50;

export async function activityRoutes(
  app: App,
  { database }: { database: Database },
): Promise<void> {
  const { db } = database;
  const schema = {
    summary: 'Read the activity log, newest first',
    params,
    querystring: requests.activityQuery,
    response: { 200: answers.activity },
  };
  app.get('/companies/:id/activity', { schema }, async ({ caller, params: { id }, query }) => {
    const { role } = await requireMember(db, caller, id);
    const { limit = DEFAULT_PAGE, before = Number.MAX_SAFE_INTEGER, ...filter } = query;
    const rows = await searchActivity(db, {
      ...filter,
      companyId: id,
      before: Number(before),
      limit: limit + 1,
    });
    const entries = rows.slice(0, limit).map(row => entryOf(row, role));
    return {
      entries,
      next: rows.length > limit ? String(entries.at(-1)?.position) : null,
      undone: await readUndone(database, id, entries),
      tallies: await readTallyTotals(db, id, entries),
    };
  });
}
