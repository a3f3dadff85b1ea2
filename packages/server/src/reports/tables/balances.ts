import { MOVEMENT_REASONS, type ReportQuery, type ViewOf } from '@mbi/domain/src/reports';

import { countInSlices } from '../../slices';
import { numberCells } from '../cells';
import { groupLevels, NO_ROW } from '../grouping';
import { indexesWhere } from '../rows';
import { askedPeriod, select, type Source } from '../scope';
import type { Table } from '../table';

export async function balancesTable(
  source: Source,
  query: ReportQuery<ViewOf<'balances'>>,
): Promise<Table> {
  const { period, startMs, endMs } = askedPeriod(source, query);
  const { count, rowOfLevel, cells } = await groupLevels(
    source,
    await select(source, query),
    query.by,
  );
  const opening = new Float64Array(count);
  const closing = new Float64Array(count);
  const moved = MOVEMENT_REASONS.map(() => new Float64Array(count));
  const { level, reason, delta, madeMs, length } = source.ledger.lines;
  await countInSlices(length, line => {
    const row = rowOfLevel[level[line]!]!;
    if (row === NO_ROW || madeMs[line]! >= endMs) return;
    (madeMs[line]! < startMs ? opening : moved[reason[line]!]!)[row]! += delta[line]!;
    closing[row]! += delta[line]!;
  });

  const rows = await indexesWhere(count, row => opening[row] || moved.some(sums => sums[row]));
  const byReason = Object.fromEntries(MOVEMENT_REASONS.map((name, at) => [name, moved[at]]));
  return { period, rows, cells: { ...cells, ...numberCells({ opening, ...byReason, closing }) } };
}
