import type { ShownEntry } from '@mbi/sync';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { type Press, Row, useTimeAgo } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { dotted } from '../records/wording';
import { addressOf, isLogged, isMovement, wordsOf } from './entries';
import { clockTime } from './times';
import { holdForDetail } from './useMovementEntry';

interface Props {
  entry: ShownEntry;
  selected?: boolean;
}

const stacked = (...lines: string[]): string => lines.filter(Boolean).join('\n');

/** A movement opens its detail, and another entry the record that it changed. */
function useOpener(entry: ShownEntry): Press | undefined {
  const navigate = useNavigate();
  if (isMovement(entry)) {
    return () => {
      holdForDetail(entry);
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
    view => wordsOf(view, entry),
    shallowEqual,
  );
  return (
    <Row
      title={title}
      detail={stacked(dotted(action, clockTime(entry.at), author), details)}
      quantity={amount}
      pending={!isLogged(entry)}
      selected={selected}
      onPress={useOpener(entry)}
    />
  );
});

/** A line on its item's own screen, which need not name the item. */
export const ItemEntryRow = memo(({ entry }: Props): ReactNode => {
  const { action, details, amount, author } = useCompany(
    view => wordsOf(view, entry),
    shallowEqual,
  );
  const open = useOpener(entry);
  const when = useTimeAgo(entry.at);
  return (
    <Row
      title={action}
      detail={stacked(details, dotted(when, author))}
      quantity={amount}
      pending={!isLogged(entry)}
      onPress={isMovement(entry) ? open : undefined}
    />
  );
});
