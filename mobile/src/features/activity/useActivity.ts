import {
  type ActivityEntry,
  collapseTallies,
  type EntryFilter,
  MAX_ACTIVITY_PAGE,
} from '@mbi/domain';
import { ApiError, type CompanyView, type DeviceState, type ShownEntry } from '@mbi/sync';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import { messageOf } from '@/components';
import { useCompany, useDevice } from '@/hooks';
import { device } from '@/platform/device';

import { isLogged } from './entries';
import { ownLines } from './tallyTexts';

/** The log as read so far. `head` is the position of the device's newest entry at that time. */
interface Paged {
  filter: EntryFilter;
  head: number;
  entries: readonly ActivityEntry[];
  next: string | null;
}

export interface Activity {
  /** Waiting changes, then the log, newest first. */
  entries: readonly ShownEntry[];
  /** The server may have older ones. */
  hasOlder: boolean;
  failure?: { isOffline: boolean; message: string };
  loadOlder(): void;
}

function joined(recent: readonly ShownEntry[], paged: Paged | undefined): readonly ShownEntry[] {
  if (!paged) return recent;
  const oldest = recent.findLast(isLogged)?.position ?? Infinity;
  return [...recent, ...paged.entries.filter(({ position }) => position < oldest)];
}

/** Whether the server can have nothing more. */
function holdsAll(view: CompanyView, { tallyId }: EntryFilter): boolean {
  if (view.activitySpan().isWhole) return true;
  const held = tallyId ? ownLines(view.activity({ tallyId })).length : 0;
  return held > 0 && held >= view.tallyTotals(tallyId!).lines;
}

/**
 * The device's entries at once, and older ones from the server on request, or by itself while
 * there are fewer than `pageSize`. `filter` has to keep its identity. A tally is there by one of
 * its lines, unless the filter names an item or a tally.
 */
export function useActivity(filter: EntryFilter, pageSize: number): Activity {
  const store = useStore<DeviceState>();
  const recent = useCompany(view => view.activity(filter), shallowEqual);
  const collapse = filter.itemId || filter.tallyId ? undefined : 'tallies';
  const isWhole = useCompany(view => holdsAll(view, filter));
  const isOnline = useDevice(({ sync }) => sync.connection === 'online');
  const [lastPaged, setPaged] = useState<Paged>();
  const [failed, setFailed] = useState<{ filter: EntryFilter; error: unknown }>();
  // Once the device's entries have moved on past the pages, there would be a gap between them.
  const adjoins = useCompany(view => (lastPaged?.head ?? 0) >= view.activitySpan().oldest);
  const paged = lastPaged?.filter === filter && adjoins ? lastPaged : undefined;
  const entries = useMemo(() => {
    const all = joined(recent, paged);
    return collapse ? collapseTallies(all) : all;
  }, [recent, paged, collapse]);
  const hasOlder = !isWhole && paged?.next !== null;
  const loading = useRef<EntryFilter>(undefined);

  const loadOlder = async (): Promise<void> => {
    const span = store.getState().view?.activitySpan();
    if (!span || !hasOlder || loading.current === filter) return;
    loading.current = filter;
    setFailed(undefined);
    try {
      const before = String(Math.min(Number(paged?.next ?? Infinity), span.oldest));
      const limit = Math.min(pageSize, MAX_ACTIVITY_PAGE);
      const page = await device.company.readActivity({ ...filter, collapse, before, limit });
      if (loading.current !== filter) return;
      const all = [...entries.filter(isLogged), ...page.entries];
      setPaged({ filter, head: span.newest, entries: all, next: page.next });
    } catch (cause) {
      if (loading.current === filter) setFailed({ filter, error: cause });
    }
    if (loading.current === filter) loading.current = undefined;
  };

  const error = failed?.filter === filter ? failed.error : undefined;
  const isShort = hasOlder && entries.length < pageSize;
  const catchUp = useEffectEvent(() => {
    if (isShort || (isOnline && error)) void loadOlder();
  });
  useEffect(() => catchUp(), [filter, isShort, isOnline, paged]);

  const isOffline = error instanceof ApiError && error.kind === 'unreachable';
  return {
    entries,
    hasOlder,
    failure: error ? { isOffline, message: messageOf(error) } : undefined,
    loadOlder,
  };
}
