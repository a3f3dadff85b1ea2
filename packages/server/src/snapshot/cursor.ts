import type { Db } from '../database/database';
import { prepared } from '../database/prepared';
import type { CompanyRow } from '../database/tables';

/** How far a pull has come, in stamps. */
export interface Progress {
  /** The pull has everything up to here. */
  after: number;
  /** Where the pull began; 0 for a full one. */
  origin: number;
  /** Outcomes up to here are left out. */
  outcomesAfter: number;
  /** About how many records are left, or 0 before they have been counted. */
  remaining: number;
}

// STAMP.TAG names the latest commit when the page was read. Between pages, the progress follows.
const CURSOR = /^(\d{1,15})\.([0-9a-f]{12})(?:\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.(\d{1,15}))?$/;

const findCommit = prepared((db, { companyId, stamp }: { companyId: string; stamp: number }) =>
  db
    .selectFrom('commits')
    .select('tag')
    .where('companyId', '=', companyId)
    .where('stamp', '=', stamp),
);

export function writeCursor({ stamp, tag }: CompanyRow, progress?: Progress): string {
  const paging = progress
    ? [progress.after, progress.origin, progress.outcomesAfter, progress.remaining]
    : [];
  return [stamp, tag, ...paging].join('.');
}

/** Undefined unless the cursor names a commit of this company's history. */
export async function readCursor(
  db: Db,
  company: CompanyRow,
  cursor: string,
): Promise<Progress | undefined> {
  const [, stampText, tag, ...paging] = CURSOR.exec(cursor) ?? [];
  if (!tag) return undefined;
  const stamp = Number(stampText);
  const [commit] =
    stamp === company.stamp ? [company] : await findCommit(db, { companyId: company.id, stamp });
  if (commit?.tag !== tag) return undefined;
  const [after = stamp, origin = stamp, outcomesAfter = stamp, remaining = 0] = paging
    .filter(Boolean)
    .map(Number);
  return after <= stamp ? { after, origin, outcomesAfter, remaining } : undefined;
}
