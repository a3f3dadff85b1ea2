import { groupBy } from '@mbi/domain';
import {
  abcClassifier,
  type ReportQuery,
  SHORTAGE_LABELS,
  shortageIn,
  type ViewOf,
} from '@mbi/domain/src/reports';
import { sql } from 'kysely';

import type { Row } from '../cells';
import { IS_IN_USE, readFoundIds } from '../items';
import type { Source } from '../source';
import type { Table } from '../table';
import { type Position, readPositions } from './demand';

function noteOn({ figures, unitsSold }: Position): string | null {
  if (!figures) return 'Too little history';
  return unitsSold === 0 ? 'No sales' : null;
}

function rowOf(position: Position, more: Row): Row {
  const { itemId, branchId, quantity, unitsSold, historyDays, minimum, figures } = position;
  return {
    itemId,
    branchId,
    quantity,
    unitsSold,
    historyDays,
    minimum,
    dailyDemand: figures?.dailyDemand,
    deviation: figures?.deviation,
    daysOfCover: figures?.daysOfCover,
    safetyStock: figures?.safetyStock,
    reorderPoint: minimum ?? figures?.reorderPoint,
    note: noteOn(position),
    ...more,
  };
}

export async function calculationsTable(
  source: Source,
  query: ReportQuery<ViewOf<'calculations'>>,
): Promise<Table> {
  // The search comes last, since an item's class depends on all the others.
  const { search, ...filters } = query;
  const { notes, positions } = await readPositions(source, filters, query.by, {
    among: sql`"deletedAt" is null`,
  });
  const selling = groupBy(
    positions.filter(({ unitsSold }) => unitsSold),
    ({ branchId }) => branchId,
  );
  const classifiers = new Map(
    Array.from(selling, ([branchId, inBranch]) => [
      branchId,
      abcClassifier(inBranch.map(({ unitsSold }) => unitsSold)),
    ]),
  );
  const classOf = ({ branchId, unitsSold }: Position): string =>
    classifiers.get(branchId)?.(unitsSold) ?? 'C';
  const found = search && (await readFoundIds(source, search));
  const rows = positions
    .filter(({ itemId }) => !found || found.has(itemId))
    .map(position => rowOf(position, { abc: position.figures && classOf(position) }));
  return { ...notes, rows };
}

/** What sells and runs out soonest comes first. What was archived needs no restocking. */
export async function lowStockTable(
  source: Source,
  query: ReportQuery<ViewOf<'low-stock'>>,
): Promise<Table> {
  const { notes, positions } = await readPositions(source, query, query.by, {
    among: IS_IN_USE,
    onlyIfItMayBeShort: true,
  });
  const rows = positions.flatMap(position => {
    const shortage = shortageIn(position);
    if (!shortage || (query.status ?? shortage) !== shortage) return [];
    const isArchived = source.directory.branches.get(position.branchId!)?.archived;
    return isArchived ? [] : rowOf(position, { status: SHORTAGE_LABELS[shortage] });
  });
  return { ...notes, rows, usualSort: ['daysOfCover', 'asc'] };
}
