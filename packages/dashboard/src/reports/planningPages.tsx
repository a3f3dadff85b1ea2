import { formatQuantity } from '@mbi/domain';
import type { ReportPage, ReportRow } from '@mbi/domain/src/reports';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { formatPrecisely } from './format';
import { FormulaDialog } from './FormulaDialog';
import { Headline } from './Headline';
import { Report } from './Report';
import { formatCell, type ReportColumn } from './tableColumns';

// These are shown with the formulas.
const WORKINGS = ['historyDays', 'deviation', 'note', 'minimum'];
const CALCULATED = ['dailyDemand', 'daysOfCover', 'safetyStock', 'reorderPoint', 'abc'] as const;
type Calculated = (typeof CALCULATED)[number];

const isCalculated = (id: string): id is Calculated => CALCULATED.includes(id as Calculated);

/** The cell as a button to its formula. Where there is no figure, the first such cell says why. */
function explainedCell(
  column: ReportColumn,
  key: Calculated,
  row: ReportRow,
  explain: () => void,
): ReactElement {
  const missing = row[key] === null;
  const isTyped = key === 'reorderPoint' && typeof row.minimum === 'number';
  const figure = isTyped ? `Minimum ${formatCell(row, 'minimum')}` : column.cell(row);
  if (missing && key !== CALCULATED.find(other => row[other] === null)) {
    return <span className="muted">–</span>;
  }
  return (
    <button
      type="button"
      className={missing ? 'explained muted' : 'explained'}
      title="Show the formula"
      onClick={explain}
    >
      {missing ? row.note : figure}
    </button>
  );
}

function PlanningReport(props: ComponentProps<typeof Report>): ReactElement {
  const [explained, setExplained] = useState<{ row: ReportRow; page: ReportPage } | null>(null);
  const adaptColumns = (columns: ReportColumn[], page: ReportPage): ReportColumn[] =>
    columns
      .filter(({ id }) => !WORKINGS.includes(id))
      .map(column => {
        const { id } = column;
        if (!isCalculated(id)) return column;
        return {
          ...column,
          cell: row => explainedCell(column, id, row, () => setExplained({ row, page })),
        };
      });
  return (
    <Report {...props} periodLabel="Sales" adaptColumns={adaptColumns}>
      {explained && <FormulaDialog {...explained} onClose={() => setExplained(null)} />}
    </Report>
  );
}

const policySummary = ({ policy }: ReportPage): ReactElement | undefined =>
  policy && (
    <Headline
      figures={{
        'Lead time in days': formatPrecisely(policy.leadTimeDays),
        'Service level': `${formatPrecisely(policy.serviceLevel * 100)}%`,
      }}
    />
  );

export function CalculationsPage(): ReactElement {
  return (
    <PlanningReport
      name="calculations"
      lead="From the sales of the chosen days and today’s stock. Select a figure to see its formula."
      empty={{ title: 'No items yet', advice: 'Add items in the app, or import a file.' }}
      summary={policySummary}
    />
  );
}

const shortageSummary = ({ count }: ReportPage): ReactElement => (
  <Headline figures={{ 'To restock': formatQuantity(count) }} />
);

export function LowStockPage(): ReactElement {
  return (
    <PlanningReport
      name="low-stock"
      lead="Out of stock, or at or below its minimum. With no minimum, the chosen days’ sales give a reorder point."
      empty={{ title: 'Nothing is low', advice: 'Items appear here when it is time to reorder.' }}
      summary={shortageSummary}
    />
  );
}
