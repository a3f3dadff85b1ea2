import { randomUUID } from 'node:crypto';

import { type ChangeNotice, movementsOf, type Unlogged } from '@mbi/domain';

import { indexCompletedBlocks } from '../activity/blocks';
import { activityRowOf } from '../activity/rows';
import type { Database, Db, RowBatch, RowSearch } from '../database/database';
import { prepared } from '../database/prepared';
import type { CompanyRow, MovementRow, TableName, Tables } from '../database/tables';

type BatchOf<Table extends TableName> = Extract<RowBatch, { table: Table }>;

export const newTag = (): string => randomUUID().slice(-12);

/** One-column keys for `findRows`, each once. */
export const keysOf = (values: Iterable<string>): string[][] =>
  Array.from(new Set(values), value => [value]);

const moveHead = prepared((db, head: Pick<CompanyRow, 'id' | 'stamp' | 'tag' | 'peopleStamp'>) =>
  db
    .updateTable('companies')
    .set({ stamp: head.stamp, tag: head.tag, peopleStamp: head.peopleStamp })
    .where('id', '=', head.id),
);

/** One transaction that holds a company's lock. Every change to a company is made through one. */
export class Commit {
  /** What the company's sockets hear once it is on disk. */
  notice?: ChangeNotice;
  private stamp: number;
  private peopleStamp: number;

  constructor(
    private readonly database: Database,
    readonly tx: Db,
    /** As it was when the lock was taken. */
    readonly company: CompanyRow,
    readonly nowMs: number,
  ) {
    this.stamp = company.stamp;
    this.peopleStamp = company.peopleStamp;
  }

  nextStamp(): number {
    return ++this.stamp;
  }

  announce(entityType: string, entityId: string): void {
    this.notice = { companyId: this.company.id, entityType, entityId };
  }

  markPeopleChanged(): void {
    this.peopleStamp = this.nextStamp();
  }

  findRows<Table extends TableName>(
    table: Table,
    by: RowSearch<Table>['by'],
    keys: RowSearch<Table>['keys'],
  ): Promise<Tables[Table][]> {
    return this.database.findRows(this.tx, { table, companyId: this.company.id, by, keys });
  }

  saveRows(...batches: RowBatch[]): Promise<void> {
    return this.database.saveRows(this.tx, batches);
  }

  async editCompany(changes: Partial<CompanyRow>): Promise<void> {
    const { id } = this.company;
    const stamped = { ...changes, stamp: this.nextStamp() };
    await this.tx.updateTable('companies').set(stamped).where('id', '=', id).execute();
    this.announce('company', id);
  }

  /** The rows to save for these entries of the activity log, and for their lines in the ledger. */
  logRowsOf(entries: readonly Unlogged[]): [BatchOf<'activity'>, BatchOf<'movements'>] {
    const lines: MovementRow[] = [];
    const rows = entries.map(entry => {
      const row = activityRowOf(entry, this.nextStamp(), this.nowMs);
      const { companyId, position, at: madeAt } = row;
      movementsOf(entry).forEach((movement, line) => {
        lines.push(
          Object.assign(movement as Omit<typeof movement, 'madeAt'>, {
            companyId,
            position,
            line,
            madeAt,
          }),
        );
      });
      return row;
    });
    return [
      { table: 'activity', rows },
      { table: 'movements', rows: lines },
    ];
  }

  /** Makes this commit the company's latest, if it wrote anything. */
  async seal(): Promise<void> {
    const { company, stamp, peopleStamp } = this;
    if (stamp === company.stamp) return;
    const tag = newTag();
    await moveHead(this.tx, { id: company.id, stamp, tag, peopleStamp });
    await this.saveRows({ table: 'commits', rows: [{ companyId: company.id, stamp, tag }] });
    await indexCompletedBlocks(this.tx, company.id, [company.stamp, stamp]);
  }
}
