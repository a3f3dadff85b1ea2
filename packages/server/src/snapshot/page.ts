import {
  type ActivityEntry,
  can,
  entryAsSeenBy,
  type RestoreDetails,
  type Snapshot,
  toIso,
} from '@mbi/domain';

import { type Access, requireMember } from '../access';
import { entryOf } from '../activity/rows';
import { readTallyTotals } from '../activity/tallies';
import type { Context } from '../context';
import { type Db, readConsistently } from '../database/database';
import { branchOf, companyOf, zoneOf } from '../database/rows';
import type { CompanyRow } from '../database/tables';
import type { Caller } from '../sessions/sessions';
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

type Page<Records> = Omit<Snapshot, 'items' | 'stockLevels'> & Records;

interface PageRequest {
  caller: Caller;
  companyId: string;
  since?: string;
  records?: 'all';
}

/** Where the pull stands after this page, or undefined when all the rest fits on it. */
async function progressAfterPage(
  tx: Db,
  rest: Span,
  progress: Progress,
  { pageRecords, database }: Context,
): Promise<Progress | undefined> {
  if (rest.upTo - rest.after <= pageRecords) return undefined;
  const [beyond] = await firstBeyondPage[database.engine](tx, { ...rest, pageRecords });
  if (!beyond) return undefined;
  const before = progress.remaining || ((await countRecords(tx, rest))[0]?.count ?? 0);
  return { ...progress, after: beyond.stamp - 1, remaining: Math.max(1, before - pageRecords) };
}

async function latestRestore(tx: Db, { id, role }: Access): Promise<RestoreDetails | undefined> {
  const restores = tx.selectFrom('restores').select('details').where('companyId', '=', id);
  const row = await restores.executeTakeFirst();
  return (
    row && { ...JSON.parse(row.details), ...(!can(role, 'importFiles') && { lostImports: [] }) }
  );
}

/** What a page holds for every member alike, and the entries that each sees by their role. */
interface Changes<Records> {
  span: Span;
  activity: ActivityEntry[];
  common: Omit<Page<object>, 'serverTime' | 'role' | 'outcomes' | 'activity'> & Records;
}

/**
 * Pages follow the stamps. A record that changes during a pull gets a later stamp and comes again,
 * and the last page reaches the latest commit, so the pages together are that commit's state.
 */
export class PageReader<Records> {
  /** After a `change` event, every connected device asks for the same few changes. */
  private latest?: { key: string; changes: Changes<Records> };

  constructor(
    private readonly context: Context,
    private readonly format: Format<Records>,
  ) {}

  read(request: PageRequest): Promise<Page<Records>> {
    const { db, now, pageRecords } = this.context;
    const { caller, companyId, since, records } = request;
    return readConsistently(db, async tx => {
      const company = await requireMember(tx, caller, companyId);
      const key = `${companyId} ${writeCursor(company)} ${since} ${records}`;
      const changes =
        this.latest?.key === key
          ? this.latest.changes
          : await this.readChanges(tx, company, request);
      const { span, activity, common } = changes;
      // Where a longer pull's pages end depends on the caller's own outcomes.
      if (company.stamp - span.after <= pageRecords) this.latest = { key, changes };
      const outcomes = await newOutcomes(tx, { ...span, userId: caller.id });
      return {
        serverTime: toIso(now()),
        role: company.role,
        outcomes: outcomes.map(row => JSON.parse(row.outcome)),
        activity: activity.map(entry => entryAsSeenBy(company.role, entry)),
        restore: common.reset ? await latestRestore(tx, company) : undefined,
        ...common,
      };
    });
  }

  private async readChanges(
    tx: Db,
    company: CompanyRow,
    { caller, companyId, since, records }: PageRequest,
  ): Promise<Changes<Records>> {
    const resumed = since ? await readCursor(tx, company, since) : undefined;
    const progress = resumed ?? { after: 0, origin: 0, outcomesAfter: company.stamp, remaining: 0 };
    if (records === 'all') progress.after = 0;
    const { after, origin } = progress;
    const outcomesAfter = Math.max(after, progress.outcomesAfter);
    const rest = { companyId, userId: caller.id, after, outcomesAfter, upTo: company.stamp };
    const next = await progressAfterPage(tx, rest, progress, this.context);
    const span = { ...rest, upTo: next?.after ?? rest.upTo };
    const rows = next ? [] : (await latestActivity(tx, { companyId, origin })).reverse();
    const activity = rows.map(row => entryOf(row, 'owner'));
    return {
      span,
      activity,
      common: {
        cursor: writeCursor(company, next),
        more: Boolean(next),
        remaining: next?.remaining ?? 0,
        reset: Boolean(since) && !resumed,
        company: companyOf(company),
        people: company.peopleStamp > origin ? await everyMemberEver(tx, { companyId }) : [],
        tallies: await readTallyTotals(tx, companyId, activity),
        branches: (await changedBranches(tx, span)).map(branchOf),
        zones: (await changedZones(tx, span)).map(zoneOf),
        ...(await this.format(tx, span, this.context.database)),
      },
    };
  }
}
