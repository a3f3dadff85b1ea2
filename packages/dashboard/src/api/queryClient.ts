import { QueryCache, QueryClient } from '@tanstack/react-query';

import { isRemoval } from './client';
import { auth } from './session';

/** The keys of a company's queries start with its id. This one is for the company itself. */
export const companyKey = (companyId: unknown): unknown[] => [companyId, 'choices'];

// A failure is shown at once with a button to try again, also when the browser knows it is offline.
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error, { queryKey: [companyId] }) {
      if (isRemoval(error)) void queryClient.invalidateQueries({ queryKey: companyKey(companyId) });
    },
  }),
});

let userId: string | undefined;

auth.subscribe(() => {
  const previous = userId;
  userId = auth.state.person?.user.id;
  // One person's reports must not be shown to the next.
  if (userId !== previous) queryClient.clear();
});
