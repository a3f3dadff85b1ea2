import type { Membership } from '@mbi/domain';
import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCan, useCompany, useDevice } from '@/hooks';
import { device } from '@/platform/device';

// Emails are not kept on the device: the list is dropped when its last screen closes.
const client = new QueryClient({
  defaultOptions: { queries: { gcTime: 0, retry: false, networkMode: 'always' } },
});

/** Asks again when someone changes the members, and when the connection comes or goes. */
export function useMembers(): UseQueryResult<Membership[]> {
  const companyId = useCompany(view => view.companyId);
  const lastChangeId = useCompany(view => view.activity({ type: 'member_changed' })[0]?.id);
  const connection = useDevice(state => state.sync.connection);
  const enabled = useCan('manageMembers');
  const query = useQuery(
    { queryKey: [companyId], queryFn: () => device.company.server.members(), enabled },
    client,
  );
  const { refetch } = query;
  useEffect(() => {
    if (enabled) refetch({ cancelRefetch: false });
  }, [refetch, enabled, lastChangeId, connection]);
  return query;
}

/** Brings in what a change to the members has changed, which may be the user's own role. */
export function refreshMembers(): void {
  client.invalidateQueries();
  device.workspace.syncNow();
}
