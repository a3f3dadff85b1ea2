import { type ChangeSocket, openChangeSocket } from '@mbi/client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { isRemoval } from '../api/client';
import { companyKey, queryClient } from '../api/queryClient';
import { auth } from '../api/session';
import { type OpenCompany, readCompany } from './useCompany';

const ACCESS_CHANGES = ['membership', 'company'];

async function readUnlessRemoved(companyId: string): Promise<OpenCompany | null> {
  try {
    return await readCompany(companyId);
  } catch (error) {
    if (isRemoval(error)) return null;
    throw error;
  }
}

/** The company, or null for someone who is not a member. A tab that is left open follows both. */
export function useOpenCompany(companyId: string): UseQueryResult<OpenCompany | null> {
  const query = useQuery({
    queryKey: companyKey(companyId),
    queryFn: () => readUnlessRemoved(companyId),
  });
  const isRemoved = query.data === null;
  const socket = useRef<ChangeSocket>(null);

  useEffect(() => {
    if (isRemoved) return queryClient.removeQueries({ queryKey: [companyId], type: 'inactive' });
    const readAgain = (): void =>
      void queryClient.invalidateQueries({ queryKey: companyKey(companyId) });
    socket.current = openChangeSocket(location.origin, {
      token: () => auth.state.tokens?.token,
      onChange: ({ entityType }) => ACCESS_CHANGES.includes(entityType) && readAgain(),
      onConnectionChange: readAgain,
    });
    return socket.current.close;
  }, [companyId, isRemoved]);

  // Each reading has renewed a token that the socket may have been refused for.
  useEffect(() => {
    if (query.data) socket.current?.follow(companyId);
  }, [companyId, query.data]);

  return query;
}
