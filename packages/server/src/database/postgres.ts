import { Socket } from 'node:net';

import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  PostgresDialect,
  type QueryResult,
} from 'kysely';
import pg from 'pg';

import { conflictClause, type Database, type Db, quoted, type RowBatch } from './database';
import type { Tables } from './tables';

export const CONNECT_TIMEOUT_MS = 10_000;
// A server that hangs or is cut off inside a transaction must not keep its company locked for long.
// A backup or a worker locks none, and may work for a while between two queries.
const IDLE_TRANSACTION_TIMEOUT_MS = { serving: 15_000, other: 60_000 };

export interface PoolUse {
  isServing?: boolean;
}

function createPool(url: string, sockets: Set<Socket>, { isServing }: PoolUse): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    pipeline: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout:
      IDLE_TRANSACTION_TIMEOUT_MS[isServing ? 'serving' : 'other'],
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    stream() {
      const socket = new Socket();
      sockets.add(socket);
      return socket.once('close', () => sockets.delete(socket));
    },
  });
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return pool;
}

/** Kysely would wait for each answer before it sent a transaction's next query. */
async function send<Row>(tx: Db, queries: CompiledQuery[]): Promise<QueryResult<Row>[]> {
  const sendOn = (connection: DatabaseConnection): Promise<QueryResult<Row>[]> =>
    Promise.all(queries.map(query => connection.executeQuery<Row>(query)));
  const executor = tx.getExecutor();
  if (!tx.isTransaction) return executor.provideConnection(sendOn);
  return sendOn(await executor.provideConnection(async connection => connection));
}

function insertOf({ table, rows, replaceBy }: RowBatch): CompiledQuery {
  const insert = `
    insert into ${quoted(table)} select * from json_populate_recordset(null::${quoted(table)}, $1)
    ${conflictClause(Object.keys(rows[0]!), replaceBy)}`;
  return CompiledQuery.raw(insert, [JSON.stringify(rows)]);
}

export function connectPostgres(url: string, use: PoolUse = {}): Database {
  const sockets = new Set<Socket>();
  return {
    engine: 'postgres',
    db: new Kysely<Tables>({
      dialect: new PostgresDialect({ pool: createPool(url, sockets, use) }),
    }),
    dropConnections: () => sockets.forEach(socket => socket.destroy()),

    async findRows(tx, { table, companyId, by, keys }) {
      if (keys.length === 0) return [];
      const columns = by.map(quoted);
      const wanted = keys.map(key => Object.fromEntries(by.map((name, at) => [name, key[at]])));
      // "offset 0" keeps this one index probe a key. The company is hidden from the planner, which
      // takes one that is newer than its statistics for empty, and then any index for as good.
      const select = `
        select found.* from json_populate_recordset(null::${quoted(table)}, $2) wanted, lateral (
          select * from ${quoted(table)} where "companyId" = (select $1::text)
          and ${columns.map(column => `${column} = wanted.${column}`).join(' and ')} offset 0
        ) found`;
      const query = CompiledQuery.raw(select, [companyId, JSON.stringify(wanted)]);
      return (await send<Tables[typeof table]>(tx, [query]))[0]!.rows;
    },

    async readTuples(tx, { table, columns, span }) {
      const select = `
        select json_agg(json_build_array(${columns.map(quoted).join()})) as tuples
        from ${quoted(table)} where "companyId" = $1 and stamp > $2 and stamp <= $3`;
      const query = CompiledQuery.raw(select, [span.companyId, span.after, span.upTo]);
      return (await tx.executeQuery<{ tuples: unknown[][] | null }>(query)).rows[0]?.tuples ?? [];
    },

    async saveRows(tx, batches) {
      await send(tx, batches.filter(({ rows }) => rows.length > 0).map(insertOf));
    },
  };
}
