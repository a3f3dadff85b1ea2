import type { Context } from '../context';
import { ApiError } from '../errors';

const DAY_MINUTES = 24 * 60;

const LIMITS = {
  codesForEmail: { uses: 10, minutes: 15, of: 'sign-in codes for this email' },
  dailyCodesForEmail: { uses: 40, minutes: DAY_MINUTES, of: 'sign-in codes for this email today' },
  codesFromAddress: { uses: 300, minutes: 15, of: 'sign-ins from this network' },
  triesFromAddress: { uses: 600, minutes: 15, of: 'codes tried from this network' },
  invitationsByUser: { uses: 500, minutes: DAY_MINUTES, of: 'invitations today' },
};

/** Counts one use, or refuses it. Counts are in the database, so all processes share them. */
export async function spend(
  { db, now }: Context,
  name: keyof typeof LIMITS,
  subject: string,
): Promise<void> {
  const limit = LIMITS[name];
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', now()).execute();
  const { uses, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ key: `${name}:${subject}`, uses: 1, resetsAt: now() + limit.minutes * 60_000 })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(row => ({ uses: row('rateLimits.uses', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (uses <= limit.uses) return;
  const waitSeconds = Math.max(1, Math.ceil((resetsAt - now()) / 1000));
  const message = `Too many ${limit.of}. Try again in ${Math.ceil(waitSeconds / 60)} min.`;
  throw new ApiError(429, 'rate_limited', message, waitSeconds);
}
