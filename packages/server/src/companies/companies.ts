import { randomUUID } from 'node:crypto';

import {
  type Company,
  type CompanySummary,
  DEFAULT_COMPANY_SETTINGS,
  type requests,
  sortNaturally,
} from '@mbi/domain';
import type * as z from 'zod';

import { requireMember } from '../access';
import { requireAdmitted } from '../auth/admission';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { companyOf } from '../database/rows';
import { ApiError } from '../errors';
import { spend } from '../rateLimits';
import type { Caller } from '../sessions/sessions';
import { addOwner, findMembership } from './members';

/** Whoever made the invitation as it now stands, which the log knows. */
function senderOf(
  db: Db,
  companyId: string,
  membershipId: string,
): Promise<CompanySummary['invitedBy']> {
  return db
    .selectFrom('activity')
    .innerJoin('users', 'users.id', 'activity.userId')
    .select(['name', 'email'])
    .where('companyId', '=', companyId)
    .where('type', '=', 'member_changed')
    .where('entityId', '=', membershipId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function listCompanies({ db }: Context, { email }: Caller): Promise<CompanySummary[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['companies.id', 'name', 'role', 'status', 'memberships.id as membershipId'])
    .where('email', '=', email)
    .where('status', '!=', 'removed')
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .$narrowType<Pick<CompanySummary, 'status'>>()
    .execute();
  const companies: CompanySummary[] = [];
  for (const { membershipId, ...company } of rows) {
    const isInvited = company.status === 'invited';
    companies.push({
      ...company,
      invitedBy: isInvited ? await senderOf(db, company.id, membershipId) : undefined,
    });
  }
  return sortNaturally(companies, company => company.name);
}

export async function createCompany(
  context: Context,
  caller: Caller,
  { id = randomUUID(), ...settings }: z.output<typeof requests.createCompany>,
): Promise<Company> {
  const { commits, now } = context;
  // A session outlasts its member's removal.
  await requireAdmitted(context, caller.email);
  const origin = { createdBy: caller.id, createdAt: now(), deletedAt: null };
  return commits.create(
    { id, ...DEFAULT_COMPANY_SETTINGS, ...settings, ...origin },
    async commit => {
      const { company } = commit;
      if (company.stamp === 0) {
        await spend({ db: commit.tx, now }, 'companiesByUser', caller.id);
        await addOwner(commit, caller);
      }
      const membership = await findMembership(commit, 'email', caller.email);
      if (
        company.createdBy !== caller.id ||
        company.deletedAt !== null ||
        membership?.status !== 'active'
      ) {
        throw new ApiError(409, 'already_exists', 'A company with this id exists. Use a new id.');
      }
      return companyOf(company);
    },
  );
}

export function editCompany(
  { commits }: Context,
  caller: Caller,
  companyId: string,
  changes: z.output<typeof requests.editCompany>,
): Promise<Company> {
  return commits.run(companyId, async commit => {
    await requireMember(commit.tx, caller, companyId, 'editCompany');
    commit.editCompany(changes);
    return companyOf({ ...commit.company, ...changes });
  });
}

/** The rows stay, so that a resent operation still gets its first outcome. */
export async function deleteCompany(
  { commits, realtime }: Context,
  caller: Caller,
  companyId: string,
): Promise<void> {
  await commits.run(companyId, async commit => {
    await requireMember(commit.tx, caller, companyId, 'deleteCompany');
    commit.editCompany({ deletedAt: commit.nowMs });
  });
  realtime.closeRoom(companyId);
}
