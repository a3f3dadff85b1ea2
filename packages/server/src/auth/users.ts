import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import type { UserRow } from '../database/tables';

/** The first sign-in creates the profile. */
export async function findOrCreateUser(
  { db, now }: Context,
  email: string,
  name = '',
): Promise<UserRow> {
  await db
    .insertInto('users')
    .values({ id: randomUUID(), email, name, phone: null, createdAt: now() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
}

export function readUser({ db }: Context, userId: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export async function editProfile(
  context: Context,
  userId: string,
  changes: Partial<Pick<UserRow, 'name' | 'phone'>>,
): Promise<UserRow> {
  const { db, commits } = context;
  if (Object.keys(changes).length > 0) {
    await db.updateTable('users').set(changes).where('id', '=', userId).execute();
  }
  const user = await readUser(context, userId);
  // Also for an unchanged name, so that repeating a request that failed halfway completes it.
  if (changes.name === undefined) return user;
  const memberships = await db
    .selectFrom('memberships')
    .select('companyId')
    .where('email', '=', user.email)
    .where('userId', '=', userId)
    .execute();
  for (const { companyId } of memberships) {
    await commits.run(companyId, async commit => {
      commit.markPeopleChanged();
      commit.announce('user', userId);
    });
  }
  return user;
}
