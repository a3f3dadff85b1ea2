import type { ShownEntry } from '@mbi/sync';
import { useMemo } from 'react';

import { Row, type Section, section } from '@/components';
import { useGo } from '@/navigation';

import { keyOfEntry } from './entries';
import { ItemEntryRow } from './EntryRow';
import { useActivity } from './useActivity';

const ENTRIES_SHOWN = 5;

export function useRecentActivitySection(itemId: string): Section {
  const go = useGo();
  const filter = useMemo(() => ({ itemId }), [itemId]);
  const { entries, hasOlder, failure } = useActivity(filter, ENTRIES_SHOWN);
  const shown = entries.slice(0, ENTRIES_SHOWN);
  const hasMore = entries.length > shown.length || (hasOlder && shown.length > 0);
  const whileLoading = failure ? 'Older activity needs a connection.' : 'Loading…';
  return section<ShownEntry | 'more'>({
    key: 'activity',
    header: 'Recent activity',
    placeholder: hasOlder ? whileLoading : 'Nothing has happened yet.',
    data: hasMore ? [...shown, 'more'] : shown,
    keyOf: entry => (entry === 'more' ? entry : keyOfEntry(entry)),
    renderRow: entry =>
      entry === 'more' ? (
        <Row title="All activity" onPress={() => go('ItemActivity', { itemId })} />
      ) : (
        <ItemEntryRow entry={entry} />
      ),
  });
}
