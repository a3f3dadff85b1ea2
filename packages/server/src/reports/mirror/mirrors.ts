import { LRUCache } from 'lru-cache';

import type { Database } from '../../database/database';
import type { CompanyRow } from '../../database/tables';
import { readCursor, writeCursor } from '../../snapshot/cursor';
import { Catalogue } from './catalogue';
import { LedgerColumns } from './ledger';

const LIMITS = { bytes: 64 * 1024 * 1024, idleMs: 30 * 60_000 };
const ESTIMATED_BYTES = { company: 10_000, zone: 700, item: 500, level: 100, line: 36 };

/** What the reports read of one company, in memory. */
interface Mirror {
  catalogue: Catalogue;
  ledger: LedgerColumns;
  /** The last commit that it caught up with. A restored database no longer has it. */
  cursor: string;
}

function bytesOf({ catalogue, ledger }: Mirror): number {
  const { company, zone, item, level, line } = ESTIMATED_BYTES;
  const records = catalogue.zoneById.size * zone + catalogue.items.length * item;
  return company + records + ledger.levels.length * level + ledger.length * line;
}

/** Keeps the mirrors of the companies whose reports are in use. */
export class Mirrors {
  private readonly kept: LRUCache<string, Mirror>;
  private readonly queues = new Map<string, Promise<unknown>>();

  constructor(
    private readonly database: Database,
    { bytes, idleMs } = LIMITS,
  ) {
    this.kept = new LRUCache({
      maxSize: bytes,
      // The largest company pushes the others out, but is kept itself.
      sizeCalculation: mirror => Math.min(bytesOf(mirror), bytes),
      ttl: idleMs,
      ttlAutopurge: true,
    });
  }

  /** One company's readers take turns, so that none sees the mirror change. */
  use<T>(company: CompanyRow, read: (mirror: Mirror) => Promise<T>): Promise<T> {
    const { id } = company;
    const result = (this.queues.get(id) ?? Promise.resolve()).then(async () => {
      const mirror = await this.open(company);
      return read(mirror).finally(() => this.kept.set(id, mirror));
    });
    const turn = Promise.allSettled([result]).then(() => {
      if (this.queues.get(id) === turn) this.queues.delete(id);
    });
    this.queues.set(id, turn);
    return result;
  }

  private async open(company: CompanyRow): Promise<Mirror> {
    const { db } = this.database;
    const kept = this.kept.get(company.id);
    // It is put back once it is whole, so a failure half-way leaves nothing behind.
    this.kept.delete(company.id);
    const usable = kept && (await readCursor(db, company, kept.cursor)) ? kept : undefined;
    const catalogue = usable?.catalogue ?? new Catalogue(db, company.id);
    const ledger = usable?.ledger ?? new LedgerColumns(this.database, company.id, catalogue);
    await catalogue.catchUp();
    return { catalogue, ledger, cursor: writeCursor(company) };
  }
}
