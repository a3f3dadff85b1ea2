import Sqlite from 'better-sqlite3';
import { type DatabaseConnection, type Driver, Kysely, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

import { Checkpointer } from './checkpointer';
import { conflictClause, type Database, quoted } from './database';
import type { Tables } from './tables';

const MAX_CACHED_STATEMENTS = 500;
const CACHE_KIB = 32_000;
const CHECKPOINT_PAGES = 32_000;

type Statement = Sqlite.Statement<unknown[]>;

/** `write` gives the statement's text, when the key is not that text and is costly to write. */
type Prepare = (key: string, write?: () => string) => Statement;

function cachingPrepare(handle: Sqlite.Database): Prepare {
  const statements = new LRUCache<string, Statement>({ max: MAX_CACHED_STATEMENTS });
  return (key, write = () => key) => {
    const statement = statements.get(key) ?? handle.prepare(write());
    statements.set(key, statement);
    return statement;
  };
}

function dialectOf(
  handle: Sqlite.Database,
  prepare: Prepare,
  checkpointer?: Checkpointer,
): SqliteDialect {
  const config = { database: { prepare, close: () => handle.close() } };
  class EmbeddedDriver extends SqliteDriver {
    override async commitTransaction(connection: DatabaseConnection): Promise<void> {
      await super.commitTransaction(connection);
      checkpointer?.afterCommit();
    }

    override async destroy(): Promise<void> {
      await checkpointer?.close();
      await super.destroy();
    }

    // SQLite rolls back by itself on a full disk. A second rollback would fail, and hide the cause.
    override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
      if (handle.inTransaction) await super.rollbackTransaction(connection);
    }
  }
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new EmbeddedDriver(config);
    }
  })(config);
}

/**
 * There is one connection, so the bulk steps are inside whichever transaction holds it. They read
 * rows as one JSON text, which is several times faster than taking them from the driver one by one.
 */
export function connectSqlite(file: string): Database {
  const handle = new Sqlite(file);
  try {
    handle.pragma('journal_mode = WAL');
  } catch (error) {
    handle.close();
    throw error;
  }
  handle.pragma('synchronous = FULL');
  handle.pragma('fullfsync = ON');
  handle.pragma(`cache_size = -${CACHE_KIB}`);
  handle.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  const prepare = cachingPrepare(handle);
  const checkpointer = handle.memory ? undefined : new Checkpointer(file);

  return {
    engine: 'sqlite',
    db: new Kysely<Tables>({ dialect: dialectOf(handle, prepare, checkpointer) }),

    async findRows(_tx, { table, companyId, by, keys }) {
      if (keys.length === 0) return [];
      const select = prepare(`find ${table} ${by}`, () => {
        const columns = handle.prepare(`select * from ${quoted(table)}`).columns();
        const fields = columns.map(({ name }) => `'${name}', found.${quoted(name)}`);
        const matches = by.map((column, at) => `found.${quoted(column)} = wanted.value ->> ${at}`);
        return `select json_group_array(json_object(${fields.join()}))
          from json_each(?) wanted cross join ${quoted(table)} found
          where found.companyId = ? and ${matches.join(' and ')}`;
      });
      return JSON.parse(select.pluck().get(JSON.stringify(keys), companyId) as string);
    },

    async readTuples(_tx, { table, columns, span }) {
      const select = prepare(
        `select json_group_array(json_array(${columns.map(quoted).join()})) from ${quoted(table)}
         where companyId = ? and stamp > ? and stamp <= ?`,
      );
      return JSON.parse(select.pluck().get(span.companyId, span.after, span.upTo) as string);
    },

    async saveRows(_tx, batches) {
      for (const { table, rows, replaceBy } of batches) {
        if (!rows[0]) continue;
        const columns = Object.keys(rows[0]) as (keyof (typeof rows)[0])[];
        const insert = prepare(
          `save ${table} ${columns} by ${replaceBy}`,
          () => `insert into ${quoted(table)} (${columns.map(quoted).join()})
            values (${columns.map(() => '?').join()}) ${conflictClause(columns, replaceBy)}`,
        );
        for (const row of rows) insert.run(...columns.map(column => row[column]));
        checkpointer?.count(rows.length);
      }
    },
  };
}
