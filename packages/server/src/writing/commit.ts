import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { type ChangeNotice, movementsOf, type Unlogged } from '@mbi/domain';

import { activityRowOf } from '../activity/rows';
import type { Database, Db, RowBatch } from '../database/database';
import type { CompanyRow, MovementRow, TableName } from '../database/tables';
import { CompanyReader } from './reader';

type BatchOf<Table extends TableName> = Extract<RowBatch, { table: Table }>;

export const newTag = (): string => randomUUID().slice(-12);

/** One transaction that holds a company's lock. Every change to a company is made through one. */
export class Commit extends CompanyReader {
  /** What the company's sockets hear once it is on disk. */
  notice?: ChangeNotice;
  /** The company's from this commit on, if it writes anything. */
  readonly tag = newTag();
  private readonly head: CompanyRow;
  private readonly lastBatches: RowBatch[] = [];
  private readonly saving: Promise<void>[] = [];

  constructor(
    database: Database,
    tx: Db,
    /** As it was when the lock was taken. */
    readonly company: CompanyRow,
    nowMs: number,
  ) {
    super(database, tx, company.id, nowMs);
    this.head = { ...company, tag: this.tag };
  }

  nextStamp(): number {
    return ++this.head.stamp;
  }

  announce(entityType: string, entityId: string): void {
    this.notice = { companyId: this.company.id, entityType, entityId };
  }

  markPeopleChanged(): void {
    this.head.peopleStamp = this.nextStamp();
  }

  saveRows(...batches: RowBatch[]): Promise<void> {
    return this.database.saveRows(this.tx, batches);
  }

  /** For rows that this commit will not read back. They share the seal's round trip. */
  saveAtEnd(...batches: RowBatch[]): void {
    this.lastBatches.push(...batches);
  }

  /** Sends the rows that wait for the end, without waiting until they are written. The seal does. */
  async startSaving(): Promise<void> {
    const saved = this.saveRows(...this.lastBatches.splice(0));
    this.saving.push(saved);
    await Promise.race([saved, setImmediate()]);
  }

  editCompany(changes: Partial<CompanyRow>): void {
    Object.assign(this.head, changes, { stamp: this.nextStamp() });
    this.announce('company', this.company.id);
  }

  /** The rows to save for these entries of the activity log, and for their lines in the ledger. */
  logRowsOf(entries: readonly Unlogged[]): [BatchOf<'activity'>, BatchOf<'movements'>] {
    const lines: MovementRow[] = [];
    const rows = entries.map(entry => {
      const row = activityRowOf(entry, this.nextStamp(), this.nowMs);
      const { companyId, position, at } = row;
      movementsOf(entry).forEach((movement, line) => {
        lines.push(
          Object.assign(movement as Omit<typeof movement, 'madeAt'>, {
            companyId,
            position,
            line,
            madeAt: movement.undoes ? Date.parse(movement.madeAt) : at,
            redatedAt: null,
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
    const { company, head, tag } = this;
    const { id: companyId, stamp } = head;
    if (stamp === company.stamp) return;
    const saved = this.saveRows(
      ...this.lastBatches,
      { table: 'companies', rows: [head], replaceBy: ['id'] },
      { table: 'commits', rows: [{ companyId, stamp, tag }] },
    );
    await Promise.all([...this.saving, saved]);
  }
}
