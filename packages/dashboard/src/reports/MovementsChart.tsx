import { formatQuantity } from '@mbi/domain';
import type { ReportPage } from '@mbi/domain/src/reports';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

import { formatDay } from './format';

const BARS = [
  { dataKey: 'unitsIn', name: 'In', fill: 'color-mix(in srgb, var(--muted) 70%, var(--card))' },
  { dataKey: 'unitsOut', name: 'Out', fill: 'var(--ink)' },
];
const AXIS = { tickLine: false, axisLine: false, tick: { fill: 'var(--muted)' } };
const TOOLTIP = {
  cursor: { fill: 'var(--fill)' },
  contentStyle: { background: 'var(--card)', borderColor: 'var(--line)', borderRadius: 10 },
  itemStyle: { color: 'var(--ink)', padding: 0 },
};

export default function MovementsChart(props: NonNullable<ReportPage['series']>): ReactElement {
  const { step, points } = props;
  const title = `Units in and out each ${step}`;
  const tickFormat = new Intl.DateTimeFormat(undefined, {
    month: 'short',
    timeZone: 'UTC',
    ...(step === 'month' ? { year: 'numeric' } : { day: 'numeric' }),
  });
  return (
    <figure className="card chart">
      <figcaption>
        <span className="grow">{title}</span>
        {BARS.map(({ name, fill }) => (
          <span key={name}>
            <span className="swatch" style={{ background: fill }} />
            {name}
          </span>
        ))}
      </figcaption>
      <BarChart responsive className="chart-space" data={points} barGap={1} aria-label={title}>
        <CartesianGrid vertical={false} stroke="var(--line)" />
        <XAxis
          {...AXIS}
          dataKey="day"
          minTickGap={32}
          tickFormatter={(day: string) => tickFormat.format(new Date(day))}
        />
        <YAxis {...AXIS} width="auto" allowDecimals={false} tickFormatter={formatQuantity} />
        <Tooltip
          {...TOOLTIP}
          isAnimationActive={false}
          labelFormatter={day => `${step === 'day' ? '' : 'From '}${formatDay(String(day))}`}
          formatter={units => formatQuantity(Number(units))}
        />
        {BARS.map(bar => (
          <Bar
            key={bar.name}
            {...bar}
            maxBarSize={24}
            radius={[2, 2, 0, 0]}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
    </figure>
  );
}
