import type { Kysely } from 'kysely';

import type { ColumnOf, TableName, Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

export interface RowSearch<Table extends TableName> {
  table: Table;
  companyId: string;
  by: readonly ColumnOf<Table>[];
  /** One list of values, in the order of `by`, for each look-up. */
  keys: readonly (readonly (string | number)[])[];
}

export type RowBatch = {
  [Table in TableName]: {
    table: Table;
    rows: readonly Tables[Table][];
    /** With this, a row replaces the one that has the same values in these columns. */
    replaceBy?: readonly ColumnOf<Table>[];
  };
}[TableName];

export interface TupleSearch<Table extends TableName> {
  table: Table;
  columns: readonly ColumnOf<Table>[];
  /** The company's rows with `after < stamp <= upTo`. */
  span: { companyId: string; after: number; upTo: number };
}

/**
 * Kysely, and the bulk steps that each engine does fastest in a way of its own. Searches that are
 * started together share a round trip.
 */
export interface Database {
  engine: Engine;
  db: Db;
  findRows<Table extends TableName>(tx: Db, search: RowSearch<Table>): Promise<Tables[Table][]>;
  /** In order, and none after one that fails. */
  saveRows(tx: Db, batches: readonly RowBatch[]): Promise<void>;
  readTuples<Table extends TableName>(tx: Db, search: TupleSearch<Table>): Promise<unknown[][]>;
  /** Fails every query under way, and has the next ones connect anew. */
  dropConnections?(): void;
}

/** Runs `read` on one unchanging state of the database. */
export function readConsistently<T>(db: Db, read: (tx: Db) => Promise<T>): Promise<T> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

export const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

export function conflictClause(columns: readonly string[], replaceBy?: readonly string[]): string {
  if (!replaceBy) return '';
  const updates = columns
    .filter(column => !replaceBy.includes(column))
    .map(column => `${quoted(column)} = excluded.${quoted(column)}`);
  return `on conflict (${replaceBy.map(quoted).join()}) do update set ${updates.join()}`;
}
