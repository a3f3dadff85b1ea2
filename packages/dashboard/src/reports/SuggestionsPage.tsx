import { can } from '@mbi/domain';
import type { ReportRow } from '@mbi/domain/src/reports';
import { type ReactElement, useState } from 'react';

import { useCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { Report } from './Report';
import type { ReportColumn } from './tableColumns';
import { TransferDialog } from './TransferDialog';

function reviewColumn(review: (row: ReportRow) => void): ReportColumn {
  return {
    id: 'action',
    header: 'Confirm',
    numeric: true,
    cell: row => (
      <Button aria-label={`Review ${row.name} to ${row.to}`} onClick={() => review(row)}>
        Review
      </Button>
    ),
  };
}

export function SuggestionsPage(): ReactElement {
  const { role } = useCompany();
  const [reviewed, setReviewed] = useState<ReportRow | null>(null);
  const [done, setDone] = useState('');
  return (
    <Report
      name="suggestions"
      periodLabel="Sales"
      lead="From a branch that can spare an item to one that is low. Target = reorder point + daily demand × lead time, or twice a typed minimum."
      empty={{
        title: 'No transfers to suggest',
        advice: 'They appear when one branch is low on an item that another can spare.',
      }}
      adaptColumns={columns =>
        can(role, 'moveStock') ? [...columns, reviewColumn(setReviewed)] : columns
      }
    >
      {done && (
        <p role="status" className="card padded">
          {done}
        </p>
      )}
      {reviewed && (
        <TransferDialog suggestion={reviewed} onDone={setDone} onClose={() => setReviewed(null)} />
      )}
    </Report>
  );
}
