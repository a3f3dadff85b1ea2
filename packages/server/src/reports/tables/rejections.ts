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
import { askedPeriod, isChosen, type Source } from '../source';
import type { Table } from '../table';

/** As for a movement, a time in the future is cut to the server's. */
const madeMs = sql<number>`case when "madeAt" < "receivedAt" then "madeAt" else "receivedAt" end`;

function operationOf(row: OutcomeRow): Operation | undefined {
  const { operationId: id, companyId, kind } = row;
  const payload: unknown = JSON.parse(row.payload ?? 'null');
  const clientCreatedAt = toIso(row.receivedAt);
  return operationSchema.safeParse({ id, companyId, kind, payload, clientCreatedAt }).data;
}

async function directoryFor(
  { database, tx, company, directory }: Source,
  operations: (Operation | undefined)[],
): Promise<Directory> {
  const ids = operations.flatMap(operation => {
    if (!operation) return [];
    return 'itemId' in operation.payload ? operation.payload.itemId : operation.payload.id;
  });
  const rows = await database.findRows(tx, {
    table: 'items',
    companyId: company.id,
    by: ['id'],
    keys: Array.from(new Set(ids), id => [id]),
  });
  const items = new Map(rows.map(row => [row.id, itemOf(row)]));
  return {
    item: id => items.get(id),
    zone: id => directory.zones.get(id),
    branch: id => directory.branches.get(id),
  };
}

export async function rejectionsTable(source: Source, query: ReportQuery): Promise<Table> {
  const { period, startMs, endMs } = askedPeriod(source, query);
  const outcomes = await source.tx
    .selectFrom('outcomes')
    .selectAll()
    .select(madeMs.as('madeMs'))
    .where(isChosen(source, query))
    .where('status', '=', sql.lit('rejected' as const))
    .where('receivedAt', '>=', startMs)
    .where(madeMs, '>=', startMs)
    .where(madeMs, '<', endMs)
    .orderBy('stamp', 'desc')
    .execute();
  const operations = outcomes.map(operationOf);
  const directory = await directoryFor(source, operations);
  const rows = outcomes.map((row, index) => {
    const operation = operations[index];
    const description = operation && describeOperation(directory, operation);
    return {
      userId: row.userId,
      madeAt: row.madeMs,
      change: description?.title ?? 'A change that could not be read',
      detail: description?.detail ?? row.kind,
      reason: (JSON.parse(row.outcome) as Rejection).reason,
    };
  });
  return { period, rows, usualSort: ['madeAt', 'desc'] };
}
