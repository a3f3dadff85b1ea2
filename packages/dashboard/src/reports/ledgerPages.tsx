import { formatDelta, formatQuantity } from '@mbi/domain';
import type { ReportPage } from '@mbi/domain/src/reports';
import { lazy, type ReactElement, Suspense } from 'react';

import { Problem } from '../components/States';
import { Headline } from './Headline';
import { Report } from './Report';
import { formatCell } from './tableColumns';

const NoChart = (): ReactElement => (
  <Problem>The chart could not be loaded. Reload the page.</Problem>
);
const MovementsChart = lazy(() => import('./MovementsChart').catch(() => ({ default: NoChart })));

const LONGER_PERIOD = 'Choose a longer period, or fewer filters.';

const stockSummary = ({ totals }: ReportPage): ReactElement => (
  <Headline figures={{ 'Units in stock': formatCell(totals, 'quantity') }} />
);

export function StockPage(): ReactElement {
  return (
    <Report
      name="stock"
      lead="What is where, now or at the end of any day."
      empty={{ title: 'No stock', advice: 'Receive stock in the app, or import a file.' }}
      summary={stockSummary}
    />
  );
}

function movementsSummary({ series, columns }: ReportPage): ReactElement | undefined {
  if (!series) return undefined;
  const unitsIn = series.points.reduce((sum, point) => sum + point.unitsIn, 0);
  const unitsOut = series.points.reduce((sum, point) => sum + point.unitsOut, 0);
  return (
    <>
      <Headline
        figures={{
          'Units in': formatQuantity(unitsIn),
          'Units out': formatQuantity(unitsOut),
          Net: formatDelta(unitsIn - unitsOut),
        }}
      />
      {/* Single movements are there to be read, so they get the chart's room. */}
      {!columns.includes('madeAt') && (
        <Suspense fallback={<div className="card chart" />}>
          <MovementsChart {...series} />
        </Suspense>
      )}
    </>
  );
}

export function MovementsPage(): ReactElement {
  return (
    <Report
      name="movements"
      lead="What came into a zone or left it, on the day when it happened. What was undone is left out."
      empty={{ title: 'No movements in this period', advice: LONGER_PERIOD }}
      summary={movementsSummary}
    />
  );
}

const balancesSummary = ({ totals }: ReportPage): ReactElement => (
  <Headline
    figures={{
      Opening: formatCell(totals, 'opening'),
      Movements: formatDelta((totals.closing ?? 0) - (totals.opening ?? 0)),
      Closing: formatCell(totals, 'closing'),
    }}
  />
);

export function BalancesPage(): ReactElement {
  return (
    <Report
      name="balances"
      lead="The stock at the start of a period, plus its movements, is the stock at its end."
      empty={{ title: 'No stock in this period', advice: LONGER_PERIOD }}
      summary={balancesSummary}
    />
  );
}

const transfersSummary = ({ totals }: ReportPage): ReactElement => (
  <Headline figures={{ 'Units moved': formatCell(totals, 'quantity') }} />
);

export function TransfersPage(): ReactElement {
  return (
    <Report
      name="transfers"
      lead="Stock that went from one branch to another. What was undone does not count."
      empty={{ title: 'No transfers between branches in this period', advice: LONGER_PERIOD }}
      summary={transfersSummary}
    />
  );
}

export function RejectionsPage(): ReactElement {
  return (
    <Report
      name="rejections"
      lead="Changes that the server refused, and why. None of them changed the stock."
      empty={{ title: 'Nothing was rejected in this period', advice: LONGER_PERIOD }}
    />
  );
}
