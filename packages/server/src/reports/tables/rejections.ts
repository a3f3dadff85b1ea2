import {
  describeOperation,
  type Directory,
  type Operation,
  operationSchema,
  type Rejection,
  toIso,
} from '@mbi/domain';
import type { ReportQuery } from '@mbi/domain/src/reports';
import { sql } from 'kysely';

import { itemOf } from '../../database/rows';
import type { OutcomeRow } from '../../database/tables';
import { giveWay } from '../../slices';
import { personCells } from '../cells';
import type { PersonNode } from '../mirror/records';
import { askedPeriod, type Source } from '../scope';
import type { Table } from '../table';

const ROWS_PER_READ = 200;

interface Refusal {
  person: PersonNode;
  madeMs: number;
  change: string;
  detail: string | null;
  reason: string;
}

async function* readRejections(
  { database, company }: Source,
  sinceMs: number,
): AsyncGenerator<OutcomeRow[]> {
  let last: Pick<OutcomeRow, 'receivedAt' | 'stamp'> | undefined = {
    receivedAt: sinceMs,
    stamp: 0,
  };
  while (last) {
    const rows: OutcomeRow[] = await database.db
      .selectFrom('outcomes')
      .selectAll()
      .where('companyId', '=', company.id)
      .where('status', '=', sql.lit('rejected' as const))
      .where(sql<boolean>`("receivedAt", stamp) > (${last.receivedAt}, ${last.stamp})`)
      .orderBy('receivedAt')
      .orderBy('stamp')
      .limit(ROWS_PER_READ)
      .execute();
    yield rows;
    last = rows[ROWS_PER_READ - 1];
    await giveWay();
  }
}

/** As for a movement, a time in the future is cut to the server's. */
const madeMsOf = ({ madeAt, receivedAt }: OutcomeRow): number =>
  Math.min(madeAt ?? Infinity, receivedAt);

function operationOf(row: OutcomeRow): Operation | undefined {
  const { operationId: id, companyId, kind } = row;
  const payload: unknown = JSON.parse(row.payload ?? 'null');
  const clientCreatedAt = toIso(madeMsOf(row));
  return operationSchema.safeParse({ id, companyId, kind, payload, clientCreatedAt }).data;
}

async function directoryFor(
  source: Source,
  operations: (Operation | undefined)[],
): Promise<Directory> {
  const { database, company, catalogue } = source;
  const ids = operations.flatMap(operation => {
    if (!operation) return [];
    return 'itemId' in operation.payload ? operation.payload.itemId : operation.payload.id;
  });
  const rows = await database.findRows(database.db, {
    table: 'items',
    companyId: company.id,
    by: ['id'],
    keys: Array.from(new Set(ids), id => [id]),
  });
  const items = new Map(rows.map(row => [row.id, itemOf(row)]));
  return {
    item: id => items.get(id),
    zone: id => catalogue.zoneById.get(id)?.record,
    branch: id => catalogue.branchById.get(id)?.record,
  };
}

export async function rejectionsTable(source: Source, query: ReportQuery): Promise<Table> {
  const { period, startMs, endMs } = askedPeriod(source, query);
  const isChosen = (row: OutcomeRow): boolean =>
    madeMsOf(row) >= startMs &&
    madeMsOf(row) < endMs &&
    (query.userId ?? row.userId) === row.userId;
  const refusals: Refusal[] = [];
  for await (const read of readRejections(source, startMs)) {
    const rows = read.filter(isChosen);
    const operations = rows.map(operationOf);
    const directory = await directoryFor(source, operations);
    rows.forEach((row, index) => {
      const operation = operations[index];
      const description = operation && describeOperation(directory, operation);
      const invited = { userId: row.userId, user: 'Not a member yet' };
      refusals.push({
        person: source.catalogue.personById.get(row.userId) ?? invited,
        madeMs: madeMsOf(row),
        change: description?.title ?? 'A change that could not be read',
        detail: description?.detail ?? row.kind,
        reason: (JSON.parse(row.outcome) as Rejection).reason,
      });
    });
  }
  const at = (row: number): Refusal => refusals[row]!;
  return {
    period,
    rows: Int32Array.from(refusals.keys()).reverse(),
    usualOrder: { sort: 'madeAt', order: 'desc' },
    cells: {
      ...personCells(row => at(row).person),
      madeAt: row => toIso(at(row).madeMs),
      madeMs: row => at(row).madeMs,
      change: row => at(row).change,
      detail: row => at(row).detail,
      reason: row => at(row).reason,
    },
  };
}
