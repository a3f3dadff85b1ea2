import type { CatalogueRecord } from '@mbi/domain';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components';

import type { RecordNoun } from './kinds';

/** Stands in for the screen of a record that was deleted, or that this company never had. */
export function MissingRecord({
  noun,
  record,
}: {
  noun: RecordNoun;
  record?: CatalogueRecord;
}): ReactNode {
  return (
    <Screen title={record?.name ?? 'Not found'}>
      <EmptyState
        icon={record ? 'trash-can-outline' : 'help-circle-outline'}
        title={record ? `This ${noun} was deleted` : `No such ${noun}`}
        message={
          record
            ? 'Its history is still in Activity.'
            : 'It belongs to another company, or the change that created it was rejected.'
        }
      />
    </Screen>
  );
}
