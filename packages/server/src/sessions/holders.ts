import DataLoader from 'dataloader';

import type { Db } from '../database/database';
import type { TokenRow, UserRow } from '../database/tables';

const TOKENS_PER_QUERY = 64;

type Holder = Pick<UserRow, 'id' | 'email'> & Pick<TokenRow, 'sessionId' | 'issuedAt'>;
export type TokenHolders = DataLoader<string, Holder | undefined>;

/**
 * Finds a token's user by its hash. Requests that arrive together share one query, and nothing is
 * remembered, so a sign-out holds at once in every process.
 */
export function tokenHolders(db: Db): TokenHolders {
  const holders = db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['users.id', 'users.email', 'sessionId', 'issuedAt', 'tokenHash']);
  return new DataLoader(
    async hashes => {
      const found = await holders.where('tokenHash', 'in', hashes).execute();
      return hashes.map(hash => found.find(({ tokenHash }) => tokenHash === hash));
    },
    { cache: false, maxBatchSize: TOKENS_PER_QUERY, batchScheduleFn: run => setImmediate(run) },
  );
}
