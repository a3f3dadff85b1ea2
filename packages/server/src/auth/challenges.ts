import { randomInt } from 'node:crypto';

import { CODE_LIFE_MINUTES } from '@mbi/domain';

import type { Context } from '../context';
import { ApiError } from '../errors';
import { hashOf, newSecret } from '../sessions/secrets';

const MAX_TRIES = 5;

export interface Challenge {
  challengeId: string;
  code: string;
}

// Six digits alone could be found from their hash. With the id, which is not stored, they cannot.
const codeHashOf = ({ challengeId, code }: Challenge): string => hashOf(challengeId + code);

export async function createChallenge({ db, now }: Context, email: string): Promise<Challenge> {
  const challenge = { challengeId: newSecret(), code: String(randomInt(1e6)).padStart(6, '0') };
  await db.deleteFrom('challenges').where('expiresAt', '<=', now()).execute();
  await db
    .insertInto('challenges')
    .values({
      idHash: hashOf(challenge.challengeId),
      codeHash: codeHashOf(challenge),
      email,
      tries: 0,
      expiresAt: now() + CODE_LIFE_MINUTES * 60_000,
    })
    .execute();
  return challenge;
}

/** Uses the code up, and answers with the email that it proves. */
export async function redeemChallenge({ db, now }: Context, challenge: Challenge): Promise<string> {
  const idHash = hashOf(challenge.challengeId);
  const tried = await db
    .updateTable('challenges')
    .set(row => ({ tries: row('tries', '+', 1) }))
    .where('idHash', '=', idHash)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', now())
    .returningAll()
    .executeTakeFirst();
  if (tried && tried.codeHash !== codeHashOf(challenge)) {
    const advice = tried.tries < MAX_TRIES ? 'Check it and try again.' : 'Ask for a new one.';
    throw new ApiError(400, 'wrong_code', `That code is not right. ${advice}`);
  }
  const redeem = db.deleteFrom('challenges').where('idHash', '=', idHash).returning('email');
  const redeemed = tried && (await redeem.executeTakeFirst());
  if (!redeemed) {
    throw new ApiError(400, 'code_expired', 'That code no longer works. Ask for a new one.');
  }
  return redeemed.email;
}
