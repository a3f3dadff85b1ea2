import { stockLevelIdOf } from '@mbi/domain';
import type { ImportKind } from '@mbi/domain/src/imports';
import type { SelectQueryBuilder } from 'kysely';

import { branchOf, itemOf, levelOf, movementOf, zoneOf } from '../../database/rows';
import type { Tables } from '../../database/tables';
import { CompanyReader, keysOf } from '../../writing/reader';
import { Catalogue } from './catalogue';
import { IMPORTED_ID } from './ids';
import type { ImportedLine, Span } from './repeats';

/** Lines further ahead were dated by a clock that was wrong. The server takes them for past ones. */
const FUTURE_MS = 10 * 60_000;
const DAY_MS = 86_400_000;

/** What planning reads of one company. */
export class CompanyLoader extends CompanyReader {
  async catalogue(): Promise<Catalogue> {
    const { tx, companyId } = this;
    const catalogue = new Catalogue();
    const all = <Table extends 'branches' | 'zones' | 'items' | 'stockLevels'>(
      table: Table,
    ): Promise<Tables[Table][]> =>
      tx
        .selectFrom(table as 'items')
        .selectAll()
        .where('companyId', '=', companyId)
        .where('stamp', '>', 0)
        .orderBy('stamp')
        .execute() as never;
    catalogue.absorb({
      branches: (await all('branches')).map(branchOf),
      zones: (await all('zones')).map(zoneOf),
      items: (await all('items')).map(itemOf),
      levels: (await all('stockLevels')).map(levelOf),
    });
    return catalogue;
  }

  /** Gives the catalogue's ledger the lines from a time on: all, or only counts and their undos. */
  async addHistory({ ledger }: Catalogue, fromMs: number, which: 'all' | 'counts'): Promise<void> {
    const rows = await this.linesBetween(fromMs, this.nowMs + FUTURE_MS)
      .selectAll()
      .$if(which === 'counts', lines =>
        lines.where(is => is.or([is('counted', 'is not', null), is('undoes', 'is not', null)])),
      )
      .execute();
    rows.sort((a, b) => a.position - b.position);
    for (const row of rows) ledger.add(movementOf(row));
  }

  /** The sales and deliveries that imports booked on the span's days, and that were not undone. */
  importedLines({ startMs, endMs }: Span): Promise<ImportedLine[]> {
    const undone = this.tx
      .selectFrom('movements')
      .select('undoes')
      .where('companyId', '=', this.companyId)
      .where('undoes', 'is not', null);
    return this.linesBetween(startMs - DAY_MS, endMs + DAY_MS)
      .select(['operationId', 'itemId', 'branchId', 'madeAt', 'delta', 'reason'])
      .where('reason', 'in', ['sold', 'received', 'other'])
      .where('operationId', 'like', IMPORTED_ID)
      .where('operationId', 'not in', undone)
      .execute();
  }

  /** The times that were given for a file when it was imported as that kind before. */
  async timesOfFile(fileHash: string, kind: ImportKind): Promise<number[]> {
    const earlier = await this.tx
      .selectFrom('imports')
      .select('at')
      .where(row => row.and({ companyId: this.companyId, fileHash, kind }))
      .orderBy('importedAt')
      .execute();
    return earlier.map(({ at }) => at);
  }

  /** By level: the net of the lines that were made by a time, but written after a stamp. */
  async lateDeltas(stamp: number, upToMs: number): Promise<Map<string, number>> {
    const rows = await this.tx
      .selectFrom('movements')
      .select(line => [
        'itemId',
        'zoneId',
        line.fn.sum<number | null>('delta').filterWhere('madeAt', '<=', upToMs).as('delta'),
      ])
      .where('companyId', '=', this.companyId)
      .where('position', '>', stamp)
      .groupBy(['itemId', 'zoneId'])
      .execute();
    return new Map(rows.map(row => [stockLevelIdOf(row.itemId, row.zoneId), row.delta ?? 0]));
  }

  /** PostgreSQL uses `movements_by_time` only for a query that says `line >= 0`. */
  private linesBetween(
    fromMs: number,
    toMs: number,
  ): SelectQueryBuilder<Tables, 'movements', object> {
    return this.tx
      .selectFrom('movements')
      .where('companyId', '=', this.companyId)
      .where('line', '>=', 0)
      .where('madeAt', '>=', fromMs)
      .where('madeAt', '<', toMs);
  }
}

/** Which of these operations have an outcome, whoever sent them. */
export async function findKnown(reader: CompanyReader, ids: string[]): Promise<Set<string>> {
  const outcomes = await reader.findRows('outcomes', ['operationId'], keysOf(ids));
  return new Set(outcomes.map(outcome => outcome.operationId));
}
