import { type ReactNode, useDeferredValue, useMemo } from 'react';

import { Group, Row } from '@/components';
import { useNavigate } from '@/navigation';

import { keyOfEntry } from './entries';
import { ItemEntryRow } from './EntryRow';
import { useActivity } from './useActivity';

const ENTRIES_SHOWN = 5;

export function RecentActivity({ itemId }: { itemId: string }): ReactNode {
  const navigate = useNavigate();
  const filter = useMemo(() => ({ itemId }), [itemId]);
  const { hasOlder, failure, ...latest } = useActivity(filter, ENTRIES_SHOWN);
  // After a save, the new quantity is painted first.
  const entries = useDeferredValue(latest.entries);
  const shown = entries.slice(0, ENTRIES_SHOWN);
  const hasMore = entries.length > shown.length || (hasOlder && shown.length > 0);
  const whileLoading = failure ? 'Older activity needs a connection.' : 'Loading…';
  return (
    <Group
      header="Recent activity"
      placeholder={hasOlder ? whileLoading : 'Nothing has happened yet.'}
    >
      {shown.map(entry => (
        <ItemEntryRow key={keyOfEntry(entry)} entry={entry} />
      ))}
      {hasMore && <Row title="All activity" onPress={() => navigate('ItemActivity', { itemId })} />}
    </Group>
  );
}
