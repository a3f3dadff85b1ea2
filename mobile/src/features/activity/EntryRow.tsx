import type { ShownEntry } from '@mbi/sync';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { type Press, Row, useTimeAgo } from '@/components';
import { useCompany, useUserId } from '@/hooks';
import { useNavigate } from '@/navigation';

import { joinPhrases } from '../records/wording';
import {
  addressOf,
  authorOf,
  entryTextsOf,
  isLogged,
  isMovement,
  type ShownMovement,
} from './entries';
import { shelvesOf } from './tallyTexts';
import { clockTime } from './times';
import { cacheOpenedEntry } from './useMovementEntry';

export interface EntryRowProps {
  entry: ShownEntry;
  /** The branch that the whole list is about, which its rows need not name. */
  branchId?: string;
  selected?: boolean;
}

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

/** Who made the entry, and who has reversed it. */
function usePeople(entry: ShownEntry): { author: string; reversal?: string } {
  const readerId = useUserId();
  return useCompany(view => {
    const undo = isMovement(entry) && view.undoOf(entry.entityId);
    return {
      author: authorOf(view, entry.userId, readerId),
      reversal: undo ? `reversed by ${authorOf(view, undo.userId, readerId)}` : undefined,
    };
  }, shallowEqual);
}

/** A line of the log, under the heading of its day. */
export const EntryRow = memo(({ entry, branchId, selected }: EntryRowProps): ReactNode => {
  const { title, action, details, amount } = useCompany(
    view => entryTextsOf(view, entry, branchId),
    isEqual,
  );
  const { author, reversal } = usePeople(entry);
  return (
    <Row
      title={title}
      detail={joinPhrases([clockTime(entry.at), author, action, details, reversal])}
      quantity={amount}
      quiet={Boolean(reversal)}
      pending={!isLogged(entry)}
      selected={selected}
      onPress={useOpenEntry(entry)}
    />
  );
});

/** A line on its item's own screen, which need not name the item. */
export const ItemEntryRow = memo(({ entry }: { entry: ShownEntry }): ReactNode => {
  const { action, details, amount } = useCompany(view => entryTextsOf(view, entry), isEqual);
  const { author, reversal } = usePeople(entry);
  const open = useOpenEntry(entry);
  const when = useTimeAgo(entry.at);
  return (
    <Row
      title={action}
      detail={joinPhrases([when, author, details, reversal])}
      quantity={amount}
      quiet={Boolean(reversal)}
      pending={!isLogged(entry)}
      onPress={isMovement(entry) ? open : undefined}
    />
  );
});

/** A line on its tally's screen, which has said who, when and in which branch. */
export const TallyLineRow = memo(({ entry }: { entry: ShownMovement }): ReactNode => {
  const { title, action, amount } = useCompany(view => entryTextsOf(view, entry), isEqual);
  const shelves = useCompany(view => shelvesOf(view, entry), shallowEqual);
  const { reversal } = usePeople(entry);
  const isCount = entry.type === 'adjustment' && entry.after.counted !== null;
  return (
    <Row
      title={title}
      detail={joinPhrases([isCount && action, shelves, reversal])}
      quantity={amount}
      quiet={Boolean(reversal)}
      pending={!isLogged(entry)}
      onPress={useOpenEntry(entry)}
    />
  );
});
