import { type SyncCheck, toIso } from '@mbi/domain';

import { isId } from '../access';
import type { Context } from '../context';
import { type Db, readConsistently } from '../database/database';
import type { Caller } from '../sessions/sessions';
import { readCursor } from './cursor';

type Verdict = Pick<SyncCheck, 'membership' | 'reset'>;

const UNKNOWN: Verdict = { membership: 'unknown', reset: false };

/** Whoever never was a member gets the same answer whether or not the company exists. */
async function verdictOf(
  tx: Db,
  { email }: Caller,
  companyId: string,
  since?: string,
): Promise<Verdict> {
  if (!isId(companyId)) return UNKNOWN;
  const company = await tx
    .selectFrom('companies')
    .innerJoin('memberships', 'memberships.companyId', 'companies.id')
    .selectAll('companies')
    .select('status')
    .where('companies.id', '=', companyId)
    .where('email', '=', email)
    .where('userId', 'is not', null)
    .executeTakeFirst();
  if (!company) return UNKNOWN;
  return {
    membership: company.status === 'active' && company.deletedAt === null ? 'active' : 'removed',
    reset: since ? !(await readCursor(tx, company, since)) : false,
  };
}

export function checkSync(
  { db, clock }: Context,
  caller: Caller,
  companyId: string,
  since?: string,
): Promise<SyncCheck> {
  return readConsistently(db, async tx => ({
    ...(await verdictOf(tx, caller, companyId, since)),
    databaseId: (await tx.selectFrom('databaseId').select('id').executeTakeFirstOrThrow()).id,
    serverTime: toIso(clock.now()),
    clock: clock.report,
  }));
}
