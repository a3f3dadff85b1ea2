import {
  demandOf,
  policyOf,
  type ReportFilters,
  type ReportNotes,
  type SalesHistory,
  type StockFigures,
  stockFigures,
} from '@mbi/domain/src/reports';

import { addDays, type Buckets, bucketsOf, periodOf, type Span, spanOf } from '../days';
import type { BranchNode, ItemNode, Level } from '../mirror/records';
import { eachItem, type Source } from '../scope';
import { eachInSlices } from '../slices';

const DEFAULT_HISTORY_DAYS = 90;

/** An item in one branch, or in the whole company. */
export interface Position extends SalesHistory {
  item: ItemNode;
  branch: BranchNode | undefined;
  levels: Level[];
  quantity: number;
  firstMovedMs: number;
  figures: StockFigures | null;
  /** While the days are added up, the one in hand and its sales so far. */
  day: number;
  unitsThatDay: number;
}

export interface Outlook extends Required<Pick<ReportNotes, 'period' | 'policy'>> {
  /** By item, then by branch. */
  positions: Position[];
}

function emptyPosition(item: ItemNode, branch?: BranchNode): Position {
  return {
    item,
    branch,
    levels: [],
    quantity: 0,
    firstMovedMs: Infinity,
    figures: null,
    days: 0,
    units: 0,
    sumOfSquares: 0,
    day: -1,
    unitsThatDay: 0,
  };
}

async function findPositions(
  source: Source,
  filters: ReportFilters,
  perBranch: boolean,
): Promise<Position[]> {
  const positions: Position[] = [];
  await eachItem(source, filters, (item, levels) => {
    if (item.deleted || (filters.branchId && levels.length === 0)) return;
    if (!perBranch) positions.push(emptyPosition(item));
    for (const level of levels) {
      if (perBranch && level.branch.record.deletedAt) continue;
      let position = positions.at(-1);
      if (position?.item !== item || (perBranch && position.branch !== level.branch)) {
        positions.push((position = emptyPosition(item, level.branch)));
      }
      position.levels.push(level);
      position.quantity += level.quantity;
      position.firstMovedMs = Math.min(position.firstMovedMs, level.firstMovedMs);
    }
  });
  return positions;
}

async function addSales(
  { ledger }: Source,
  positions: Position[],
  span: Span,
  days: Buckets,
): Promise<void> {
  const positionOf = new Array<Position | undefined>(ledger.levels.length);
  await eachInSlices(positions, position => {
    for (const level of position.levels) positionOf[level.index] = position;
  });
  const salesByDay = days.firstDays.map(() => ({ of: [] as Position[], units: [] as number[] }));
  await ledger.each(({ level, reason, delta, madeMs, undoneMs }) => {
    // An undo counts on the day of its sale, so a mistake leaves no trace in the deviation.
    const soldMs = undoneMs ?? madeMs;
    if (reason !== 'sold' || soldMs < span.startMs || soldMs >= span.endMs) return;
    const position = positionOf[level.index];
    if (!position) return;
    const sales = salesByDay[days.indexOf(soldMs)]!;
    sales.of.push(position);
    sales.units.push(-delta);
  });
  for (const [day, sales] of salesByDay.entries()) {
    await eachInSlices(sales.of, (position, index) => {
      const units = sales.units[index]!;
      const before = position.day === day ? position.unitsThatDay : 0;
      position.day = day;
      position.unitsThatDay = before + units;
      position.units += units;
      position.sumOfSquares += (before + units) ** 2 - before ** 2;
    });
  }
}

/** By default the sales of the 90 days up to yesterday, since today's are not all in. */
export async function outlookOf(
  source: Source,
  filters: ReportFilters,
  perBranch: boolean,
): Promise<Outlook> {
  const { company, today } = source;
  // Days that have not come yet are not days without sales.
  const to = filters.to && filters.to > today ? today : filters.to;
  const period = periodOf({ from: filters.from, to }, addDays(today, -1), DEFAULT_HISTORY_DAYS);
  const span = spanOf(period, company.timeZone);
  const days = await bucketsOf(period, 'day', company.timeZone);
  const policy = { ...policyOf(company), serviceLevel: company.serviceLevel };

  const positions = await findPositions(source, filters, perBranch);
  await addSales(source, positions, span, days);
  await eachInSlices(positions, position => {
    if (position.firstMovedMs >= span.endMs) return;
    position.days = days.firstDays.length - days.indexOf(position.firstMovedMs);
    const demand = demandOf(position);
    position.figures = demand && stockFigures(position.quantity, demand, policy);
  });
  return { period, policy, positions };
}
