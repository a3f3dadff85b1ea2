import { sortNaturally } from '@mbi/domain';
import {
  MOVEMENT_REASON_LABELS,
  MOVEMENT_REASONS,
  type Period,
  type ReportQuery,
  type ReportRow,
  type ViewOf,
} from '@mbi/domain/src/reports';

import { eachInSlices } from '../../slices';
import { bucketsOf, countDays, type Step } from '../days';
import { Groups } from '../groups';
import type { Line } from '../mirror/ledger';
import { askedPeriod, levelFilter, type Source } from '../scope';
import type { Entry, Table } from '../table';

const MAX_CHART_POINTS = 100;

type Query = ReportQuery<ViewOf<'movements'>>;
type Flow = Required<Pick<ReportRow, 'movements' | 'unitsIn' | 'unitsOut' | 'net'>>;

const noFlow = (): Flow => ({ movements: 0, unitsIn: 0, unitsOut: 0, net: 0 });

/** An undo is taken off the side that it reverses: an undone sale is less out, not more in. */
function addTo(flow: Flow, { delta, undoneMs }: Line): void {
  flow.movements++;
  flow.net += delta;
  const isInward = undoneMs === undefined ? delta > 0 : delta < 0;
  if (isInward) flow.unitsIn += delta;
  else flow.unitsOut -= delta;
}

/** The rows that a view can have, in order, and which of them a line belongs to. */
interface Grouping<Key = unknown> {
  keys: readonly Key[];
  keyOf(line: Line): Key;
  describe(key: Key): Omit<Entry, 'cells'>;
}

const grouping = <Key>(typed: Grouping<Key>): Grouping => typed;

async function groupingOf(source: Source, by: Query['by'], period: Period): Promise<Grouping> {
  const { catalogue, company, ledger } = source;
  switch (by) {
    case 'reason':
      return grouping({
        keys: MOVEMENT_REASONS,
        keyOf: line => line.reason,
        describe: reason => ({ subject: { reason: MOVEMENT_REASON_LABELS[reason] } }),
      });
    case 'branch':
      return grouping({
        keys: catalogue.branches,
        keyOf: line => ledger.levels[line.level]!.branch,
        describe: branch => ({ subject: branch.cells }),
      });
    case 'user':
      return grouping({
        keys: sortNaturally(catalogue.personById.values(), ({ user }) => user),
        keyOf: line => line.person,
        describe: person => ({ subject: person }),
      });
    case 'item': {
      const ranks = ledger.levels.map(({ item }) => item.rank);
      return grouping({
        keys: [...catalogue.items.keys()],
        keyOf: line => ranks[line.level]!,
        describe: rank => ({ item: catalogue.items[rank] }),
      });
    }
    case 'day': {
      const { firstDays, indexOf } = await bucketsOf(period, 'day', company.timeZone);
      return grouping({
        keys: firstDays,
        keyOf: line => firstDays[indexOf(line.madeMs)]!,
        describe: day => ({ subject: { day } }),
      });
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
  const { userId, reason } = query;
  const isChosen = await levelFilter(source, query);
  const { keys, keyOf, describe } = await groupingOf(source, query.by, period);
  const step = chartStepOf(period);
  const { firstDays, indexOf } = await bucketsOf(period, step, source.company.timeZone);
  const overTime = firstDays.map(noFlow);
  const flows = new Groups(noFlow);
  await source.ledger.each(line => {
    if (line.madeMs < startMs || line.madeMs >= endMs || !isChosen(line.level)) return;
    if ((userId && line.person.userId !== userId) || (reason && line.reason !== reason)) return;
    addTo(flows.of(keyOf(line)), line);
    addTo(overTime[indexOf(line.madeMs)]!, line);
  });

  const entries: Entry[] = [];
  await eachInSlices(keys, key => {
    const cells = flows.get(key);
    if (cells) entries.push(Object.assign(describe(key), { cells }));
  });
  const points = overTime.map(({ unitsIn, unitsOut }, at) => ({
    day: firstDays[at]!,
    unitsIn,
    unitsOut,
  }));
  return { period, series: { step, points }, entries };
}
