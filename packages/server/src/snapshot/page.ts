import { type Snapshot, toIso } from '@mbi/domain';

import { entryOf } from '../activity/rows';
import type { Caller } from '../auth/sessions';
import { requireMember } from '../companies/access';
import type { Context } from '../context';
import { type Db, readConsistently } from '../database/database';
import { branchOf, companyOf, zoneOf } from '../database/rows';
import { type Progress, readCursor, writeCursor } from './cursor';
import type { Format } from './formats';
import {
  changedBranches,
  changedZones,
  countRecords,
  everyMemberEver,
  firstBeyondPage,
  latestActivity,
  newOutcomes,
  type Span,
} from './queries';

export const PAGE_RECORDS = 4000;

interface PageRequest {
  caller: Caller;
  companyId: string;
  since?: string;
}

/** Where the pull stands after this page, or undefined when all the rest fits on it. */
async function progressAfterPage(
  tx: Db,
  rest: Span,
  progress: Progress,
  pageRecords: number,
): Promise<Progress | undefined> {
  if (rest.upTo - rest.after <= pageRecords) return undefined;
  const [beyond] = await firstBeyondPage(tx, { ...rest, pageRecords });
  if (!beyond) return undefined;
  const before = progress.remaining || ((await countRecords(tx, rest))[0]?.count ?? 0);
  return { ...progress, after: beyond.stamp - 1, remaining: Math.max(1, before - pageRecords) };
}

/**
 * Pages follow the stamps. A record that changes during a pull gets a later stamp and comes again,
 * and the last page reaches the latest commit, so the pages together are that commit's state.
 */
export function readPage<Records>(
  { database, db, now, pageRecords }: Context,
  { caller, companyId, since }: PageRequest,
  format: Format<Records>,
): Promise<Omit<Snapshot, 'items' | 'stockLevels'> & Records> {
  return readConsistently(db, async tx => {
    const company = await requireMember(tx, caller, companyId);
    const resumed = since ? await readCursor(tx, company, since) : undefined;
    const progress = resumed ?? { after: 0, origin: 0, outcomesAfter: company.stamp, remaining: 0 };
    const { after, origin } = progress;
    const outcomesAfter = Math.max(after, progress.outcomesAfter);
    const rest = { companyId, userId: caller.id, after, outcomesAfter, upTo: company.stamp };
    const next = await progressAfterPage(tx, rest, progress, pageRecords);
    const span = { ...rest, upTo: next?.after ?? rest.upTo };
    const activity = next ? [] : await latestActivity(tx, { companyId, origin });
    return {
      cursor: writeCursor(company, next),
      more: Boolean(next),
      remaining: next?.remaining ?? 0,
      reset: Boolean(since) && !resumed,
      serverTime: toIso(now()),
      role: company.role,
      company: companyOf(company),
      people: company.peopleStamp > origin ? await everyMemberEver(tx, { companyId }) : [],
      outcomes: (await newOutcomes(tx, span)).map(row => JSON.parse(row.outcome)),
      activity: activity.reverse().map(row => entryOf(row, company.role)),
      branches: (await changedBranches(tx, span)).map(branchOf),
      zones: (await changedZones(tx, span)).map(zoneOf),
      ...(await format(tx, span, database)),
    };
  });
}
