import type { ActivityEntry, ActivityFilter } from '@mbi/domain';
import { ApiError, type DeviceState, type ShownEntry } from '@mbi/sync';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import { messageOf } from '@/components';
import { useCompany, useDevice } from '@/hooks';
import { device } from '@/platform/device';

import { isLogged } from './entries';

/** The log as read so far. `head` is the position of the device's newest entry at that time. */
interface Paged {
  filter: ActivityFilter;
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

/**
 * The device's entries at once, and older ones from the server on request, or by itself while
 * there are fewer than `pageSize`. `filter` has to keep its identity.
 */
export function useActivity(filter: ActivityFilter, pageSize: number): Activity {
  const store = useStore<DeviceState>();
  const recent = useCompany(view => view.activity(filter), shallowEqual);
  const isWhole = useCompany(view => view.activitySpan().isWhole);
  const isOnline = useDevice(({ sync }) => sync.connection === 'online');
  const [lastPaged, setPaged] = useState<Paged>();
  const [failed, setFailed] = useState<{ filter: ActivityFilter; error: unknown }>();
  // Once the device's entries have moved on past the pages, there would be a gap between them.
  const adjoins = useCompany(view => (lastPaged?.head ?? 0) >= view.activitySpan().oldest);
  const paged = lastPaged?.filter === filter && adjoins ? lastPaged : undefined;
  const entries = useMemo(() => joined(recent, paged), [recent, paged]);
  const hasOlder = !isWhole && paged?.next !== null;
  const loading = useRef<ActivityFilter>(undefined);

  const loadOlder = async (): Promise<void> => {
    const span = store.getState().view?.activitySpan();
    if (!span || !hasOlder || loading.current === filter) return;
    loading.current = filter;
    setFailed(undefined);
    try {
      const before = String(Math.min(Number(paged?.next ?? Infinity), span.oldest));
      const page = await device.company.readActivity({ ...filter, before, limit: pageSize });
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
  useEffect(() => catchUp(), [filter, isShort, isOnline]);

  const isOffline = error instanceof ApiError && error.kind === 'unreachable';
  return {
    entries,
    hasOlder,
    failure: error ? { isOffline, message: messageOf(error) } : undefined,
    loadOlder,
  };
}
