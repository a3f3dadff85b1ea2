import type { Database, Db, RowSearch } from '../database/database';
import type { TableName, Tables } from '../database/tables';

/** One-column keys for `findRows`, each once. */
export const keysOf = (values: Iterable<string>): string[][] =>
  Array.from(new Set(values), value => [value]);

/** Reads one company's rows inside a transaction. */
export class CompanyReader {
  constructor(
    readonly database: Database,
    readonly tx: Db,
    readonly companyId: string,
    readonly nowMs: number,
  ) {}

  findRows<Table extends TableName>(
    table: Table,
    by: RowSearch<Table>['by'],
    keys: RowSearch<Table>['keys'],
  ): Promise<Tables[Table][]> {
    return this.database.findRows(this.tx, { table, companyId: this.companyId, by, keys });
  }
}
