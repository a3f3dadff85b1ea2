import {
  demandOf,
  MOVEMENT_REASONS,
  policyOf,
  type ReportFilters,
  type ReportNotes,
  type StockFigures,
  stockFigures,
} from '@mbi/domain/src/reports';

import { countInSlices } from '../../slices';
import { type Cells, numberCells } from '../cells';
import { addDays, type Buckets, bucketsOf, periodOf, type Span, spanOf } from '../days';
import { type Grouping, NO_ROW, sumByRow } from '../grouping';
import { indexesWhere, sortByRank } from '../rows';
import type { Source } from '../scope';

const DEFAULT_HISTORY_DAYS = 90;
const SOLD = MOVEMENT_REASONS.indexOf('sold');

/** The calculations for each row of a grouping. */
export interface Outlook {
  notes: Required<Pick<ReportNotes, 'period' | 'policy'>>;
  quantity: Float64Array;
  unitsSold: Float64Array;
  /** Null with too little history. */
  figuresIn(row: number): StockFigures | null;
  cells: Cells;
}

/** For each row, the sum of its daily sales and the sum of their squares. */
async function sumSales(
  { ledger }: Source,
  { count, rowOfLevel }: Grouping,
  days: Buckets & Span,
): Promise<Record<'unitsSold' | 'squares', Float64Array>> {
  const { level, reason, delta, madeMs, undoneMs, length } = ledger.lines;
  const { startMs, endMs, indexOf } = days;
  // An undo counts on the day of its sale, so a mistake leaves no trace in the deviation.
  const soldMsOf = (line: number): number =>
    (Number.isNaN(undoneMs[line]) ? madeMs : undoneMs)[line]!;
  const dayOf = (line: number): number => indexOf(soldMsOf(line));
  const sales = await indexesWhere(
    length,
    line =>
      reason[line] === SOLD &&
      soldMsOf(line) >= startMs &&
      soldMsOf(line) < endMs &&
      rowOfLevel[level[line]!] !== NO_ROW,
  );
  const dayByDay = await sortByRank(sales, days.firstDays.length, dayOf);

  const unitsSold = new Float64Array(count);
  const squares = new Float64Array(count);
  const lastDay = new Int32Array(count);
  const soldThatDay = new Float64Array(count);
  await countInSlices(dayByDay.length, at => {
    const line = dayByDay[at]!;
    const row = rowOfLevel[level[line]!]!;
    const day = dayOf(line);
    const before = lastDay[row] === day ? soldThatDay[row]! : 0;
    const after = before - delta[line]!;
    unitsSold[row]! -= delta[line]!;
    squares[row]! += after * after - before * before;
    soldThatDay[row] = after;
    lastDay[row] = day;
  });
  return { unitsSold, squares };
}

/** For each row, the period's days from its first movement on. */
async function countHistory(
  { ledger }: Source,
  { count, rowOfLevel }: Grouping,
  days: Buckets & Span,
): Promise<Int32Array> {
  const { firstMovedMs } = ledger.levels;
  const history = new Int32Array(count);
  await countInSlices(rowOfLevel.length, level => {
    const row = rowOfLevel[level]!;
    if (row === NO_ROW || firstMovedMs[level]! >= days.endMs) return;
    const since = days.firstDays.length - days.indexOf(firstMovedMs[level]!);
    history[row] = Math.max(history[row]!, since);
  });
  return history;
}

/** By default from the sales of the 90 days up to yesterday, since today's are not all in. */
export async function outlookOf(
  source: Source,
  filters: ReportFilters,
  grouping: Grouping,
): Promise<Outlook> {
  const { company, today, ledger } = source;
  // Days that have not come yet are not days without sales.
  const to = filters.to && filters.to > today ? today : filters.to;
  const period = periodOf({ from: filters.from, to }, addDays(today, -1), DEFAULT_HISTORY_DAYS);
  const days = {
    ...spanOf(period, company.timeZone),
    ...(await bucketsOf(period, 'day', company.timeZone)),
  };
  const policy = { ...policyOf(company), serviceLevel: company.serviceLevel };

  const quantity = await sumByRow(grouping, ledger.levels.quantity);
  const { unitsSold, squares } = await sumSales(source, grouping, days);
  const historyDays = await countHistory(source, grouping, days);
  const figuresIn = (row: number): StockFigures | null => {
    const demand = demandOf({
      days: historyDays[row]!,
      units: unitsSold[row]!,
      sumOfSquares: squares[row]!,
    });
    return demand && stockFigures(quantity[row]!, demand, policy);
  };
  const cells: Cells = {
    ...grouping.cells,
    ...numberCells({ quantity, unitsSold, historyDays }),
    dailyDemand: row => figuresIn(row)?.dailyDemand ?? null,
    deviation: row => figuresIn(row)?.deviation ?? null,
    daysOfCover: row => figuresIn(row)?.daysOfCover ?? null,
    safetyStock: row => figuresIn(row)?.safetyStock ?? null,
    reorderPoint: row => figuresIn(row)?.reorderPoint ?? null,
    note: row => {
      if (!figuresIn(row)) return 'Too little history';
      return unitsSold[row] === 0 ? 'No sales' : null;
    },
  };
  return { notes: { period, policy }, quantity, unitsSold, figuresIn, cells };
}
