import type { Context } from '../context';
import { ApiError } from '../errors';

/** With `--invite-only`, refuses whoever is neither a member nor invited, once a company exists. */
export async function requireAdmitted({ db, inviteOnly }: Context, email: string): Promise<void> {
  if (!inviteOnly) return;
  const companies = db
    .selectFrom('companies')
    .select('companies.id')
    .where('deletedAt', 'is', null)
    .limit(1);
  const own = companies
    .innerJoin('memberships', 'memberships.companyId', 'companies.id')
    .where('email', '=', email)
    .where('status', '!=', 'removed');
  if ((await own.executeTakeFirst()) || !(await companies.executeTakeFirst())) return;
  const message = `This server is for invited people. Ask an owner or admin to invite ${email}.`;
  throw new ApiError(403, 'not_invited', message);
}
