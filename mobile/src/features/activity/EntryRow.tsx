import type { ShownEntry } from '@mbi/sync';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { type Press, Row, useTimeAgo } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { joinDetails } from '../records/wording';
import { addressOf, entryTextsOf, isLogged, isMovement } from './entries';
import { clockTime } from './times';
import { cacheOpenedEntry } from './useMovementEntry';

interface Props {
  entry: ShownEntry;
  selected?: boolean;
}

const stacked = (...lines: string[]): string => lines.filter(Boolean).join('\n');

/** A movement opens its detail, and another entry the record that it changed. */
function useOpenEntry(entry: ShownEntry): Press | undefined {
  const navigate = useNavigate();
  if (isMovement(entry)) {
    return () => {
      cacheOpenedEntry(entry);
      navigate('Movement', addressOf(entry));
    };
  }
  if (entry.type === 'member_changed') return undefined;
  if (entry.type === 'branch_changed')
    return () => navigate('Branch', { branchId: entry.entityId });
  if (entry.type === 'zone_changed') return () => navigate('Zone', { zoneId: entry.entityId });
  return () => navigate('Item', { itemId: entry.entityId });
}

/** A line of the log, under the heading of its day. */
export const EntryRow = memo(({ entry, selected }: Props): ReactNode => {
  const { title, action, details, amount, author } = useCompany(
    view => entryTextsOf(view, entry),
    shallowEqual,
  );
  return (
    <Row
      title={title}
      detail={stacked(joinDetails(action, clockTime(entry.at), author), details)}
      quantity={amount}
      pending={!isLogged(entry)}
      selected={selected}
      onPress={useOpenEntry(entry)}
    />
  );
});

/** A line on its item's own screen, which need not name the item. */
export const ItemEntryRow = memo(({ entry }: Props): ReactNode => {
  const { action, details, amount, author } = useCompany(
    view => entryTextsOf(view, entry),
    shallowEqual,
  );
  const open = useOpenEntry(entry);
  const when = useTimeAgo(entry.at);
  return (
    <Row
      title={action}
      detail={stacked(details, joinDetails(when, author))}
      quantity={amount}
      pending={!isLogged(entry)}
      onPress={isMovement(entry) ? open : undefined}
    />
  );
});
