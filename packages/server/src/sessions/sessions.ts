import { randomUUID } from 'node:crypto';

import { type Session, toIso } from '@mbi/domain';

import type { Db } from '../database/database';
import { userOf } from '../database/rows';
import type { TokenRow, UserRow } from '../database/tables';
import { ApiError } from '../errors';
import { type TokenHolders, tokenHolders } from './holders';
import { hashOf, newSecret } from './secrets';

const MINUTE_MS = 60_000;
const TOKEN_LIFE_MS = 60 * MINUTE_MS;
const REFRESH_GRACE_MS = 5 * MINUTE_MS;
const IDLE_LIFE_MS = 60 * 24 * 60 * MINUTE_MS;

/** Who is asking. */
export interface Caller {
  id: string;
  email: string;
}

export const unauthorized = (): ApiError =>
  new ApiError(
    401,
    'unauthorized',
    'You are not signed in, or your sign-in has expired. Sign in again.',
  );

export class Sessions {
  private readonly holders: TokenHolders;

  constructor(
    private readonly db: Db,
    private readonly now: () => number,
    /** The stand-in's tokens follow from the email alone, and neither age nor rotate. */
    private readonly fixedTokens: boolean,
  ) {
    this.holders = tokenHolders(db);
  }

  async authenticate(token: unknown): Promise<Caller & { sessionId: string }> {
    if (typeof token !== 'string') throw unauthorized();
    const found = await this.holders.load(hashOf(token));
    if (!found || this.isOlder(found.issuedAt, TOKEN_LIFE_MS)) throw unauthorized();
    return found;
  }

  async isOpen(userId: string, sessionId: string): Promise<boolean> {
    const pairs = this.db.selectFrom('tokens').select('sessionId').where('userId', '=', userId);
    return Boolean(await pairs.where('sessionId', '=', sessionId).executeTakeFirst());
  }

  start(user: UserRow): Promise<Session> {
    return this.issue(this.db, user, randomUUID());
  }

  refresh(refreshToken: string): Promise<Session> {
    return this.db.transaction().execute(async tx => {
      const { pair, user } = await this.lockUsable(tx, refreshToken);
      // A repeat within the grace replaces nothing: either of its two answers may be the kept one.
      if (pair.replacedAt === null && !this.fixedTokens) {
        await tx
          .updateTable('tokens')
          .set({ replacedAt: this.now() })
          .where('userId', '=', user.id)
          .where('sessionId', '=', pair.sessionId)
          .where('replacedAt', 'is', null)
          .execute();
      }
      return this.issue(tx, user, pair.sessionId);
    });
  }

  /** These three answer with the ids of the sessions that they ended. */
  end(refreshToken: string): Promise<string[]> {
    return this.db.transaction().execute(async tx => {
      const held = await this.lock(tx, refreshToken);
      return held ? this.remove(tx, held.user.id, ['=', held.pair.sessionId]) : [];
    });
  }

  endOthers(refreshToken: string): Promise<string[]> {
    return this.db.transaction().execute(async tx => {
      const { pair, user } = await this.lockUsable(tx, refreshToken);
      return this.remove(tx, user.id, ['!=', pair.sessionId]);
    });
  }

  endAll(userId: string): Promise<string[]> {
    return this.remove(this.db, userId, ['!=', '']);
  }

  private async remove(db: Db, userId: string, session: ['=' | '!=', string]): Promise<string[]> {
    const removed = await db
      .deleteFrom('tokens')
      .where('userId', '=', userId)
      .where('sessionId', ...session)
      .returning('sessionId')
      .execute();
    return removed.map(pair => pair.sessionId);
  }

  private isOlder(since: number | null, lifeMs: number): boolean {
    return !this.fixedTokens && since !== null && this.now() - since >= lifeMs;
  }

  /** Locks the token's user first, so that a refresh cannot slip past a sign-out. */
  private async lock(
    tx: Db,
    refreshToken: string,
  ): Promise<{ pair: TokenRow; user: UserRow } | undefined> {
    const pairs = tx.selectFrom('tokens').where('refreshHash', '=', hashOf(refreshToken));
    const user = await tx
      .updateTable('users')
      .set(row => ({ name: row.ref('name') }))
      .where('id', '=', pairs.select('userId'))
      .returningAll()
      .executeTakeFirst();
    const pair = await pairs.selectAll().executeTakeFirst();
    return pair && user && { pair, user };
  }

  private async lockUsable(
    tx: Db,
    refreshToken: string,
  ): Promise<{ pair: TokenRow; user: UserRow }> {
    const held = await this.lock(tx, refreshToken);
    if (!held || this.isOlder(held.pair.issuedAt, IDLE_LIFE_MS)) throw unauthorized();
    if (this.isOlder(held.pair.replacedAt, REFRESH_GRACE_MS)) throw unauthorized();
    return held;
  }

  private async issue(db: Db, user: UserRow, sessionId: string): Promise<Session> {
    const issuedAt = this.now();
    const secret = (use: string): string =>
      this.fixedTokens ? hashOf(use + user.email) : newSecret();
    const [token, refreshToken] = [secret('token'), secret('refresh')];
    await db
      .deleteFrom('tokens')
      .where('userId', '=', user.id)
      .where(row =>
        row.or([
          row('replacedAt', '<', issuedAt - TOKEN_LIFE_MS),
          row('issuedAt', '<', issuedAt - IDLE_LIFE_MS),
        ]),
      )
      .execute();
    const hashes = { tokenHash: hashOf(token), refreshHash: hashOf(refreshToken) };
    await db
      .insertInto('tokens')
      .values({ ...hashes, sessionId, userId: user.id, issuedAt, replacedAt: null })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return { token, refreshToken, user: userOf(user), serverTime: toIso(issuedAt) };
  }
}
