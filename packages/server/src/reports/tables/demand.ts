import {
  type Policy,
  policyOf,
  type ReportFilters,
  type ReportNotes,
} from '@mbi/domain/src/reports';

import { eachInSlices } from '../../slices';
import { addDays, type Buckets, bucketsOf, periodOf, type Span, spanOf } from '../days';
import type { BranchNode, ItemNode, Level } from '../mirror/records';
import { eachItem, type Source } from '../scope';
import type { Entry } from '../table';
import { FigureCells } from './figures';

const DEFAULT_HISTORY_DAYS = 90;

/** An item in one branch, or in the whole company. */
export interface Position extends Entry<FigureCells> {
  item: ItemNode;
  branch: BranchNode | undefined;
  levels: Level[];
}

interface Outlook extends Required<Pick<ReportNotes, 'period' | 'policy'>> {
  /** By item, then by branch. */
  positions: Position[];
}

async function findPositions(
  source: Source,
  filters: ReportFilters,
  perBranch: boolean,
  policy: Policy,
): Promise<Position[]> {
  const { quantities } = source.ledger;
  const positions: Position[] = [];
  const add = (item: ItemNode, levels: Level[], branch?: BranchNode): void => {
    const quantity = levels.reduce((sum, { index }) => sum + quantities[index]!, 0);
    const cells = new FigureCells(quantity, policy);
    positions.push({ item, branch, levels, subject: branch?.cells, cells });
  };
  await eachItem(source, filters, (item, levels) => {
    if (item.deleted || (filters.branchId && levels.length === 0)) return;
    if (!perBranch) return add(item, levels);
    let start = 0;
    levels.forEach(({ branch }, at) => {
      if (levels[at + 1]?.branch === branch) return;
      if (!branch.record.deletedAt) add(item, levels.slice(start, at + 1), branch);
      start = at + 1;
    });
  });
  return positions;
}

/** For each sale of one day, the index of its position and its units. */
interface DaySales {
  sellers: number[];
  units: number[];
}

async function salesByDay(
  { ledger }: Source,
  positions: Position[],
  span: Span,
  days: Buckets,
): Promise<DaySales[]> {
  const positionOfLevel = new Int32Array(ledger.levels.length).fill(-1);
  await eachInSlices(positions, ({ levels }, position) => {
    for (const { index } of levels) positionOfLevel[index] = position;
  });
  const sales = days.firstDays.map((): DaySales => ({ sellers: [], units: [] }));
  await ledger.each(({ level, reason, delta, madeMs, undoneMs }) => {
    // An undo counts on the day of its sale, so a mistake leaves no trace in the deviation.
    const soldMs = undoneMs ?? madeMs;
    if (reason !== 'sold' || soldMs < span.startMs || soldMs >= span.endMs) return;
    if (positionOfLevel[level] === -1) return;
    const { sellers, units } = sales[days.indexOf(soldMs)]!;
    sellers.push(positionOfLevel[level]!);
    units.push(-delta);
  });
  return sales;
}

/** For each position, the sum of its daily sales and the sum of their squares. */
async function sumSales(
  sales: DaySales[],
  count: number,
): Promise<{ sums: Float64Array; squares: Float64Array }> {
  const sums = new Float64Array(count);
  const squares = new Float64Array(count);
  const thatDay = new Float64Array(count);
  for (const { sellers, units } of sales) {
    await eachInSlices(sellers, (position, sale) => (thatDay[position]! += units[sale]!));
    await eachInSlices(sellers, position => {
      sums[position]! += thatDay[position]!;
      squares[position]! += thatDay[position]! ** 2;
      thatDay[position] = 0;
    });
  }
  return { sums, squares };
}

/** By default the sales of the 90 days up to yesterday, since today's are not all in. */
export async function outlookOf(
  source: Source,
  filters: ReportFilters,
  perBranch: boolean,
): Promise<Outlook> {
  const { company, today, ledger } = source;
  // Days that have not come yet are not days without sales.
  const to = filters.to && filters.to > today ? today : filters.to;
  const period = periodOf({ from: filters.from, to }, addDays(today, -1), DEFAULT_HISTORY_DAYS);
  const span = spanOf(period, company.timeZone);
  const days = await bucketsOf(period, 'day', company.timeZone);
  const policy = { ...policyOf(company), serviceLevel: company.serviceLevel };

  const positions = await findPositions(source, filters, perBranch, policy);
  const sales = await salesByDay(source, positions, span, days);
  const { sums, squares } = await sumSales(sales, positions.length);
  await eachInSlices(positions, ({ levels, cells }, at) => {
    const firstMs = levels.reduce(
      (first, { index }) => Math.min(first, ledger.firstMovedMs[index]!),
      Infinity,
    );
    if (firstMs >= span.endMs) return;
    cells.unitsSold = sums[at]!;
    cells.sumOfSquares = squares[at]!;
    cells.historyDays = days.firstDays.length - days.indexOf(firstMs);
  });
  return { period, policy, positions };
}
