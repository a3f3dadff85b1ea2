import {
  MOVEMENT_REASON_LABELS,
  MOVEMENT_REASONS,
  type Period,
  type ReportQuery,
  type ViewOf,
} from '@mbi/domain/src/reports';

import { countInSlices } from '../../slices';
import { type Cells, numberCells, personCells } from '../cells';
import { bucketsOf, countDays, type Step } from '../days';
import { groupLevels } from '../grouping';
import { indexesWhere } from '../rows';
import { askedPeriod, select, type Selection, type Source } from '../scope';
import type { Table } from '../table';

const MAX_CHART_POINTS = 100;

type Query = ReportQuery<ViewOf<'movements'>>;
type Flows = Record<'movements' | 'unitsIn' | 'unitsOut', Float64Array>;

const noFlows = (count: number): Flows => ({
  movements: new Float64Array(count),
  unitsIn: new Float64Array(count),
  unitsOut: new Float64Array(count),
});

/** An undo is taken off the side that it reverses: an undone sale is less out, not more in. */
function addTo(flows: Flows, row: number, delta: number, isUndo: boolean): void {
  flows.movements[row]!++;
  if (isUndo ? delta < 0 : delta > 0) flows.unitsIn[row]! += delta;
  else flows.unitsOut[row]! -= delta;
}

/** The rows that a view can have, in order, and which of them a line belongs to. */
interface LineGrouping {
  count: number;
  rowOf(line: number): number;
  cells: Cells;
}

async function groupLines(
  source: Source,
  selection: Selection,
  by: Query['by'],
  period: Period,
): Promise<LineGrouping> {
  const { lines, people } = source.ledger;
  switch (by) {
    case 'reason':
      return {
        count: MOVEMENT_REASONS.length,
        rowOf: line => lines.reason[line]!,
        cells: { reason: row => MOVEMENT_REASON_LABELS[MOVEMENT_REASONS[row]!] },
      };
    case 'user': {
      const inOrder = source.catalogue.people;
      const ranks = people.map(person => inOrder.indexOf(person));
      const cells = personCells(row => inOrder[row]!);
      return { count: inOrder.length, rowOf: line => ranks[lines.person[line]!]!, cells };
    }
    case 'day': {
      const { firstDays, indexOf } = await bucketsOf(period, 'day', source.company.timeZone);
      const cells = { day: (row: number) => firstDays[row]! };
      return { count: firstDays.length, rowOf: line => indexOf(lines.madeMs[line]!), cells };
    }
    default: {
      const { count, rowOfLevel, cells } = await groupLevels(source, selection, by);
      return { count, rowOf: line => rowOfLevel[lines.level[line]!]!, cells };
    }
  }
}

function chartStepOf(period: Period): Step {
  const days = countDays(period);
  if (days <= MAX_CHART_POINTS) return 'day';
  return days <= MAX_CHART_POINTS * 7 ? 'week' : 'month';
}

export async function movementsTable(source: Source, query: Query): Promise<Table> {
  const { period, startMs, endMs } = askedPeriod(source, query);
  const selection = await select(source, query);
  const { count, rowOf, cells } = await groupLines(source, selection, query.by, period);
  const step = chartStepOf(period);
  const { firstDays, indexOf } = await bucketsOf(period, step, source.company.timeZone);
  const overTime = noFlows(firstDays.length);
  const flows = noFlows(count);
  const { people, lines } = source.ledger;
  const { level, person, reason, delta, madeMs, undoneMs } = lines;
  await countInSlices(lines.length, line => {
    if (madeMs[line]! < startMs || madeMs[line]! >= endMs || !selection.levels[level[line]!])
      return;
    if (query.userId && people[person[line]!]!.userId !== query.userId) return;
    if (query.reason && MOVEMENT_REASONS[reason[line]!] !== query.reason) return;
    const isUndo = !Number.isNaN(undoneMs[line]);
    addTo(flows, rowOf(line), delta[line]!, isUndo);
    addTo(overTime, indexOf(madeMs[line]!), delta[line]!, isUndo);
  });

  const points = firstDays.map((day, at) => ({
    day,
    unitsIn: overTime.unitsIn[at]!,
    unitsOut: overTime.unitsOut[at]!,
  }));
  const net = (row: number): number => flows.unitsIn[row]! - flows.unitsOut[row]!;
  return {
    period,
    series: { step, points },
    rows: await indexesWhere(count, row => flows.movements[row]),
    cells: { ...cells, ...numberCells(flows), net },
  };
}
