import { LRUCache } from 'lru-cache';

import type { Database } from '../../database/database';
import type { CompanyRow } from '../../database/tables';
import { readCursor, writeCursor } from '../../snapshot/cursor';
import { CHUNK_STAMPS, findSealed } from '../chunks/chunks';
import { Catalogue } from './catalogue';
import { Ledger } from './ledger';

const LIMITS = { bytes: 64 * 1024 * 1024, idleMs: 30 * 60_000 };
const ESTIMATED_BYTES = { company: 10_000, zone: 700, item: 350, level: 60, line: 36 };

/** What the reports read of one company, in memory. */
interface Mirror {
  catalogue: Catalogue;
  ledger: Ledger;
  /** The last commit that it caught up with. A restored database no longer has it. */
  cursor: string;
}

function bytesOf({ catalogue, ledger }: Mirror): number {
  const { company, zone, item, level, line } = ESTIMATED_BYTES;
  const records = catalogue.zoneById.size * zone + catalogue.items.byIndex.length * item;
  return company + records + ledger.levels.length * level + ledger.lines.length * line;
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
    const kept = this.kept.get(company.id);
    // It is put back once it is whole, so a failure half-way leaves nothing behind.
    this.kept.delete(company.id);
    const isUsable = kept && (await this.isWorthKeeping(kept, company));
    const { catalogue, ledger } = isUsable ? kept : await this.load(company.id);
    await catalogue.catchUp();
    await ledger.catchUp(company.stamp);
    return { catalogue, ledger, cursor: writeCursor(company) };
  }

  /** Far behind, it is quicker to load the chunks again than to read the missing rows. */
  private async isWorthKeeping({ ledger, cursor }: Mirror, company: CompanyRow): Promise<boolean> {
    if (company.stamp - ledger.readUpTo > 2 * CHUNK_STAMPS) return false;
    return (await readCursor(this.database.db, company, cursor)) !== undefined;
  }

  private async load(companyId: string): Promise<Omit<Mirror, 'cursor'>> {
    const { db } = this.database;
    const sealed = await findSealed(db, companyId);
    const catalogue = new Catalogue(db, companyId);
    await catalogue.load(sealed);
    await catalogue.catchUp();
    const ledger = new Ledger(this.database, companyId, catalogue);
    await ledger.load(sealed);
    return { catalogue, ledger };
  }
}
