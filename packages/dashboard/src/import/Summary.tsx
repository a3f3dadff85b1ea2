import { formatQuantity } from '@mbi/domain';
import type { ImportResult } from '@mbi/domain/src/imports';
import type { ReactElement } from 'react';

import { Headline } from '../reports/Headline';
import { counted } from './words';

const BRANCHES_NAMED = 10;

export function Summary({ result }: { result: ImportResult }): ReactElement {
  const { created, counts, quantities, notices } = result;
  const branches = created.branches.slice(0, BRANCHES_NAMED).join(', ');
  return (
    <>
      <Headline
        figures={{
          'New items': formatQuantity(created.items),
          'New zones': formatQuantity(created.zones),
          'Quantities set': formatQuantity(quantities.fill + quantities.replace),
          'Rows refused': formatQuantity(counts.skip),
        }}
      />
      {branches && (
        <p>
          <strong>{counted(created.branches.length, 'new branch', 'new branches')}:</strong>{' '}
          {branches}
          {created.branches.length > BRANCHES_NAMED && '…'}
        </p>
      )}
      {notices.length > 0 && (
        <div className="muted">
          {notices.map(notice => (
            <p key={notice}>{notice}</p>
          ))}
        </div>
      )}
    </>
  );
}
