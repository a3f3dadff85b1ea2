import { randomUUID } from 'node:crypto';

import { LAST_OWNER_MESSAGE, type Membership, type Role, toIso } from '@mbi/domain';

import { isId, notAMember, requireMember, requirePermission } from '../access';
import type { Db } from '../database/database';
import { optionalIso } from '../database/rows';
import type { MembershipRow } from '../database/tables';
import { ApiError } from '../errors';
import type { Caller } from '../sessions/sessions';
import type { Commit } from '../writing/commit';

// Each change here runs inside the company's lock, and reads the caller's role there.

/** Invited and active members, or the one with `memberId` in any state. */
export async function listMembers(
  db: Db,
  companyId: string,
  memberId?: string,
): Promise<Membership[]> {
  const rows = await db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select('users.name')
    .where('companyId', '=', companyId)
    .where(row =>
      memberId ? row('memberships.id', '=', memberId) : row('status', '!=', 'removed'),
    )
    .orderBy('memberships.email')
    .execute();
  return rows.map(row => ({
    ...row,
    invitedAt: toIso(row.invitedAt),
    acceptedAt: optionalIso(row.acceptedAt),
  }));
}

export function findMembership(
  { tx, company }: Commit,
  by: 'id' | 'email',
  value: string,
): Promise<MembershipRow | undefined> {
  const members = tx.selectFrom('memberships').selectAll().where('companyId', '=', company.id);
  return members.where(by, '=', value).executeTakeFirst();
}

async function answerWith({ tx, company }: Commit, memberId: string): Promise<Membership> {
  return (await listMembers(tx, company.id, memberId))[0] as Membership;
}

async function save(
  commit: Commit,
  caller: Caller,
  before: MembershipRow | undefined,
  after: MembershipRow,
): Promise<Membership> {
  const { id, companyId, role, status, userId, email } = after;
  if (before?.role === role && before.status === status) return answerWith(commit, id);
  await commit.saveRows({ table: 'memberships', rows: [after], replaceBy: ['companyId', 'email'] });
  if (before?.role === 'owner' && before.status === 'active') await requireAnOwner(commit);
  const logRows = commit.logRowsOf([
    {
      type: 'member_changed',
      companyId,
      entityId: id,
      userId: caller.id,
      at: toIso(commit.nowMs),
      itemId: null,
      branchId: null,
      toBranchId: null,
      before: before ? { role: before.role, status: before.status } : null,
      after: { role, status, userId: email === caller.email ? caller.id : userId, email },
    },
  ]);
  commit.saveAtEnd(...logRows);
  if (userId !== (before?.userId ?? null)) commit.markPeopleChanged();
  commit.announce('membership', id);
  return answerWith(commit, id);
}

async function requireAnOwner({ tx, company }: Commit): Promise<void> {
  const owner = await tx
    .selectFrom('memberships')
    .select('id')
    .where('companyId', '=', company.id)
    .where('role', '=', 'owner')
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!owner) throw new ApiError(409, 'last_owner', LAST_OWNER_MESSAGE);
}

async function requireManagerOf(
  commit: Commit,
  caller: Caller,
  roles: readonly (Role | undefined)[],
): Promise<void> {
  const { role } = await requireMember(commit.tx, caller, commit.company.id, 'manageMembers');
  if (roles.includes('owner')) requirePermission(role, 'manageOwners');
}

function invitation(
  commit: Commit,
  email: string,
  role: Role,
  former?: MembershipRow,
): MembershipRow {
  const { id = randomUUID(), userId = null } = former ?? {};
  const times = { invitedAt: commit.nowMs, acceptedAt: null };
  return { id, companyId: commit.company.id, userId, email, role, status: 'invited', ...times };
}

function accepted(commit: Commit, caller: Caller, invited: MembershipRow): MembershipRow {
  return { ...invited, userId: caller.id, status: 'active', acceptedAt: commit.nowMs };
}

export function addOwner(commit: Commit, caller: Caller): Promise<Membership> {
  return save(
    commit,
    caller,
    undefined,
    accepted(commit, caller, invitation(commit, caller.email, 'owner')),
  );
}

/** Inviting again while an invitation is open replaces it. */
export async function invite(
  commit: Commit,
  caller: Caller,
  { email, role }: { email: string; role: Role },
): Promise<Membership> {
  const before = await findMembership(commit, 'email', email);
  await requireManagerOf(commit, caller, [
    role,
    before?.status === 'invited' ? before.role : undefined,
  ]);
  if (before?.status === 'active') {
    throw new ApiError(409, 'already_member', `${email} is already a member.`);
  }
  return save(commit, caller, before, invitation(commit, email, role, before));
}

async function requireOwnMembership(commit: Commit, caller: Caller): Promise<MembershipRow> {
  const own = await findMembership(commit, 'email', caller.email);
  if (!own || own.status === 'removed' || commit.company.deletedAt !== null) throw notAMember();
  return own;
}

export async function join(commit: Commit, caller: Caller): Promise<Membership> {
  const before = await requireOwnMembership(commit, caller);
  return save(commit, caller, before, accepted(commit, caller, before));
}

/** The membership is not linked to the caller's account, so the company never learns their name. */
export async function decline(commit: Commit, caller: Caller): Promise<void> {
  const before = await requireOwnMembership(commit, caller);
  if (before.status === 'active') {
    throw new ApiError(409, 'already_member', 'You have already accepted this invitation.');
  }
  await save(commit, caller, before, { ...before, status: 'removed' });
}

/** Leaving again is no failure, so a request whose answer was lost can be repeated. */
export async function leave(commit: Commit, caller: Caller): Promise<void> {
  const before = await findMembership(commit, 'email', caller.email);
  if (!before || commit.company.deletedAt !== null) throw notAMember();
  await save(commit, caller, before, { ...before, status: 'removed' });
}

export async function changeMember(
  commit: Commit,
  caller: Caller,
  memberId: string,
  change: { role?: Role; status?: 'removed' },
): Promise<Membership> {
  const before = isId(memberId) ? await findMembership(commit, 'id', memberId) : undefined;
  await requireManagerOf(commit, caller, [change.role, before?.role]);
  if (!before || (before.status === 'removed' && change.role)) {
    throw new ApiError(404, 'not_found', 'That person is not a member of this company.');
  }
  return save(commit, caller, before, { ...before, ...change });
}
