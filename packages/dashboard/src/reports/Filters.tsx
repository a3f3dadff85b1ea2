import {
  MOVEMENT_REASON_LABELS,
  REPORT_DAYS,
  type ReportFilters,
  SHORTAGE_LABELS,
} from '@mbi/domain/src/reports';
import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useCompany } from '../company/useCompany';
import { SelectField, TextField } from '../components/Field';
import type { OpenReport } from './useReport';

const TYPING_PAUSE_MS = 250;

interface TypedProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'> {
  value: string;
  onChange(value: string): void;
}

/** Reports its value once typing pauses, and never a year that is half typed. */
function TypedFilter({ value, onChange, ...input }: TypedProps): ReactElement {
  const [draft, setDraft] = useState(value);
  const report = useDebouncedCallback(onChange, TYPING_PAUSE_MS);
  useEffect(() => {
    if (!report.isPending()) setDraft(value);
  }, [value, report]);
  useEffect(() => report.cancel, [report]);
  return (
    <TextField
      {...input}
      value={draft}
      onChange={({ target }) => {
        setDraft(target.value);
        if (target.validity.valid) report(target.value);
        else report.cancel();
      }}
    />
  );
}

interface Choice {
  id: string;
  name: string;
}

const choicesOf = (labels: Record<string, string>): Choice[] =>
  Object.entries(labels).map(([id, name]) => ({ id, name }));

interface Props {
  filters: readonly (keyof ReportFilters)[];
  report: OpenReport;
  periodLabel?: string;
}

export function Filters({ filters, report, periodLabel = 'Period' }: Props): ReactElement {
  const { params, change, query } = report;
  const { branches, zones, people, today } = useCompany();
  const period = query.data?.period;

  const typed = (key: string, label: string, input: Partial<TypedProps>): ReactElement => (
    <TypedFilter
      key={key}
      label={label}
      {...input}
      value={params[key] ?? input.value ?? ''}
      // Changing one end of a default period must not move the other.
      onChange={value => change({ ...(key === 'search' ? {} : period), [key]: value })}
    />
  );
  const day = (key: string, label: string, value?: string): ReactElement =>
    typed(key, label, { type: 'date', ...REPORT_DAYS, value });
  const choice = (key: string, label: string, all: string, options: Choice[]): ReactElement => (
    <SelectField
      key={key}
      label={label}
      value={params[key] ?? ''}
      onChange={({ target }) =>
        change({ ...(key === 'branchId' && { zoneId: '' }), [key]: target.value })
      }
    >
      <option value="">{all}</option>
      {options.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </SelectField>
  );

  const zonesHere = zones.filter(zone => zone.branchId === params.branchId);
  const placeholder = params.by === 'movement' ? 'Item or note' : 'Name, SKU or barcode';
  const controls: Record<keyof ReportFilters, ReactElement | false> = {
    search: typed('search', 'Search', { type: 'search', placeholder }),
    asOf: day('asOf', 'As of', today),
    from: day('from', `${periodLabel} from`, period?.from),
    to: day('to', 'To', period?.to),
    branchId: choice('branchId', 'Branch', 'All branches', branches),
    zoneId: zonesHere.length > 0 && choice('zoneId', 'Zone', 'All zones', zonesHere),
    soldOut: choice('soldOut', 'Sold out', 'Left out', choicesOf({ true: 'Included' })),
    userId: choice('userId', 'User', 'Everyone', people),
    reason: choice('reason', 'Reason', 'All reasons', choicesOf(MOVEMENT_REASON_LABELS)),
    status: choice('status', 'Status', 'Low and out', choicesOf(SHORTAGE_LABELS)),
  };
  return (
    <div role="search" aria-label="Filters" className="filters">
      {Object.entries(controls).map(
        ([key, control]) => filters.includes(key as keyof ReportFilters) && control,
      )}
    </div>
  );
}
