import { searchAmong, searchTextOf } from '@mbi/domain';
import {
  MOVEMENT_REASONS,
  type MovementReason,
  type Period,
  type ReportNotes,
  type ReportQuery,
  type ViewOf,
} from '@mbi/domain/src/reports';
import { type Expression, sql } from 'kysely';

import { addDays, countDays, dayIndexOf, firstDayOf, type Step } from '../days';
import { type Lines, standingLines, trueDelta } from '../ledger';
import { listTable } from '../list';
import { sortedBy } from '../order';
import { askedPeriod, isAmong, isFound, readAll, type Source } from '../source';
import type { Table } from '../table';

const MAX_CHART_POINTS = 100;

type Query = ReportQuery<ViewOf<'movements'>>;
type Flow<Key> = Record<'movements' | 'unitsIn' | 'unitsOut' | 'net', number> & { key: Key };

function readFlows<Key>(source: Source, lines: Lines, key: Expression<Key>): Promise<Flow<Key>[]> {
  const changes = lines.select([sql<Key>`${key}`.as('key'), trueDelta.as('delta')]);
  return readAll(
    source,
    source.tx
      .selectFrom(changes.as('changes'))
      .select([
        'key',
        sql<number>`count(*)`.as('movements'),
        sql<number>`sum(case when delta > 0 then delta else 0 end)`.as('unitsIn'),
        sql<number>`sum(case when delta < 0 then -delta else 0 end)`.as('unitsOut'),
        sql<number>`sum(delta)`.as('net'),
      ])
      .groupBy('key')
      .$castTo<Flow<Key>>(),
  );
}

function chartStepOf(days: number): Step {
  if (days <= MAX_CHART_POINTS) return 'day';
  return days <= MAX_CHART_POINTS * 7 ? 'week' : 'month';
}

function seriesOf(period: Period, flows: Flow<number>[]): ReportNotes['series'] {
  const days = countDays(period);
  const step = chartStepOf(days);
  const byDay = new Map(flows.map(flow => [flow.key, flow]));
  const points: { day: string; unitsIn: number; unitsOut: number }[] = [];
  for (let index = 0; index < days; index++) {
    const day = addDays(period.from, index);
    if (index === 0 || firstDayOf(step, day) === day) points.push({ day, unitsIn: 0, unitsOut: 0 });
    points.at(-1)!.unitsIn += byDay.get(index)?.unitsIn ?? 0;
    points.at(-1)!.unitsOut += byDay.get(index)?.unitsOut ?? 0;
  }
  return { step, points };
}

/** Each word of the search may be in the item or in the note. */
async function searchWithNotes(source: Source, lines: Lines, search = ''): Promise<Lines> {
  if (!search) return lines;
  const noted = await readAll(
    source,
    lines.select('note').where('note', 'is not', null).distinct(),
  );
  const notes = noted.map(({ note }) => ({ note: note!, text: searchTextOf([note!]) }));
  const tests = [...new Set(search.split(/\s+/))].map(word => {
    const found = searchAmong(notes, word, ({ text }) => text).map(({ note }) => note);
    return sql<boolean>`(${isFound(source, word)} or ${isAmong('note', found)})`;
  });
  return lines.where(({ and }) => and(tests));
}

const otherLeg = sql<string | null>`case when reason = 'transfer' then (
  select "zoneId" from movements leg where leg."companyId" = movements."companyId"
    and leg.position = movements.position and leg.line = 1 - movements.line) end`;

export async function movementsTable(source: Source, query: Query): Promise<Table> {
  const { by, search } = query;
  const { period, ...span } = askedPeriod(source, query);
  const lines =
    by === 'movement'
      ? await searchWithNotes(source, standingLines(source, { ...query, search: '' }, span), search)
      : standingLines(source, query, span);
  const daily = await readFlows(
    source,
    lines,
    dayIndexOf(sql.ref('madeAt'), period, source.company.timeZone),
  );
  const notes = { period, series: seriesOf(period, daily) };

  if (by === 'movement') {
    const list = lines.select([
      'position',
      'line',
      'madeAt',
      'itemId',
      'branchId',
      'zoneId',
      'userId',
      'note',
      'reason as reasonId',
      'counted as found',
      otherLeg.as('otherId'),
      trueDelta.as('delta'),
    ]);
    const sumOf = (key: 'movements' | 'net'): number =>
      daily.reduce((sum, flow) => sum + flow[key], 0);
    const paged = { count: sumOf('movements'), totals: { delta: sumOf('net') } };
    return { ...notes, ...(await listTable(source, list, paged, query)) };
  }
  if (by === 'day') {
    const rows = sortedBy(daily, ({ key }) => key).map(flow => ({
      ...flow,
      day: addDays(period.from, flow.key),
    }));
    return { ...notes, rows };
  }
  const flows = await readFlows(source, lines, sql.ref<string>(by === 'reason' ? by : `${by}Id`));
  const rows = flows.map(flow => Object.assign(flow, { [`${by}Id`]: flow.key }));
  return {
    ...notes,
    rows:
      by === 'reason'
        ? sortedBy(rows, ({ key }) => MOVEMENT_REASONS.indexOf(key as MovementReason))
        : rows,
  };
}
