import {
  ABC_SHARES,
  type ColumnKey,
  COLUMNS,
  MIN_HISTORY_DAYS,
  type ReportPage,
  type ReportRow,
} from '@mbi/domain/src/reports';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { formatPeriod, formatPrecisely } from './format';
import { formatCell } from './tableColumns';

interface Props {
  row: ReportRow;
  page: ReportPage;
  onClose(): void;
}

/** Each figure's formula in words, then with this row's numbers. */
function formulasOf({ row, page: { policy } }: Props): [ColumnKey, string, string?][] {
  const n = (figure: number | null = null): string => formatPrecisely(figure ?? 0);
  const leadTime = n(policy?.leadTimeDays);
  return [
    ['dailyDemand', 'units sold ÷ days of history', `${n(row.unitsSold)} ÷ ${n(row.historyDays)}`],
    [
      'deviation',
      'σ, the sample standard deviation of daily sales. Days without sales count as 0.',
    ],
    ['daysOfCover', 'quantity ÷ daily demand', `${n(row.quantity)} ÷ ${n(row.dailyDemand)}`],
    [
      'safetyStock',
      `z × σ × √lead time, with z for a service level of ${n((policy?.serviceLevel ?? 0) * 100)}%`,
      `${n(policy?.z)} × ${n(row.deviation)} × √${leadTime}`,
    ],
    typeof row.minimum === 'number'
      ? ['reorderPoint', 'The minimum that a manager set in the app stands in for the calculation.']
      : [
          'reorderPoint',
          'daily demand × lead time + safety stock',
          `${n(row.dailyDemand)} × ${leadTime} + ${n(row.safetyStock)}`,
        ],
    [
      'abc',
      `The best sellers are A up to ${n(ABC_SHARES.A * 100)}% of all units sold, ` +
        `then B up to ${n(ABC_SHARES.B * 100)}%. The rest are C.`,
    ],
  ];
}

export function FormulaDialog(props: Props): ReactElement {
  const { row, page, onClose } = props;
  const scope = [row.branch, page.period && `Sales of ${formatPeriod(page.period)}`];
  return (
    <Dialog title={row.name ?? ''} lead={scope.filter(Boolean).join(' · ')} onClose={onClose}>
      {close => (
        <>
          {row.dailyDemand === null && (
            <p>
              <strong>Too little history.</strong> The figures need {MIN_HISTORY_DAYS} days since
              the item’s first movement, and this period has {row.historyDays}.
            </p>
          )}
          <dl className="formulas">
            {formulasOf(props)
              .filter(([key]) => page.columns.includes(key))
              .map(([key, formula, worked]) => (
                <div key={key}>
                  <dt>
                    {COLUMNS[key].label} <span>{formatCell(row, key) || '–'}</span>
                  </dt>
                  <dd>{formula}</dd>
                  {worked && row[key] !== null && <dd>{worked}</dd>}
                </div>
              ))}
          </dl>
          <Button onClick={close}>Close</Button>
        </>
      )}
    </Dialog>
  );
}
