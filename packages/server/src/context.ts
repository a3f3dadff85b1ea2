import type { WatchedClock } from './clock';
import type { Database, Db } from './database/database';
import type { Storage } from './database/open';
import type { Mailer } from './mail';
import type { Realtime } from './realtime/realtime';
import type { Sessions } from './sessions/sessions';
import type { Commits } from './writing/commits';
import type { OperationQueue } from './writing/queue';

export type { App } from './http/app';

/** What the routes share. Each group of routes is a Fastify plugin that takes it as its options. */
export interface Context {
  database: Database;
  db: Db;
  /** Where a worker finds the same database. */
  storage: Storage;
  /** Epoch milliseconds. */
  now: () => number;
  clock: WatchedClock;
  pageRecords: number;
  inviteOnly: boolean;
  sessions: Sessions;
  commits: Commits;
  operations: OperationQueue;
  realtime: Realtime;
  mailer: Mailer;
}
