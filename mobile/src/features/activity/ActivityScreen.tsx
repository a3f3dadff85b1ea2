import { type ActivityFilter, tallyIdOf } from '@mbi/domain';
import type { ShownEntry } from '@mbi/sync';
import { type ReactNode, useMemo } from 'react';

import { EmptyState, Screen, section, useKeptState } from '@/components';
import { type ScreenProps, useOpenDetail } from '@/navigation';

import { isAt, isLogged, keyOfEntry } from './entries';
import { EntryRow } from './EntryRow';
import { FilterChips } from './FilterChips';
import { olderSection } from './olderSection';
import { TallyRow } from './TallyRow';
import { groupByDay, useToday } from './times';
import { useActivity } from './useActivity';

const PAGE_SIZE = 50;

export function ActivityScreen(): ReactNode {
  return <Log start={{}} />;
}

export function ItemActivityScreen({ route }: ScreenProps<'ItemActivity'>): ReactNode {
  return <Log start={{ itemId: route.params.itemId }} />;
}

function Log({ start }: { start: ActivityFilter }): ReactNode {
  const [filter, setFilter] = useKeptState('filter', start);
  const activity = useActivity(filter, PAGE_SIZE);
  const { entries, hasOlder, failure, loadOlder } = activity;
  const opened = useOpenDetail('Movement');
  const openedTallyId = useOpenDetail('TallyLines')?.tallyId;
  const isOpen = (entry: ShownEntry): boolean =>
    isAt(entry, opened) || (openedTallyId !== undefined && tallyIdOf(entry) === openedTallyId);
  const LogRow = filter.itemId ? EntryRow : TallyRow;
  const today = useToday();
  const groups = useMemo(
    () => [
      { label: 'Pending', entries: entries.filter(entry => !isLogged(entry)) },
      ...groupByDay(entries.filter(isLogged), today),
    ],
    [entries, today],
  );
  const isFiltered = Object.values(filter).some(Boolean);

  return (
    <Screen
      title="Activity"
      onEndReached={failure ? undefined : loadOlder}
      sections={[
        ...groups.map((group, index) =>
          section<ShownEntry>({
            key: String(index),
            header: group.label,
            data: group.entries,
            keyOf: keyOfEntry,
            renderRow: entry => (
              <LogRow entry={entry} branchId={filter.branchId} selected={isOpen(entry)} />
            ),
          }),
        ),
        olderSection(activity, 'Older entries'),
      ]}
    >
      {(entries.length > 0 || isFiltered) && <FilterChips filter={filter} onChange={setFilter} />}
      {entries.length === 0 && !hasOlder && (
        <EmptyState
          icon="history"
          title={isFiltered ? 'Nothing matches' : 'No activity yet'}
          message={
            isFiltered
              ? 'No entry fits all of these filters.'
              : 'Every change is recorded here, with who made it and when.'
          }
        />
      )}
    </Screen>
  );
}
