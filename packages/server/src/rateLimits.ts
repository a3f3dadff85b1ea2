import type { Db } from './database/database';
import { ApiError } from './errors';

const DAY_MINUTES = 24 * 60;

const LIMITS = {
  codesForEmail: { uses: 10, minutes: 15, of: 'sign-in codes for this email' },
  dailyCodesForEmail: { uses: 40, minutes: DAY_MINUTES, of: 'sign-in codes for this email today' },
  codesFromAddress: { uses: 300, minutes: 15, of: 'sign-ins from this network' },
  triesFromAddress: { uses: 600, minutes: 15, of: 'codes tried from this network' },
  invitationsByUser: { uses: 500, minutes: DAY_MINUTES, of: 'invitations today' },
  companiesByUser: { uses: 50, minutes: DAY_MINUTES, of: 'new companies today' },
  rejectionsOfNonMember: { uses: 500, minutes: 365 * DAY_MINUTES, of: 'changes by a non-member' },
};
type LimitName = keyof typeof LIMITS;

/** The counts are in the database, so all processes share them. `db` may be a transaction. */
interface Counts {
  db: Db;
  /** Epoch milliseconds. */
  now: () => number;
}

const keyOf = (name: LimitName, subject: string): string => `${name}:${subject}`;

/** Counts `wanted` uses, and answers how many of them are within the limit. */
export async function allowance(
  { db, now }: Counts,
  name: LimitName,
  subject: string,
  wanted: number,
): Promise<{ allowed: number; resetsAt: number }> {
  const limit = LIMITS[name];
  const key = keyOf(name, subject);
  const lapsed = db.deleteFrom('rateLimits').where('resetsAt', '<=', now());
  // A transaction that swept every lapsed row could deadlock with another.
  await (db.isTransaction ? lapsed.where('key', '=', key) : lapsed).execute();
  const { uses, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ key, uses: wanted, resetsAt: now() + limit.minutes * 60_000 })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(row => ({ uses: row('rateLimits.uses', '+', wanted) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return { allowed: Math.max(0, wanted - Math.max(0, uses - limit.uses)), resetsAt };
}

/** Counts one use, or refuses it. */
export async function spend(counts: Counts, name: LimitName, subject: string): Promise<void> {
  const { allowed, resetsAt } = await allowance(counts, name, subject, 1);
  if (allowed) return;
  const waitSeconds = Math.max(1, Math.ceil((resetsAt - counts.now()) / 1000));
  const minutes = Math.ceil(waitSeconds / 60);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  const message = `Too many ${LIMITS[name].of}. Try again in ${wait}.`;
  throw new ApiError(429, 'rate_limited', message, waitSeconds);
}

/** Takes back a use that came to nothing. */
export async function refund({ db }: Counts, name: LimitName, subject: string): Promise<void> {
  await db
    .updateTable('rateLimits')
    .set(row => ({ uses: row('uses', '-', 1) }))
    .where('key', '=', keyOf(name, subject))
    .where('uses', '>', 0)
    .execute();
}
