import type { ActivityFilter } from '@mbi/domain';
import type { ShownEntry } from '@mbi/sync';
import { type ReactNode, useMemo } from 'react';

import { EmptyState, Row, Screen, section, useKeptState } from '@/components';
import { type ScreenProps, useOpenDetail } from '@/navigation';

import { isAt, isLogged, keyOfEntry } from './entries';
import { EntryRow } from './EntryRow';
import { FilterChips } from './FilterChips';
import { groupByDay } from './times';
import { type Activity, useActivity } from './useActivity';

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
  const groups = useMemo(
    () => [
      { label: 'Pending', entries: entries.filter(entry => !isLogged(entry)) },
      ...groupByDay(entries.filter(isLogged)),
    ],
    [entries],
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
            renderRow: entry => <EntryRow entry={entry} selected={isAt(entry, opened)} />,
          }),
        ),
        hasOlder &&
          section({
            key: 'older',
            data: [activity],
            keyOf: () => '',
            renderRow: shown => <OlderRow {...shown} />,
          }),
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

function OlderRow({ failure, loadOlder }: Activity): ReactNode {
  if (!failure) return <Row icon="history" title="Loading older entries…" />;
  return (
    <Row
      icon={failure.isOffline ? 'cloud-off-outline' : 'alert-outline'}
      title={failure.isOffline ? 'Older entries need a connection' : failure.message}
      detail="Tap to try again"
      chevron={false}
      onPress={loadOlder}
    />
  );
}
